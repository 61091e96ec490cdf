import {parseFields} from '@kushalam/backend/platform/http/parseInput';
import {requireFound} from '@kushalam/backend/platform/problemError';
import {idParamsSchema, type Gender} from '@kushalam/domain/contract/fields';
import {getAge, type PlainDate} from '@kushalam/domain/time';
import {Router} from 'express';
import {z} from 'zod';
import type {DevServer} from '../DevServer';
import {createLabReportPdf} from './createLabReportPdf';
import {createCriticalReportRows, createReportRows} from './reportRows';

interface ReportDetails {
  labName: string | null;
  patientName: string;
  dob: PlainDate;
  gender: Gender | null;
  sampleNumber: string;
  collectedAt: string | null;
  loincCodes: string[];
}

const OTHER_PATIENT_NAME = 'Gurpreet Singh Gill';

const reportQuerySchema = z.object({
  kind: z
    .enum(['normal', 'critical', 'wrong-name'], 'required')
    .default('normal'),
});

async function getReportDetails(
  server: DevServer,
  bookingId: string,
): Promise<ReportDetails> {
  return requireFound(
    await server.database.queryOptional<ReportDetails>(
      `SELECT lab.name AS "labName", patients.name AS "patientName", patients.dob, patients.gender,
         coalesce(bookings.sample_number, bookings.reference) AS "sampleNumber",
         bookings.service_started_at AS "collectedAt",
         ARRAY(SELECT unnest(loinc_codes)
               FROM jsonb_to_recordset(bookings.items) AS item (id text)
               JOIN lab_tests USING (id)) AS "loincCodes"
       FROM bookings
       JOIN patients ON patients.id = bookings.patient_id
       LEFT JOIN users lab ON lab.id = bookings.provider_id
       WHERE bookings.id = $1 AND bookings.type = 'lab'`,
      [bookingId],
    ),
  );
}

/** `GET /reports/:id?kind=` downloads a report of the tests in a booking. */
export function createReportRouter(server: DevServer): Router {
  return Router().get('/reports/:id', async (request, response) => {
    const {id} = parseFields(idParamsSchema, request.params);
    const {kind} = parseFields(reportQuerySchema, request.query);
    const details = await getReportDetails(server, id);
    const now = server.clock.now();
    const createRows =
      kind === 'critical' ? createCriticalReportRows : createReportRows;

    const pdf = await createLabReportPdf({
      labName: details.labName ?? 'Diagnostic Laboratory',
      patientName:
        kind === 'wrong-name' ? OTHER_PATIENT_NAME : details.patientName,
      age: getAge(details.dob, now),
      gender: details.gender ?? 'other',
      sampleNumber: details.sampleNumber,
      collectedAt: new Date(details.collectedAt ?? now),
      rows: createRows(details.loincCodes),
    });
    response.attachment(`${details.sampleNumber}-${kind}.pdf`).send(pdf);
  });
}
