import {MINUTE_MS} from '@kushalam/domain/time';
import {AppState} from 'react-native';
import type {Device, Unsubscribe} from '../device/Device';
import {refreshEventQueries, refreshQueries} from './queries';
import {reportStorageError} from './queryPersistence';
import type {LiveEventListener, Services} from './services';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps the socket connected while the phone is online. */
function maintainSocket(
  {socket, client}: Services,
  {network}: Device,
): Unsubscribe {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function connect(): void {
    if (!isStopped && network.isOnline()) {
      socket.connect();
    }
  }

  // socket.io retries a failed transport itself, but not a refusal or a disconnect by the server.
  function scheduleReconnect(reason: Error | string): void {
    if (socket.active) {
      return;
    }
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      if (typeof reason !== 'string' && reason.message === 'unauthenticated') {
        client.refreshTokens().then(connect, connect);
      } else {
        connect();
      }
    }, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function resetDelay(): void {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  }

  socket.on('connect', resetDelay);
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);
  const unsubscribe = network.subscribe(isOnline =>
    isOnline ? connect() : socket.disconnect(),
  );
  connect();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(reconnectTimer);
    socket.off('connect', resetDelay);
    socket.off('connect_error', scheduleReconnect);
    socket.off('disconnect', scheduleReconnect);
    socket.disconnect();
  };
}

/** Keeps a signed-in user's queries current: on each live event, and after any gap in events. */
export function startLiveUpdates(
  services: Services,
  device: Device,
): Unsubscribe {
  const {socket, queryClient, cachePolicy, connectionStore} = services;

  function refreshAll(): void {
    void refreshQueries(queryClient);
  }

  function evictExpired(): void {
    cachePolicy.evictExpiredMembers().catch(reportStorageError);
  }

  const refreshSubscribers: LiveEventListener = name => {
    void refreshEventQueries(queryClient, name);
  };

  socket.on('connect', refreshAll);
  socket.onAny(refreshSubscribers);
  const expiryTimer = setInterval(evictExpired, MINUTE_MS);
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      evictExpired();
      refreshAll();
    }
  });
  const subscriptions = [
    maintainSocket(services, device),
    device.clock.subscribe(evictExpired),
    // These two also cover a network that blocks WebSockets.
    device.network.subscribe(isOnline => isOnline && refreshAll()),
    connectionStore.subscribe((state, previous) => {
      if (state.isServerReachable && !previous.isServerReachable) {
        void queryClient.refetchQueries({
          type: 'active',
          fetchStatus: 'idle',
          predicate: query => query.state.status === 'error',
        });
      }
    }),
  ];

  return () => {
    socket.off('connect', refreshAll);
    socket.offAny(refreshSubscribers);
    clearInterval(expiryTimer);
    appState.remove();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
