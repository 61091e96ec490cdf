import {
  medicationRoutes,
  type Dose,
} from '@kushalam/domain/contract/medications';
import {
  applyUnsentLogs,
  replaceDoseLog,
} from '@kushalam/domain/medications/doseLogs';
import {listDayDoses} from '@kushalam/domain/medications/doses';
import {addDays, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {useApiQuery} from '../useApiQuery';
import {useNow} from '../useNow';
import {useUnsentLogs} from './useDoseLogs';
import {
  MEDICATION_EVENTS,
  useMedications,
  type ListQuery,
} from './useMedications';

/** Returns a day's doses, including unsent logs. From yesterday on they need no network. */
export function useDoses(memberId: string, date: PlainDate): ListQuery<Dose> {
  const isHistory = date < addDays(toIndiaDate(useNow()), -1);
  const unsentLogs = useUnsentLogs();
  const recent = useMedications(memberId);
  const history = useApiQuery(
    medicationRoutes.listDoses,
    {query: {memberId, date}},
    {events: MEDICATION_EVENTS, enabled: isHistory, persist: false},
  );
  const medications = (recent.data ?? [])
    .map(item => (history.data?.items ?? []).reduce(replaceDoseLog, item))
    .map(item => applyUnsentLogs(item, unsentLogs));
  const {data, error, isFetching, dataUpdatedAt, refetch} = isHistory
    ? history
    : recent;
  return {
    data: data && listDayDoses(medications, date),
    error,
    isFetching,
    dataUpdatedAt,
    refetch,
  };
}
