import {
  ALERTING_ROLES,
  criticalResultRoutes,
  type LabCriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import {useApiQuery} from '../useApiQuery';
import {useUser} from '../useSession';

/** The provider's critical results that nobody has confirmed, or all those of one booking. */
export function useRaisedCriticalResults(
  bookingId?: string,
): LabCriticalResult[] {
  const user = useUser();
  const {data} = useApiQuery(
    criticalResultRoutes.listLabCriticalResults,
    {query: {bookingId}},
    {
      events: ['critical.changed'],
      refetchOnError: true,
      enabled: ALERTING_ROLES.some(role => role === user?.role),
    },
  );
  return data?.items ?? [];
}
