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

/** Deletes the row now and the content after commit, unless a record or message still references the file. */
export async function deleteUnusedFile(
  transaction: Transaction,
  fileId: string,
): Promise<void> {
  // Waits for a concurrent `retainFile`, so that the next statement sees its record.
  await transaction.query('SELECT id FROM files WHERE id = $1 FOR UPDATE', [
    fileId,
  ]);
  const deleted = await transaction.query<{fileId: string}>(
    `DELETE FROM files WHERE id = $1 AND NOT EXISTS (SELECT FROM record_files WHERE file_id = $1)
       AND NOT EXISTS (SELECT FROM messages WHERE file_id = $1)
     RETURNING id AS "fileId"`,
    [fileId],
  );
  await enqueueMessages(transaction, fileDeletionHandler, deleted);
}

export const fileExpirySweep: Sweep = {
  table: 'files',
  dueColumn: 'expires_at',
  processRow: deleteUnusedFile,
};
