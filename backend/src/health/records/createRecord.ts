import type {
  HealthRecord,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {ProblemError} from '../../platform/problemError';
import {createUploadContent} from './createUploadContent';
import {findRecordWithResults, lockFileContent} from './duplicateFiles';
import {getVisibleRecord} from './recordColumns';
import {
  checkPrintedName,
  getUpload,
  readUpload,
  type ReaderContext,
} from './uploads';
import {insertRecord} from './writeRecord';

/** A second copy of a report would draw every point of its trends twice. */
async function assertResultsAreNew(
  transaction: Transaction,
  patientId: string,
  sha256: string,
): Promise<void> {
  await lockFileContent(transaction, sha256);
  const recordId = await findRecordWithResults(transaction, sha256, patientId);
  if (recordId) {
    throw new ProblemError('record_already_added', {details: {recordId}});
  }
}

export async function createRecord(
  context: ReaderContext,
  {user, body, idempotencyKey}: RouteRequest<typeof recordRoutes.createRecord>,
): Promise<HealthRecord> {
  const {database} = context;
  const report =
    body.type === 'lab_report'
      ? await readUpload(context, user.id, body.fileUrl)
      : null;
  const {sha256} = report ?? (await getUpload(database, user.id, body.fileUrl));

  const recordId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const patient = await requirePatientAccess(
        transaction,
        user.id,
        body.memberId,
      );
      const content = createUploadContent(
        body,
        patient.gender,
        transaction.now,
      );
      if (report) {
        checkPrintedName(report.reading, patient, body.confirmNameMismatch);
      }
      if (content.results.length > 0) {
        await assertResultsAreNew(transaction, patient.id, sha256);
      }
      return insertRecord(
        transaction,
        {patientId: patient.id, source: 'user', addedBy: user.id},
        content,
      );
    },
  );
  return getVisibleRecord(database, user.id, recordId);
}
