import {addMinutes, DAY_MINUTES} from '../time';
import {
  CHECKOUT_STAGES,
  CHECKOUT_STEPS,
  PAYMENT_WAIT,
  UNFINISHED_TRANSITIONS,
} from './checkoutSteps';
import {
  CLOSE,
  getEntry,
  STAY,
  type Journey,
  type StepDefinition,
  type Target,
  type Wait,
} from './journey';
import {needsRemedy, type JourneyState, type StepDetail} from './journeyState';
import {
  DELAY_STEP,
  OVERDUE_STEP,
  PROVIDER_FAULT_STEP,
  PROVIDER_STEPS,
  RESCHEDULE_STEP,
  WINDOW_CHANGE_STEP,
} from './providerSteps';
import {getAcceptanceDeadline} from './windows';

// The steps that every visit to the patient's address shares.

/** The least time that providers get to accept a job that is offered again. */
const REOFFER_MINUTES = 30;
const FAMILY_CHOICE_MINUTES = 3 * DAY_MINUTES;

export const MISSED_VISIT_STEP = {
  by: ['provider'],
  isProblem: true,
  notifies: ['family'],
  update: state => ({
    missedVisitCount: state.missedVisitCount + 1,
    isProviderAtFault: false,
  }),
} satisfies StepDefinition;

export const VISIT_STEPS = {
  ...PROVIDER_STEPS,
  payment_started: {
    ...CHECKOUT_STEPS.payment_started,
    guard: (state, now) =>
      now < getAcceptanceDeadline(state.startsAt) ? null : 'window_unavailable',
  },
  payment_overdue: {
    by: ['system'],
    isMoney: true,
    isProblem: true,
    update: (state, _detail, now) => ({
      isOverdue: true,
      deadlineAt: PAYMENT_WAIT.getDueAt(state, now),
    }),
  },
  declined: {by: ['provider']},
  declined_by_all: {...PROVIDER_FAULT_STEP, by: ['provider']},
  reassigned: {
    ...PROVIDER_FAULT_STEP,
    by: ['operations'],
    notifies: ['family', 'provider'],
    guard: state => (state.serviceStartedAt ? 'step_not_allowed' : null),
  },
  on_the_way: {by: ['provider'], action: 'start_trip', notifies: ['family']},
  delayed: DELAY_STEP,
  visit_overdue: OVERDUE_STEP,
  nobody_home: {
    ...MISSED_VISIT_STEP,
    action: 'nobody_home',
    guard: ({startsAt, endsAt}, now) =>
      startsAt <= now && now < endsAt ? null : 'outside_window',
  },
  rescheduled: RESCHEDULE_STEP,
  new_window_booked: {
    ...WINDOW_CHANGE_STEP,
    action: 'new_window',
    guard: state => (needsRemedy(state) ? null : 'step_not_allowed'),
  },
  provider_changed: {
    ...WINDOW_CHANGE_STEP,
    action: 'change_provider',
    guard: state =>
      state.isOverdue && !state.serviceStartedAt ? null : 'step_not_allowed',
  },
} satisfies Record<string, StepDefinition>;

type VisitStep = keyof typeof VISIT_STEPS;

/** Payment closes when acceptance does. Until the booking lapses, it can still move to a new window. */
const VISIT_PAYMENT_WAIT: Wait<VisitStep> = {
  ...PAYMENT_WAIT,
  getDueAt: (state, now) => {
    const lapsesAt = PAYMENT_WAIT.getDueAt(state, now);
    const closesAt = getAcceptanceDeadline(state.startsAt);
    return closesAt < lapsesAt ? closesAt : lapsesAt;
  },
  overdueStep: 'payment_overdue',
};

const ACCEPTANCE_WAIT: Wait<VisitStep> = {
  step: 'confirmed',
  owner: 'provider',
  getDueAt: (state, now) => {
    const deadline = getAcceptanceDeadline(state.startsAt);
    const reofferDeadline = addMinutes(now, REOFFER_MINUTES);
    return state.isProviderAtFault && reofferDeadline > deadline
      ? reofferDeadline
      : deadline;
  },
  timeoutStep: 'unaccepted',
};

