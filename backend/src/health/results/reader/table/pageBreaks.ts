import {hasSameStyle, type TextBox} from '../layout/geometry';
import {containsInterval} from '../syntax/ranges';
import {isKnownUnit} from '../syntax/units';
import {isValue} from '../syntax/values';
import {isNextLine} from './cellLines';
import {sharesEdge} from './columnEdges';
import {startsLegend, startsNotes} from './lineKinds';
import type {TableLine, TableSection} from './table';

const MAX_LINE_SPACING_EM = 1.4;

function moveLine(line: TableLine, offset: number): TableLine {
  const moveBox = <T extends TextBox>(box: T): T => ({
    ...box,
    baseline: box.baseline + offset,
  });
  return {
    tokens: line.tokens.map(moveBox),
    test: line.test && moveBox(line.test),
    unit: line.unit && moveBox(line.unit),
    range: line.range && moveBox(line.range),
  };
}

/** Returns the last line of the last row's range. */
function findRangeEnd(lines: TableLine[]): TextBox | undefined {
  const mainIndex = lines.findLastIndex(
    ({value, range}) => value && range && isValue(value.text),
  );
  const rangeLines = lines.slice(mainIndex).flatMap(line => line.range ?? []);
  return mainIndex < 0
    ? undefined
    : rangeLines.find((line, index) => {
        const next = rangeLines[index + 1];
        return !next || !isNextLine(line, next);
      });
}

function getLineSpacing(lines: TableLine[], fontSize: number): number {
  const baselines = lines.flatMap(({range}) => range?.baseline ?? []);
  return Math.min(
    MAX_LINE_SPACING_EM * fontSize,
    ...baselines.map(
      (baseline, index) => baseline - (baselines[index - 1] ?? -Infinity),
    ),
  );
}

function startsRowOrNotes(line: TableLine): boolean {
  return (
    isValue(line.value?.text ?? '') ||
    (line.test !== undefined && isKnownUnit(line.unit?.text ?? '')) ||
    startsNotes(line) ||
    startsLegend(line, true)
  );
}

/** Moves the lines that precede the first row of `lower` to the last row of `upper`, if they continue its range. */
function joinSections(upper: TableSection, lower: TableSection): void {
  const rowIndex = lower.lines.findIndex(startsRowOrNotes);
  const leadingLines = lower.lines.slice(
    0,
    rowIndex < 0 ? undefined : rowIndex,
  );
  const rangeEnd = findRangeEnd(upper.lines);
  if (!rangeEnd) {
    return;
  }
  const continuation = leadingLines.filter(
    ({range}) =>
      range && hasSameStyle(range, rangeEnd) && sharesEdge(range, rangeEnd),
  );
  const rangeStart = continuation[0]?.range;
  if (
    !rangeStart ||
    !continuation.some(({range}) => containsInterval(range?.text ?? ''))
  ) {
    return;
  }
  const offset =
    rangeEnd.baseline +
    getLineSpacing(upper.lines, rangeEnd.fontSize) -
    rangeStart.baseline;
  // Only the page's footer can follow a row that continues on the next page.
  const endIndex = upper.lines.findIndex(line => line.range === rangeEnd) + 1;
  upper.lines = [
    ...upper.lines.slice(0, endIndex),
    ...continuation.map(line => moveLine(line, offset)),
  ];
  lower.lines = lower.lines.filter(line => !continuation.includes(line));
}

/** Rejoins each top-aligned row that a page break divides. */
export function joinSplitRows(printedSections: TableSection[]): TableSection[] {
  const sections = printedSections.map(section => ({...section}));
  let upper: TableSection | undefined;
  for (const section of sections) {
    if (upper && upper.pageIndex === section.pageIndex - 1) {
      joinSections(upper, section);
    }
    if (findRangeEnd(section.lines)) {
      upper = section;
    }
  }
  return sections;
}
