import {
  criticalResultRoutes,
  type CriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import {
  resultRoutes,
  type LatestResult,
} from '@kushalam/domain/contract/results';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useLatestResults(
  memberId: string,
): UseQueryResult<{items: LatestResult[]}> {
  return useApiQuery(
    resultRoutes.listLatestResults,
    {query: {memberId}},
    {events: ['record.changed']},
  );
}

/** The family's critical results that nobody has acknowledged. */
export function useOpenCriticalResults(): CriticalResult[] {
  const {data} = useApiQuery(
    criticalResultRoutes.listCriticalResults,
    {},
    {events: ['critical.changed', 'record.changed', 'member.changed']},
  );
  return data?.items ?? [];
}
