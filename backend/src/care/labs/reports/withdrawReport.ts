import type {reportRoutes} from '@kushalam/domain/contract/reports';
import {publishRecordChange} from '../../../health/records/writeRecord';
import {
  listAlerts,
  withdrawAlert,
} from '../../../health/results/critical/bookingAlerts';
import {deleteResults} from '../../../health/results/storeResults';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {requireFound} from '../../../platform/problemError';
import {lockLabJob} from '../labJobs';
import {announceReportStep} from './announceReportStep';

/** The record and its versions stay as an audit trail that no route serves. A repeat changes nothing. */
export function withdrawReport(
  {database}: Context,
  {
    user,
    params,
    body: {recordId, reason},
  }: RouteRequest<typeof reportRoutes.withdrawReport>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const job = await lockLabJob(transaction, params.id, user.id);
    const {withdrawnAt} = requireFound(
      await transaction.queryOptional<{withdrawnAt: string | null}>(
        `SELECT withdrawn_at AS "withdrawnAt" FROM records
         WHERE id = $1 AND booking_id = $2 AND type = 'lab_report'`,
        [recordId, job.booking.id],
      ),
    );
    if (withdrawnAt) {
      return;
    }

    await transaction.query(
      'UPDATE records SET withdrawn_at = $2, withdrawal_reason = $3 WHERE id = $1',
      [recordId, transaction.now, reason],
    );
    await deleteResults(transaction, recordId);
    await publishRecordChange(transaction, recordId, job.patient.id);
    await announceReportStep(transaction, job, {
      step: 'report_withdrawn',
      recordId,
      reason,
    });

    // An alert that the lab marked separately stays: a wrong file does not make it wrong.
    const alerts = await listAlerts(transaction, job.booking.id);
    for (const alert of alerts.filter(
      ({sourceRecordId}) => sourceRecordId === recordId,
    )) {
      await withdrawAlert(transaction, alert.id, reason);
    }
  });
}
