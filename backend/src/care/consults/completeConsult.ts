import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {LocalizedText} from '@kushalam/domain/language';
import {getJob} from '../../bookings/journey/getJob';
import type {BookingContext} from '../../bookings/journey/hooks';
import {fileJobRecord, storeJobPdf} from '../../bookings/journey/jobDocuments';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {createNoteBlocks, NOTE_TEXTS} from './noteDocument';

type NoteRequest = RouteRequest<typeof jobRoutes.completeConsult>;

function getRecordKind({user, body}: NoteRequest): {
  type: 'prescription' | 'document';
  title: LocalizedText;
} {
  const isDoctor = user.role === 'doctor';
  if (body.medicines.length === 0) {
    return {
      type: 'document',
      title: isDoctor ? NOTE_TEXTS.note : NOTE_TEXTS.dietPlan,
    };
  }
  if (!isDoctor) {
    throw new ProblemError('only_doctors_prescribe');
  }
  return {type: 'prescription', title: NOTE_TEXTS.prescription};
}

export async function completeConsult(
  context: BookingContext,
  request: NoteRequest,
): Promise<Job> {
  const note = request.body;
  const {type, title} = getRecordKind(request);
  const mode = (await getJob(context, request)).consult?.mode;
  if (!mode) {
    throw new ProblemError('step_not_allowed');
  }
  const fileId = await storeJobPdf(context, request, title, translate =>
    createNoteBlocks(note, mode, translate),
  );
  return takeJobStep(context, request, {
    step: 'consult_completed',
    async fileRecord(transaction, booking) {
      const recordId = await fileJobRecord(transaction, booking, {
        type,
        title,
        fileId,
      });
      if (type === 'prescription') {
        await transaction.query(
          'INSERT INTO prescriptions (record_id, medicines) VALUES ($1, $2)',
          [recordId, JSON.stringify(note.medicines)],
        );
      }
      return recordId;
    },
  });
}
