import {findNearest, getGap} from '../layout/geometry';
import type {ColumnRole} from '../syntax/headings';
import {matchByForm} from './calibrateColumns';
import type {Column} from './columns';
import {isRangeToken, isValueToken, type Token} from './tokens';

interface Placement {
  token: Token;
  role: ColumnRole;
}

const MAX_COLUMN_DISTANCE_EM = 2;
const MAX_WORD_DISTANCE_EM = 1.5;
const MAX_SPACE_WIDTH_EM = 0.8;

// Words that are a value on their own, and a flag beside another value.
export const AMBIGUOUS_FLAG = /^(?:normal|abnormal|a)$/i;

/**
 * Returns the role of a token that belongs with the token before it, wherever it is printed.
 * `nearestRole` is undefined for a token that is in no column.
 */
function getRoleFromPrevious(
  token: Token,
  previous: Placement,
  nearestRole: ColumnRole | undefined,
  isLastCell: boolean,
): ColumnRole | undefined {
  const gapEm = getGap(previous.token, token) / token.fontSize;
  const isAdjacent = gapEm <= MAX_WORD_DISTANCE_EM;
  const isSameCell = token.cell === previous.token.cell;
  const isInlineRange = isSameCell && isLastCell && isRangeToken(token);
  switch (previous.role) {
    case 'test':
      if (isSameCell && /[:=]-?$/.test(previous.token.text)) {
        return 'value';
      }
      return isAdjacent &&
        (nearestRole === 'test' || token.kind === 'punctuation')
        ? 'test'
        : undefined;
    case 'value':
      if (token.kind === 'unit') {
        return 'unit';
      }
      if (isInlineRange && previous.token.kind === 'number') {
        return 'range';
      }
      return isAdjacent && !nearestRole && token.kind === 'text'
        ? 'value'
        : undefined;
    case 'unit':
      return isInlineRange ? 'range' : undefined;
    case 'range': {
      const isRangePart =
        (isRangeToken(token) || token.kind === 'punctuation') &&
        (!nearestRole || (isAdjacent && nearestRole !== 'value'));
      const isUnclaimed =
        !nearestRole &&
        (token.kind === 'unit' || (isAdjacent && token.kind === 'number'));
      const isNextWord =
        gapEm <= MAX_SPACE_WIDTH_EM &&
        token.kind !== 'unit' &&
        /\d|[a-z]{3}/i.test(token.text);
      return isRangePart || isUnclaimed || isNextWord ? 'range' : undefined;
    }
    default:
      return undefined;
  }
}

function getRoleFromPosition(
  token: Token,
  columns: Column[],
): ColumnRole | undefined {
  // A label, unit or flag in the same cell pushes a token out of a centred or right-aligned column.
  const overlappedColumns = columns.filter(
    column => getGap(token.cell, column) < 0,
  );
  if (token.kind === 'text' && overlappedColumns[0]?.role === 'test') {
    return 'test';
  }
  const overlappedColumn =
    findNearest(
      token,
      overlappedColumns.filter(
        ({role}) => role !== 'unit' || !isValueToken(token),
      ),
    ) ?? overlappedColumns[0];
  if (overlappedColumn) {
    return overlappedColumn.role;
  }
  const column = findNearest(token, columns);
  // An unheaded flag or prose may be printed just beside the range.
  if (
    !column ||
    (column.role === 'range' &&
      (token.kind === 'flag' ||
        token.kind === 'text' ||
        AMBIGUOUS_FLAG.test(token.text)))
  ) {
    return undefined;
  }
  const isNear =
    getGap(token, column) <= MAX_COLUMN_DISTANCE_EM * token.fontSize ||
    getGap(token, column.headerSpan ?? column) < 0;
  return isNear ? column.role : undefined;
}

/** Returns the column role of each token of a line. */
export function placeTokens(line: Token[], columns: Column[]): Placement[] {
  const isComplete = ['unit', 'interval'].every(kind =>
    line.some(token => token.kind === kind),
  );
  const matches = isComplete ? matchByForm(line, columns) : undefined;
  const placements: Placement[] = [];
  for (const token of line) {
    const previous = placements.at(-1);
    const nearestRole = getRoleFromPosition(token, columns);
    const role =
      matches?.get(token)?.role ??
      (previous &&
        getRoleFromPrevious(
          token,
          previous,
          nearestRole,
          token.cell === line.at(-1)?.cell,
        )) ??
      nearestRole ??
      'unknown';
    placements.push({
      token,
      role: role === 'value' && token.kind === 'unit' ? 'unit' : role,
    });
  }
  return placements;
}
