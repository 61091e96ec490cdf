import {PAYER_STAGE_TEXT} from '@kushalam/domain/bookings/data/checkoutTexts';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import {
  isCancelled,
  toPayerStatus,
} from '@kushalam/domain/bookings/journeyState';
import {
  getRefundStep,
  getStageText,
  listRemainingMilestones,
} from '@kushalam/domain/bookings/timeline';
import {
  BOOKING_GROUPS,
  type BookingSummary,
} from '@kushalam/domain/contract/bookings';
import {toIndiaWallClock} from '@kushalam/domain/time';
import type {StoredBooking} from './storedBooking';
import {toTracking} from './trackingView';

/** How one user is related to a booking. */
export interface Viewer {
  memberId: string | null;
  memberName: string | null;
  addressId: string | null;
  isPayerView: boolean;
  /** An index into BOOKING_GROUPS. Never `needs_you` in the payer's view. */
  listGroup: 0 | 1 | 2;
}

/** Needs the user's `members` row and its `patient_access access` row, both left-joined. */
export const VIEWER_COLUMNS = `
  members.id AS "memberId", members.name AS "memberName",
  CASE WHEN bookings.booked_by = members.owner_id THEN bookings.address ->> 'id' END AS "addressId",
  access.member_id IS NULL AS "isPayerView",
  CASE WHEN access.member_id IS NULL THEN greatest(bookings.list_group, 1)
       ELSE bookings.list_group END AS "listGroup"`;

function getProgress(booking: StoredBooking): BookingSummary['progress'] {
  if (isCancelled(booking)) {
    return null;
  }
  const journey = getJourney(booking.type);
  const total = journey.milestones.length;
  return {
    completed: total - listRemainingMilestones(journey, booking).length,
    total,
  };
}

/** Lists every field, so that a new field cannot reach a payer without consent by default. */
function toPayerSummary(
  booking: StoredBooking & Viewer,
  now: Date,
): BookingSummary {
  const journey = getJourney(booking.type);
  const status = toPayerStatus(booking.status);
  const {label, headline} =
    status === 'paid' ? PAYER_STAGE_TEXT : getStageText(journey, booking);
  return {
    id: booking.id,
    reference: booking.reference,
    type: booking.type,
    status,
    title: journey.texts.typeName,
    statusLabel: label,
    headline,
    patientName: booking.memberName ?? '',
    memberId: booking.memberId,
    amountPaise: booking.amountPaise,
    createdAt: booking.createdAt.toISOString(),
    group: BOOKING_GROUPS[booking.listGroup],
    nextStep: getRefundStep(journey, booking.refundDueAt, now),
    isPayerView: true,
    startsAt: null,
    endsAt: null,
    window: null,
    addressId: null,
    providerId: null,
    recordId: null,
    progress: null,
  };
}

export function toBookingSummary(
  booking: StoredBooking & Viewer,
  now: Date,
): BookingSummary {
  if (booking.isPayerView) {
    return toPayerSummary(booking, now);
  }
  const journey = getJourney(booking.type);
  const tracking = toTracking(booking);
  return {
    memberId: booking.memberId,
    providerId: booking.providerId,
    addressId: booking.addressId,
    window: journey.isOnDemand
      ? null
      : [booking.startsAt, booking.endsAt]
          .map(instant => toIndiaWallClock(instant).format('HH:mm'))
          .join('-'),
    amountPaise: booking.amountPaise,
    createdAt: booking.createdAt.toISOString(),
    group: BOOKING_GROUPS[booking.listGroup],
    headline: getStageText(journey, booking).headline,
    progress: getProgress(booking),
    isPayerView: false,
    ...tracking,
    nextStep:
      tracking.nextStep ?? getRefundStep(journey, booking.refundDueAt, now),
  };
}
