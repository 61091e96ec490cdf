import type {Query, QueryClient} from '@tanstack/react-query';
import {ApiError} from '../utils/apiError';
import type {ApiQueryKey} from './queries';

/** The fields by which a cached response is attributed to a member. */
export interface CachedData {
  id?: string;
  memberId?: string | null;
  items?: CachedData[];
  pages?: CachedData[];
}

export function getCachedData(query: Query): CachedData | undefined {
  return query.state.data as CachedData | undefined;
}

function getMemberId(query: Query): unknown {
  const [path, input, scope] = query.queryKey as Partial<ApiQueryKey>;
  return (
    scope?.memberId ??
    input?.query?.memberId ??
    input?.params?.[path?.startsWith('/members/:id') ? 'id' : 'memberId'] ??
    getCachedData(query)?.memberId
  );
}

/** Replaces a query's data with `error`. Removing the query would leave a mounted screen unchanged. */
export function evictQuery(query: Query, error: Error): void {
  query.setState({data: undefined, dataUpdatedAt: 0, status: 'error', error});
}

type ItemPredicate = (item: CachedData) => boolean;

function hasItem(data: CachedData, isEvicted: ItemPredicate): boolean {
  return (data.pages ?? [data]).some(page => page.items?.some(isEvicted));
}

function omitItems(data: CachedData, isEvicted: ItemPredicate): CachedData {
  return data.pages
    ? {...data, pages: data.pages.map(page => omitItems(page, isEvicted))}
    : {...data, items: data.items?.filter(item => !isEvicted(item))};
}

/** Removes the matching items from every cached list. */
export function evictListItems(
  queryClient: QueryClient,
  isEvicted: ItemPredicate,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = getCachedData(query);
    if (data && hasItem(data, isEvicted)) {
      query.setState({data: omitItems(data, isEvicted)});
    }
  }
}

/** Drops a member's queries, and their items in family-wide lists. */
export function evictMemberQueries(
  queryClient: QueryClient,
  memberId: string,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (getMemberId(query) === memberId) {
      evictQuery(
        query,
        new ApiError({status: 404, code: 'not_found', title: ''}),
      );
    }
  }
  evictListItems(queryClient, item => item.memberId === memberId);
}
