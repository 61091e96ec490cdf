import type {RefundQuote} from '@kushalam/domain/contract/bookings';
import type {Queryable} from '../../platform/database';
import {toRefundQuote} from '../journey/bookingView';
import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {
  BOOKING_COLUMNS,
  parseBookingRow,
  type BookingRow,
  type StoredBooking,
} from '../journey/storedBooking';
import {takeStep} from '../journey/takeStep';
import {getCancelStep} from './cancelBooking';

/** Lists the unstarted bookings that the user pays for or is the patient of. It checks no consent. */
export async function listUnstartedBookings(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<{booking: StoredBooking; quote: RefundQuote}[]> {
  const rows = await database.query<BookingRow>(
    `SELECT ${BOOKING_COLUMNS}
     FROM members
     JOIN patients ON patients.id = members.patient_id
     JOIN bookings ON bookings.patient_id = members.patient_id
     WHERE members.owner_id = $1 AND finished_at IS NULL AND service_started_at IS NULL
       AND $1 IN (coalesce(payer_id, booked_by), patients.user_id)
     ORDER BY bookings.starts_at, bookings.id`,
    [userId],
  );
  return rows
    .map(parseBookingRow)
    .map(booking => ({booking, quote: toRefundQuote(booking, false, now)}));
}

/** Cancels what `listUnstartedBookings` lists, under the usual refund rule. */
export async function cancelUnstartedBookings(
  transaction: BookingTransaction,
  userId: string,
): Promise<void> {
  const candidates = await listUnstartedBookings(
    transaction,
    userId,
    transaction.now,
  );
  for (const candidate of candidates) {
    const booking = await lockBooking(transaction, candidate.booking.id);
    if (!booking.finishedAt && !booking.serviceStartedAt) {
      await takeStep(transaction, booking, getCancelStep(booking, userId));
    }
  }
}
