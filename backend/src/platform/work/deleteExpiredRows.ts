import type {Context} from '../context';

const BATCH_SIZE = 1000;

/** Deletes one batch of rows whose `expires_at` has passed and returns its size. */
export async function deleteExpiredRows(
  {database, clock}: Context,
  table: string,
): Promise<number> {
  const deletedRows = await database.query(
    `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE expires_at <= $1
       ORDER BY expires_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
     )) RETURNING 1`,
    [clock.now()],
  );
  return deletedRows.length;
}
