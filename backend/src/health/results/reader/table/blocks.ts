import {isLegendCaption} from '../syntax/headings';
import {isComplete} from '../syntax/rows';
import {isMethod} from '../syntax/testNames';
import {
  getLoneText,
  hasHeaderWords,
  isLabelLine,
  startsLegend,
  startsNotes,
  startsOtherResults,
} from './lineKinds';
import {getNameLines, type Result} from './readRow';
import type {TableLine} from './table';

/**
 * What precedes the rows of a block. `guidance` is a caption such as "Treatment goals",
 * and `otherResults` one of earlier results or quality control.
 */
export type BlockKind =
  'header' | 'panel' | 'notes' | 'guidance' | 'legend' | 'otherResults';

/** Consecutive lines with no title, heading or extra space between them. */
export interface Block {
  kind: BlockKind;
  lines: BlockLine[];
}

interface BlockLine {
  line: TableLine;
  /** Set on the main line of a row. */
  result?: Result;
  isTitle: boolean;
  changesFont: boolean;
  /** The distance from the previous line. */
  spacingEm: number;
}

const MIN_TITLE_SPACING_EM = 1.8;
const MIN_TITLE_SIZE_RATIO = 0.95;
const MIN_EXTRA_SPACING_EM = 0.35;

export function getResults({lines}: Block): Result[] {
  return lines.flatMap(({result}) => result ?? []);
}

/** Excludes prose beside the table. */
function isInTable(line: TableLine): boolean {
  return (
    Boolean(line.test ?? line.value ?? line.unit ?? line.range) ||
    startsLegend(line) ||
    startsOtherResults(line)
  );
}

function describeLines(lines: TableLine[], results: Result[]): BlockLine[] {
  const nameLines = new Set(results.flatMap(getNameLines));
  const boxes = lines.map(
    line => line.test ?? line.value ?? line.range ?? line.tokens[0],
  );
  return lines.flatMap((line, index) => {
    const box = boxes[index];
    if (!box) {
      return [];
    }
    const previous = boxes[index - 1] ?? box;
    const spacingEm = (box.baseline - previous.baseline) / box.fontSize;
    const changesFont = box.fontName !== previous.fontName;
    const isTitle =
      getLoneText(line) !== undefined &&
      !line.range &&
      !nameLines.has(box) &&
      !isMethod(box.text) &&
      box.fontSize >= MIN_TITLE_SIZE_RATIO * previous.fontSize &&
      (changesFont || spacingEm >= MIN_TITLE_SPACING_EM);
    const result = results.find(({cells}) => cells.mainLine === line);
    return {line, result, isTitle, changesFont, spacingEm};
  });
}

/** Returns the smallest space between two rows. */
function getRowSpacingEm(lines: BlockLine[]): number {
  const spacings: number[] = [];
  let maxSpacing = 0;
  for (const {result, spacingEm} of lines) {
    maxSpacing = Math.max(maxSpacing, spacingEm);
    if (result) {
      spacings.push(maxSpacing);
      maxSpacing = 0;
    }
  }
  return spacings.length > 1 ? Math.min(...spacings.slice(1)) : 0;
}

function isCompleteAndAligned({line, result}: BlockLine): boolean {
  return result !== undefined && isComplete(result.row) && !line.isMisaligned;
}

function endsForeignTable(
  {kind, lines: [header, ...body]}: Block,
  next: BlockLine,
  isSeparated: boolean,
): boolean {
  const resumesResults =
    kind === 'legend' &&
    isCompleteAndAligned(next) &&
    !body.some(isCompleteAndAligned);
  if (!header || body.length > 0) {
    return isSeparated || resumesResults;
  }
  // Without a header's words or font, the first line may have been a result in free text.
  return (
    (kind === 'legend' && next.isTitle) ||
    (resumesResults && !next.changesFont && !hasHeaderWords(header.line))
  );
}

/** Returns the kind of the block that `next` starts, or undefined if it continues `block`. */
function getNextKind(
  block: Block,
  next: BlockLine,
  rowSpacingEm: number,
): BlockKind | undefined {
  const {kind, lines} = block;
  const body = lines.slice(1);
  const hasResults = lines.some(({result}) => result);
  const isSeparated =
    next.isTitle ||
    next.spacingEm - MIN_EXTRA_SPACING_EM >
      Math.max(rowSpacingEm, ...body.map(line => line.spacingEm));
  const isSetOff = isSeparated || next.changesFont || !hasResults;
  if (startsOtherResults(next.line)) {
    return 'otherResults';
  }
  if (
    startsLegend(next.line, isSetOff) ||
    (kind === 'notes' && !hasResults && isLabelLine(next.line))
  ) {
    return kind === 'otherResults' ? kind : 'legend';
  }
  if (startsNotes(next.line)) {
    return 'notes';
  }
  if (isSetOff && isLegendCaption(getLoneText(next.line)?.text ?? '')) {
    return 'guidance';
  }

  if (kind === 'legend' || kind === 'otherResults') {
    return endsForeignTable(block, next, isSeparated) ? 'notes' : undefined;
  }
  if (kind === 'guidance' && next.isTitle && body.length > 0) {
    return 'notes';
  }
  return isSeparated && hasResults ? 'panel' : undefined;
}

/** Divides the lines of a section into blocks, each of which is accepted or rejected as a whole. */
export function splitIntoBlocks(
  lines: TableLine[],
  results: Result[],
  followsHeader: boolean,
): Block[] {
  const blockLines = describeLines(lines.filter(isInTable), results);
  const rowSpacingEm = getRowSpacingEm(blockLines);
  let block: Block = {kind: followsHeader ? 'header' : 'panel', lines: []};
  const blocks = [block];
  for (const line of blockLines) {
    const kind = getNextKind(block, line, rowSpacingEm);
    if (kind) {
      block = {kind, lines: []};
      blocks.push(block);
    }
    block.lines.push(line);
  }
  return blocks;
}
