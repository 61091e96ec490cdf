import type {MimeType, StoredFile} from '@kushalam/domain/contract/files';
import {
  recordRoutes,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {buildPath} from '@kushalam/domain/contract/route';
import {toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {buildFileKey, TEMPORARY_KEY_PREFIX} from '../../utils/fileKeys';
import {useMember} from '../useMembers';
import {useFileLoader} from './useDownloadedFile';

export type ShareRequest =
  | {kind: 'file'; record: RecordDetail; file: StoredFile}
  | {kind: 'fhir'; record: RecordDetail}
  | {kind: 'summary'};

const FILE_EXTENSIONS: Record<MimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

// File systems allow 255 bytes, and an Indic letter takes three.
const MAX_LABEL_LENGTH = 70;

/** Shares a member's file, FHIR bundle or summary of results through the system's share sheet. */
export function useShare(
  memberId: string,
): UseMutationResult<void, Error, ShareRequest> {
  const {files, sharing, clock, createUuid} = useDevice();
  const member = useMember(memberId);
  const loadFile = useFileLoader();

  function buildFileName(
    {title, date}: {title: string; date: PlainDate},
    extension: string,
  ): string {
    const label = `${member?.name ?? ''} ${title}`.replace(
      /[^\p{L}\p{M}\d]+/gu,
      ' ',
    );
    return `${label.slice(0, MAX_LABEL_LENGTH).trim()} ${date}.${extension}`;
  }

  async function shareExport(
    path: string,
    name: string,
    mimeType: string,
  ): Promise<void> {
    const key = `${TEMPORARY_KEY_PREFIX}/${createUuid()}`;
    try {
      await sharing.shareFile({uri: await loadFile(path, key), name, mimeType});
    } finally {
      await files.removeFiles(key);
    }
  }

  async function shareRequested(request: ShareRequest): Promise<void> {
    switch (request.kind) {
      case 'file': {
        const {fileUrl, mimeType} = request.file;
        const key = buildFileKey({
          fileUrl,
          memberId,
          recordId: request.record.id,
        });
        const name = buildFileName(request.record, FILE_EXTENSIONS[mimeType]);
        return sharing.shareFile({
          uri: await loadFile(fileUrl, key),
          name,
          mimeType,
        });
      }
      case 'fhir':
        return shareExport(
          buildPath(recordRoutes.downloadFhirBundle, {id: request.record.id}),
          buildFileName(request.record, 'json'),
          'application/json',
        );
      case 'summary':
        return shareExport(
          `${resultRoutes.downloadResultSummary.path}?memberId=${memberId}`,
          buildFileName(
            {title: 'Results', date: toIndiaDate(clock.now())},
            'pdf',
          ),
          'application/pdf',
        );
    }
  }

  return useMutation({mutationFn: shareRequested});
}
