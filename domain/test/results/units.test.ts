import {expect, test} from 'vitest';
import {getAnalyte} from '../../src/results/analytes';
import {getUnitFactor} from '../../src/results/units';

const PLATELETS = '26515-7';
const FASTING_GLUCOSE = '1558-6';
const HAEMOGLOBIN = '718-7';
const HBA1C = '4548-4';
const TSH = '3016-3';
const TOTAL_T4 = '3026-2';
const VITAMIN_D = '62292-8';
const CALCIUM = '17861-6';

test.each([
  ['lakhs/cumm', PLATELETS, 100],
  ['/cu.mm', PLATELETS, 0.001],
  ['/mm³', PLATELETS, 0.001],
  ['cells/mcL', PLATELETS, 0.001],
  ['K/mcL', PLATELETS, 1],
  ['x10^9/L', PLATELETS, 1],
  ['mg%', FASTING_GLUCOSE, 1],
  ['mmol/L', FASTING_GLUCOSE, 18.016],
  ['gm/dl', HAEMOGLOBIN, 1],
  ['g/L', HAEMOGLOBIN, 0.1],
  ['µIU/mL', TSH, 1],
  ['mcg/dL', TOTAL_T4, 1],
  ['nmol/L', VITAMIN_D, 0.4],
  ['mEq/Lt', CALCIUM, 2.004],
  ['10^5/µL', PLATELETS, 100],
])('%s of %s converts by %d', (unit, code, expected) => {
  expect(getUnitFactor(unit, getAnalyte(code))).toBe(expected);
});

test.each([
  ['mmol/mol', HBA1C],
  ['', FASTING_GLUCOSE],
  ['constructor', PLATELETS],
])('"%s" of %s has no known factor', (unit, code) => {
  expect(getUnitFactor(unit, getAnalyte(code))).toBeNull();
});
