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
import {replaceFirstPage, type ListPage} from '../api/replaceFirstPage';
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
  const {client, queryClient} = useServices();
  const queryKey = buildQueryKey(route, input, {
    memberId: options.memberId,
    isPaged: true,
  });

  async function fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<RoutePage<R>> {
    const page = await client.request(
      route,
      {...input, query: {...(input as RequestInput).query, cursor}},
      {signal},
    );
    // A refetch asks for every loaded page in turn. New items show after the first.
    const cached = queryClient.getQueryData<InfiniteData<ListPage>>(queryKey);
    if (!cursor && !signal.aborted && cached && cached.pages.length > 1) {
      queryClient.setQueryData(queryKey, {
        ...cached,
        pages: replaceFirstPage(cached.pages, page as ListPage),
      });
    }
    return page as RoutePage<R>;
  }

  const result = useInfiniteQuery({
    ...buildSharedOptions(options),
    queryKey,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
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
