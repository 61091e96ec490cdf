import type {TextBox} from '../layout/geometry';
import {containsInterval} from '../syntax/ranges';
import {isComplete} from '../syntax/rows';
import {isQualitativeValue} from '../syntax/values';
import {hasUnlabelledLine} from './readRange';
import {getNameLines, type Result} from './readRow';
import type {TableSection} from './table';

export interface SectionReading {
  section: TableSection;
  candidates: Result[];
}

// A point of cell height costs 1.
const RESULT_SCORE = 100;
const CELL_LINE_SCORE = 100;
// An incomplete row may belong to a legend, which has an alignment of its own.
const INCOMPLETE_ROW_WEIGHT = 0.1;
const MIN_SCORE_ADVANTAGE = 0.9;
const MIN_ROW_PADDING = 1;
const MIN_ROW_COUNT_FOR_SPACING = 3;

function getHeight(lines: TextBox[]): number {
  return (lines.at(-1)?.baseline ?? 0) - (lines[0]?.baseline ?? 0);
}

/** Returns the lower tercile of the distances between rows. Legends are set tighter, and titles add space. */
function getRowSpacing(results: Result[]): number {
  const spacings = results.map(
    ({cells}, index) =>
      (results[index + 1]?.cells.test[0]?.baseline ?? 0) -
      (cells.test.at(-1)?.baseline ?? 0),
  );
  const sorted = spacings.filter(spacing => spacing > 0).sort((a, b) => a - b);
  return sorted[Math.floor(sorted.length / 3)] ?? 0;
}

/** Counts a name's lines only if they are closer together than rows are, which a title above a name is not. */
function getWrappedNameLines(result: Result, rowSpacing: number): TextBox[] {
  const lines = getNameLines(result);
  const lineSpacing = getHeight(lines) / Math.max(lines.length - 1, 1);
  return lineSpacing < rowSpacing - MIN_ROW_PADDING ? lines : lines.slice(0, 1);
}

function scoreResult(result: Result, rowSpacing: number): number {
  if (hasUnlabelledLine(result.cells.range)) {
    return 0;
  }
  const nameLines = getWrappedNameLines(result, rowSpacing);
  const rangeLines = result.cells.range.filter(
    ({text}) => containsInterval(text) || isQualitativeValue(text),
  );
  const lineScore = (nameLines.length + rangeLines.length) * CELL_LINE_SCORE;
  return (
    (result.row.value === '' ? 0 : RESULT_SCORE) +
    lineScore -
    result.cells.rangeBreakCount * CELL_LINE_SCORE -
    getHeight(nameLines) -
    getHeight(rangeLines)
  );
}

function getWeight({row, cells}: Result): number {
  const printedRange = cells.range[0]?.text ?? '';
  return isComplete({...row, range: printedRange}) ? 1 : INCOMPLETE_ROW_WEIGHT;
}

function scoreResults(results: Result[]): number {
  const rowSpacing =
    results.length >= MIN_ROW_COUNT_FOR_SPACING ? getRowSpacing(results) : 0;
  return results.reduce(
    (sum, result) => sum + scoreResult(result, rowSpacing) * getWeight(result),
    0,
  );
}

/**
 * Of a table's readings under each vertical alignment, returns the one that has the most results,
 * leaves the fewest lines without a row, and has the most compact cells. The first wins a tie.
 */
export function selectBestReading(
  readings: SectionReading[][],
): SectionReading[] {
  const candidates = readings.map(reading => ({
    reading,
    score: scoreResults(reading.flatMap(({candidates}) => candidates)),
  }));
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score + MIN_SCORE_ADVANTAGE ? candidate : best,
  ).reading;
}
