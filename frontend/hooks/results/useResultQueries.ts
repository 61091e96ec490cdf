import {
  criticalResultRoutes,
  type CriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import {homeCareRoutes} from '@kushalam/domain/contract/homeCare';
import {
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import {
  resultRoutes,
  type LatestResult,
} from '@kushalam/domain/contract/results';
import type {RouteOutput} from '@kushalam/domain/contract/route';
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

export function useNewestReport(memberId: string): HealthRecord | null {
  const {data} = useApiQuery(
    recordRoutes.getNewestReport,
    {params: {id: memberId}},
    {events: ['record.changed']},
  );
  return data?.record ?? null;
}

export function useLatestBloodPressure(
  memberId: string,
): RouteOutput<typeof homeCareRoutes.getLatestBloodPressure>['vitals'] {
  const {data} = useApiQuery(
    homeCareRoutes.getLatestBloodPressure,
    {params: {id: memberId}},
    {events: ['booking.status']},
  );
  return data?.vitals ?? null;
}

/** The family's critical results that the user has yet to acknowledge. */
export function useOpenCriticalResults(): CriticalResult[] {
  const {data} = useApiQuery(
    criticalResultRoutes.listCriticalResults,
    {},
    {
      events: ['critical.changed', 'record.changed', 'member.changed'],
      refetchOnError: true,
    },
  );
  return data?.items ?? [];
}
