import {expect, test} from 'vitest';
import {
  checkPublication,
  needsReview,
} from '../../src/results/publicationChecks';

const collectedOn = '2027-01-11';
const upload = {
  nameCheck: 'match',
  isPublishedForAnotherPatient: false,
  reading: {collectedOn},
};
const draft = {upload, collectedOn, published: null, rows: []};
const potassium = {
  test: 'Potassium',
  value: '4.4',
  unit: 'mmol/L',
  range: '3.5-5.1',
  isCritical: false,
};
const urea = {
  ...potassium,
  test: 'Urea',
  value: '28',
  unit: 'mg/dL',
  range: '13-43',
};

test('a complete report of the right patient needs no review', () => {
  expect(needsReview(checkPublication(draft, [potassium], 'final'))).toBe(
    false,
  );
});

test.each([
  ['another name', {...upload, nameCheck: 'mismatch'}, [potassium]],
  [
    "another patient's file",
    {...upload, isPublishedForAnotherPatient: true},
    [potassium],
  ],
  [
    "last quarter's date",
    {...upload, reading: {collectedOn: '2026-10-11'}},
    [potassium],
  ],
  ['an unmarked critical value', upload, [{...potassium, value: '6.8'}]],
  ['a row left empty', upload, [potassium, {...urea, value: ' '}]],
  ['no values', upload, []],
])('the lab reviews a report with %s', (_problem, upload, rows) => {
  expect(needsReview(checkPublication({...draft, upload}, rows, 'final'))).toBe(
    true,
  );
});

test('the lab is told of a booked test that its final report lacks', () => {
  const rows = [potassium, urea].map(row => ({...row, value: ''}));
  const checks = checkPublication({...draft, rows}, [potassium], 'final');
  expect(checks.omittedTestNames).toEqual(['Urea']);
});

test.each([
  ['4.8', 1],
  ['6.9', 0],
])('correcting a critical 6.8 to %s asks about %i rows', (value, rowCount) => {
  const critical = {...potassium, value: '6.8', isCritical: true};
  const checks = checkPublication(
    {...draft, published: {rows: [critical]}},
    [{...critical, value}],
    'correction',
  );
  expect(checks.undecidedCriticalRows).toHaveLength(rowCount);
});

test('the lab is asked again when a new file changes a critical value that has no limit', () => {
  const critical = {...urea, value: '210', isCritical: true};
  const readRow = {...urea, value: '240'};
  const checks = checkPublication(
    {...draft, published: {rows: [critical]}},
    [readRow],
    'correction',
  );
  expect(checks.undecidedCriticalRows).toEqual([readRow]);
});

test('the lab is told of a published test that its corrected file lacks', () => {
  const checks = checkPublication(
    {
      ...draft,
      upload: {...upload, reading: {collectedOn, rows: [potassium]}},
      published: {rows: [potassium, urea]},
    },
    [potassium, urea],
    'correction',
  );
  expect(checks.keptTestNames).toEqual(['Urea']);
});

test('the rest of a partial report needs no reason', () => {
  const checks = checkPublication(
    {...draft, published: {rows: [potassium]}},
    [urea],
    'final',
  );
  expect(checks.needsReason).toBe(false);
});

test('changing a value that a partial report gave needs a reason', () => {
  const checks = checkPublication(
    {...draft, published: {rows: [potassium]}},
    [{...potassium, value: '4.9'}],
    'final',
  );
  expect(checks.needsReason).toBe(true);
});
