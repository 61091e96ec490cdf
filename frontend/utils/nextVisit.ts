import type {
  BookingStatus,
  BookingSummary,
} from '@kushalam/domain/contract/bookings';

const AWAITED_STATUSES: BookingStatus[] = ['paid', 'confirmed', 'in_progress'];

/** Returns the member's earliest paid visit or consult that is not over. */
export function selectNextVisit(
  bookings: BookingSummary[],
  memberId: string,
): BookingSummary | undefined {
  return bookings
    .filter(
      booking =>
        booking.memberId === memberId &&
        booking.startsAt &&
        AWAITED_STATUSES.includes(booking.status),
    )
    .sort(
      (first, second) =>
        Date.parse(first.startsAt ?? '') - Date.parse(second.startsAt ?? ''),
    )[0];
}
