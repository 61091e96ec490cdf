import type {Gender} from '@kushalam/domain/contract/fields';
import type {Result} from '@kushalam/domain/contract/results';
import {interpretRow} from '@kushalam/domain/results/interpretRow';
import type {PrintedRow} from '@kushalam/domain/results/row';
import type {PlainDate} from '@kushalam/domain/time';
import type {Queryable, Transaction} from '../../platform/database';
import {RESULT_COLUMNS} from './resultColumns';

/** After a recollection, the results of one report have different dates. */
export interface StoredResult extends Result {
  collectedOn: PlainDate;
}

export function hasValue(row: PrintedRow): boolean {
  return row.value !== '';
}

export function createResult(
  row: PrintedRow & {isCritical?: boolean},
  gender: Gender | null,
): Result {
  const {test, value, unit, range, section = '', isCritical = false} = row;
  return {
    test,
    value,
    unit,
    range,
    section,
    isCritical,
    ...interpretRow(row, gender),
  };
}

/** SQL for the `StoredResult[]` of a row of `records`, in the report's order. */
export const STORED_RESULTS_JSON = `(
  SELECT coalesce(json_agg(result), '[]') FROM (
    SELECT ${RESULT_COLUMNS}, collected_on AS "collectedOn"
    FROM results WHERE record_id = records.id ORDER BY position) result)`;

export async function listStoredResults(
  database: Queryable,
  recordId: string,
): Promise<StoredResult[]> {
  const {results} = await database.queryOne<{results: StoredResult[]}>(
    `SELECT ${STORED_RESULTS_JSON} AS results FROM records WHERE id = $1`,
    [recordId],
  );
  return results;
}

export async function insertResults(
  transaction: Transaction,
  recordId: string,
  results: StoredResult[],
): Promise<void> {
  if (results.length === 0) {
    return;
  }
  await transaction.deferStatement(
    `INSERT INTO results (record_id, patient_id, record_sequence, provider_name, position, collected_on,
                          test, value, unit, range, section, analyte_code, flag, number,
                          range_low, range_high, factor, is_critical)
     SELECT records.id, records.patient_id, records.sequence, records.provider_name, result.*
     FROM records, json_to_recordset($2) AS result (
       position integer, "collectedOn" date, test text, value text, unit text, range text, section text,
       "analyteCode" text, flag text, number float8, "rangeLow" float8, "rangeHigh" float8,
       factor float8, "isCritical" boolean)
     WHERE records.id = $1`,
    [
      recordId,
      JSON.stringify(
        results.map((result, position) => ({position, ...result})),
      ),
    ],
  );
}

export async function deleteResults(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  await transaction.deferStatement('DELETE FROM results WHERE record_id = $1', [
    recordId,
  ]);
}
