import {addMinutes, HOUR_MINUTES} from '../time';
import {
  CANCELLED_TRANSITIONS,
  COMPLETED_STAGE,
  MONEY_TRANSITIONS,
  UNFINISHED_TRANSITIONS,
} from './checkoutSteps';
import {HOME_CARE_TEXTS} from './data/homeCareTexts';
import {STAY, type Journey, type StepDefinition, type Wait} from './journey';
import {
  COMPLETION_STEP,
  OVERDUE_STEP,
  SERVICE_START_STEP,
} from './providerSteps';
import {
  ARRIVAL_WAIT,
  MISSED_VISIT_TRANSITIONS,
  NEW_WINDOW_WAIT,
  PENDING_VISIT_TRANSITIONS,
  RELEASE_TRANSITIONS,
  VISIT_STAGES,
  VISIT_STEPS,
} from './visitSteps';

/** How long a visit may overrun before its note is overdue. */
const OVERRUN_MINUTES = 2 * HOUR_MINUTES;

const HOME_CARE_STEPS = {
  ...VISIT_STEPS,
  checked_in: {...SERVICE_START_STEP, action: 'check_in'},
  vitals_recorded: {by: ['provider'], action: 'record_vitals'},
  note_overdue: OVERDUE_STEP,
  checked_out: {...COMPLETION_STEP, action: 'check_out'},
  // Files the readings of a visit that closed without a check-out.
  vitals_filed: {
    by: ['system'],
    notifies: ['family'],
    update: (_state, {recordId = null}) => ({recordId}),
  },
} satisfies Record<string, StepDefinition>;

type HomeCareStep = keyof typeof HOME_CARE_STEPS;
type HomeCareStage = keyof typeof HOME_CARE_TEXTS.stages;

const CHECK_IN_WAIT: Wait<HomeCareStep> = {...ARRIVAL_WAIT, step: 'checked_in'};

const ARRIVAL_TRANSITIONS = {
  ...UNFINISHED_TRANSITIONS,
  ...PENDING_VISIT_TRANSITIONS,
  checked_in: 'checked_in',
} as const;

export const HOME_CARE_JOURNEY: Journey<HomeCareStage, HomeCareStep> = {
  milestones: ['paid', 'confirmed', 'on_the_way', 'checked_in', 'checked_out'],
  steps: HOME_CARE_STEPS,
  texts: HOME_CARE_TEXTS,
  stages: {
    ...VISIT_STAGES,
    confirmed: {
      status: 'confirmed',
      wait: CHECK_IN_WAIT,
      nextMilestone: 'on_the_way',
      transitions: {...ARRIVAL_TRANSITIONS, on_the_way: 'on_the_way'},
    },
    on_the_way: {
      status: 'confirmed',
      wait: CHECK_IN_WAIT,
      nextMilestone: 'checked_in',
      transitions: ARRIVAL_TRANSITIONS,
    },
    visit_missed: {
      status: 'confirmed',
      wait: NEW_WINDOW_WAIT,
      nextMilestone: 'on_the_way',
      transitions: {...UNFINISHED_TRANSITIONS, ...MISSED_VISIT_TRANSITIONS},
    },
    checked_in: {
      status: 'in_progress',
      wait: {
        step: 'checked_out',
        owner: 'provider',
        getDueAt: ({items: [service]}, now) =>
          addMinutes(
            now,
            (service?.turnaroundHours ?? 0) * HOUR_MINUTES + OVERRUN_MINUTES,
          ),
        overdueStep: 'note_overdue',
        timeoutStep: 'expired',
      },
      nextMilestone: 'checked_out',
      transitions: {
        ...UNFINISHED_TRANSITIONS,
        ...RELEASE_TRANSITIONS,
        vitals_recorded: STAY,
        note_overdue: STAY,
        checked_out: 'completed',
      },
    },
    completed: COMPLETED_STAGE,
    cancelled: {
      status: 'cancelled',
      transitions: {...CANCELLED_TRANSITIONS, vitals_filed: STAY},
    },
    refunded: {
      status: 'refunded',
      transitions: {...MONEY_TRANSITIONS, vitals_filed: STAY},
    },
  },
};
