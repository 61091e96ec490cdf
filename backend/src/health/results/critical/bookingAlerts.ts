import {
  CRITICAL_ATTENTION_MINUTES,
  CRITICAL_REPEAT_MINUTES,
} from '@kushalam/domain/contract/criticalResults';
import type {Result} from '@kushalam/domain/contract/results';
import {addMinutes} from '@kushalam/domain/time';
import type {Queryable, Transaction} from '../../../platform/database';
import {addRecipients} from './addRecipients';
import {
  announceAlert,
  askProviderToCall,
  escalateToOperations,
  notifyFamilyOfAlert,
  type AlertParties,
} from './announceAlert';
import {criticalResultNotice} from './messages';

// An alert is a row of critical_results. Callers that write hold the booking's lock.

export interface Alert {
  id: string;
  sourceRecordId: string | null;
  results: Result[];
}

export interface NewAlert extends Omit<Alert, 'id'> {
  bookingId: string;
  patientId: string;
  providerId: string;
}

/** True for the same test with the same value, however each was spelt. */
export function isSameMeasurement(first: Result, second: Result): boolean {
  const getTest = (result: Result): string =>
    result.analyteCode ?? result.test.toLowerCase();
  const getValue = (result: Result): number | string =>
    result.number ?? result.value.toLowerCase();
  return (
    getTest(first) === getTest(second) && getValue(first) === getValue(second)
  );
}

export function findAlert(alerts: Alert[], result: Result): Alert | undefined {
  return alerts.find(alert =>
    alert.results.some(alerted => isSameMeasurement(alerted, result)),
  );
}

/** Lists the alerts that are not withdrawn. */
export function listAlerts(
  database: Queryable,
  bookingId: string,
): Promise<Alert[]> {
  return database.query<Alert>(
    `SELECT id, source_record_id AS "sourceRecordId", results
     FROM critical_results WHERE booking_id = $1 AND withdrawn_at IS NULL`,
    [bookingId],
  );
}

/** Returns the alert's id. With nobody to tell, it goes to the lab and to operations at once. */
export async function raiseAlert(
  transaction: Transaction,
  {bookingId, patientId, providerId, sourceRecordId, results}: NewAlert,
): Promise<string> {
  const {now} = transaction;
  const {id} = await transaction.queryOne<{id: string}>(
    `INSERT INTO critical_results (booking_id, patient_id, provider_id, source_record_id, results,
                                   raised_at, repeat_at, attention_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      bookingId,
      patientId,
      providerId,
      sourceRecordId,
      JSON.stringify(results),
      now,
      addMinutes(now, CRITICAL_REPEAT_MINUTES),
      addMinutes(now, CRITICAL_ATTENTION_MINUTES),
    ],
  );
  const alert = await announceAlert(transaction, id);
  await addRecipients(transaction, alert);
  const recipientCount = await notifyFamilyOfAlert(
    transaction,
    alert,
    criticalResultNotice,
  );
  if (recipientCount === 0) {
    await escalateToOperations(transaction, id);
    await askProviderToCall(transaction, alert);
  }
  return id;
}

export async function withdrawAlert(
  transaction: Transaction,
  alertId: string,
  reason: string | null,
): Promise<AlertParties> {
  await transaction.query(
    'UPDATE critical_results SET withdrawn_at = $2, withdrawal_reason = $3, repeat_at = NULL WHERE id = $1',
    [alertId, transaction.now, reason],
  );
  return announceAlert(transaction, alertId);
}

/** Removes `retractedResults` from an alert, and withdraws an alert that is left empty. */
export async function retractFromAlert(
  transaction: Transaction,
  alert: Alert,
  retractedResults: Result[],
  reason: string | null,
): Promise<void> {
  const results = alert.results.filter(
    result =>
      !retractedResults.some(retracted => isSameMeasurement(retracted, result)),
  );
  if (results.length === 0) {
    await withdrawAlert(transaction, alert.id, reason);
  } else if (results.length < alert.results.length) {
    await transaction.query(
      'UPDATE critical_results SET results = $2 WHERE id = $1',
      [alert.id, JSON.stringify(results)],
    );
    await announceAlert(transaction, alert.id);
  }
}
