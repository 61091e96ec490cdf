import {expect, test} from 'vitest';
import {getSpecificName} from '../../src/results/specimen';

test.each([
  ['Creatinine', 'Urine chemistry', 'Creatinine (Urine chemistry)'],
  ['Glucose', 'CSF analysis', 'Glucose (CSF analysis)'],
  ['Urine creatinine', 'Urine chemistry', 'Urine creatinine'],
  ['Cystatin C', 'Kidney function', 'Cystatin C'],
  ['Cystatin C', undefined, 'Cystatin C'],
])('%s under the heading %s is named %s', (name, section, expected) => {
  expect(getSpecificName({test: name, section})).toBe(expected);
});
