import {plainDateSchema} from '@kushalam/domain/contract/fields';
import type {Page} from '@kushalam/domain/contract/page';
import type {
  HealthRecord,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import {z} from 'zod';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';
import {RECORD_COLUMNS} from './recordColumns';
import {MATCHES_SEARCH, parseSearch} from './recordSearch';

type ListedRecord = HealthRecord & {sequence: number};

const sortKeySchema = z.tuple([z.boolean(), plainDateSchema, z.int()]);
const FIRST_SORT_KEY = [true, 'infinity', 0];
const ORDER = 'pinned DESC, date DESC, sequence DESC';

/** Reads one page per member from the index, then merges the pages. */
function createStatement(
  typeCondition: string,
  searchCondition: string,
): string {
  return `
    SELECT ${RECORD_COLUMNS}, records.sequence
    FROM patient_access access, LATERAL (
      SELECT records.*, access.user_id, access.member_id FROM records
      WHERE patient_id = access.patient_id AND withdrawn_at IS NULL AND ${typeCondition}
        AND ${searchCondition}
        AND (pinned, date, sequence) < ($5::boolean, $6::date, $7::bigint)
      ORDER BY ${ORDER} LIMIT $4::integer
    ) records
    WHERE access.user_id = $1::uuid AND access.member_id = coalesce($2::uuid, access.member_id)
    ORDER BY ${ORDER} LIMIT $4::integer`;
}

// Separate statements, because a type has its own index and a search its own setup cost.
function createStatements(searchCondition: string): {
  anyType: string;
  oneType: string;
} {
  return {
    anyType: createStatement('$3::text IS NULL', searchCondition),
    oneType: createStatement('type = $3::text', searchCondition),
  };
}

const LIST_STATEMENTS = createStatements('true');
const SEARCH_STATEMENTS = createStatements(MATCHES_SEARCH);

export async function listRecords(
  {database}: Context,
  {user, query}: RouteRequest<typeof recordRoutes.listRecords>,
): Promise<Page<HealthRecord>> {
  const {memberId, type, search = '', cursor, limit} = query;
  const sortKey = decodeCursor(cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const values = [user.id, memberId, type, limit + 1, ...sortKey];
  const variant = type ? 'oneType' : 'anyType';
  const rows = search
    ? await database.query<ListedRecord>(SEARCH_STATEMENTS[variant], [
        ...values,
        ...parseSearch(search),
      ])
    : await database.queryBatched<ListedRecord>(
        LIST_STATEMENTS[variant],
        values,
      );
  if (rows.length === 0 && memberId) {
    await requirePatientAccess(database, user.id, memberId);
  }
  const {items, nextCursor} = createPage(rows, limit, row => [
    row.pinned,
    row.date,
    row.sequence,
  ]);
  return {items: items.map(({sequence, ...record}) => record), nextCursor};
}
