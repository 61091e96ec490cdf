import type {StepDetail} from '@kushalam/domain/bookings/journeyState';
import type {BookingTransaction} from '../journey/hooks';
import type {StoredBooking} from '../journey/storedBooking';
import {takeStep} from '../journey/takeStep';

/** Takes the `paid` step, and the confirmation of a provider who agreed before payment. */
export async function markBookingPaid(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payerId: string,
  method: StepDetail['method'],
): Promise<void> {
  const paidBooking = await takeStep(transaction, booking, {
    step: 'paid',
    party: 'family',
    actorId: payerId,
    detail: {amountPaise: booking.amountPaise, method},
  });
  const hooks = transaction.bookingHooks[booking.type];
  if (!hooks?.claimProvider) {
    return;
  }
  const providerId = await hooks.claimProvider(transaction, paidBooking);
  await takeStep(transaction, paidBooking, {
    step: providerId ? 'confirmed' : 'unaccepted',
    party: 'system',
    detail: {providerId},
  });
}
