import {needsRefund} from '@kushalam/domain/bookings/checkoutSteps';
import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import type {StepInput} from '../journey/announceStep';
import {toRefundQuote} from '../journey/bookingView';
import {getBooking} from '../journey/getBooking';
import {runBookingTransaction, type BookingContext} from '../journey/hooks';
import {lockFamilyBooking} from '../journey/lockBooking';
import type {StoredBooking} from '../journey/storedBooking';
import {assertStepAllowed, takeStep} from '../journey/takeStep';

export function getCancelStep(
  booking: StoredBooking,
  actorId: string,
): StepInput {
  const step = needsRefund(booking) ? 'refund_chosen' : 'cancelled';
  return {step, party: 'family', actorId};
}

export async function cancelBooking(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.cancelBooking>,
): Promise<Booking> {
  const {user, params, body, idempotencyKey} = request;
  await runBookingTransaction(
    context,
    async transaction => {
      const {booking, isPayerView} = await lockFamilyBooking(
        transaction,
        params.id,
        user.id,
      );
      const input = getCancelStep(booking, user.id);
      assertStepAllowed(booking, input, transaction.now);
      const quote = toRefundQuote(booking, isPayerView, transaction.now);
      if (
        quote.refundPaise !== body.expectedRefundPaise ||
        quote.credit !== body.expectedCredit
      ) {
        throw new ProblemError('refund_changed', {details: quote});
      }
      await takeStep(transaction, booking, input);
    },
    idempotencyKey,
  );
  return getBooking(context, request);
}
