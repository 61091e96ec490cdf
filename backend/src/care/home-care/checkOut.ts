import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingContext} from '../../bookings/journey/hooks';
import {fileJobRecord, storeJobPdf} from '../../bookings/journey/jobDocuments';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import type {RouteRequest} from '../../platform/http/endpoint';
import {listVitals} from './readVitals';
import {createVisitBlocks, VISIT_TITLE} from './visitDocument';

export async function checkOut(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.checkOut>,
): Promise<Job> {
  const {note} = request.body;
  const vitals = await listVitals(context.database, request.params.id);
  const fileId = await storeJobPdf(context, request, VISIT_TITLE, translate =>
    createVisitBlocks(vitals, note, translate),
  );
  return takeJobStep(context, request, {
    step: 'checked_out',
    detail: {visitNote: note},
    fileRecord: (transaction, booking) =>
      fileJobRecord(transaction, booking, {
        type: 'vitals',
        title: VISIT_TITLE,
        fileId,
      }),
  });
}
