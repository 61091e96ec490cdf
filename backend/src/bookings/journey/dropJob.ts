import type {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {RouteRequest} from '../../platform/http/endpoint';
import type {StepInput} from './announceStep';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from './hooks';
import {lockJob} from './lockBooking';
import type {StoredBooking} from './storedBooking';
import {takeStep} from './takeStep';

/** Takes a step by which the job loses its provider. */
export async function releaseJob(
  transaction: BookingTransaction,
  job: StoredBooking,
  providerId: string,
  input: StepInput,
): Promise<void> {
  const hooks = transaction.bookingHooks[job.type];
  const hasOtherProviders = await hooks?.releaseProvider?.(
    transaction,
    job.id,
    providerId,
  );
  await takeStep(transaction, job, {
    ...input,
    detail: {...input.detail, hasOtherProviders},
  });
}

export async function dropJob(
  context: BookingContext,
  {user, params, body, idempotencyKey}: RouteRequest<typeof jobRoutes.dropJob>,
): Promise<void> {
  await runBookingTransaction(
    context,
    async transaction => {
      const job = await lockJob(transaction, params.id, user.id);
      await releaseJob(transaction, job, user.id, {
        step: 'dropped',
        party: 'provider',
        actorId: user.id,
        detail: {reason: body.reason},
      });
    },
    idempotencyKey,
  );
}
