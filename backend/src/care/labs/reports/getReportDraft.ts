import type {ReportVersion} from '@kushalam/domain/contract/records';
import type {
  ReportDraft,
  ReportRow,
  reportRoutes,
} from '@kushalam/domain/contract/reports';
import {getAnalyte} from '@kushalam/domain/results/analytes';
import {matchPrintedName} from '@kushalam/domain/results/patientName';
import {toReportRow, type PrintedRow} from '@kushalam/domain/results/row';
import {CELL_COUNT_UNIT} from '@kushalam/domain/results/units';
import {getAge, toIndiaDate} from '@kushalam/domain/time';
import {isPublishedForAnotherPatient} from '../../../health/records/duplicateFiles';
import {REPORT_VERSIONS_JSON} from '../../../health/records/recordColumns';
import {readUpload, type ReaderContext} from '../../../health/records/uploads';
import {
  findAlert,
  listAlerts,
} from '../../../health/results/critical/bookingAlerts';
import {createResult, hasValue} from '../../../health/results/storeResults';
import type {Queryable} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {getLabJob, type LabJob} from '../labJobs';
import {mergeRows} from './reportResults';
import {findCurrentReport, type CurrentReport} from './currentReport';

/** Ranges stay empty: a result is judged only against the range that its own lab gives. */
function createEmptyRows(
  {tests}: LabJob,
  currentReport: CurrentReport | null,
): PrintedRow[] {
  const publishedCodes = new Set(
    currentReport?.results.map(result => result.analyteCode),
  );
  const unreportedCodes = new Set(
    tests.filter(test => !test.isReported).flatMap(test => test.loincCodes),
  );
  return [...unreportedCodes]
    .filter(code => !publishedCodes.has(code))
    .flatMap(code => getAnalyte(code) ?? [])
    .map(analyte => ({
      test: analyte.name.en,
      value: '',
      // Labs print cell counts per µL, in thousands or in lakhs, so no unit is assumed.
      unit: analyte.unit === CELL_COUNT_UNIT ? '' : analyte.unit,
      range: '',
    }));
}

async function describeUpload(
  context: ReaderContext,
  {lab, patient}: LabJob,
  fileUrl: string,
): Promise<ReportDraft['upload']> {
  const {file, sha256, reading} = await readUpload(context, lab.id, fileUrl, {
    retryTimeout: true,
  });
  return {
    file,
    reading,
    nameCheck: matchPrintedName(reading, patient),
    isPublishedForAnotherPatient: await isPublishedForAnotherPatient(
      context.database,
      sha256,
      patient.id,
    ),
  };
}

async function describePublished(
  database: Queryable,
  {recordId, version, status, results}: CurrentReport,
): Promise<ReportDraft['published']> {
  const {versions} = await database.queryOne<{versions: ReportVersion[]}>(
    `SELECT ${REPORT_VERSIONS_JSON} AS versions FROM records WHERE id = $1`,
    [recordId],
  );
  return {recordId, version, status, rows: results.map(toReportRow), versions};
}

export async function getReportDraft(
  context: ReaderContext,
  {user, params, query}: RouteRequest<typeof reportRoutes.getReportDraft>,
): Promise<ReportDraft> {
  const {database, clock} = context;
  const job = await getLabJob(database, params.id, user.id);
  const {booking, patient} = job;
  const upload = query.fileUrl
    ? await describeUpload(context, job, query.fileUrl)
    : null;
  const currentReport = await findCurrentReport(database, job);
  const published =
    currentReport && (await describePublished(database, currentReport));
  const alerts = await listAlerts(database, booking.id);

  function markIfAlerted(row: PrintedRow): ReportRow {
    return {
      ...row,
      isCritical:
        findAlert(alerts, createResult(row, patient.gender)) !== undefined,
    };
  }

  function listRows(readRows: PrintedRow[]): PrintedRow[] {
    if (query.purpose === 'correct') {
      return mergeRows(published?.rows ?? [], readRows.filter(hasValue));
    }
    return readRows.length > 0 ? readRows : createEmptyRows(job, currentReport);
  }

  return {
    bookingId: booking.id,
    sampleNumber: job.sampleNumber,
    collectedOn: toIndiaDate(job.collectedAt),
    patient: {
      name: patient.name,
      age: getAge(patient.dob, clock.now()),
      gender: patient.gender,
    },
    tests: job.tests.map(({id, name, isReported}) => ({id, name, isReported})),
    published,
    upload,
    rows: listRows(upload?.reading.rows ?? []).map(markIfAlerted),
  };
}
