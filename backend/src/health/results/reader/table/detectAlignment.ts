import type {TextBox} from '../layout/geometry';
import {containsInterval} from '../syntax/ranges';
import {isQualitativeValue} from '../syntax/values';
import {ALIGNMENTS, type Alignment} from './cellLines';
import {getNameLines, type Result} from './readRow';

// Each criterion mostly breaks the ties of the one before it. A point of cell height costs 1.
const RESULT_SCORE = 1000;
const CELL_LINE_SCORE = 100;
const MIN_SCORE_ADVANTAGE = 0.9;
const MIN_ROW_PADDING = 1;

function getHeight(lines: TextBox[]): number {
  return (lines.at(-1)?.baseline ?? 0) - (lines[0]?.baseline ?? 0);
}

/** Returns the smallest distance between the test cells of two rows. */
function getRowSpacing(results: Result[]): number {
  const spacings = results.map(
    ({cells}, index) =>
      (results[index + 1]?.cells.test[0]?.baseline ?? 0) -
      (cells.test.at(-1)?.baseline ?? 0),
  );
  return spacings.reduce(
    (smallest, spacing) =>
      spacing > 0 ? Math.min(smallest, spacing) : smallest,
    Infinity,
  );
}

/** Counts a name's lines only if they are closer together than rows are, which a title above a name is not. */
function getWrappedNameLines(result: Result, rowSpacing: number): TextBox[] {
  const lines = getNameLines(result);
  const lineSpacing = getHeight(lines) / Math.max(lines.length - 1, 1);
  return lineSpacing < rowSpacing - MIN_ROW_PADDING ? lines : lines.slice(0, 1);
}

function scoreResult(result: Result, rowSpacing: number): number {
  const nameLines = getWrappedNameLines(result, rowSpacing);
  const rangeLines = result.cells.range.filter(
    ({text}) => containsInterval(text) || isQualitativeValue(text),
  );
  const lineScore = (nameLines.length + rangeLines.length) * CELL_LINE_SCORE;
  return (
    (result.row.value === '' ? 0 : RESULT_SCORE) +
    lineScore -
    getHeight(nameLines) -
    getHeight(rangeLines)
  );
}

function scoreResults(results: Result[]): number {
  const rowSpacing = results.length > 1 ? getRowSpacing(results) : 0;
  return results.reduce(
    (sum, result) => sum + scoreResult(result, rowSpacing),
    0,
  );
}

/**
 * Returns the vertical alignment that yields the most results, leaves the fewest lines
 * without a row, and gives the most compact cells. Top alignment wins a tie.
 */
export function detectAlignment(
  readResults: (alignment: Alignment) => Result[],
): Alignment {
  const candidates = ALIGNMENTS.map(alignment => ({
    alignment,
    score: scoreResults(readResults(alignment)),
  }));
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score + MIN_SCORE_ADVANTAGE ? candidate : best,
  ).alignment;
}
