import type {
  criticalResultRoutes,
  LabCriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import type {Result} from '@kushalam/domain/contract/results';
import {publishRecordChange} from '../../../health/records/writeRecord';
import {
  findAlert,
  isSameMeasurement,
  listAlerts,
} from '../../../health/results/critical/bookingAlerts';
import {getLabCriticalResult} from '../../../health/results/critical/labCriticalResults';
import {createResult} from '../../../health/results/storeResults';
import type {Context} from '../../../platform/context';
import type {Transaction} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../../platform/idempotency';
import {lockLabJob, type LabJob} from '../labJobs';
import {findCurrentReport} from './currentReport';
import {raiseJobAlert} from './updateAlerts';

async function markPublishedResult(
  transaction: Transaction,
  job: LabJob,
  result: Result,
): Promise<void> {
  const currentReport = await findCurrentReport(transaction, job);
  const position = currentReport?.results.findIndex(published =>
    isSameMeasurement(published, result),
  );
  if (currentReport && position !== -1) {
    await transaction.query(
      'UPDATE results SET is_critical = true WHERE record_id = $1 AND position = $2',
      [currentReport.recordId, position],
    );
    await transaction.query(
      'UPDATE records SET has_critical_result = true WHERE id = $1',
      [currentReport.recordId],
    );
    await publishRecordChange(
      transaction,
      currentReport.recordId,
      job.patient.id,
    );
  }
}

/** Marking a value that the family was already told of returns its alert. */
export async function markCriticalResult(
  {database}: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof criticalResultRoutes.markCriticalResult>,
): Promise<LabCriticalResult> {
  const alertId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const job = await lockLabJob(transaction, params.id, user.id);
      const result = createResult(
        {...body, isCritical: true},
        job.patient.gender,
      );
      const existingAlert = findAlert(
        await listAlerts(transaction, job.booking.id),
        result,
      );
      if (existingAlert) {
        return existingAlert.id;
      }
      await markPublishedResult(transaction, job, result);
      return raiseJobAlert(transaction, job, null, [result]);
    },
  );
  return getLabCriticalResult(database, user.id, alertId);
}
