import type {RecordType} from '@kushalam/domain/contract/records';
import type {LocalizedText} from '@kushalam/domain/language';
import type {PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {insertRecord} from './writeRecord';

export interface ProviderRecord {
  patientId: string;
  bookingId?: string;
  /** Undefined for a document that Kushalam issues. */
  provider?: {id: string; name: string};
  type: Exclude<RecordType, 'lab_report'>;
  title: LocalizedText;
  date: PlainDate;
  /** From `storeGeneratedPdf` or `getUpload`. */
  fileId: string;
}

/** Files a document such as a receipt or prescription, and returns the record's id. */
export function fileProviderRecord(
  transaction: Transaction,
  {patientId, bookingId, provider, type, title, date, fileId}: ProviderRecord,
): Promise<string> {
  return insertRecord(
    transaction,
    {patientId, bookingId, providerId: provider?.id, source: 'provider'},
    {
      type,
      title: title.en,
      localizedTitle: title,
      date,
      providerName: provider?.name ?? null,
      fileId,
      issuedAt: transaction.now,
      results: [],
    },
  );
}
