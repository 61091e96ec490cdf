import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {enqueueMessages, type OutboxHandler} from '../../platform/work/outbox';
import type {Sweep} from '../../platform/work/sweep';

export const fileDeletionHandler: OutboxHandler<{fileId: string}> = {
  kind: 'file_deletion',
  deliver: ({fileStore}, {fileId}) => fileStore.delete(fileId),
};

/** Cancels a file's expiry. Call it in the transaction that references the file. */
export async function retainFile(
  transaction: Transaction,
  fileId: string,
): Promise<void> {
  const file = await transaction.queryOptional(
    'UPDATE files SET expires_at = NULL WHERE id = $1 RETURNING id',
    [fileId],
  );
  if (!file) {
    throw new ProblemError('file_unavailable');
  }
}

/** Deletes each row now and its content after commit, unless a record or message still references the file. */
export async function deleteUnusedFiles(
  transaction: Transaction,
  fileIds: string[],
): Promise<void> {
  // Waits for a concurrent `retainFile`, so that the next statement sees its record.
  await transaction.query(
    'SELECT id FROM files WHERE id = ANY ($1) ORDER BY id FOR UPDATE',
    [fileIds],
  );
  const deleted = await transaction.query<{fileId: string}>(
    `DELETE FROM files WHERE id = ANY ($1) AND NOT EXISTS (SELECT FROM record_files WHERE file_id = files.id)
       AND NOT EXISTS (SELECT FROM messages WHERE file_id = files.id)
     RETURNING id AS "fileId"`,
    [fileIds],
  );
  await enqueueMessages(transaction, fileDeletionHandler, deleted);
}

export const fileExpirySweep: Sweep = {
  table: 'files',
  dueColumn: 'expires_at',
  processRow: (transaction, fileId) => deleteUnusedFiles(transaction, [fileId]),
};
