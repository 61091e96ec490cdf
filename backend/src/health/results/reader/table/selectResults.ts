import {containsInterval, isIntervalSequence} from '../syntax/ranges';
import {isReportDetail} from '../syntax/testNames';
import {isKnownUnit} from '../syntax/units';
import {isNumber, isQualitativeValue} from '../syntax/values';
import {getLoneText, isLabelLine, startsLegend, startsNotes} from './lineKinds';
import type {Result} from './readRow';
import type {TableLine} from './table';

/** What the surrounding lines are. Outside `results`, a row needs more evidence. */
type Context = 'results' | 'letterhead' | 'notes' | 'legend';

const MIN_TITLE_SPACING_EM = 1.8;
const UNITLESS_TEST = /\b(?:ratio|index|i\.?n\.?r|ph|gravity)\b/i;
const MICROSCOPY = /[hl]\.?p\.?f|cells?\b|\b[rw]\.?b\.?c|casts|crystals/i;
const TWO_LIMITS = /^\d+\s?(?:[^\d\s.,:+]|to)\s?\d+$/;
const IDENTIFIER = /^\d{5,}$/;

/** Judges a value that has neither a listed unit nor a range. */
function isBareResult(
  {row: {test, value}, cells}: Result,
  context: Context,
): boolean {
  if (!isNumber(value)) {
    return (
      isQualitativeValue(value) ||
      (context === 'results' && value.includes(':'))
    );
  }
  const isDetail =
    IDENTIFIER.test(value) ||
    isReportDetail(cells.mainLine.tokens[0]?.text ?? '');
  return UNITLESS_TEST.test(test) || (context === 'results' && !isDetail);
}

function isResult(candidate: Result, context: Context): boolean {
  const {test, value, unit, range} = candidate.row;
  const {isMisaligned, range: printedRange} = candidate.cells.mainLine;
  const isComplete = isKnownUnit(unit) && range !== '';
  if (context === 'legend') {
    return isComplete && isNumber(value) && !isMisaligned;
  }
  if (isNumber(value) && containsInterval(range)) {
    return true;
  }
  const needsAlignment = range === '' || context !== 'results';
  if (
    (isMisaligned && needsAlignment) ||
    isIntervalSequence(printedRange?.text ?? '')
  ) {
    return false;
  }
  if (TWO_LIMITS.test(value)) {
    // Only a count under the microscope is reported as an interval.
    return MICROSCOPY.test(`${test} ${unit}`);
  }
  if (isComplete || (isNumber(value) && isKnownUnit(unit))) {
    return true;
  }
  if (value === '') {
    return (
      context === 'results' &&
      (isKnownUnit(unit) ||
        isQualitativeValue(range) ||
        UNITLESS_TEST.test(test))
    );
  }
  const hasSupport =
    context === 'results'
      ? unit !== '' || range !== ''
      : value.includes(':') && range !== '';
  return hasSupport || isBareResult(candidate, context);
}

/** Tells a title from the second line of a legend's cell, by its spacing or its font. */
function isPanelTitle(line: TableLine, linesAbove: TableLine[]): boolean {
  const title = getLoneText(line);
  const previous = linesAbove.findLast(({test, value}) => test ?? value)
    ?.tokens[0];
  if (!title || !previous) {
    return false;
  }
  return (
    title.fontName !== previous.fontName ||
    title.baseline - previous.baseline >= MIN_TITLE_SPACING_EM * title.fontSize
  );
}

/** Returns the `candidates` that are results, and not notes, legends or patient details. */
export function selectResults(
  lines: TableLine[],
  candidates: Result[],
  followsHeader: boolean,
): Result[] {
  const results: Result[] = [];
  let context: Context = followsHeader ? 'results' : 'letterhead';

  for (const [lineIndex, line] of lines.entries()) {
    const candidate = candidates.find(({cells}) => cells.mainLine === line);
    if (startsLegend(line) || (context === 'notes' && isLabelLine(line))) {
      context = 'legend';
    } else if (
      startsNotes(line) ||
      (context === 'legend' && isPanelTitle(line, lines.slice(0, lineIndex)))
    ) {
      context = 'notes';
    } else if (candidate && isResult(candidate, context)) {
      results.push(candidate);
      context = candidate.row.range === '' ? context : 'results';
    }
  }
  return results;
}
