import {addMinutes, DAY_MINUTES} from '../time';
import {
  CLOSE,
  STAY,
  type StepDefinition,
  type Target,
  type Wait,
} from './journey';
import {needsRemedy, type JourneyState, type StepDetail} from './journeyState';

// The payment, cancellation and refund steps that every booking type shares.

export const PAYMENT_TIMEOUT_MINUTES = 15;
export const REFUND_DUE_MINUTES = DAY_MINUTES;

export const CHECKOUT_STEPS = {
  booked: {by: ['family'], isMoney: true},
  payment_started: {by: ['family'], action: 'pay', isMoney: true},
  payment_failed: {by: ['system'], isMoney: true, isProblem: true},
  paid: {
    by: ['family'],
    isMoney: true,
    notifies: ['family'],
    update: (state, {method}) =>
      method === 'credit'
        ? {isPaid: true, holdsCredit: true}
        : {isPaid: true, retainedPaise: state.amountPaise},
  },
  paid_late: {by: ['system'], isMoney: true, isProblem: true},
  lapsed: {by: ['system'], isMoney: true, notifies: ['family']},
  cancelled: {
    by: ['family'],
    action: 'cancel',
    notifies: ['family', 'provider'],
    guard: state => (needsRefund(state) ? 'step_not_allowed' : null),
  },
  refund_chosen: {
    by: ['family'],
    action: 'refund',
    notifies: ['family', 'provider'],
    guard: state => (needsRefund(state) ? null : 'step_not_allowed'),
  },
  expired: {by: ['system'], isProblem: true, notifies: ['family', 'provider']},
  cancelled_by_operations: {
    by: ['operations'],
    notifies: ['family', 'provider'],
    update: () => ({isProviderAtFault: true}),
  },
  refund_granted: {
    by: ['operations'],
    update: (state, {amountPaise = 0}) => ({
      retainedPaise: state.retainedPaise - amountPaise,
    }),
  },
  credit_granted: {by: ['operations'], update: () => ({holdsCredit: false})},
  credit_restored: {by: ['system'], isMoney: true},
  refund_started: {by: ['system'], isMoney: true},
  refund_delayed: {by: ['system'], isMoney: true, isProblem: true},
  refund_completed: {by: ['system'], isMoney: true},
} satisfies Record<string, StepDefinition>;

type CheckoutStep = keyof typeof CHECKOUT_STEPS;

/** True where closing the booking is the remedy for a provider's failure. */
export function needsRefund(state: JourneyState): boolean {
  return state.isProviderAtFault && needsRemedy(state);
}

export const PAYMENT_WAIT: Wait<CheckoutStep> = {
  step: 'payment_started',
  owner: 'family',
  getDueAt: ({createdAt, startsAt}) => {
    const nextDay = addMinutes(createdAt, DAY_MINUTES);
    return nextDay < startsAt ? nextDay : startsAt;
  },
  timeoutStep: 'lapsed',
};

/** The payment poll ends this wait, because it must ask the gateway first. */
export const GATEWAY_WAIT: Wait<CheckoutStep> = {
  step: 'paid',
  owner: 'system',
  getDueAt: (_state, now) => addMinutes(now, PAYMENT_TIMEOUT_MINUTES),
};

/** Money can arrive late, and go back, in any stage. */
export const MONEY_TRANSITIONS = {
  paid_late: STAY,
  refund_granted: STAY,
  credit_granted: STAY,
  credit_restored: STAY,
  refund_started: STAY,
  refund_delayed: STAY,
  refund_completed: STAY,
} as const;

export const UNFINISHED_TRANSITIONS = {
  ...MONEY_TRANSITIONS,
  cancelled: CLOSE,
  refund_chosen: CLOSE,
  expired: CLOSE,
  cancelled_by_operations: CLOSE,
} as const;

function finishRefund(
  _state: JourneyState,
  detail: StepDetail,
): Target<'refunded'> {
  return detail.hasPendingRefunds ? STAY : 'refunded';
}

export const CANCELLED_TRANSITIONS = {
  ...MONEY_TRANSITIONS,
  refund_completed: finishRefund,
  credit_restored: finishRefund,
} as const;

export const COMPLETED_STAGE = {
  status: 'completed',
  transitions: MONEY_TRANSITIONS,
} as const;

export const CHECKOUT_STAGES = {
  awaiting_payment: {
    status: 'created',
    wait: PAYMENT_WAIT,
    nextMilestone: 'paid',
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      payment_started: 'payment_pending',
      lapsed: CLOSE,
    },
  },
  payment_pending: {
    status: 'created',
    wait: GATEWAY_WAIT,
    nextMilestone: 'paid',
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      paid: 'awaiting_provider',
      payment_failed: 'awaiting_payment',
    },
  },
  cancelled: {status: 'cancelled', transitions: CANCELLED_TRANSITIONS},
  refunded: {status: 'refunded', transitions: MONEY_TRANSITIONS},
} as const;
