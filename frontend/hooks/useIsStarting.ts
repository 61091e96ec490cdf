import {startTransition, useEffect, useState} from 'react';
import {useIsFirstFrame} from './useIsFirstFrame';

/** True until the first screen is drawn, including the parts that it defers by a frame. */
export function useIsStarting(): boolean {
  const isFirstFrame = useIsFirstFrame();
  const [isStarting, setIsStarting] = useState(true);
  useEffect(() => {
    startTransition(() => setIsStarting(isFirstFrame));
  }, [isFirstFrame]);
  return isStarting;
}
