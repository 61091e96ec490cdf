import type {VisitWindow} from '../contract/labs';
import type {Schedule, Slot} from '../contract/providers';
import {
  addDays,
  addMinutes,
  DAY_MINUTES,
  fromIndiaTime,
  MINUTE_MS,
  toIndiaDate,
  type PlainDate,
} from '../time';

export const SLOT_HOLD_MINUTES = 10;
/** Holding is free, so without a limit one account could block a whole calendar. */
export const MAX_HELD_SLOTS_PER_ACCOUNT = 3;
/** A slot is offered until this long before it starts, which leaves time to pay. */
const BOOKING_LEAD_MINUTES = 5;
const BOOKABLE_DAY_COUNT = 14;

export interface Reservation extends VisitWindow {
  state: 'held' | 'booked';
}

export interface Calendar {
  userId: string;
  schedule: Schedule;
  reservations: Reservation[];
}

export function toSlot(
  providerId: string,
  {startsAt, endsAt}: VisitWindow,
  state: Slot['state'],
): Slot {
  const start = new Date(startsAt);
  const isShort = Date.parse(endsAt) - start.getTime() === 15 * MINUTE_MS;
  const durationMin = isShort ? 15 : 30;
  const id = [providerId, start.getTime(), durationMin].join('_');
  return {id, providerId, start: start.toISOString(), durationMin, state};
}

export function parseSlotId(id: string): {providerId: string; startMs: number} {
  const [providerId = '', startMs] = id.split('_');
  return {providerId, startMs: Number(startMs)};
}

export function getSlotWindow({start, durationMin}: Slot): VisitWindow {
  return {
    startsAt: start,
    endsAt: addMinutes(start, durationMin).toISOString(),
  };
}

/** Returns the date's working periods in order, as epoch milliseconds. */
function listPeriods(
  {weeklyHours, daysOff}: Schedule,
  date: PlainDate,
): {startMs: number; endMs: number}[] {
  const weekday = new Date(date).getUTCDay();
  return weeklyHours
    .filter(hours => hours.weekday === weekday && !daysOff.includes(date))
    .map(hours => ({
      startMs: fromIndiaTime(date, hours.startTime).getTime(),
      endMs: fromIndiaTime(date, hours.endTime).getTime(),
    }))
    .sort((first, second) => first.startMs - second.startMs);
}

export function isInSchedule(schedule: Schedule, window: VisitWindow): boolean {
  return listPeriods(schedule, toIndiaDate(window.startsAt)).some(
    ({startMs, endMs}) =>
      startMs <= Date.parse(window.startsAt) &&
      Date.parse(window.endsAt) <= endMs,
  );
}

/** Yields the slots from `earliestMs` on, in order. A slot has the state of any reservation that overlaps it. */
export function* generateSlots(
  {userId, schedule, reservations}: Calendar,
  now: Date,
  earliestMs = addMinutes(now, BOOKING_LEAD_MINUTES).getTime(),
): Generator<Slot> {
  const durationMs = schedule.durationMin * MINUTE_MS;
  const reservedPeriods = reservations.map(({startsAt, endsAt, state}) => ({
    startMs: Date.parse(startsAt),
    endMs: Date.parse(endsAt),
    state,
  }));
  const today = toIndiaDate(now);
  const firstDayIndex = Math.floor(
    Math.max(0, earliestMs - fromIndiaTime(today).getTime()) /
      (DAY_MINUTES * MINUTE_MS),
  );
  for (
    let dayIndex = firstDayIndex;
    dayIndex < BOOKABLE_DAY_COUNT;
    dayIndex++
  ) {
    for (const period of listPeriods(schedule, addDays(today, dayIndex))) {
      const startTimesMs = Array.from(
        {length: Math.floor((period.endMs - period.startMs) / durationMs)},
        (_value, index) => period.startMs + index * durationMs,
      ).filter(startMs => startMs >= earliestMs);
      for (const startMs of startTimesMs) {
        const endMs = startMs + durationMs;
        const reservation = reservedPeriods.find(
          reserved => reserved.startMs < endMs && startMs < reserved.endMs,
        );
        const window = {
          startsAt: new Date(startMs).toISOString(),
          endsAt: new Date(endMs).toISOString(),
        };
        yield toSlot(userId, window, reservation?.state ?? 'open');
      }
    }
  }
}

export function listOpenSlots(
  calendar: Calendar,
  now: Date,
  maxCount = Infinity,
): Slot[] {
  const slots: Slot[] = [];
  for (const slot of generateSlots(calendar, now)) {
    if (slots.length === maxCount) {
      break;
    }
    if (slot.state === 'open') {
      slots.push(slot);
    }
  }
  return slots;
}
