import type {ReadingRow} from '@kushalam/domain/results/reading';
import {isQualitativeValue} from './syntax/values';

function getMeasurementKey({test, value, unit}: ReadingRow): string {
  return [test, value, unit].join('\t').toLowerCase();
}

/** Urine and stool can both have "Pus cells 2-4" or "pH 6.0", so only measurements count as repeated. */
function isMeasurement({value, unit}: ReadingRow): boolean {
  return (
    value !== '' &&
    unit !== '' &&
    !isQualitativeValue(value) &&
    !/pf/i.test(unit)
  );
}

/** Keeps one row of each measurement that a summary prints a second time: the first that has a range. */
export function removeRepeatedRows(rows: ReadingRow[]): ReadingRow[] {
  const keptRows = new Map<string, ReadingRow>();
  for (const row of rows) {
    if (!keptRows.get(getMeasurementKey(row))?.range) {
      keptRows.set(getMeasurementKey(row), row);
    }
  }
  return rows.filter(
    row => !isMeasurement(row) || keptRows.get(getMeasurementKey(row)) === row,
  );
}
