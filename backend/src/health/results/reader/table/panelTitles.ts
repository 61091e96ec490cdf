import {isNotesHeading} from '../syntax/headings';
import {isOnlyMethod, isTestName} from '../syntax/testNames';
import type {TableLine} from './table';

const MAX_TITLE_LENGTH = 70;
const MAX_TITLE_LINE_COUNT = 2;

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
 * Returns the title printed nearest above each of the lines in `namesByLine`, where there is a new one.
 * The title is what tells the creatinine of urine from that of blood.
 */
export function findPanelTitles(
  lines: TableLine[],
  namesByLine: Map<TableLine, string>,
): Map<TableLine, string> {
  const titles = new Map<TableLine, string>();
  let candidates: TableLine['tokens'] = [];
  let previousName = '';

  for (const line of lines) {
    const name = namesByLine.get(line);
    if (name === undefined) {
      const isAlone =
        line.tokens.length === 1 || !(line.value ?? line.unit ?? line.range);
      const candidate =
        line.tokens.length === 1
          ? line.tokens[0]
          : line.tokens.find(token => token.left === line.test?.left);
      candidates.push(
        ...(isAlone && candidate?.kind === 'text' ? [candidate] : []),
      );
      continue;
    }
    const fontSize = Math.min(...line.tokens.map(token => token.fontSize));
    const isPartOfName = (text: string): boolean =>
      (name.startsWith(text) && name !== text) ||
      (previousName.endsWith(text) && previousName !== text);
    const titleLines = candidates
      .filter(
        token =>
          token.fontSize >= fontSize - 0.1 &&
          isTitle(token.text) &&
          !isPartOfName(token.text),
      )
      .slice(-MAX_TITLE_LINE_COUNT);
    if (titleLines.length > 0) {
      titles.set(line, titleLines.map(token => token.text).join(', '));
    }
    candidates = [];
    previousName = name;
  }
  return titles;
}
