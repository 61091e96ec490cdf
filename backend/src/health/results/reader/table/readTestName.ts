import {hasSameStyle, type TextBox} from '../layout/geometry';
import {removeBrackets} from '../syntax/patterns';
import {
  cleanTestName,
  isMethod,
  isNameQualifier,
  isOnlyMethod,
} from '../syntax/testNames';
import {BASELINE_TOLERANCE_EM} from './cellLines';
import type {TableRow} from './groupRows';
import {isWrapped, type NameFormat} from './nameFormat';

const MAX_WRAP_SPACING_EM = 1.6;
const MIN_ROW_PADDING = 1;
// Text in smaller type than these ratios allow is a method.
const MIN_SIZE_RATIO_IN_CELL = 0.85;
const MIN_SIZE_RATIO_TO_VALUE = 0.7;
const TITLE_ENDING =
  /(?:profile|panel|examination|routine|function tests?|ology|chemistry|analysis|indices)$/i;
const UNFINISHED_LINE = /(?:[,/&-]|\([^)]*)$/;

/** Matches a panel's title by its last word, or by capitals that `neighbour` does not share. */
function isTitle(text: string, neighbour: string): boolean {
  const isInCapitals = /[A-Z]{6}/.test(text) && !/[a-z]/.test(text);
  return (
    TITLE_ENDING.test(text) || (isInCapitals && /[a-z]{3}/.test(neighbour))
  );
}

/** In a table that prints methods in the names' font, the last phrase of a cell is its method. */
function mayBeMethod(
  [, ...linesBelow]: TextBox[],
  {hasMethodLines}: NameFormat,
): boolean {
  return (
    hasMethodLines && !linesBelow.some(({text}) => /^(?:\(|method)/i.test(text))
  );
}

/** Tells a method from the wrapped ending of a name, such as "(SGOT)" or "Cholesterol, Calculated". */
function startsMethod(lines: TextBox[], format: NameFormat): boolean {
  const text = lines[0]?.text ?? '';
  const isCertain = text.startsWith('(')
    ? isMethod(removeBrackets(text))
    : isOnlyMethod(text);
  return isMethod(text) && (isCertain || mayBeMethod(lines, format));
}

/** Tells the rest of a wrapped name from a method or the title of the next panel. */
function continuesName(
  previous: TextBox,
  remainingLines: TextBox[],
  format: NameFormat,
): boolean {
  const [next] = remainingLines;
  if (
    !next ||
    !hasSameStyle(previous, next) ||
    next.baseline - previous.baseline > MAX_WRAP_SPACING_EM * previous.fontSize
  ) {
    return false;
  }
  if (
    UNFINISHED_LINE.test(previous.text) ||
    (/^method\b/i.test(previous.text) && !format.isTopAligned)
  ) {
    return true;
  }
  if (
    startsMethod(remainingLines, format) ||
    isOnlyMethod(previous.text) ||
    (next.text.endsWith(':') && !format.hasColonAfterName) ||
    isTitle(next.text, previous.text) ||
    isTitle(previous.text, next.text)
  ) {
    return false;
  }
  const isInSameRow =
    next.baseline - previous.baseline < format.rowSpacing - MIN_ROW_PADDING;
  // Only a top-aligned cell has no known end. In any other, the name may wrap anywhere.
  return (
    !format.isTopAligned ||
    isWrapped(previous, next, format.wrapEdge) ||
    (isInSameRow && !mayBeMethod(remainingLines, format)) ||
    (next.text.startsWith('(') && isNameQualifier(next.text))
  );
}

function splitIntoPhrases(lines: TextBox[], format: NameFormat): TextBox[][] {
  const phrases: TextBox[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous && continuesName(previous, lines.slice(index), format)) {
      phrases.at(-1)?.push(line);
    } else {
      phrases.push([line]);
    }
  }
  return phrases;
}

/** Returns the name among the lines of a test cell, which may include a panel's title and a method. */
export function readTestName(
  {test, value, baseline}: TableRow,
  format: NameFormat,
): string {
  const isAtOrAboveValue = (line: TextBox): boolean =>
    line.baseline <= baseline + BASELINE_TOLERANCE_EM * line.fontSize;
  const minFontSize = Math.max(
    ...test
      .filter(isAtOrAboveValue)
      .map(line => MIN_SIZE_RATIO_IN_CELL * line.fontSize),
    ...value.map(line => MIN_SIZE_RATIO_TO_VALUE * line.fontSize),
  );
  const phrases = splitIntoPhrases(test, format);
  const [upper, lower] = phrases.slice(-2).map(([first]) => first);
  const endsWithMethod =
    !format.isTopAligned &&
    format.hasMethodLines &&
    upper &&
    lower &&
    hasSameStyle(upper, lower) &&
    !TITLE_ENDING.test(upper.text);
  const nameLines = (endsWithMethod ? phrases.slice(0, -1) : phrases).findLast(
    ([first]) =>
      first !== undefined &&
      isAtOrAboveValue(first) &&
      first.fontSize >= minFontSize &&
      !isOnlyMethod(first.text) &&
      (first === test[0] || !isMethod(first.text)),
  );
  return cleanTestName(nameLines?.map(line => line.text).join(' ') ?? '');
}
