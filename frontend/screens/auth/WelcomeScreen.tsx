import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BrandHeader from '../../components/BrandHeader';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconLine from '../../components/IconLine';
import LanguagePicker from '../../components/LanguagePicker';
import Picture from '../../components/Picture';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollBody from '../../components/ScrollBody';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';

export default function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame
      header={<BrandHeader />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('Phone')}
        />
      }>
      <ScrollBody>
        <SectionTitle title={t('auth.welcome.chooseLanguage')} />
        <LanguagePicker />
        <Card tone="sage" style={styles.hero}>
          <Picture name="family" />
          <Text variant="headline" align="center" headingLevel={2}>
            {t('auth.welcome.title')}
          </Text>
          <Card isInner tone="mint" style={styles.features}>
            <IconLine icon="science" text={t('auth.welcome.book')} />
            <IconLine icon="check-circle" text={t('auth.welcome.track')} />
            <IconLine icon="folder" text={t('auth.welcome.keep')} />
          </Card>
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.md, marginTop: spacing.xs},
  features: {alignSelf: 'stretch'},
});
