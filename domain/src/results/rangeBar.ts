import type {RowInterpretation} from './interpretRow';

/** Positions along a bar, from 0 to 1. */
export interface RangeBarLayout {
  rangeStart: number;
  rangeEnd: number;
  marker: number;
}

/** The space at each end of the bar, as a share of what lies between. */
const MARGIN_RATIO = 0.35;

/** Places a value and its range on one linear scale. Returns null unless both are numeric. */
export function layOutRangeBar({
  number,
  rangeLow,
  rangeHigh,
}: Pick<
  RowInterpretation,
  'number' | 'rangeLow' | 'rangeHigh'
>): RangeBarLayout | null {
  const limit = rangeLow ?? rangeHigh;
  if (number === null || limit === null) {
    return null;
  }
  // A one-sided range is given a length, so that a value near its limit is drawn near it.
  const openLength = Math.abs(limit) / 2;
  const lowest = Math.min(number, rangeLow ?? limit - openLength);
  const highest = Math.max(number, rangeHigh ?? limit + openLength);
  const margin = (highest - lowest) * MARGIN_RATIO || 1;
  const getPosition = (value: number): number =>
    (value - lowest + margin) / (highest - lowest + 2 * margin);
  return {
    rangeStart: rangeLow === null ? 0 : getPosition(rangeLow),
    rangeEnd: rangeHigh === null ? 1 : getPosition(rangeHigh),
    marker: getPosition(number),
  };
}
