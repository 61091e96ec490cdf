import {getQuoteTotal} from '@kushalam/domain/care/medicineOrders';
import type {pharmacyRoutes, Quote} from '@kushalam/domain/contract/pharmacy';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../../bookings/journey/hooks';
import {
  lockBooking,
  lockVerifiedProvider,
} from '../../bookings/journey/lockBooking';
import {takeStep} from '../../bookings/journey/takeStep';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {readQuoteRequest} from './quoteRequests';
import {SELECT_QUOTES} from './quotes';

type SendRequest = RouteRequest<typeof pharmacyRoutes.sendQuote>;

async function insertQuote(
  transaction: BookingTransaction,
  {user, body}: SendRequest,
): Promise<{id: string}> {
  const {bookingId, items, deliveryFeePaise} = body;
  await lockVerifiedProvider(transaction, user.id);
  const booking = await lockBooking(transaction, bookingId);
  const {lines, prescriptionFile, ownQuote} = await readQuoteRequest(
    transaction,
    {pharmacyId: user.id, bookingId},
    transaction.now,
  );
  if (ownQuote) {
    throw new ProblemError('step_already_taken');
  }
  if (
    items.length < lines.length ||
    (items.length > lines.length && !prescriptionFile)
  ) {
    throw new ProblemError('quote_incomplete');
  }
  const amountPaise = getQuoteTotal(body);
  const {endsAt: expiresAt} = await takeStep(transaction, booking, {
    step: 'quote_received',
    party: 'provider',
    actorId: user.id,
    detail: {amountPaise},
  });
  return transaction.queryOne(
    `INSERT INTO quotes (booking_id, pharmacy_id, items, delivery_fee_paise, total_paise, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [
      bookingId,
      user.id,
      JSON.stringify(items),
      deliveryFeePaise,
      amountPaise,
      expiresAt,
    ],
  );
}

export async function sendQuote(
  context: BookingContext,
  request: SendRequest,
): Promise<Quote> {
  const {id} = await runBookingTransaction(
    context,
    transaction => insertQuote(transaction, request),
    request.idempotencyKey,
  );
  return context.database.queryOne(`${SELECT_QUOTES} WHERE quotes.id = $2`, [
    context.clock.now(),
    id,
  ]);
}
