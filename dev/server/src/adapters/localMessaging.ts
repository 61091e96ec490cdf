import type {
  Notifier,
  PushNotification,
  Sms,
  SmsSender,
} from '@kushalam/backend/adapters';

export interface LocalSmsSender extends SmsSender {
  /** Oldest first; all numbers if `phone` is omitted. */
  listSms(phone?: string): Sms[];
  clearSms(): void;
  /** Whether each SMS is also printed to the console. */
  isLogging: boolean;
}

export interface LocalNotifier extends Notifier {
  /** Oldest first. */
  notifications: PushNotification[];
}

export function createLocalSmsSender(): LocalSmsSender {
  const smsByKey = new Map<string, Sms>();
  return {
    isLogging: false,
    sendSms(sms) {
      smsByKey.set(sms.idempotencyKey, sms);
      if (this.isLogging) {
        console.log(`SMS to ${sms.to}: ${sms.text}`);
      }
      return Promise.resolve();
    },
    listSms: phone =>
      [...smsByKey.values()].filter(sms => !phone || sms.to === phone),
    clearSms: () => smsByKey.clear(),
  };
}

export function createLocalNotifier(): LocalNotifier {
  return {
    notifications: [],
    sendNotification(notification) {
      this.notifications.push(notification);
      return Promise.resolve();
    },
  };
}
