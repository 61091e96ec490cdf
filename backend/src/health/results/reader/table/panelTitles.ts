import {isNotesHeading} from '../syntax/headings';
import {isOnlyMethod, isTestName} from '../syntax/testNames';
import {getLoneText} from './lineKinds';
import {getNameLines, type Result} from './readRow';
import type {TableLine} from './table';

const MAX_TITLE_LENGTH = 70;
const MAX_TITLE_LINE_COUNT = 2;
const MIN_TITLE_SIZE_RATIO = 0.95;

// Parts of a urine or stool panel, which keep the panel's title.
const SUBTITLE =
  /^(?:physical|chemical|m[ia]croscop\w+|gross|general)(?: exam\w*| findings)?\W*$/i;
const LOWER_CASE_WORD = /(?<!\S)\p{Ll}{4,}/gu;

function isTitle(text: string): boolean {
  const isSentence =
    text.endsWith('.') || (text.match(LOWER_CASE_WORD)?.length ?? 0) > 2;
  return (
    text.length <= MAX_TITLE_LENGTH &&
    /^(?:\p{Lu}|24)/u.test(text) &&
    isTestName(text) &&
    !(
      isSentence ||
      isNotesHeading(text) ||
      isOnlyMethod(text) ||
      SUBTITLE.test(text)
    )
  );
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
  const minFontSize =
    MIN_TITLE_SIZE_RATIO * Math.max(...test.map(line => line.fontSize));
  const nameLines = [result, previous ?? []].flat().flatMap(getNameLines);

  const titleLines = lines
    .slice(start, lines.indexOf(mainLine))
    .filter(line => !nameLines.some(nameLine => nameLine === line.test))
    .flatMap(line => getLoneText(line) ?? [])
    .filter(token => token.fontSize >= minFontSize && isTitle(token.text));
  return (
    titleLines
      .slice(-MAX_TITLE_LINE_COUNT)
      .map(token => token.text)
      .join(', ') || undefined
  );
}
