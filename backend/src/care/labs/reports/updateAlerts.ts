import type {Result} from '@kushalam/domain/contract/results';
import {
  findAlert,
  isSameMeasurement,
  raiseAlert,
  retractFromAlert,
  type Alert,
} from '../../../health/results/critical/bookingAlerts';
import type {StoredResult} from '../../../health/results/storeResults';
import type {Transaction} from '../../../platform/database';
import type {LabJob} from '../labJobs';

interface ReportUpdate {
  recordId: string;
  oldResults: StoredResult[];
  newResults: StoredResult[];
  reason: string | null;
}

export function raiseJobAlert(
  transaction: Transaction,
  job: LabJob,
  sourceRecordId: string | null,
  results: Result[],
): Promise<string> {
  return raiseAlert(transaction, {
    bookingId: job.booking.id,
    patientId: job.patient.id,
    providerId: job.lab.id,
    sourceRecordId,
    results,
  });
}

/** Retracts the critical values that a version removed, and raises one alert for those not yet told. */
export async function updateAlerts(
  transaction: Transaction,
  job: LabJob,
  alerts: Alert[],
  {recordId, oldResults, newResults, reason}: ReportUpdate,
): Promise<void> {
  const criticalResults = newResults
    .filter(result => result.isCritical)
    .map(({collectedOn, ...result}) => result);
  const retractedResults = oldResults.filter(
    oldResult =>
      oldResult.isCritical &&
      !criticalResults.some(result => isSameMeasurement(result, oldResult)),
  );
  for (const alert of alerts) {
    await retractFromAlert(transaction, alert, retractedResults, reason);
  }
  const unalertedResults = criticalResults.filter(
    result => !findAlert(alerts, result),
  );
  if (unalertedResults.length > 0) {
    await raiseJobAlert(transaction, job, recordId, unalertedResults);
  }
}
