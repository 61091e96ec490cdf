import {
  IOS_REMINDER_LIMIT,
  type ReminderTarget,
} from '@kushalam/domain/medications/planReminders';
import type {Reminder} from '../../device/reminders';

export function createTestReminders() {
  const scheduled = new Map<string, Reminder>();
  const deliveredIds = new Set<string>();
  const listeners = new Set<(target: ReminderTarget) => void>();
  return {
    limit: IOS_REMINDER_LIMIT,
    scheduled,
    deliveredIds,
    listDeliveredIds: async () => [...deliveredIds],
    dismissReminder: async (id: string) => void deliveredIds.delete(id),
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => {}),
    listScheduledIds: async () => [...scheduled.keys()],
    scheduleReminder: async (reminder: Reminder) =>
      void scheduled.set(reminder.id, reminder),
    cancelReminder: async (id: string) => void scheduled.delete(id),
    subscribeToTaps(listener: (target: ReminderTarget) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tapReminder: (target: ReminderTarget) =>
      listeners.forEach(listener => listener(target)),
    openExactAlarmSettings: null,
  };
}
