import {getGap, joinText, mergeBoxes, type TextBox} from '../layout/geometry';
import {containsInterval, RANGE_CAPTION} from '../syntax/ranges';
import {isValue} from '../syntax/values';
import {getLoneText} from './lineKinds';
import type {TableLine} from './table';

const STARTS_WITH_CAPTION = new RegExp(String.raw`^\(?${RANGE_CAPTION}`, 'i');
const RESULT_CAPTION = /^(?:result|(?:observed |patient'?s? )?value)\W*$/i;

function mergeLines(lines: TextBox[][], baseline: number): TextBox {
  return {
    ...lines.flat().reduce(mergeBoxes),
    text: lines.map(joinText).join(' '),
    baseline,
  };
}

/** Takes the name of a line that starts with "Result :" from the title above it. */
function addNameFromAbove(
  line: TableLine,
  lineAbove: TableLine | undefined,
): TableLine {
  const title = lineAbove && getLoneText(lineAbove);
  return title && line.test && RESULT_CAPTION.test(line.test.text)
    ? {...line, test: {...line.test, text: title.text}}
    : line;
}

/** Returns the tokens, line by line, of a captioned range at the start of `lines`. */
function takeCaptionedRange([first, ...others]: TableLine[]): TextBox[][] {
  const tokens = first?.tokens ?? [];
  const start = tokens.findIndex(({text}) => STARTS_WITH_CAPTION.test(text));
  if (start < 0 || tokens.slice(0, start).some(({kind}) => kind !== 'text')) {
    return [];
  }
  const endIndex = others.findIndex(line =>
    line.tokens.some(({kind}) => kind === 'text' || kind === 'number'),
  );
  const rangeLines = others.slice(0, endIndex < 0 ? undefined : endIndex);
  const nextTokens = others[endIndex]?.tokens ?? [];
  const mayContinue =
    nextTokens.some(({text}) => containsInterval(text)) &&
    !nextTokens.some(({kind}) => kind === 'unit');
  return mayContinue
    ? []
    : [tokens.slice(start), ...rangeLines.map(line => line.tokens)];
}

/** Moves a name, a unit or a range that is printed above or below a value onto the value's line. */
export function joinStackedCells(printedLines: TableLine[]): TableLine[] {
  const lines = [...printedLines];
  for (const [index, printedLine] of lines.entries()) {
    const {value} = printedLine;
    if (!value || !isValue(value.text)) {
      continue;
    }
    const line = {...addNameFromAbove(printedLine, lines[index - 1])};
    const below = lines[index + 1];
    if (
      !line.unit &&
      below?.unit &&
      below.tokens.length === 1 &&
      getGap(value, below.unit) < 0
    ) {
      line.unit = {...below.unit, baseline: value.baseline};
      lines.splice(index + 1, 1);
    }
    const rangeLines = line.range
      ? []
      : takeCaptionedRange(lines.slice(index + 1));
    if (rangeLines.length > 0) {
      line.range = mergeLines(rangeLines, value.baseline);
      lines.splice(index + 1, rangeLines.length);
    }
    lines[index] = line;
  }
  return lines;
}
