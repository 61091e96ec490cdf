import {expect, test} from 'vitest';
import {interpretRow} from '../../src/results/interpretRow';
import {buildTrendSeries, getLatestChange} from '../../src/results/trend';

function createResults(name, measurements) {
  return measurements.map(([value, unit, range = '']) => {
    const row = {test: name, value, unit, range};
    return {...row, ...interpretRow(row, null)};
  });
}

test("older results are converted to the newest report's unit", () => {
  const results = createResults('Vitamin D', [
    ['85', 'nmol/L', '75-250'],
    ['18', 'ng/mL', '30-100'],
  ]);
  expect(buildTrendSeries(results)).toMatchObject([
    {
      unit: 'nmol/L',
      rangeLow: 75,
      points: [
        {number: 85, isConverted: false},
        {number: 45, isConverted: true},
      ],
    },
  ]);
});

test('a unit without a known factor gets its own series', () => {
  const results = createResults('HbA1c', [
    ['7.2', '%'],
    ['64', 'mmol/mol'],
    ['7.9', '%'],
  ]);
  expect(buildTrendSeries(results)).toMatchObject([
    {unit: '%', points: [{number: 7.2}, {number: 7.9}]},
    {unit: 'mmol/mol', points: [{number: 64}]},
  ]);
});

test('a value below the detection limit is not plotted', () => {
  expect(buildTrendSeries(createResults('TSH', [['<0.01', 'mIU/L']]))).toEqual(
    [],
  );
});

test('the change since last time has no floating-point noise', () => {
  const results = createResults('HbA1c', [
    ['7.2', '%'],
    ['7.9', '%'],
  ]);
  expect(getLatestChange(results).difference).toBe(-0.7);
});

test('no change is stated between units that do not convert', () => {
  const results = createResults('HbA1c', [
    ['7.2', '%'],
    ['64', 'mmol/mol'],
  ]);
  expect(getLatestChange(results)).toBeNull();
});

test('a change of scale keeps every digit, so a small fall is not shown as a rise', () => {
  const results = createResults('Total leukocyte count', [
    ['11,220', '/cumm'],
    ['11.24', 'thousand/µL'],
  ]);
  expect(getLatestChange(results).difference).toBe(-20);
});
