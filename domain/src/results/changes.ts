import {matchAnalyte} from './matchAnalyte';
import type {PrintedRow} from './row';
import {getSpecificName} from './specimen';

export interface RowChange {
  test: string;
  analyteCode: string | null;
  /** Null for an added row. */
  before: PrintedRow | null;
  /** Null for a removed row. */
  after: PrintedRow | null;
}

/** Keys rows by analyte, or by name when unmatched. A repeated key is numbered in order. */
export function indexRows<Row extends PrintedRow>(
  rows: readonly Row[],
  getName: (row: Row) => string = getSpecificName,
): Map<string, Row> {
  const occurrenceCounts = new Map<string, number>();
  return new Map(
    rows.map(row => {
      const key = matchAnalyte(row)?.code ?? getName(row).toLowerCase();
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

/** Fills `rows` from the `pastedRows` of the same tests, and appends the other pasted rows. */
export function mergePastedRows<Row extends PrintedRow>(
  rows: readonly Row[],
  pastedRows: readonly Row[],
): Row[] {
  // Rows pasted without headings can match only by their own names.
  const getName = pastedRows.some(({section}) => section)
    ? getSpecificName
    : ({test}: Row) => test;
  const rowsByKey = indexRows(rows, getName);
  for (const [key, pasted] of indexRows(pastedRows, getName)) {
    const existing = rowsByKey.get(key) ?? pasted;
    // A range belongs to its unit, so the two are replaced together or not at all.
    const {unit, range} = pasted.unit || pasted.range ? pasted : existing;
    rowsByKey.set(key, {...existing, value: pasted.value, unit, range});
  }
  return [...rowsByKey.values()];
}
