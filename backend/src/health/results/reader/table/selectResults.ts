import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import {containsInterval, isIntervalSequence} from '../syntax/ranges';
import {isComplete, isProse, isThreshold, needsNoRange} from '../syntax/rows';
import {isReportDetail} from '../syntax/testNames';
import {isNumber} from '../syntax/values';
import {getResults, type Block} from './blocks';
import type {Result} from './readRow';

const TWO_LIMITS = /^\d+\s?(?:[^\d\s.,:+]|to)\s?\d+$/;
const IDENTIFIER = /^\d{4,}$/;

function isMajority<T>(items: T[], predicate: (item: T) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

/** A block must continue the table's geometry, and its rows must behave like results. */
function holdsResults(block: Block): boolean {
  const {kind} = block;
  if (kind === 'legend' || kind === 'otherResults') {
    return false;
  }
  const results = getResults(block);
  const rows = results.map(result => result.row);
  const isAligned = isMajority(
    results,
    ({cells}) => !cells.mainLine.isMisaligned,
  );
  const hasRange = rows.some(row => row.range !== '');
  const hasThresholds = rows.length > 1 && isMajority(rows, isThreshold);
  switch (kind) {
    case 'header':
      return hasRange || !hasThresholds;
    case 'panel':
      return hasRange
        ? isAligned || rows.some(isComplete)
        : isAligned &&
            !hasThresholds &&
            rows.some(row => needsNoRange(row) || matchAnalyte(row));
    case 'guidance':
      return isAligned && rows.some(isComplete);
    case 'notes':
      return (
        isAligned &&
        (rows.some(isComplete) ||
          (!hasThresholds && (hasRange || rows.some(needsNoRange))) ||
          (rows.length === 1 &&
            rows.some(row => isNumber(row.value) && matchAnalyte(row))))
      );
  }
}

/** Judges one row of a block that holds results. */
function isResult({row, cells: {mainLine}}: Result): boolean {
  const {value, unit, range} = row;
  if (isNumber(value) && containsInterval(range)) {
    return true;
  }
  if (
    (mainLine.isMisaligned && range === '') ||
    isProse(row) ||
    isIntervalSequence(mainLine.range?.text ?? '') ||
    (TWO_LIMITS.test(value) && isThreshold(row))
  ) {
    return false;
  }
  const isDetail =
    IDENTIFIER.test(value) || isReportDetail(mainLine.tokens[0]?.text ?? '');
  return unit !== '' || range !== '' || !isNumber(value) || !isDetail;
}

/** Returns the rows that are this report's results, and not notes, legends or patient details. */
export function selectResults(blocks: Block[]): Result[] {
  return blocks.filter(holdsResults).flatMap(getResults).filter(isResult);
}
