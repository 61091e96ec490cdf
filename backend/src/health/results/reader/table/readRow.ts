import type {ReadingRow} from '@kushalam/domain/results/reading';
import type {TextBox} from '../layout/geometry';
import {containsInterval, extractUnit, isRangeLabel} from '../syntax/ranges';
import {cleanTestName, isTestName} from '../syntax/testNames';
import {isKnownUnit, isPlausibleUnit} from '../syntax/units';
import {isPendingNotice, isPlaceholder, isValue} from '../syntax/values';
import type {TableRow} from './groupRows';
import {readTestName} from './readTestName';

/** A row as it is reported, and the printed cells that it was read from. */
export interface Result {
  row: ReadingRow;
  cells: TableRow;
}

function getTexts(lines: TextBox[]): string[] {
  return lines.map(line => line.text).filter(text => !isPlaceholder(text));
}

function removeBrackets(text: string): string {
  return text.replace(/^[([]\s?([^()]*?)\s?[)\]]$/, '$1');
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

function isRangeText(text: string): boolean {
  return containsInterval(text) || isValue(removeBrackets(text));
}

function readRange(lines: TextBox[]): string {
  const texts = getTexts(lines);
  const lastIndex = texts.findLastIndex(
    text => isRangeText(text) || isRangeLabel(text) || isKnownUnit(text),
  );
  const range = texts
    .slice(0, lastIndex + 1)
    .join(' ')
    .replace(/^[:=-] /, '');
  return isRangeText(range) ? range : '';
}

/** Returns the text of a row, or undefined if a cell does not have the form of its column. */
export function readRow(
  cells: TableRow,
  nameWrapEdge: number,
): Result | undefined {
  const test = readTestName(cells, nameWrapEdge);
  const printedValue = getTexts(cells.value).join(' ');
  const value = isPendingNotice(printedValue) ? '' : printedValue;
  const unit = readUnit(cells.unit);
  const range = readRange(cells.range);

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
    row: {test, value, ...(unit === '' ? extractUnit(range) : {unit, range})},
  };
}

/** Returns the lines of the test cell that make up the name. */
export function getNameLines({row, cells}: Result): TextBox[] {
  return cells.test.filter(line => row.test.includes(cleanTestName(line.text)));
}
