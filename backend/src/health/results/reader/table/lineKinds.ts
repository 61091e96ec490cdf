import {isLegendLabel, isNotesHeading} from '../syntax/headings';
import {containsInterval} from '../syntax/ranges';
import {isMethod, isOnlyMethod, isReportDetail} from '../syntax/testNames';
import {isKnownUnit} from '../syntax/units';
import {isModifier, isValue} from '../syntax/values';
import type {Alignment} from './cellLines';
import type {TableLine} from './table';
import type {Token} from './tokens';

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

/** Matches a line of several labels and no result, which heads some other table. */
export function isLabelLine({tokens, value, range, unit}: TableLine): boolean {
  const labelCount = tokens.filter(
    token => token.kind === 'text' || token.kind === 'flag',
  ).length;
  const hasFigures = tokens.some(
    ({kind, text}) => kind === 'number' || containsInterval(text),
  );
  const firstText = tokens[0]?.text ?? '';
  const isInTable =
    isNotesHeading(firstText) ||
    (Boolean(value ?? unit ?? range) &&
      !isReportDetail(firstText) &&
      !isOnlyMethod(firstText));
  return (
    labelCount >= 2 &&
    !hasFigures &&
    isInTable &&
    !isValue(value?.text ?? '') &&
    !isModifier(value?.text ?? '')
  );
}

export function startsLegend(line: TableLine): boolean {
  return (
    isLabelLine(line) && line.tokens.some(token => isLegendLabel(token.text))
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
