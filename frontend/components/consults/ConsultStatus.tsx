import type {Booking} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useNow} from '../../hooks/useNow';
import {openBookingScreen} from '../../navigation/openBookingScreen';
import Button from '../Button';
import Text from '../Text';
import QueueCountdown from './QueueCountdown';

/** What the family waits for or can do now: the slot's hold, the queue or the call. */
export default function ConsultStatus({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const now = useNow();
  const {consult, status, startsAt} = booking;

  if (booking.actions.includes('join_call')) {
    return (
      <Button
        icon="videocam"
        label={t('jobs.actions.join_call')}
        onPress={() => openBookingScreen('CallRoom', booking.id)}
      />
    );
  }
  if (consult?.queue && consult.requestedKind) {
    // A stored position and remaining time would be wrong.
    return isOffline ? null : (
      <QueueCountdown {...consult.queue} kind={consult.requestedKind} />
    );
  }
  if (status === 'confirmed' && consult?.callOpensAt) {
    return (
      <Text align="center">
        {t('consults.callOpens', {time: format.time(consult.callOpensAt)})}
      </Text>
    );
  }
  if (status === 'created' && startsAt) {
    const slot = format.dateTime(startsAt);
    return (
      <Text align="center">
        {consult?.heldUntil && now < new Date(consult.heldUntil)
          ? t('consults.hold.active', {
              slot,
              time: format.time(consult.heldUntil),
            })
          : t('consults.hold.ended', {slot})}
      </Text>
    );
  }
  const timeout = booking.timeline.find(entry => entry.step === 'unaccepted');
  return timeout ? <Text>{format.localize(timeout.title)}</Text> : null;
}
