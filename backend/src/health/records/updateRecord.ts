import {FILE_URL_PREFIX} from '@kushalam/domain/contract/files';
import type {
  HealthRecord,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import type {NamedPatient} from '@kushalam/domain/results/patientName';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {listStoredResults} from '../results/storeResults';
import {createUploadContent} from './createUploadContent';
import {lockOwnRecord} from './lockOwnRecord';
import {getVisibleRecord} from './recordColumns';
import {checkPrintedName, readUpload, type ReaderContext} from './uploads';
import {publishRecordChange, replaceRecordContent} from './writeRecord';

type UpdateRequest = RouteRequest<typeof recordRoutes.updateRecord>;

/** An upload that becomes a lab report gets the name check that it skipped when it was added. */
async function checkNewLabReport(
  context: ReaderContext,
  {user, params, body}: UpdateRequest,
): Promise<void> {
  const record = await context.database.queryOptional<
    NamedPatient & {fileId: string}
  >(
    `SELECT file_id AS "fileId", patients.name, patients.gender
     FROM visible_records records JOIN patients ON patients.id = patient_id
     WHERE records.user_id = $1 AND records.id = $2 AND added_by = $1 AND type <> 'lab_report'`,
    [user.id, params.id],
  );
  if (record) {
    const {reading} = await readUpload(
      context,
      user.id,
      FILE_URL_PREFIX + record.fileId,
    );
    checkPrintedName(reading, record, body.confirmNameMismatch);
  }
}

async function editRecord(
  transaction: Transaction,
  {user, params, body}: UpdateRequest,
): Promise<void> {
  const record = await lockOwnRecord(transaction, user.id, params.id);
  const fields = {
    type: body.type ?? record.type,
    title: body.title ?? record.title,
    date: body.date ?? record.date,
    fileUrl: FILE_URL_PREFIX + record.fileId,
    rows: body.rows ?? (await listStoredResults(transaction, record.id)),
  };
  await replaceRecordContent(
    transaction,
    record.id,
    createUploadContent(fields, record.gender, transaction.now),
  );
}

async function pinRecord(
  transaction: Transaction,
  {user, params, body}: UpdateRequest,
): Promise<void> {
  const {patientId} = requireFound(
    await transaction.queryOptional<{patientId: string}>(
      `UPDATE records SET pinned = $3
       WHERE id = (SELECT id FROM visible_records WHERE user_id = $1 AND id = $2)
       RETURNING patient_id AS "patientId"`,
      [user.id, params.id, body.pinned],
    ),
  );
  await publishRecordChange(transaction, params.id, patientId);
}

export async function updateRecord(
  context: ReaderContext,
  request: UpdateRequest,
): Promise<HealthRecord> {
  const {pinned, confirmNameMismatch, ...edits} = request.body;
  if (edits.type === 'lab_report') {
    await checkNewLabReport(context, request);
  }
  await context.database.runTransaction(async transaction => {
    if (Object.keys(edits).length > 0) {
      await editRecord(transaction, request);
    }
    if (pinned !== undefined) {
      await pinRecord(transaction, request);
    }
  });
  return getVisibleRecord(context.database, request.user.id, request.params.id);
}
