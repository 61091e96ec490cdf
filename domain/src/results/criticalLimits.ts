import {getAnalyte, type Analyte} from './analytes';
import {
  createClosedInterval,
  createComparatorInterval,
  isEntirelyBelow,
  type Interval,
} from './interval';
import {matchAnalyte} from './matchAnalyte';
import {parseRange} from './range';
import type {PrintedRow} from './row';
import {hasOtherSpecimen} from './specimen';
import {
  CELL_COUNT_UNIT,
  getUnitFactor,
  isKnownUnit,
  roundToPrecision,
} from './units';
import {parseValue, type Comparator} from './value';

interface CriticalLimit {
  analyteCodes: [string, ...string[]];
  /** Finds the test under a name that `matchAnalyte` leaves in doubt. */
  namePattern: RegExp;
  /** The values that are not critical, in the analytes' unit. */
  interval: Interval;
}

const PLATELET_CODE = '26515-7';

/** Adult limits. They only prompt the lab, whose own limits decide. */
const CRITICAL_LIMITS: CriticalLimit[] = [
  {
    analyteCodes: ['2823-3'],
    namePattern: /\bpot+as+ium\b|\bk ?\+/i,
    interval: createClosedInterval(2.8, 6.2),
  },
  {
    analyteCodes: ['2951-2'],
    namePattern: /\bsodium\b|\bna ?\+/i,
    interval: createClosedInterval(120, 158),
  },
  {
    analyteCodes: ['2345-7', '1558-6', '1521-4'],
    namePattern: /\b(?:glucose|sugar|(?:f|pp|pl|g?r)bs|bsl)\b/i,
    interval: createClosedInterval(46, 450),
  },
  {
    analyteCodes: ['17861-6'],
    namePattern: /\bcalcium\b/i,
    interval: createClosedInterval(6.6, 12.9),
  },
  {
    analyteCodes: ['718-7'],
    namePattern: /\b(?:ha?emoglobin|hg?b)\b/i,
    interval: createClosedInterval(7, 20),
  },
  {
    analyteCodes: [PLATELET_CODE],
    namePattern: /\b(?:platelets?|plt)\b/i,
    interval: createClosedInterval(37, Infinity),
  },
  {
    analyteCodes: ['26464-8'],
    namePattern: /\b(?:w\.?b\.?c|tlc|leu[ck]ocytes?|white|total count)\b/i,
    interval: createClosedInterval(2, 30),
  },
  {
    analyteCodes: ['6301-6'],
    namePattern: /\binr\b/i,
    interval: createClosedInterval(-Infinity, 5),
  },
];

/** A flag, unit or remark after the number, as in "6.9 H" or "6.9 (rechecked)". */
const VALUE_SUFFIX = /(\d) ?[a-z*(↑↓%/].*$/i;

function findLimit(
  row: PrintedRow,
  match: Analyte | null,
): CriticalLimit | undefined {
  return CRITICAL_LIMITS.find(({analyteCodes, namePattern}) =>
    match ? analyteCodes.includes(match.code) : namePattern.test(row.test),
  );
}

function listRangeBounds({range, unit}: PrintedRow): number[] {
  const parsedRange = parseRange(range, unit, null);
  return parsedRange.kind === 'number'
    ? [parsedRange.interval.low, parsedRange.interval.high].filter(
        Number.isFinite,
      )
    : [];
}

/** Labs print cell counts per µL, in thousands, or (platelets) in lakhs. */
function inferCountFactor({code}: Analyte, magnitude: number): number {
  if (magnitude >= 1000) {
    return 0.001;
  }
  return code === PLATELET_CODE && magnitude < 10 ? 100 : 1;
}

/** Lists the multipliers to the analyte's unit that a row may need, as its unit can be missing or wrong. */
function listPossibleFactors(
  unit: string,
  analyte: Analyte,
  magnitude: number,
): number[] {
  const factor = getUnitFactor(unit, analyte);
  if (factor === null && isKnownUnit(unit)) {
    return [];
  }
  if (analyte.unit !== CELL_COUNT_UNIT) {
    return [factor ?? 1];
  }
  const inferredFactor = inferCountFactor(analyte, magnitude);
  return [factor ?? inferredFactor, inferredFactor];
}

/** Resolves doubt about the name or unit towards true: a missed prompt costs more than a needless one. */
export function isBeyondCriticalLimit(row: PrintedRow): boolean {
  const match = matchAnalyte(row);
  const limit = findLimit(row, match);
  const analyte = limit && getAnalyte(limit.analyteCodes[0]);
  const value = parseValue(row.value.replace(VALUE_SUFFIX, '$1'));
  const bounds = listRangeBounds(row);
  if (
    !analyte ||
    value.kind !== 'number' ||
    (bounds.length === 0 && hasOtherSpecimen(row))
  ) {
    return false;
  }
  const isBeyond = (
    number: number,
    comparator: Comparator | null = null,
  ): boolean => {
    const interval = createComparatorInterval(
      comparator,
      roundToPrecision(number),
    );
    return (
      isEntirelyBelow(interval, limit.interval) ||
      isEntirelyBelow(limit.interval, interval)
    );
  };
  return listPossibleFactors(
    row.unit,
    analyte,
    bounds.at(-1) ?? value.number,
  ).some(
    factor =>
      isBeyond(value.number * factor, value.comparator) &&
      // An unmatched row whose own range is beyond the limits is another test, such as ionised calcium.
      (match !== null || !bounds.some(bound => isBeyond(bound * factor))),
  );
}
