import type {LiveEventName} from '@kushalam/domain/contract/events';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kushalam/domain/contract/route';
import {
  keepPreviousData,
  QueryClient,
  type QueryFilters,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {isRetryable} from '../utils/apiError';
import type {ApiClient, RequestInput} from './client';

const ERROR_REFETCH_INTERVAL_MS = 5000;

export type ApiQueryKey = readonly [
  path: string,
  input: RequestInput,
  scope: {memberId?: string; isPaged?: true},
];

interface ApiQueryMeta extends Record<string, unknown> {
  events?: readonly LiveEventName[];
  persist?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ApiQueryMeta;
  }
}

export interface ApiQueryOptions {
  /** The live events after which the query is refetched. */
  events?: readonly LiveEventName[];
  /** Whose data this is, when neither the input nor the response has a `memberId`. */
  memberId?: string;
  enabled?: boolean;
  /** False keeps the response off the disk. */
  persist?: boolean;
  keepPreviousData?: boolean;
  refetchInterval?: number | false;
  /** Repeats a failed request until it succeeds, for data that has no error state to retry from. */
  refetchOnError?: boolean;
  staleTime?: number;
}

interface SharedQueryOptions {
  meta: ApiQueryMeta;
  enabled: boolean;
  gcTime: number;
  staleTime: number;
  refetchInterval: (query: {state: {error: Error | null}}) => number | false;
  placeholderData?: typeof keepPreviousData;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default mode pauses offline and resumes later, which would queue a payment.
      mutations: {networkMode: 'always', gcTime: 0},
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });
}

export function buildQueryKey<R extends Route>(
  route: R,
  input: RouteInput<R>,
  scope: ApiQueryKey[2] = {},
): ApiQueryKey {
  return [route.path, input as RequestInput, scope];
}

export function buildSharedOptions({
  events,
  persist = true,
  enabled = true,
  staleTime = 0,
  refetchInterval = false,
  refetchOnError = false,
  ...options
}: ApiQueryOptions): SharedQueryOptions {
  return {
    meta: {events, persist},
    enabled,
    staleTime,
    gcTime: persist ? Infinity : 0,
    refetchInterval: ({state}) =>
      refetchOnError && isRetryable(state.error)
        ? ERROR_REFETCH_INTERVAL_MS
        : refetchInterval,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
  };
}

export function buildQueryOptions<R extends Route>(
  client: ApiClient,
  route: R,
  input: RouteInput<R>,
  options: ApiQueryOptions = {},
): UseQueryOptions<RouteOutput<R>> {
  return {
    ...buildSharedOptions(options),
    queryKey: buildQueryKey(route, input, {memberId: options.memberId}),
    queryFn: ({signal}) => client.request(route, input, {signal}),
  };
}

/**
 * Marks the matching queries stale and refetches the active ones. Requests in flight
 * are cancelled first, because their responses may predate the change.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries({
    ...filters,
    type: 'active',
    predicate: query =>
      query.state.data === undefined && (filters?.predicate?.(query) ?? true),
  });
  await queryClient.invalidateQueries(filters);
}

export function refreshEventQueries(
  queryClient: QueryClient,
  name: LiveEventName,
): Promise<void> {
  return refreshQueries(queryClient, {
    predicate: query => query.meta?.events?.includes(name) ?? false,
  });
}
