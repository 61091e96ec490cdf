import type {Member} from '@kushalam/domain/contract/family';
import {formatShortDate} from '@kushalam/domain/dateFormat';
import {toIndiaDate} from '@kushalam/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdherence} from '../../hooks/medications/useMedications';
import {useLatestBloodPressure} from '../../hooks/results/useResultQueries';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import Figure from '../Figure';
import AdherenceFigure from '../medications/AdherenceFigure';
import LatestFigures from '../results/LatestFigures';
import Text from '../Text';

export default function HomeFigures({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const navigation = useNavigation();
  const adherence = useAdherence(member.id);
  const vitals = useLatestBloodPressure(member.id);

  return (
    <LatestFigures member={member}>
      {vitals && (
        <Figure
          label={t('home.bloodPressure')}
          caption={formatShortDate(
            toIndiaDate(vitals.measuredAt),
            now,
            language,
          )}
          onPress={() =>
            navigation.navigate('BookingDetail', {bookingId: vitals.bookingId})
          }>
          <Text
            variant="title"
            align="center">{`${vitals.bpSys}/${vitals.bpDia}`}</Text>
          <Text variant="smallStrong" color="muted" align="center">
            mmHg
          </Text>
        </Figure>
      )}
      {adherence && <AdherenceFigure {...adherence} />}
    </LatestFigures>
  );
}
