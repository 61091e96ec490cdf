import {accountRoutes} from '@kushalam/domain/contract/account';
import {toIndiaDate} from '@kushalam/domain/time';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {TEMPORARY_KEY_PREFIX} from '../../utils/fileKeys';
import {useFileLoader} from '../records/useDownloadedFile';

/** Hands the archive of one member, or of the whole account, to the system's share sheet. */
export function useArchiveDownload(
  memberId?: string,
): UseMutationResult<void, Error, void> {
  const {files, sharing, clock, createUuid} = useDevice();
  const loadFile = useFileLoader();
  const {path} = accountRoutes.downloadArchive;

  return useMutation({
    async mutationFn() {
      const key = `${TEMPORARY_KEY_PREFIX}/${createUuid()}`;
      try {
        await sharing.shareFile({
          uri: await loadFile(
            memberId ? `${path}?memberId=${memberId}` : path,
            key,
          ),
          name: `Kushalam ${toIndiaDate(clock.now())}.zip`,
          mimeType: 'application/zip',
        });
      } finally {
        await files.removeFiles(key);
      }
    },
  });
}
