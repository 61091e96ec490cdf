import {cleanText} from './cleanText';
import {mergeBoxes, type TextBox} from './geometry';

/** The cells on one baseline, from left to right. A cell is text without a gap wider than a space. */
export type Line = TextBox[];

const MAX_BASELINE_STEP_EM = 0.3;
const MAX_BASELINE_SPREAD_EM = 0.55;
// A monospaced space is 0.6 em wide.
const MAX_WORD_GAP_EM = 0.65;
const MAX_KERNING_OVERLAP_EM = 0.3;
const MAX_OVERPRINT_OFFSET_EM = 0.12;
const MAX_SIZE_RATIO_IN_CELL = 1.35;
const PAGE_NUMBER = /^page\s?(?:no\.?)?[\s:]*\d+(?:\s?(?:of|\/)\s?\d+)?$/i;

/** Some printers make bold text by drawing it twice. */
function isOverprint(box: TextBox, previous: TextBox | undefined): boolean {
  return (
    box.text === previous?.text &&
    box.left - previous.left < MAX_OVERPRINT_OFFSET_EM * box.fontSize
  );
}

function continuesCell(cell: TextBox, box: TextBox): boolean {
  const smallerSize = Math.min(cell.fontSize, box.fontSize);
  const gapEm = (box.left - cell.right) / smallerSize;
  return (
    gapEm <= MAX_WORD_GAP_EM &&
    gapEm >= -MAX_KERNING_OVERLAP_EM &&
    Math.max(cell.fontSize, box.fontSize) <=
      MAX_SIZE_RATIO_IN_CELL * smallerSize
  );
}

function mergeIntoCells(boxes: TextBox[]): Line {
  const distinctBoxes = boxes
    .toSorted((a, b) => a.left - b.left)
    .filter((box, index, sorted) => !isOverprint(box, sorted[index - 1]));
  const cells: Line = [];
  for (const box of distinctBoxes) {
    const cellIndex = cells.findLastIndex(cell => continuesCell(cell, box));
    const cell = cells[cellIndex];
    if (cell) {
      cells[cellIndex] = mergeBoxes(cell, box);
    } else {
      cells.push(box);
    }
  }
  return cells;
}

function sharesBaseline(group: TextBox[], box: TextBox): boolean {
  const highest = group[0] ?? box;
  const lowest = group.at(-1) ?? box;
  const fontSize = Math.min(lowest.fontSize, box.fontSize);
  return (
    box.baseline - lowest.baseline <= MAX_BASELINE_STEP_EM * fontSize &&
    box.baseline - highest.baseline <= MAX_BASELINE_SPREAD_EM * fontSize
  );
}

/** Arranges the text of a page into lines, from top to bottom, whatever order it was drawn in. */
export function groupIntoLines(boxes: TextBox[]): Line[] {
  const groups: TextBox[][] = [];
  for (const box of cleanText(boxes).sort((a, b) => a.baseline - b.baseline)) {
    const group = groups.at(-1);
    if (group && sharesBaseline(group, box)) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  // A page number just below the last row would be taken for a line of its cells.
  return groups
    .map(group =>
      mergeIntoCells(group).filter(cell => !PAGE_NUMBER.test(cell.text)),
    )
    .filter(line => line.length > 0);
}
