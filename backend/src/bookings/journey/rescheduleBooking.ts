import {getJourney} from '@kushalam/domain/bookings/journeys';
import {
  needsRemedy,
  type JourneyState,
} from '@kushalam/domain/bookings/journeyState';
import {getWindowChangeStep} from '@kushalam/domain/bookings/visitSteps';
import type {
  Booking,
  bookingRoutes,
  BookingType,
} from '@kushalam/domain/contract/bookings';
import type {Availability} from '@kushalam/domain/contract/labs';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {changeBooking} from './changeBooking';
import {readConsentedBooking, type BookingRequest} from './getBooking';
import type {BookingContext, Rescheduling} from './hooks';
import {assertStepAllowed, takeStep} from './takeStep';

/** A booking that needs a remedy no longer holds its window. */
function isBookedWindow(booking: JourneyState, startsAt: string): boolean {
  return (
    !needsRemedy(booking) && Date.parse(startsAt) === booking.startsAt.getTime()
  );
}

function requireRescheduling(
  {bookingHooks}: BookingContext,
  type: BookingType,
): Rescheduling {
  const rescheduling = bookingHooks[type]?.rescheduling;
  if (!rescheduling) {
    throw new ProblemError('step_not_allowed');
  }
  return rescheduling;
}

export async function getBookingAvailability(
  context: BookingContext,
  request: BookingRequest,
): Promise<Availability> {
  const booking = await readConsentedBooking(context, request);
  const rescheduling = requireRescheduling(context, booking.type);
  const availability = await rescheduling.getAvailability(
    context.database,
    booking,
    context.clock.now(),
  );
  const days = availability.days
    .map(({date, windows}) => ({
      date,
      windows: windows.filter(
        window => !isBookedWindow(booking, window.startsAt),
      ),
    }))
    .filter(day => day.windows.length > 0);
  return {...availability, days};
}

export function rescheduleBooking(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.rescheduleBooking>,
): Promise<Booking> {
  const {user, body} = request;
  return changeBooking(context, request, async (transaction, booking) => {
    const rescheduling = requireRescheduling(context, booking.type);
    if (isBookedWindow(booking, body.startsAt)) {
      throw new ProblemError('step_already_taken');
    }
    const step = body.changeProvider
      ? 'provider_changed'
      : getWindowChangeStep(getJourney(booking.type), booking);
    const input = {step, party: 'family', actorId: user.id} as const;
    assertStepAllowed(booking, input, transaction.now);
    const window = await rescheduling.reserveWindow(transaction, booking, body);
    await takeStep(transaction, booking, {...input, detail: {window}});
  });
}
