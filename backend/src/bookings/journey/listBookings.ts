import {
  BOOKING_GROUPS,
  type BookingSummary,
  type bookingRoutes,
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

export async function listBookings(
  context: BookingContext,
  {user, query}: RouteRequest<typeof bookingRoutes.listBookings>,
): Promise<Page<BookingSummary>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const lastGroup = query.scope === 'active' ? 'upcoming' : 'past';
  // Each member's bookings are read in index order, so the cost follows the page size.
  const bookings = await queryBookings<Viewer & {listOrder: number}>(
    context,
    `SELECT ${BOOKING_COLUMNS}, ${VIEWER_COLUMNS}, bookings.list_order AS "listOrder"
     FROM members
     JOIN patients ON patients.id = members.patient_id
     LEFT JOIN patient_access access ON access.member_id = members.id
     CROSS JOIN LATERAL (
       SELECT * FROM bookings
       WHERE patient_id = members.patient_id
         AND (access.member_id IS NOT NULL OR payer_id = $1)
         AND ($3::text IS NULL OR type = $3)
         AND list_group <= $4 AND (list_group, list_order, id) > ($6, $7, $8)
       ORDER BY list_group, list_order, id LIMIT $5
     ) bookings
     WHERE members.owner_id = $1 AND ($2::uuid IS NULL OR members.id = $2)
     ORDER BY bookings.list_group, bookings.list_order, bookings.id LIMIT $5`,
    [
      user.id,
      query.memberId,
      query.type,
      BOOKING_GROUPS.indexOf(lastGroup),
      query.limit + 1,
      ...sortKey,
    ],
  );
  const page = createPage(bookings, query.limit, booking => [
    booking.listGroup,
    booking.listOrder,
    booking.id,
  ]);
  const now = context.clock.now();
  const items = page.items
    .map(booking => toBookingSummary(booking, now))
    // The payer's view shows a booking that needs the family as upcoming.
    .sort(
      (left, right) =>
        BOOKING_GROUPS.indexOf(left.group) -
        BOOKING_GROUPS.indexOf(right.group),
    );
  return {items, nextCursor: page.nextCursor};
}
