import {
  medicationRoutes,
  type Adherence,
  type Medication,
} from '@kushalam/domain/contract/medications';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import {isCurrent} from '@kushalam/domain/medications/schedule';
import {toIndiaDate} from '@kushalam/domain/time';
import type {UseQueryResult} from '@tanstack/react-query';
import {hasExpiringCache} from '../../api/cachePolicy';
import {useApiQuery} from '../useApiQuery';
import {useIsFamilyAccount} from '../useIsFamilyAccount';
import {useMember} from '../useMembers';
import {useNow} from '../useNow';

// Many components read the list, and live events keep it current.
const STALE_TIME_MS = 30_000;

export const MEDICATION_EVENTS = [
  'medication.changed',
  'member.changed',
] as const;

/** Returns the whole family's medications with their recent logs: all that doses and reminders need offline. */
export function useFamilyMedications(): UseQueryResult<{items: Medication[]}> {
  return useApiQuery(
    medicationRoutes.listMedications,
    {query: {}},
    {
      events: MEDICATION_EVENTS,
      enabled: useIsFamilyAccount(),
      staleTime: STALE_TIME_MS,
    },
  );
}

export type ListQuery<Item> = Pick<
  UseQueryResult,
  'error' | 'isFetching' | 'dataUpdatedAt' | 'refetch'
> & {data: Item[] | undefined};

/** Another adult's cached medications lapse, so their empty list counts as data only if the server confirms it. */
export function useMedications(memberId: string): ListQuery<Medication> {
  const {data, error, isFetching, isFetchedAfterMount, dataUpdatedAt, refetch} =
    useFamilyMedications();
  const member = useMember(memberId);
  const items = data?.items.filter(item => item.memberId === memberId);
  const isConfirmed = !error && (isFetchedAfterMount || !isFetching);
  const mayHaveLapsed =
    member && hasExpiringCache(member) && items?.length === 0;
  return {
    data: mayHaveLapsed && !isConfirmed ? undefined : items,
    error,
    isFetching,
    dataUpdatedAt,
    refetch,
  };
}

export function useCurrentMedications(
  memberId: string,
): Medication[] | undefined {
  const today = toIndiaDate(useNow());
  return useFamilyMedications().data?.items.filter(
    item => item.memberId === memberId && isCurrent(item, today),
  );
}

export function usePrescribedMedications(
  recordId: string,
  isPrescription: boolean,
): UseQueryResult<
  RouteOutput<typeof medicationRoutes.listPrescribedMedications>
> {
  return useApiQuery(
    medicationRoutes.listPrescribedMedications,
    {params: {id: recordId}},
    {events: MEDICATION_EVENTS, enabled: isPrescription},
  );
}

export function useAdherence(memberId: string): Adherence | undefined {
  const medications = useMedications(memberId).data ?? [];
  const {data} = useApiQuery(
    medicationRoutes.getAdherence,
    {params: {id: memberId}},
    {events: MEDICATION_EVENTS},
  );
  return medications.length > 0 ? data : undefined;
}
