import {isEndOfReport, isLegendLabel, isNotesHeading} from '../syntax/headings';
import {containsInterval, isRangeLabel} from '../syntax/ranges';
import {isMethod, isOnlyMethod, isReportDetail} from '../syntax/testNames';
import {isKnownUnit} from '../syntax/units';
import {isModifier, isValue} from '../syntax/values';
import type {Alignment} from './cellLines';
import type {TableLine} from './table';
import type {Token} from './tokens';

const MIN_TIER_COUNT = 3;

/** Matches the one line of a row that holds its value, or where a pending row's value would be. */
export function isMainLine(
  {test, value, unit, range, tokens}: TableLine,
  alignment: Alignment,
): boolean {
  const hasName = test !== undefined && !isMethod(test.text);
  const hasUnlabelledRange = tokens.some(
    ({left, kind}) =>
      left === range?.left && (kind === 'interval' || kind === 'qualitative'),
  );
  if (value || !unit) {
    return value !== undefined || (hasName && hasUnlabelledRange);
  }
  // In a top-aligned row the unit may be repeated beside each line of the range.
  const startsUnit = isKnownUnit(unit.text) && !unit.text.startsWith('/');
  return (
    hasUnlabelledRange ||
    (hasName && range !== undefined) ||
    (startsUnit && alignment !== 'top')
  );
}

export function startsNotes({tokens, test, value}: TableLine): boolean {
  const [first] = tokens;
  return (
    first !== undefined && Boolean(test ?? value) && isNotesHeading(first.text)
  );
}

function hasFigures({tokens}: TableLine): boolean {
  return tokens.some(
    ({kind, text}) => kind === 'number' || containsInterval(text),
  );
}

/** Matches a line of several labels and no result, which heads some other table. */
export function isLabelLine(line: TableLine): boolean {
  const {tokens, value, range, unit} = line;
  const labelCount = tokens.filter(
    ({kind}) => kind === 'text' || kind === 'flag',
  ).length;
  const firstText = tokens[0]?.text ?? '';
  const isInTable =
    isNotesHeading(firstText) ||
    (Boolean(value ?? unit ?? range) &&
      !isReportDetail(firstText) &&
      !isOnlyMethod(firstText));
  const hasValue =
    value !== undefined && (isValue(value.text) || isModifier(value.text));
  return labelCount >= 2 && isInTable && !hasValue && !hasFigures(line);
}

/** Matches a line such as "Test | Normal | Prediabetes | Diabetes". */
function isTierHeader(line: TableLine): boolean {
  const tiers = line.tokens
    .map(token => token.text)
    .filter(
      text => isRangeLabel(text) && (!isValue(text) || /^normal$/i.test(text)),
    );
  return new Set(tiers).size >= MIN_TIER_COUNT && !hasFigures(line);
}

export function startsLegend(line: TableLine): boolean {
  const texts = line.tokens
    .filter(({kind}) => kind === 'text' || kind === 'flag')
    .map(token => token.text);
  return (
    isTierHeader(line) ||
    texts.some(isEndOfReport) ||
    (isLabelLine(line) && texts.some(isLegendLabel))
  );
}

/** Returns the text of a line that holds nothing else within the table, such as a title. */
export function getLoneText({
  tokens,
  test,
  value,
  unit,
  range,
}: TableLine): Token | undefined {
  if (tokens.length > 1 && (value ?? unit ?? range)) {
    return undefined;
  }
  return tokens.find(
    ({kind, left}) =>
      kind === 'text' && (tokens.length === 1 || left === test?.left),
  );
}
