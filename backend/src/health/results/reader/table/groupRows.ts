import type {TextBox} from '../layout/geometry';
import {isIncompleteValue} from '../syntax/values';
import {isMainLine, startsLegend, startsNotes} from './lineKinds';
import type {Field, TableLine} from './table';

export const ALIGNMENTS = ['top', 'middle', 'bottom'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

/** A row of the table, with the printed lines of each of its cells. */
export interface TableRow extends Record<Field, TextBox[]> {
  mainLine: TableLine;
}

interface RowAnchor {
  mainLine: TableLine;
  value: TextBox[];
  baseline: number;
}

const BASELINE_TOLERANCE_EM = 0.35;
const MAX_LINE_SPACING_EM = 1.9;

function getAlignedBaseline(boxes: TextBox[], alignment: Alignment): number {
  const top = boxes[0]?.baseline ?? NaN;
  const bottom = boxes.at(-1)?.baseline ?? NaN;
  return {top, middle: (top + bottom) / 2, bottom}[alignment];
}

function isNextLine(upper: TextBox, lower: TextBox): boolean {
  return (
    lower.baseline - upper.baseline <= MAX_LINE_SPACING_EM * upper.fontSize
  );
}

function findAnchors(lines: TableLine[], alignment: Alignment): RowAnchor[] {
  const anchors: RowAnchor[] = [];
  // Headings are anchors too, so that the row above cannot extend past them.
  for (const line of lines.filter(
    line => isMainLine(line) || startsNotes(line) || startsLegend(line),
  )) {
    const previous = anchors.at(-1);
    const previousValue = previous?.value.at(-1);
    if (
      previous &&
      previousValue &&
      line.value &&
      isIncompleteValue(previousValue.text) &&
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
  return anchors;
}

/** Returns the longest run of consecutive lines in `boxes` that is aligned with `baseline`. */
function findAlignedRun(
  boxes: TextBox[],
  baseline: number,
  alignment: Alignment,
): TextBox[] {
  let longestRun: TextBox[] = [];
  boxes.forEach((first, start) => {
    const run: TextBox[] = [];
    for (const box of boxes.slice(start)) {
      if (!isNextLine(run.at(-1) ?? box, box)) {
        break;
      }
      run.push(box);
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

/** Groups the lines of a section into rows, assuming that cells are aligned vertically by `alignment`. */
export function groupRows(
  lines: TableLine[],
  alignment: Alignment,
): TableRow[] {
  const anchors = findAnchors(lines, alignment);
  const assignedBoxes = new Set<TextBox>();

  return anchors.map(({mainLine, value, baseline}, index) => {
    const upperLimit = anchors[index - 1]?.baseline ?? -Infinity;
    const lowerLimit = anchors[index + 1]?.baseline ?? Infinity;
    const isAvailable = (box: TextBox | undefined): box is TextBox =>
      box !== undefined &&
      Math.min(box.baseline - upperLimit, lowerLimit - box.baseline) >
        BASELINE_TOLERANCE_EM * box.fontSize &&
      !assignedBoxes.has(box);
    const takeCell = (field: Field): TextBox[] => {
      const run = findAlignedRun(
        lines.map(line => line[field]).filter(isAvailable),
        baseline,
        alignment,
      );
      run.forEach(box => assignedBoxes.add(box));
      return run;
    };
    return {
      mainLine,
      value,
      test: takeCell('test'),
      unit: takeCell('unit'),
      range: takeCell('range'),
    };
  });
}
