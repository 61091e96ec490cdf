import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kushalam/domain/contract/route';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {buildQueryOptions, type ApiQueryOptions} from '../api/queries';
import {useServices} from './useServices';

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: ApiQueryOptions,
): UseQueryResult<RouteOutput<R>> {
  const {client} = useServices();
  return useQuery(buildQueryOptions(client, route, input, options));
}
