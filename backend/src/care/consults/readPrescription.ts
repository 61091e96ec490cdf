import type {PrescribedMedicine} from '@kushalam/domain/contract/prescriptions';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/problemError';

/** Throws `not_found` unless the user may see the record. An upload has no medicine lines. */
export async function readPrescription(
  database: Queryable,
  userId: string,
  recordId: string,
): Promise<{medicines: PrescribedMedicine[]}> {
  return requireFound(
    await database.queryOptional<{medicines: PrescribedMedicine[]}>(
      `SELECT coalesce(medicines, '[]') AS medicines
       FROM visible_records LEFT JOIN prescriptions ON record_id = id WHERE user_id = $1 AND id = $2`,
      [userId, recordId],
    ),
  );
}
