import type {HealthRecord} from '@kushalam/domain/contract/records';

/** False for a record with results, vital signs or a lab's notices, which need the room that the file would take. */
export function isShownAsFile(record: HealthRecord): boolean {
  return (
    record.resultCount === 0 &&
    !record.isCorrected &&
    record.reportStatus !== 'partial' &&
    !(record.type === 'vitals' && record.bookingId)
  );
}
