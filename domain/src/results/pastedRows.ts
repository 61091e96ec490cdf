import Papa from 'papaparse';
import {normalizeText} from '../text';
import {matchAnalyte} from './matchAnalyte';
import {
  DEFAULT_LAYOUT,
  hasDecimalComma,
  listCellGroupings,
  parseCells,
  parseHeader,
  type ColumnLayout,
} from './pastedCells';
import {MAX_ROW_COUNT, type PrintedRow} from './row';
import {parseValue} from './value';

export type PasteProblemCode =
  'decimal_comma' | 'no_columns' | 'too_many_rows' | 'unclear_columns';

export interface PasteProblem {
  /** Starts at 1. */
  lineNumber: number;
  line: string;
  code: PasteProblemCode;
}

export interface PastedRows {
  rows: PrintedRow[];
  problems: PasteProblem[];
}

interface TableLine {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', ','];
const MAX_SECTION_LENGTH = 200;

/** Returns the lines that are not blank, without the empty columns at their left. */
function splitLines(text: string, delimiter: string): TableLine[] {
  const {data} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  const lines: TableLine[] = [];
  let lineNumber = 1;
  let firstColumn = Infinity;
  for (const rawCells of data) {
    const cells = rawCells.map(normalizeText);
    if (cells.some(Boolean)) {
      lines.push({lineNumber, cells});
      firstColumn = Math.min(firstColumn, cells.findIndex(Boolean));
    }
    lineNumber += rawCells.join('').split('\n').length;
  }
  return lines.map(line => ({...line, cells: line.cells.slice(firstColumn)}));
}

function countTableLines(text: string, delimiter: string): number {
  return splitLines(text, delimiter).filter(
    ({cells}) =>
      parseHeader(cells) !== null ||
      (/\p{L}\d*\)?$/u.test(cells[0] ?? '') &&
        parseValue(cells[1] ?? '').kind === 'number'),
  ).length;
}

/** Chooses the delimiter that most often parts a name from a number. Titles mislead Papa's own guess. */
function detectDelimiter(text: string): string {
  const delimiters = DELIMITERS.filter(delimiter => text.includes(delimiter));
  const counts = delimiters.map(delimiter => countTableLines(text, delimiter));
  return delimiters[counts.indexOf(Math.max(...counts))] ?? '\t';
}

function parseLine(
  cells: string[],
  layout: ColumnLayout,
  delimiter: string,
): PrintedRow | PasteProblemCode {
  const ungroupedRow = parseCells(cells, layout);
  if (ungroupedRow) {
    return ungroupedRow;
  }
  // Without a unit after it, "98,100" may as well be a value and its limit.
  const [row, ...alternatives] = (
    delimiter === ',' ? listCellGroupings(cells) : []
  )
    .flatMap(grouping => parseCells(grouping, layout) ?? [])
    .filter(({unit}) => unit !== '' || layout.unit === -1);
  if (row && alternatives.length === 0) {
    return row;
  }
  return cells.some(hasDecimalComma) ? 'decimal_comma' : 'unclear_columns';
}

/** True if a line without delimiters seems to hold a result, and so must not pass as a heading. */
function isUndividedResult(text: string, isAboveTable: boolean): boolean {
  const [, test] = /^(.+?)[ :=|]+[<>]?\d[\d.,]*(?:[ |%]|$)/.exec(text) ?? [];
  return (
    test !== undefined &&
    (!isAboveTable ||
      ['', '%'].some(unit => matchAnalyte({test, value: '', unit, range: ''})))
  );
}

function isSumLine(filledCells: string[]): boolean {
  return (
    filledCells.length === 2 && /^(?:grand )?total$/i.test(filledCells[0] ?? '')
  );
}

/** Reads rows copied from a spreadsheet. Without a header, columns are test, value, unit, range. */
export function parsePastedRows(pastedText: string): PastedRows {
  const text = pastedText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const lines = splitLines(text, delimiter);
  const headerIndex = lines.findIndex(({cells}) => parseHeader(cells));
  const hasColumns = lines.some(({cells}) => cells.length > 1);
  const rows: PrintedRow[] = [];
  const problems: PasteProblem[] = [];
  let layout = DEFAULT_LAYOUT;
  let section: string | undefined;

  for (const [index, {lineNumber, cells}] of lines.entries()) {
    const filledCells = cells.filter(Boolean);
    const line = filledCells.join(delimiter === '\t' ? ' ' : delimiter);
    const header = parseHeader(cells);
    const result = parseLine(cells, layout, delimiter);
    const isKnownResult = typeof result !== 'string' && matchAnalyte(result);
    if (header) {
      layout = header;
    } else if (filledCells.length === 1 && !isKnownResult) {
      section = line.slice(0, MAX_SECTION_LENGTH);
      if (isUndividedResult(line, hasColumns && rows.length === 0)) {
        problems.push({lineNumber, line, code: 'no_columns'});
      }
    } else if (
      (index < headerIndex && !isKnownResult) ||
      isSumLine(filledCells)
    ) {
      // Neither the patient's details above the header nor a spreadsheet's sum is a result.
      continue;
    } else if (typeof result === 'string') {
      problems.push({lineNumber, line, code: result});
    } else if (rows.length === MAX_ROW_COUNT) {
      problems.push({lineNumber, line, code: 'too_many_rows'});
      break;
    } else {
      rows.push({...result, section});
    }
  }
  return {rows, problems};
}
