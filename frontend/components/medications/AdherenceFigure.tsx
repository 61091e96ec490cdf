import type {Adherence} from '@kushalam/domain/contract/medications';
import {countDoses} from '@kushalam/domain/medications/adherence';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Figure from '../Figure';
import Text from '../Text';
import AdherencePercent from './AdherencePercent';

export default function AdherenceFigure({
  percent,
  days,
}: Adherence): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Figure
      label={t('medications.adherence.title')}
      caption={t('medications.adherence.period')}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Medications'}, {pop: true})
      }>
      <AdherencePercent percent={percent} variant="title" />
      <Text variant="smallStrong" color="muted" align="center">
        {t('medications.today.count', countDoses(days))}
      </Text>
    </Figure>
  );
}
