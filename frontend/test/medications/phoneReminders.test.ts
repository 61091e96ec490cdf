import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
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
