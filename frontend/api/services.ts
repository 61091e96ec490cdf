import type {LiveEvents} from '@kushalam/domain/contract/events';
import type {QueryClient} from '@tanstack/react-query';
import {io, type Socket} from 'socket.io-client';
import type {Device} from '../device/Device';
import {restoreLanguage} from '../locales';
import {createCachePolicy, type CachePolicy} from './cachePolicy';
import {createApiClient, type ApiClient} from './client';
import {createConnectionStore, type ConnectionStore} from './connection';
import {createDoseLogQueue, type DoseLogQueue} from './doseLogQueue';
import {createEasyHomeStore, type EasyHomeStore} from './easyHomeStore';
import {trackFetchTimes, type FetchTimes} from './fetchTimes';
import {createQueryClient} from './queries';
import {persistQueries, reportStorageError} from './queryPersistence';
import {
  createReminderScheduler,
  type ApplyReminderPlan,
} from './reminderScheduler';
import {createSessionStore, type SessionStore} from './session';
import {
  createSocketRequestSender,
  type SendSocketRequest,
} from './socketRequests';

export type LiveEventListener = <Name extends keyof LiveEvents>(
  name: Name,
  payload: LiveEvents[Name],
) => void;

export interface Services {
  client: ApiClient;
  queryClient: QueryClient;
  fetchTimes: FetchTimes;
  socket: Socket;
  sendSocketRequest: SendSocketRequest;
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
  cachePolicy: CachePolicy;
  doseLogQueue: DoseLogQueue;
  easyHomeStore: EasyHomeStore;
  applyReminderPlan: ApplyReminderPlan;
}

/** Restores the language, the session and the offline cache. Makes no request. */
export async function createServices(
  device: Device,
  apiUrl: string,
): Promise<Services> {
  const queryClient = createQueryClient();
  const fetchTimes = trackFetchTimes(queryClient, device.clock);
  const [sessionStore, easyHomeStore] = await Promise.all([
    createSessionStore(device),
    createEasyHomeStore(device.keyValueStore),
    restoreLanguage(device),
    persistQueries(queryClient, device.keyValueStore, fetchTimes),
  ]);
  // Created after the restore, which must not count as the server confirming consent.
  const cachePolicy = await createCachePolicy(queryClient, device);
  await (sessionStore.getState().session
    ? cachePolicy.evictExpiredMembers()
    : cachePolicy.clearCache());

  sessionStore.subscribe(({session}, {session: previous}) => {
    const hasLostAccess = session
      ? previous?.user.verification === 'verified' &&
        session.user.verification !== 'verified'
      : previous !== null;
    if (hasLostAccess) {
      cachePolicy.clearCache().catch(reportStorageError);
    }
  });

  const connectionStore = createConnectionStore();
  const client = createApiClient({
    apiUrl,
    device,
    sessionStore,
    connectionStore,
  });
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: 15_000,
    auth: send => send({token: sessionStore.getState().session?.token}),
  });
  return {
    queryClient,
    fetchTimes,
    sessionStore,
    connectionStore,
    cachePolicy,
    client,
    easyHomeStore,
    doseLogQueue: await createDoseLogQueue({
      device,
      client,
      queryClient,
      sessionStore,
    }),
    applyReminderPlan: createReminderScheduler(device.reminders),
    socket,
    sendSocketRequest: createSocketRequestSender(socket),
  };
}
