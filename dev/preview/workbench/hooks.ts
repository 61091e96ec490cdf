import type {WorkbenchState} from '@kushalam/dev-server/workbench/state';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {syncClock} from '../shared/clockSync';
import {devApi} from '../shared/devApi';
import {clockOffsetMs, type Setting} from '../shared/settings';

export const POLL_INTERVAL_MS = 1000;

export function useSetting<Value>(setting: Setting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}

export function useDevTime(): Date {
  const offsetMs = useSetting(clockOffsetMs);
  const [realTimeMs, setRealTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setRealTimeMs(Date.now()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return new Date(realTimeMs + offsetMs);
}

export function useWorkbenchState(): UseQueryResult<WorkbenchState> {
  return useQuery({
    queryKey: ['workbench'],
    queryFn: async () => (await devApi.get<WorkbenchState>('/workbench')).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Posts to the dev server's control at `path`, then refreshes the page's data. */
export function useControl<Body = void>(
  path: string,
): UseMutationResult<unknown, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => devApi.post(path, body ?? {}),
    onSettled: () =>
      Promise.all([syncClock(), queryClient.invalidateQueries()]),
  });
}
