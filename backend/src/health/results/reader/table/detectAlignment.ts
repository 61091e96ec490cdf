import type {TextBox} from '../layout/geometry';
import {isValue} from '../syntax/values';
import {
  ALIGNMENTS,
  groupRows,
  type Alignment,
  type TableRow,
} from './groupRows';
import type {TableLine} from './table';

// Each criterion only breaks the ties of the one before it.
const NAMED_ROW_SCORE = 1000;
const RANGE_LINE_SCORE = 100;
const MIN_SCORE_ADVANTAGE = 0.9;

function getHeight(boxes: TextBox[]): number {
  return (boxes.at(-1)?.baseline ?? 0) - (boxes[0]?.baseline ?? 0);
}

function scoreRow({test, range}: TableRow): number {
  return (
    (test.length > 0 ? NAMED_ROW_SCORE : 0) +
    range.length * RANGE_LINE_SCORE -
    getHeight(range)
  );
}

/**
 * Returns the vertical alignment that names the most values, leaves the fewest range lines
 * without a row, and makes the most compact cells. Top alignment wins a tie.
 */
export function detectAlignment(sections: TableLine[][]): Alignment {
  const candidates = ALIGNMENTS.map(alignment => ({
    alignment,
    score: sections
      .flatMap(lines => groupRows(lines, alignment))
      .filter(
        row => row.unit.length > 0 || row.value.some(box => isValue(box.text)),
      )
      .reduce((sum, row) => sum + scoreRow(row), 0),
  }));
  return candidates.reduce((best, candidate) =>
    candidate.score > best.score + MIN_SCORE_ADVANTAGE ? candidate : best,
  ).alignment;
}
