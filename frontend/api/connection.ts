import {createStore, type StoreApi} from 'zustand';

export interface ConnectionState {
  /** False from a failed connection until the next response. */
  isServerReachable: boolean;
}
export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({isServerReachable: true}));
}
