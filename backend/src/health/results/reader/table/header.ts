import {getGap, sliceBox, type Span, type TextBox} from '../layout/geometry';
import type {Line} from '../layout/lines';
import {
  getColumnRole,
  isHeaderLabel,
  isLegendLabel,
  isNotesHeading,
  type ColumnRole,
} from '../syntax/headings';

export interface Column extends Span {
  role: ColumnRole;
  /** Known after calibration. */
  isLeftAligned?: boolean;
  headerSpan?: Span;
}

export interface Header {
  columns: Column[];
  /** Indexes of the header's first line and of the line after its last. */
  start: number;
  end: number;
}

const MAX_WRAP_DISTANCE_EM = 2.6;
const MAX_WRAP_LINE_COUNT = 4;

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

/** Returns the leading `neighbours` that hold nothing but further words of the labels in `line`. */
function takeWrappedLines(line: Line, neighbours: Line[]): Line[] {
  const labels = line.filter(cell => isHeaderLabel(cell.text));
  const isNear = (cell: TextBox): boolean =>
    labels.some(
      label =>
        Math.abs(cell.baseline - label.baseline) <=
        MAX_WRAP_DISTANCE_EM * label.fontSize,
    );
  const isBesideTable = (cell: TextBox): boolean =>
    labels.every(label => cell.left > label.right);
  const isHeadingBelow = ([first, ...others]: Line): boolean =>
    first !== undefined &&
    others.length === 0 &&
    first.left < (labels[0]?.right ?? 0) &&
    isNotesHeading(first.text);
  const endIndex = neighbours.findIndex(
    cells =>
      isHeadingBelow(cells) ||
      !cells.every(
        cell =>
          isNear(cell) &&
          (isHeaderLabel(cell.text) ||
            (isBesideTable(cell) && !/\d/.test(cell.text))),
      ),
  );
  return neighbours
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .map(cells => cells.filter(cell => isHeaderLabel(cell.text)));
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

function createColumns(labels: TextBox[]): Column[] {
  const hasAbnormalColumn = labels.some(label =>
    /^(?:results? )?\W?abnormal\W?(?: results?| values?)?$/i.test(label.text),
  );
  return labels.map(({text, left, right}, index) => {
    if (
      hasAbnormalColumn &&
      /^(?:results? )?\W?normal\W?(?: results?)?$/i.test(text)
    ) {
      return {left, right, role: 'value'};
    }
    const isTestLabel =
      index === 0 && /^(?:observations?$|tests?\W+method)/i.test(text);
    return {left, right, role: isTestLabel ? 'test' : getColumnRole(text)};
  });
}

export function hasRole(columns: Column[], role: ColumnRole): boolean {
  return columns.some(column => column.role === role);
}

/** The test column may be headed by the panel's title, or by nothing. */
function ensureTestColumn(columns: Column[], labels: TextBox[]): Column[] {
  const isResultsHeader =
    hasRole(columns, 'value') &&
    (hasRole(columns, 'unit') || hasRole(columns, 'range'));
  const [first, ...others] = columns;
  if (
    !first ||
    !isResultsHeader ||
    hasRole(columns, 'test') ||
    isLegendLabel(labels[0]?.text ?? '')
  ) {
    return columns;
  }
  const isTitle = first.role === 'unknown' || first.role === 'remark';
  return isTitle
    ? [{...first, role: 'test'}, ...others]
    : [{role: 'test', left: 0, right: first.left / 2}, ...columns];
}

/** Returns the header of a results table that includes the line at `lineIndex`, if there is one. */
export function readHeader(
  lines: Line[],
  lineIndex: number,
): Header | undefined {
  const line = lines[lineIndex] ?? [];
  if (line.filter(cell => isHeaderLabel(cell.text)).length < 2) {
    return undefined;
  }
  const linesAbove = lines.slice(
    Math.max(lineIndex - MAX_WRAP_LINE_COUNT, 0),
    lineIndex,
  );
  const above = takeWrappedLines(line, linesAbove.reverse()).reverse();
  const below = takeWrappedLines(
    line,
    lines.slice(lineIndex + 1, lineIndex + 1 + MAX_WRAP_LINE_COUNT),
  );
  const labels = stackLabels([...above, line, ...below]);
  const columns = ensureTestColumn(createColumns(labels), labels);

  const testIndex = columns.findIndex(column => column.role === 'test');
  const valueIndex = columns.findIndex(column => column.role === 'value');
  if (testIndex < 0 || valueIndex < testIndex) {
    return undefined;
  }
  return {
    columns,
    start: lineIndex - above.length,
    end: lineIndex + 1 + below.length,
  };
}
