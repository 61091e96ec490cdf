import type {BookingType, NewBooking} from '@kushalam/domain/contract/bookings';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import {
  runIdempotentTransaction,
  type IdempotencyKey,
} from '../../platform/idempotency';
import type {StoredBooking} from './storedBooking';

export interface StepChange {
  step: string;
  previous: StoredBooking;
  booking: StoredBooking;
}

/** What one booking type adds to the journey. Each hook runs in the step's transaction. */
export interface BookingTypeHooks {
  createBooking(
    transaction: Transaction,
    userId: string,
    body: NewBooking,
  ): Promise<{id: string}>;
  /** Throws a problem if nobody could fulfil the booking. */
  assertPayable(
    transaction: Transaction,
    booking: StoredBooking,
  ): Promise<void>;
  afterStep(transaction: Transaction, change: StepChange): Promise<void>;
}

export type BookingHooks = Partial<Record<BookingType, BookingTypeHooks>>;

export interface BookingContext extends Context {
  bookingHooks: BookingHooks;
}

export interface BookingTransaction extends Transaction {
  bookingHooks: BookingHooks;
}

export function runBookingTransaction<Result>(
  {database, bookingHooks}: BookingContext,
  work: (transaction: BookingTransaction) => Promise<Result>,
  idempotencyKey?: IdempotencyKey,
): Promise<Result> {
  return runIdempotentTransaction(database, idempotencyKey, transaction =>
    work({...transaction, bookingHooks}),
  );
}
