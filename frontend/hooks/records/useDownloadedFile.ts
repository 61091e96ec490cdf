import {fileRoutes} from '@kushalam/domain/contract/files';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {buildQueryKey, buildSharedOptions} from '../../api/queries';
import {reportStorageError} from '../../api/queryPersistence';
import {useDevice} from '../../device/DeviceContext';
import {
  buildFileKey,
  getRecordIdFromFileKey,
  type FileReference,
} from '../../utils/fileKeys';
import {useServices} from '../useServices';

interface DownloadedFile {
  uri: string;
  recordId?: string;
}

type FileLoader = (
  path: string,
  key: string,
  signal?: AbortSignal,
) => Promise<string>;

/** Returns a function that resolves with the URI stored under `key`, downloading `path` if there is none. */
export function useFileLoader(): FileLoader {
  const {client} = useServices();
  const {files} = useDevice();
  return async (path, key, signal) => {
    const storedUri = await files.findFile(key);
    if (storedUri) {
      return storedUri;
    }
    const {uri, status} = await client.transfer(
      path,
      target => files.downloadFile({...target, key, signal}),
      signal,
    );
    if (!uri) {
      throw new Error(`Download ended with status ${status} and no file`);
    }
    return uri;
  };
}

export function buildFileQueryOptions(
  loadFile: FileLoader,
  file: FileReference,
): UseQueryOptions<DownloadedFile> {
  const {fileUrl, memberId, recordId} = file;
  const key = buildFileKey(file);
  return {
    // A URI is not valid after a restart.
    ...buildSharedOptions({persist: false}),
    queryKey: buildQueryKey(
      fileRoutes.downloadFile,
      {params: {id: key}},
      {memberId},
    ),
    queryFn: async ({signal}) => ({
      uri: await loadFile(fileUrl, key, signal),
      recordId,
    }),
  };
}

export function useDownloadedFile(
  file: FileReference,
): UseQueryResult<DownloadedFile> {
  const {files} = useDevice();
  const loadFile = useFileLoader();
  const key = buildFileKey(file);

  useEffect(
    () => () => {
      if (getRecordIdFromFileKey(key) === null) {
        files.removeFiles(key).catch(reportStorageError);
      }
    },
    [files, key],
  );

  return useQuery(buildFileQueryOptions(loadFile, file));
}
