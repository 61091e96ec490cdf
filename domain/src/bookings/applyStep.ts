import type {Party} from '../contract/bookings';
import type {ProblemCode} from '../contract/problem';
import {sumPrices} from '../money';
import {DAY_MINUTES} from '../time';
import {CLOSE, getEntry, STAY, type Journey} from './journey';
import {
  getClosedStage,
  isOwed,
  type JourneyItem,
  type JourneyState,
  type StepDetail,
} from './journeyState';
import {quoteRefund} from './refundRule';

/** How long an overdue booking stays open before it is refunded automatically. */
export const OVERDUE_GRACE_MINUTES = 3 * DAY_MINUTES;

/** Returns the problem that forbids `party` to take `step` now, or null. */
export function checkStep(
  journey: Journey,
  state: JourneyState,
  step: string,
  party: Party,
  now: Date,
): ProblemCode | null {
  const definition = journey.steps[step];
  if (!definition?.by.includes(party)) {
    return 'step_not_allowed';
  }
  if (!getEntry(journey.stages, state.stage).transitions[step]) {
    return state.lastStep === step ? 'step_already_taken' : 'step_not_allowed';
  }
  return definition.guard?.(state, now) ?? null;
}

/** Returns the members of `actions` that `party` may take now, in the same order. */
export function listAllowedActions<Action extends string>(
  journey: Journey,
  state: JourneyState,
  actions: readonly Action[],
  party: Party,
  now: Date,
): Action[] {
  const allowedActions = new Set<string | undefined>(
    Object.keys(getEntry(journey.stages, state.stage).transitions)
      .filter(step => checkStep(journey, state, step, party, now) === null)
      .map(step => getEntry(journey.steps, step).action),
  );
  return actions.filter(action => allowedActions.has(action));
}

/** Returns the overdue or timeout step that has fallen due, or null. */
export function getDueStep(
  journey: Journey,
  state: JourneyState,
  now: Date,
): string | null {
  if (!state.deadlineAt || state.deadlineAt > now) {
    return null;
  }
  const {wait} = getEntry(journey.stages, state.stage);
  const overdueStep = state.isOverdue ? undefined : wait?.overdueStep;
  return overdueStep ?? wait?.timeoutStep ?? null;
}

function enterStage<State extends JourneyState>(
  journey: Journey,
  state: State,
  stage: string,
  restartsWait: boolean,
  now: Date,
): State {
  const {status, wait} = getEntry(journey.stages, stage);
  if (!restartsWait && wait === getEntry(journey.stages, state.stage).wait) {
    return {...state, stage, status};
  }
  const dueAt = wait?.getDueAt(state, now) ?? null;
  return {
    ...state,
    stage,
    status,
    // `paid` means that no provider has accepted.
    providerId: status === 'paid' ? null : state.providerId,
    waitOwner: wait?.owner ?? null,
    dueAt,
    firstDueAt: dueAt,
    deadlineAt: wait?.timeoutStep ? dueAt : null,
    isOverdue: false,
    finishedAt: wait ? null : now,
  };
}

function closeBooking<State extends JourneyState>(
  journey: Journey,
  state: State,
  now: Date,
): State {
  const {refundPaise, credit} = quoteRefund(journey, state, now);
  const isRefunded = refundPaise > 0 || credit === 'restored';
  const closedState = {
    ...state,
    retainedPaise: state.retainedPaise - refundPaise,
    holdsCredit: credit === 'lost',
    items: state.items.map(item =>
      isOwed(item) ? {...item, isRefunded, isForfeited: !isRefunded} : item,
    ),
  };
  const stage = getClosedStage(closedState.items);
  return enterStage(journey, closedState, stage, false, now);
}

/** Returns the state after a step that `checkStep` allows. A fall in `retainedPaise` or `holdsCredit` is a refund. */
export function applyStep<State extends JourneyState>(
  journey: Journey,
  state: State,
  step: string,
  detail: StepDetail,
  now: Date,
): State {
  const {by, update, restartsWait = false} = getEntry(journey.steps, step);
  const {transitions} = getEntry(journey.stages, state.stage);
  const transition = getEntry(transitions, step);
  const lastStep = by.includes('system') ? state.lastStep : step;
  const updated = {...state, ...update?.(state, detail, now), lastStep};
  const target =
    typeof transition === 'function'
      ? transition(updated, detail, now)
      : transition;
  if (target === CLOSE) {
    return closeBooking(journey, updated, now);
  }
  const stage = target === STAY ? state.stage : target;
  return enterStage(journey, updated, stage, restartsWait, now);
}

export type JourneyOrder = Pick<
  JourneyState,
  'startsAt' | 'endsAt' | 'isFasting'
> & {items: Omit<JourneyItem, 'isDelivered' | 'isRefunded'>[]};

/** Returns the state of a new, unpaid booking. */
export function startJourney(
  journey: Journey,
  order: JourneyOrder,
  now: Date,
): JourneyState {
  const state: JourneyState = {
    stage: journey.firstStage ?? 'awaiting_payment',
    status: 'created',
    lastStep: 'booked',
    items: order.items.map(
      ({id, name, pricePaise, turnaroundHours, loincCodes}) => ({
        id,
        name,
        pricePaise,
        turnaroundHours,
        loincCodes,
        isDelivered: false,
        isRefunded: false,
      }),
    ),
    amountPaise: sumPrices(order.items),
    isPaid: false,
    retainedPaise: 0,
    holdsCredit: false,
    providerId: null,
    recordId: null,
    createdAt: now,
    startsAt: order.startsAt,
    endsAt: order.endsAt,
    serviceStartedAt: null,
    finishedAt: null,
    waitOwner: null,
    dueAt: null,
    firstDueAt: null,
    deadlineAt: null,
    isOverdue: false,
    isProviderAtFault: false,
    isFasting: order.isFasting,
    missedVisitCount: 0,
  };
  return enterStage(journey, state, state.stage, true, now);
}
