import {
  CANCELLED_TRANSITIONS,
  MONEY_TRANSITIONS,
  UNFINISHED_TRANSITIONS,
} from './checkoutSteps';
import {LAB_TEXTS} from './data/labTexts';
import {STAY, type Journey} from './journey';
import {getClosedStage, isOwed, type JourneyState} from './journeyState';
import {
  COLLECTION_WAIT,
  LAB_STEPS,
  RECOLLECTION_WAIT,
  REPORT_WAIT,
  type LabStep,
} from './labSteps';
import {
  MISSED_VISIT_TRANSITIONS,
  missVisit,
  NEW_WINDOW_WAIT,
  PENDING_VISIT_TRANSITIONS,
  RELEASE_TRANSITIONS,
  VISIT_STAGES,
} from './visitSteps';

type LabStage = keyof typeof LAB_TEXTS.stages;

/** Once a sample is collected, its report reaches the patient whatever the stage. */
const REPORT_TRANSITIONS = {
  partial_report: STAY,
  report_ready: STAY,
  report_corrected: STAY,
  report_withdrawn: STAY,
} as const;

const ASSIGNED_TRANSITIONS = {
  ...UNFINISHED_TRANSITIONS,
  ...REPORT_TRANSITIONS,
  report_ready: 'report_ready',
} as const;

const COLLECTION_TRANSITIONS = {
  ...ASSIGNED_TRANSITIONS,
  ...PENDING_VISIT_TRANSITIONS,
  not_fasting: missVisit,
  collected: 'collected',
} as const;

const TESTING_STAGE = {
  status: 'sample_collected',
  wait: REPORT_WAIT,
  nextMilestone: 'report_ready',
  transitions: {
    ...ASSIGNED_TRANSITIONS,
    ...RELEASE_TRANSITIONS,
    delayed: STAY,
    report_overdue: STAY,
    sample_rejected: 'sample_rejected',
    partial_report: ({items}: JourneyState) =>
      items.some(isOwed) ? 'partly_reported' : getClosedStage(items),
    report_withdrawn: 'report_withdrawn',
  },
} as const;

const REPORTED_STAGE = {
  status: 'report_ready',
  transitions: {
    ...MONEY_TRANSITIONS,
    ...REPORT_TRANSITIONS,
    report_ready: 'report_ready',
    report_withdrawn: 'report_withdrawn',
  },
} as const;

export const LAB_JOURNEY: Journey<LabStage, LabStep> = {
  milestones: [
    'paid',
    'confirmed',
    'on_the_way',
    'collected',
    'reached_lab',
    'report_ready',
  ],
  steps: LAB_STEPS,
  texts: LAB_TEXTS,
  stages: {
    ...VISIT_STAGES,
    confirmed: {
      status: 'confirmed',
      wait: COLLECTION_WAIT,
      nextMilestone: 'on_the_way',
      transitions: {...COLLECTION_TRANSITIONS, on_the_way: 'on_the_way'},
    },
    on_the_way: {
      status: 'confirmed',
      wait: COLLECTION_WAIT,
      nextMilestone: 'collected',
      transitions: COLLECTION_TRANSITIONS,
    },
    visit_missed: {
      status: 'confirmed',
      wait: NEW_WINDOW_WAIT,
      nextMilestone: 'on_the_way',
      transitions: {...ASSIGNED_TRANSITIONS, ...MISSED_VISIT_TRANSITIONS},
    },
    collected: {
      ...TESTING_STAGE,
      nextMilestone: 'reached_lab',
      transitions: {...TESTING_STAGE.transitions, reached_lab: 'at_lab'},
    },
    at_lab: TESTING_STAGE,
    partly_reported: TESTING_STAGE,
    report_withdrawn: TESTING_STAGE,
    sample_rejected: {
      status: 'sample_collected',
      wait: RECOLLECTION_WAIT,
      nextMilestone: 'on_the_way',
      transitions: {
        ...ASSIGNED_TRANSITIONS,
        ...RELEASE_TRANSITIONS,
        recollection_booked: 'confirmed',
      },
    },
    report_ready: REPORTED_STAGE,
    partly_refunded: REPORTED_STAGE,
    cancelled: {
      status: 'cancelled',
      transitions: {...CANCELLED_TRANSITIONS, ...REPORT_TRANSITIONS},
    },
    refunded: {
      status: 'refunded',
      transitions: {...MONEY_TRANSITIONS, ...REPORT_TRANSITIONS},
    },
  },
};
