import type {TextBox} from '../layout/geometry';
import {cleanTestName, isMethod, isNameQualifier} from '../syntax/testNames';

const MAX_WRAP_SPACING_EM = 1.6;
const UNFINISHED_LINE = /(?:[,/&-]|\([^)]*)$/;

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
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
  if (isMethod(next.text)) {
    return false;
  }
  const isTitle =
    isUpperCase(next.text) &&
    !isUpperCase(previous.text) &&
    /[A-Z]{5}/.test(next.text);
  const [firstWord = ''] = next.text.split(' ');
  const firstWordWidth =
    ((next.right - next.left) * firstWord.length) / next.text.length;
  const isWrapped =
    previous.right + previous.fontSize + firstWordWidth > wrapEdge;
  return (
    !isTitle &&
    (isWrapped || (next.text.startsWith('(') && isNameQualifier(next.text)))
  );
}

/** Returns the name in the lines of a test cell. Names wrap no further left than `wrapEdge`. */
export function readTestName(lines: TextBox[], wrapEdge: number): string {
  const endIndex = lines.findIndex((line, index) => {
    const previous = lines[index - 1];
    return previous && !continuesName(previous, line, wrapEdge);
  });
  const nameLines = endIndex < 0 ? lines : lines.slice(0, endIndex);
  return cleanTestName(nameLines.map(line => line.text).join(' '));
}
