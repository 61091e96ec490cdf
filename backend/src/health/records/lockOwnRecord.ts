import type {Gender} from '@kushalam/domain/contract/fields';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import type {Transaction} from '../../platform/database';
import {ProblemError, requireFound} from '../../platform/problemError';

export interface OwnRecord extends Pick<
  HealthRecord,
  'id' | 'type' | 'title' | 'date'
> {
  patientId: string;
  gender: Gender | null;
  fileId: string;
}

/** Locks a visible record. Throws `record_not_editable` unless the user uploaded it. */
export async function lockOwnRecord(
  transaction: Transaction,
  userId: string,
  recordId: string,
): Promise<OwnRecord> {
  const {addedBy, ...record} = requireFound(
    await transaction.queryOptional<OwnRecord & {addedBy: string | null}>(
      `SELECT records.id, type, title, date, patient_id AS "patientId", patients.gender,
              file_id AS "fileId", added_by AS "addedBy"
       FROM records JOIN patient_access access USING (patient_id) JOIN patients ON patients.id = patient_id
       WHERE access.user_id = $1 AND records.id = $2 AND withdrawn_at IS NULL FOR UPDATE OF records`,
      [userId, recordId],
    ),
  );
  if (addedBy !== userId) {
    throw new ProblemError('record_not_editable');
  }
  return record;
}
