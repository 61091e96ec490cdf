import {z} from 'zod';
import type {Gender} from '../contract/fields';
import {
  createClosedInterval,
  createComparatorInterval,
  isEntirelyBelow,
  isSubinterval,
  type Interval,
} from './interval';
import {parseRange} from './range';
import type {PrintedRow} from './row';
import {parseValue} from './value';

const RESULT_FLAGS = [
  'high',
  'low',
  'in_range',
  /** A worded result that is not the word the lab expects. */
  'differs',
  'not_judged',
] as const;
export const resultFlagSchema = z.enum(RESULT_FLAGS);
export type ResultFlag = z.infer<typeof resultFlagSchema>;

const ABSENT_WORD =
  /^(?:negative|neg|-ve|nil|absent|none(?: seen)?|not (?:detected|seen)|non[ -]*reactive)$/;
const PRESENT_WORD =
  /^(?:(?:weakly )?(?:positive|reactive)|\+ve|present|detected|traces?|[1-4]\+|\+{1,4})(?: ?\((?:[1-4]\+|\+{1,4})\))?$/;

export function isOutsideRange(flag: ResultFlag): boolean {
  return flag === 'high' || flag === 'low' || flag === 'differs';
}

/** True for "Nil", "Trace", "++", "Reactive" and the like. */
export function isPresenceWord(printedValue: string): boolean {
  const value = parseValue(printedValue);
  return (
    value.kind === 'text' &&
    (ABSENT_WORD.test(value.text) || PRESENT_WORD.test(value.text))
  );
}

function judgeText(value: string, expected: string): ResultFlag {
  if (ABSENT_WORD.test(expected) && ABSENT_WORD.test(value)) {
    return 'in_range';
  }
  if (
    (ABSENT_WORD.test(expected) && PRESENT_WORD.test(value)) ||
    (PRESENT_WORD.test(expected) && ABSENT_WORD.test(value))
  ) {
    return 'differs';
  }
  const isPlaceholder = /^n\.?\/?a\b|^not\b|^see\b|pending|awaited/.test(value);
  return value === expected && !isPlaceholder ? 'in_range' : 'not_judged';
}

/** A value such as "<0.01" or "2-4" is judged only if every number it may stand for gets the same flag. */
function judgeInterval(value: Interval, range: Interval): ResultFlag {
  if (isEntirelyBelow(value, range)) {
    return 'low';
  }
  if (isEntirelyBelow(range, value)) {
    return 'high';
  }
  // A range that starts at zero is of a quantity that cannot be negative.
  const low = value.low === -Infinity && range.low === 0 ? 0 : value.low;
  return isSubinterval({...value, low}, range) ? 'in_range' : 'not_judged';
}

/** Judges a value against the range printed beside it, and nothing else. */
export function judgeRow(row: PrintedRow, gender: Gender | null): ResultFlag {
  const value = parseValue(row.value);
  const range = parseRange(row.range, row.unit, gender);
  if (value.kind === 'number' && range.kind === 'number') {
    const interval = createComparatorInterval(value.comparator, value.number);
    return judgeInterval(interval, range.interval);
  }
  if (value.kind === 'interval' && range.kind === 'number') {
    const interval = createClosedInterval(value.low, value.high);
    return judgeInterval(interval, range.interval);
  }
  if (value.kind === 'titre' && range.kind === 'titre') {
    const interval = createComparatorInterval(value.comparator, value.dilution);
    return judgeInterval(interval, range.interval);
  }
  if (value.kind === 'text' && range.kind === 'text') {
    return judgeText(value.text, range.text);
  }
  return 'not_judged';
}
