import {findNearest, getGap, getMedian} from '../layout/geometry';
import type {ColumnRole} from '../syntax/headings';
import {isMethod, isTestName} from '../syntax/testNames';
import {findColumnEdges} from './columnEdges';
import type {Column} from './columns';
import type {Table} from './table';
import {isRangeToken, type Token, type TokenKind} from './tokens';

const ROLES_BY_KIND: Partial<Record<TokenKind, ColumnRole[]>> = {
  number: ['value', 'previous', 'unknown'],
  unit: ['unit'],
  interval: ['range'],
  labelledRange: ['range'],
  text: ['test', 'remark', 'unknown'],
};

/** An earlier result or a critical limit can have the form of a range or a unit. */
function isInUnreadColumn(token: Token, columns: Column[]): boolean {
  const column = findNearest(token.cell, columns);
  return (
    (isRangeToken(token) || token.kind === 'unit') &&
    (column?.role === 'previous' || column?.role === 'unknown') &&
    getGap(token.cell, column) < 0
  );
}

/**
 * Matches tokens to columns by their form, which holds even when cells are not under their header.
 * Returns undefined unless the line is plainly a result: one number, and a unit or a range,
 * in the order of the header.
 */
export function matchByForm(
  line: Token[],
  columns: Column[],
): Map<Token, Column> | undefined {
  const matches = new Map<Token, Column>();
  let remainingColumns = columns;
  const hasSerialNumber =
    line[0]?.kind === 'number' &&
    line[1]?.kind === 'text' &&
    findNearest(line[1], columns)?.role === 'test';
  const tokens = line.slice(hasSerialNumber ? 1 : 0);
  for (const token of tokens.filter(
    token => !isInUnreadColumn(token, columns),
  )) {
    const isCompatible = ({role}: Column): boolean =>
      ROLES_BY_KIND[token.kind]?.includes(role) ?? false;
    // Free text fits any column, so it counts only where it is printed.
    const candidates =
      token.kind === 'text'
        ? [findNearest(token, columns) ?? []].flat()
        : columns;
    const column = findNearest(token, candidates.filter(isCompatible));
    if (
      column?.role === 'test' &&
      !isTestName(token.text) &&
      !isMethod(token.text)
    ) {
      return undefined;
    }
    if (column && remainingColumns.includes(column)) {
      matches.set(token, column);
      remainingColumns = columns.slice(columns.indexOf(column) + 1);
    } else if (column && token.kind !== 'text' && token.kind !== 'unit') {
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
  const rows = sections
    .flatMap(section => section.lines)
    .map(line => [...(matchByForm(line, columns) ?? [])]);
  // A figure without a range may belong to a legend.
  const rowsWithRange = rows.filter(row =>
    row.some(([, column]) => column.role === 'range'),
  );
  const matches = (rowsWithRange.length > 0 ? rowsWithRange : rows).flat();

  return columns.map(column => {
    const tokens = matches
      .filter(([, match]) => match === column)
      .map(([token]) => token);
    // Names start at the margin even when their header is centred.
    const defaultLeft =
      column.role === 'test' && column === columns[0] ? 0 : column.left;
    return {
      role: column.role,
      headerSpan: column,
      cellFontSize: getMedian(tokens.map(token => token.fontSize)),
      edges: findColumnEdges(tokens),
      left: getMedian(tokens.map(token => token.left)) ?? defaultLeft,
      right: getMedian(tokens.map(token => token.right)) ?? column.right,
    };
  });
}
