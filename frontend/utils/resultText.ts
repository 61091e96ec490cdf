import {VITAL_SIGNS} from '@kushalam/domain/care/vitals';
import type {Result} from '@kushalam/domain/contract/results';
import type {Language} from '@kushalam/domain/language';
import {getAnalyte} from '@kushalam/domain/results/analytes';
import {getSpecificName} from '@kushalam/domain/results/specimen';

/** The analyte's or vital sign's name in `language`, or the name as printed for an unmatched row. */
export function getResultName(
  {
    analyteCode,
    test,
    section,
  }: Pick<Result, 'analyteCode' | 'test' | 'section'>,
  language: Language,
): string {
  const knownTest =
    getAnalyte(analyteCode) ?? VITAL_SIGNS.find(({name}) => name.en === test);
  return knownTest?.name[language] ?? getSpecificName({test, section});
}

export function formatMeasurement({
  value,
  unit,
}: Pick<Result, 'value' | 'unit'>): string {
  return `${value} ${unit}`.trim();
}

/** Formats a computed number with Indian digit grouping. */
export function formatNumber(number: number): string {
  return number.toLocaleString('en-IN', {maximumFractionDigits: 4});
}
