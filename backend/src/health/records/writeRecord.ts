import {randomUUID} from 'node:crypto';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import type {ScalarValue} from '../../platform/transaction';
import {retainFile} from '../files/fileRetention';
import {
  deleteResults,
  insertResults,
  type StoredResult,
} from '../results/storeResults';
import {createSearchText} from './recordSearch';

/** Everything that an edit or a new report version replaces. */
export interface RecordContent extends Pick<
  HealthRecord,
  'type' | 'title' | 'localizedTitle' | 'date' | 'providerName'
> {
  fileId: string;
  issuedAt: Date;
  results: StoredResult[];
}

export interface RecordOrigin {
  patientId: string;
  source: HealthRecord['source'];
  addedBy?: string;
  bookingId?: string;
  providerId?: string;
}

const CONTENT_COLUMNS = `type, title, localized_title, date, provider_name, file_id, issued_at,
  result_count, outside_range_count, in_range_count, has_critical_result, analyte_codes, search_text`;
const CONTENT_PARAMETERS =
  '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

/** Returns the values of CONTENT_COLUMNS, in order. */
function getContentValues(content: RecordContent): (ScalarValue | string[])[] {
  const {
    type,
    title,
    localizedTitle,
    date,
    providerName,
    fileId,
    issuedAt,
    results,
  } = content;
  return [
    type,
    title,
    localizedTitle && JSON.stringify(localizedTitle),
    date,
    providerName,
    fileId,
    issuedAt,
    results.length,
    results.filter(result => isOutsideRange(result.flag)).length,
    results.filter(result => result.flag === 'in_range').length,
    results.some(result => result.isCritical),
    results.flatMap(result => result.analyteCode ?? []),
    createSearchText([
      ...(localizedTitle ? Object.values(localizedTitle) : [title]),
      providerName ?? '',
      ...results.map(result => result.test),
    ]),
  ];
}

export function publishRecordChange(
  transaction: Transaction,
  recordId: string,
  patientId: string,
): Promise<void> {
  return publishEvent(transaction, 'record.changed', {recordId}, {patientId});
}

/** Returns the new record's id. */
export async function insertRecord(
  transaction: Transaction,
  {patientId, source, addedBy, bookingId, providerId}: RecordOrigin,
  content: RecordContent,
): Promise<string> {
  await retainFile(transaction, content.fileId);
  const id = randomUUID();
  await transaction.deferStatement(
    `INSERT INTO records (${CONTENT_COLUMNS}, patient_id, source, added_by, booking_id, provider_id, created_at, id)
     VALUES (${CONTENT_PARAMETERS}, $14, $15, $16, $17, $18, $19, $20)`,
    [
      ...getContentValues(content),
      patientId,
      source,
      addedBy,
      bookingId,
      providerId,
      transaction.now,
      id,
    ],
  );
  await insertResults(transaction, id, content.results);
  await publishRecordChange(transaction, id, patientId);
  return id;
}

/** The record keeps its id, its pin and its log of openings. */
export async function replaceRecordContent(
  transaction: Transaction,
  recordId: string,
  content: RecordContent,
): Promise<void> {
  await retainFile(transaction, content.fileId);
  const {patientId} = await transaction.queryOne<{patientId: string}>(
    `UPDATE records SET (${CONTENT_COLUMNS}) = (${CONTENT_PARAMETERS})
     WHERE id = $14 RETURNING patient_id AS "patientId"`,
    [...getContentValues(content), recordId],
  );
  await deleteResults(transaction, recordId);
  await insertResults(transaction, recordId, content.results);
  await publishRecordChange(transaction, recordId, patientId);
}
