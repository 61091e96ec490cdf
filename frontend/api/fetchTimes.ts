import type {PersistedQuery} from '@tanstack/query-persist-client-core';
import type {QueryClient} from '@tanstack/react-query';
import type {Clock} from '../device/Device';

/** When each query's data arrived by the injected clock. react-query's own stamp is system time. */
export interface FetchTimes {
  getFetchTime: (dataUpdatedAt: number) => Date;
  serialize: (query: PersistedQuery) => string;
  deserialize: (json: string) => PersistedQuery;
}

export function trackFetchTimes(
  queryClient: QueryClient,
  clock: Clock,
): FetchTimes {
  const queryCache = queryClient.getQueryCache();
  const timesByHash = new Map<string, number | undefined>();
  queryCache.subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      !event.action.manual
    ) {
      timesByHash.set(event.query.queryHash, clock.now().getTime());
    }
  });

  return {
    getFetchTime(dataUpdatedAt) {
      const query = queryCache
        .getAll()
        .find(({state}) => state.dataUpdatedAt === dataUpdatedAt);
      return new Date(
        (query && timesByHash.get(query.queryHash)) ?? dataUpdatedAt,
      );
    },
    serialize: query =>
      JSON.stringify({...query, fetchedAt: timesByHash.get(query.queryHash)}),
    deserialize(json) {
      const query = JSON.parse(json) as PersistedQuery & {fetchedAt?: number};
      timesByHash.set(query.queryHash, query.fetchedAt);
      return query;
    },
  };
}
