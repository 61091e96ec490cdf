import {isNotesHeading} from '../syntax/headings';
import {containsInterval} from '../syntax/ranges';
import {isOnlyMethod, isTestName} from '../syntax/testNames';
import {getLoneText, startsNotes} from './lineKinds';
import {getNameLines, type Result} from './readRow';
import type {TableLine} from './table';
import type {Token} from './tokens';

const MAX_TITLE_LENGTH = 70;
const MAX_TITLE_LINE_COUNT = 2;
const MIN_TITLE_SIZE_RATIO = 0.95;
const MIN_CENTRED_TITLE_SPACING_EM = 1.6;

// The parts of a urine or stool panel keep the panel's title, and so does a new page.
const NOT_A_PANEL =
  /^(?:physical|chemical|m[ia]croscop\w+|gross|general)(?: exam\w*| findings)?\W*$|^(?:(?:lab\w*|test|final) )+report$/i;
const LOWER_CASE_WORD = /(?<!\S)\p{Ll}{4,}/gu;

export function isTitle(text: string, followsNotes: boolean): boolean {
  const lowerCaseWordCount = text.match(LOWER_CASE_WORD)?.length ?? 0;
  const isSentence =
    text.endsWith('.') || lowerCaseWordCount > (followsNotes ? 0 : 2);
  return (
    text.length <= MAX_TITLE_LENGTH &&
    /^(?:\p{Lu}|24)/u.test(text) &&
    isTestName(text) &&
    !(
      isSentence ||
      containsInterval(text) ||
      isNotesHeading(text) ||
      isOnlyMethod(text) ||
      NOT_A_PANEL.test(text)
    )
  );
}

/** Outside the test column, text without space above it continues a cell or a paragraph. */
function getStandaloneText(
  line: TableLine,
  previousLine: TableLine | undefined,
): Token | undefined {
  const text = getLoneText(line);
  const previousBaseline = previousLine?.tokens[0]?.baseline ?? -Infinity;
  return text &&
    (line.test ||
      text.baseline - previousBaseline >=
        MIN_CENTRED_TITLE_SPACING_EM * text.fontSize)
    ? text
    : undefined;
}

/**
 * Returns the title printed between `previous` and `result`, if there is one.
 * The title is what tells the creatinine of urine from that of blood.
 */
export function findPanelTitle(
  lines: TableLine[],
  result: Result,
  previous: Result | undefined,
): string | undefined {
  const {mainLine, test} = result.cells;
  const start = previous ? lines.indexOf(previous.cells.mainLine) + 1 : 0;
  const linesBetween = lines.slice(start, lines.indexOf(mainLine));
  const followsNotes = linesBetween.some(startsNotes);
  const minFontSize =
    MIN_TITLE_SIZE_RATIO * Math.max(...test.map(line => line.fontSize));
  const nameLines = [result, previous ?? []].flat().flatMap(getNameLines);

  const titles = linesBetween
    .flatMap((line, index) =>
      line.test && nameLines.includes(line.test)
        ? []
        : (getStandaloneText(line, lines[start + index - 1]) ?? []),
    )
    .filter(
      ({fontSize, text}) =>
        fontSize >= minFontSize && isTitle(text, followsNotes),
    )
    .map(token => token.text);
  return titles.slice(-MAX_TITLE_LINE_COUNT).join(', ') || undefined;
}
