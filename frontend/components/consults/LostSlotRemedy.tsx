import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useApiMutation} from '../../hooks/useApiMutation';
import type {PaymentRemedyProps} from '../bookings/bookingParts';
import ErrorText from '../ErrorText';
import NextSlotButton from './NextSlotButton';

/** Moves an unpaid consult whose hold has ended, and whose slot is taken, to the next slot. */
export default function LostSlotRemedy({
  booking,
  error,
  onResolved,
}: PaymentRemedyProps): ReactElement {
  const rescheduling = useApiMutation(bookingRoutes.rescheduleBooking, {
    onSuccess: onResolved,
  });
  return (
    <>
      <NextSlotButton
        error={error}
        isLoading={rescheduling.isPending}
        onPress={slot =>
          rescheduling.mutate({
            params: {id: booking.id},
            body: {startsAt: slot.start},
          })
        }
      />
      <ErrorText error={rescheduling.error} />
    </>
  );
}
