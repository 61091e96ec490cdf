import type {LabTest} from '../contract/labs';
import type {LocalizedText} from '../language';
import {normalizeDigits, normalizeText} from '../text';

// People add these to a query, as in "sugar test".
const GENERIC_TERMS = 'tests जाँच जांच टेस्ट పరీక్ష టెస్ట్';

function toSearchKey(text: string): string {
  return normalizeDigits(normalizeText(text))
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N} ]/gu, '');
}

/** Returns the tests that match every word of `query`, in any language. */
export function searchLabTests(tests: LabTest[], query: string): LabTest[] {
  const words = toSearchKey(query).split(' ');
  return tests.filter(test => {
    const searchKey = toSearchKey(
      [...Object.values(test.name), ...test.searchTerms, GENERIC_TERMS].join(
        ' ',
      ),
    );
    return words.every(word => searchKey.includes(word));
  });
}

/** Returns another of `selectedTests` that measures everything `test` measures. */
export function findCoveringTest(
  test: LabTest,
  selectedTests: LabTest[],
): LabTest | undefined {
  return selectedTests.find(
    other =>
      other.id !== test.id &&
      test.loincCodes.length > 0 &&
      test.loincCodes.every(code => other.loincCodes.includes(code)),
  );
}

export function getFastingHours(tests: LabTest[]): number {
  return Math.max(0, ...tests.map(test => test.fastingHours));
}

export function needSeparateVisits(tests: LabTest[]): boolean {
  return getFastingHours(tests) > 0 && tests.some(test => test.isAfterMeal);
}

function describeFasting(hours: number): LocalizedText {
  return {
    en: `No food, tea or coffee for ${hours} hours before the visit. Water is fine.`,
    hi: `विज़िट से ${hours} घंटे पहले से खाना, चाय या कॉफ़ी न लें। पानी पी सकते हैं।`,
    te: `విజిట్‌కు ${hours} గంటల ముందు నుంచి ఆహారం, టీ, కాఫీ తీసుకోవద్దు. నీళ్లు తాగవచ్చు.`,
  };
}

/** Returns the instructions for one visit. They name no test, because they also go by SMS. */
export function getPreparation(tests: LabTest[]): LocalizedText[] {
  const fastingHours = getFastingHours(tests);
  const instructions = new Map(
    tests.flatMap(test =>
      test.instructions ? [[test.instructions.en, test.instructions]] : [],
    ),
  );
  return [
    ...(fastingHours > 0 ? [describeFasting(fastingHours)] : []),
    ...instructions.values(),
  ];
}
