import type {StepDetail} from '@kushalam/domain/bookings/journeyState';
import type {Job} from '@kushalam/domain/contract/jobs';
import type {Transaction} from '../../platform/database';
import type {IdempotencyKey} from '../../platform/idempotency';
import type {BookingRequest} from './getBooking';
import {getJob} from './getJob';
import {runBookingTransaction, type BookingContext} from './hooks';
import {lockJob} from './lockBooking';
import type {StoredBooking} from './storedBooking';
import {assertStepAllowed, takeStep} from './takeStep';

interface JobStep {
  step: string;
  detail?: StepDetail;
  /** The step's own checks and writes. Runs once the journey table has allowed the step. */
  prepare?: (
    transaction: Transaction,
    booking: StoredBooking,
  ) => Promise<void> | void;
  /** Files the record that the step delivers, and returns its id. */
  fileRecord?: (
    transaction: Transaction,
    booking: StoredBooking,
  ) => Promise<string>;
}

/** Handles a provider's request to take a step on their job, and returns the updated job. */
export async function takeJobStep(
  context: BookingContext,
  request: BookingRequest & {idempotencyKey: IdempotencyKey | undefined},
  {step, detail, prepare, fileRecord}: JobStep,
): Promise<Job> {
  const {user, params, idempotencyKey} = request;
  const input = {step, party: 'provider', actorId: user.id} as const;
  await runBookingTransaction(
    context,
    async transaction => {
      const booking = await lockJob(transaction, params.id, user.id);
      assertStepAllowed(booking, input, transaction.now);
      await prepare?.(transaction, booking);
      const recordId = await fileRecord?.(transaction, booking);
      await takeStep(transaction, booking, {
        ...input,
        detail: {...detail, recordId},
      });
    },
    idempotencyKey,
  );
  return getJob(context, request);
}
