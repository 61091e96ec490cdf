import type {Medication, MedicationFields} from '../contract/medications';
import {
  addDays,
  DAY_MINUTES,
  fromIndiaTime,
  MINUTE_MS,
  toIndiaDate,
  toIndiaWallClock,
  type Instant,
  type PlainDate,
} from '../time';

export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export type Schedule = Pick<
  Medication,
  'times' | 'startDate' | 'endDate' | 'endTime' | 'active' | 'scheduledAfter'
>;

/** Bounded by `until` (inclusive) or by `dayCount`. `after` is exclusive. */
type OccurrenceRange = {after: Instant} & (
  {until: Instant; dayCount?: never} | {dayCount: number; until?: never}
);

/** Returns the last day with a dose at `time`, or null for a course without an end. */
export function getLastDoseDate(
  {endDate, endTime}: Schedule,
  time: string,
): PlainDate | null {
  return endDate && endTime && time > endTime ? addDays(endDate, -1) : endDate;
}

/** Returns the schedule's dose instants in `range`, as ascending epoch milliseconds. */
export function listOccurrences(
  schedule: Schedule,
  {after, until, dayCount = Infinity}: OccurrenceRange,
): number[] {
  const {times, startDate, active, scheduledAfter} = schedule;
  const afterMs = Math.max(
    new Date(after).getTime(),
    Date.parse(scheduledAfter),
  );
  const untilMs = until ? new Date(until).getTime() : Infinity;

  function listDays(time: string): number[] {
    const startMs = fromIndiaTime(startDate, time).getTime();
    const endDate = getLastDoseDate(schedule, time);
    const endMs = endDate ? fromIndiaTime(endDate, time).getTime() : Infinity;
    const elapsedDayCount = Math.floor((afterMs - startMs) / DAY_MS) + 1;
    const firstMs = startMs + Math.max(elapsedDayCount, 0) * DAY_MS;
    const remainingDayCount =
      Math.floor((Math.min(endMs, untilMs) - firstMs) / DAY_MS) + 1;
    return Array.from(
      {length: Math.max(Math.min(remainingDayCount, dayCount), 0)},
      (_value, index) => firstMs + index * DAY_MS,
    );
  }

  return active
    ? times.flatMap(listDays).sort((first, second) => first - second)
    : [];
}

/**
 * Returns the instant after which edited `times` apply. Today's `storedTimes`, and the times before
 * them, stand for the day's first times, so moving a dose that has passed to a later hour does not repeat it.
 */
export function getEditStart(
  previous: Schedule,
  times: string[],
  {storedTimes, now}: {storedTimes: number[]; now: Date},
): Date {
  const toTimeToday = (time: string): number =>
    fromIndiaTime(toIndiaDate(now), time).getTime();
  // On a course's first day, the times before it began have no stored dose.
  const passedUntil = Math.min(Math.max(...storedTimes), now.getTime());
  const passedTimes = previous.times
    .map(toTimeToday)
    .filter(time => time <= passedUntil || storedTimes.includes(time));
  const unmovedTimes = listOccurrences(previous, {after: now, dayCount: 1});
  const movedTimes = times
    .slice(0, Math.max(storedTimes.length, passedTimes.length))
    .map(toTimeToday)
    .filter(time => !unmovedTimes.includes(time));
  return new Date(Math.max(now.getTime(), ...movedTimes));
}

/** Returns the end at which a course with an `endTime` keeps its number of doses after its times move. */
export function getEditedEnd(
  previous: Schedule,
  edited: Schedule,
  {storedTimes, now}: {storedTimes: number[]; now: Date},
): Pick<Schedule, 'endDate' | 'endTime'> {
  const {endDate, endTime} = previous;
  if (!endDate || !endTime || edited.endDate !== endDate) {
    return {endDate: edited.endDate, endTime: null};
  }
  if (
    edited.startDate !== previous.startDate ||
    edited.times.length !== previous.times.length
  ) {
    return {endDate, endTime};
  }
  const range = {after: now, until: fromIndiaTime(addDays(endDate, 2))};
  const listRemainingTimes = (schedule: Schedule): number[] =>
    listOccurrences({...schedule, active: true}, range).filter(
      time => !storedTimes.includes(time),
    );
  const doseCount = listRemainingTimes(previous).length;
  const lastTime = listRemainingTimes({...edited, endDate: null})[
    doseCount - 1
  ];
  if (lastTime === undefined) {
    return {endDate, endTime};
  }
  const end = new Date(lastTime);
  return {
    endDate: toIndiaDate(end),
    endTime: toIndiaWallClock(end).format('HH:mm'),
  };
}

/** True for a running course and for one that has yet to start. */
export function isUnfinished(
  {active, endDate}: Pick<Medication, 'active' | 'endDate'>,
  today: PlainDate,
): boolean {
  return active && (endDate ?? today) >= today;
}

/** As `isUnfinished`, but false once `endTime` has passed, so that another course can follow that day. */
export function hasRemainingDoses(
  course: Pick<Medication, 'active' | 'endDate' | 'endTime'>,
  now: Date,
): boolean {
  const {active, endDate, endTime} = course;
  return endDate && endTime
    ? active && fromIndiaTime(endDate, endTime) > now
    : isUnfinished(course, toIndiaDate(now));
}

export function isCurrent(medication: Schedule, today: PlainDate): boolean {
  return isUnfinished(medication, today) && medication.startDate <= today;
}

export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/\s/g, '');
}

export function hasCommonDay(
  first: MedicationFields,
  second: MedicationFields,
): boolean {
  return (
    (first.endDate ?? second.startDate) >= second.startDate &&
    (second.endDate ?? first.startDate) >= first.startDate
  );
}

/** True if both courses ask for one medicine at the same time of the same day. */
export function hasDuplicateDose(
  first: MedicationFields,
  second: MedicationFields,
): boolean {
  return (
    normalizeName(first.name) === normalizeName(second.name) &&
    hasCommonDay(first, second) &&
    first.times.some(time => second.times.includes(time))
  );
}
