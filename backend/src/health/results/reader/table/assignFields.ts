import {mergeBoxes, type TextBox} from '../layout/geometry';
import type {ColumnRole} from '../syntax/headings';
import {isNumber} from '../syntax/values';
import {isAligned} from './columnEdges';
import type {Column} from './columns';
import {AMBIGUOUS_FLAG, placeTokens} from './placeTokens';
import type {TableLine} from './table';
import {isContent, type Token} from './tokens';

// Smaller type in the value column is a flag, an earlier result or a legend.
const MIN_VALUE_SIZE_RATIO = 0.9;

function mergeTokens(tokens: TextBox[]): TextBox | undefined {
  return tokens.length > 0 ? tokens.reduce(mergeBoxes) : undefined;
}

function removeFlags(tokens: Token[]): Token[] {
  const content = tokens.filter(isContent);
  const unambiguous = content.filter(token => !AMBIGUOUS_FLAG.test(token.text));
  return unambiguous.length > 0 ? unambiguous : content.slice(0, 1);
}

/** Removes a flag or a serial number that is printed before the name, in a cell of its own. */
function removeLeadingMarks(tokens: Token[]): Token[] {
  const nameIndex = tokens.findIndex(
    ({kind, cell}) =>
      !['flag', 'number', 'punctuation'].includes(kind) ||
      cell === tokens.at(-1)?.cell,
  );
  return tokens[nameIndex]?.kind === 'punctuation'
    ? tokens
    : tokens.slice(nameIndex);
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
    ownColumns.some(
      column =>
        isAligned(token, column.edges) &&
        (role !== 'value' ||
          token.fontSize >= MIN_VALUE_SIZE_RATIO * (column.cellFontSize ?? 0)),
    );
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
    remarks: getTokens('remark'),
    isMisaligned:
      isMisaligned(valueTokens, columns, 'value') ||
      isMisaligned(getTokens('range'), columns, 'range'),
    test: mergeTokens(removeLeadingMarks(getTokens('test'))),
    value: mergeTokens(valueTokens),
    unit: mergeTokens(
      getTokens('unit').filter(
        token => isContent(token) && !AMBIGUOUS_FLAG.test(token.text),
      ),
    ),
    range: mergeRange(getTokens('range'), columns),
  };
}
