import type {Clock} from '@kushalam/backend/adapters';
import {MINUTE_MS} from '@kushalam/domain/time';

export interface LocalClock extends Clock {
  setTime(time: Date): void;
  advanceMinutes(minutes: number): void;
}

/** A frozen clock moves only when it is set, which makes boundaries exact in tests. */
export function createLocalClock(isFrozen: boolean): LocalClock {
  const creationTimeMs = Date.now();
  let offsetMs = 0;

  function getBaseTimeMs(): number {
    return isFrozen ? creationTimeMs : Date.now();
  }

  return {
    now: () => new Date(getBaseTimeMs() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - getBaseTimeMs();
    },
    advanceMinutes(minutes) {
      offsetMs += Math.round(minutes * MINUTE_MS);
    },
  };
}
