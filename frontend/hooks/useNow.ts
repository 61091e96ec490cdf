import {MINUTE_MS} from '@kushalam/domain/time';
import {useEffect, useState} from 'react';
import {useDevice} from '../device/DeviceContext';

/** Returns the current time, updated every `intervalMs` and when the clock jumps. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const {clock} = useDevice();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);
  return now;
}
