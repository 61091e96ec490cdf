import {PROVIDER_UNVERIFIED_KIND} from '../../people/auth/unverifyDormantProvider';
import type {OutboxHandler} from '../../platform/work/outbox';
import {releaseJob} from './dropJob';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from './hooks';
import {lockBooking} from './lockBooking';

/**
 * Offers a provider's unstarted jobs to others and refunds the rest.
 * Call it after clearing their verification.
 */
export async function releaseProviderJobs(
  transaction: BookingTransaction,
  providerId: string,
): Promise<void> {
  const jobs = await transaction.query<{id: string}>(
    'SELECT id FROM bookings WHERE provider_id = $1 AND finished_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [providerId],
  );
  for (const {id} of jobs) {
    const booking = await lockBooking(transaction, id);
    // A deadline may just have closed it.
    if (!booking.finishedAt) {
      await releaseJob(transaction, booking, providerId, {
        step: 'provider_unverified',
        party: 'operations',
      });
    }
  }
}

export function createJobReleaseHandler(
  context: BookingContext,
): OutboxHandler<{providerId: string}> {
  return {
    kind: PROVIDER_UNVERIFIED_KIND,
    deliver: (_context, {providerId}) =>
      runBookingTransaction(context, transaction =>
        releaseProviderJobs(transaction, providerId),
      ),
  };
}
