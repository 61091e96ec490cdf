import type {RecordType} from '@kushalam/domain/contract/records';
import type {LocalizedText} from '@kushalam/domain/language';
import type {PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {insertRecord} from './writeRecord';

export interface ProviderRecord {
  patientId: string;
  bookingId: string;
  type: Exclude<RecordType, 'lab_report'>;
  title: LocalizedText;
  date: PlainDate;
  /** From `storeGeneratedPdf`. */
  fileId: string;
}

/** Files a booking's document, such as its receipt, and returns the record's id. */
export function fileProviderRecord(
  transaction: Transaction,
  {patientId, bookingId, type, title, date, fileId}: ProviderRecord,
): Promise<string> {
  return insertRecord(
    transaction,
    {patientId, bookingId, source: 'provider'},
    {
      type,
      title: title.en,
      localizedTitle: title,
      date,
      providerName: null,
      fileId,
      issuedAt: transaction.now,
      results: [],
    },
  );
}
