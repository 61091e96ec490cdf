import type {TextBox} from '../layout/geometry';
import {isWrappedValue} from '../syntax/values';
import {
  BASELINE_TOLERANCE_EM,
  findCellLines,
  getAlignedBaseline,
  getCellLeading,
  isNextLine,
  type Alignment,
} from './cellLines';
import {isMainLine, startsLegend, startsNotes} from './lineKinds';
import type {Field, TableLine} from './table';

/** A row of the table, with the printed lines of each of its cells. */
export type TableRow = RowAnchor & Record<Field, TextBox[]>;

interface RowAnchor {
  mainLine: TableLine;
  value: TextBox[];
  baseline: number;
}

const MIN_ROW_SPACING_EM = 0.9;

function findAnchors(lines: TableLine[], alignment: Alignment): RowAnchor[] {
  const anchors: RowAnchor[] = [];
  // Headings are anchors too, so that the row above cannot extend past them.
  for (const line of lines.filter(
    line =>
      isMainLine(line, alignment) || startsNotes(line) || startsLegend(line),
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

/** Returns the lines of `field` that belong to each of `anchors`. */
function groupColumn(
  lines: TableLine[],
  field: Field,
  anchors: RowAnchor[],
  alignment: Alignment,
): TextBox[][] {
  let unassigned = lines.flatMap(line => line[field] ?? []);
  const cellLeading = getCellLeading(unassigned);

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

/** Groups the lines of a section into rows, assuming that cells are aligned vertically by `alignment`. */
export function groupRows(
  lines: TableLine[],
  alignment: Alignment,
): TableRow[] {
  const anchors = findAnchors(lines, alignment);
  const tests = groupColumn(lines, 'test', anchors, alignment);
  const units = groupColumn(lines, 'unit', anchors, alignment);
  const ranges = groupColumn(lines, 'range', anchors, alignment);
  return anchors.map((anchor, index) => ({
    ...anchor,
    test: tests[index] ?? [],
    unit: units[index] ?? [],
    range: ranges[index] ?? [],
  }));
}
