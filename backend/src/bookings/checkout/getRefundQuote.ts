import type {RefundQuote} from '@kushalam/domain/contract/bookings';
import {toRefundQuote} from '../journey/bookingView';
import {readFamilyBooking, type BookingRequest} from '../journey/getBooking';
import type {BookingContext} from '../journey/hooks';
import {assertStepAllowed} from '../journey/takeStep';
import {getCancelStep} from './cancelBooking';

export async function getRefundQuote(
  context: BookingContext,
  request: BookingRequest,
): Promise<RefundQuote> {
  const booking = await readFamilyBooking(context, request);
  const now = context.clock.now();
  assertStepAllowed(booking, getCancelStep(booking, request.user.id), now);
  return toRefundQuote(booking, booking.isPayerView, now);
}
