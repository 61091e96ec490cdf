import {runBookingTransaction, type BookingContext} from './hooks';
import {lockBooking} from './lockBooking';
import {
  parseBookingRow,
  type BookingRow,
  type StoredBooking,
} from './storedBooking';

/**
 * Runs a query that selects `BOOKING_COLUMNS` and the columns of `Extra`. If a row's deadline has
 * passed before the sweep reached it, the due step is taken and the query is run again.
 */
export async function queryBookings<Extra>(
  context: BookingContext,
  sql: string,
  values: unknown[],
): Promise<(StoredBooking & Omit<BookingRow & Extra, keyof BookingRow>)[]> {
  const readRows = (): Promise<(BookingRow & Extra)[]> =>
    context.database.query(sql, values);
  const bookings = (await readRows()).map(parseBookingRow);
  const now = context.clock.now();
  const dueBookings = bookings.filter(
    ({deadlineAt}) => deadlineAt && deadlineAt <= now,
  );
  if (dueBookings.length === 0) {
    return bookings;
  }
  for (const {id} of dueBookings) {
    // One failing booking must not fail the whole list. The sweep retries it.
    await runBookingTransaction(context, transaction =>
      lockBooking(transaction, id),
    ).catch((error: unknown) =>
      context.logger.error({error, bookingId: id}, 'due step failed'),
    );
  }
  return (await readRows()).map(parseBookingRow);
}
