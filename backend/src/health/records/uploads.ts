import {getFileId, type StoredFile} from '@kushalam/domain/contract/files';
import {
  matchPrintedName,
  type NamedPatient,
  type NameMatch,
} from '@kushalam/domain/results/patientName';
import {
  createEmptyReading,
  type Reading,
} from '@kushalam/domain/results/reading';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {STORED_FILE_JSON} from '../files/storedFile';
import type {ReportReader} from '../results/reader/reportReader';
import {FILE_ACCESS_CONDITION} from './fileAccess';

export interface ReaderContext extends Context {
  reportReader: ReportReader;
}

export interface Upload {
  file: StoredFile;
  sha256: string;
  /** Null until the file has been read. */
  reading: Reading | null;
}

export interface ReadUpload extends Upload {
  reading: Reading;
}

/** Returns a file that the user uploaded and may still see. */
export async function getUpload(
  database: Queryable,
  userId: string,
  fileUrl: string,
): Promise<Upload> {
  const upload = await database.queryOptional<Upload>(
    `SELECT ${STORED_FILE_JSON} AS file, sha256, reading
     FROM files WHERE id = $2 AND uploaded_by = $1 AND ${FILE_ACCESS_CONDITION}`,
    [userId, getFileId(fileUrl)],
  );
  if (!upload) {
    throw new ProblemError('file_unavailable');
  }
  return upload;
}

async function readFile(
  {database, fileStore, reportReader}: ReaderContext,
  file: StoredFile,
): Promise<Reading> {
  if (file.mimeType !== 'application/pdf') {
    return createEmptyReading('no_text');
  }
  const reading = await reportReader.read(await fileStore.getBytes(file.id));
  if (reading.unreadReason !== 'busy') {
    await database.query('UPDATE files SET reading = $2 WHERE id = $1', [
      file.id,
      reading,
    ]);
  }
  return reading;
}

/**
 * Returns an upload with its cached reading, or reads it. A draft passes `retryTimeout`; a save
 * does not, so that a file which cannot be read in time can still be saved at once.
 */
export async function readUpload(
  context: ReaderContext,
  userId: string,
  fileUrl: string,
  {retryTimeout = false} = {},
): Promise<ReadUpload> {
  const {reading, ...upload} = await getUpload(
    context.database,
    userId,
    fileUrl,
  );
  if (reading && !(retryTimeout && reading.unreadReason === 'timeout')) {
    return {...upload, reading};
  }
  return {...upload, reading: await readFile(context, upload.file)};
}

/** Throws `report_name_mismatch` for another person's name, unless `isConfirmed`. */
export function checkPrintedName(
  reading: Reading,
  patient: NamedPatient,
  isConfirmed: boolean,
): NameMatch {
  // An overloaded reader must not let a report skip the check.
  if (reading.unreadReason === 'busy') {
    throw new ProblemError('service_unavailable');
  }
  const nameMatch = matchPrintedName(reading, patient);
  if (nameMatch === 'mismatch' && !isConfirmed) {
    throw new ProblemError('report_name_mismatch', {
      details: {printedName: reading.patientName},
    });
  }
  return nameMatch;
}
