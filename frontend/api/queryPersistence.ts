import {DAY_MINUTES, MINUTE_MS} from '@kushalam/domain/time';
import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import type {Query, QueryClient} from '@tanstack/react-query';
import type {KeyValueStore} from '../device/Device';
import type {FetchTimes} from './fetchTimes';

const KEY_PREFIX = 'query';
const MAX_AGE_MS = 365 * DAY_MINUTES * MINUTE_MS;

/** Increment when a response changes so that the app cannot draw a stored one. */
const CACHE_VERSION = '1';

async function listQueryKeys(store: KeyValueStore): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter(key => key.startsWith(`${KEY_PREFIX}-`));
}

export function reportStorageError(error: unknown): void {
  console.warn('Offline cache operation failed', error);
}

export async function removeStoredQueries(store: KeyValueStore): Promise<void> {
  const keys = await listQueryKeys(store);
  await Promise.all(keys.map(key => store.removeItem(key)));
}

/**
 * Restores every stored query, then mirrors the cache to `store`, one value per query:
 * data that leaves the memory also leaves the disk.
 */
export async function persistQueries(
  queryClient: QueryClient,
  store: KeyValueStore,
  {serialize, deserialize}: FetchTimes,
): Promise<void> {
  const persister = experimental_createQueryPersister({
    prefix: KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    serialize,
    deserialize,
    storage: {
      getItem: store.getItem,
      setItem: store.setItem,
      removeItem: store.removeItem,
      entries: async () =>
        Promise.all(
          (await listQueryKeys(store)).map(
            async (key): Promise<[string, string]> => [
              key,
              // The persister removes an entry that it cannot parse.
              (await store.getItem(key).catch(() => null)) ?? '',
            ],
          ),
        ),
    },
  });
  await persister.restoreQueries(queryClient);

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(event => {
    const isDataChange =
      event.type === 'updated' &&
      (event.action.type === 'success' || event.action.type === 'setState');
    if (event.type !== 'removed' && !isDataChange) {
      return;
    }
    const query = event.query as Query;
    if (query.meta?.persist === false) {
      return;
    }
    const hasData =
      queryCache.get(query.queryHash) === query &&
      query.state.data !== undefined;
    (hasData
      ? persister.persistQuery(query)
      : store.removeItem(`${KEY_PREFIX}-${query.queryHash}`)
    ).catch(reportStorageError);
  });
}
