import {z} from 'zod';
import {idSchema} from '../contract/fields';
import {doseTimeSchema, type Medication} from '../contract/medications';
import {
  addMinutes,
  DAY_MINUTES,
  fromIndiaTime,
  HOUR_MINUTES,
  toIndiaDate,
  type PlainDate,
} from '../time';
import {DAY_MS, getLastDoseDate, listOccurrences} from './schedule';

/** iOS keeps this many pending notifications for an app. */
export const IOS_REMINDER_LIMIT = 64;
/** Dated triggers set aside for each group that cannot use a daily one. */
const RESERVED_DAY_COUNT = 7;

/** What a reminder is about: one member's doses at one India time. */
export const reminderTargetSchema = z.object({
  memberId: idSchema,
  time: doseTimeSchema,
});
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type ReminderTrigger =
  | {type: 'date'; at: string}
  /** `localTime` is the target's time on the phone's clock, at its present UTC offset. */
  | {type: 'daily'; localTime: string};

export interface PlannedReminder {
  id: string;
  target: ReminderTarget;
  trigger: ReminderTrigger;
  /** True for the last reminder that fitted, when the course goes on after it. */
  needsRenewal: boolean;
  /** The course's last day, if `trigger` would go on ringing after it. */
  endDate: PlainDate | null;
}

interface DoseGroup {
  target: ReminderTarget;
  /** Ascending epoch milliseconds, cut off at one more than the phone's limit. */
  occurrences: number[];
  /** True if no day lacks a dose from now to the last of `occurrences`. */
  isDaily: boolean;
  /** Null if one of the group's courses has no end. */
  endDate: PlainDate | null;
}

function listFutureTimes(
  medication: Medication,
  time: string,
  now: Date,
  limit: number,
): number[] {
  const storedTimes = medication.doseLogs.map(log =>
    Date.parse(log.scheduledAt),
  );
  // One more day than is kept, because the first dose may have been logged early.
  return listOccurrences(
    {...medication, times: [time], scheduledAfter: now.toISOString()},
    {after: now, dayCount: limit + 2},
  ).filter(
    // On a phone whose clock is slow, a dose that the server has stored may be still to come.
    occurrence =>
      occurrence > Date.parse(medication.scheduledAfter) ||
      storedTimes.includes(occurrence),
  );
}

function getLastEndDate(
  medications: Medication[],
  time: string,
): PlainDate | null {
  const endDates = medications
    .filter(({active}) => active)
    .map(medication => getLastDoseDate(medication, time));
  return endDates.includes(null) ? null : (endDates.sort().at(-1) ?? null);
}

function createGroup(
  target: ReminderTarget,
  medications: Medication[],
  now: Date,
  limit: number,
): DoseGroup {
  const scheduledTimes = new Set<number>();
  const unloggedTimes = new Set<number>();
  for (const medication of medications) {
    const loggedTimes = medication.doseLogs
      .filter(log => log.loggedAt !== null)
      .map(log => Date.parse(log.scheduledAt));
    for (const time of listFutureTimes(medication, target.time, now, limit)) {
      scheduledTimes.add(time);
      if (!loggedTimes.includes(time)) {
        unloggedTimes.add(time);
      }
    }
  }
  const occurrences = [...unloggedTimes]
    .sort((first, second) => first - second)
    .slice(0, limit + 1);
  const lastTime = Math.max(...occurrences);
  const doseDayCount = [...scheduledTimes].filter(
    time => time <= lastTime,
  ).length;
  const isDaily = lastTime - now.getTime() <= doseDayCount * DAY_MS;
  const endDate = getLastEndDate(medications, target.time);
  return {target, occurrences, isDaily, endDate};
}

function groupDoses(
  medications: Medication[],
  now: Date,
  limit: number,
): DoseGroup[] {
  const memberIds = new Set(medications.map(({memberId}) => memberId));
  return [...memberIds].flatMap(memberId => {
    const own = medications.filter(item => item.memberId === memberId);
    return [...new Set(own.flatMap(({times}) => times))].map(time =>
      createGroup(
        {memberId, time},
        own.filter(({times}) => times.includes(time)),
        now,
        limit,
      ),
    );
  });
}

function planDatedReminders(
  {target, occurrences}: DoseGroup,
  maxCount: number,
): PlannedReminder[] {
  return occurrences.slice(0, maxCount).map((time, index) => ({
    id: `${target.memberId}.${time}`,
    target,
    trigger: {type: 'date', at: new Date(time).toISOString()},
    needsRenewal: index === maxCount - 1 && occurrences.length > maxCount,
    endDate: null,
  }));
}

function planDailyReminder(
  {target, endDate}: DoseGroup,
  now: Date,
  utcOffsetMinutes: number,
): PlannedReminder {
  const instant = fromIndiaTime(toIndiaDate(now), target.time);
  const localTime = addMinutes(instant, utcOffsetMinutes)
    .toISOString()
    .slice(11, 16);
  return {
    id: `${target.memberId}.${target.time}`,
    target,
    trigger: {type: 'daily', localTime},
    needsRenewal: false,
    endDate,
  };
}

/**
 * Plans one reminder per member and time. Dated triggers end with the course, so the shortest
 * courses get them while they fit in `limit`; a longer course gets a daily trigger, which needs no launch.
 * A daily trigger cannot start later or pause, so such a course gets the dated ones that are left.
 */
export function planReminders(
  medications: Medication[],
  now: Date,
  utcOffsetMinutes: number,
  limit: number = IOS_REMINDER_LIMIT,
): PlannedReminder[] {
  const groups = groupDoses(medications, now, limit)
    .filter(({occurrences}) => occurrences.length > 0)
    .sort(
      (first, second) =>
        Math.min(...first.occurrences) - Math.min(...second.occurrences),
    )
    .slice(0, limit)
    .sort(
      (first, second) => first.occurrences.length - second.occurrences.length,
    );
  const datedOnlyGroups = groups.filter(({isDaily}) => !isDaily);
  const reservedCount = datedOnlyGroups.length * RESERVED_DAY_COUNT;
  const plan: PlannedReminder[] = [];
  // What is left after one trigger for each group.
  let spareCount = limit - groups.length;

  function addReminders(reminders: PlannedReminder[]): void {
    plan.push(...reminders);
    spareCount -= reminders.length - 1;
  }

  for (const group of groups.filter(({isDaily}) => isDaily)) {
    const maxCount = 1 + Math.max(spareCount - reservedCount, 0);
    addReminders(
      group.occurrences.length <= maxCount
        ? planDatedReminders(group, maxCount)
        : [planDailyReminder(group, now, utcOffsetMinutes)],
    );
  }
  datedOnlyGroups.forEach((group, index) => {
    const shareCount = Math.floor(
      spareCount / (datedOnlyGroups.length - index),
    );
    addReminders(planDatedReminders(group, 1 + shareCount));
  });
  return plan;
}

export function isMemberReminder(
  reminderId: string,
  memberId: string,
): boolean {
  return reminderId.startsWith(`${memberId}.`);
}

/** Returns the dose time that a reminder for `time` last rang for. After a clock change it may ring an hour early. */
export function getReminderTime(time: string, now: Date): Date {
  const latest = addMinutes(now, HOUR_MINUTES);
  const sameDay = fromIndiaTime(toIndiaDate(latest), time);
  return sameDay <= latest ? sameDay : addMinutes(sameDay, -DAY_MINUTES);
}
