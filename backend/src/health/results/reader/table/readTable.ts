import type {ReadingRow} from '@kushalam/domain/results/reading';
import {getMedian} from '../layout/geometry';
import {assignFields} from './assignFields';
import {splitIntoBlocks} from './blocks';
import {calibrateColumns} from './calibrateColumns';
import {ALIGNMENTS, type Alignment} from './cellLines';
import {groupRows} from './groupRows';
import type {Column} from './columns';
import {detectNameFormat} from './nameFormat';
import {joinSplitRows} from './pageBreaks';
import {findPanelTitle} from './panelTitles';
import {readRow} from './readRow';
import {splitSecondResult} from './secondResult';
import {selectBestReading, type SectionReading} from './selectBestReading';
import {selectResults} from './selectResults';
import {splitOverflow} from './splitOverflow';
import {joinStackedCells} from './stackedCells';
import {
  filterTokens,
  type Table,
  type TableLine,
  type TableSection,
} from './table';
import {isValueToken, type Token} from './tokens';

// Relative to the median font size of the table's values.
const MAX_TEXT_SIZE_RATIO = 1.5;

/** Removes text too large to be a cell: watermarks, stamps and titles. */
function removeLargeText(table: Table): Table {
  // One per line, so that the figures in a footer's small print count once.
  const values = table.sections
    .flatMap(section => section.lines)
    .flatMap(line => line.find(isValueToken) ?? []);
  const maxFontSize =
    MAX_TEXT_SIZE_RATIO *
    (getMedian(values.map(token => token.fontSize)) ?? Infinity);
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
    columns,
  );
  return {...assignFields(tokens, columns), secondResult};
}

function toReadingRows({section, candidates}: SectionReading): ReadingRow[] {
  const results = selectResults(
    splitIntoBlocks(section.lines, candidates, section.followsHeader),
  );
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
  const printedSections: TableSection[] = table.sections.map(section => ({
    ...section,
    lines: joinStackedCells(
      section.lines.map(line => createTableLine(line, columns)),
    ),
  }));
  const nameFormat = detectNameFormat(
    printedSections.flatMap(section => section.lines),
    columns,
  );

  function readSections(alignment: Alignment): SectionReading[] {
    const isTopAligned = alignment === 'top';
    const sections = isTopAligned
      ? joinSplitRows(printedSections)
      : printedSections;
    return sections.map(section => ({
      section,
      candidates: groupRows(section.lines, alignment).flatMap(
        cells => readRow(cells, {...nameFormat, isTopAligned}) ?? [],
      ),
    }));
  }

  return selectBestReading(ALIGNMENTS.map(readSections)).flatMap(toReadingRows);
}
