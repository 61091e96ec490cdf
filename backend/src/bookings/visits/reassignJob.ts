import type {BookingTransaction} from '../journey/hooks';
import {lockBooking, lockVerifiedProvider} from '../journey/lockBooking';
import {assertStepAllowed, takeStep} from '../journey/takeStep';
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
  const previousProviderId = booking.providerId;
  if (previousProviderId || !providerId) {
    assertStepAllowed(booking, release, transaction.now);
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
