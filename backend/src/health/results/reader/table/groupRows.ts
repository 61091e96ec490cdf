import type {TextBox} from '../layout/geometry';
import {containsInterval} from '../syntax/ranges';
import {isWrappedValue} from '../syntax/values';
import {
  BASELINE_TOLERANCE_EM,
  countBreaks,
  findCellLines,
  getAlignedBaseline,
  getCellLeading,
  isBreak,
  isNextLine,
  type Alignment,
} from './cellLines';
import {sharesEdge} from './columnEdges';
import {isMainLine, startsLegend, startsNotes} from './lineKinds';
import {isUnfinishedRange} from './readRange';
import type {Field, TableLine} from './table';

/** A row of the table, with the printed lines of each of its cells. */
export interface TableRow extends RowAnchor, Record<Field, TextBox[]> {
  /** True when a line that belongs to no row adjoins the range, so that the range may be incomplete. */
  hasStrayRangeLine: boolean;
  /** The number of gaps in the range cell that look like gaps between rows. */
  rangeBreakCount: number;
}

interface RowAnchor {
  mainLine: TableLine;
  value: TextBox[];
  baseline: number;
}

const MIN_ROW_SPACING_EM = 0.9;

/** Matches a line that would be a pending test, if its range did not finish the one above. */
function continuesRange(
  {value, range}: TableLine,
  linesAbove: TableLine[],
): boolean {
  if (value || !range) {
    return false;
  }
  const upper = linesAbove.findLast(line => line.range)?.range;
  return (
    upper !== undefined &&
    isNextLine(upper, range) &&
    isUnfinishedRange(upper.text)
  );
}

function findAnchors(lines: TableLine[], alignment: Alignment): RowAnchor[] {
  const anchors: RowAnchor[] = [];
  // Headings are anchors too, so that the row above cannot extend past them.
  for (const line of lines.filter(
    (line, index) =>
      (isMainLine(line, alignment) &&
        !continuesRange(line, lines.slice(0, index))) ||
      startsNotes(line) ||
      startsLegend(line),
  )) {
    const previous = anchors.at(-1);
    const previousValue = previous?.value.at(-1);
    if (
      previous &&
      previousValue &&
      line.value &&
      isWrappedValue(previousValue.text, line.value.text) &&
      isNextLine(previousValue, line.value)
    ) {
      previous.value.push(line.value);
      previous.baseline = getAlignedBaseline(previous.value, alignment);
    } else {
      const baseline =
        (line.value ?? line.unit ?? line.test ?? line.range)?.baseline ?? NaN;
      anchors.push({
        mainLine: line,
        value: line.value ? [line.value] : [],
        baseline,
      });
    }
  }
  // A line just above or below a value is part of that value's row, not a pending test.
  const values = anchors.flatMap(anchor => anchor.value);
  return anchors.filter(
    ({value, baseline}) =>
      value.length > 0 ||
      values.every(
        other =>
          Math.abs(other.baseline - baseline) >=
          MIN_ROW_SPACING_EM * other.fontSize,
      ),
  );
}

/** Prefers rows with a unit or a range, because a name and a number alone may be a footer. */
function getRowBaselines(lines: TableLine[]): number[] {
  const rows = lines.filter(({value, isMisaligned}) => value && !isMisaligned);
  const fullRows = rows.filter(({unit, range}) => unit ?? range);
  return (fullRows.length > 0 ? fullRows : rows).flatMap(
    ({value}) => value?.baseline ?? [],
  );
}

/** Returns the lines of `field` that belong to each of `anchors`. */
function groupColumn(
  lines: TableLine[],
  field: Field,
  anchors: RowAnchor[],
  alignment: Alignment,
): TextBox[][] {
  let unassigned = lines.flatMap(line => line[field] ?? []);
  const cellLeading = getCellLeading(unassigned, getRowBaselines(lines));

  return anchors.map(({baseline}, index) => {
    const upperLimit = anchors[index - 1]?.baseline ?? -Infinity;
    const lowerLimit = anchors[index + 1]?.baseline ?? Infinity;
    const candidates = unassigned.filter(
      box =>
        Math.min(box.baseline - upperLimit, lowerLimit - box.baseline) >
        BASELINE_TOLERANCE_EM * box.fontSize,
    );
    const cellLines = findCellLines(
      candidates,
      baseline,
      alignment,
      cellLeading,
    );
    unassigned = unassigned.filter(box => !cellLines.includes(box));
    return cellLines;
  });
}

/** Returns the lines of the range column that adjoin an interval which is in none of `cells`. */
function findLinesBesideStrays(
  columnLines: TextBox[],
  cells: TextBox[][],
  cellLeading: number,
): Set<TextBox> {
  const assigned = new Set(cells.flat());
  const isStray = (line: TextBox): boolean =>
    !assigned.has(line) && containsInterval(line.text);
  return new Set(
    columnLines.flatMap((upper, index) => {
      const lower = columnLines[index + 1];
      return lower &&
        (isStray(upper) || isStray(lower)) &&
        isNextLine(upper, lower) &&
        sharesEdge(upper, lower) &&
        !isBreak(upper, lower, cellLeading)
        ? [upper, lower]
        : [];
    }),
  );
}

/** Groups the lines of a section into rows, assuming that cells are aligned vertically by `alignment`. */
export function groupRows(
  lines: TableLine[],
  alignment: Alignment,
): TableRow[] {
  const anchors = findAnchors(lines, alignment);
  const tests = groupColumn(lines, 'test', anchors, alignment);
  const units = groupColumn(lines, 'unit', anchors, alignment);
  const ranges = groupColumn(lines, 'range', anchors, alignment);
  const rangeLines = lines.flatMap(line => line.range ?? []);
  const cellLeading = getCellLeading(rangeLines, getRowBaselines(lines));
  const linesBesideStrays = findLinesBesideStrays(
    rangeLines,
    ranges,
    cellLeading,
  );
  return anchors.map((anchor, index) => ({
    ...anchor,
    test: tests[index] ?? [],
    unit: units[index] ?? [],
    range: ranges[index] ?? [],
    rangeBreakCount: countBreaks(ranges[index] ?? [], cellLeading),
    hasStrayRangeLine:
      ranges[index]?.some(line => linesBesideStrays.has(line)) ?? false,
  }));
}
