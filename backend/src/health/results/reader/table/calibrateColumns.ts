import {findNearest, getMedian} from '../layout/geometry';
import type {ColumnRole} from '../syntax/headings';
import {isTestName} from '../syntax/testNames';
import type {Column} from './header';
import type {Table} from './table';
import type {Token, TokenKind} from './tokens';

const ROLES_BY_KIND: Partial<Record<TokenKind, ColumnRole[]>> = {
  number: ['value', 'unknown'],
  unit: ['unit'],
  interval: ['range'],
  labelledRange: ['range'],
  text: ['remark', 'unknown'],
};

/**
 * Matches tokens to columns by their form, which holds even when cells are not under their header.
 * Returns undefined unless the line is plainly a result: a name, one number, and a unit or a range,
 * in the order of the header.
 */
export function matchByForm(
  line: Token[],
  columns: Column[],
): Map<Token, Column> | undefined {
  const name = line.find(
    token =>
      token.kind === 'text' && findNearest(token, columns)?.role !== 'unknown',
  );
  const testColumn = columns.find(column => column.role === 'test');
  if (
    !name ||
    !testColumn ||
    columns[0]?.role === 'remark' ||
    !isTestName(name.text)
  ) {
    return undefined;
  }
  const matches = new Map([[name, testColumn]]);
  let previousIndex = columns.indexOf(testColumn);
  for (const token of line.slice(line.indexOf(name) + 1)) {
    const column = findNearest(
      token,
      columns.filter(({role}) => ROLES_BY_KIND[token.kind]?.includes(role)),
    );
    if (!column) {
      continue;
    }
    if (columns.indexOf(column) > previousIndex) {
      matches.set(token, column);
      previousIndex = columns.indexOf(column);
    } else if (token.kind !== 'text' && token.kind !== 'unit') {
      return undefined;
    }
  }
  const roles = new Set(Array.from(matches.values(), column => column.role));
  return roles.has('value') && (roles.has('unit') || roles.has('range'))
    ? matches
    : undefined;
}

/** Moves each column from its header's position to where its cells are printed. */
export function calibrateColumns({columns, sections}: Table): Column[] {
  const matches = sections
    .flatMap(section => section.lines)
    .flatMap(line => [...(matchByForm(line, columns) ?? [])]);

  return columns.map(column => {
    const tokens = matches
      .filter(([, match]) => match === column)
      .map(([token]) => token);
    return {
      role: column.role,
      left: getMedian(tokens.map(token => token.left)) ?? column.left,
      right: getMedian(tokens.map(token => token.right)) ?? column.right,
    };
  });
}
