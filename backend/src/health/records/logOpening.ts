import type {Context} from '../../platform/context';

/** Logs that the user opened the visible ones of `recordIds`. Only opening the values marks a report as read. */
export async function logOpening(
  {database, clock}: Context,
  userId: string,
  recordIds: string[],
  part: 'values' | 'file',
): Promise<void> {
  await database.query(
    `INSERT INTO record_openings AS opening (record_id, user_id, read_version, opened_at)
     SELECT id, user_id, CASE WHEN $3 THEN report_version ELSE 0 END, $4
     FROM visible_records WHERE user_id = $1 AND id = ANY ($2)
     ON CONFLICT (record_id, user_id) DO UPDATE
     SET read_version = greatest(opening.read_version, excluded.read_version), opened_at = $4`,
    [userId, recordIds, part === 'values', clock.now()],
  );
}
