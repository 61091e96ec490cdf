import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {CallClient, CallState} from '../../device/calls';
import {useDevice} from '../../device/DeviceContext';
import {useIsSocketConnected} from '../useIsSocketConnected';
import {useLiveEvent} from '../useLiveEvent';
import {useServices} from '../useServices';

export interface Call {
  client: CallClient;
  state: CallState;
}

const CONNECT_TIMEOUT_MS = 15_000;

/** Stays false while an online phone's socket is still connecting, as after a launch, up to a timeout. */
function useCanJoin(isConnected: boolean): boolean {
  const {network} = useDevice();
  const [canJoin, setCanJoin] = useState(!network.isOnline());
  if (isConnected && !canJoin) {
    setCanJoin(true);
  }
  useEffect(() => {
    const timer = setTimeout(() => setCanJoin(true), CONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return canJoin;
}

/** Stays in a booking's call while the component is mounted. */
export function useCall(bookingId: string): Call {
  const {createCallClient} = useDevice();
  const {sendSocketRequest} = useServices();
  const isConnected = useIsSocketConnected();
  const canJoin = useCanJoin(isConnected);
  const [client] = useState(() =>
    createCallClient({bookingId, sendRequest: sendSocketRequest}),
  );

  useEffect(() => {
    if (canJoin) {
      client.joinCall();
    }
  }, [client, canJoin]);
  useEffect(() => client.leaveCall, [client]);
  useEffect(() => {
    if (isConnected) {
      client.syncCall();
    }
  }, [client, isConnected]);
  useLiveEvent('call.signal', client.receiveSignal);
  useLiveEvent('call.changed', client.syncCall);

  return {client, state: useStore(client.store)};
}
