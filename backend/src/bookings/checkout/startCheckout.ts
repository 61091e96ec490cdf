import {ProblemError} from '../../platform/problemError';
import type {BookingTransaction} from '../journey/hooks';
import type {StoredBooking} from '../journey/storedBooking';
import {takeStep} from '../journey/takeStep';

/** Checks that the booking can be paid for, and takes the `payment_started` step. */
export async function startCheckout(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payerId: string,
): Promise<StoredBooking> {
  if (booking.isPaid) {
    throw new ProblemError('already_paid');
  }
  if (booking.stage === 'payment_pending') {
    throw new ProblemError('payment_in_progress');
  }
  const hooks = transaction.bookingHooks[booking.type];
  await hooks?.preparePayment?.(transaction, booking);
  return takeStep(transaction, booking, {
    step: 'payment_started',
    party: 'family',
    actorId: payerId,
  });
}
