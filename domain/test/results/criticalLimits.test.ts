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
])('the lab is not prompted about %s of "%s" %s', (name, value, unit) => {
  expect(isBeyondCriticalLimit({test: name, value, unit, range: ''})).toBe(
    false,
  );
});
