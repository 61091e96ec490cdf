import type {ReportConfirmations} from '@kushalam/domain/contract/reports';
import type {NameMatch} from '@kushalam/domain/results/patientName';
import {
  isPublishedForAnotherPatient,
  lockFileContent,
} from '../../../health/records/duplicateFiles';
import {
  checkPrintedName,
  type ReadUpload,
} from '../../../health/records/uploads';
import type {Transaction} from '../../../platform/database';
import {ProblemError} from '../../../platform/problemError';
import type {LabJob} from '../labJobs';

/** A file with the outcome of its checks. The lab has confirmed any mismatch or duplicate. */
export interface CheckedFile {
  fileId: string;
  sha256: string;
  printedName: string | null;
  nameCheck: NameMatch;
  isDuplicate: boolean;
}

/** Throws if the file may be another patient's and the lab has not confirmed it. */
export async function checkReportFile(
  transaction: Transaction,
  {patient}: LabJob,
  {file, sha256, reading}: ReadUpload,
  confirmations: ReportConfirmations,
): Promise<CheckedFile> {
  const nameCheck = checkPrintedName(
    reading,
    patient,
    confirmations.confirmNameMismatch,
  );
  await lockFileContent(transaction, sha256);
  const isDuplicate = await isPublishedForAnotherPatient(
    transaction,
    sha256,
    patient.id,
  );
  if (isDuplicate && !confirmations.confirmDuplicateFile) {
    throw new ProblemError('report_file_duplicate');
  }
  return {
    fileId: file.id,
    sha256,
    printedName: reading.patientName,
    nameCheck,
    isDuplicate,
  };
}

/** A corrected report keeps its earlier file and values, so these must be the same patient's. */
export function assertReplacedFileConfirmed(
  replacedFile: CheckedFile,
  newFile: CheckedFile,
  {confirmReplacedFile}: ReportConfirmations,
): void {
  if (replacedFile.sha256 !== newFile.sha256 && !confirmReplacedFile) {
    throw new ProblemError('report_replaced_file_unconfirmed');
  }
}
