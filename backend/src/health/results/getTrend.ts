import {plainDateSchema} from '@kushalam/domain/contract/fields';
import type {Page} from '@kushalam/domain/contract/page';
import type {
  DatedResult,
  resultRoutes,
} from '@kushalam/domain/contract/results';
import {z} from 'zod';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';
import {DATED_RESULT_COLUMNS, NEWEST_RESULT_FIRST} from './resultColumns';

const sortKeySchema = z.tuple([plainDateSchema, z.int(), z.int32()]);
const FIRST_SORT_KEY = ['infinity', 0, 0];

export async function getTrend(
  {database}: Context,
  {user, params, query}: RouteRequest<typeof resultRoutes.getTrend>,
): Promise<Page<DatedResult>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const rows = await database.queryBatched<
    DatedResult & {sequence: number; position: number}
  >(
    `SELECT ${DATED_RESULT_COLUMNS}, record_sequence AS sequence, position
     FROM distinct_results results
     WHERE patient_id = (SELECT patient_id FROM patient_access WHERE user_id = $1::uuid AND member_id = $2::uuid)
       AND analyte_code = $3::text
       AND (collected_on, record_sequence, position) < ($5::date, $6::bigint, $7::integer)
     ORDER BY ${NEWEST_RESULT_FIRST} LIMIT $4::integer`,
    [user.id, query.memberId, params.analyteCode, query.limit + 1, ...sortKey],
  );
  if (rows.length === 0) {
    await requirePatientAccess(database, user.id, query.memberId);
  }
  const {items, nextCursor} = createPage(rows, query.limit, row => [
    row.collectedOn,
    row.sequence,
    row.position,
  ]);
  return {
    items: items.map(({sequence, position, ...result}) => result),
    nextCursor,
  };
}
