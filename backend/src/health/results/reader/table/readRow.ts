import type {ReadingRow} from '@kushalam/domain/results/reading';
import type {TextBox} from '../layout/geometry';
import {containsInterval, extractUnit, isRangeLabel} from '../syntax/ranges';
import {isTestName} from '../syntax/testNames';
import {isKnownUnit, isPlausibleUnit} from '../syntax/units';
import {isPendingNotice, isPlaceholder, isValue} from '../syntax/values';
import type {TableRow} from './groupRows';
import {readTestName} from './readTestName';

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
  const range = texts.slice(0, lastIndex + 1).join(' ');
  return isRangeText(range) ? range : '';
}

/** Returns the text of a row, or undefined if a cell does not have the form of its column. */
export function readRow(
  row: TableRow,
  nameWrapEdge: number,
): ReadingRow | undefined {
  const test = readTestName(row, nameWrapEdge);
  const printedValue = getTexts(row.value).join(' ');
  const value = isPendingNotice(printedValue) ? '' : printedValue;
  const unit = readUnit(row.unit);
  const range = readRange(row.range);

  const hasValidValue =
    value === '' ? unit !== '' || range !== '' : isValue(value);
  if (
    !isTestName(test) ||
    !hasValidValue ||
    (unit !== '' && !isPlausibleUnit(unit))
  ) {
    return undefined;
  }
  return {test, value, ...(unit === '' ? extractUnit(range) : {unit, range})};
}
