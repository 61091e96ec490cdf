import {hasRole} from './columns';
import {filterTokens, type Table} from './table';
import type {Token} from './tokens';

/** Splits a table whose header repeats across the page into one table per repetition. */
export function splitSideBySide(table: Table): Table[] {
  const {columns} = table;
  const splitIndex = columns.findIndex(
    ({role}, index) =>
      role === 'test' &&
      hasRole(columns.slice(0, index), 'value') &&
      hasRole(columns.slice(index), 'value'),
  );
  const lastLeftColumn = columns[splitIndex - 1];
  const firstRightColumn = columns[splitIndex];
  if (!lastLeftColumn || !firstRightColumn) {
    return [table];
  }
  // A short name may end before its centred header begins.
  const isOnRight = (token: Token, index: number, line: Token[]): boolean =>
    token.right > firstRightColumn.left ||
    (token.kind === 'text' &&
      line[index + 1]?.kind !== 'text' &&
      token.left > lastLeftColumn.right);

  return [
    {
      columns: columns.slice(0, splitIndex),
      sections: filterTokens(
        table,
        (token, index, line) => !isOnRight(token, index, line),
      ),
    },
    ...splitSideBySide({
      columns: columns.slice(splitIndex),
      sections: filterTokens(table, isOnRight),
    }),
  ];
}
