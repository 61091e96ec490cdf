import {expect, test} from 'vitest';
import {parsePastedRows} from '../../src/results/pastedRows';

const EXPECTED_ROWS = [
  {test: 'HbA1c', value: '7.2', unit: '%', range: '4.0-5.6'},
  {
    test: 'Platelets',
    value: '1,50,000',
    unit: '/cumm',
    range: '1,50,000-4,10,000',
  },
];

function formatRows(delimiter, columns = ['test', 'value', 'unit', 'range']) {
  return EXPECTED_ROWS.map((row, index) =>
    columns
      .map(column => ({...row, serial: index + 1})[column])
      .join(delimiter),
  ).join('\n');
}

test.each([
  ['tabs', formatRows('\t')],
  ['semicolons', formatRows('; ')],
  ['commas that also group digits', formatRows(',')],
  ['quoted cells', formatRows('","').replace(/^|$/gm, '"')],
  ['blank lines', `\r\n${formatRows('\t').replace('\n', '\r\n\t\t\r\n')}\n`],
  ['a title', `Results of 8 Jan 2027\n${formatRows(',')}`],
  ['a sum below them', `${formatRows('\t')}\nTotal\t150007.2`],
  ['an empty first column', formatRows('\t').replace(/^/gm, '\t')],
  [
    'the range before the unit',
    formatRows('\t', ['test', 'value', 'range', 'unit']),
  ],
  [
    'patient details and a header',
    `Sunrise Diagnostics\nAge,72\nTest Name,Result,Units,Bio. Ref. Interval\n${formatRows(',')}`,
  ],
  [
    'a header that reorders the columns',
    `S.No;Investigation;Unit;Normal Range;Value\n${formatRows(';', ['serial', 'test', 'unit', 'range', 'value'])}`,
  ],
])('a lab pastes rows with %s', (_form, text) => {
  expect(parsePastedRows(text)).toMatchObject({
    rows: EXPECTED_ROWS,
    problems: [],
  });
});

test('a value and a range are not joined into one number', () => {
  expect(parsePastedRows('Sodium,140,135-145').rows).toEqual([
    {test: 'Sodium', value: '140', unit: '', range: '135-145'},
  ]);
});

test("a semicolon in a test's name is not taken for the delimiter", () => {
  const {rows} = parsePastedRows('Vitamin B12; Cobalamin,280,pg/mL');
  expect(rows).toMatchObject([{test: 'Vitamin B12; Cobalamin', value: '280'}]);
});

test("a pending test's range is not taken for its value", () => {
  const {rows} = parsePastedRows('Cholesterol\t\tmg/dL\t<200');
  expect(rows).toMatchObject([{value: '', range: '<200'}]);
});

test('rows keep the heading that they stand under', () => {
  const {rows} = parsePastedRows('Urea\t28\nUrine routine\nAlbumin\tTrace');
  expect(rows.map(({section}) => section)).toEqual([
    undefined,
    'Urine routine',
  ]);
});

test.each([
  ['Urea;28;mg/dL\n\nHbA1c;7,2;%', 3, 'decimal_comma'],
  ['Urea,28,mg/dL\nHbA1c,7,2,%', 2, 'unclear_columns'],
  ['Fasting glucose,98,100', 1, 'unclear_columns'],
  ['Cholesterol, Total,180,mg/dL,<200', 1, 'unclear_columns'],
  ['Urea\tmg/dL\t28', 1, 'unclear_columns'],
  ['1\tUrea\t28\tmg/dL', 1, 'unclear_columns'],
  ['Hb\t13\tg/dL\t"M: 13-17\nF: 12-15"\nUrea 28 mg/dL', 3, 'no_columns'],
  ['HbA1c 7.2 %\nUrea\t28', 1, 'no_columns'],
])(
  'the lab is told which line of %j is ambiguous',
  (text, lineNumber, code) => {
    expect(parsePastedRows(text).problems).toMatchObject([{lineNumber, code}]);
  },
);

test('more rows than a report may hold are refused', () => {
  expect(parsePastedRows('Urea\t28\n'.repeat(600)).problems).toMatchObject([
    {lineNumber: 501, code: 'too_many_rows'},
  ]);
});
