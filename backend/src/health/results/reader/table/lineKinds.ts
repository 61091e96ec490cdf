import {isLegendLabel, isNotesHeading} from '../syntax/headings';
import {isMethod} from '../syntax/testNames';
import {isValue} from '../syntax/values';
import type {TableLine} from './table';

/** Matches the one line of a row that holds its value, or where a pending row's value would be. */
export function isMainLine({
  test,
  value,
  unit,
  range,
  tokens,
}: TableLine): boolean {
  if (value) {
    return true;
  }
  const hasUnlabelledRange = tokens.some(
    token =>
      token.left === range?.left &&
      (token.kind === 'interval' || token.kind === 'qualitative'),
  );
  if (!test) {
    return Boolean(unit) && hasUnlabelledRange;
  }
  return (
    (Boolean(unit) && hasUnlabelledRange) ||
    (!isMethod(test.text) && (Boolean(unit && range) || hasUnlabelledRange))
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
    ({kind}) =>
      kind === 'number' || kind === 'interval' || kind === 'labelledRange',
  );
  return (
    labelCount >= 2 &&
    !hasFigures &&
    Boolean(value ?? unit ?? range) &&
    !isValue(value?.text ?? '')
  );
}

export function startsLegend(line: TableLine): boolean {
  return (
    isLabelLine(line) && line.tokens.some(token => isLegendLabel(token.text))
  );
}
