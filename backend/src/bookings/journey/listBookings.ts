import type {
  BookingSummary,
  bookingRoutes,
} from '@kushalam/domain/contract/bookings';
import type {Page} from '@kushalam/domain/contract/page';
import {z} from 'zod';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';
import type {BookingContext} from './hooks';
import {queryBookings} from './queryBookings';
import {BOOKING_COLUMNS} from './storedBooking';
import {toBookingSummary, VIEWER_COLUMNS, type Viewer} from './summaryView';

const sortKeySchema = z.tuple([z.int32(), z.int(), z.uuid()]);
const FIRST_SORT_KEY = [-1, 0, '00000000-0000-0000-0000-000000000000'];

const PAGE_CLAUSES = `
  AND ($3::text IS NULL OR type = $3)
  AND (list_group, list_order, id) > ($5, $6, $7)
  ORDER BY list_group, list_order, id LIMIT $4`;

// Each member's bookings are read in index order, so the cost follows the page size.
// Without consent they sort by creation, so that neither order nor cursor reveals their progress.
const SELECT_PAGE = `
  SELECT ${BOOKING_COLUMNS}, ${VIEWER_COLUMNS}, page.list_order AS "listOrder"
  FROM members
  LEFT JOIN patient_access access ON access.member_id = members.id
  CROSS JOIN LATERAL (
    (SELECT id, list_group, list_order FROM bookings
     WHERE access.member_id IS NOT NULL AND patient_id = members.patient_id ${PAGE_CLAUSES})
    UNION ALL
    (SELECT id, list_group, list_order FROM (
       SELECT id, type, greatest(list_group, 1) AS list_group,
              (-1000 * extract(epoch FROM created_at))::bigint AS list_order
       FROM bookings WHERE patient_id = members.patient_id AND payer_id = $1
     ) paid WHERE access.member_id IS NULL ${PAGE_CLAUSES})
  ) page
  JOIN bookings ON bookings.id = page.id
  JOIN patients ON patients.id = members.patient_id
  WHERE members.owner_id = $1 AND ($2::uuid IS NULL OR members.id = $2)
  ORDER BY page.list_group, page.list_order, page.id LIMIT $4`;

export async function listBookings(
  context: BookingContext,
  {user, query}: RouteRequest<typeof bookingRoutes.listBookings>,
): Promise<Page<BookingSummary>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const bookings = await queryBookings<Viewer & {listOrder: number}>(
    context,
    SELECT_PAGE,
    [user.id, query.memberId, query.type, query.limit + 1, ...sortKey],
  );
  const page = createPage(bookings, query.limit, booking => [
    booking.listGroup,
    booking.listOrder,
    booking.id,
  ]);
  const now = context.clock.now();
  const items = page.items.map(booking => toBookingSummary(booking, now));
  return {items, nextCursor: page.nextCursor};
}
