import {getJourney} from '@kushalam/domain/bookings/journeys';
import {getWindowChangeStep} from '@kushalam/domain/bookings/visitSteps';
import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {getBooking} from '../journey/getBooking';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../journey/hooks';
import {lockConsentedBooking} from '../journey/lockBooking';
import {assertStepAllowed, takeStep} from '../journey/takeStep';
import {isBookedWindow, requireWindow} from './availability';
import {assertVisitCovered, replaceProvider} from './visitProviders';

type RescheduleRequest = RouteRequest<typeof bookingRoutes.rescheduleBooking>;

async function moveVisit(
  transaction: BookingTransaction,
  {user, params, body}: RescheduleRequest,
): Promise<void> {
  const booking = await lockConsentedBooking(transaction, params.id, user.id);
  if (isBookedWindow(booking, body.startsAt)) {
    throw new ProblemError('step_already_taken');
  }
  const step = body.changeProvider
    ? 'provider_changed'
    : getWindowChangeStep(getJourney(booking.type), booking);
  const input = {step, party: 'family', actorId: user.id} as const;
  assertStepAllowed(booking, input, transaction.now);
  const window = requireWindow(
    body.startsAt,
    transaction.now,
    booking.isFasting,
  );

  if (body.changeProvider && booking.providerId) {
    await replaceProvider(transaction, booking.id, booking.providerId);
  } else if (!booking.serviceStartedAt) {
    await assertVisitCovered(transaction, booking);
    await transaction.query(
      "UPDATE visits SET declined_provider_ids = '{}' WHERE id = $1",
      [booking.id],
    );
  }
  await takeStep(transaction, booking, {...input, detail: {window}});
}

export async function rescheduleBooking(
  context: BookingContext,
  request: RescheduleRequest,
): Promise<Booking> {
  await runBookingTransaction(
    context,
    transaction => moveVisit(transaction, request),
    request.idempotencyKey,
  );
  return getBooking(context, request);
}
