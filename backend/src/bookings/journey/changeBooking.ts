import type {Booking} from '@kushalam/domain/contract/bookings';
import type {IdempotencyKey} from '../../platform/idempotency';
import {getBooking, type BookingRequest} from './getBooking';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from './hooks';
import {lockConsentedBooking} from './lockBooking';
import type {StoredBooking} from './storedBooking';

/** Handles a consented user's request to change a booking, and returns the updated booking. */
export async function changeBooking(
  context: BookingContext,
  request: BookingRequest & {idempotencyKey: IdempotencyKey | undefined},
  change: (
    transaction: BookingTransaction,
    booking: StoredBooking,
  ) => Promise<void>,
): Promise<Booking> {
  const {user, params, idempotencyKey} = request;
  await runBookingTransaction(
    context,
    async transaction =>
      change(
        transaction,
        await lockConsentedBooking(transaction, params.id, user.id),
      ),
    idempotencyKey,
  );
  return getBooking(context, request);
}
