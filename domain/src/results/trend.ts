import type {RowInterpretation} from './interpretRow';
import {getScaleFactor, normalizeUnit, roundToPrecision} from './units';

type Measurement = RowInterpretation & {unit: string};

export interface TrendPoint<Result> {
  result: Result;
  /** In the unit of the series. */
  number: number;
  isConverted: boolean;
}

/** Results that share an axis. The unit and the range are those of the newest one. */
export interface TrendSeries<Result> {
  unit: string;
  rangeLow: number | null;
  rangeHigh: number | null;
  /** Newest first. */
  points: TrendPoint<Result>[];
}

const CONVERTED_SIGNIFICANT_DIGITS = 3;

function convertResult<Result extends Measurement>(
  result: Result,
  number: number,
  target: Measurement,
): TrendPoint<Result> {
  const factor = (result.factor ?? 1) / (target.factor ?? 1);
  const isConverted = factor !== 1;
  // A change of scale is exact. A molar mass adds digits that the lab never measured.
  const isExact =
    !isConverted || getScaleFactor(result.unit, target.unit) !== null;
  return {
    result,
    number: isExact
      ? roundToPrecision(number * factor)
      : Number((number * factor).toPrecision(CONVERTED_SIGNIFICANT_DIGITS)),
    isConverted,
  };
}

/**
 * Groups one analyte's results, given newest first, into series. Units without a known factor
 * get a series each. Results that are not exact numbers are left out.
 */
export function buildTrendSeries<Result extends Measurement>(
  results: readonly Result[],
): TrendSeries<Result>[] {
  const seriesByUnit = new Map<string | null, TrendSeries<Result>>();
  for (const result of results) {
    const {number, unit, rangeLow, rangeHigh} = result;
    if (number === null) {
      continue;
    }
    const key = result.factor === null ? normalizeUnit(unit) : null;
    const series = seriesByUnit.get(key) ?? {
      unit,
      rangeLow,
      rangeHigh,
      points: [],
    };
    const newest = series.points[0]?.result ?? result;
    series.points.push(convertResult(result, number, newest));
    seriesByUnit.set(key, series);
  }
  return [...seriesByUnit.values()];
}

/** Returns the newest result minus the one before it, if both are numbers on one axis. */
export function getLatestChange<Result extends Measurement>(
  results: readonly Result[],
): {difference: number; previous: Result} | null {
  const [latest, previous] =
    buildTrendSeries(results.slice(0, 2))[0]?.points ?? [];
  return latest && previous
    ? {
        difference: roundToPrecision(latest.number - previous.number),
        previous: previous.result,
      }
    : null;
}
