import {getGap, sliceBox} from '../layout/geometry';
import {isRangeLabel} from '../syntax/ranges';
import {isOnlyMethod} from '../syntax/testNames';
import {FLAG} from '../syntax/values';
import type {Column} from './columns';
import {tokenizeLine, type Token} from './tokens';

// Positions inside a token are estimates.
const MAX_EDGE_ERROR_EM = 2;
const LEADING_FLAG = new RegExp(`^(?:${FLAG}|normal|abnormal)(?= )`, 'i');

/** "High 70 - 100" is a flag and a range, not a tier, when the range column starts after "High". */
function splitFlagFromRange(token: Token, columns: Column[]): Token[] {
  const rangeLeft =
    columns.find(column => column.role === 'range')?.edges?.left ?? -Infinity;
  const flag = LEADING_FLAG.exec(token.text)?.[0];
  if (
    !flag ||
    token.kind !== 'labelledRange' ||
    token.left > rangeLeft - token.fontSize
  ) {
    return [token];
  }
  return tokenizeLine([
    sliceBox(token, 0, flag.length),
    sliceBox(token, flag.length + 1),
  ]);
}

function splitText(token: Token, columns: Column[]): Token[] {
  const [, nextColumn] = columns.filter(column => getGap(token, column) < 0);
  if (token.kind !== 'text' || !nextColumn || token.right < token.cell.right) {
    return [token];
  }
  const splits = Array.from(token.text.matchAll(/ /g), ({index}) => {
    const tail = sliceBox(token, index + 1);
    return {
      edgeError: Math.abs(tail.left - nextColumn.left),
      tokens: tokenizeLine([sliceBox(token, 0, index), tail]),
    };
  });
  const split = splits
    .filter(({edgeError}) => edgeError <= MAX_EDGE_ERROR_EM * token.fontSize)
    .sort((a, b) => a.edgeError - b.edgeError)
    .find(({tokens}) =>
      tokens.some(
        ({kind, text}) =>
          kind !== 'text' || isRangeLabel(text) || isOnlyMethod(text),
      ),
    );
  return split?.tokens ?? [token];
}

/** Separates the text of two columns where a full cell leaves no more than a space between them. */
export function splitOverflow(line: Token[], columns: Column[]): Token[] {
  // Text that is alone on its line and crosses columns is a sentence.
  return line.length > 1
    ? line
        .flatMap(token => splitText(token, columns))
        .flatMap(token => splitFlagFromRange(token, columns))
    : line;
}
