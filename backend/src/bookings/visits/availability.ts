import {
  needsRemedy,
  type JourneyState,
} from '@kushalam/domain/bookings/journeyState';
import {findWindow, listWindows} from '@kushalam/domain/bookings/windows';
import type {Availability, VisitWindow} from '@kushalam/domain/contract/labs';
import {ProblemError} from '../../platform/problemError';
import {readConsentedBooking, type BookingRequest} from '../journey/getBooking';
import type {BookingContext} from '../journey/hooks';
import {getVisitProviders} from './visitProviders';

export function requireWindow(
  startsAt: string,
  now: Date,
  isMorningOnly: boolean,
): VisitWindow {
  const window = findWindow(startsAt, now, isMorningOnly);
  if (!window) {
    throw new ProblemError('window_unavailable');
  }
  return window;
}

/** A booking that needs a remedy no longer holds its window. */
export function isBookedWindow(
  booking: JourneyState,
  startsAt: string,
): boolean {
  return (
    !needsRemedy(booking) && Date.parse(startsAt) === booking.startsAt.getTime()
  );
}

export function toAvailability(
  options: Omit<Availability, 'days'>,
  now: Date,
): Availability {
  return {
    ...options,
    days: options.isCovered ? listWindows(now, options.isMorningOnly) : [],
  };
}

export async function getBookingAvailability(
  context: BookingContext,
  request: BookingRequest,
): Promise<Availability> {
  const booking = await readConsentedBooking(context, request);
  const {servingIds} = await getVisitProviders(context.database, booking.id);
  const isCovered = booking.serviceStartedAt !== null || servingIds.length > 0;
  const availability = toAvailability(
    {isCovered, isMorningOnly: booking.isFasting},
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
