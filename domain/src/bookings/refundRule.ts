import type {RefundQuote} from '../contract/bookings';
import {sumPrices} from '../money';
import {addMinutes, HOUR_MINUTES} from '../time';
import type {Journey} from './journey';
import {isOwed, type JourneyState} from './journeyState';

const FREE_CHANGE_MINUTES = 4 * HOUR_MINUTES;

export type RefundBasis =
  | 'unpaid'
  | 'unstarted'
  | 'early'
  | 'late'
  | 'started'
  | 'missed_visit'
  | 'provider_fault'
  | 'undelivered_items';

/** True until exactly 4 hours before the start. */
export function canChangeFreely(state: JourneyState, now: Date): boolean {
  return addMinutes(now, FREE_CHANGE_MINUTES) <= state.startsAt;
}

function getRefundBasis(
  journey: Journey,
  state: JourneyState,
  now: Date,
): RefundBasis {
  if (!state.isPaid) {
    return 'unpaid';
  }
  if (state.isProviderAtFault) {
    return state.items.some(item => !isOwed(item))
      ? 'undelivered_items'
      : 'provider_fault';
  }
  if (state.serviceStartedAt) {
    return 'started';
  }
  if (state.missedVisitCount > 0) {
    return 'missed_visit';
  }
  if (journey.isOnDemand) {
    return 'unstarted';
  }
  if (now >= state.startsAt) {
    return 'started';
  }
  return canChangeFreely(state, now) ? 'early' : 'late';
}

const REFUND_FRACTIONS: Record<RefundBasis, number> = {
  unpaid: 0,
  unstarted: 1,
  early: 1,
  late: 0.5,
  started: 0,
  missed_visit: 0,
  provider_fault: 1,
  undelivered_items: 1,
};

/** Returns the refund for closing the booking at `now`. */
export function quoteRefund(
  journey: Journey,
  state: JourneyState,
  now: Date,
): {basis: RefundBasis} & Pick<RefundQuote, 'refundPaise' | 'credit'> {
  const basis = getRefundBasis(journey, state, now);
  const undeliveredPaise = sumPrices(state.items.filter(isOwed));
  // Half of an odd amount rounds in the payer's favour.
  const refundPaise = Math.ceil(undeliveredPaise * REFUND_FRACTIONS[basis]);
  const credit = refundPaise === state.amountPaise ? 'restored' : 'lost';
  return {
    basis,
    refundPaise: Math.min(refundPaise, state.retainedPaise),
    credit: state.holdsCredit ? credit : null,
  };
}
