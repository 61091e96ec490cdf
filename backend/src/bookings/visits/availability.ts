import {findWindow, listWindows} from '@kushalam/domain/bookings/windows';
import type {Availability, VisitWindow} from '@kushalam/domain/contract/labs';
import {ProblemError} from '../../platform/problemError';

export function requireWindow(
  startsAt: string,
  now: Date,
  isMorningOnly: boolean,
): VisitWindow {
  const window = findWindow(startsAt, now, isMorningOnly);
  if (!window) {
    throw new ProblemError('window_unavailable');
  }
  return window;
}

export function toAvailability(
  options: Omit<Availability, 'days'>,
  now: Date,
): Availability {
  return {
    ...options,
    days: options.isCovered ? listWindows(now, options.isMorningOnly) : [],
  };
}
