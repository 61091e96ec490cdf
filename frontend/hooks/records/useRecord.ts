import {
  recordRoutes,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {refreshQueries} from '../../api/queries';
import {useApiQuery} from '../useApiQuery';
import {useServices} from '../useServices';

const PATHS_WITH_UNREAD_MARKS: unknown[] = [
  recordRoutes.listRecords.path,
  recordRoutes.getNewestReport.path,
];

/** Opens a record. The request marks it as read, so a covered screen does not send it. */
export function useRecord(recordId: string): UseQueryResult<RecordDetail> {
  const {queryClient} = useServices();
  const query = useApiQuery(
    recordRoutes.getRecord,
    {params: {id: recordId}},
    {events: ['record.changed'], enabled: useIsFocused()},
  );

  const {dataUpdatedAt, isFetchedAfterMount} = query;
  useEffect(() => {
    if (isFetchedAfterMount) {
      void refreshQueries(queryClient, {
        predicate: ({queryKey}) =>
          PATHS_WITH_UNREAD_MARKS.includes(queryKey[0]),
      });
    }
  }, [queryClient, dataUpdatedAt, isFetchedAfterMount]);

  return query;
}
