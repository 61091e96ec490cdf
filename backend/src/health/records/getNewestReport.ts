import type {
  HealthRecord,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {RECORD_COLUMNS} from './recordColumns';

export async function getNewestReport(
  {database}: Context,
  {user, params}: RouteRequest<typeof recordRoutes.getNewestReport>,
): Promise<{record: HealthRecord | null}> {
  const record = await database.queryOptional<HealthRecord>(
    `SELECT ${RECORD_COLUMNS} FROM visible_records records
     WHERE user_id = $1 AND type = 'lab_report'
       AND patient_id = (SELECT patient_id FROM patient_access WHERE user_id = $1 AND member_id = $2)
     ORDER BY issued_at DESC, sequence DESC LIMIT 1`,
    [user.id, params.id],
  );
  if (!record) {
    await requirePatientAccess(database, user.id, params.id);
  }
  return {record: record ?? null};
}
