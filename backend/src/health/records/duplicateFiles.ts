import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {Queryable, Transaction} from '../../platform/database';

/** Makes a duplicate check and the write that follows it atomic for one file content. */
export async function lockFileContent(
  transaction: Transaction,
  sha256: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, sha256);
}

/** Returns the id of the patient's record that already has results from this content. */
export async function findRecordWithResults(
  database: Queryable,
  sha256: string,
  patientId: string,
): Promise<string | undefined> {
  const record = await database.queryOptional<{id: string}>(
    `SELECT records.id FROM files
     JOIN record_files ON record_files.file_id = files.id
     JOIN records ON records.id = record_files.record_id
     WHERE files.sha256 = $1 AND records.patient_id = $2
       AND records.withdrawn_at IS NULL AND records.result_count > 0 LIMIT 1`,
    [sha256, patientId],
  );
  return record?.id;
}

export async function isPublishedForAnotherPatient(
  database: Queryable,
  sha256: string,
  patientId: string,
): Promise<boolean> {
  const record = await database.queryOptional(
    `SELECT records.id FROM files
     JOIN report_versions ON report_versions.file_id = files.id
     JOIN records ON records.id = report_versions.record_id
     WHERE files.sha256 = $1 AND records.patient_id <> $2 AND records.withdrawn_at IS NULL LIMIT 1`,
    [sha256, patientId],
  );
  return record !== undefined;
}
