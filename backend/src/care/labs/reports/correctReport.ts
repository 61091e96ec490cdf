import {isDeepStrictEqual} from 'node:util';
import type {
  Publication,
  reportRoutes,
} from '@kushalam/domain/contract/reports';
import {toReportRow} from '@kushalam/domain/results/row';
import {
  readUpload,
  type ReaderContext,
  type ReadUpload,
} from '../../../health/records/uploads';
import {listAlerts} from '../../../health/results/critical/bookingAlerts';
import type {Transaction} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../../platform/idempotency';
import {ProblemError} from '../../../platform/problemError';
import {lockLabJob} from '../labJobs';
import {announceReportStep} from './announceReportStep';
import {assertReplacedFileConfirmed, checkReportFile} from './checkReportFile';
import {
  createReportResults,
  diffResults,
  listPendingRowNames,
} from './reportResults';
import {saveReportVersion} from './saveReportVersion';
import {findCurrentReport, hashRequest} from './currentReport';
import {updateAlerts} from './updateAlerts';

type CorrectRequest = RouteRequest<typeof reportRoutes.correctReport>;

async function publishCorrection(
  transaction: Transaction,
  {user, params, body}: CorrectRequest,
  upload: ReadUpload | null,
): Promise<Publication> {
  const {baseVersion, reason, rows} = body;
  const job = await lockLabJob(transaction, params.id, user.id);
  const currentReport = await findCurrentReport(transaction, job);
  const requestHash = hashRequest([baseVersion, upload?.sha256, rows, reason]);
  const earlierPublication =
    currentReport?.publicationsByRequestHash[requestHash];
  if (earlierPublication) {
    return earlierPublication;
  }
  if (currentReport?.version !== baseVersion) {
    throw new ProblemError('report_outdated');
  }

  const {recordId, results: oldResults} = currentReport;
  const file =
    upload && upload.sha256 !== currentReport.file.sha256
      ? await checkReportFile(transaction, job, upload, body)
      : currentReport.file;
  assertReplacedFileConfirmed(currentReport.file, file, body);
  const results = createReportResults(job, rows, oldResults);
  if (
    file === currentReport.file &&
    isDeepStrictEqual(results.map(toReportRow), oldResults.map(toReportRow))
  ) {
    throw new ProblemError('report_unchanged');
  }

  const publication = await saveReportVersion(transaction, job, currentReport, {
    status: currentReport.status,
    file,
    results,
    tests: currentReport.tests,
    pendingRowNames: listPendingRowNames(currentReport.pendingRowNames, rows),
    correction: {reason, changes: diffResults(oldResults, results)},
    requestHash,
  });
  await announceReportStep(transaction, job, {
    step: 'report_corrected',
    recordId,
    reason,
  });
  const alerts = await listAlerts(transaction, job.booking.id);
  await updateAlerts(transaction, job, alerts, {
    recordId,
    oldResults,
    newResults: results,
    reason,
  });
  return publication;
}

export async function correctReport(
  context: ReaderContext,
  request: CorrectRequest,
): Promise<Publication> {
  const {fileUrl} = request.body;
  const upload = fileUrl
    ? await readUpload(context, request.user.id, fileUrl)
    : null;
  return runIdempotentTransaction(
    context.database,
    request.idempotencyKey,
    transaction => publishCorrection(transaction, request, upload),
  );
}
