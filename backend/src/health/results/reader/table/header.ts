import {getGap, hasSameStyle, sliceBox, type TextBox} from '../layout/geometry';
import type {Line} from '../layout/lines';
import {isBillLabel, isHeaderLabel, isNotesHeading} from '../syntax/headings';
import {isLabelledRange} from '../syntax/ranges';
import {createColumns, type Column} from './columns';

export interface Header {
  columns: Column[];
  labels: string[];
  /** Indexes of the header's first line and of the line after its last. */
  start: number;
  end: number;
}

const MAX_WRAP_DISTANCE_EM = 2.6;
const MAX_WRAP_LINE_COUNT = 4;
const MIN_SIDE_TEXT_DISTANCE_EM = 2;

// Where one label ends and the next begins, when only a space separates them.
const LABEL_BOUNDARY =
  /(?<=\b(?:results?|values?|units?|flag|range|interval)) (?=(?:units?|flag|method|ref|reference|bio|biological|normal r\w+|normal v\w+)\b)/gi;

function splitAdjacentLabels(cell: TextBox): TextBox[] {
  const boundaries = Array.from(
    cell.text.matchAll(LABEL_BOUNDARY),
    match => match.index,
  );
  return [-1, ...boundaries].map((boundary, index) =>
    sliceBox(cell, boundary + 1, boundaries[index]),
  );
}

function isWrappedLabel(cell: TextBox, labels: TextBox[]): boolean {
  return (
    isHeaderLabel(cell.text) &&
    labels.some(
      label =>
        Math.abs(cell.baseline - label.baseline) <=
          MAX_WRAP_DISTANCE_EM * label.fontSize &&
        (getGap(cell, label) < 0 || hasSameStyle(cell, label)),
    )
  );
}

/** Matches prose to the right of the table. A range there lies under a label on another line of the header. */
function isBesideTable(cell: TextBox, labels: TextBox[]): boolean {
  return (
    !isLabelledRange(cell.text) &&
    labels.every(
      label =>
        cell.left - label.right > MIN_SIDE_TEXT_DISTANCE_EM * label.fontSize,
    )
  );
}

function continuesHeader(line: Line, labels: TextBox[]): boolean {
  const cells = line.filter(cell => !isBesideTable(cell, labels));
  // "Interpretation" below the first label is a heading, although it can also label a column.
  const isHeading = (cell: TextBox): boolean =>
    cell.left < (labels[0]?.right ?? 0) && isNotesHeading(cell.text);
  return cells.every(cell => isWrappedLabel(cell, labels) && !isHeading(cell));
}

/** Returns the leading `neighbours` that hold nothing but further words of the labels in `line`. */
function takeWrappedLines(line: Line, neighbours: Line[]): Line[] {
  const labels = line.filter(cell => isHeaderLabel(cell.text));
  const endIndex = neighbours.findIndex(
    neighbour => !continuesHeader(neighbour, labels),
  );
  return neighbours
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .map(cells => cells.filter(cell => isWrappedLabel(cell, labels)));
}

function stackLabels(lines: Line[]): TextBox[] {
  const labels: TextBox[] = [];
  for (const cell of lines.flat().flatMap(splitAdjacentLabels)) {
    const label = labels.find(
      candidate =>
        getGap(candidate, cell) < 0 && candidate.baseline < cell.baseline,
    );
    if (label) {
      Object.assign(label, cell, {text: `${label.text} ${cell.text}`});
    } else {
      labels.push(cell);
    }
  }
  return labels.sort((a, b) => a.left - b.left);
}

/** Returns the header of a results table that includes the line at `lineIndex`, if there is one. */
export function readHeader(
  lines: Line[],
  lineIndex: number,
  previousHeaderEnd = 0,
): Header | undefined {
  const line = lines[lineIndex] ?? [];
  if (
    line.filter(cell => isHeaderLabel(cell.text)).length < 2 ||
    line.some(cell => isBillLabel(cell.text))
  ) {
    return undefined;
  }
  const linesAbove = lines.slice(
    Math.max(lineIndex - MAX_WRAP_LINE_COUNT, previousHeaderEnd),
    lineIndex,
  );
  const above = takeWrappedLines(line, linesAbove.reverse()).reverse();
  const below = takeWrappedLines(
    line,
    lines.slice(lineIndex + 1, lineIndex + 1 + MAX_WRAP_LINE_COUNT),
  );
  const labels = stackLabels([...above, line, ...below]);
  const columns = createColumns(labels);

  const testIndex = columns.findIndex(column => column.role === 'test');
  const valueIndex = columns.findIndex(column => column.role === 'value');
  if (testIndex < 0 || valueIndex < testIndex) {
    return undefined;
  }
  return {
    columns,
    labels: labels.map(label => label.text),
    start: lineIndex - above.length,
    end: lineIndex + 1 + below.length,
  };
}
