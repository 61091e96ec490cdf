import type {NextStep, Party, TimelineEntry} from '../contract/bookings';
import {createLocalizedText} from '../language';
import {OPERATIONS_NAME} from './data/checkoutTexts';
import {getStepDetailText, getStepTitle} from './describeStep';
import {getEntry, type Journey, type StageText} from './journey';
import type {JourneyState, StepDetail} from './journeyState';

export interface BookingEvent {
  sequence: number;
  step: string;
  party: Party;
  actorName: string | null;
  detail: StepDetail;
  occurredAt: string;
}

export function getStageText(journey: Journey, state: JourneyState): StageText {
  const {wait} = getEntry(journey.stages, state.stage);
  const overdueText =
    wait && state.isOverdue
      ? getEntry(journey.texts.waits, wait.step).overdue
      : undefined;
  return overdueText ?? getEntry(journey.texts.stages, state.stage);
}

function describeWait(
  journey: Journey,
  wait: Omit<NextStep, 'title' | 'hint'>,
): NextStep {
  const {title, hint, overdue} = getEntry(journey.texts.waits, wait.step);
  return {
    title,
    hint: wait.isOverdue && overdue ? overdue.hint : hint,
    ...wait,
  };
}

/** Returns null for a finished booking. */
export function getNextStep(
  journey: Journey,
  state: JourneyState,
): NextStep | null {
  const {wait} = getEntry(journey.stages, state.stage);
  if (!wait || !state.dueAt || !state.firstDueAt) {
    return null;
  }
  return describeWait(journey, {
    step: wait.step,
    owner: wait.owner,
    dueAt: state.dueAt.toISOString(),
    firstDueAt: state.firstDueAt.toISOString(),
    isOverdue: state.isOverdue,
  });
}

/** A refund is tracked apart from the stage, because it can be pending in any of them. */
export function getRefundStep(
  journey: Journey,
  refundDueAt: Date | null,
  now: Date,
): NextStep | null {
  if (!refundDueAt) {
    return null;
  }
  return describeWait(journey, {
    step: 'refund_completed',
    owner: 'system',
    dueAt: refundDueAt.toISOString(),
    firstDueAt: refundDueAt.toISOString(),
    isOverdue: refundDueAt <= now,
  });
}

export function listRemainingMilestones(
  journey: Journey,
  state: JourneyState,
): readonly string[] {
  const {nextMilestone} = getEntry(journey.stages, state.stage);
  return nextMilestone
    ? journey.milestones.slice(journey.milestones.indexOf(nextMilestone))
    : [];
}

function isTransient(journey: Journey, step: string): boolean {
  return getEntry(journey.texts.steps, step).isTransient ?? false;
}

export function listPastEntries(
  journey: Journey,
  state: JourneyState,
  events: BookingEvent[],
): TimelineEntry[] {
  const shownEvents = events
    .filter(event => !getEntry(journey.texts.steps, event.step).isHidden)
    .filter(
      event => event === events.at(-1) || !isTransient(journey, event.step),
    );
  return shownEvents.map(({step, detail, party, actorName, ...event}) => {
    const userName = actorName ? createLocalizedText(() => actorName) : null;
    return {
      key: String(event.sequence),
      step,
      state: 'done',
      isProblem: getEntry(journey.steps, step).isProblem ?? false,
      title: getStepTitle(journey, step, detail),
      detail: getStepDetailText(journey, state.items, detail),
      actorName: party === 'operations' ? OPERATIONS_NAME : userName,
      occurredAt: new Date(event.occurredAt).toISOString(),
      dueAt: null,
      // The steps of a withdrawn record open nothing.
      recordId: detail.recordId === state.recordId ? state.recordId : null,
    };
  });
}

/** Appends what is to come: the waits, merged with the remaining milestones. */
export function buildTimeline(
  journey: Journey,
  pastEntries: TimelineEntry[],
  nextSteps: (NextStep | null)[],
  milestones: readonly string[],
): TimelineEntry[] {
  const waits = nextSteps.filter(nextStep => nextStep !== null);
  const otherSteps = waits
    .map(wait => wait.step)
    .filter(step => !milestones.includes(step) && !isTransient(journey, step));
  const upcomingEntries = [...otherSteps, ...milestones].map<TimelineEntry>(
    step => {
      const text = getEntry(journey.texts.steps, step);
      return {
        key: step,
        step,
        state: 'upcoming',
        isProblem: false,
        title: text.upcomingTitle ?? text.title,
        detail: null,
        actorName: null,
        occurredAt: null,
        dueAt: waits.find(wait => wait.step === step)?.dueAt ?? null,
        recordId: null,
      };
    },
  );
  const currentEntry = upcomingEntries.length > 0 && pastEntries.at(-1);
  return [
    ...pastEntries.map<TimelineEntry>(entry =>
      entry === currentEntry ? {...entry, state: 'current'} : entry,
    ),
    ...upcomingEntries,
  ];
}
