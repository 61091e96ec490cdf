import type {Transaction} from '../../platform/database';
import {ProblemError, requireFound} from '../../platform/problemError';
import type {BookingTransaction} from './hooks';
import {
  parseBookingRow,
  SELECT_BOOKING,
  type BookingRow,
  type StoredBooking,
} from './storedBooking';
import {takeDueStep} from './takeStep';

// Lock order: the provider, then the booking, then its payments, refunds and visit.

/** For a change that takes no step. */
export async function lockBookingRow(
  transaction: Transaction,
  bookingId: string,
): Promise<StoredBooking> {
  const row = await transaction.queryOptional<BookingRow>(
    `${SELECT_BOOKING} FOR NO KEY UPDATE OF bookings`,
    [bookingId],
  );
  return parseBookingRow(requireFound(row));
}

/** Locks a booking and applies its deadline, so that no request depends on the sweep's timing. */
export async function lockBooking(
  transaction: BookingTransaction,
  bookingId: string,
): Promise<StoredBooking> {
  return takeDueStep(transaction, await lockBookingRow(transaction, bookingId));
}

/** Throws `not_found` unless the user has access to the patient or is the payer. */
export async function lockFamilyBooking(
  transaction: BookingTransaction,
  bookingId: string,
  userId: string,
): Promise<{booking: StoredBooking; isPayerView: boolean}> {
  const booking = await lockBooking(transaction, bookingId);
  const access = await transaction.queryOptional(
    'SELECT member_id FROM patient_access WHERE user_id = $1 AND patient_id = $2',
    [userId, booking.patientId],
  );
  if (!access && booking.payerId !== userId) {
    throw new ProblemError('not_found');
  }
  return {booking, isPayerView: !access};
}

/** As `lockFamilyBooking`, but a payer without consent gets `consent_required`. */
export async function lockConsentedBooking(
  transaction: BookingTransaction,
  bookingId: string,
  userId: string,
): Promise<StoredBooking> {
  const {booking, isPayerView} = await lockFamilyBooking(
    transaction,
    bookingId,
    userId,
  );
  if (isPayerView) {
    throw new ProblemError('consent_required');
  }
  return booking;
}

/** Returns whether the provider is verified, and keeps them so until the transaction ends. */
export async function lockVerification(
  transaction: Transaction,
  providerId: string,
): Promise<boolean> {
  const provider = await transaction.queryOptional(
    "SELECT user_id FROM providers WHERE user_id = $1 AND verification = 'verified' FOR SHARE",
    [providerId],
  );
  return provider !== undefined;
}

export async function lockVerifiedProvider(
  transaction: Transaction,
  providerId: string,
): Promise<void> {
  if (!(await lockVerification(transaction, providerId))) {
    throw new ProblemError('not_found');
  }
}

/** Throws `not_found` unless the booking is assigned to this verified provider. */
export async function lockJob(
  transaction: BookingTransaction,
  bookingId: string,
  providerId: string,
): Promise<StoredBooking> {
  // One round trip. The statements run in this order.
  const [, lockedBooking] = await Promise.all([
    lockVerifiedProvider(transaction, providerId),
    lockBookingRow(transaction, bookingId),
  ]);
  const booking = await takeDueStep(transaction, lockedBooking);
  if (booking.providerId !== providerId) {
    throw new ProblemError('not_found');
  }
  return booking;
}
