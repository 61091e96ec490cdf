import {getGap, joinText, type TextBox} from '../layout/geometry';
import type {Line} from '../layout/lines';

const MAX_WORD_DISTANCE_EM = 1.3;
const MAX_STACK_DISTANCE_EM = 2.4;
const LABEL_END = /^[\s.]*(?::\s?-?|-\s|$)\s*/;

/** Returns the cell that starts at the same x as `cell`, on the nearest of `lines`. */
export function findStackedCell(
  cell: TextBox,
  lines: Line[],
): TextBox | undefined {
  return lines.flat().find(other => {
    const fontSize = Math.max(cell.fontSize, other.fontSize);
    return (
      Math.abs(other.left - cell.left) <= fontSize / 2 &&
      Math.abs(other.baseline - cell.baseline) <=
        MAX_STACK_DISTANCE_EM * fontSize
    );
  });
}

/** Joins the first of `cells` with those that follow it closely. */
function readPhrase(cells: TextBox[]): string {
  const endIndex = cells.findIndex(
    (cell, index) =>
      getGap(cells[index - 1] ?? cell, cell) >
      MAX_WORD_DISTANCE_EM * cell.fontSize,
  );
  return joinText(endIndex < 0 ? cells : cells.slice(0, endIndex));
}

/**
 * Returns the first value that `parseValue` accepts for a cell that starts with `label`.
 * The value is in the same cell, to its right, or below it.
 */
export function findLabelledValue(
  lines: Line[],
  label: RegExp,
  parseValue: (text: string) => string | null,
): string | null {
  for (const [lineIndex, line] of lines.entries()) {
    for (const [cellIndex, cell] of line.entries()) {
      const match = label.exec(cell.text);
      if (!match) {
        continue;
      }
      const inCell = cell.text
        .slice(match.index + match[0].length)
        .replace(LABEL_END, '');
      const toRight = readPhrase(
        line.slice(cellIndex + 1).filter(({text}) => !/^[:-]+$/.test(text)),
      );
      const below =
        findStackedCell(cell, lines.slice(lineIndex + 1, lineIndex + 4))
          ?.text ?? '';
      const hasOwnLabel = (text: string): boolean => /^[^\d:]+:/.test(text);
      const candidates = inCell
        ? [inCell]
        : [toRight, below].filter(text => !hasOwnLabel(text));
      const value = candidates
        .map(text => parseValue(text.replace(LABEL_END, '')))
        .find(Boolean);
      if (value) {
        return value;
      }
    }
  }
  return null;
}
