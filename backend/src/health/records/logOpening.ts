import type {Context} from '../../platform/context';

/** Logs that the user opened those of `recordIds` that they may see. Only opening the values marks a report as read. */
export async function logOpening(
  {database, clock}: Context,
  userId: string,
  recordIds: string[],
  part: 'values' | 'file',
): Promise<void> {
  await database.query(
    `INSERT INTO record_openings AS opening (record_id, user_id, read_version, opened_at)
     SELECT id, $1, CASE WHEN $3 THEN report_version ELSE 0 END, $4
     FROM records WHERE id = ANY ($2) AND withdrawn_at IS NULL
       AND (patient_id IN (SELECT patient_id FROM patient_access WHERE user_id = $1)
            OR $1 IN (SELECT shared.provider_id FROM shared_records shared WHERE shared.record_id = records.id))
     ON CONFLICT (record_id, user_id) DO UPDATE
     SET read_version = greatest(opening.read_version, excluded.read_version), opened_at = $4`,
    [userId, recordIds, part === 'values', clock.now()],
  );
}
