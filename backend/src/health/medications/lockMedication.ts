import type {Medication} from '@kushalam/domain/contract/medications';
import type {Transaction} from '../../platform/database';
import {requireFound} from '../../platform/problemError';
import {MEDICATION_COLUMNS} from './listMedications';

export interface MedicationRow extends Omit<
  Medication,
  'memberId' | 'doseLogs'
> {
  patientId: string;
}

export const SELECT_MEDICATION_ROWS = `
  SELECT ${MEDICATION_COLUMNS}, medication.patient_id AS "patientId" FROM medications medication`;

/** Every write to a medication or its logs holds this lock. */
export async function lockMedication(
  transaction: Transaction,
  userId: string,
  medicationId: string,
): Promise<MedicationRow> {
  return requireFound(
    await transaction.queryOptional<MedicationRow>(
      `${SELECT_MEDICATION_ROWS} JOIN patient_access access USING (patient_id)
       WHERE access.user_id = $1 AND medication.id = $2 FOR UPDATE OF medication`,
      [userId, medicationId],
    ),
  );
}

/** Returns the patient's medications, and makes concurrent additions wait for this transaction. */
export async function lockMedicationList(
  transaction: Transaction,
  patientId: string,
): Promise<MedicationRow[]> {
  await transaction.query(
    'SELECT id FROM patients WHERE id = $1 FOR NO KEY UPDATE',
    [patientId],
  );
  return transaction.query<MedicationRow>(
    `${SELECT_MEDICATION_ROWS} WHERE patient_id = $1`,
    [patientId],
  );
}
