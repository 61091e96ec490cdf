import {recordRoutes} from '@kushalam/domain/contract/records';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {buildSharedOptions} from '../../api/queries';
import {reportStorageError} from '../../api/queryPersistence';
import {evictObsoleteRecords} from '../../api/recordEviction';
import {useDevice} from '../../device/DeviceContext';
import {TEMPORARY_KEY_PREFIX} from '../../utils/fileKeys';
import {useServices} from '../useServices';

/** Checks the cached records on start, on reconnecting and whenever a record changes. */
export function useRecordEviction(): void {
  const {client, queryClient} = useServices();
  const {files} = useDevice();
  useQuery({
    ...buildSharedOptions({events: ['record.changed'], persist: false}),
    queryKey: [recordRoutes.listVisibleRecords.path],
    queryFn: async () => {
      await evictObsoleteRecords(client, queryClient, files);
      return null;
    },
  });

  // Temporary files outlive their use if the app was killed.
  useEffect(() => {
    files.removeFiles(TEMPORARY_KEY_PREFIX).catch(reportStorageError);
  }, [files]);
}
