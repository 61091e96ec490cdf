import type {Page} from '@kushalam/domain/contract/page';
import {
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import {
  useQueries,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {isShownAsFile} from '../../utils/isShownAsFile';
import {buildBookingQueryOptions} from '../bookings/useBookings';
import {usePrescribedMedications} from '../medications/useMedications';
import {useServices} from '../useServices';
import {buildFileQueryOptions, useFileLoader} from './useDownloadedFile';

function findListedRecord(
  queryClient: QueryClient,
  recordId: string,
): HealthRecord | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<HealthRecord>>>({
      queryKey: [recordRoutes.listRecords.path, {}, {isPaged: true}],
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(({id}) => id === recordId);
}

/** Loads a listed record's file, medicines or visit in the same round trip as the record. */
export function useRecordPrefetch(recordId: string): void {
  const {client, queryClient} = useServices();
  const loadFile = useFileLoader();
  const record = findListedRecord(queryClient, recordId);
  const {type, fileUrl, memberId, bookingId} = record ?? {};
  const files =
    record && fileUrl && isShownAsFile(record)
      ? [{fileUrl, memberId, recordId}]
      : [];
  const visitIds = type === 'vitals' && bookingId ? [bookingId] : [];

  usePrescribedMedications(recordId, type === 'prescription');
  useQueries({
    queries: files.map(file => buildFileQueryOptions(loadFile, file)),
  });
  useQueries({
    queries: visitIds.map(id => buildBookingQueryOptions(client, id)),
  });
}
