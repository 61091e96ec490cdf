import type {resultRoutes} from '@kushalam/domain/contract/results';
import {addDays, toIndiaDate} from '@kushalam/domain/time';
import {requirePatientAccess} from '../../../people/access/requirePatientAccess';
import type {Context} from '../../../platform/context';
import type {Queryable} from '../../../platform/database';
import type {Download, RouteRequest} from '../../../platform/http/endpoint';
import {listLatestResults} from '../listLatestResults';
import {DATED_RESULT_COLUMNS, NEWEST_RESULT_FIRST} from '../resultColumns';
import {createSummaryPdf, type SummaryResult} from './createSummaryPdf';

const RECENT_DAY_COUNT = 365;
const MAX_UNMATCHED_ROW_COUNT = 500;

/** A test outside the analyte table has no trend, but a doctor must still see it. */
function listUnmatchedResults(
  database: Queryable,
  patientId: string,
): Promise<SummaryResult[]> {
  return database.query<SummaryResult>(
    `SELECT ${DATED_RESULT_COLUMNS}, NULL AS previous FROM (
       SELECT *, rank() OVER (PARTITION BY lower(test), lower(unit), lower(section)
                              ORDER BY collected_on DESC, record_sequence DESC) AS recency
       FROM (SELECT * FROM results WHERE patient_id = $1 AND analyte_code IS NULL
             ORDER BY results.analyte_code DESC, ${NEWEST_RESULT_FIRST} LIMIT ${MAX_UNMATCHED_ROW_COUNT}) newest
     ) results
     WHERE recency = 1 ORDER BY record_sequence DESC, position`,
    [patientId],
  );
}

/** Returns the results of the year that ends with the newest one, newest first. */
function selectRecentResults(results: SummaryResult[]): SummaryResult[] {
  const sorted = results.toSorted((first, second) =>
    second.collectedOn.localeCompare(first.collectedOn),
  );
  const [newest] = sorted;
  if (!newest) {
    return [];
  }
  const earliestDate = addDays(newest.collectedOn, -RECENT_DAY_COUNT);
  return sorted.filter(result => result.collectedOn >= earliestDate);
}

export async function downloadResultSummary(
  context: Context,
  request: RouteRequest<typeof resultRoutes.downloadResultSummary>,
): Promise<Download> {
  const {database, clock} = context;
  const {memberId, language} = request.query;
  const patient = await requirePatientAccess(
    database,
    request.user.id,
    memberId,
  );
  const latest = await listLatestResults(context, request);
  const unmatched = await listUnmatchedResults(database, patient.id);
  const results = selectRecentResults([...latest.items, ...unmatched]);
  const now = clock.now();
  return {
    fileName: `results-${toIndiaDate(now)}.pdf`,
    contentType: 'application/pdf',
    content: await createSummaryPdf({patient, results, language, now}),
  };
}
