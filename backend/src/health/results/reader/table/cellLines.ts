import type {TextBox} from '../layout/geometry';
import {isMethod} from '../syntax/testNames';

/** How the cells of a row are aligned vertically when some of them have several lines. */
export const ALIGNMENTS = ['top', 'middle', 'bottom'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export const BASELINE_TOLERANCE_EM = 0.35;
const MAX_LINE_SPACING_EM = 1.9;
const ASCENT_EM = 0.9;
const DESCENT_EM = 0.25;
const LEADING_TOLERANCE = 1.1;
const MIN_LARGER_SIZE_RATIO = 1.1;

// A top-aligned cell ends where the next row starts. A centred cell that took a line
// from the rows above and below it would contain two breaks.
const MAX_BREAK_COUNTS: Record<Alignment, number> = {
  top: Infinity,
  middle: 1,
  bottom: 0,
};
const MAX_CELL_LINE_COUNT = 14;

export function getAlignedBaseline(
  lines: TextBox[],
  alignment: Alignment,
): number {
  const top = lines[0]?.baseline ?? NaN;
  const bottom = lines.at(-1)?.baseline ?? NaN;
  return {top, middle: (top + bottom) / 2, bottom}[alignment];
}

export function isNextLine(upper: TextBox, lower: TextBox): boolean {
  return (
    lower.baseline - upper.baseline <= MAX_LINE_SPACING_EM * upper.fontSize
  );
}

function getLeading(upper: TextBox, lower: TextBox): number {
  return (
    lower.baseline -
    ASCENT_EM * lower.fontSize -
    (upper.baseline + DESCENT_EM * upper.fontSize)
  );
}

/**
 * Returns the space between the lines of one cell, taken to be the smallest next to any of `rowBaselines`.
 * Notes and footers are set tighter than the table.
 */
export function getCellLeading(
  columnLines: TextBox[],
  rowBaselines: number[],
): number {
  const isBesideRow = ({baseline, fontSize}: TextBox): boolean =>
    rowBaselines.some(
      rowBaseline => Math.abs(rowBaseline - baseline) < fontSize,
    );
  return Math.min(
    ...columnLines.flatMap((upper, index) => {
      const lower = columnLines[index + 1];
      return lower && (isBesideRow(upper) || isBesideRow(lower))
        ? getLeading(upper, lower)
        : [];
    }),
  );
}

/** Matches what usually separates two rows: extra space, larger type, or a name after a method. */
export function isBreak(
  upper: TextBox,
  lower: TextBox,
  cellLeading: number,
): boolean {
  if (lower.fontSize < upper.fontSize) {
    return false;
  }
  return (
    getLeading(upper, lower) > cellLeading + LEADING_TOLERANCE ||
    lower.fontSize > MIN_LARGER_SIZE_RATIO * upper.fontSize ||
    (isMethod(upper.text) && !isMethod(lower.text))
  );
}

export function countBreaks(lines: TextBox[], cellLeading: number): number {
  return lines
    .slice(1)
    .filter((line, index) => isBreak(lines[index] ?? line, line, cellLeading))
    .length;
}

/** Returns the longest run of consecutive `candidates` that is aligned with `baseline`. */
export function findCellLines(
  candidates: TextBox[],
  baseline: number,
  alignment: Alignment,
  cellLeading: number,
): TextBox[] {
  let longestRun: TextBox[] = [];
  candidates.forEach((first, start) => {
    const run: TextBox[] = [];
    let breakCount = 0;
    for (const line of candidates.slice(start, start + MAX_CELL_LINE_COUNT)) {
      const previous = run.at(-1);
      breakCount += previous && isBreak(previous, line, cellLeading) ? 1 : 0;
      if (
        !isNextLine(previous ?? line, line) ||
        breakCount > MAX_BREAK_COUNTS[alignment]
      ) {
        break;
      }
      run.push(line);
      const offset = Math.abs(getAlignedBaseline(run, alignment) - baseline);
      if (
        offset <= BASELINE_TOLERANCE_EM * first.fontSize &&
        run.length > longestRun.length
      ) {
        longestRun = [...run];
      }
    }
  });
  return longestRun;
}
