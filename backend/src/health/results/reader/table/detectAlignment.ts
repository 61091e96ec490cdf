import type {TextBox} from '../layout/geometry';
import {containsInterval} from '../syntax/ranges';
import {cleanTestName} from '../syntax/testNames';
import {isQualitativeValue} from '../syntax/values';
import {ALIGNMENTS, type Alignment} from './cellLines';
import {groupRows, type TableRow} from './groupRows';
import {readRow} from './readRow';
import type {TableLine} from './table';

// Each criterion only breaks the ties of the one before it.
const READABLE_ROW_SCORE = 1000;
const CELL_LINE_SCORE = 100;
const MIN_SCORE_ADVANTAGE = 0.9;

function getHeight(boxes: TextBox[]): number {
  return (boxes.at(-1)?.baseline ?? 0) - (boxes[0]?.baseline ?? 0);
}

function scoreRow(row: TableRow, nameWrapEdge: number): number {
  const result = readRow(row, nameWrapEdge);
  if (
    !result ||
    (result.unit === '' &&
      result.range === '' &&
      !isQualitativeValue(result.value))
  ) {
    return 0;
  }
  const nameLines = row.test.filter(line =>
    result.test.includes(cleanTestName(line.text)),
  );
  const rangeLines = row.range.filter(line => containsInterval(line.text));
  const lineCount = nameLines.length + rangeLines.length;
  return (
    READABLE_ROW_SCORE +
    lineCount * CELL_LINE_SCORE -
    getHeight(nameLines) -
    getHeight(rangeLines)
  );
}

/**
 * Returns the vertical alignment that makes the most rows readable, leaves the fewest lines
 * without a row, and gives the most compact cells. Top alignment wins a tie.
 */
export function detectAlignment(
  sections: TableLine[][],
  nameWrapEdge: number,
): Alignment {
  const candidates = ALIGNMENTS.map(alignment => ({
    alignment,
    score: sections
      .flatMap(lines => groupRows(lines, alignment))
      .reduce((sum, row) => sum + scoreRow(row, nameWrapEdge), 0),
  }));
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score + MIN_SCORE_ADVANTAGE ? candidate : best,
  ).alignment;
}
