import type {Gender} from '@kushalam/domain/contract/fields';
import type {Language} from '@kushalam/domain/language';
import type {PlainDate} from '@kushalam/domain/time';
import type {Queryable} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';

export interface Patient {
  id: string;
  name: string;
  dob: PlainDate;
  gender: Gender | null;
  language: Language;
  phone: string | null;
}

/**
 * Returns the patient behind one of the user's members.
 * Throws `consent_required` for a pending or revoked member, and `not_found` for anybody else's.
 */
export async function requirePatientAccess(
  database: Queryable,
  userId: string,
  memberId: string,
): Promise<Patient> {
  const patient = await database.queryOptional<Patient>(
    `SELECT patients.id, name, dob, gender, language, phone
     FROM patient_access access JOIN patients ON patients.id = access.patient_id
     WHERE access.user_id = $1 AND access.member_id = $2`,
    [userId, memberId],
  );
  if (patient) {
    return patient;
  }
  const member = await database.queryOptional(
    'SELECT id FROM members WHERE owner_id = $1 AND id = $2',
    [userId, memberId],
  );
  throw new ProblemError(member ? 'consent_required' : 'not_found');
}
