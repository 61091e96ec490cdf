import type {ReadingRow} from '@kushalam/domain/results/reading';
import {containsInterval} from '../syntax/ranges';
import {isKnownUnit} from '../syntax/units';
import {isNumber, isQualitativeValue} from '../syntax/values';
import {isLabelLine, startsLegend, startsNotes} from './lineKinds';
import type {TableLine} from './table';

/** What the surrounding lines are. Outside `results`, a row needs more evidence. */
type Context = 'results' | 'notes' | 'legend';

const MIN_TITLE_SPACING_EM = 1.8;
const UNITLESS_TEST = /\b(?:ratio|index|inr|ph|gravity)\b/i;
const MICROSCOPY = /[hl]\.?p\.?f|cells?\b|\b[rw]\.?b\.?c|casts|crystals/i;
const TWO_LIMITS = /^\d+\s?(?:[^\d\s.,:+]|to)\s?\d+$/;
const IDENTIFIER = /^\d{5,}$/;

function isMeasurement({value, unit, range}: ReadingRow): boolean {
  return isNumber(value) && (isKnownUnit(unit) || containsInterval(range));
}

function isResult(row: ReadingRow, context: Context): boolean {
  const {test, value, unit, range} = row;
  const isComplete = isKnownUnit(unit) && range !== '';
  if (context === 'legend') {
    return isComplete && (isNumber(value) || value === '');
  }
  if (TWO_LIMITS.test(value)) {
    // Only a count under the microscope is reported as an interval.
    return MICROSCOPY.test(`${test} ${unit}`);
  }
  if (isComplete || isMeasurement(row)) {
    return true;
  }
  if (context === 'results') {
    return !IDENTIFIER.test(value);
  }
  return (
    isQualitativeValue(value) ||
    (value.includes(':') && range !== '') ||
    (isNumber(value) && UNITLESS_TEST.test(test))
  );
}

function isPanelTitle(
  {tokens}: TableLine,
  previousLine: TableLine | undefined,
): boolean {
  const [title, ...others] = tokens;
  if (title?.kind !== 'text' || others.length > 0) {
    return false;
  }
  const spacing = title.baseline - (previousLine?.tokens[0]?.baseline ?? 0);
  return spacing >= MIN_TITLE_SPACING_EM * title.fontSize;
}

/** Returns the entries of `rowsByLine` that are results, and not notes, legends or patient details. */
export function selectResults(
  lines: TableLine[],
  rowsByLine: Map<TableLine, ReadingRow | undefined>,
  followsHeader: boolean,
): [TableLine, ReadingRow][] {
  const results: [TableLine, ReadingRow][] = [];
  let context: Context = followsHeader ? 'results' : 'notes';

  for (const [lineIndex, line] of lines.entries()) {
    const row = rowsByLine.get(line);
    if (startsLegend(line) || (context === 'notes' && isLabelLine(line))) {
      context = 'legend';
    } else if (
      startsNotes(line) ||
      (context === 'legend' && isPanelTitle(line, lines[lineIndex - 1]))
    ) {
      context = 'notes';
    } else if (row && isResult(row, context)) {
      results.push([line, row]);
      context = row.range === '' ? context : 'results';
    }
  }
  return results;
}
