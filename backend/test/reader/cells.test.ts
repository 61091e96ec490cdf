import {expect, test} from 'vitest';
import {readPrintout, readPrintoutRows, UREA_ROW, UREA_TABLE} from './printout';

const UREA_LAYOUTS = {
  'a flag in the margin': `
      Test      Result    Unit     Range
  H   Urea      28        mg/dL    13 - 43`,
  'a serial number under the test label': `
  S.No Test     Result    Unit     Range
  1    Urea     28        mg/dL    13 - 43`,
  'a list letter before the name': `
  Test          Result    Unit     Range
  a) Urea       28        mg/dL    13 - 43`,
  'a panel column before the name': `
  Test      Parameter    Result    Unit     Range
  Kidney    Urea         28        mg/dL    13 - 43`,
  'a flag after the range': `
  Test      Result    Unit     Range
  Urea      28        mg/dL    13 - 43 H`,
  'the unit repeated in the range': `
  Test      Result      Range
  Urea      28 mg/dL    13 - 43 mg/dL`,
  'critical limits after the range': `
  Test      Result    Unit     Range       Critical Limits
  Urea      28        mg/dL    13 - 43     >200`,
  'a previous result and its change after the range': `
  Test      Result    Unit     Range       Previous    Change
  Urea      28        mg/dL    13 - 43     <5          +5 %`,
  'a column for each collection date': `
  Collected : 04/01/2027

  Test      12/03/2026    04/01/2027    Unit     Range
  Urea      31            28            mg/dL    13 - 43`,
  'unknown header labels': `
  Service   Outcome   Scale    B.R.I.
  Urea      28        mg/dL    13 - 43`,
  'the unit below the value': `
  Test      Result    Range
  Urea      28        13 - 43
            mg/dL`,
  'a captioned range below the row': `
  Test Name           Value     Units
  Urea                28        mg/dL
  Reference Range :-
  13 - 43`,
  'the name above the result': `
  Urea
  Result: 28 mg/dL      Reference: 13 - 43`,
  'all cells in one phrase': 'Urea : 28 mg/dL (Ref: 13 - 43)',
};

test.each(Object.entries(UREA_LAYOUTS))(
  'a row with %s is read',
  async (_name, page) => {
    expect(await readPrintoutRows(page)).toEqual([UREA_ROW]);
  },
);

test.each([
  ['with', 'Test                Result      Unit      Reference Range'],
  ['without', ''],
])('a range continues on a page %s a header', async (_name, header) => {
  const rows = await readPrintoutRows(
    `Name : Asha Rao       Bed 12
${UREA_TABLE}
  Cholesterol         182         mg/dL     Desirable: <200
                                            Page 1 of 2`,
    `Name : Asha Rao       Bed 12

  ${header}
                                            High: >=240
  Sodium              139         mEq/L     136 - 145`,
  );
  expect(rows.map(([, , , range]) => range)).toEqual([
    '13 - 43',
    'Desirable: <200 High: >=240',
    '136 - 145',
  ]);
});

test.each(['Pregnancy:', 'Varies With Age', '0.3 - 3.0'])(
  'a range above the line "%s" is left empty',
  async line => {
    const rows = await readPrintoutRows(`${UREA_TABLE}
  TSH                 2.4         mIU/L     0.4 - 4.2
                                            ${line}`);
    expect(rows).toEqual([UREA_ROW, ['TSH', '2.4', 'mIU/L', '']]);
  },
);

test('a wrapped name beside a wrapped range is not a pending test', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Low Density         96          mg/dL     Optimal:
  Lipoprotein                               <100`);
  expect(rows).toEqual([
    UREA_ROW,
    ['Low Density Lipoprotein', '96', 'mg/dL', 'Optimal: <100'],
  ]);
});

test.each([
  ['(LDL)', 'Low Density Lipid (LDL)'],
  ['Level, Calculated', 'Low Density Lipid Level, Calculated'],
  ['(Calculated)', 'Low Density Lipid'],
  ['Other Lipids :', 'Low Density Lipid'],
])('a full name line above "%s" reads as "%s"', async (line, expected) => {
  const {rows} = await readPrintout(`${UREA_TABLE}
  Low Density Lipid   96          mg/dL     <100
  ${line}`);
  expect(rows.at(-1)?.test).toBe(expected);
});

test.each([
  ['alone', '', []],
  ['after a table', UREA_TABLE, [UREA_ROW]],
])('a form of names and values is read %s', async (_name, table, tableRows) => {
  const rows = await readPrintoutRows(`${table}

  URINE ROUTINE
  Colour    : Pale Yellow       pH    : 6.0
  Pus Cells : 2-4 /hpf          Sugar : Nil`);
  expect(rows).toEqual([
    ...tableRows,
    ['Colour', 'Pale Yellow', '', ''],
    ['pH', '6.0', '', ''],
    ['Pus Cells', '2-4', '/hpf', ''],
    ['Sugar', 'Nil', '', ''],
  ]);
});
