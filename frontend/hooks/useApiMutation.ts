import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kushalam/domain/contract/route';
import {
  hashKey,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {refreshQueries} from '../api/queries';
import {useDevice} from '../device/DeviceContext';
import {getProblem, isRetryable} from '../utils/apiError';
import {useServices} from './useServices';

/** The statuses which mean that the screen acted on stale data. */
const STALE_STATUSES = [404, 409];

interface ApiMutationOptions<R extends Route> {
  /** Runs before the queries are refetched. */
  onSuccess?: (data: RouteOutput<R>, input: RouteInput<R>) => unknown;
  /** The routes whose queries are refetched. The default is every route. */
  invalidates?: readonly Route[];
}

export function useApiMutation<R extends Route>(
  route: R,
  {onSuccess, invalidates}: ApiMutationOptions<R> = {},
): UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> {
  const {client, queryClient} = useServices();
  const {createUuid} = useDevice();
  // By input hash. A key is kept until the outcome is known, so a retry cannot act twice.
  const idempotencyKeys = useRef(new Map<string, string>());

  async function sendIdempotent(input: RouteInput<R>): Promise<RouteOutput<R>> {
    const inputHash = hashKey([input]);
    const idempotencyKey =
      idempotencyKeys.current.get(inputHash) ?? createUuid();
    idempotencyKeys.current.set(inputHash, idempotencyKey);
    try {
      const data = await client.request(route, input, {idempotencyKey});
      idempotencyKeys.current.delete(inputHash);
      return data;
    } catch (error) {
      if (!isRetryable(error)) {
        idempotencyKeys.current.delete(inputHash);
      }
      throw error;
    }
  }

  function refreshAffected(): Promise<void> {
    return refreshQueries(queryClient, {
      predicate: ({queryKey}) =>
        invalidates?.some(({path}) => path === queryKey[0]) ?? true,
    });
  }

  return useMutation({
    mutationFn: (input: RouteInput<R>) =>
      route.idempotent ? sendIdempotent(input) : client.request(route, input),
    async onSuccess(data, input) {
      await onSuccess?.(data, input);
      await refreshAffected();
    },
    async onError(error) {
      if (STALE_STATUSES.includes(getProblem(error)?.status ?? 0)) {
        await refreshAffected();
      }
    },
  });
}
