import {
  bookingRoutes,
  type Booking,
  type BookingSummary,
  type BookingType,
} from '@kushalam/domain/contract/bookings';
import type {Page} from '@kushalam/domain/contract/page';
import {
  useQueries,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ApiClient} from '../../api/client';
import {buildQueryOptions, type ApiQueryOptions} from '../../api/queries';
import {useApiPages, type PagesResult} from '../useApiPages';
import {useApiQuery} from '../useApiQuery';
import {useServices} from '../useServices';

const QUERY_OPTIONS: ApiQueryOptions = {
  events: ['booking.status', 'queue.position', 'member.changed'],
};
const MAX_PREFETCH_COUNT = 5;

interface BookingFilter {
  memberId?: string;
  type?: BookingType;
}

export function useBookings(
  query: BookingFilter,
): PagesResult<Page<BookingSummary>> {
  return useApiPages(bookingRoutes.listBookings, {query}, QUERY_OPTIONS);
}

export function buildBookingQueryOptions(
  client: ApiClient,
  id: string,
): UseQueryOptions<Booking> {
  return buildQueryOptions(
    client,
    bookingRoutes.getBooking,
    {params: {id}},
    QUERY_OPTIONS,
  );
}

/**
 * Returns the family's unfinished bookings. It shares the Bookings tab's query and
 * prefetches the most urgent details, so that both can be read offline unopened.
 */
export function useActiveBookings(): BookingSummary[] {
  const {client} = useServices();
  const bookings = useBookings({}).items.filter(({group}) => group !== 'past');
  useQueries({
    queries: bookings
      .slice(0, MAX_PREFETCH_COUNT)
      .map(({id}) => buildBookingQueryOptions(client, id)),
  });
  return bookings;
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  return useApiQuery(
    bookingRoutes.getBooking,
    {params: {id: bookingId}},
    QUERY_OPTIONS,
  );
}
