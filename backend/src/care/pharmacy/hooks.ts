import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import {needsPrescription} from '@kushalam/domain/care/medicineOrders';
import type {OrderLine, Quote} from '@kushalam/domain/contract/pharmacy';
import {listAttachments} from '../../bookings/journey/attachments';
import type {BookingTypeHooks} from '../../bookings/journey/hooks';
import {lockVerification} from '../../bookings/journey/lockBooking';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {announceOrder} from './announceOrder';
import {createMedicineOrder} from './createMedicineOrder';
import {listQuotes, SELECT_QUOTES} from './quotes';

async function requireAcceptedQuote(
  transaction: Transaction,
  bookingId: string,
): Promise<Quote> {
  const quote = await transaction.queryOptional<Quote>(
    `${SELECT_QUOTES} WHERE quotes.booking_id = $2 AND is_accepted`,
    [transaction.now, bookingId],
  );
  if (!quote) {
    throw new ProblemError('step_not_allowed');
  }
  return quote;
}

async function lacksPrescription(
  transaction: Transaction,
  quote: Quote,
): Promise<boolean> {
  return (
    needsPrescription(quote) &&
    (await listAttachments(transaction, quote.bookingId)).length === 0
  );
}

export const MEDICINE_HOOKS: BookingTypeHooks = {
  createBooking: createMedicineOrder,

  async preparePayment(transaction, booking) {
    const quote = await requireAcceptedQuote(transaction, booking.id);
    if (quote.state === 'expired') {
      throw new ProblemError('quote_expired');
    }
    if (await lacksPrescription(transaction, quote)) {
      throw new ProblemError('prescription_required');
    }
  },

  // A quote that expires during the payment attempt still holds.
  async claimProvider(transaction, booking) {
    const quote = await requireAcceptedQuote(transaction, booking.id);
    const canDispense =
      (await lockVerification(transaction, quote.pharmacyId)) &&
      !(await lacksPrescription(transaction, quote));
    return canDispense ? quote.pharmacyId : undefined;
  },

  async afterStep(transaction, {previous, booking}) {
    if (previous.status === 'created' && booking.status !== 'created') {
      await transaction.query(
        'UPDATE medicine_orders SET is_open = false WHERE id = $1',
        [booking.id],
      );
      await announceOrder(transaction, booking.id);
    }
  },

  async readDetails(database, booking, {party, now}) {
    const isFamily = party === 'family';
    const [{lines}, quotes, [prescription = null]] = await Promise.all([
      database.queryOne<{lines: OrderLine[]}>(
        'SELECT lines FROM medicine_orders WHERE id = $1',
        [booking.id],
      ),
      listQuotes(database, booking.id, now),
      isFamily || !isCancelled(booking)
        ? listAttachments(database, booking.id)
        : [],
    ]);
    return {
      order: {
        lines,
        prescription,
        quotes: quotes.filter(
          quote => isFamily || quote.pharmacyId === booking.providerId,
        ),
      },
    };
  },
};
