import type {
  ReminderTarget,
  ReminderTrigger,
} from '@kushalam/domain/medications/planReminders';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Names the reminders' category in Android's notification settings. */
  channelName: string;
  target: ReminderTarget;
  trigger: ReminderTrigger;
}

/** Local notifications, which the system delivers while the app is closed. */
export interface Reminders {
  /** How many reminders may be scheduled at once. */
  limit: number;
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the user has settled it. */
  requestPermission: () => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Replaces a scheduled reminder that has the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** The reminders that have rung and are still in the notification tray. */
  listDeliveredIds: () => Promise<string[]>;
  dismissReminder: (id: string) => Promise<void>;
  /** Calls `listener` for each tap, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
  /** Null where reminders are punctual without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
