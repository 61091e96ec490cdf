import {expect, test} from 'vitest';
import {diffRows, mergePastedRows} from '../../src/results/changes';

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

test('a stool row does not replace a semen row of the same name', () => {
  const row = {test: 'Colour', unit: '', range: ''};
  const semen = {...row, value: 'Grey', section: 'Semen analysis'};
  const stool = {...row, value: 'Brown', section: 'Stool routine'};
  expect(diffRows([semen], [stool])).toMatchObject([
    {before: semen, after: null},
    {before: null, after: stool},
  ]);
});

test("a pasted value fills its test's empty row", () => {
  const pasted = {test: 'Blood urea', value: '28', unit: '', range: ''};
  expect(mergePastedRows([{...urea, value: ''}], [hba1c, pasted])).toEqual([
    urea,
    hba1c,
  ]);
});

test('a value pasted in another unit does not keep the old range', () => {
  const pasted = {test: 'Urea', value: '4.7', unit: 'mmol/L', range: ''};
  expect(mergePastedRows([urea], [pasted])).toEqual([pasted]);
});

test('a value pasted without a heading fills the row under one', () => {
  const pasted = {test: 'Ova', value: 'Seen', unit: '', range: ''};
  const row = {...pasted, value: 'Not seen', section: 'Stool routine'};
  expect(mergePastedRows([row], [pasted])).toEqual([{...row, value: 'Seen'}]);
});
