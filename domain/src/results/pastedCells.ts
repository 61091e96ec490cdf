import {parseRange} from './range';
import {printedRowSchema, type PrintedRow} from './row';
import {isKnownUnit} from './units';
import {parseValue} from './value';

/** Column indexes. A column that the table lacks is -1. */
export interface ColumnLayout {
  test: number;
  value: number;
  unit: number;
  range: number;
  columnCount: number;
}

export const DEFAULT_LAYOUT: ColumnLayout = {
  test: 0,
  value: 1,
  unit: 2,
  range: 3,
  columnCount: 4,
};

const TEST_HEADER =
  /^(?:nameof(?:the)?)?(?:test|investigation|parameter|analyte|description)s?(?:name|description)?$/;
const VALUE_HEADER =
  /^(?:test|observed|result)?(?:result|value|observation)s?$/;
const UNIT_HEADER = /^(?:units?|uom)$/;
const RANGE_HEADER = /range|interval|^ref|^normal/;

// Three numbers of the form 1,00,00,000 in one line.
const MAX_GROUPING_COMMA_COUNT = 9;

/** Returns the layout that `cells` declare, or null if they are not a header. */
export function parseHeader(cells: string[]): ColumnLayout | null {
  const titles = cells.map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const findColumn = (pattern: RegExp): number =>
    titles.findIndex(title => pattern.test(title));
  const testColumn = findColumn(TEST_HEADER);
  const layout = {
    test: testColumn === -1 ? titles.indexOf('name') : testColumn,
    value: findColumn(VALUE_HEADER),
    unit: findColumn(UNIT_HEADER),
    range: findColumn(RANGE_HEADER),
    columnCount: cells.length,
  };
  return layout.test === -1 || layout.value === -1 ? null : layout;
}

/** True if `text` holds a comma between digits that is not digit grouping, as in "7,2". */
export function hasDecimalComma(text: string): boolean {
  const numbers = text.match(/[\d.]+(?:,[\d.]+)+/g) ?? [];
  return numbers.some(number => parseValue(number).kind !== 'number');
}

function isRange(text: string): boolean {
  return parseRange(text, '', null).kind === 'number';
}

function isPlausibleUnit(text: string): boolean {
  return !/^[\d<>]/.test(text) || isKnownUnit(text) || /^10.*\//.test(text);
}

/** Returns the row that `cells` hold, or null if they do not fit `layout`. */
export function parseCells(
  cells: string[],
  layout: ColumnLayout,
): PrintedRow | null {
  const [test = '', value = '', unitCell = '', rangeCell = ''] = [
    layout.test,
    layout.value,
    layout.unit,
    layout.range,
  ].map(column => cells[column]);
  const isRangeFirst = isRange(unitCell) && !isRange(rangeCell);
  const unit = isRangeFirst ? rangeCell : unitCell;
  const range = isRangeFirst ? unitCell : rangeCell;
  const isValid =
    cells.slice(layout.columnCount).every(cell => cell === '') &&
    /\p{L}/u.test(test) &&
    !isKnownUnit(value) &&
    (!/\d,\d/.test(value) || parseValue(value).kind === 'number') &&
    isPlausibleUnit(unit) &&
    !hasDecimalComma(range);
  return isValid
    ? (printedRowSchema.safeParse({test, value, unit, range}).data ?? null)
    : null;
}

function canBeOneNumber(left: string, right: string): boolean {
  return (
    /(?:^|[^\p{L}\d.])\d{1,3}$/u.test(left) && /^\d{2,3}(?!\d)/.test(right)
  );
}

/** Lists every way to read the commas between digits of a comma-separated line as grouping. */
export function listCellGroupings(cells: string[]): string[][] {
  const isJoinable = cells.map((cell, index) =>
    canBeOneNumber(cells[index - 1] ?? '', cell),
  );
  if (isJoinable.filter(Boolean).length > MAX_GROUPING_COMMA_COUNT) {
    return [cells];
  }
  return cells.reduce<string[][]>(
    (groupings, cell, index) =>
      groupings.flatMap(grouping => {
        const separate = [...grouping, cell];
        const joined = [...grouping.slice(0, -1), `${grouping.at(-1)},${cell}`];
        return isJoinable[index] ? [separate, joined] : [separate];
      }),
    [[]],
  );
}
