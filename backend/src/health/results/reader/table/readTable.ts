import type {ReadingRow} from '@kushalam/domain/results/reading';
import {getMedian} from '../layout/geometry';
import {isMethod} from '../syntax/testNames';
import {assignFields} from './assignFields';
import {calibrateColumns} from './calibrateColumns';
import type {Alignment} from './cellLines';
import {detectAlignment} from './detectAlignment';
import {groupRows} from './groupRows';
import type {Column} from './columns';
import {findPanelTitle} from './panelTitles';
import {readRow, type Result} from './readRow';
import {splitSecondResult} from './secondResult';
import {selectResults} from './selectResults';
import {splitOverflow} from './splitOverflow';
import {filterTokens, type Section, type Table, type TableLine} from './table';
import type {Token} from './tokens';

type TableSection = Omit<Section, 'lines'> & {lines: TableLine[]};

// Relative to the median font size of the table's numbers.
const MAX_TEXT_SIZE_RATIO = 1.5;
// The test column is taken to fill at least this share of the distance to the next column's text.
const MIN_TEST_COLUMN_SHARE = 0.6;

/** Removes text too large to be a cell: watermarks, stamps and titles. */
function removeLargeText(table: Table): Table {
  const numbers = table.sections
    .flatMap(section => section.lines.flat())
    .filter(token => token.kind === 'number');
  const maxFontSize =
    MAX_TEXT_SIZE_RATIO *
    (getMedian(numbers.map(token => token.fontSize)) ?? Infinity);
  return {
    ...table,
    sections: filterTokens(
      table,
      token => token.kind !== 'text' || token.fontSize <= maxFontSize,
    ),
  };
}

function createTableLine(line: Token[], columns: Column[]): TableLine {
  const {tokens, secondResult} = splitSecondResult(
    splitOverflow(line, columns),
  );
  return {...assignFields(tokens, columns), secondResult};
}

/** Returns a lower bound for the right edge of the test column. */
function getNameWrapEdge(lines: TableLine[], columns: Column[]): number {
  const testIndex = columns.findIndex(column => column.role === 'test');
  const [left = 0, nextLeft = 0] = columns
    .slice(testIndex)
    .map(column => column.left);
  return lines.reduce(
    (edge, {test, value, unit}) =>
      test && value && unit && !isMethod(test.text)
        ? Math.max(edge, test.right)
        : edge,
    left + MIN_TEST_COLUMN_SHARE * (nextLeft - left),
  );
}

function toReadingRows(section: TableSection, results: Result[]): ReadingRow[] {
  const lines = [
    ...section.linesAboveHeader.map(tokens => ({tokens})),
    ...section.lines,
  ];
  return results.flatMap((result, index) => {
    const row = {
      ...result.row,
      section: findPanelTitle(lines, result, results[index - 1]),
    };
    const {secondResult} = result.cells.mainLine;
    return secondResult
      ? [row, {...secondResult, test: secondResult.test || row.test}]
      : row;
  });
}

/** Returns the results in a table: tokens are sorted into columns, lines into rows, and rows are checked. */
export function readTable(printedTable: Table): ReadingRow[] {
  const table = removeLargeText(printedTable);
  const columns = calibrateColumns(table);
  const sections: TableSection[] = table.sections.map(section => ({
    ...section,
    lines: section.lines.map(line => createTableLine(line, columns)),
  }));
  const nameWrapEdge = getNameWrapEdge(
    sections.flatMap(section => section.lines),
    columns,
  );

  function readSection(
    {lines, followsHeader}: TableSection,
    alignment: Alignment,
    wrapEdge: number,
  ): Result[] {
    const candidates = groupRows(lines, alignment).flatMap(
      cells => readRow(cells, wrapEdge) ?? [],
    );
    return selectResults(lines, candidates, followsHeader);
  }

  const alignment = detectAlignment(candidate =>
    sections.flatMap(section => readSection(section, candidate, nameWrapEdge)),
  );
  // Only a top-aligned cell has no known end. In any other, the name may wrap anywhere.
  const wrapEdge = alignment === 'top' ? nameWrapEdge : 0;
  return sections.flatMap(section =>
    toReadingRows(section, readSection(section, alignment, wrapEdge)),
  );
}
