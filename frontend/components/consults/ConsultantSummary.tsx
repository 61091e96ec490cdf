import {SPECIALTY_NAMES} from '@kushalam/domain/care/consultTexts';
import type {Consultant} from '@kushalam/domain/contract/providers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing} from '../../theme';
import Avatar from '../Avatar';
import Decoration from '../Decoration';
import Icon from '../Icon';
import LargeText from '../LargeText';
import Row from '../Row';
import Text from '../Text';

export default function ConsultantSummary({
  consultant,
}: {
  consultant: Consultant;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {name, specialty, qualifications, registrationNo} = consultant;
  return (
    <Row align="flex-start">
      <Decoration>
        <Avatar name={name} />
      </Decoration>
      <View style={styles.text}>
        <LargeText variant="heading">{name}</LargeText>
        <Text variant="smallStrong" color="forest">
          {SPECIALTY_NAMES[specialty][language]}
        </Text>
        <Text variant="small" color="muted">
          {qualifications}
        </Text>
        <Row gap={spacing.xs}>
          <Icon name="verified" size={16} color="forest" />
          <Text variant="small" color="muted">
            {t('consults.provider.registration', {registrationNo})}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
