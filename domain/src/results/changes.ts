import {matchAnalyte} from './matchAnalyte';
import type {PrintedRow} from './row';

export interface RowChange {
  test: string;
  analyteCode: string | null;
  /** Null for an added row. */
  before: PrintedRow | null;
  /** Null for a removed row. */
  after: PrintedRow | null;
}

/** Keys rows by analyte, or by name when unmatched. A repeated key is numbered in order. */
function indexRows(rows: readonly PrintedRow[]): Map<string, PrintedRow> {
  const occurrenceCounts = new Map<string, number>();
  return new Map(
    rows.map(row => {
      const key = matchAnalyte(row)?.code ?? row.test.toLowerCase();
      const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
      occurrenceCounts.set(key, occurrence);
      return [`${key}#${occurrence}`, row];
    }),
  );
}

/** Returns the rows whose value, unit or range differs between two versions of a report. */
export function diffRows(
  oldRows: readonly PrintedRow[],
  newRows: readonly PrintedRow[],
): RowChange[] {
  const oldByKey = indexRows(oldRows);
  const newByKey = indexRows(newRows);
  return [...new Map([...oldByKey, ...newByKey])]
    .map(([key, row]) => ({
      test: row.test,
      analyteCode: matchAnalyte(row)?.code ?? null,
      before: oldByKey.get(key) ?? null,
      after: newByKey.get(key) ?? null,
    }))
    .filter(
      ({before, after}) =>
        before?.value !== after?.value ||
        before?.unit !== after?.unit ||
        before?.range !== after?.range,
    );
}
