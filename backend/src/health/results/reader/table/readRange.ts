import {hasSameStyle, type TextBox} from '../layout/geometry';
import {removeBrackets} from '../syntax/patterns';
import {
  containsInterval,
  INTERVAL,
  isInterval,
  isRangeLabel,
  RANGE_CAPTION,
} from '../syntax/ranges';
import {isMethod} from '../syntax/testNames';
import {isKnownUnit, UNIT} from '../syntax/units';
import {FLAG, isPlaceholder, isValue} from '../syntax/values';
import {sharesEdge} from './columnEdges';

const UNFINISHED_RANGE = /(?:[:,<>=≤≥–-]|\b(?:to|than))$/i;
const CAPTIONED_RANGE = new RegExp(
  String.raw`^${RANGE_CAPTION}(.*)|^\(${RANGE_CAPTION}(.*)\)$`,
  'i',
);
const FLAGGED_RANGE = new RegExp(`^(${INTERVAL}(?: ${UNIT})?) ${FLAG}$`, 'i');
const AGE_GROUP = /\b(?:y(?:ea)?r|month|week|day)s?\W*$/i;

function isRangeText(text: string): boolean {
  return containsInterval(text) || isValue(removeBrackets(text));
}

/** Matches a line of a range that needs a further line: a label alone, or half an interval. */
export function isUnfinishedRange(text: string): boolean {
  return (
    !isPlaceholder(text) &&
    (UNFINISHED_RANGE.test(text) || (isRangeLabel(text) && !isRangeText(text)))
  );
}

/** Matches a bare interval below a finished line, which is more likely the range of another row. */
export function hasUnlabelledLine(lines: TextBox[]): boolean {
  return lines.some((line, index) => {
    const upper = lines[index - 1]?.text ?? '';
    return (
      isInterval(line.text) &&
      containsInterval(upper) &&
      !isUnfinishedRange(upper) &&
      !AGE_GROUP.test(upper)
    );
  });
}

/** Returns the text of a range cell, or an empty string if the cell's end is in doubt. */
export function readRange(cellLines: TextBox[]): string {
  const lines = cellLines.filter(({text}) => !isPlaceholder(text));
  const endIndex =
    lines.findLastIndex(
      (line, index) =>
        isRangeText(line.text) ||
        ((isRangeLabel(line.text) || isKnownUnit(line.text)) &&
          sharesEdge(line, lines[index - 1] ?? line)),
    ) + 1;
  const lastLine = lines[endIndex - 1];
  if (!lastLine) {
    return '';
  }
  const trailingLines = lines
    .slice(endIndex)
    .filter(
      line =>
        hasSameStyle(line, lastLine) &&
        sharesEdge(line, lastLine) &&
        !isMethod(removeBrackets(line.text)),
    );
  const range = [...lines.slice(0, endIndex), ...trailingLines]
    .map(line => line.text)
    .join(' ')
    .replace(/^[:=-] /, '')
    .replace(CAPTIONED_RANGE, '$1$2')
    .replace(FLAGGED_RANGE, '$1');
  // A line in lower case continues a phrase. Any other may be a remark below the range.
  const hasKnownEnd =
    trailingLines.every(({text}) => /^[\p{Ll}(]/u.test(text)) &&
    !UNFINISHED_RANGE.test(range) &&
    !hasUnlabelledLine(lines);
  return hasKnownEnd && isRangeText(range) ? range : '';
}
