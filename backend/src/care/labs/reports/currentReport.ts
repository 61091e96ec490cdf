import {createHash} from 'node:crypto';
import type {ReportTest} from '@kushalam/domain/contract/records';
import type {Publication} from '@kushalam/domain/contract/reports';
import type {PlainDate} from '@kushalam/domain/time';
import {
  STORED_RESULTS_JSON,
  type StoredResult,
} from '../../../health/results/storeResults';
import type {Queryable} from '../../../platform/database';
import type {LabJob} from '../labJobs';
import type {CheckedFile} from './checkReportFile';

/** The newest version of the report that the family has. */
export interface CurrentReport extends Publication {
  date: PlainDate;
  file: CheckedFile;
  results: StoredResult[];
  tests: ReportTest[];
  pendingRowNames: string[];
  publicationsByRequestHash: Record<string, Publication>;
}

export function hashRequest(parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

export async function findCurrentReport(
  database: Queryable,
  {booking}: LabJob,
): Promise<CurrentReport | null> {
  if (!booking.recordId) {
    return null;
  }
  return database.queryOne<CurrentReport>(
    `SELECT records.id AS "recordId", newest.version, records.report_status AS status, records.date,
       records.report_tests AS tests, records.pending_row_names AS "pendingRowNames",
       json_build_object('fileId', files.id, 'sha256', files.sha256, 'printedName', newest.printed_name,
                         'nameCheck', newest.name_check, 'isDuplicate', newest.is_duplicate_file) AS file,
       ${STORED_RESULTS_JSON} AS results,
       (SELECT json_object_agg(request_hash,
                 json_build_object('recordId', record_id, 'version', version, 'status', status))
        FROM report_versions WHERE record_id = records.id) AS "publicationsByRequestHash"
     FROM records
     JOIN report_versions newest ON newest.record_id = records.id AND newest.version = records.report_version
     JOIN files ON files.id = newest.file_id
     WHERE records.id = $1`,
    [booking.recordId],
  );
}
