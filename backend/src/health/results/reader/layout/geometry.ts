/** A horizontal extent in points. */
export interface Span {
  left: number;
  right: number;
}

/** Text on one baseline. `baseline` is measured from the top of the page. */
export interface TextBox extends Span {
  text: string;
  baseline: number;
  fontSize: number;
  fontName: string;
}

// Constants ending in _EM are multiples of the font size.
const MIN_SPACE_WIDTH_EM = 0.15;
const FONT_SIZE_TOLERANCE = 0.1;

/** Returns the distance between two spans, or minus the length of their overlap. */
export function getGap(first: Span, second: Span): number {
  return (
    Math.max(first.left, second.left) - Math.min(first.right, second.right)
  );
}

export function findNearest<T extends Span>(
  span: Span,
  candidates: T[],
): T | undefined {
  return candidates.toSorted((a, b) => getGap(span, a) - getGap(span, b))[0];
}

export function getMedian(numbers: number[]): number | undefined {
  return numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)];
}

/** Returns a substring of `box`, with its position estimated from the mean character width. */
export function sliceBox(
  box: TextBox,
  start: number,
  end = box.text.length,
): TextBox {
  const characterWidth = (box.right - box.left) / box.text.length;
  return {
    ...box,
    text: box.text.slice(start, end),
    left: box.left + start * characterWidth,
    right: box.left + end * characterWidth,
  };
}

/** Joins boxes of one line, with a space wherever they do not touch. */
export function joinText(boxes: TextBox[]): string {
  return boxes
    .map((box, index) => {
      const previous = boxes[index - 1];
      const hasSpace =
        previous && getGap(previous, box) > MIN_SPACE_WIDTH_EM * box.fontSize;
      return hasSpace ? ` ${box.text}` : box.text;
    })
    .join('');
}

export function mergeBoxes(first: TextBox, second: TextBox): TextBox {
  return {
    ...first,
    text: joinText([first, second]),
    right: Math.max(first.right, second.right),
  };
}

export function hasSameStyle(first: TextBox, second: TextBox): boolean {
  return (
    first.fontName === second.fontName &&
    Math.abs(first.fontSize - second.fontSize) < FONT_SIZE_TOLERANCE
  );
}
