import type {reportRoutes} from '@kushalam/domain/contract/reports';
import type {BookingTransaction} from '../../../bookings/journey/hooks';
import {lockBooking} from '../../../bookings/journey/lockBooking';
import {releaseProviderJobs} from '../../../bookings/journey/releaseProviderJobs';
import {publishRecordChange} from '../../../health/records/writeRecord';
import {
  listAlerts,
  withdrawAlert,
} from '../../../health/results/critical/bookingAlerts';
import {deleteResults} from '../../../health/results/storeResults';
import type {Context} from '../../../platform/context';
import type {Transaction} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../../platform/problemError';
import {getLabJob, lockLabJob, type LabJob, type ReportStep} from '../labJobs';
import {announceReportStep} from './announceReportStep';

type Withdrawal = Required<Pick<ReportStep, 'recordId' | 'reason' | 'party'>>;

/** The record and its versions stay as an audit trail that no route serves. A repeat changes nothing. */
async function withdrawRecord(
  transaction: Transaction,
  job: LabJob,
  withdrawal: Withdrawal,
): Promise<void> {
  const {recordId, reason} = withdrawal;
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
    ...withdrawal,
  });

  // An alert that the lab marked separately stays: a wrong file does not make it wrong.
  const alerts = await listAlerts(transaction, job.booking.id);
  for (const alert of alerts.filter(
    ({sourceRecordId}) => sourceRecordId === recordId,
  )) {
    await withdrawAlert(transaction, alert.id, reason);
  }
}

export function withdrawReport(
  {database}: Context,
  {user, params, body}: RouteRequest<typeof reportRoutes.withdrawReport>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const job = await lockLabJob(transaction, params.id, user.id);
    await withdrawRecord(transaction, job, {...body, party: 'provider'});
  });
}

export async function withdrawReportAsOperations(
  transaction: BookingTransaction,
  bookingId: string,
  reason: string,
): Promise<void> {
  const {providerId, recordId} = await lockBooking(transaction, bookingId);
  if (!providerId || !recordId) {
    throw new ProblemError('step_not_allowed');
  }
  const job = await getLabJob(transaction, bookingId, providerId);
  await withdrawRecord(transaction, job, {
    recordId,
    reason,
    party: 'operations',
  });

  // An unverified lab cannot publish again, so the reopened job is refunded.
  const {isVerified} = await transaction.queryOne<{isVerified: boolean}>(
    `SELECT verification = 'verified' AS "isVerified" FROM providers WHERE user_id = $1`,
    [providerId],
  );
  if (!isVerified) {
    await releaseProviderJobs(transaction, providerId);
  }
}
