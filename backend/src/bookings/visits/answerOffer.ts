import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {getJob} from '../journey/getJob';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../journey/hooks';
import {lockBooking, lockVerifiedProvider} from '../journey/lockBooking';
import type {StoredBooking} from '../journey/storedBooking';
import {takeStep} from '../journey/takeStep';
import {isOffered} from './updateVisit';
import {getVisitProviders, recordDecline} from './visitProviders';

async function lockOffer(
  transaction: BookingTransaction,
  bookingId: string,
  providerId: string,
): Promise<StoredBooking> {
  await lockVerifiedProvider(transaction, providerId);
  const booking = await lockBooking(transaction, bookingId);
  if (booking.providerId === providerId) {
    throw new ProblemError('step_already_taken');
  }
  const {servingIds, offeredIds} = await getVisitProviders(
    transaction,
    bookingId,
  );
  if (!booking.isPaid || !servingIds.includes(providerId)) {
    throw new ProblemError('not_found');
  }
  if (!isOffered(booking) || !offeredIds.includes(providerId)) {
    throw new ProblemError('offer_closed');
  }
  return booking;
}

export async function acceptOffer(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.acceptOffer>,
): Promise<Job> {
  const {user, params, body, idempotencyKey} = request;
  await runBookingTransaction(
    context,
    async transaction => {
      const booking = await lockOffer(transaction, params.id, user.id);
      if (
        body.startsAt &&
        Date.parse(body.startsAt) !== booking.startsAt.getTime()
      ) {
        throw new ProblemError('offer_changed');
      }
      await takeStep(transaction, booking, {
        step: 'confirmed',
        party: 'provider',
        actorId: user.id,
        detail: {providerId: user.id},
      });
    },
    idempotencyKey,
  );
  return getJob(context, request);
}

export async function declineOffer(
  context: BookingContext,
  {user, params, idempotencyKey}: RouteRequest<typeof jobRoutes.declineOffer>,
): Promise<void> {
  await runBookingTransaction(
    context,
    async transaction => {
      const booking = await lockOffer(transaction, params.id, user.id);
      const hasOtherProviders = await recordDecline(
        transaction,
        booking.id,
        user.id,
      );
      await takeStep(transaction, booking, {
        step: hasOtherProviders ? 'declined' : 'declined_by_all',
        party: 'provider',
        actorId: user.id,
      });
    },
    idempotencyKey,
  );
}
