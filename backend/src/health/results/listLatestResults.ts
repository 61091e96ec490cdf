import type {
  LatestResult,
  resultRoutes,
} from '@kushalam/domain/contract/results';
import {ANALYTES} from '@kushalam/domain/results/analytes';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {
  DATED_RESULT_COLUMNS,
  NEWEST_RESULT_FIRST,
  PREVIOUS_RESULT_COLUMN,
} from './resultColumns';

const ANALYTE_CODES = ANALYTES.map(analyte => analyte.code);

/** Probes the index once per analyte, so the cost does not grow with the history. */
export async function listLatestResults(
  {database}: Context,
  {user, query}: RouteRequest<typeof resultRoutes.listLatestResults>,
): Promise<{items: LatestResult[]}> {
  const items = await database.query<LatestResult>(
    `SELECT ${DATED_RESULT_COLUMNS}, ${PREVIOUS_RESULT_COLUMN}
     FROM patient_access access, unnest($3::text[]) AS code, LATERAL (
       SELECT * FROM distinct_results results
       WHERE patient_id = access.patient_id AND analyte_code = code
       ORDER BY ${NEWEST_RESULT_FIRST} LIMIT 1
     ) results
     WHERE access.user_id = $1 AND access.member_id = $2
     ORDER BY results.collected_on DESC, results.record_sequence DESC, results.position`,
    [user.id, query.memberId, ANALYTE_CODES],
  );
  if (items.length === 0) {
    await requirePatientAccess(database, user.id, query.memberId);
  }
  return {items};
}
