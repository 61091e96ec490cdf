import type {ReadingRow} from '@kushalam/domain/results/reading';
import type {TextBox} from '../layout/geometry';
import type {Column} from './columns';
import type {Token} from './tokens';

/** Consecutive lines of one page, which start below a header or at the top of the page. */
export interface Section {
  pageIndex: number;
  lines: Token[][];
  followsHeader: boolean;
  /** Where a panel's title may be printed. */
  linesAboveHeader: Token[][];
}

export interface Table {
  columns: Column[];
  sections: Section[];
}

export type Field = 'test' | 'value' | 'unit' | 'range';

/** One printed line, with its text sorted into the fields of a result. */
export interface TableLine extends Partial<Record<Field, TextBox>> {
  tokens: Token[];
  /** The tokens in method, specimen and status columns. */
  remarks?: Token[];
  secondResult?: ReadingRow;
  /** True when the value or the range does not line up with its column, as in a different table. */
  isMisaligned?: boolean;
}

export type TableSection = Omit<Section, 'lines'> & {lines: TableLine[]};

export function filterTokens(
  table: Table,
  isIncluded: (token: Token, index: number, line: Token[]) => boolean,
): Section[] {
  return table.sections.map(section => ({
    ...section,
    lines: section.lines
      .map(line => line.filter(isIncluded))
      .filter(line => line.length > 0),
  }));
}
