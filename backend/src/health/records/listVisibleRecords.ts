import type {
  HealthRecord,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {RECORD_COLUMNS} from './recordColumns';

export async function listVisibleRecords(
  {database}: Context,
  {user, body}: RouteRequest<typeof recordRoutes.listVisibleRecords>,
): Promise<RouteOutput<typeof recordRoutes.listVisibleRecords>> {
  const records = await database.query<HealthRecord>(
    `SELECT ${RECORD_COLUMNS} FROM visible_records records WHERE user_id = $1 AND id = ANY ($2)`,
    [user.id, body.recordIds],
  );
  return {
    recordIds: records.map(record => record.id),
    outdatedRecordIds: records
      .filter(record => record.isCorrected && record.isUnread)
      .map(record => record.id),
  };
}
