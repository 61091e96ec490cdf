import type {ReadingRow} from '@kushalam/domain/results/reading';
import type {TextBox} from '../layout/geometry';
import {removeBrackets} from '../syntax/patterns';
import {extractUnit} from '../syntax/ranges';
import {cleanTestName, isTestName} from '../syntax/testNames';
import {isKnownUnit, isPlausibleUnit} from '../syntax/units';
import {isPendingNotice, isPlaceholder, isValue} from '../syntax/values';
import type {TableRow} from './groupRows';
import type {NameFormat} from './nameFormat';
import {readRange} from './readRange';
import {readTestName} from './readTestName';

/** A row as it is reported, and the printed cells that it was read from. */
export interface Result {
  row: ReadingRow;
  cells: TableRow;
}

const UNIT_IN_NAME = /[([]([^([]*[/%][^([]*|fl|pg)[)\]]$/i;

function getTexts(lines: TextBox[]): string[] {
  return lines.map(line => line.text).filter(text => !isPlaceholder(text));
}

function readUnit(lines: TextBox[]): string {
  // The unit may be repeated beside each line of the range.
  const texts = [...new Set(getTexts(lines))].map(removeBrackets);
  const [firstLine = ''] = texts;
  return (
    [texts.join(''), texts.join(' '), firstLine].find(isKnownUnit) ??
    texts.join(' ')
  );
}

/** Moves the unit out of the range, unless it differs from the value's. A name such as "Haemoglobin (g/dL)" can also give it. */
function resolveUnit(row: ReadingRow): ReadingRow {
  const {unit, range} = extractUnit(row.range);
  if (row.unit !== '') {
    return unit.toLowerCase() === row.unit.toLowerCase()
      ? {...row, range}
      : row;
  }
  const nameEnding = UNIT_IN_NAME.exec(row.test)?.[1] ?? '';
  return {
    ...row,
    range,
    unit: unit || (isKnownUnit(nameEnding) ? nameEnding : ''),
  };
}

/** Returns the text of a row, or undefined if a cell does not have the form of its column. */
export function readRow(
  cells: TableRow,
  nameFormat: NameFormat,
): Result | undefined {
  const test = readTestName(cells, nameFormat);
  const printedValue = getTexts(cells.value).join(' ');
  const value = isPendingNotice(printedValue) ? '' : printedValue;
  const unit = readUnit(cells.unit);
  const range = cells.hasStrayRangeLine ? '' : readRange(cells.range);

  const hasValidValue =
    value === '' ? unit !== '' || range !== '' : isValue(value);
  if (
    !isTestName(test) ||
    !hasValidValue ||
    (unit !== '' && (!isPlausibleUnit(unit) || isValue(unit)))
  ) {
    return undefined;
  }
  return {
    cells,
    row: resolveUnit({test, value, unit, range}),
  };
}

/** Returns the lines of the test cell that make up the name. */
export function getNameLines({row, cells}: Result): TextBox[] {
  return cells.test.filter(line => row.test.includes(cleanTestName(line.text)));
}
