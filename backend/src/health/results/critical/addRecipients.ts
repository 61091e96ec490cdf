import type {Transaction} from '../../../platform/database';
import type {AlertParties} from './announceAlert';

/** Gives everybody who now has access to the patient a card that stays until they acknowledge it. */
export async function addRecipients(
  transaction: Transaction,
  {id, patientId}: AlertParties,
): Promise<void> {
  await transaction.query(
    `INSERT INTO critical_result_recipients (critical_result_id, user_id)
     SELECT $1, user_id FROM patient_access WHERE patient_id = $2 ON CONFLICT DO NOTHING`,
    [id, patientId],
  );
}
