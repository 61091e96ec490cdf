import {addMinutes, DAY_MINUTES} from '../time';
import {OVERDUE_GRACE_MINUTES} from './applyStep';
import {CHECKOUT_STEPS, PAYMENT_WAIT} from './checkoutSteps';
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
import {canChangeFreely} from './refundRule';
import {getAcceptanceDeadline} from './windows';

// The steps that every visit to the patient's address shares.

/** The least time that providers get to accept a job that is offered again. */
const REOFFER_MINUTES = 30;
const FAMILY_CHOICE_MINUTES = 3 * DAY_MINUTES;

function moveWindow(
  _state: JourneyState,
  {window}: StepDetail,
): Partial<JourneyState> {
  return window
    ? {startsAt: new Date(window.startsAt), endsAt: new Date(window.endsAt)}
    : {};
}

export const WINDOW_CHANGE_STEP = {
  by: ['family'],
  restartsWait: true,
  notifies: ['family', 'provider'],
  update: moveWindow,
} satisfies StepDefinition;

export const OVERDUE_STEP = {
  by: ['system'],
  isProblem: true,
  notifies: ['family', 'provider'],
  update: (_state, _detail, now) => ({
    isOverdue: true,
    isProviderAtFault: true,
    deadlineAt: addMinutes(now, OVERDUE_GRACE_MINUTES),
  }),
} satisfies StepDefinition;

export const MISSED_VISIT_STEP = {
  by: ['provider'],
  isProblem: true,
  notifies: ['family'],
  update: state => ({
    missedVisitCount: state.missedVisitCount + 1,
    isProviderAtFault: false,
  }),
} satisfies StepDefinition;

const RELEASE_STEP = {
  isProblem: true,
  restartsWait: true,
  notifies: ['family'],
  update: () => ({isProviderAtFault: true}),
} satisfies Partial<StepDefinition>;

export const VISIT_STEPS = {
  ...CHECKOUT_STEPS,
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
  confirmed: {
    by: ['provider', 'operations'],
    notifies: ['family', 'provider'],
    update: (_state, {providerId = null}) => ({
      providerId,
      isProviderAtFault: false,
    }),
  },
  declined: {by: ['provider']},
  declined_by_all: {...RELEASE_STEP, by: ['provider']},
  unaccepted: {...RELEASE_STEP, by: ['system']},
  dropped: {...RELEASE_STEP, by: ['provider'], action: 'drop'},
  provider_unverified: {...RELEASE_STEP, by: ['operations']},
  reassigned: {
    ...RELEASE_STEP,
    by: ['operations'],
    notifies: ['family', 'provider'],
    guard: state => (state.serviceStartedAt ? 'step_not_allowed' : null),
  },
  on_the_way: {by: ['provider'], action: 'start_trip', notifies: ['family']},
  delayed: {
    by: ['provider'],
    action: 'delay',
    isProblem: true,
    notifies: ['family'],
    update: (_state, {dueAt}) => (dueAt ? {dueAt: new Date(dueAt)} : {}),
  },
  visit_overdue: OVERDUE_STEP,
  nobody_home: {
    ...MISSED_VISIT_STEP,
    action: 'nobody_home',
    guard: ({startsAt, endsAt}, now) =>
      startsAt <= now && now < endsAt ? null : 'outside_window',
  },
  rescheduled: {
    ...WINDOW_CHANGE_STEP,
    action: 'reschedule',
    guard: (state, now) => {
      if (needsRemedy(state)) {
        return 'step_not_allowed';
      }
      const isFree =
        !state.isPaid || state.isProviderAtFault || canChangeFreely(state, now);
      return isFree ? null : 'reschedule_too_late';
    },
  },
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
export const VISIT_PAYMENT_WAIT: Wait<VisitStep> = {
  ...PAYMENT_WAIT,
  getDueAt: (state, now) => {
    const lapsesAt = PAYMENT_WAIT.getDueAt(state, now);
    const closesAt = getAcceptanceDeadline(state.startsAt);
    return closesAt < lapsesAt ? closesAt : lapsesAt;
  },
  overdueStep: 'payment_overdue',
};

export const ACCEPTANCE_WAIT: Wait<VisitStep> = {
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
export const UNASSIGNED_WAIT: Wait<VisitStep> = {
  step: 'refund_chosen',
  owner: 'family',
  getDueAt: ACCEPTANCE_WAIT.getDueAt,
  timeoutStep: 'unaccepted',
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
