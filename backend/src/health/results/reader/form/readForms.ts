import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import type {ReadingRow} from '@kushalam/domain/results/reading';
import {
  isEndOfReport,
  isLegendCaption,
  isNotesHeading,
  isOtherResultsCaption,
} from '../syntax/headings';
import {isProse, isThreshold, needsNoRange} from '../syntax/rows';
import {cleanTestName, isMethod, isTestName} from '../syntax/testNames';
import {isTitle} from '../table/panelTitles';
import {isContent, isValueToken, type Token} from '../table/tokens';

/** A title and the lines below it, which may be pairs of a name and a value. */
interface Form {
  titles: string[];
  lines: Token[][];
}

// Larger text is a watermark.
const MAX_NAME_SIZE_RATIO = 1.2;
const MIN_ROW_COUNT_WITHOUT_COLONS = 3;

/** Returns undefined unless all of `tokens` read as names, each with a value and perhaps a unit. */
function readPairs([test, value, ...others]: Token[]):
  ReadingRow[] | undefined {
  if (!test) {
    return [];
  }
  if (
    test.kind !== 'text' ||
    !value ||
    !isValueToken(value) ||
    test.fontSize > MAX_NAME_SIZE_RATIO * value.fontSize
  ) {
    return undefined;
  }
  const unit = others[0]?.kind === 'unit' ? others[0].text : '';
  const following = readPairs(others.slice(unit ? 1 : 0));
  return (
    following && [
      {test: cleanTestName(test.text), value: value.text, unit, range: ''},
      ...following,
    ]
  );
}

function splitIntoForms(lines: Token[][]): Form[] {
  const forms: Form[] = [];
  for (const line of lines) {
    const form = forms.at(-1);
    const [first] = line;
    if (line.length > 1 || first?.kind !== 'text') {
      form?.lines.push(line);
    } else if (form?.lines.length === 0) {
      form.titles.push(first.text);
    } else {
      forms.push({titles: [first.text], lines: []});
    }
  }
  return forms;
}

function countColons(line: Token[]): number {
  return line.filter(({text}) => /:-?$/.test(text)).length;
}

/** With one colon, "Sugar : Nil   Benedict   Nil" is a row with a method and a range. */
function readLine(line: Token[]): ReadingRow[] | undefined {
  const pairs = readPairs(line.filter(isContent));
  return [0, pairs?.length].includes(countColons(line)) ? pairs : undefined;
}

function introducesResults(title: string): boolean {
  return ![
    isNotesHeading,
    isLegendCaption,
    isOtherResultsCaption,
    isEndOfReport,
  ].some(matches => matches(title));
}

function listPairs(lines: Token[][]): ReadingRow[] {
  const pairsByLine = lines.map(readLine);
  // A pair whose value is free text is skipped. Any other line ends the form.
  const endIndex = lines.findIndex(
    (line, index) => !pairsByLine[index] && countColons(line) === 0,
  );
  return pairsByLine
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .flatMap(pairs => pairs ?? []);
}

function readForm(
  {titles, lines}: Form,
  tableRows: ReadingRow[],
): ReadingRow[] {
  const rows = listPairs(lines);
  if (
    !rows.some(needsNoRange) ||
    rows.some(isThreshold) ||
    !titles.every(introducesResults)
  ) {
    return [];
  }
  // The lines of a table without ranges also read as pairs.
  const newRows = rows.filter(
    ({test, value}) =>
      !tableRows.some(
        row => row.value.includes(value) && row.test.includes(test),
      ),
  );
  const isUnreadGrid =
    newRows.length === rows.length &&
    rows.length >= MIN_ROW_COUNT_WITHOUT_COLONS &&
    rows.some(matchAnalyte);
  return countColons(lines[0] ?? []) > 0 || isUnreadGrid
    ? newRows.filter(
        row =>
          isTestName(row.test) &&
          !isProse(row) &&
          !isMethod(row.test) &&
          (row.unit !== '' || needsNoRange(row)),
      )
    : [];
}

/**
 * Returns the results that a page lists below a title without columns, as in "Colour : Yellow   Sugar : Nil",
 * and that are not among `tableRows`.
 */
export function readForms(
  lines: Token[][],
  tableRows: ReadingRow[],
): ReadingRow[] {
  let section: string | undefined;
  return splitIntoForms(lines).flatMap(form => {
    section = form.titles.findLast(title => isTitle(title, false)) ?? section;
    return readForm(form, tableRows).map(row => ({...row, section}));
  });
}
