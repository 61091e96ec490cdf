import type {BookingSummary} from '@kushalam/domain/contract/bookings';
import {toIndiaDate} from '@kushalam/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {spacing} from '../../theme';
import {isAwaitingSlot, needsAttention} from '../../utils/bookings';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import FirstPromise from './FirstPromise';
import StatusBadge from './StatusBadge';
import StepProgress from './StepProgress';

export default function BookingCard({
  booking,
}: {
  booking: BookingSummary;
}): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const navigation = useNavigation();
  const {nextStep, progress} = booking;
  const isPast = booking.group === 'past';

  function describeSchedule(): string {
    if (!nextStep) {
      return format.relativeDate(
        toIndiaDate(booking.startsAt ?? booking.createdAt),
      );
    }
    // Until a provider accepts, the visit's time matters more than the acceptance deadline.
    const isAwaitingAcceptance =
      booking.status === 'paid' && booking.startsAt && !needsAttention(booking);
    if (isAwaitingAcceptance || isAwaitingSlot(booking)) {
      return format.window(booking);
    }
    const label = t('bookings.dueLabel', {
      title: format.localize(nextStep.title),
    });
    return `${label} ${format.dueTime(booking, nextStep.dueAt)}`;
  }

  return (
    <Card
      tone={isPast ? 'white' : 'cream'}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }>
      <Row wrap justify="space-between" gap={spacing.xs}>
        <Text variant="heading">{format.localize(booking.title)}</Text>
        <StatusBadge tracking={booking} />
      </Row>
      {progress && !isPast && <StepProgress {...progress} />}
      <Text variant="small" color="muted">
        <Text variant="smallStrong" color="ink">
          {booking.patientName}
        </Text>
        {` · ${describeSchedule()}`}
      </Text>
      <FirstPromise nextStep={nextStep} />
    </Card>
  );
}
