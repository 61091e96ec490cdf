import {addMinutes, DAY_MINUTES} from '../time';
import {
  CHECKOUT_STAGES,
  COMPLETED_STAGE,
  PAYMENT_WAIT,
  UNFINISHED_TRANSITIONS,
} from './checkoutSteps';
import {CONSULT_NOW_TEXTS, CONSULT_TEXTS} from './data/consultTexts';
import {
  CLOSE,
  STAY,
  type Journey,
  type StageDefinition,
  type StepDefinition,
  type Target,
  type Wait,
} from './journey';
import type {JourneyState} from './journeyState';
import {
  COMPLETION_STEP,
  createOnDemandConfirmation,
  PRE_ACCEPTED_STAGE,
  PROVIDER_FAULT_STEP,
  PROVIDER_STEPS,
  RESCHEDULE_STEP,
} from './providerSteps';

export const QUEUE_TIMEOUT_MINUTES = 10;
const CALL_LEAD_MINUTES = 5;
const NO_SHOW_MINUTES = 10;
const CONSULT_NOW_MINUTES = 15;

export function getCallOpeningTime({startsAt}: JourneyState): Date {
  return addMinutes(startsAt, -CALL_LEAD_MINUTES);
}

/** The call starts when the second side joins. */
const JOIN_STEP = {
  action: 'join_call',
  guard: (state, now) =>
    now >= getCallOpeningTime(state) ? null : 'call_not_open',
  update: (state, _detail, now) =>
    state.stage === 'confirmed' ? {} : {serviceStartedAt: now},
} satisfies Partial<StepDefinition>;

const PROVIDER_TIMEOUT_STEP = {
  ...PROVIDER_FAULT_STEP,
  by: ['system'],
  notifies: ['family', 'provider'],
} satisfies StepDefinition;

const CONSULT_STEPS = {
  ...PROVIDER_STEPS,
  rescheduled: RESCHEDULE_STEP,
  patient_joined: {...JOIN_STEP, by: ['family'], notifies: ['provider']},
  provider_joined: {...JOIN_STEP, by: ['provider'], notifies: ['family']},
  patient_absent: {
    by: ['system'],
    isProblem: true,
    notifies: ['family', 'provider'],
    update: () => ({missedVisitCount: 1}),
  },
  provider_absent: PROVIDER_TIMEOUT_STEP,
  note_missing: PROVIDER_TIMEOUT_STEP,
  consult_completed: {...COMPLETION_STEP, action: 'write_note'},
  rated: {by: ['family'], action: 'rate'},
} satisfies Record<string, StepDefinition>;

type ConsultStep = keyof typeof CONSULT_STEPS;
type ConsultStage = keyof typeof CONSULT_TEXTS.stages;
type CallStage = 'confirmed' | 'patient_waiting' | 'provider_waiting';

const PROVIDER_JOIN_WAIT: Wait<ConsultStep> = {
  step: 'provider_joined',
  owner: 'provider',
  getDueAt: ({startsAt}) => addMinutes(startsAt, NO_SHOW_MINUTES),
  timeoutStep: 'provider_absent',
};

/** `releaseTarget` follows when the provider is lost before the call starts. */
function createCallStages(
  releaseTarget: Target<ConsultStage>,
): Record<CallStage, StageDefinition<ConsultStage, ConsultStep>> {
  const stage = {
    status: 'confirmed',
    wait: PROVIDER_JOIN_WAIT,
    nextMilestone: 'provider_joined',
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      dropped: releaseTarget,
      provider_unverified: releaseTarget,
      patient_joined: 'patient_waiting',
      provider_joined: 'provider_waiting',
      patient_absent: CLOSE,
      provider_absent: CLOSE,
    },
  } as const;
  return {
    confirmed: stage,
    patient_waiting: {
      ...stage,
      transitions: {...stage.transitions, provider_joined: 'in_call'},
    },
    provider_waiting: {
      ...stage,
      wait: {
        ...PROVIDER_JOIN_WAIT,
        step: 'patient_joined',
        owner: 'family',
        timeoutStep: 'patient_absent',
      },
      nextMilestone: 'consult_completed',
      transitions: {...stage.transitions, patient_joined: 'in_call'},
    },
  };
}

function allowRescheduling(
  stage: StageDefinition<ConsultStage, ConsultStep>,
): StageDefinition<ConsultStage, ConsultStep> {
  return {...stage, transitions: {...stage.transitions, rescheduled: STAY}};
}

const SLOT_CALL_STAGES = createCallStages(CLOSE);

export const CONSULT_JOURNEY: Journey<ConsultStage, ConsultStep> = {
  milestones: ['paid', 'confirmed', 'provider_joined', 'consult_completed'],
  steps: CONSULT_STEPS,
  texts: CONSULT_TEXTS,
  stages: {
    ...CHECKOUT_STAGES,
    ...SLOT_CALL_STAGES,
    awaiting_payment: allowRescheduling(CHECKOUT_STAGES.awaiting_payment),
    awaiting_provider: PRE_ACCEPTED_STAGE,
    confirmed: allowRescheduling(SLOT_CALL_STAGES.confirmed),
    in_call: {
      status: 'in_progress',
      wait: {
        step: 'consult_completed',
        owner: 'provider',
        getDueAt: ({startsAt}) => addMinutes(startsAt, DAY_MINUTES),
        timeoutStep: 'note_missing',
      },
      nextMilestone: 'consult_completed',
      transitions: {
        ...UNFINISHED_TRANSITIONS,
        patient_joined: 'in_call',
        provider_joined: 'in_call',
        consult_completed: 'completed',
        dropped: CLOSE,
        provider_unverified: CLOSE,
        note_missing: CLOSE,
      },
    },
    completed: {
      ...COMPLETED_STAGE,
      transitions: {...COMPLETED_STAGE.transitions, rated: 'rated'},
    },
    rated: COMPLETED_STAGE,
  },
};

export const CONSULT_NOW_JOURNEY: Journey<ConsultStage, ConsultStep> = {
  milestones: CONSULT_JOURNEY.milestones,
  isOnDemand: true,
  steps: {
    ...CONSULT_STEPS,
    confirmed: createOnDemandConfirmation(CONSULT_NOW_MINUTES),
  },
  texts: CONSULT_NOW_TEXTS,
  stages: {
    ...CONSULT_JOURNEY.stages,
    ...createCallStages('awaiting_provider'),
    awaiting_payment: {
      ...CHECKOUT_STAGES.awaiting_payment,
      wait: {
        ...PAYMENT_WAIT,
        getDueAt: ({createdAt}) => addMinutes(createdAt, DAY_MINUTES),
      },
    },
    awaiting_provider: {
      ...PRE_ACCEPTED_STAGE,
      wait: {
        ...PRE_ACCEPTED_STAGE.wait,
        owner: 'provider',
        getDueAt: (_state, now) => addMinutes(now, QUEUE_TIMEOUT_MINUTES),
      },
    },
  },
};
