import {
  medicationRoutes,
  type Adherence,
  type Medication,
} from '@kushalam/domain/contract/medications';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import {isCurrent} from '@kushalam/domain/medications/schedule';
import {toIndiaDate} from '@kushalam/domain/time';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';
import {useIsFamilyAccount} from '../useIsFamilyAccount';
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

export function useMedications(memberId: string): Medication[] {
  const {data} = useFamilyMedications();
  return data?.items.filter(item => item.memberId === memberId) ?? [];
}

export function useCurrentMedications(memberId: string): Medication[] {
  const today = toIndiaDate(useNow());
  return useMedications(memberId).filter(item => isCurrent(item, today));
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
  const hasMedications = useMedications(memberId).length > 0;
  const {data} = useApiQuery(
    medicationRoutes.getAdherence,
    {params: {id: memberId}},
    {events: MEDICATION_EVENTS},
  );
  return hasMedications ? data : undefined;
}
