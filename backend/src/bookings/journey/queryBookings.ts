import {requireFound} from '../../platform/problemError';
import {runBookingTransaction, type BookingContext} from './hooks';
import {lockBooking} from './lockBooking';
import {
  parseBookingRow,
  type BookingRow,
  type StoredBooking,
} from './storedBooking';

type ParsedBooking<Extra> = StoredBooking &
  Omit<BookingRow & Extra, keyof BookingRow>;

/** If a row's deadline has passed before the sweep reached it, takes the due step and reads again. */
async function readCurrentBookings<Extra>(
  context: BookingContext,
  readRows: () => Promise<(BookingRow & Extra)[]>,
): Promise<ParsedBooking<Extra>[]> {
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

/** Runs a query that selects `BOOKING_COLUMNS` and the columns of `Extra`, with due steps applied. */
export function queryBookings<Extra>(
  context: BookingContext,
  sql: string,
  values: unknown[],
): Promise<ParsedBooking<Extra>[]> {
  return readCurrentBookings<Extra>(context, () =>
    context.database.query(sql, values),
  );
}

/** As `queryBookings`, for one booking through `queryBatched`. Throws `not_found` without a row. */
export async function queryBooking<Extra>(
  context: BookingContext,
  sql: string,
  ids: string[],
): Promise<ParsedBooking<Extra>> {
  const [booking] = await readCurrentBookings<Extra>(context, () =>
    context.database.queryBatched(sql, ids),
  );
  return requireFound(booking);
}
