import type {LiveEventName, LiveEvents} from '@kushalam/domain/contract/events';
import {useEffect, useEffectEvent} from 'react';
import {useServices} from './useServices';

export function useLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (payload: LiveEvents[Name]) => void,
): void {
  const {socket} = useServices();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: LiveEvents[Name]): void => handleEvent(payload);
    socket.on<string>(name, listener);
    return () => {
      socket.off<string>(name, listener);
    };
  }, [socket, name]);
}
