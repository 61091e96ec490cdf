import type {
  RecordDetail,
  recordRoutes,
} from '@kushalam/domain/contract/records';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {STORED_FILE_JSON} from '../files/storedFile';
import {PREVIOUS_RESULT_COLUMN, RESULT_COLUMNS} from '../results/resultColumns';
import {logOpening} from './logOpening';
import {RECORD_COLUMNS, REPORT_VERSIONS_JSON} from './recordColumns';

const DETAIL_STATEMENT = `
  SELECT ${RECORD_COLUMNS},
    (SELECT ${STORED_FILE_JSON} FROM files WHERE id = records.file_id) AS file,
    (SELECT name FROM users WHERE id = records.added_by) AS "addedByName",
    records.added_by IS NOT DISTINCT FROM records.user_id AS "canEdit",
    (SELECT coalesce(json_agg(result), '[]') FROM (
       SELECT ${RESULT_COLUMNS}, ${PREVIOUS_RESULT_COLUMN}
       FROM results WHERE record_id = records.id ORDER BY position) result) AS results,
    CASE WHEN records.report_version > 0 THEN json_build_object(
      'tests', records.report_tests, 'pendingRowNames', records.pending_row_names,
      'versions', ${REPORT_VERSIONS_JSON}) END AS report,
    (SELECT coalesce(json_agg(json_build_object(
       'name', users.name, 'isSelf', users.id = records.user_id, 'openedAt', opened_at)
       ORDER BY opened_at DESC), '[]')
     FROM record_openings opening JOIN users ON users.id = opening.user_id
     WHERE record_id = records.id) AS "openedBy"
  FROM visible_records records WHERE records.user_id = $1 AND records.id = $2`;

export async function getRecord(
  context: Context,
  {user, params}: RouteRequest<typeof recordRoutes.getRecord>,
): Promise<RecordDetail> {
  const {database} = context;
  await logOpening(context, user.id, [params.id], 'values');
  const record = await database.queryOptional<RecordDetail>(DETAIL_STATEMENT, [
    user.id,
    params.id,
  ]);
  if (record) {
    return record;
  }
  const withdrawnRecord = await database.queryOptional(
    `SELECT id FROM records JOIN patient_access USING (patient_id)
     WHERE user_id = $1 AND id = $2 AND withdrawn_at IS NOT NULL`,
    [user.id, params.id],
  );
  throw new ProblemError(withdrawnRecord ? 'report_withdrawn' : 'not_found');
}
