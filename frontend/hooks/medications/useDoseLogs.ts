import type {Dose, DoseLogInput} from '@kushalam/domain/contract/medications';
import type {PersonLog} from '@kushalam/domain/medications/doseLogs';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDevice} from '../../device/DeviceContext';
import {showToast} from '../../utils/toast';
import {useIsOffline} from '../useIsOffline';
import {useServices} from '../useServices';
import {useUser} from '../useSession';

const RETRY_INTERVAL_MS = 15_000;

export function useUnsentLogs(): PersonLog[] {
  const user = useUser();
  const logs = useStore(useServices().doseLogQueue, state => state.logs);
  return useMemo(
    () =>
      logs.flatMap(log =>
        log.userId === user?.id ? {...log, loggedByName: user.name} : [],
      ),
    [logs, user],
  );
}

/** Returns a function that logs doses through the queue, online or not. A null state undoes. */
export function useLogDoses(): (
  doses: Dose[],
  state: DoseLogInput['state'],
) => void {
  const {t} = useTranslation();
  const {clock, createUuid, haptics} = useDevice();
  const {doseLogQueue} = useServices();
  const user = useUser();

  return (doses, state) => {
    if (!user) {
      return;
    }
    const now = clock.now().toISOString();
    const writes = doses.map(({id, medicationId, scheduledAt, loggedAt}) =>
      doseLogQueue.getState().enqueueLog(user.id, {
        medicationId,
        scheduledAt,
        state,
        logId: state ? createUuid() : (id ?? undefined),
        // A slow clock must not make a correction look older than the log that it corrects.
        loggedAt: loggedAt && loggedAt > now ? loggedAt : now,
      }),
    );
    Promise.all(writes).then(
      () => haptics.playFeedback(state === 'taken' ? 'success' : 'selection'),
      () => showToast({title: t('medications.dose.notSaved')}),
    );
  };
}

/** Sends queued logs whenever the server can be reached. */
export function useDoseLogSync(): void {
  const {t} = useTranslation();
  const {doseLogQueue} = useServices();
  const logs = useUnsentLogs();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || logs.length === 0) {
      return;
    }
    function sendLogs(): void {
      doseLogQueue
        .getState()
        .sendLogs(() => showToast({title: t('medications.dose.refused')}))
        .catch(() => {
          // The logs stay queued for the next interval.
        });
    }
    sendLogs();
    const timer = setInterval(sendLogs, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [doseLogQueue, isOffline, logs, t]);
}
