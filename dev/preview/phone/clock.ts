import {HOUR_MINUTES} from '@kushalam/domain/time';
import type {Clock} from '@kushalam/frontend/device/Device';
import {clockOffsetMs, type PhoneSettings} from '../shared/settings';

function getUtcOffsetMinutes(timeZone: string, instant: Date): number {
  const text = instant.toLocaleString('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  const magnitude = Number(hours) * HOUR_MINUTES + Number(minutes);
  return sign === '-' ? -magnitude : magnitude;
}

export function createClock({timeZone}: PhoneSettings): Clock {
  const now = (): Date => new Date(Date.now() + clockOffsetMs.get());
  const browserTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    now,
    getTimeZone: () => timeZone.get() ?? browserTimeZone,
    getUtcOffsetMinutes: () => {
      const chosenTimeZone = timeZone.get();
      return chosenTimeZone
        ? getUtcOffsetMinutes(chosenTimeZone, now())
        : -now().getTimezoneOffset();
    },
    subscribe: listener => {
      const unsubscribeFromOffset = clockOffsetMs.subscribe(listener);
      const unsubscribeFromTimeZone = timeZone.subscribe(listener);
      return () => {
        unsubscribeFromOffset();
        unsubscribeFromTimeZone();
      };
    },
  };
}
