import {getJourney} from '@kushalam/domain/bookings/journeys';
import {isScheduled} from '@kushalam/domain/bookings/journeyState';
import {formatAddress} from '@kushalam/domain/contract/addresses';
import type {bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {Download, RouteRequest} from '../../platform/http/endpoint';
import {getRequestLanguage} from '../../platform/http/createErrorHandler';
import {ProblemError} from '../../platform/problemError';
import {readConsentedBooking} from '../journey/getBooking';
import type {BookingContext} from '../journey/hooks';
import {formatPreparation} from './sendReminder';

export async function getBookingCalendar(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.getBookingCalendar>,
): Promise<Download> {
  const booking = await readConsentedBooking(context, request);
  if (!isScheduled(booking)) {
    throw new ProblemError('step_not_allowed');
  }
  const language = getRequestLanguage(request.http.request);
  const {typeName} = getJourney(booking.type).texts;
  const {createEvent} = await import('ics');
  const {error, value} = createEvent({
    productId: 'Kushalam',
    // With the same uid and a higher sequence, a moved visit replaces the earlier entry.
    uid: booking.id,
    sequence: booking.events.length,
    // Calendars are often shared, so the entry names no test.
    title: `${typeName[language]}: ${booking.patientName}`,
    description: `${formatPreparation(booking, language)}\n${booking.reference}`,
    location: booking.address ? formatAddress(booking.address) : undefined,
    start: booking.startsAt.getTime(),
    end: booking.endsAt.getTime(),
  });
  if (!value) {
    throw new Error(`No calendar entry for booking ${booking.id}`, {
      cause: error,
    });
  }
  return {
    fileName: `kushalam-${booking.reference}.ics`,
    contentType: 'text/calendar; charset=utf-8',
    content: Buffer.from(value),
  };
}
