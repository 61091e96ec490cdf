import {clearDobAttempts} from '../people/family/dobAttempts';
import type {Transaction} from '../platform/database';
import {ACCOUNT_TABLES} from './dataInventory';
import {deleteOwnedRows} from './deleteOwnedRows';

/** Leaves the user's own patient without links, and has the sweep check every patient that they managed. */
async function releasePatients(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  // A later check, set when another manager left, keeps the 30 days that they were promised.
  await transaction.query(
    `UPDATE patients SET orphan_check_at = greatest(orphan_check_at, $2)
     WHERE id IN (SELECT patient_id FROM members WHERE owner_id = $1)`,
    [userId, transaction.now],
  );
  await transaction.query(
    `WITH own_patient AS (
       UPDATE patients SET user_id = NULL, orphan_check_at = $2 WHERE user_id = $1 RETURNING id
     )
     DELETE FROM members USING own_patient WHERE members.patient_id = own_patient.id`,
    [userId, transaction.now],
  );
}

async function erasePhone(
  transaction: Transaction,
  userId: string,
  phone: string,
): Promise<void> {
  await transaction.query(
    `UPDATE bookings SET callback_phone = patients.phone FROM patients
     WHERE patients.id = bookings.patient_id AND booked_by = $2
       AND callback_phone = $1 AND patients.phone <> $1`,
    [phone, userId],
  );
  // On a shared number, an unsent SMS may be the other patient's.
  await transaction.query(
    `DELETE FROM outbox WHERE kind = 'sms' AND payload -> 'content' ->> 'to' = $1
       AND NOT EXISTS (SELECT FROM members WHERE phone = $1)`,
    [phone],
  );
  await clearDobAttempts(transaction, phone);
}

export async function purgeAccount(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const {phone} = await transaction.queryOne<{phone: string}>(
    'SELECT phone FROM users WHERE id = $1',
    [userId],
  );
  await releasePatients(transaction, userId);
  await deleteOwnedRows(transaction, ACCOUNT_TABLES, userId);
  await erasePhone(transaction, userId, phone);
  await transaction.query(
    'UPDATE payments SET checkout_url = NULL WHERE payer_id = $1',
    [userId],
  );
  await transaction.query(
    'UPDATE package_credits SET remaining = 0 WHERE user_id = $1',
    [userId],
  );
  await transaction.query(
    `UPDATE users SET phone = NULL, name = '', muted_categories = '{}', deletion_due_at = NULL
     WHERE id = $1`,
    [userId],
  );
}
