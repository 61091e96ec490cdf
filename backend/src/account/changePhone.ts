import {deleteUserSessions} from '../people/auth/sessions';
import {lockPhone} from '../people/family/dobAttempts';
import {getConsentCodeSubject} from '../people/family/sendConsentRequest';
import type {Transaction} from '../platform/database';
import {publishEvent} from '../platform/live/publishEvent';
import {deleteCode} from '../platform/oneTimeCodes';
import {createFieldProblem} from '../platform/problemError';

/** Moves a patient's consents and open requests to `phone`. Codes sent to the old number stop working. */
export async function changePatientPhone(
  transaction: Transaction,
  patientId: string,
  phone: string,
): Promise<void> {
  const links = await transaction.query<{id: string; ownerId: string}>(
    'UPDATE members SET phone = $2 WHERE patient_id = $1 RETURNING id, owner_id AS "ownerId"',
    [patientId, phone],
  );
  await transaction.query(
    `UPDATE bookings SET callback_phone = $2
     WHERE patient_id = $1 AND callback_phone = (SELECT phone FROM patients WHERE id = $1)`,
    [patientId, phone],
  );
  // A number that never consented does not become the patient's by being corrected.
  await transaction.query(
    'UPDATE patients SET phone = $2 WHERE id = $1 AND phone IS NOT NULL',
    [patientId, phone],
  );
  for (const link of links) {
    await deleteCode(transaction, getConsentCodeSubject(link.id));
  }
  const userIds = links.map(link => link.ownerId);
  await publishEvent(transaction, 'member.changed', {}, {userIds});
}

/** Moves an account to `phone` and signs it out everywhere. Others who share the old number keep it. */
export async function changeAccountPhone(
  transaction: Transaction,
  userId: string,
  phone: string,
): Promise<void> {
  await lockPhone(transaction, phone);
  // Trying to sign in with the new number has left an account without a profile.
  await transaction.query(
    'DELETE FROM users WHERE phone = $2 AND name IS NULL AND id <> $1',
    [userId, phone],
  );
  if (
    await transaction.queryOptional('SELECT id FROM users WHERE phone = $1', [
      phone,
    ])
  ) {
    throw createFieldProblem('newPhone', 'phone_in_use');
  }
  await transaction.query(
    `UPDATE bookings SET callback_phone = $2
     WHERE booked_by = $1 AND callback_phone = (SELECT phone FROM users WHERE id = $1)`,
    [userId, phone],
  );
  await transaction.query('UPDATE users SET phone = $2 WHERE id = $1', [
    userId,
    phone,
  ]);
  const patient = await transaction.queryOptional<{id: string}>(
    'SELECT id FROM patients WHERE user_id = $1',
    [userId],
  );
  if (patient) {
    await changePatientPhone(transaction, patient.id, phone);
  }
  await deleteUserSessions(transaction, userId);
}
