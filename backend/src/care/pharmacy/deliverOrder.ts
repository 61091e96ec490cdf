import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {LocalizedText} from '@kushalam/domain/language';
import type {BookingContext} from '../../bookings/journey/hooks';
import {fileJobRecord} from '../../bookings/journey/jobDocuments';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import {lockFileContent} from '../../health/records/duplicateFiles';
import {getUpload} from '../../health/records/uploads';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

const BILL_TITLE: LocalizedText = {
  en: 'Pharmacy bill',
  hi: 'दवाओं का बिल',
  te: 'మందుల బిల్లు',
};

/** A bill names its patient and their medicines, so it must not reach a second patient's Records. */
async function assertBillUnused(
  transaction: Transaction,
  {providerId, patientId}: StoredBooking,
  sha256: string,
): Promise<void> {
  await lockFileContent(transaction, sha256);
  const record = await transaction.queryOptional(
    `SELECT records.id FROM files
     JOIN record_files ON record_files.file_id = files.id
     JOIN records ON records.id = record_files.record_id
     WHERE files.sha256 = $1 AND records.provider_id = $2 AND records.patient_id <> $3 LIMIT 1`,
    [sha256, providerId, patientId],
  );
  if (record) {
    throw new ProblemError('bill_file_duplicate');
  }
}

export function deliverOrder(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.deliverOrder>,
): Promise<Job> {
  return takeJobStep(context, request, {
    step: 'delivered',
    async fileRecord(transaction, booking) {
      const {file, sha256} = await getUpload(
        transaction,
        request.user.id,
        request.body.fileUrl,
      );
      await assertBillUnused(transaction, booking, sha256);
      return fileJobRecord(transaction, booking, {
        type: 'bill',
        title: BILL_TITLE,
        fileId: file.id,
      });
    },
  });
}
