import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {getProblem} from '../utils/apiError';
import {useNow} from './useNow';

const SECOND_MS = 1000;

export interface Countdown {
  isRunning: boolean;
  /** The remaining time, such as "14 min 59 sec". */
  label: string;
  start: (seconds: number) => void;
  /** Starts from a problem's `retryAfterSeconds`, and rethrows any other error. */
  catchRateLimit: (error: unknown) => void;
}

function formatDuration(totalSeconds: number, t: TFunction): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  if (hours > 0) {
    return t('common.duration.hours', {hours, minutes});
  }
  return minutes > 0
    ? t('common.duration.minutes', {minutes, seconds})
    : t('common.duration.seconds', {seconds});
}

export function useCountdown(initialSeconds = 0): Countdown {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const now = useNow(SECOND_MS);
  const [period, setPeriod] = useState({
    startedAt: now,
    seconds: initialSeconds,
  });
  // `now` is the last tick, which may precede `startedAt`.
  const elapsedMs = Math.max(0, now.getTime() - period.startedAt.getTime());
  const remainingSeconds = Math.max(
    0,
    period.seconds - Math.floor(elapsedMs / SECOND_MS),
  );

  function start(seconds: number): void {
    setPeriod({startedAt: clock.now(), seconds});
  }

  return {
    isRunning: remainingSeconds > 0,
    label: formatDuration(remainingSeconds, t),
    start,
    catchRateLimit(error) {
      const seconds = getProblem(error)?.retryAfterSeconds;
      if (!seconds) {
        throw error;
      }
      start(seconds);
    },
  };
}
