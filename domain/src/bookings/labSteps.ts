import type {ProblemCode} from '../contract/problem';
import {addMinutes, HOUR_MINUTES, toIndiaDate} from '../time';
import type {StepDefinition, Wait} from './journey';
import {isOwed, type JourneyItem, type JourneyState} from './journeyState';
import {
  OVERDUE_STEP,
  SERVICE_START_STEP,
  WINDOW_CHANGE_STEP,
} from './providerSteps';
import {
  ARRIVAL_WAIT,
  MISSED_VISIT_STEP,
  NEW_WINDOW_WAIT,
  VISIT_STEPS,
} from './visitSteps';

function markDelivered(
  state: JourneyState,
  isDelivered: (item: JourneyItem) => boolean,
): JourneyItem[] {
  return state.items.map(item => ({...item, isDelivered: isDelivered(item)}));
}

function checkCanReport(state: JourneyState): ProblemCode | null {
  if (!state.serviceStartedAt) {
    return 'step_not_allowed';
  }
  return state.items.every(item => item.isDelivered)
    ? 'step_already_taken'
    : null;
}

function checkHasReport(state: JourneyState): ProblemCode | null {
  return state.recordId ? null : 'step_not_allowed';
}

/** A lab that has the sample keeps the job, because its report must reach the patient even after a refund. */
function releaseLab(state: JourneyState): Partial<JourneyState> {
  return {
    isProviderAtFault: true,
    providerId: state.serviceStartedAt ? state.providerId : null,
  };
}

// The report steps notify nobody here: publishing sends its own notices.
export const LAB_STEPS = {
  ...VISIT_STEPS,
  dropped: {...VISIT_STEPS.dropped, update: releaseLab},
  provider_unverified: {...VISIT_STEPS.provider_unverified, update: releaseLab},
  not_fasting: {
    ...MISSED_VISIT_STEP,
    action: 'not_fasting',
    guard: ({isFasting, startsAt, endsAt}, now) => {
      if (!isFasting) {
        return 'step_not_allowed';
      }
      const isVisitDay = toIndiaDate(now) === toIndiaDate(startsAt);
      return isVisitDay && now < endsAt ? null : 'outside_window';
    },
  },
  collected: {...SERVICE_START_STEP, action: 'collect_sample'},
  reached_lab: {
    by: ['provider'],
    action: 'receive_sample',
    notifies: ['family'],
  },
  sample_rejected: {
    by: ['provider'],
    action: 'reject_sample',
    isProblem: true,
    notifies: ['family'],
    update: () => ({isProviderAtFault: true}),
  },
  recollection_booked: {...WINDOW_CHANGE_STEP, action: 'recollect'},
  report_overdue: OVERDUE_STEP,
  partial_report: {
    by: ['provider'],
    guard: checkCanReport,
    update: (state, {recordId = null, deliveredItemIds = []}) => ({
      recordId,
      items: markDelivered(state, item => deliveredItemIds.includes(item.id)),
    }),
  },
  report_ready: {
    by: ['provider'],
    action: 'publish_report',
    guard: checkCanReport,
    update: (state, {recordId = null}) => ({
      recordId,
      items: markDelivered(state, () => true),
    }),
  },
  report_corrected: {
    by: ['provider'],
    action: 'correct_report',
    guard: checkHasReport,
    update: (state, {recordId = state.recordId}) => ({recordId}),
  },
  report_withdrawn: {
    by: ['provider', 'operations'],
    action: 'withdraw_report',
    isProblem: true,
    guard: checkHasReport,
    update: state => ({
      recordId: null,
      items: markDelivered(state, () => false),
    }),
  },
} satisfies Record<string, StepDefinition>;

export type LabStep = keyof typeof LAB_STEPS;

export const COLLECTION_WAIT: Wait<LabStep> = {
  ...ARRIVAL_WAIT,
  step: 'collected',
};

/** Counted from the collection, so a withdrawn report keeps its first promise. */
export const REPORT_WAIT: Wait<LabStep> = {
  step: 'report_ready',
  owner: 'provider',
  getDueAt: (state, now) => {
    const turnaroundHours = Math.max(
      ...state.items.map(item => (isOwed(item) ? item.turnaroundHours : 0)),
    );
    return addMinutes(
      state.serviceStartedAt ?? now,
      turnaroundHours * HOUR_MINUTES,
    );
  },
  overdueStep: 'report_overdue',
  timeoutStep: 'expired',
};

export const RECOLLECTION_WAIT: Wait<LabStep> = {
  ...NEW_WINDOW_WAIT,
  step: 'recollection_booked',
};
