import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Picture from '../Picture';
import Text from '../Text';

export default function EmptyFamilyPrompt(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Picture name="family" width={124} />
      <Text variant="heading" align="center" headingLevel={2}>
        {t('home.emptyFamily.title')}
      </Text>
      <Text color="muted" align="center">
        {t('home.emptyFamily.message')}
      </Text>
      <Button
        icon="person-add"
        label={t('family.addMember')}
        onPress={() => navigation.navigate('AddMember')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.xs},
  button: {alignSelf: 'stretch', marginTop: spacing.sm},
});
