import {
  bookingRoutes,
  type Booking,
  type BookingSummary,
  type BookingType,
} from '@kushalam/domain/contract/bookings';
import type {Page} from '@kushalam/domain/contract/page';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiPages, type PagesResult} from '../useApiPages';
import {useApiQuery} from '../useApiQuery';

interface BookingFilter {
  scope: 'all' | 'active';
  memberId?: string;
  type?: BookingType;
}

export function useBookings(
  query: BookingFilter,
): PagesResult<Page<BookingSummary>> {
  return useApiPages(
    bookingRoutes.listBookings,
    {query},
    {events: ['booking.status', 'member.changed']},
  );
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  return useApiQuery(
    bookingRoutes.getBooking,
    {params: {id: bookingId}},
    {events: ['booking.status', 'member.changed']},
  );
}
