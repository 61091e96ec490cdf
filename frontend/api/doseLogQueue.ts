import {
  medicationRoutes,
  type Dose,
  type DoseLogInput,
  type Medication,
} from '@kushalam/domain/contract/medications';
import {replaceDoseLog} from '@kushalam/domain/medications/doseLogs';
import {getDoseKey} from '@kushalam/domain/medications/doses';
import type {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand';
import type {Device} from '../device/Device';
import {hasErrorCode} from '../utils/apiError';
import type {ApiClient} from './client';
import {
  loadUnsentLogs,
  removeUnsentLog,
  saveUnsentLog,
  type UnsentDoseLog,
} from './doseLogStorage';
import {refreshEventQueries} from './queries';
import type {SessionStore} from './session';

export interface DoseLogQueueState {
  /** Every account's logs, oldest first. */
  logs: UnsentDoseLog[];
  /** Resolves once the log is on disk. */
  enqueueLog: (
    userId: string,
    input: DoseLogInput & {loggedAt: string},
  ) => Promise<void>;
  /** Sends the signed-in account's logs in order. Rejects, keeping the rest, at a temporary failure. */
  sendLogs: (onRefusal: () => void) => Promise<void>;
}
export type DoseLogQueue = StoreApi<DoseLogQueueState>;

interface DoseLogQueueOptions {
  device: Device;
  client: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/** Keeps a sent log on the screen even if the network fails before the next refetch. */
function cacheDose(queryClient: QueryClient, dose: Dose): void {
  queryClient.setQueriesData<{items: Medication[]}>(
    {queryKey: [medicationRoutes.listMedications.path]},
    data => data && {items: data.items.map(item => replaceDoseLog(item, dose))},
  );
  queryClient.setQueriesData<{items: Dose[]}>(
    {queryKey: [medicationRoutes.listDoses.path]},
    data =>
      data && {
        items: data.items.map(item =>
          getDoseKey(item) === getDoseKey(dose) ? dose : item,
        ),
      },
  );
}

export async function createDoseLogQueue({
  device: {keyValueStore, createUuid},
  client,
  queryClient,
  sessionStore,
}: DoseLogQueueOptions): Promise<DoseLogQueue> {
  const storedLogs = await loadUnsentLogs(keyValueStore);
  let lastSequence = storedLogs.at(-1)?.sequence ?? 0;
  let isSending = false;

  async function sendLog(
    {id, medicationId, scheduledAt, state, loggedAt, logId}: UnsentDoseLog,
    onRefusal: () => void,
  ): Promise<void> {
    try {
      const dose = await client.request(
        medicationRoutes.logDose,
        {body: {medicationId, scheduledAt, state, loggedAt, logId}},
        {idempotencyKey: id},
      );
      cacheDose(queryClient, dose);
    } catch (error) {
      if (
        !hasErrorCode(error, 'invalid_input') &&
        !hasErrorCode(error, 'not_found')
      ) {
        throw error;
      }
      onRefusal();
    }
    void refreshEventQueries(queryClient, 'medication.changed');
  }

  function findNextLog(logs: UnsentDoseLog[]): UnsentDoseLog | undefined {
    const userId = sessionStore.getState().session?.user.id;
    return logs.find(log => log.userId === userId);
  }

  async function removeLog(id: string): Promise<void> {
    queue.setState(({logs}) => ({logs: logs.filter(log => log.id !== id)}));
    await removeUnsentLog(keyValueStore, id);
  }

  const queue = createStore<DoseLogQueueState>((set, get) => ({
    logs: storedLogs,
    async enqueueLog(userId, input) {
      const log = {
        ...input,
        id: createUuid(),
        userId,
        sequence: ++lastSequence,
      };
      await saveUnsentLog(keyValueStore, log);
      const undoneLog = get().logs.find(
        ({state, logId}) => state && logId && logId === log.logId,
      );
      set({logs: [...get().logs, log]});
      // Sending it could replace another person's log. The undo stays, in case an attempt arrived.
      if (undoneLog) {
        await removeLog(undoneLog.id);
      }
    },
    async sendLogs(onRefusal) {
      if (isSending) {
        return;
      }
      isSending = true;
      try {
        for (
          let log = findNextLog(get().logs);
          log;
          log = findNextLog(get().logs)
        ) {
          await sendLog(log, onRefusal);
          await removeLog(log.id);
        }
      } finally {
        isSending = false;
      }
    },
  }));
  return queue;
}
