import {expect, test} from 'vitest';
import {diffRows} from '../../src/results/changes';

const hba1c = {test: 'HbA1c', value: '7.2', unit: '%', range: '4.0-5.6'};
const urea = {test: 'Urea', value: '28', unit: 'mg/dL', range: '13-43'};

test('a correction lists only the value that changed', () => {
  const corrected = {...hba1c, value: '6.2'};
  expect(diffRows([hba1c, urea], [urea, corrected])).toEqual([
    {test: 'HbA1c', analyteCode: '4548-4', before: hba1c, after: corrected},
  ]);
});

test('a correction lists removed and added rows', () => {
  expect(diffRows([hba1c], [urea])).toMatchObject([
    {before: hba1c, after: null},
    {before: null, after: urea},
  ]);
});

test('another spelling of the same test is not a change', () => {
  expect(diffRows([urea], [{...urea, test: 'Blood Urea'}])).toEqual([]);
});

test('a change to the second of two rows with one name is found', () => {
  const repeated = {...urea, value: '30'};
  expect(diffRows([urea, urea], [urea, repeated])).toMatchObject([
    {before: urea, after: repeated},
  ]);
});
