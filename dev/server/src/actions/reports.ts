import {fileRoutes, type StoredFile} from '@kushalam/domain/contract/files';
import {
  recordRoutes,
  type HealthRecord,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {
  reportRoutes,
  type Publication,
} from '@kushalam/domain/contract/reports';
import type {RouteInput} from '@kushalam/domain/contract/route';
import {isBeyondCriticalLimit} from '@kushalam/domain/results/criticalLimits';
import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {fromIndiaTime} from '@kushalam/domain/time';
import {readResponse, type ApiClient} from '../apiClient';
import {createLabReportPdf} from '../reports/createLabReportPdf';
import {createReportRows} from '../reports/reportRows';
import type {Person} from './people';

type PublishBody = RouteInput<typeof reportRoutes.publishReport>['body'];
type RecordBody = RouteInput<typeof recordRoutes.createRecord>['body'];

/** The defaults are the patient's own name and in-range values for the tests still owed. */
export interface ReportContent {
  patientName?: string;
  valuesByLoinc?: Record<string, string>;
  rows?: PrintedRow[];
}

export async function uploadFile(
  person: ApiClient,
  content: Uint8Array | string,
  name = 'report.pdf',
): Promise<StoredFile> {
  const body = new FormData();
  body.set('file', new Blob([Buffer.from(content)]), name);
  return readResponse(
    fileRoutes.uploadFile,
    await person.send(fileRoutes.uploadFile, {body}),
  );
}

/** Generates the PDF that the lab's own system would print for a collected booking. */
export async function createBookingReportPdf(
  lab: Person,
  bookingId: string,
  content: ReportContent = {},
): Promise<Buffer> {
  const {patient, sampleNumber, collectedOn, rows} = await lab.call(
    reportRoutes.getReportDraft,
    {params: {id: bookingId}},
  );
  const unreportedCodes = rows.flatMap(row => matchAnalyte(row)?.code ?? []);
  return createLabReportPdf({
    labName: lab.name,
    patientName: content.patientName ?? patient.name,
    age: patient.age,
    gender: patient.gender ?? 'other',
    sampleNumber,
    collectedAt: fromIndiaTime(collectedOn, '07:15'),
    rows:
      content.rows ?? createReportRows(unreportedCodes, content.valuesByLoinc),
  });
}

/** Uploads a generated report and publishes the rows read from it, marking values beyond a critical limit. */
export async function publishReport(
  lab: Person,
  bookingId: string,
  {
    patientName,
    valuesByLoinc,
    rows,
    ...body
  }: ReportContent & Partial<Omit<PublishBody, 'rows' | 'fileUrl'>> = {},
): Promise<Publication & {fileUrl: string}> {
  const params = {id: bookingId};
  const {fileUrl} = await uploadFile(
    lab,
    await createBookingReportPdf(lab, bookingId, {
      patientName,
      valuesByLoinc,
      rows,
    }),
  );
  const draft = await lab.call(reportRoutes.getReportDraft, {
    params,
    query: {fileUrl},
  });
  const checkedRows = draft.rows.map(row => ({
    ...row,
    isCritical: isBeyondCriticalLimit(row),
  }));
  const publication = await lab.call(reportRoutes.publishReport, {
    params,
    body: {...body, fileUrl, rows: checkedRows},
  });
  return {...publication, fileUrl};
}

/** Corrects published values and keeps the file. */
export async function correctReport(
  lab: ApiClient,
  bookingId: string,
  valuesByLoinc: Record<string, string>,
  reason = 'A value was entered wrongly',
): Promise<Publication> {
  const params = {id: bookingId};
  const {published} = await lab.call(reportRoutes.getReportDraft, {params});
  if (!published) {
    throw new Error(`Booking ${bookingId} has no published report`);
  }
  const rows = published.rows
    .map(row => ({
      ...row,
      value: valuesByLoinc[matchAnalyte(row)?.code ?? ''] ?? row.value,
    }))
    .map(row => ({...row, isCritical: isBeyondCriticalLimit(row)}));
  return lab.call(reportRoutes.correctReport, {
    params,
    body: {baseVersion: published.version, reason, rows},
  });
}

export function withdrawReport(
  lab: ApiClient,
  bookingId: string,
  recordId: string,
  reason = 'The samples were mixed up',
): Promise<void> {
  return lab.call(reportRoutes.withdrawReport, {
    params: {id: bookingId},
    body: {recordId, reason},
  });
}

/** Uploads a file as the family. A lab report gets the rows read from it. */
export async function addRecord(
  person: ApiClient,
  content: Uint8Array | string,
  fields: Omit<RecordBody, 'fileUrl'>,
): Promise<HealthRecord> {
  const {fileUrl} = await uploadFile(person, content, fields.title);
  const draft =
    fields.type === 'lab_report'
      ? await person.call(recordRoutes.getRecordDraft, {
          params: {id: fields.memberId},
          query: {fileUrl},
        })
      : undefined;
  return person.call(recordRoutes.createRecord, {
    body: {rows: draft?.reading.rows, ...fields, fileUrl},
  });
}

export function getRecord(
  person: ApiClient,
  id: string,
): Promise<RecordDetail> {
  return person.call(recordRoutes.getRecord, {params: {id}});
}
