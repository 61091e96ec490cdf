import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {interpretRow} from '../../src/results/interpretRow';
import {judgeRow} from '../../src/results/judge';

function getFlag(value, range, {gender = null, unit = ''} = {}) {
  return judgeRow({test: 'Any test', value, unit, range}, gender);
}

describe('a number is judged against the range that its lab printed', () => {
  test.each([
    ['15.00', '13.00 - 17.00', 'in_range'],
    ['17', '13–17', 'in_range'],
    ['12.9', '13-17', 'low'],
    ['04', '00 - 06', 'in_range'],
    ['5,100', '4000-11000', 'in_range'],
    ['1,40,000', '1,50,000 - 4,10,000', 'low'],
    ['450,000', '150,000-410,000', 'high'],
    ['1.4', '0.7 to 1.3', 'high'],
    ['200', '<200', 'high'],
    ['200', 'Less than 200', 'high'],
    ['200', 'Up to 200', 'in_range'],
    ['2', '<= 2', 'in_range'],
    ['2', '< or = 2', 'in_range'],
    ['60', '≥60', 'in_range'],
    ['59', '>59', 'low'],
    ['-3', '-2 - +2', 'low'],
    ['−1', '-2 to 2', 'in_range'],
    ['-4', '-5 to -3', 'in_range'],
    ['90', '70--110', 'in_range'],
    ['90', '(70 - 110)', 'in_range'],
    ['७.२', '4.0-5.6', 'high'],
  ])('%s against %s is %s', (value, range, expected) => {
    expect(getFlag(value, range)).toBe(expected);
  });

  test('any number gets the flag that arithmetic gives', () => {
    const tenths = fc.integer({min: -500, max: 5000}).map(count => count / 10);
    fc.assert(
      fc.property(tenths, tenths, tenths, (value, first, second) => {
        const [low, high] = [Math.min(first, second), Math.max(first, second)];
        fc.pre(low < high);
        const flag = getFlag(String(value), `${low} - ${high}`);
        expect(flag === 'low').toBe(value < low);
        expect(flag === 'high').toBe(value > high);
        expect(flag).not.toBe('not_judged');
      }),
      {seed: 1},
    );
  });
});

describe('an inexact value is judged only if all that it may stand for agrees', () => {
  test.each([
    ['<0.01', '0.55 - 4.78', 'low'],
    ['>100', '0.55 - 4.78', 'high'],
    ['<0.01', '<4', 'in_range'],
    ['<0.5', '0 - 5', 'in_range'],
    ['>90', '>59', 'in_range'],
    ['<5', '2 - 10', 'not_judged'],
    ['<10', '<6', 'not_judged'],
    ['>60', '>90', 'not_judged'],
    ['2-4', '0-5', 'in_range'],
    ['8 - 10', '0-5', 'high'],
    ['4-6', '0-5', 'not_judged'],
    ['1:160', '<1:80', 'high'],
    ['1:40', '< 1:80', 'in_range'],
    ['1:80', '<100', 'not_judged'],
    ['1:80', '1:40', 'not_judged'],
    ['0.5', '<1:80', 'not_judged'],
  ])('%s against %s is %s', (value, range, expected) => {
    expect(getFlag(value, range)).toBe(expected);
  });
});

describe('a word is compared with the word that the lab expects', () => {
  test.each([
    ['Negative', 'Negative', 'in_range'],
    ['NIL', 'Absent', 'in_range'],
    ['Non Reactive', 'Non-Reactive', 'in_range'],
    ['Pale yellow', 'Pale Yellow', 'in_range'],
    ['Reactive', 'Non Reactive', 'differs'],
    ['Trace', 'Nil', 'differs'],
    ['Present (++)', 'Negative', 'differs'],
    ['Straw', 'Pale yellow', 'not_judged'],
    ['Equivocal', 'Negative', 'not_judged'],
    ['Negative', '', 'not_judged'],
    ['Negative', '<1.0', 'not_judged'],
    ['N/A', 'N/A', 'not_judged'],
    ['-', '-', 'not_judged'],
  ])('%s against "%s" is %s', (value, range, expected) => {
    expect(getFlag(value, range)).toBe(expected);
  });
});

