import type {ReadingRow} from '@kushalam/domain/results/reading';
import {beforeAll, describe, expect, test} from 'vitest';
import {readPdf} from '../../src/health/results/reader/readPdf';
import {generateReport, pickLayout} from './generator/generateReport';
import {createLayout, VARIANT_GROUPS, type Layout} from './generator/layouts';

const COMBINATION_COUNT = 40;

// PDF.js returns the micro sign as Greek mu.
function formatRow({test, value, unit, range}: ReadingRow) {
  return [test, value, unit, range].join(' | ').normalize('NFKC');
}

async function readGeneratedReport(layout: Layout, seed: number) {
  const {pdf, expected} = await generateReport(layout, seed);
  const actual = await readPdf(pdf);
  return {
    actual: {...actual, rows: actual.rows.map(formatRow).sort()},
    expected: {...expected, rows: expected.rows.map(formatRow).sort()},
  };
}

const variants = VARIANT_GROUPS.flatMap(group => Object.entries(group));

test.each(
  variants.map(([name, variant], seed) => [name, variant, seed] as const),
)('a report with %s is read as printed', async (_name, variant, seed) => {
  const {actual, expected} = await readGeneratedReport(
    createLayout(variant),
    seed,
  );
  expect(actual).toEqual(expected);
});

describe(`${COMBINATION_COUNT} reports that combine the forms at random`, () => {
  const readings: Awaited<ReturnType<typeof readGeneratedReport>>[] = [];

  beforeAll(async () => {
    for (let seed = 0; seed < COMBINATION_COUNT; seed++) {
      readings.push(await readGeneratedReport(pickLayout(seed).layout, seed));
    }
  });

  test('no row is wrong', () => {
    const wrongRows = readings.flatMap(({actual, expected}, seed) =>
      actual.rows
        .filter(row => !expected.rows.includes(row))
        .map(row => ({row, layout: pickLayout(seed).description})),
    );
    expect(wrongRows).toEqual([]);
  });

  test('at least 99% of the rows are read', () => {
    const outcomes = readings.flatMap(({actual, expected}) =>
      expected.rows.map(row => actual.rows.includes(row)),
    );
    expect(
      outcomes.filter(Boolean).length / outcomes.length,
    ).toBeGreaterThanOrEqual(0.99);
  });

  test('every name and collection date is read', () => {
    for (const {actual, expected} of readings) {
      expect({...actual, rows: []}).toEqual({...expected, rows: []});
    }
  });
});
