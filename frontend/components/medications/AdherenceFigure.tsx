import type {Adherence} from '@kushalam/domain/contract/medications';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Figure from '../Figure';
import AdherencePercent from './AdherencePercent';

export default function AdherenceFigure({
  percent,
}: Pick<Adherence, 'percent'>): ReactElement {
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
    </Figure>
  );
}
