import type {Line} from '../layout/lines';
import type {Column} from './columns';
import {readHeader, type Header} from './header';
import {findHeaderlessTable} from './headerlessTable';
import {splitSideBySide} from './sideBySide';
import type {Section, Table} from './table';
import {tokenizeLine} from './tokens';

const MAX_COLUMN_DRIFT = 2;
const TITLE_LINE_COUNT = 2;

function findHeaders(lines: Line[]): Header[] {
  const headers: Header[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const header = readHeader(lines, lineIndex, headers.at(-1)?.end);
    if (header) {
      headers.push(header);
    }
    lineIndex = header?.end ?? lineIndex + 1;
  }
  return headers;
}

function hasSameColumns(table: Table, columns: Column[]): boolean {
  return (
    table.columns.length === columns.length &&
    table.columns.every(({role, left}, index) => {
      const column = columns[index];
      return (
        column?.role === role &&
        Math.abs(column.left - left) <= MAX_COLUMN_DRIFT
      );
    })
  );
}

function createSection(lines: Line[], linesAboveHeader?: Line[]): Section {
  return {
    lines: lines.map(tokenizeLine),
    followsHeader: linesAboveHeader !== undefined,
    linesAboveHeader: linesAboveHeader?.map(tokenizeLine) ?? [],
  };
}

/** Divides a report into tables. A table runs on, across pages, until a different header. */
export function findTables(pages: Line[][]): Table[] {
  const tables: Table[] = [];
  for (const lines of pages) {
    const headers = findHeaders(lines);
    tables
      .at(-1)
      ?.sections.push(createSection(lines.slice(0, headers[0]?.start)));

    headers.forEach(({columns, start, end}, headerIndex) => {
      const section = createSection(
        lines.slice(end, headers[headerIndex + 1]?.start),
        lines.slice(0, start).slice(-TITLE_LINE_COUNT),
      );
      const table = tables.at(-1);
      if (table && hasSameColumns(table, columns)) {
        table.sections.push(section);
      } else {
        tables.push({columns, sections: [section]});
      }
    });
  }
  if (tables.length > 0) {
    return tables.flatMap(splitSideBySide);
  }
  const table = findHeaderlessTable(pages.map(lines => createSection(lines)));
  return table ? [table] : [];
}
