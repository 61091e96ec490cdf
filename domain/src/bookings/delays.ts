import {addMinutes, DAY_MINUTES, MINUTE_MS} from '../time';
import {OVERDUE_GRACE_MINUTES} from './applyStep';
import type {JourneyState} from './journeyState';

const ROUNDING_MS = 30 * MINUTE_MS;
const OPTION_OFFSET_MINUTES = [30, 60, 120, 240, DAY_MINUTES, 2 * DAY_MINUTES];

/** A new time is later than the present promise, and no later than the automatic refund. */
export function isValidDelay(
  state: JourneyState,
  newDueAt: Date,
  now: Date,
): boolean {
  const {dueAt, deadlineAt, isOverdue} = state;
  if (!dueAt || !deadlineAt) {
    return false;
  }
  const closesAt = addMinutes(
    deadlineAt,
    isOverdue ? 0 : OVERDUE_GRACE_MINUTES,
  );
  return newDueAt > now && newDueAt > dueAt && newDueAt <= closesAt;
}

export function listDelayOptions(state: JourneyState, now: Date): Date[] {
  const earliestMs = Math.max(now.getTime(), state.dueAt?.getTime() ?? 0);
  const base = new Date(Math.round(earliestMs / ROUNDING_MS) * ROUNDING_MS);
  return OPTION_OFFSET_MINUTES.map(minutes => addMinutes(base, minutes)).filter(
    option => isValidDelay(state, option, now),
  );
}
