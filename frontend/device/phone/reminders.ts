import {
  IOS_REMINDER_LIMIT,
  reminderTargetSchema,
} from '@kushalam/domain/medications/planReminders';
import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import type {Reminder, Reminders} from '../reminders';

const CHANNEL_ID = 'doses';
/** Android 14 denies exact alarms until the user allows them. */
const ANDROID_14_API_LEVEL = 34;
/** Android throws when an app has 500 alarms. */
const ANDROID_REMINDER_LIMIT = 400;

function parseTime(time: string): {hour: number; minute: number} {
  return {hour: Number(time.slice(0, 2)), minute: Number(time.slice(3))};
}

function buildTrigger({
  target,
  trigger,
}: Reminder): Notifications.NotificationTriggerInput {
  const {CALENDAR, DAILY, DATE} = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') {
    return {type: DATE, date: new Date(trigger.at), channelId: CHANNEL_ID};
  }
  // Only iOS can repeat a trigger in a named time zone.
  return Platform.OS === 'ios'
    ? {
        type: CALENDAR,
        repeats: true,
        timezone: 'Asia/Kolkata',
        ...parseTime(target.time),
      }
    : {type: DAILY, channelId: CHANNEL_ID, ...parseTime(trigger.localTime)};
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const {id, title, body, channelName, target} = reminder;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {title, body, sound: true, data: target},
    trigger: buildTrigger(reminder),
  });
}

const subscribeToTaps: Reminders['subscribeToTaps'] = listener => {
  function handleResponse(
    response: Notifications.NotificationResponse | null,
  ): void {
    const {data: target} = reminderTargetSchema.safeParse(
      response?.notification.request.content.data,
    );
    if (target) {
      Notifications.clearLastNotificationResponse();
      listener(target);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export function createReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Saves setting hundreds of unchanged alarms on every return to the app.
  // Only in memory, because a force stop drops the alarms.
  const datedAlarms = new Map<string, string>();

  async function scheduleIfChanged(reminder: Reminder): Promise<void> {
    const json = JSON.stringify(reminder);
    if (datedAlarms.get(reminder.id) === json) {
      return;
    }
    await scheduleReminder(reminder);
    if (Platform.OS === 'android' && reminder.trigger.type === 'date') {
      datedAlarms.set(reminder.id, json);
    }
  }

  function openExactAlarmSettings(): Promise<void> {
    // An inexact alarm becomes exact only when it is set again.
    datedAlarms.clear();
    return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  }

  return {
    limit: Platform.OS === 'ios' ? IOS_REMINDER_LIMIT : ANDROID_REMINDER_LIMIT,
    scheduleReminder: scheduleIfChanged,
    subscribeToTaps,
    cancelReminder(id) {
      datedAlarms.delete(id);
      return Notifications.cancelScheduledNotificationAsync(id);
    },
    hasPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    async listDeliveredIds() {
      const notifications =
        await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({request}) => request.identifier);
    },
    dismissReminder: Notifications.dismissNotificationAsync,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
        ? openExactAlarmSettings
        : null,
  };
}
