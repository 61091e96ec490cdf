import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {createReminders} from '../../device/phone/reminders';
import {FATHER} from '../support/people';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {
    CALENDAR: 'calendar',
    DAILY: 'daily',
    DATE: 'date',
  },
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TARGET = {memberId: FATHER.id, time: '08:00'};

test('a daily reminder repeats in India time on iOS, and at the matching local time on Android', async () => {
  await createReminders().scheduleReminder({
    id: 'reminder',
    title: 'Title',
    body: 'Body',
    channelName: 'Channel',
    target: TARGET,
    trigger: {type: 'daily', localTime: '02:30'},
  });

  expect(
    Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger,
  ).toEqual(
    Platform.OS === 'ios'
      ? {
          type: 'calendar',
          repeats: true,
          timezone: 'Asia/Kolkata',
          hour: 8,
          minute: 0,
        }
      : {type: 'daily', channelId: 'doses', hour: 2, minute: 30},
  );
});

test('the tap that launched the app reaches a listener that subscribes later', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {request: {content: {data: TARGET}}},
  });
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

describe('a dated reminder on Android', () => {
  const reminder = {
    id: 'reminder',
    title: 'Title',
    body: 'Body',
    channelName: 'Channel',
    target: TARGET,
    trigger: {type: 'date', at: '2027-01-09T02:30:00.000Z'},
  };
  let reminders;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    reminders = createReminders();
    await reminders.scheduleReminder(reminder);
    Notifications.scheduleNotificationAsync.mockClear();
  });

  afterEach(() => jest.restoreAllMocks());

  test('is not scheduled again while it is unchanged', async () => {
    await reminders.scheduleReminder(reminder);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('is scheduled again with new text', async () => {
    await reminders.scheduleReminder({...reminder, body: 'New body'});

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('is scheduled again after it was cancelled', async () => {
    await reminders.cancelReminder(reminder.id);
    await reminders.scheduleReminder(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('is scheduled again after a visit to the exact alarm setting', async () => {
    jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    await reminders.openExactAlarmSettings();
    await reminders.scheduleReminder(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});
