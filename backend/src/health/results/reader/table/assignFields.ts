import {
  findNearest,
  getGap,
  mergeBoxes,
  type TextBox,
} from '../layout/geometry';
import type {ColumnRole} from '../syntax/headings';
import {isNumber} from '../syntax/values';
import {matchByForm} from './calibrateColumns';
import {isAligned} from './columnEdges';
import type {Column} from './columns';
import type {TableLine} from './table';
import {isContent, type Token} from './tokens';

interface Placement {
  token: Token;
  role: ColumnRole;
}

const MAX_COLUMN_DISTANCE_EM = 2;
const MAX_WORD_DISTANCE_EM = 1.5;
const MAX_SPACE_WIDTH_EM = 0.8;

// Words that are a value on their own, and a flag beside another value.
const AMBIGUOUS_FLAG = /^(?:normal|abnormal|a)$/i;

/** Returns the role of a token that belongs with the token before it, wherever it is printed. */
function getRoleFromPrevious(
  token: Token,
  previous: Placement,
  nearestRole: ColumnRole,
): ColumnRole | undefined {
  const isAdjacent =
    getGap(previous.token, token) <= MAX_WORD_DISTANCE_EM * token.fontSize;
  switch (previous.role) {
    case 'test':
      return isAdjacent &&
        (nearestRole === 'test' || token.kind === 'punctuation')
        ? 'test'
        : undefined;
    case 'value':
      if (token.kind === 'unit') {
        return 'unit';
      }
      return isAdjacent && nearestRole === 'unknown' && token.kind === 'text'
        ? 'value'
        : undefined;
    case 'range': {
      const isRangePart =
        nearestRole !== 'value' &&
        ['interval', 'labelledRange', 'punctuation'].includes(token.kind);
      const isUnclaimed =
        nearestRole === 'unknown' &&
        (token.kind === 'unit' || (isAdjacent && token.kind === 'number'));
      const isNextWord =
        getGap(previous.token, token) <= MAX_SPACE_WIDTH_EM * token.fontSize &&
        token.kind !== 'unit' &&
        /\d|[a-z]{3}/i.test(token.text);
      return isRangePart || isUnclaimed || isNextWord ? 'range' : undefined;
    }
    default:
      return undefined;
  }
}

function getRoleFromPosition(token: Token, columns: Column[]): ColumnRole {
  // A label, unit or flag in the same cell pushes a token out of a centred or right-aligned column.

  const overlappedColumn = findNearest(
    token,
    columns.filter(column => getGap(token.cell, column) < 0),
  );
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
    return 'unknown';
  }
  const isNear =
    getGap(token, column) <= MAX_COLUMN_DISTANCE_EM * token.fontSize ||
    getGap(token, column.headerSpan ?? column) < 0;
  return isNear ? column.role : 'unknown';
}

function placeTokens(line: Token[], columns: Column[]): Placement[] {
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
      (previous && getRoleFromPrevious(token, previous, nearestRole)) ??
      nearestRole;
    placements.push({
      token,
      role: role === 'value' && token.kind === 'unit' ? 'unit' : role,
    });
  }
  return placements;
}

function mergeTokens(tokens: TextBox[]): TextBox | undefined {
  return tokens.length > 0 ? tokens.reduce(mergeBoxes) : undefined;
}

function removeFlags(tokens: Token[]): Token[] {
  const content = tokens.filter(isContent);
  const unambiguous = content.filter(token => !AMBIGUOUS_FLAG.test(token.text));
  return unambiguous.length > 0 ? unambiguous : content.slice(0, 1);
}

function mergeRange(tokens: Token[], columns: Column[]): TextBox | undefined {
  const hasLimitColumns =
    columns.filter(column => column.role === 'range').length === 2;
  const [lower, upper] = tokens.filter(token => isNumber(token.text));
  if (hasLimitColumns && lower) {
    // A single limit would lose the column that says which side it bounds.
    return (
      upper && {
        ...mergeBoxes(lower, upper),
        text: `${lower.text} - ${upper.text}`,
      }
    );
  }
  return mergeTokens(
    tokens.filter(({kind, text}) => kind !== 'flag' || /\p{L}/u.test(text)),
  );
}

function isMisaligned(
  tokens: Token[],
  columns: Column[],
  role: ColumnRole,
): boolean {
  const ownColumns = columns.filter(column => column.role === role);
  const isInColumn = (token: Token): boolean =>
    ownColumns.some(column => isAligned(token, column.edges));
  return tokens.length > 0 && ownColumns.length > 0 && !tokens.some(isInColumn);
}

/** Sorts the tokens of a line into test, value, unit and range, and drops flags and other columns. */
export function assignFields(line: Token[], columns: Column[]): TableLine {
  const placements = placeTokens(line, columns);
  const getTokens = (role: ColumnRole): Token[] =>
    placements
      .filter(placement => placement.role === role)
      .map(({token}) => token);

  const valueTokens = removeFlags(getTokens('value'));

  return {
    tokens: line,
    isMisaligned:
      isMisaligned(valueTokens, columns, 'value') ||
      isMisaligned(getTokens('range'), columns, 'range'),
    test: mergeTokens(getTokens('test')),
    value: mergeTokens(valueTokens),
    unit: mergeTokens(
      getTokens('unit').filter(
        token => isContent(token) && !AMBIGUOUS_FLAG.test(token.text),
      ),
    ),
    range: mergeRange(getTokens('range'), columns),
  };
}
