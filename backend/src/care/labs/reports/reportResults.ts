import type {ReportRow} from '@kushalam/domain/contract/reports';
import {
  diffRows,
  indexRows,
  type RowChange,
} from '@kushalam/domain/results/changes';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {toIndiaDate} from '@kushalam/domain/time';
import {
  createResult,
  hasValue,
  type StoredResult,
} from '../../../health/results/storeResults';
import type {LabJob} from '../labJobs';

/** Judges the rows that have a value. A row that was published before keeps its collection date. */
export function createReportResults(
  job: LabJob,
  rows: ReportRow[],
  publishedResults: StoredResult[],
): StoredResult[] {
  const collectedOn = toIndiaDate(job.collectedAt);
  const results = rows
    .filter(hasValue)
    .map(row => ({collectedOn, ...createResult(row, job.patient.gender)}));
  if (publishedResults.length === 0) {
    return results;
  }
  const publishedByKey = indexRows(publishedResults);
  return [...indexRows(results)].map(([key, result]) => ({
    ...result,
    collectedOn: publishedByKey.get(key)?.collectedOn ?? collectedOn,
  }));
}

/** Returns `oldRows` with `newRows` in place of the rows for the same tests, then the other new rows. */
export function mergeRows<Row extends PrintedRow>(
  oldRows: Row[],
  newRows: Row[],
): Row[] {
  return [...new Map([...indexRows(oldRows), ...indexRows(newRows)]).values()];
}

/** Returns the names that were announced without a value and still have none. */
export function listPendingRowNames(
  previousNames: string[],
  rows: PrintedRow[],
): string[] {
  const reportedNames = new Set(rows.filter(hasValue).map(row => row.test));
  return [
    ...new Set([
      ...previousNames.filter(name => !reportedNames.has(name)),
      ...rows.filter(row => !hasValue(row)).map(row => row.test),
    ]),
  ];
}

export function diffResults(
  oldResults: StoredResult[],
  newResults: StoredResult[],
): RowChange[] {
  const toPrintedRow = ({
    test,
    value,
    unit,
    range,
    section,
  }: StoredResult): PrintedRow => ({test, value, unit, range, section});
  return diffRows(oldResults.map(toPrintedRow), newResults.map(toPrintedRow));
}
