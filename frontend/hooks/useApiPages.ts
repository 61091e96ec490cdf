import type {Page} from '@kushalam/domain/contract/page';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kushalam/domain/contract/route';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {RequestInput} from '../api/client';
import {
  buildQueryKey,
  buildSharedOptions,
  type ApiQueryOptions,
} from '../api/queries';
import {useServices} from './useServices';

export type PagesResult<P extends Page<unknown>> = UseInfiniteQueryResult<
  InfiniteData<P>
> & {items: P['items']};

type RoutePage<R extends Route> = Extract<RouteOutput<R>, Page<unknown>>;

/** Queries a cursor-paged list. `items` holds the items of every loaded page. */
export function useApiPages<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ApiQueryOptions = {},
): PagesResult<RoutePage<R>> {
  const {client} = useServices();
  const result = useInfiniteQuery({
    ...buildSharedOptions(options),
    queryKey: buildQueryKey(route, input, {
      memberId: options.memberId,
      isPaged: true,
    }),
    queryFn: ({pageParam: cursor, signal}) =>
      client.request(
        route,
        {...input, query: {...(input as RequestInput).query, cursor}},
        {signal},
      ) as Promise<RoutePage<R>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const {data} = result;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  return {...result, items};
}
