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

/** Stays in a booking's call while the component is mounted. */
export function useCall(bookingId: string): Call {
  const {createCallClient} = useDevice();
  const {sendSocketRequest} = useServices();
  const isConnected = useIsSocketConnected();
  const [client] = useState(() =>
    createCallClient({bookingId, sendRequest: sendSocketRequest}),
  );

  useEffect(() => {
    client.joinCall();
    return client.leaveCall;
  }, [client]);
  useEffect(() => {
    if (isConnected) {
      client.syncCall();
    }
  }, [client, isConnected]);
  useLiveEvent('call.signal', client.receiveSignal);
  useLiveEvent('call.changed', client.syncCall);

  return {client, state: useStore(client.store)};
}
