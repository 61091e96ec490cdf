import type {Transaction} from '../../platform/database';
import {publishRecordChange} from './writeRecord';

/** Stops a partial report from promising tests that were refunded and will not follow. */
export async function closePartialReport(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const {patientId} = await transaction.queryOne<{patientId: string}>(
    `UPDATE records SET report_status = 'final', pending_row_names = '{}',
       report_tests = jsonb_path_query_array(report_tests, '$[*] ? (@.isReported == true)')
     WHERE id = $1 RETURNING patient_id AS "patientId"`,
    [recordId],
  );
  await publishRecordChange(transaction, recordId, patientId);
}
