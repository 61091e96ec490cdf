import {
  FILE_URL_PREFIX,
  type StoredFile,
} from '@kushalam/domain/contract/files';
import type {Context} from '../../platform/context';
import type {Download} from '../../platform/http/endpoint';

/** SQL for the `StoredFile` of a row of `files`. */
export const STORED_FILE_JSON = `json_build_object(
  'id', files.id, 'fileUrl', '${FILE_URL_PREFIX}' || files.id, 'name', files.name,
  'mimeType', files.mime_type, 'sizeBytes', files.size_bytes)`;

/** The caller must have checked access. */
export async function openStoredFile(
  {fileStore}: Context,
  file: StoredFile,
): Promise<Download> {
  return {
    fileName: file.name,
    contentType: file.mimeType,
    byteSize: file.sizeBytes,
    content: await fileStore.getStream(file.id),
  };
}
