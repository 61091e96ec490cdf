import type {ReadingRow} from '@kushalam/domain/results/reading';
import {containsInterval} from './ranges';
import {isKnownUnit} from './units';
import {isNumber, isQualitativeValue, isTitre} from './values';

const UNITLESS_TEST = /\b(?:ratio|index|i\.?n\.?r|ph|gravity)\b/i;
const MICROSCOPY =
  /[hl]\.?p\.?f|cells?\b|cytes\b|\b[rw]\.?b\.?c|casts|crystals/i;

export function isComplete({value, unit, range}: ReadingRow): boolean {
  return isNumber(value) && isKnownUnit(unit) && range !== '';
}

/** Matches a value such as "<200" or "80-130", which is how a legend states a threshold. */
export function isThreshold({test, value, unit}: ReadingRow): boolean {
  return (
    containsInterval(value) &&
    !isTitre(value) &&
    !MICROSCOPY.test(`${test} ${unit}`)
  );
}

/** Matches the kinds of result that labs print without a range. */
export function needsNoRange({test, value, unit}: ReadingRow): boolean {
  return (
    isQualitativeValue(value) ||
    isTitre(value) ||
    UNITLESS_TEST.test(test) ||
    MICROSCOPY.test(unit)
  );
}

/** Justified text has wide spaces, so that its words can fall into the test and value columns. */
export function isProse({test, unit, range}: ReadingRow): boolean {
  return /^\p{Ll}{2,}(?: |$)/u.test(test) && unit === '' && range === '';
}
