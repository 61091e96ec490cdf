import type {fileRoutes, StoredFile} from '@kushalam/domain/contract/files';
import type {Context} from '../../platform/context';
import type {Download, RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {openStoredFile, STORED_FILE_JSON} from '../files/storedFile';
import {FILE_ACCESS_CONDITION} from './fileAccess';
import {logOpening} from './logOpening';

export async function downloadFile(
  context: Context,
  {user, params}: RouteRequest<typeof fileRoutes.downloadFile>,
): Promise<Download> {
  const {file, recordIds} = requireFound(
    await context.database.queryOptional<{
      file: StoredFile;
      recordIds: string[];
    }>(
      `SELECT ${STORED_FILE_JSON} AS file,
              ARRAY(SELECT record_id FROM record_files WHERE file_id = $2) AS "recordIds"
       FROM files WHERE id = $2 AND ${FILE_ACCESS_CONDITION}`,
      [user.id, params.id],
    ),
  );
  await logOpening(context, user.id, recordIds, 'file');
  return openStoredFile(context, file);
}
