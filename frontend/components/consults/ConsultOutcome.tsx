import type {Booking} from '@kushalam/domain/contract/bookings';
import type {DangerSign} from '@kushalam/domain/emergency/dangerSigns';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Callout from '../Callout';
import DangerCard from '../emergency/DangerCard';
import RatingCard from './RatingCard';

const COMMON_DANGER_SIGNS: DangerSign[] = [
  'chest_pain',
  'stroke',
  'breathing',
  'unconscious',
  'bleeding',
];

/** The emergency card while no doctor has seen the patient, and the rating once one has. */
export default function ConsultOutcome({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {type, status, timeline, consult, memberId} = booking;
  const describedSigns = findDangerSigns(booking.notes ?? '');

  if (status === 'paid' || status === 'confirmed') {
    return <DangerCard signs={describedSigns} />;
  }
  if (
    type === 'consult_now' &&
    timeline.some(entry => entry.step === 'unaccepted')
  ) {
    return (
      <>
        <DangerCard
          signs={[...new Set([...describedSigns, ...COMMON_DANGER_SIGNS])]}
        />
        <Button
          icon="event"
          label={t('consults.now.bookSlot')}
          onPress={() =>
            navigation.navigate('Doctors', {
              memberId: memberId ?? undefined,
              kind: consult?.requestedKind ?? undefined,
            })
          }
        />
      </>
    );
  }
  if (consult?.rating) {
    return (
      <Callout
        tone="mint"
        icon="star"
        message={t('consults.rating.given', {stars: consult.rating})}
      />
    );
  }
  return booking.actions.includes('rate') ? (
    <RatingCard booking={booking} />
  ) : null;
}
