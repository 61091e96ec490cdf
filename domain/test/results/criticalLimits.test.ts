import {expect, test} from 'vitest';
import {isBeyondCriticalLimit} from '../../src/results/criticalLimits';

test.each([
  ['Potassium', '6.3', 'mEq/L'],
  ['Potassium', '2.7', 'mmol/L'],
  ['Platelet count', '0.3', 'lakhs/cumm'],
  ['Platelet count', '30,000', '/cumm'],
  ['Random blood sugar', '>600', 'mg/dL'],
  ['Fasting glucose', '2.1', 'mmol/L'],
  ['Hb', '65', 'g/L'],
  ['INR', '5.4', ''],
  ['INR Value', '6.2', 'INR'],
  ['Glucose', '32', 'mg/dL'],
  ['Blood Sugar (R)', '520', 'mg%'],
  ['Glucose Fasting (GOD-POD)', '30', 'mg/dL'],
  ['Potassium (ISE Direct)', '6.9', 'mEq/Lt'],
  ['Potassium', '6.9', ''],
  ['Potassium', '6.9 H', 'mmol/L'],
  ['Potassium', '6.9 mmol/L', ''],
  ['Hemoglobin (SLS method)', '5.1', 'g/dL'],
  ['Platelet count', '0.2', 'lakhs'],
  ['Platelet count', '20000', ''],
  ['Platelet count', '20,000', 'thousand/µL'],
  ['Total Count', '45000', 'cells/cumm'],
])('the lab is prompted about %s of %s %s', (name, value, unit) => {
  expect(isBeyondCriticalLimit({test: name, value, unit, range: ''})).toBe(
    true,
  );
});

test.each([
  ['Potassium', '6.2', 'mmol/L'],
  ['Potassium', '', 'mmol/L'],
  ['Urine potassium', '40', 'mmol/L'],
  ['Platelet count', '1.5', 'lakhs/cumm'],
  ['Platelet count', '0.37', 'lakhs/cumm'],
  ['Fasting glucose', '5.5', 'mmol/L'],
  ['HbA1c', '6.5', '%'],
  ['Haemoglobin A2', '2.5', '%'],
  ['Mean Corpuscular Haemoglobin Concentration', '33', 'g/dL'],
  ['Hb', '140', 'g/L'],
  ['Platelet count', '2.5', ''],
  ['Platelet distribution width', '12', 'fL'],
  ['WBC', '7,500', ''],
])('the lab is not prompted about %s of "%s" %s', (name, value, unit) => {
  expect(isBeyondCriticalLimit({test: name, value, unit, range: ''})).toBe(
    false,
  );
});

test.each([
  ['Calcium, Ionised', '1.2', 'mmol/L', '1.12 - 1.32'],
  ['Mean Corp. Hb Conc.', '33', 'g/dL', '32 - 36'],
  ['Sodium (spot)', '80', 'mmol/L', '40 - 220'],
])(
  'the range shows that %s of %s %s is another test',
  (name, value, unit, range) => {
    expect(isBeyondCriticalLimit({test: name, value, unit, range})).toBe(false);
  },
);

test('the lab is prompted about a value with a blood range under any heading', () => {
  const row = {
    test: 'Potassium',
    value: '6.9',
    unit: 'mmol/L',
    range: '3.5 - 5.1',
  };
  expect(isBeyondCriticalLimit({...row, section: 'Urine routine'})).toBe(true);
});
