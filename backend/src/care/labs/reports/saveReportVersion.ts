import type {
  ReportStatus,
  ReportTest,
  ResultChange,
} from '@kushalam/domain/contract/records';
import type {Publication} from '@kushalam/domain/contract/reports';
import {toIndiaDate} from '@kushalam/domain/time';
import {
  insertRecord,
  replaceRecordContent,
  type RecordContent,
} from '../../../health/records/writeRecord';
import type {StoredResult} from '../../../health/results/storeResults';
import type {Transaction} from '../../../platform/database';
import type {LabJob} from '../labJobs';
import type {CheckedFile} from './checkReportFile';
import type {CurrentReport} from './currentReport';

export interface NewVersion {
  status: ReportStatus;
  file: CheckedFile;
  /** Every result of the report, not only the new ones. */
  results: StoredResult[];
  tests: ReportTest[];
  pendingRowNames: string[];
  correction: {reason: string; changes: ResultChange[]} | null;
  requestHash: string;
}

async function saveRecord(
  transaction: Transaction,
  job: LabJob,
  currentReport: CurrentReport | null,
  {file, results}: NewVersion,
): Promise<string> {
  const content: RecordContent = {
    type: 'lab_report',
    title: job.title.en,
    localizedTitle: job.title,
    date: currentReport?.date ?? toIndiaDate(job.collectedAt),
    providerName: job.lab.name,
    fileId: file.fileId,
    issuedAt: transaction.now,
    results,
  };
  if (currentReport) {
    await replaceRecordContent(transaction, currentReport.recordId, content);
    return currentReport.recordId;
  }
  return insertRecord(
    transaction,
    {
      patientId: job.patient.id,
      source: 'provider',
      bookingId: job.booking.id,
      providerId: job.lab.id,
    },
    content,
  );
}

/** Writes the record, its results and the next version. One booking has one record across versions. */
export async function saveReportVersion(
  transaction: Transaction,
  job: LabJob,
  currentReport: CurrentReport | null,
  newVersion: NewVersion,
): Promise<Publication> {
  const {
    status,
    file,
    results,
    tests,
    pendingRowNames,
    correction,
    requestHash,
  } = newVersion;
  const recordId = await saveRecord(
    transaction,
    job,
    currentReport,
    newVersion,
  );
  const version = (currentReport?.version ?? 0) + 1;
  await transaction.deferStatement(
    `UPDATE records SET report_version = $2, report_status = $3, report_tests = $4,
       pending_row_names = $5, is_corrected = is_corrected OR $6
     WHERE id = $1`,
    [
      recordId,
      version,
      status,
      JSON.stringify(tests),
      status === 'partial' ? pendingRowNames : [],
      correction !== null,
    ],
  );
  await transaction.deferStatement(
    `INSERT INTO report_versions (record_id, version, status, file_id, results, reason, changes,
                                  printed_name, name_check, is_duplicate_file, request_hash, published_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      recordId,
      version,
      status,
      file.fileId,
      JSON.stringify(results),
      correction?.reason,
      JSON.stringify(correction?.changes ?? []),
      file.printedName,
      file.nameCheck,
      file.isDuplicate,
      requestHash,
      transaction.now,
    ],
  );
  return {recordId, version, status};
}
