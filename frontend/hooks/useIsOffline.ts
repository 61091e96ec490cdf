import {useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useDevice} from '../device/DeviceContext';
import {useServices} from './useServices';

/** True when the phone has no network or the server cannot be reached. */
export function useIsOffline(): boolean {
  const {network} = useDevice();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const isServerReachable = useStore(
    useServices().connectionStore,
    state => state.isServerReachable,
  );
  return !isOnline || !isServerReachable;
}
