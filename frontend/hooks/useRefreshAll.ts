import {refreshQueries} from '../api/queries';
import {useServices} from './useServices';

/** For pull to refresh on a screen whose sections each have their own query. */
export function useRefreshAll(): () => Promise<void> {
  const {queryClient} = useServices();
  return () => refreshQueries(queryClient);
}
