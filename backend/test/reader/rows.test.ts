import {expect, test} from 'vitest';
import {decodeSymbolFonts} from '../../src/health/results/reader/layout/symbolFonts';
import {readPdf} from '../../src/health/results/reader/readPdf';
import {LINE_HEIGHT, MARGIN} from './generator/canvas';
import {
  drawPrintout,
  readPrintout,
  readPrintoutRows,
  UREA_ROW,
  UREA_TABLE,
} from './printout';

test("a pending test's limit is not taken for its value", async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Cholesterol                     mg/dL     <200
  Triglycerides       Awaited     mg/dL     <150`);
  expect(rows).toEqual([
    UREA_ROW,
    ['Cholesterol', '', 'mg/dL', '<200'],
    ['Triglycerides', '', 'mg/dL', '<150'],
  ]);
});

test("a pending test's previous result is not taken for its value", async () => {
  const rows = await readPrintoutRows(`
  Test          Previous Result   Present Result   Unit     Normal Range
  Urea          31                28               mg/dL    13 - 43
  Creatinine    1.4                                mg/dL    0.7 - 1.3`);
  expect(rows).toEqual([UREA_ROW, ['Creatinine', '', 'mg/dL', '0.7 - 1.3']]);
});

test.each(['1 2.5', '12,5', '1.2.3', 'see note'])(
  'a row whose value is printed as "%s" is left out',
  async value => {
    const rows = await readPrintoutRows(`${UREA_TABLE}
  Haemoglobin         ${value.padEnd(12)}g/dL      13 - 17`);
    expect(rows).toEqual([UREA_ROW]);
  },
);

test('a flag one space before the range is not part of the range', async () => {
  const rows = await readPrintoutRows(`
  Test        Result       Normal Range    Unit
  Urea        28           13 - 43         mg/dL
  Sodium      139          136 - 145       mEq/L
  ESR         32      High 0 - 20          mm/hr`);
  expect(rows.at(-1)).toEqual(['ESR', '32', 'mm/hr', '0 - 20']);
});

test('the second line of a range stays with the row above it', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  CLINICAL CHEMISTRY
  Uric Acid           5.1         mg/dL     Male : 3.4 - 7.0
                                            Female : 2.4 - 5.7
  Calcium             9.4         mg/dL     8.6 - 10.3`);
  expect(rows.slice(1)).toEqual([
    ['Uric Acid', '5.1', 'mg/dL', 'Male : 3.4 - 7.0 Female : 2.4 - 5.7'],
    ['Calcium', '9.4', 'mg/dL', '8.6 - 10.3'],
  ]);
});

test('a wrapped "Non Reactive" is not read as "Reactive"', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Hepatitis B         Non
  Surface Antigen     Reactive`);
  expect(rows).toEqual([
    UREA_ROW,
    ['Hepatitis B Surface Antigen', 'Non Reactive', '', ''],
  ]);
});

test('a table of treatment goals under the same columns gives no results', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Lipid               Goal        In        Treat above
  LDL Cholesterol     <70         mg/dL     >100`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a row of tiers is not a result with a range', async () => {
  const rows = await readPrintoutRows(`
  Test                Normal Range           Unit      Result
  Urea                13 - 43                mg/dL     28
  Cholesterol         <200    200-239                  >240`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a bill attached to the report gives no results', async () => {
  const rows = await readPrintoutRows(
    UREA_TABLE,
    `
  Description         Qty         Rate      Value
  Haemogram           1           350       350`,
  );
  expect(rows).toEqual([UREA_ROW]);
});

test('opening hours after the end of the report are not a result', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  *** End of Report ***
  Open                7           days      6 - 9`);
  expect(rows).toEqual([UREA_ROW]);
});

test('figures that do not line up with the results are not results', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Lowest standard       0.5       mg/dL`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a legend directly below the header does not change the columns', async () => {
  const rows = await readPrintoutRows(`
  Test                Result      Unit      Reference Range
  Parameter           Desirable   Borderline                  High
  Cholesterol         <200        200-239                     >240
  Urea                28          mg/dL     13 - 43`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a table of diagnostic criteria gives no results', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}
  Test                Normal      Prediabetes  Diabetes
  Fasting glucose     <100                     >=126`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a table ruled with characters is read', async () => {
  const rows = await readPrintoutRows(`
  | PARAMETER | FINDINGS | UNITS | NORMALS |
  +-----------+----------+-------+---------+
  | Urea .....|      28* | mg/dL | 13 - 43 |`);
  expect(rows).toEqual([UREA_ROW]);
});

test('a table without a header is read', async () => {
  expect(await readPrintoutRows('Urea     : 28 mg/dL      13 - 43')).toEqual([
    UREA_ROW,
  ]);
});

test('two numbers in a row without a header are not guessed between', async () => {
  expect(
    await readPrintoutRows('Urea     31     28     mg/dL     13 - 43'),
  ).toEqual([]);
});

test('two results on a line under one header are both read', async () => {
  const rows = await readPrintoutRows(`
  Test      Result   Unit
  Sodium    139      mEq/L     Potassium    4.2    mEq/L`);
  expect(rows).toEqual([
    ['Sodium', '139', 'mEq/L', ''],
    ['Potassium', '4.2', 'mEq/L', ''],
  ]);
});

test("a row keeps its panel's title under a subtitle and on the next page", async () => {
  const {rows} = await readPrintout(
    `${UREA_TABLE}

  URINE ROUTINE
  Colour              Yellow

  Chemical Examination
  Albumin             Nil                   Nil`,
    `
  Creatinine          80          mg/dL     20 - 320`,
  );
  expect(rows.map(row => row.section)).toEqual([
    undefined,
    'URINE ROUTINE',
    'URINE ROUTINE',
    'URINE ROUTINE',
  ]);
});

test('a raised digit in a unit stays an exponent', async () => {
  const row = '  Platelets           250         x10';
  const canvas = drawPrintout(`${UREA_TABLE}\n${row}`);
  const x = MARGIN + canvas.measureText(row);
  const y = MARGIN + 3 * LINE_HEIGHT;
  canvas.drawText('3', x, y - 3.5, {size: 6});
  canvas.drawText('/uL', x + 3.6, y);
  const {rows} = await readPdf(await canvas.toBuffer());
  expect(rows.at(-1)?.unit).toBe('x10³/uL');
});

test("the Symbol font's micro sign is not read as milli", () => {
  const position = {left: 0, right: 5, baseline: 0, fontSize: 9};
  const boxes = decodeSymbolFonts([
    {...position, text: '\uF06D', fontName: 'symbol'},
    {...position, text: 'g/dL', fontName: 'text'},
  ]);
  expect(boxes.map(box => box.text).join('')).toBe('µg/dL');
});

test("a footer's small figures do not hide a table of qualitative results", async () => {
  const canvas = drawPrintout(`
  Test          Result        Normal Range
  Albumin       Trace         Nil
  Ketones       Absent        Absent`);
  ['40393137', '1800', '2'].forEach((figure, index) =>
    canvas.drawText(figure, MARGIN + index * 150, 750, {size: 5}),
  );
  const {rows} = await readPdf(await canvas.toBuffer());
  expect(rows.map(row => row.value)).toEqual(['Trace', 'Absent']);
});

test.each(['A2', 'No Agglutination'])('"%s" is a value', async value => {
  const rows = await readPrintoutRows(`
  Test          Result              Unit      Normal Range
  Urea          28                  mg/dL     13 - 43
  Albuminuria   ${value}`);
  expect(rows).toEqual([UREA_ROW, ['Albuminuria', value, '', '']]);
});
