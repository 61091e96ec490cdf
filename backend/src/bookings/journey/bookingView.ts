import {listAllowedActions} from '@kushalam/domain/bookings/applyStep';
import {
  CREDIT_EXPLANATIONS,
  REFUND_EXPLANATIONS,
} from '@kushalam/domain/bookings/data/checkoutTexts';
import {getEntry} from '@kushalam/domain/bookings/journey';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import {isScheduled} from '@kushalam/domain/bookings/journeyState';
import {quoteRefund} from '@kushalam/domain/bookings/refundRule';
import {
  buildTimeline,
  getNextStep,
  getRefundStep,
  listPastEntries,
  listRemainingMilestones,
  type BookingEvent,
} from '@kushalam/domain/bookings/timeline';
import {
  BOOKING_ACTIONS,
  bookingRoutes,
  type Booking,
  type BookingAction,
  type RefundQuote,
  type TimelineEntry,
} from '@kushalam/domain/contract/bookings';
import {buildPath} from '@kushalam/domain/contract/route';
import {toPaymentView, type StoredPayment} from '../payments/payments';
import type {StoredBooking} from './storedBooking';
import {toBookingSummary, type Viewer} from './summaryView';
import {toVisitDetails} from './trackingView';

export interface BookingRelations extends Viewer {
  events: BookingEvent[];
  payment: StoredPayment | null;
  provider: Booking['provider'];
}

type FullBooking = StoredBooking & BookingRelations;

const HIDDEN_FROM_PAYER = {
  items: [],
  address: null,
  landmark: null,
  preparation: [],
  notes: null,
  provider: null,
};

export function toRefundQuote(
  booking: StoredBooking,
  isPayerView: boolean,
  now: Date,
): RefundQuote {
  const {basis, refundPaise, credit} = quoteRefund(
    getJourney(booking.type),
    booking,
    now,
  );
  return {
    paidPaise: booking.isPaid && booking.paymentId ? booking.amountPaise : 0,
    refundPaise,
    credit,
    explanation: credit
      ? CREDIT_EXPLANATIONS[credit]
      : REFUND_EXPLANATIONS[isPayerView ? 'payer' : basis],
  };
}

function listActions(booking: FullBooking, now: Date): BookingAction[] {
  const journey = getJourney(booking.type);
  const {refundPaise, credit} = quoteRefund(journey, booking, now);
  // Once the service has begun or the patient is in the call, cancelling without a refund could only harm the family.
  const hasBegun =
    booking.serviceStartedAt || booking.stage === 'patient_waiting';
  const hidesCancel = hasBegun && refundPaise === 0 && credit !== 'restored';
  const actions = listAllowedActions(
    journey,
    booking,
    BOOKING_ACTIONS,
    'family',
    now,
  ).filter(action => !(action === 'cancel' && hidesCancel));
  if (booking.isPayerView) {
    return actions.includes('cancel') || actions.includes('refund')
      ? ['cancel']
      : [];
  }
  if (isScheduled(booking) && !journey.isOnDemand) {
    actions.push('add_to_calendar');
  }
  if (
    booking.finishedAt ||
    (booking.serviceStartedAt && !booking.isProviderAtFault)
  ) {
    actions.push('book_again');
  }
  return actions;
}

function toTimeline(booking: FullBooking, now: Date): TimelineEntry[] {
  const journey = getJourney(booking.type);
  const refundStep = getRefundStep(journey, booking.refundDueAt, now);
  if (booking.isPayerView) {
    const moneyEvents = booking.events
      .filter(event => getEntry(journey.steps, event.step).isMoney)
      .map(event => ({...event, actorName: null}));
    return buildTimeline(
      journey,
      listPastEntries(journey, booking, moneyEvents),
      [refundStep],
      [],
    );
  }
  return buildTimeline(
    journey,
    listPastEntries(journey, booking, booking.events),
    [getNextStep(journey, booking), refundStep],
    listRemainingMilestones(journey, booking),
  );
}

function toReceipt({
  id,
  payment,
  isPayerView,
}: FullBooking): Booking['receipt'] {
  if (!payment?.receiptNumber) {
    return null;
  }
  return {
    number: payment.receiptNumber,
    recordId: isPayerView ? null : payment.receiptRecordId,
    fileUrl: buildPath(bookingRoutes.getBookingReceipt, {id}),
  };
}

export function toBookingView(
  booking: FullBooking,
  userId: string,
  now: Date,
): Booking {
  const {isPayerView, payment} = booking;
  const actions = listActions(booking, now);
  const canCancel = actions.includes('cancel') || actions.includes('refund');
  const details = isPayerView
    ? HIDDEN_FROM_PAYER
    : {
        provider: booking.provider,
        ...toVisitDetails(booking),
      };
  // Spreads come last: on Node 20, a literal that starts with one builds a new hidden class for each later key.
  return {
    timeline: toTimeline(booking, now),
    actions,
    payment: payment && toPaymentView(payment, userId),
    packageCreditId: booking.packageCreditId ?? undefined,
    receipt: toReceipt(booking),
    refundQuote: canCancel ? toRefundQuote(booking, isPayerView, now) : null,
    ...toBookingSummary(booking, now),
    ...details,
  };
}
