import type {ReadingRow} from '@kushalam/domain/results/reading';
import {getMedian} from '../layout/geometry';
import {assignFields} from './assignFields';
import {calibrateColumns} from './calibrateColumns';
import {detectAlignment} from './detectAlignment';
import {groupRows} from './groupRows';
import type {Column} from './header';
import {findPanelTitles} from './panelTitles';
import {readRow} from './readRow';
import {splitSecondResult} from './secondResult';
import {selectResults} from './selectResults';
import {splitOverflow} from './splitOverflow';
import {filterTokens, type Table, type TableLine} from './table';
import type {Token} from './tokens';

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
      test && value && unit ? Math.max(edge, test.right) : edge,
    left + MIN_TEST_COLUMN_SHARE * (nextLeft - left),
  );
}

/** Returns the results in a table: tokens are sorted into columns, lines into rows, and rows are checked. */
export function readTable(printedTable: Table): ReadingRow[] {
  const table = removeLargeText(printedTable);
  const columns = calibrateColumns(table);
  const sections = table.sections.map(section => ({
    ...section,
    lines: section.lines.map(line => createTableLine(line, columns)),
  }));
  const sectionLines = sections.map(section => section.lines);
  const nameWrapEdge = getNameWrapEdge(sectionLines.flat(), columns);
  const alignment = detectAlignment(sectionLines, nameWrapEdge);

  return sections.flatMap(({lines, linesAboveHeader, followsHeader}) => {
    const rowsByLine = new Map(
      groupRows(lines, alignment).map(row => [
        row.mainLine,
        readRow(row, nameWrapEdge),
      ]),
    );
    const results = selectResults(lines, rowsByLine, followsHeader);
    const titles = findPanelTitles(
      [...linesAboveHeader.map(tokens => ({tokens})), ...lines],
      new Map(results.map(([line, row]) => [line, row.test])),
    );
    return results.flatMap(([line, row]) => {
      const second = line.secondResult && {
        ...line.secondResult,
        test: line.secondResult.test || row.test,
      };
      return [{...row, section: titles.get(line)}, second ?? []].flat();
    });
  });
}
