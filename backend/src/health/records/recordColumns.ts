import {FILE_URL_PREFIX} from '@kushalam/domain/contract/files';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/problemError';
import {STORED_FILE_JSON} from '../files/storedFile';

/** The columns that make a `HealthRecord`, from `visible_records` aliased as `records`. */
export const RECORD_COLUMNS = `
  records.id, records.member_id AS "memberId", records.type, records.title,
  records.localized_title AS "localizedTitle", records.date,
  '${FILE_URL_PREFIX}' || records.file_id AS "fileUrl", records.booking_id AS "bookingId",
  records.pinned, records.source, records.provider_name AS "providerName",
  records.report_status AS "reportStatus", records.is_corrected AS "isCorrected",
  records.report_version AS "reportVersion",
  records.result_count AS "resultCount", records.outside_range_count AS "outsideRangeCount",
  records.in_range_count AS "inRangeCount", records.has_critical_result AS "hasCriticalResult",
  records.report_version > 0 AND records.report_version > coalesce((
    SELECT read_version FROM record_openings opening
    WHERE opening.record_id = records.id AND opening.user_id = records.user_id
  ), 0) AS "isUnread"`;

/** SQL for the `ReportVersion[]` of a row of `records`, newest first. */
export const REPORT_VERSIONS_JSON = `(
  SELECT json_agg(json_build_object(
    'version', version, 'status', status, 'publishedAt', published_at,
    'file', ${STORED_FILE_JSON}, 'reason', reason, 'changes', changes) ORDER BY version DESC)
  FROM report_versions JOIN files ON files.id = report_versions.file_id
  WHERE record_id = records.id)`;

export async function getVisibleRecord(
  database: Queryable,
  userId: string,
  recordId: string,
): Promise<HealthRecord> {
  return requireFound(
    await database.queryOptional<HealthRecord>(
      `SELECT ${RECORD_COLUMNS} FROM visible_records records WHERE user_id = $1 AND id = $2`,
      [userId, recordId],
    ),
  );
}
