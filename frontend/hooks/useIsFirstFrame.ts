import {useDeferredValue} from 'react';

/** True in a component's first render. React renders it again with false, at a low priority. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
