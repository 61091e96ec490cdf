import {getCalendars} from 'expo-localization';
import type {Clock} from '../Device';
import {subscribeToForeground} from './foreground';

export const clock: Clock = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  subscribe: subscribeToForeground,
};