describe('a range by sex', () => {
  const ranges = [
    'Male: 13-17 Female: 12-15',
    'F: 12 - 15; M: 13 - 17',
    '13-17 (M), 12-15 (F)',
    'Men-13-17 g/dL, Women-12-15 g/dL',
  ];

  test.each(ranges)('%s uses the line for the patient', range => {
    expect(getFlag('12.5', range, {gender: 'male'})).toBe('low');
    expect(getFlag('12.5', range, {gender: 'female'})).toBe('in_range');
  });

  test.each([null, 'other'])('is not judged for gender %s', gender => {
    expect(getFlag('14', ranges[0], {gender})).toBe('not_judged');
  });

  test("a woman is not judged by a men's range", () => {
    expect(getFlag('14', 'Male: 13-17', {gender: 'female'})).toBe('not_judged');
  });
});

describe('tiers are judged against the one that the lab calls desirable', () => {
  test.each([
    ['210', 'Desirable: <200 Borderline high: 200-239 High: >=240', 'high'],
    ['180', '<200 Desirable; 200-239 Borderline; >239 High', 'in_range'],
    ['18', 'Deficiency <20, Insufficiency 20-29, Sufficiency 30-100', 'low'],
    ['6.0', 'Normal: <5.7 Prediabetes: 5.7-6.4 Diabetes: >=6.5', 'high'],
    ['110', 'Optimal <100 Near optimal 100-129 High 160-189', 'high'],
    ['150', 'Deficiency <20 Sufficiency >30 Toxicity >100', 'high'],
    ['100', 'Deficiency <20 Sufficiency >30 Toxicity >100', 'in_range'],
    ['5.9', 'Normal <6.0 Prediabetes 5.7-6.4', 'not_judged'],
    ['45', 'Low: <40 High: >60', 'not_judged'],
    ['7', 'Diabetic: >6.5', 'not_judged'],
  ])('%s against %s is %s', (value, range, expected) => {
    expect(getFlag(value, range)).toBe(expected);
  });
});

describe('anything in doubt is not judged', () => {
  test.each([
    ['5', ''],
    ['', '<200'],
    ['7,2', '4 - 80'],
    ['0,550', '100 - 600'],
    ['5', '4,0 - 5,6'],
    ['5', '10 - 2'],
    ['5', '10'],
    ['1', 'Normal: -2 to 3'],
    ['12', 'Normal -13-17'],
    ['10⁵', '<1000'],
    ['30', '18-60 years: 10-20'],
    ['30', '18 - 60 years'],
    ['2', 'First trimester: 0.1-2.5'],
    ['2', 'Adult: 0.4-4.0 Child: 0.7-6.4'],
    ['90', '70-100 110-140'],
    ['90', 'Not more than 100'],
    ['90', 'Not normal: 70-100'],
    ['12 (haemolysed)', '10-15'],
  ])('"%s" against "%s"', (value, range) => {
    expect(getFlag(value, range)).toBe('not_judged');
  });

  test('a range in another unit than the value', () => {
    const unit = '/cumm';
    expect(getFlag('2,00,000', '1.5-4.1 lakhs/cumm', {unit})).toBe(
      'not_judged',
    );
  });
});

test("a range may repeat the value's unit in another spelling", () => {
  expect(getFlag('14', '13 - 17 gm%', {unit: 'g/dL'})).toBe('in_range');
});

test('a row is interpreted in its printed unit, with the factor to the standard one', () => {
  const row = {
    test: 'Platelets',
    value: '1.2',
    unit: 'lakhs/cumm',
    range: '1.5 - 4.1',
  };
  expect(interpretRow(row, null)).toEqual({
    analyteCode: '26515-7',
    flag: 'low',
    number: 1.2,
    rangeLow: 1.5,
    rangeHigh: 4.1,
    factor: 100,
  });
});

test('a value below the detection limit has no number to plot', () => {
  const row = {test: 'TSH', value: '<0.01', unit: 'µIU/mL', range: '<4.5'};
  expect(interpretRow(row, null)).toMatchObject({
    number: null,
    rangeLow: null,
    rangeHigh: 4.5,
  });
});
