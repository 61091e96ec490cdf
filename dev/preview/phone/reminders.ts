import {
  IOS_REMINDER_LIMIT,
  type ReminderTarget,
} from '@kushalam/domain/medications/planReminders';
import {DAY_MS} from '@kushalam/domain/medications/schedule';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import type {Clock} from '@kushalam/frontend/device/Device';
import type {Reminder, Reminders} from '@kushalam/frontend/device/reminders';
import {createSetting} from '../shared/settings';
import {showReminderBanner} from './views/ReminderBanner';

const POLL_INTERVAL_MS = 1000;

interface ScheduledReminder extends Reminder {
  /** When it was scheduled or last rang, in epoch milliseconds. */
  armedAtMs: number;
}

/** Returns the trigger's latest time up to `now`, or a dated trigger's only time. */
function getTriggerTime({trigger, target}: Reminder, now: Date): number {
  if (trigger.type === 'date') {
    return Date.parse(trigger.at);
  }
  const timeToday = fromIndiaTime(toIndiaDate(now), target.time).getTime();
  return timeToday <= now.getTime() ? timeToday : timeToday - DAY_MS;
}

/** Rings on `clock`, so moving the workbench's clock past a dose raises its reminder. */
export function createReminders(phoneId: string, clock: Clock): Reminders {
  const storageKey = `${phoneId}/reminders`;
  const isAllowed = createSetting<boolean>(
    `${phoneId}/settings/allowsNotifications`,
    true,
  );
  const listeners = new Set<(target: ReminderTarget) => void>();
  const scheduled = new Map(
    JSON.parse(localStorage.getItem(storageKey) ?? '[]') as [
      string,
      ScheduledReminder,
    ][],
  );

  function saveReminders(): void {
    localStorage.setItem(storageKey, JSON.stringify([...scheduled]));
  }

  function ringDueReminders(): void {
    const now = clock.now();
    for (const reminder of scheduled.values()) {
      const triggerTime = getTriggerTime(reminder, now);
      if (reminder.armedAtMs < triggerTime && triggerTime <= now.getTime()) {
        reminder.armedAtMs = now.getTime();
        saveReminders();
        if (isAllowed.get()) {
          showReminderBanner(reminder, () =>
            listeners.forEach(listener => listener(reminder.target)),
          );
        }
      }
    }
  }

  // Both run before the app reschedules, as the system would have rung by then.
  ringDueReminders();
  clock.subscribe(ringDueReminders);
  setInterval(ringDueReminders, POLL_INTERVAL_MS);

  return {
    limit: IOS_REMINDER_LIMIT,
    hasPermission: () => Promise.resolve(isAllowed.get()),
    requestPermission: () => Promise.resolve(),
    listScheduledIds: () => Promise.resolve([...scheduled.keys()]),
    scheduleReminder: reminder => {
      const armedAtMs = clock.now().getTime();
      scheduled.set(reminder.id, {...reminder, armedAtMs});
      return Promise.resolve(saveReminders());
    },
    cancelReminder: id => {
      scheduled.delete(id);
      return Promise.resolve(saveReminders());
    },
    // The preview has no notification tray.
    listDeliveredIds: () => Promise.resolve([]),
    dismissReminder: () => Promise.resolve(),
    subscribeToTaps: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openExactAlarmSettings: null,
  };
}
