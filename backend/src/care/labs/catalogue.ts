import type {LabTest} from '@kushalam/domain/contract/labs';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';

const SELECT_TESTS = `
  SELECT id, kind, name, description, price_paise AS "pricePaise", fasting_hours AS "fastingHours",
         instructions, is_after_meal AS "isAfterMeal", turnaround_hours AS "turnaroundHours",
         search_terms AS "searchTerms", loinc_codes AS "loincCodes"
  FROM lab_tests`;

export async function listLabTests({
  database,
}: Context): Promise<{items: LabTest[]}> {
  return {
    items: await database.query<LabTest>(
      `${SELECT_TESTS} WHERE is_active ORDER BY sort_order`,
    ),
  };
}

/** Returns each test once, in the order of `testIds`. */
export async function requireLabTests(
  database: Queryable,
  testIds: string[],
): Promise<LabTest[]> {
  const tests = await database.query<LabTest>(
    `${SELECT_TESTS} WHERE is_active AND id = ANY ($1) ORDER BY array_position($1, id)`,
    [testIds],
  );
  if (tests.length !== new Set(testIds).size) {
    throw new ProblemError('test_unavailable');
  }
  return tests;
}

/** Includes tests that are no longer offered. */
export function listBookedTests(
  database: Queryable,
  testIds: string[],
): Promise<LabTest[]> {
  return database.query<LabTest>(`${SELECT_TESTS} WHERE id = ANY ($1)`, [
    testIds,
  ]);
}
