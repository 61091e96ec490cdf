import {checkStep} from '@kushalam/domain/bookings/applyStep';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {BookingTransaction} from '../journey/hooks';
import {lockBooking, lockVerifiedProvider} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';
import {ProblemError} from '../../platform/problemError';
import {getVisitProviders, replaceProvider} from './visitProviders';

/** Operations take an unstarted job from its provider, and offer it to others or give it to `providerId`. */
export async function reassignJob(
  transaction: BookingTransaction,
  bookingId: string,
  {reason, providerId}: {reason: string; providerId?: string},
): Promise<void> {
  if (providerId) {
    await lockVerifiedProvider(transaction, providerId);
  }
  let booking = await lockBooking(transaction, bookingId);
  const release = {
    step: 'reassigned',
    party: 'operations',
    detail: {reason, hasOtherProviders: true},
  } as const;
  const journey = getJourney(booking.type);
  if (!(release.step in journey.steps)) {
    throw new ProblemError('type_not_reassignable');
  }
  const previousProviderId = booking.providerId;
  const needsRelease = previousProviderId !== null || !providerId;
  if (
    needsRelease &&
    checkStep(journey, booking, release.step, release.party, transaction.now)
  ) {
    throw new ProblemError('visit_not_reassignable');
  }
  if (previousProviderId) {
    await replaceProvider(transaction, bookingId, previousProviderId);
    booking = await takeStep(transaction, booking, release);
  }
  if (!providerId) {
    return;
  }
  const {servingIds} = await getVisitProviders(transaction, bookingId);
  if (!servingIds.includes(providerId)) {
    throw new ProblemError('provider_not_eligible');
  }
  if (booking.endsAt <= transaction.now) {
    throw new ProblemError('window_unavailable');
  }
  await takeStep(transaction, booking, {
    step: 'confirmed',
    party: 'operations',
    detail: {providerId, reason: previousProviderId ? undefined : reason},
  });
}
