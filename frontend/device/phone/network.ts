import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import {createStore} from 'zustand/vanilla';
import type {Network} from '../Device';
import {subscribeToForeground} from './foreground';

export function createNetwork(): Network {
  // An unknown state counts as online, so that requests are attempted.
  const isOnline = createStore<boolean>(() => true);
  const updateState = ({isConnected}: NetworkState): void =>
    isOnline.setState(isConnected ?? true);
  const refreshState = (): void => {
    getNetworkStateAsync().then(updateState, () => updateState({}));
  };

  addNetworkStateListener(updateState);
  // A suspended app receives no network events.
  subscribeToForeground(refreshState);
  refreshState();

  return {isOnline: isOnline.getState, subscribe: isOnline.subscribe};
}
