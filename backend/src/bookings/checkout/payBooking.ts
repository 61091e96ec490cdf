import type {Payment, paymentRoutes} from '@kushalam/domain/contract/payments';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../journey/hooks';
import {lockConsentedBooking} from '../journey/lockBooking';
import {insertPayment, toPaymentView} from '../payments/payments';
import {schedulePaymentPoll} from './pollPayment';
import {startCheckout} from './startCheckout';
import {syncPayment} from './syncPayment';

type PayRequest = RouteRequest<typeof paymentRoutes.payBooking>;

async function startPayment(
  transaction: BookingTransaction,
  {user: {id: payerId}, params: {id: bookingId}, body}: PayRequest,
): Promise<string> {
  const booking = await lockConsentedBooking(transaction, bookingId, payerId);
  const {amountPaise} = await startCheckout(transaction, booking, payerId);
  const {method, expectedPricePaise = amountPaise} = body;
  if (expectedPricePaise !== amountPaise) {
    throw new ProblemError('price_changed');
  }
  const payment = await insertPayment(transaction, {
    bookingId,
    packageCreditId: null,
    payerId,
    method,
    amountPaise,
  });
  await transaction.query(
    'UPDATE bookings SET payment_id = $2, payer_id = $3 WHERE id = $1',
    [bookingId, payment.id, payerId],
  );
  await schedulePaymentPoll(transaction, payment);
  return payment.id;
}

/** The attempt and its poll commit before the gateway is called, so a crash loses no money. */
export async function payBooking(
  context: BookingContext,
  request: PayRequest,
): Promise<Payment> {
  const paymentId = await runBookingTransaction(
    context,
    transaction => startPayment(transaction, request),
    request.idempotencyKey,
  );
  const {payment} = await syncPayment(context, paymentId);
  return toPaymentView(payment, request.user.id);
}
