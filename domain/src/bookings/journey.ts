import type {BookingAction, BookingStatus, Party} from '../contract/bookings';
import type {JobAction} from '../contract/jobs';
import type {ProblemCode} from '../contract/problem';
import type {LocalizedText} from '../language';
import type {JourneyState, StepDetail} from './journeyState';

/** Ends the booking early. The refund rule decides the refund and the final stage. */
export const CLOSE = Symbol('close');
/** Records the step and keeps the stage. */
export const STAY = Symbol('stay');

export type Target<Stage extends string> = Stage | typeof CLOSE | typeof STAY;

export type Transition<Stage extends string> =
  | Target<Stage>
  | ((state: JourneyState, detail: StepDetail, now: Date) => Target<Stage>);

/** What a stage waits for. Consecutive stages that share a wait keep its promise. */
export interface Wait<Step extends string = string> {
  /** The step that ends the wait. */
  step: Step;
  owner: Party;
  getDueAt: (state: JourneyState, now: Date) => Date;
  /** Taken when the first promise passes. `timeoutStep` then follows after a grace period. */
  overdueStep?: Step;
  /** Ends the wait when it is due. Absent only where the payment poll ends the wait. */
  timeoutStep?: Step;
}

export interface StageDefinition<
  Stage extends string = string,
  Step extends string = string,
> {
  status: BookingStatus;
  /** Absent in a finished stage. */
  wait?: Wait<Step>;
  /** The first of the journey's `milestones` that is still to come. */
  nextMilestone?: Step;
  transitions: Partial<Record<Step, Transition<Stage>>>;
}

export interface StepDefinition {
  by: readonly Party[];
  /** The action that offers this step in the app. */
  action?: BookingAction | JobAction;
  /** Returns the problem that forbids the step now, or null. */
  guard?: (state: JourneyState, now: Date) => ProblemCode | null;
  update?: (
    state: JourneyState,
    detail: StepDetail,
    now: Date,
  ) => Partial<JourneyState>;
  /** Makes a new promise even if the wait stays the same. */
  restartsWait?: true;
  /** Visible to a payer without consent, and hidden from the provider. */
  isMoney?: true;
  isProblem?: true;
  /** Who gets a notice. The user who took the step never does. */
  notifies?: readonly ('family' | 'provider')[];
}

export interface StageText {
  label: LocalizedText;
  headline: LocalizedText;
}

export interface WaitText {
  title: LocalizedText;
  hint: LocalizedText;
  overdue?: StageText & {hint: LocalizedText};
}

export interface StepText {
  /** May contain {amount} and {method}. */
  title: LocalizedText;
  /** On the timeline only until the next step is taken. */
  isTransient?: true;
  /** Never on the timeline. */
  isHidden?: true;
  upcomingTitle?: LocalizedText;
}

export interface JourneyTexts<
  Stage extends string = string,
  Step extends string = string,
> {
  /** Names the booking where its items must stay private. */
  typeName: LocalizedText;
  stages: Record<Stage, StageText>;
  steps: Record<Step, StepText>;
  /** By the wait's `step`. */
  waits: Partial<Record<Step, WaitText>>;
  reasons: Record<string, LocalizedText>;
}

/** One booking type's table: which step may follow which, who takes it and when it is due. */
export interface Journey<
  Stage extends string = string,
  Step extends string = string,
> {
  /** The steps of a booking in which nothing goes wrong. */
  milestones: readonly Step[];
  /** Has no booked time, and is refunded in full until the service starts. */
  isOnDemand?: true;
  /** Defaults to `awaiting_payment`. */
  firstStage?: Stage;
  steps: Record<Step, StepDefinition>;
  stages: Record<Stage, StageDefinition<Stage, Step>>;
  texts: JourneyTexts<Stage, Step>;
}

/** Looks up a stage, step or text that stored data names. */
export function getEntry<Entry>(
  table: Partial<Record<string, Entry>>,
  key: string,
): Entry {
  const entry = table[key];
  if (entry === undefined) {
    throw new Error(`The journey table has no entry for key "${key}"`);
  }
  return entry;
}
