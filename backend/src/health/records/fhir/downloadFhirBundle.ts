import type {recordRoutes} from '@kushalam/domain/contract/records';
import type {Context} from '../../../platform/context';
import type {Download, RouteRequest} from '../../../platform/http/endpoint';
import {requireFound} from '../../../platform/problemError';
import {STORED_FILE_JSON} from '../../files/storedFile';
import {STORED_RESULTS_JSON} from '../../results/storeResults';
import {logOpening} from '../logOpening';
import {createFhirBundle} from './createFhirBundle';
import type {ExportedReport} from './exportedReport';

export async function downloadFhirBundle(
  context: Context,
  {user, params}: RouteRequest<typeof recordRoutes.downloadFhirBundle>,
): Promise<Download> {
  const {database, fileStore, clock} = context;
  const report = requireFound(
    await database.queryOptional<ExportedReport>(
      `SELECT id, title, date, report_status AS "reportStatus", is_corrected AS "isCorrected",
         greatest(report_version, 1) AS version, issued_at AS "issuedAt",
         (SELECT ${STORED_FILE_JSON} FROM files WHERE id = records.file_id) AS file,
         (SELECT json_build_object('id', id, 'name', name, 'dob', dob, 'gender', gender)
          FROM patients WHERE id = records.patient_id) AS patient,
         (SELECT json_build_object('id', id, 'name', name, 'phone', phone)
          FROM users WHERE id = records.provider_id) AS lab,
         ${STORED_RESULTS_JSON} AS results
       FROM visible_records records WHERE user_id = $1 AND id = $2 AND type = 'lab_report'`,
      [user.id, params.id],
    ),
  );
  await logOpening(context, user.id, [report.id], 'file');
  const bundle = createFhirBundle(
    report,
    await fileStore.getBytes(report.file.id),
    clock.now(),
  );
  return {
    fileName: `lab-report-${report.date}.fhir.json`,
    contentType: 'application/fhir+json',
    content: Buffer.from(JSON.stringify(bundle)),
  };
}
