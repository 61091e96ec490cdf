import type {Availability, VisitWindow} from '../contract/labs';
import {
  addDays,
  addMinutes,
  fromIndiaTime,
  HOUR_MINUTES,
  toIndiaDate,
  type Instant,
} from '../time';

const WINDOW_MINUTES = 2 * HOUR_MINUTES;
const BOOKING_LEAD_MINUTES = 2 * HOUR_MINUTES;
const BOOKABLE_DAY_COUNT = 14;
const MORNING_START_TIMES = ['07:00', '09:00'];
const START_TIMES = [
  ...MORNING_START_TIMES,
  '11:00',
  '13:00',
  '15:00',
  '17:00',
];

/** Returns the bookable 2-hour windows by India date. */
export function listWindows(
  now: Instant,
  isMorningOnly: boolean,
): Availability['days'] {
  const earliestStart = addMinutes(now, BOOKING_LEAD_MINUTES);
  const today = toIndiaDate(now);
  return Array.from({length: BOOKABLE_DAY_COUNT}, (_value, dayIndex) => {
    const date = addDays(today, dayIndex);
    const windows = (isMorningOnly ? MORNING_START_TIMES : START_TIMES)
      .map(time => fromIndiaTime(date, time))
      .filter(startsAt => startsAt >= earliestStart)
      .map(startsAt => ({
        startsAt: startsAt.toISOString(),
        endsAt: addMinutes(startsAt, WINDOW_MINUTES).toISOString(),
      }));
    return {date, windows};
  }).filter(day => day.windows.length > 0);
}

export function findWindow(
  startsAt: Instant,
  now: Instant,
  isMorningOnly: boolean,
): VisitWindow | undefined {
  const timestamp = new Date(startsAt).toISOString();
  return listWindows(now, isMorningOnly)
    .flatMap(day => day.windows)
    .find(window => window.startsAt === timestamp);
}

/** Nobody accepting by this time is a full refund. */
export function getAcceptanceDeadline(startsAt: Date): Date {
  return addMinutes(startsAt, -HOUR_MINUTES);
}

/** 6 pm on the day before, which precedes a 12-hour fast for the first window. */
export function getReminderTime(startsAt: Date): Date {
  return fromIndiaTime(addDays(toIndiaDate(startsAt), -1), '18:00');
}
