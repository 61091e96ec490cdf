import type {TextBox} from '../layout/geometry';
import {
  cleanTestName,
  isMethod,
  isNameQualifier,
  isOnlyMethod,
} from '../syntax/testNames';
import {BASELINE_TOLERANCE_EM} from './cellLines';
import type {TableRow} from './groupRows';

const MAX_WRAP_SPACING_EM = 1.6;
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

/** Tells the rest of a wrapped name from a method or the title of the next panel. */
function continuesName(
  previous: TextBox,
  next: TextBox,
  wrapEdge: number,
): boolean {
  const hasSameStyle =
    next.fontName === previous.fontName &&
    Math.abs(next.fontSize - previous.fontSize) < 0.1;
  if (
    !hasSameStyle ||
    next.baseline - previous.baseline > MAX_WRAP_SPACING_EM * previous.fontSize
  ) {
    return false;
  }
  if (UNFINISHED_LINE.test(previous.text)) {
    return true;
  }
  if (
    isMethod(next.text) ||
    isOnlyMethod(previous.text) ||
    isTitle(next.text, previous.text) ||
    isTitle(previous.text, next.text)
  ) {
    return false;
  }
  const [firstWord = ''] = next.text.split(' ');
  const firstWordWidth =
    ((next.right - next.left) * firstWord.length) / next.text.length;
  const isWrapped =
    previous.right + previous.fontSize + firstWordWidth > wrapEdge;
  return isWrapped || (next.text.startsWith('(') && isNameQualifier(next.text));
}

function splitIntoPhrases(lines: TextBox[], wrapEdge: number): TextBox[][] {
  const phrases: TextBox[][] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    if (previous && continuesName(previous, line, wrapEdge)) {
      phrases.at(-1)?.push(line);
    } else {
      phrases.push([line]);
    }
  }
  return phrases;
}

/**
 * Returns the name among the lines of a test cell, which may include a panel's title and a method.
 * Names wrap no further left than `wrapEdge`.
 */
export function readTestName(
  {test, value, baseline}: TableRow,
  wrapEdge: number,
): string {
  const isAtOrAboveValue = (line: TextBox): boolean =>
    line.baseline <= baseline + BASELINE_TOLERANCE_EM * line.fontSize;
  const minFontSize = Math.max(
    ...test
      .filter(isAtOrAboveValue)
      .map(line => MIN_SIZE_RATIO_IN_CELL * line.fontSize),
    ...value.map(line => MIN_SIZE_RATIO_TO_VALUE * line.fontSize),
  );
  const nameLines = splitIntoPhrases(test, wrapEdge).findLast(
    ([first]) =>
      first !== undefined &&
      isAtOrAboveValue(first) &&
      first.fontSize >= minFontSize &&
      !isOnlyMethod(first.text) &&
      (first === test[0] || !isMethod(first.text)),
  );
  return cleanTestName(nameLines?.map(line => line.text).join(' ') ?? '');
}
