import {getMedian, hasSameStyle, type TextBox} from '../layout/geometry';
import {isMethod} from '../syntax/testNames';
import type {Column} from './columns';
import type {TableLine} from './table';

/** How a table prints its test cells. */
export interface NameFormat {
  isTopAligned: boolean;
  /** Names wrap no further left than this x. */
  wrapEdge: number;
  /** The usual distance from a row's name to the line above it. */
  rowSpacing: number;
  /** True when methods are printed below the names, in the same font. */
  hasMethodLines: boolean;
  /** When false, a line that ends with a colon is a subtitle. */
  hasColonAfterName: boolean;
}

// The test column is taken to fill at least this share of the distance to the next column's text.
const MIN_TEST_COLUMN_SHARE = 0.6;

/** True if the first word of `next` did not fit after `previous`. */
export function isWrapped(
  previous: TextBox,
  next: TextBox,
  wrapEdge: number,
): boolean {
  const [firstWord = ''] = next.text.split(' ');
  const firstWordWidth =
    ((next.right - next.left) * firstWord.length) / next.text.length;
  return previous.right + previous.fontSize + firstWordWidth > wrapEdge;
}

/** Returns a lower bound for the right edge of the test column. */
function getNameWrapEdge(lines: TableLine[], columns: Column[]): number {
  const testIndex = columns.findIndex(column => column.role === 'test');
  const [left = 0, nextLeft = 0] = columns
    .slice(testIndex)
    .map(column => column.left);
  return lines.reduce(
    (edge, {test, value, unit}) =>
      test && value && unit && !isMethod(test.text)
        ? Math.max(edge, test.right)
        : edge,
    left + MIN_TEST_COLUMN_SHARE * (nextLeft - left),
  );
}

function getRowSpacing(lines: TableLine[]): number {
  const namedLines = lines.filter(line => line.test);
  const spacings = namedLines.flatMap(
    ({test, value, range, isMisaligned}, index) => {
      const spacing =
        (test?.baseline ?? 0) -
        (namedLines[index - 1]?.test?.baseline ?? Infinity);
      return value && range && !isMisaligned && spacing > 0 ? spacing : [];
    },
  );
  return getMedian(spacings) ?? 0;
}

export function detectNameFormat(
  lines: TableLine[],
  columns: Column[],
): Omit<NameFormat, 'isTopAligned'> {
  const wrapEdge = getNameWrapEdge(lines, columns);
  const testLines = lines.flatMap(line => line.test ?? []);
  const hasMethodLines = testLines.some((line, index) => {
    const next = testLines[index + 1];
    return (
      next &&
      hasSameStyle(line, next) &&
      isMethod(next.text) &&
      !isWrapped(line, next, wrapEdge)
    );
  });
  const hasColonAfterName =
    testLines.filter(({text}) => text.endsWith(':')).length >
    lines.filter(({value}) => value).length / 2;
  return {
    wrapEdge,
    rowSpacing: getRowSpacing(lines),
    hasMethodLines,
    hasColonAfterName,
  };
}
