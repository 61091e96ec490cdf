import type {ReadingRow} from '@kushalam/domain/results/reading';
import {findNearest} from '../layout/geometry';
import {cleanTestName, isMethod, isTestName} from '../syntax/testNames';
import type {Column} from './columns';
import {isContent, type Token} from './tokens';

interface SplitLine {
  tokens: Token[];
  /** `test` is empty when the second result shares the name of the first. */
  secondResult?: ReadingRow;
}

/**
 * Separates a second result that has no header of its own, as in
 * "Neutrophils 60 % 40-80 4200 /cumm 2000-7000" or "Sodium 140 mEq/L Potassium 4.2 mEq/L".
 */
export function splitSecondResult(
  line: Token[],
  columns: Column[] = [],
): SplitLine {
  const content = line.filter(isContent);
  const [firstIndex, secondIndex, ...otherIndexes] = content.flatMap(
    (token, index) =>
      token.kind === 'number' && content[index + 1]?.kind === 'unit'
        ? index
        : [],
  );
  if (
    firstIndex === undefined ||
    secondIndex === undefined ||
    otherIndexes.length > 0
  ) {
    return {tokens: line};
  }
  const [before, value, unit, range] = content.slice(secondIndex - 1);
  if (!before || !value || !unit) {
    return {tokens: line};
  }
  const hasOwnName =
    before.kind === 'text' && isTestName(before.text) && !isMethod(before.text);
  // The same name with the same unit is an earlier result, printed for comparison.
  if (
    !hasOwnName &&
    (unit.text === content[firstIndex + 1]?.text ||
      findNearest(value, columns)?.role === 'previous')
  ) {
    return {tokens: line};
  }
  return {
    tokens: line.slice(0, line.indexOf(hasOwnName ? before : value)),
    secondResult: {
      test: hasOwnName ? cleanTestName(before.text) : '',
      value: value.text,
      unit: unit.text,
      range: range?.kind === 'interval' ? range.text : '',
    },
  };
}
