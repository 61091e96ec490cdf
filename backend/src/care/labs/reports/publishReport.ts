import type {ReportTest} from '@kushalam/domain/contract/records';
import type {
  Publication,
  reportRoutes,
} from '@kushalam/domain/contract/reports';
import {
  readUpload,
  type ReaderContext,
  type ReadUpload,
} from '../../../health/records/uploads';
import {
  findAlert,
  listAlerts,
} from '../../../health/results/critical/bookingAlerts';
import type {StoredResult} from '../../../health/results/storeResults';
import type {Transaction} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../../platform/idempotency';
import {createFieldProblem, ProblemError} from '../../../platform/problemError';
import {lockLabJob, type LabJob} from '../labJobs';
import {announceReportStep} from './announceReportStep';
import {assertReplacedFileConfirmed, checkReportFile} from './checkReportFile';
import {
  createReportResults,
  diffResults,
  listPendingRowNames,
  mergeRows,
} from './reportResults';
import {saveReportVersion, type NewVersion} from './saveReportVersion';
import {findCurrentReport, hashRequest} from './currentReport';
import {updateAlerts} from './updateAlerts';

type PublishRequest = RouteRequest<typeof reportRoutes.publishReport>;

function markReportedTests(
  {tests}: LabJob,
  pendingTestIds: string[],
): ReportTest[] {
  const unreportedTestIds = tests
    .filter(test => !test.isReported)
    .map(test => test.id);
  if (unreportedTestIds.length === 0) {
    throw new ProblemError('report_already_final');
  }
  if (!pendingTestIds.every(testId => unreportedTestIds.includes(testId))) {
    throw createFieldProblem('pendingTestIds', 'test_not_pending');
  }
  return tests.map(({id, name}) => ({
    id,
    name,
    isReported: !pendingTestIds.includes(id),
  }));
}

/** A follow-up that changes a value which the family already has is also a correction. */
function findCorrection(
  oldResults: StoredResult[],
  newResults: StoredResult[],
  reason: string | undefined,
): NewVersion['correction'] {
  const changes = diffResults(oldResults, newResults).filter(
    change => change.before,
  );
  if (changes.length === 0) {
    return null;
  }
  if (!reason) {
    throw new ProblemError('report_needs_reason', {details: {changes}});
  }
  return {reason, changes};
}

/** Keeps a late repeat of the request from restoring a withdrawn report. */
async function assertNotWithdrawn(
  transaction: Transaction,
  {booking}: LabJob,
  fileId: string,
): Promise<void> {
  const withdrawnRecord = await transaction.queryOptional(
    `SELECT records.id FROM report_versions JOIN records ON records.id = record_id
     WHERE report_versions.file_id = $1 AND booking_id = $2 AND withdrawn_at IS NOT NULL LIMIT 1`,
    [fileId, booking.id],
  );
  if (withdrawnRecord) {
    throw new ProblemError('file_unavailable');
  }
}

async function announceVersion(
  transaction: Transaction,
  job: LabJob,
  recordId: string,
  {status, tests, correction}: NewVersion,
): Promise<void> {
  const currentJob = correction
    ? await announceReportStep(transaction, job, {
        step: 'report_corrected',
        recordId,
        reason: correction.reason,
      })
    : job;
  const reportedTestIds = tests
    .filter(test => test.isReported)
    .map(test => test.id);
  await announceReportStep(
    transaction,
    currentJob,
    status === 'partial'
      ? {step: 'partial_report', recordId, reportedTestIds}
      : {step: 'report_ready', recordId},
  );
}

async function publishVersion(
  transaction: Transaction,
  {user, params, body}: PublishRequest,
  upload: ReadUpload,
): Promise<Publication> {
  const {rows, pendingTestIds, reason} = body;
  const job = await lockLabJob(transaction, params.id, user.id);
  const currentReport = await findCurrentReport(transaction, job);
  const requestHash = hashRequest([upload.sha256, rows, pendingTestIds]);
  const earlierPublication =
    currentReport?.publicationsByRequestHash[requestHash];
  if (earlierPublication) {
    return earlierPublication;
  }

  const tests = markReportedTests(job, pendingTestIds);
  const [, file, alerts] = await Promise.all([
    assertNotWithdrawn(transaction, job, upload.file.id),
    checkReportFile(transaction, job, upload, body),
    listAlerts(transaction, job.booking.id),
  ]);
  const oldResults = currentReport?.results ?? [];
  const addedResults = createReportResults(job, rows, oldResults).map(result =>
    findAlert(alerts, result) ? {...result, isCritical: true} : result,
  );
  const results = currentReport
    ? mergeRows(oldResults, addedResults)
    : addedResults;
  const newVersion: NewVersion = {
    status: pendingTestIds.length > 0 ? 'partial' : 'final',
    file,
    results,
    tests,
    pendingRowNames: listPendingRowNames(
      currentReport?.pendingRowNames ?? [],
      rows,
    ),
    correction: currentReport && findCorrection(oldResults, results, reason),
    requestHash,
  };
  if (currentReport && newVersion.correction) {
    assertReplacedFileConfirmed(currentReport.file, file, body);
  }

  const publication = await saveReportVersion(
    transaction,
    job,
    currentReport,
    newVersion,
  );
  const {recordId} = publication;
  await announceVersion(transaction, job, recordId, newVersion);
  await updateAlerts(transaction, job, alerts, {
    recordId,
    oldResults,
    newResults: results,
    reason: reason ?? null,
  });
  return publication;
}

export async function publishReport(
  context: ReaderContext,
  request: PublishRequest,
): Promise<Publication> {
  const upload = await readUpload(
    context,
    request.user.id,
    request.body.fileUrl,
  );
  return runIdempotentTransaction(
    context.database,
    request.idempotencyKey,
    transaction => publishVersion(transaction, request, upload),
  );
}
