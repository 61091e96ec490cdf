import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from './useServices';

export function useIsSocketConnected(): boolean {
  const {socket} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => {
        socket.off('connect', listener).off('disconnect', listener);
      };
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
