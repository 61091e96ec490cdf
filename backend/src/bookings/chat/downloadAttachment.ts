import type {chatRoutes} from '@kushalam/domain/contract/chat';
import type {StoredFile} from '@kushalam/domain/contract/files';
import {openStoredFile, STORED_FILE_JSON} from '../../health/files/storedFile';
import type {Context} from '../../platform/context';
import type {Download, RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

export async function downloadAttachment(
  context: Context,
  {user, params}: RouteRequest<typeof chatRoutes.downloadAttachment>,
): Promise<Download> {
  const {file} = requireFound(
    await context.database.queryOptional<{file: StoredFile}>(
      `SELECT ${STORED_FILE_JSON} AS file
       FROM visible_messages message JOIN files ON files.id = message.file_id
       WHERE message.id = $2 AND message.user_id = $1`,
      [user.id, params.id],
    ),
  );
  return openStoredFile(context, file);
}
