import type {ReadingRow} from '@kushalam/domain/results/reading';
import {SAMPLE_RESULTS_BY_LOINC, type SampleResult} from './data/sampleResults';

const POTASSIUM_LOINC = '2823-3';

function getSampleResult(loincCode: string): SampleResult {
  const result = SAMPLE_RESULTS_BY_LOINC[loincCode];
  if (!result) {
    throw new Error(`No sample result for LOINC code ${loincCode}`);
  }
  return result;
}

function getCriticalValue(loincCode: string): string | undefined {
  const [, , , , criticalValue] = getSampleResult(loincCode);
  return criticalValue;
}

/** Returns one row per distinct code, with an in-range value unless `valuesByLoinc` has one. */
export function createReportRows(
  loincCodes: readonly string[],
  valuesByLoinc: Record<string, string | undefined> = {},
): ReadingRow[] {
  return [...new Set(loincCodes)].map(loincCode => {
    const [test, value, unit, range] = getSampleResult(loincCode);
    return {test, value: valuesByLoinc[loincCode] ?? value, unit, range};
  });
}

/** Returns rows with one critical value. Adds potassium when no code has a critical limit. */
export function createCriticalReportRows(
  loincCodes: readonly string[],
): ReadingRow[] {
  const criticalCode = loincCodes.find(getCriticalValue) ?? POTASSIUM_LOINC;
  return createReportRows([...loincCodes, criticalCode], {
    [criticalCode]: getCriticalValue(criticalCode),
  });
}
