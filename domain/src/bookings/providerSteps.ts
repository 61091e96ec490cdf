import {addMinutes} from '../time';
import {OVERDUE_GRACE_MINUTES} from './applyStep';
import {CHECKOUT_STEPS, UNFINISHED_TRANSITIONS} from './checkoutSteps';
import {CLOSE, type StepDefinition} from './journey';
import {needsRemedy, type JourneyState} from './journeyState';
import {canChangeFreely} from './refundRule';

// The steps by which a booking of any type gains or loses its provider, or changes its time.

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

export const PROVIDER_FAULT_STEP = {
  isProblem: true,
  restartsWait: true,
  notifies: ['family'],
  update: () => ({isProviderAtFault: true}),
} satisfies Partial<StepDefinition>;

/** The provider loses the job, and with it the patient's details and the chat. */
const RELEASE_STEP = {
  ...PROVIDER_FAULT_STEP,
  update: () => ({isProviderAtFault: true, providerId: null}),
} satisfies Partial<StepDefinition>;

export const DELAY_STEP = {
  by: ['provider'],
  action: 'delay',
  isProblem: true,
  notifies: ['family'],
  update: (_state, {dueAt}) => (dueAt ? {dueAt: new Date(dueAt)} : {}),
} satisfies StepDefinition;

export const SERVICE_START_STEP = {
  by: ['provider'],
  notifies: ['family'],
  update: (_state, _detail, now) => ({
    serviceStartedAt: now,
    isProviderAtFault: false,
  }),
} satisfies StepDefinition;

export const COMPLETION_STEP = {
  by: ['provider'],
  notifies: ['family'],
  update: (state, {recordId = null}) => ({
    recordId,
    items: state.items.map(item => ({...item, isDelivered: true})),
  }),
} satisfies StepDefinition;

export const WINDOW_CHANGE_STEP = {
  by: ['family'],
  restartsWait: true,
  notifies: ['family', 'provider'],
  update: (_state, {window}) =>
    window
      ? {startsAt: new Date(window.startsAt), endsAt: new Date(window.endsAt)}
      : {},
} satisfies StepDefinition;

export const RESCHEDULE_STEP = {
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
} satisfies StepDefinition;

export const PROVIDER_STEPS = {
  ...CHECKOUT_STEPS,
  confirmed: {
    by: ['provider', 'operations', 'system'],
    notifies: ['family', 'provider'],
    update: (_state, {providerId = null}) => ({
      providerId,
      isProviderAtFault: false,
    }),
  },
  unaccepted: {...PROVIDER_FAULT_STEP, by: ['system']},
  dropped: {...RELEASE_STEP, by: ['provider'], action: 'drop'},
  provider_unverified: {...RELEASE_STEP, by: ['operations']},
} satisfies Record<string, StepDefinition>;

/** Confirms an on-demand booking, which starts then. */
export function createOnDemandConfirmation(
  durationMinutes: number,
): StepDefinition {
  return {
    ...PROVIDER_STEPS.confirmed,
    update: (state, detail, now) => ({
      ...PROVIDER_STEPS.confirmed.update(state, detail),
      startsAt: now,
      endsAt: addMinutes(now, durationMinutes),
    }),
  };
}

/** For a provider who agreed before payment. The payment's own transaction leaves this stage. */
export const PRE_ACCEPTED_STAGE = {
  status: 'paid',
  wait: {
    step: 'confirmed',
    owner: 'system',
    getDueAt: (_state: JourneyState, now: Date) => addMinutes(now, 1),
    timeoutStep: 'unaccepted',
  },
  nextMilestone: 'confirmed',
  transitions: {
    ...UNFINISHED_TRANSITIONS,
    confirmed: 'confirmed',
    unaccepted: CLOSE,
  },
} as const;
