import type {recordRoutes} from '@kushalam/domain/contract/records';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export function listVisibleRecords(
  {database}: Context,
  {user, body}: RouteRequest<typeof recordRoutes.listVisibleRecords>,
): Promise<RouteOutput<typeof recordRoutes.listVisibleRecords>> {
  return database.queryOne(
    `SELECT coalesce(array_agg(id), '{}') AS "recordIds",
       coalesce(json_object_agg(id, version) FILTER (WHERE version IS NOT NULL), '{}') AS "correctionVersions"
     FROM visible_records, LATERAL (
       SELECT max(version) AS version FROM report_versions WHERE record_id = id AND reason IS NOT NULL
     ) correction
     WHERE user_id = $1 AND id = ANY ($2)`,
    [user.id, body.recordIds],
  );
}