/** Nobody is left to accept. The refund follows unless the family chooses a new window. */
const UNASSIGNED_WAIT: Wait<VisitStep> = {
  step: 'refund_chosen',
  owner: 'family',
  getDueAt: ACCEPTANCE_WAIT.getDueAt,
  timeoutStep: 'unaccepted',
};

/** The stages in which a visit has no provider. */
export const VISIT_STAGES = {
  ...CHECKOUT_STAGES,
  awaiting_payment: {
    ...CHECKOUT_STAGES.awaiting_payment,
    wait: VISIT_PAYMENT_WAIT,
    transitions: {
      ...CHECKOUT_STAGES.awaiting_payment.transitions,
      payment_overdue: STAY,
      rescheduled: STAY,
    },
  },
  awaiting_provider: {
    status: 'paid',
    wait: ACCEPTANCE_WAIT,
    nextMilestone: 'confirmed',
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      confirmed: 'confirmed',
      declined: STAY,
      declined_by_all: 'unassigned',
      rescheduled: STAY,
      unaccepted: CLOSE,
    },
  },
  unassigned: {
    status: 'paid',
    wait: UNASSIGNED_WAIT,
    nextMilestone: 'confirmed',
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      confirmed: 'confirmed',
      new_window_booked: 'awaiting_provider',
      unaccepted: CLOSE,
    },
  },
} as const;

export const ARRIVAL_WAIT: Omit<Wait<VisitStep>, 'step'> = {
  owner: 'provider',
  getDueAt: state => state.endsAt,
  overdueStep: 'visit_overdue',
  timeoutStep: 'expired',
};

export const NEW_WINDOW_WAIT: Wait<VisitStep> = {
  step: 'new_window_booked',
  owner: 'family',
  getDueAt: (_state, now) => addMinutes(now, FAMILY_CHOICE_MINUTES),
  timeoutStep: 'expired',
};

/** An unstarted job is offered to others while that can still work; a started one is refunded. */
function releaseJob(
  state: JourneyState,
  detail: StepDetail,
  now: Date,
): Target<'awaiting_provider' | 'unassigned'> {
  if (state.serviceStartedAt) {
    return CLOSE;
  }
  const hasTime = addMinutes(now, 2 * REOFFER_MINUTES) <= state.endsAt;
  return detail.hasOtherProviders && hasTime
    ? 'awaiting_provider'
    : 'unassigned';
}

/** A started job stays with its provider; any other must be accepted again. */
function rebookJob(
  state: JourneyState,
): Target<'awaiting_provider' | 'confirmed'> {
  return state.serviceStartedAt ? 'confirmed' : 'awaiting_provider';
}

/** The first missed visit earns a free new window; the second closes the booking. */
export function missVisit(state: JourneyState): Target<'visit_missed'> {
  return state.missedVisitCount > 1 ? CLOSE : 'visit_missed';
}

/** The visit is already over, so losing its provider changes only the family's refund. */
function releaseMissedJob(state: JourneyState): Target<'unassigned'> {
  return state.serviceStartedAt ? CLOSE : 'unassigned';
}

export const RELEASE_TRANSITIONS = {
  dropped: releaseJob,
  provider_unverified: releaseJob,
  reassigned: releaseJob,
} as const;

/** From a confirmed visit that has not happened yet. */
export const PENDING_VISIT_TRANSITIONS = {
  ...RELEASE_TRANSITIONS,
  delayed: STAY,
  visit_overdue: STAY,
  nobody_home: missVisit,
  rescheduled: rebookJob,
  new_window_booked: rebookJob,
  provider_changed: rebookJob,
} as const;

export const MISSED_VISIT_TRANSITIONS = {
  provider_unverified: releaseMissedJob,
  new_window_booked: rebookJob,
} as const;

/** Returns the step that choosing a new window takes in the booking's present stage. */
export function getWindowChangeStep(
  journey: Journey,
  state: JourneyState,
): string {
  if (getEntry(journey.stages, state.stage).transitions.recollection_booked) {
    return 'recollection_booked';
  }
  return needsRemedy(state) ? 'new_window_booked' : 'rescheduled';
}
