import type {PlainDate} from '@kushalam/domain/time';
import type {Line} from '../layout/lines';
import type {Column} from './columns';
import {labelDateColumns} from './dateColumns';
import {isForeignHeader} from './foreignHeaders';
import {readHeader, type Header} from './header';
import {findHeaderlessTable} from './headerlessTable';
import {removeLetterhead} from './letterhead';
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

function createSection(
  pageIndex: number,
  lines: Line[],
  linesAboveHeader?: Line[],
): Section {
  return {
    pageIndex,
    lines: lines.map(tokenizeLine),
    followsHeader: linesAboveHeader !== undefined,
    linesAboveHeader: linesAboveHeader?.map(tokenizeLine) ?? [],
  };
}

/** Divides a report into tables. A table runs on, across pages, until a different header. */
export function findTables(
  printedPages: Line[][],
  collectedOn: PlainDate | null,
): Table[] {
  const pages = printedPages.map(lines => ({
    lines,
    allHeaders: findHeaders(
      lines.map(line => labelDateColumns(line, collectedOn)),
    ),
  }));
  const firstPage = pages.find(({allHeaders}) => allHeaders.length > 0);
  const firstHeader = firstPage?.allHeaders[0];
  if (!firstPage || !firstHeader) {
    const table = findHeaderlessTable(
      pages.map(({lines}, pageIndex) => createSection(pageIndex, lines)),
    );
    return table ? [table] : [];
  }
  const letterhead = firstPage.lines.slice(0, firstHeader.start);

  const tables: Table[] = [];
  for (const [pageIndex, {lines, allHeaders}] of pages.entries()) {
    const headers = allHeaders.filter(
      header => !isForeignHeader(header, lines, firstHeader, letterhead),
    );
    const leadingLines = lines.slice(0, headers[0]?.start);
    tables
      .at(-1)
      ?.sections.push(
        createSection(pageIndex, removeLetterhead(leadingLines, letterhead)),
      );

    headers.forEach(({columns, start, end}, headerIndex) => {
      const section = createSection(
        pageIndex,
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
  return tables.flatMap(splitSideBySide);
}
