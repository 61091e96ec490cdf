import {getEntry} from '@kushalam/domain/bookings/journey';
import type {
  Payment,
  PaymentMethod,
  paymentRoutes,
} from '@kushalam/domain/contract/payments';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../journey/hooks';
import {lockConsentedBooking} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';
import {insertPayment, toPaymentView} from '../payments/payments';
import {schedulePaymentPoll} from './pollPayment';
import {syncPayment} from './syncPayment';

async function startPayment(
  transaction: BookingTransaction,
  {
    bookingId,
    payerId,
    method,
  }: {bookingId: string; payerId: string; method: PaymentMethod},
): Promise<string> {
  const booking = await lockConsentedBooking(transaction, bookingId, payerId);
  if (booking.isPaid) {
    throw new ProblemError('already_paid');
  }
  if (booking.stage === 'payment_pending') {
    throw new ProblemError('payment_in_progress');
  }
  await takeStep(transaction, booking, {
    step: 'payment_started',
    party: 'family',
    actorId: payerId,
  });
  await getEntry(transaction.bookingHooks, booking.type).assertPayable(
    transaction,
    booking,
  );
  const {amountPaise} = booking;
  const payment = await insertPayment(transaction, {
    bookingId,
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
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof paymentRoutes.payBooking>,
): Promise<Payment> {
  const paymentId = await runBookingTransaction(
    context,
    transaction =>
      startPayment(transaction, {
        bookingId: params.id,
        payerId: user.id,
        method: body.method,
      }),
    idempotencyKey,
  );
  const {payment} = await syncPayment(context, paymentId);
  return toPaymentView(payment, user.id);
}
