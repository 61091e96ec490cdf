import {startsWithDate} from '../syntax/dates';
import {
  isEndOfReport,
  isHeaderLabel,
  isLegendLabel,
  isNotesHeading,
  isOtherResultsCaption,
} from '../syntax/headings';
import {containsInterval, isInterval, isRangeLabel} from '../syntax/ranges';
import {isMethod, isOnlyMethod, isReportDetail} from '../syntax/testNames';
import {isKnownUnit} from '../syntax/units';
import {
  isModifier,
  isQualitativeValue,
  isTitre,
  isValue,
} from '../syntax/values';
import type {Alignment} from './cellLines';
import type {TableLine} from './table';
import type {Token} from './tokens';

const MIN_COLUMN_COUNT = 3;

/** Matches the one line of a row that holds its value, or where a pending row's value would be. */
export function isMainLine(
  {test, value, unit, range}: TableLine,
  alignment: Alignment,
): boolean {
  const hasName = test !== undefined && !isMethod(test.text);
  const hasUnlabelledRange =
    range !== undefined &&
    (isInterval(range.text) || isQualitativeValue(range.text));
  if (value || !unit) {
    return value !== undefined || (hasName && hasUnlabelledRange);
  }
  // In a top-aligned row the unit may be repeated beside each line of the range.
  const startsUnit = isKnownUnit(unit.text) && !unit.text.startsWith('/');
  return (
    hasUnlabelledRange ||
    (hasName && startsUnit && range !== undefined) ||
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
    ({kind, text}) =>
      kind === 'number' || (containsInterval(text) && !startsWithDate(text)),
  );
}

/** Matches a line of several labels and no result, which heads some other table. */
export function isLabelLine(line: TableLine): boolean {
  const {tokens, value, range, unit} = line;
  const labelCount = getLabels(line).length;
  const firstText = tokens[0]?.text ?? '';
  // Two labels without a value or a unit may be the wrapped lines of a name and a range.
  const spansColumns =
    Boolean(value ?? unit) ||
    labelCount >= (range ? MIN_COLUMN_COUNT : MIN_COLUMN_COUNT + 1);
  const isInTable =
    isNotesHeading(firstText) ||
    (spansColumns && !isReportDetail(firstText) && !isOnlyMethod(firstText));
  const hasValue =
    value !== undefined && (isValue(value.text) || isModifier(value.text));
  return labelCount >= 2 && isInTable && !hasValue && !hasFigures(line);
}

/** Matches a line such as "Test | Normal | Prediabetes | Diabetes" or "Antigen | 1:20 | 1:40 | 1:80". */
function isTierHeader(line: TableLine): boolean {
  const tiers = line.tokens
    .map(token => token.text)
    .filter(
      text => isRangeLabel(text) && (!isValue(text) || /^normal$/i.test(text)),
    );
  const titres = line.tokens.filter(token => isTitre(token.text));
  return (
    titres.length >= MIN_COLUMN_COUNT ||
    (new Set(tiers).size >= MIN_COLUMN_COUNT && !hasFigures(line))
  );
}

/** A date heads a column of earlier results. */
function isColumnLabel(text: string): boolean {
  return (isHeaderLabel(text) && !isRangeLabel(text)) || startsWithDate(text);
}

/** Excludes details beside a title, such as "Sample : Serum". */
function getLabels({tokens}: TableLine): string[] {
  return tokens
    .filter(({kind}) => kind === 'text' || kind === 'flag')
    .map(token => token.text)
    .filter((text, index) => index === 0 || !text.includes(':'));
}

export function hasHeaderWords(line: TableLine): boolean {
  const labels = getLabels(line);
  return labels.some(isLegendLabel) || labels.slice(1).some(isColumnLabel);
}

/**
 * Matches the header of another table. A result in free text looks the same,
 * so a line needs two of: a header's words, three cells, and a change of spacing or font (`isSetOff`).
 */
export function startsLegend(line: TableLine, isSetOff = false): boolean {
  const labels = getLabels(line);
  if (labels.some(isEndOfReport) || isTierHeader(line)) {
    return true;
  }
  if (!isLabelLine(line)) {
    return false;
  }
  const hasSeveralCells =
    new Set(labels).size - (line.remarks?.length ?? 0) >= MIN_COLUMN_COUNT;
  return (
    [hasHeaderWords(line), hasSeveralCells, isSetOff].filter(Boolean).length >=
    2
  );
}

export function startsOtherResults({tokens}: TableLine): boolean {
  return (
    tokens.every(({kind}) => kind === 'text') &&
    isOtherResultsCaption(tokens[0]?.text ?? '')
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
