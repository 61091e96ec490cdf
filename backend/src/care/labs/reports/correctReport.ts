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
import {findStandingReport, hashRequest} from './standingReport';
import {updateAlerts} from './updateAlerts';

type CorrectRequest = RouteRequest<typeof reportRoutes.correctReport>;

async function publishCorrection(
  transaction: Transaction,
  {user, params, body}: CorrectRequest,
  upload: ReadUpload | null,
): Promise<Publication> {
  const {baseVersion, reason, rows} = body;
  const job = await lockLabJob(transaction, params.id, user.id);
  const standing = await findStandingReport(transaction, job);
  const requestHash = hashRequest([baseVersion, upload?.sha256, rows, reason]);
  const earlierPublication = standing?.publicationsByRequestHash[requestHash];
  if (earlierPublication) {
    return earlierPublication;
  }
  if (standing?.version !== baseVersion) {
    throw new ProblemError('report_outdated');
  }

  const {recordId, results: oldResults} = standing;
  const file =
    upload && upload.sha256 !== standing.file.sha256
      ? await checkReportFile(transaction, job, upload, body)
      : standing.file;
  assertReplacedFileConfirmed(standing.file, file, body);
  const results = createReportResults(job, rows, oldResults);
  if (
    file === standing.file &&
    isDeepStrictEqual(results.map(toReportRow), oldResults.map(toReportRow))
  ) {
    throw new ProblemError('report_unchanged');
  }

  const publication = await saveReportVersion(transaction, job, standing, {
    status: standing.status,
    file,
    results,
    tests: standing.tests,
    pendingRowNames: listPendingRowNames(standing.pendingRowNames, rows),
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
