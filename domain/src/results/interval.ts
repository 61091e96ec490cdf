import type {Comparator} from './value';

/** A set of real numbers. A missing bound is infinite. */
export interface Interval {
  low: number;
  high: number;
  includesLow: boolean;
  includesHigh: boolean;
}

export function createClosedInterval(low: number, high: number): Interval {
  return {low, high, includesLow: true, includesHigh: true};
}

/** Returns the numbers that satisfy `comparator number`, or `number` alone without a comparator. */
export function createComparatorInterval(
  comparator: Comparator | null,
  number: number,
): Interval {
  return {
    low: comparator?.startsWith('<') ? -Infinity : number,
    high: comparator?.startsWith('>') ? Infinity : number,
    includesLow: comparator !== '>',
    includesHigh: comparator !== '<',
  };
}

/** True if every number of `first` is less than every number of `second`. */
export function isEntirelyBelow(first: Interval, second: Interval): boolean {
  return first.high === second.low
    ? !(first.includesHigh && second.includesLow)
    : first.high < second.low;
}

export function isSubinterval(inner: Interval, outer: Interval): boolean {
  const startsInside =
    inner.low === outer.low
      ? outer.includesLow || !inner.includesLow
      : inner.low > outer.low;
  const endsInside =
    inner.high === outer.high
      ? outer.includesHigh || !inner.includesHigh
      : inner.high < outer.high;
  return startsInside && endsInside;
}
