import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const INDIA_OFFSET_MINUTES = 330;
export const ADULT_AGE = 18;

/** A point in time: a Date or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type PlainDate = string;

export function addMinutes(instant: Instant, minutes: number): Date {
  return new Date(new Date(instant).getTime() + minutes * MINUTE_MS);
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/**
 * Returns a UTC-mode value whose fields are India's wall-clock fields.
 * dayjs's timezone plugin gives wrong results on Hermes, so the offset is fixed.
 */
export function toIndiaWallClock(instant: Instant): Dayjs {
  return dayjs.utc(addMinutes(instant, INDIA_OFFSET_MINUTES));
}

export function toIndiaDate(instant: Instant): PlainDate {
  return toIndiaWallClock(instant).format('YYYY-MM-DD');
}

/** Returns the instant at which India's clock shows `time` (HH:mm) on `date`. */
export function fromIndiaTime(date: PlainDate, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+05:30`);
}

/** Returns completed years in India time. 29 February counts as 1 March in common years. */
export function getAge(dob: PlainDate, now: Instant): number {
  const today = toIndiaDate(now);
  const yearCount = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? yearCount - 1 : yearCount;
}

export function isAdult(dob: PlainDate, now: Instant): boolean {
  return getAge(dob, now) >= ADULT_AGE;
}

/** Returns the first instant at which `isAdult(dob, instant)` is true. */
export function getAdulthoodStart(dob: PlainDate): Date {
  const birthday = new Date(`${dob}T00:00:00Z`);
  birthday.setUTCFullYear(birthday.getUTCFullYear() + ADULT_AGE);
  return addMinutes(birthday, -INDIA_OFFSET_MINUTES);
}
