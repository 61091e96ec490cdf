import type {Line} from '../layout/lines';
import {
  isExplanationLabel,
  isNotesHeading,
  isOtherResultsCaption,
  isOtherResultsLabel,
} from '../syntax/headings';
import {hasRole} from './columns';
import type {Header} from './header';

const CAPTION_LINE_COUNT = 2;
const CURRENT_RESULT_LABEL = /current|present|today/i;
const SENTENCE = /:.*\w|\.$/;

/** Returns the text above a header, nearest first, without the letterhead and prose beside the table. */
function findCaptions(
  {columns, start}: Header,
  lines: Line[],
  letterhead: Line[],
): string[] {
  return lines
    .slice(0, start)
    .flatMap(line => line.slice(0, 1))
    .filter(cell => cell.left < (columns.at(-1)?.left ?? 0))
    .slice(-CAPTION_LINE_COUNT)
    .map(cell => cell.text)
    .filter(text => !letterhead.some(([first]) => first?.text === text))
    .reverse();
}

/** Matches a header that reads like `firstHeader` but heads a legend, earlier results or quality control. */
export function isForeignHeader(
  header: Header,
  lines: Line[],
  firstHeader: Header,
  letterhead: Line[],
): boolean {
  const hasRange = hasRole(header.columns, 'range');
  const newLabels = header.labels.filter(
    label => !firstHeader.labels.includes(label),
  );
  if (header.labels.some(label => CURRENT_RESULT_LABEL.test(label))) {
    // A comparison without ranges repeats results that are printed elsewhere.
    return newLabels.length > 0 && !hasRange;
  }
  const captions = findCaptions(header, lines, letterhead);
  const [caption = ''] = captions;
  const isLegend =
    (newLabels.length > 0 &&
      isNotesHeading(caption) &&
      !SENTENCE.test(caption)) ||
    (!hasRange && newLabels.some(isExplanationLabel));
  // A caption of header words, such as "Previous results", is taken for a line of the first label.
  const hasOtherResults =
    [...captions, ...header.labels.slice(0, 1)].some(isOtherResultsCaption) ||
    newLabels.some(isOtherResultsLabel);
  return isLegend || hasOtherResults;
}
