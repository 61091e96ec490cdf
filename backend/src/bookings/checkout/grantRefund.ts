import {ProblemError} from '../../platform/problemError';
import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';

/**
 * A refund by operations. With `amountPaise`, the booking keeps its stage. Without it, an unfinished
 * booking closes with a refund of what was not delivered, and a finished one gets all that is left,
 * or its package credit.
 */
export async function grantRefund(
  transaction: BookingTransaction,
  bookingId: string,
  options: {reason: string; amountPaise?: number},
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const {reason, amountPaise = booking.retainedPaise} = options;
  if (!booking.finishedAt && options.amountPaise === undefined) {
    await takeStep(transaction, booking, {
      step: 'cancelled_by_operations',
      party: 'operations',
      detail: {reason},
    });
    return;
  }
  if (booking.holdsCredit && options.amountPaise === undefined) {
    await takeStep(transaction, booking, {
      step: 'credit_granted',
      party: 'operations',
      detail: {reason},
    });
    return;
  }
  if (booking.retainedPaise === 0 || amountPaise > booking.retainedPaise) {
    throw new ProblemError('refund_exceeds_payment');
  }
  await takeStep(transaction, booking, {
    step: 'refund_granted',
    party: 'operations',
    detail: {reason, amountPaise},
  });
}
