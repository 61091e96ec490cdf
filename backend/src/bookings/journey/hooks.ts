import type {BookingEvent} from '@kushalam/domain/bookings/timeline';
import type {BookingType} from '@kushalam/domain/contract/bookings';
import type {
  NewBooking,
  TypeDetails,
} from '@kushalam/domain/contract/bookingTypes';
import type {Availability, VisitWindow} from '@kushalam/domain/contract/labs';
import type {Context} from '../../platform/context';
import type {Database, Queryable, Transaction} from '../../platform/database';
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

export interface DetailsReader {
  party: 'family' | 'provider';
  /** The family reader's link to the patient. */
  memberId?: string;
  now: Date;
}

export interface Rescheduling {
  getAvailability(
    database: Queryable,
    booking: StoredBooking,
    now: Date,
  ): Promise<Availability>;
  /** Throws a problem if the window cannot be booked. */
  reserveWindow(
    transaction: Transaction,
    booking: StoredBooking,
    request: {startsAt: string; changeProvider: boolean},
  ): Promise<VisitWindow>;
}

/** What one booking type adds to the journey. */
export interface BookingTypeHooks {
  createBooking(
    transaction: Transaction,
    userId: string,
    body: NewBooking,
  ): Promise<{id: string}>;
  /** Runs before each payment attempt. Throws a problem if the booking could not be fulfilled. */
  preparePayment?(
    transaction: Transaction,
    booking: StoredBooking,
  ): Promise<void>;
  afterStep(transaction: Transaction, change: StepChange): Promise<void>;
  /** For a provider who agreed before payment. Returns their id, or undefined for a full refund. */
  claimProvider?(
    transaction: Transaction,
    booking: StoredBooking,
  ): Promise<string | undefined>;
  /** Stops offering the booking to the provider. Returns whether others can be offered it. */
  releaseProvider?(
    transaction: Transaction,
    bookingId: string,
    providerId: string,
  ): Promise<boolean>;
  readDetails?(
    database: Database,
    booking: StoredBooking & {events: BookingEvent[]},
    reader: DetailsReader,
  ): Promise<TypeDetails>;
  rescheduling?: Rescheduling;
  /** How long filing the receipt waits for a provider that it must name. */
  receiptDelayMinutes?: number;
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
    work({bookingHooks, ...transaction}),
  );
}
