/** Holds the files that belong to no record. They are deleted after use. */
export const TEMPORARY_KEY_PREFIX = 'temporary';

export interface FileReference {
  fileUrl: string;
  memberId?: string;
  /** With `memberId`, keeps the file on the phone for as long as the record is visible. */
  recordId?: string;
}

export function buildFileKey({
  fileUrl,
  memberId,
  recordId,
}: FileReference): string {
  const directory =
    memberId && recordId ? `${memberId}/${recordId}` : TEMPORARY_KEY_PREFIX;
  return `${directory}/${fileUrl.slice(1).replace(/[^\w-]/g, '-')}`;
}

export function getRecordIdFromFileKey(key: string): string | null {
  const [directory, recordId = null] = key.split('/');
  return directory === TEMPORARY_KEY_PREFIX ? null : recordId;
}
