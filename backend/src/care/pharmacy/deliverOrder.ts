import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {LocalizedText} from '@kushalam/domain/language';
import type {BookingContext} from '../../bookings/journey/hooks';
import {fileJobRecord} from '../../bookings/journey/jobDocuments';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import {getUpload} from '../../health/records/uploads';
import type {RouteRequest} from '../../platform/http/endpoint';

const BILL_TITLE: LocalizedText = {
  en: 'Pharmacy bill',
  hi: 'दवाओं का बिल',
  te: 'మందుల బిల్లు',
};

export function deliverOrder(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.deliverOrder>,
): Promise<Job> {
  return takeJobStep(context, request, {
    step: 'delivered',
    async fileRecord(transaction, booking) {
      const {file} = await getUpload(
        transaction,
        request.user.id,
        request.body.fileUrl,
      );
      return fileJobRecord(transaction, booking, {
        type: 'bill',
        title: BILL_TITLE,
        fileId: file.id,
      });
    },
  });
}
