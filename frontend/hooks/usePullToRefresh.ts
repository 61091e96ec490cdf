import {useState} from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for `RefreshControl`. It spins for a pull only, not for a background refetch. */
export function usePullToRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
