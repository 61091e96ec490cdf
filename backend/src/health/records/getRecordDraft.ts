import type {
  RecordDraft,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import {matchPrintedName} from '@kushalam/domain/results/patientName';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {RouteRequest} from '../../platform/http/endpoint';
import {readUpload, type ReaderContext} from './uploads';

export async function getRecordDraft(
  context: ReaderContext,
  {user, params, query}: RouteRequest<typeof recordRoutes.getRecordDraft>,
): Promise<RecordDraft> {
  const patient = await requirePatientAccess(
    context.database,
    user.id,
    params.id,
  );
  const {file, reading} = await readUpload(context, user.id, query.fileUrl, {
    retryTimeout: true,
  });
  return {file, reading, nameCheck: matchPrintedName(reading, patient)};
}
