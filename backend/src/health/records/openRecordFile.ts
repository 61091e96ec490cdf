import type {StoredFile} from '@kushalam/domain/contract/files';
import type {Context} from '../../platform/context';
import type {Download} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {openStoredFile, STORED_FILE_JSON} from '../files/storedFile';

/** The caller must have checked access. A payer keeps their receipt without access to the patient. */
export async function openRecordFile(
  context: Context,
  recordId: string,
): Promise<Download> {
  const {file} = requireFound(
    await context.database.queryOptional<{file: StoredFile}>(
      `SELECT ${STORED_FILE_JSON} AS file FROM records JOIN files ON files.id = records.file_id
       WHERE records.id = $1 AND records.withdrawn_at IS NULL`,
      [recordId],
    ),
  );
  return openStoredFile(context, file);
}
