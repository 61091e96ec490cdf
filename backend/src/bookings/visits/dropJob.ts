import type {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runBookingTransaction, type BookingContext} from '../journey/hooks';
import {lockJob} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';
import {recordDecline} from './visitProviders';

export async function dropJob(
  context: BookingContext,
  {user, params, body, idempotencyKey}: RouteRequest<typeof jobRoutes.dropJob>,
): Promise<void> {
  await runBookingTransaction(
    context,
    async transaction => {
      const job = await lockJob(transaction, params.id, user.id);
      const hasOtherProviders = await recordDecline(
        transaction,
        job.id,
        user.id,
      );
      await takeStep(transaction, job, {
        step: 'dropped',
        party: 'provider',
        actorId: user.id,
        detail: {reason: body.reason, hasOtherProviders},
      });
    },
    idempotencyKey,
  );
}
