import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import {deleteUnusedFiles} from '../health/files/fileRetention';
import type {Transaction} from '../platform/database';
import {PATIENT_TABLES} from './dataInventory';
import {deleteOwnedRows} from './deleteOwnedRows';

async function detachLedger(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE payments SET booking_id = NULL, checkout_url = NULL
     WHERE booking_id IN (SELECT id FROM bookings WHERE patient_id = $1)`,
    [patientId],
  );
  await transaction.query(
    `UPDATE payments SET receipt_record_id = NULL
     WHERE receipt_record_id IN (SELECT id FROM records WHERE patient_id = $1)`,
    [patientId],
  );
}

async function purgePatient(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  const files = await transaction.query<{id: string}>(
    'SELECT DISTINCT file_id AS id FROM patient_files WHERE patient_id = $1',
    [patientId],
  );
  await detachLedger(transaction, patientId);
  await deleteOwnedRows(transaction, PATIENT_TABLES, patientId);
  await deleteUnusedFiles(
    transaction,
    files.map(({id}) => id),
  );
}

/** Purges a patient who has no link. An unfinished booking, refund or payment postpones it by a day. */
export async function purgeOrphanedPatient(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  await transaction.query('SELECT FROM patients WHERE id = $1 FOR UPDATE', [
    patientId,
  ]);
  const {hasLink, isBusy} = await transaction.queryOne<{
    hasLink: boolean;
    isBusy: boolean;
  }>(
    `SELECT EXISTS (SELECT FROM members WHERE patient_id = $1) AS "hasLink",
            EXISTS (SELECT FROM bookings WHERE patient_id = $1 AND (finished_at IS NULL OR EXISTS (
              SELECT FROM payments JOIN outbox ON outbox.payload ->> 'paymentId' = payments.id::text
              WHERE payments.booking_id = bookings.id))) AS "isBusy"`,
    [patientId],
  );
  if (!hasLink && !isBusy) {
    await purgePatient(transaction, patientId);
    return;
  }
  await transaction.query(
    'UPDATE patients SET orphan_check_at = $2 WHERE id = $1',
    [patientId, hasLink ? null : addMinutes(transaction.now, DAY_MINUTES)],
  );
}
