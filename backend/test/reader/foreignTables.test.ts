import {expect, test} from 'vitest';
import {readPrintoutRows, UREA_ROW, UREA_TABLE} from './printout';

const FIRST_PANEL = `${UREA_TABLE}
  Creatinine          0.9         mg/dL     0.7 - 1.3`;
const NEXT_PANEL = `
  ELECTROLYTES
  Sodium              139         mEq/L     136 - 145`;
const SODIUM_ROW = ['Sodium', '139', 'mEq/L', '136 - 145'];

// Each lines up with the columns of the results.
const FOREIGN_TABLES = {
  'a legend with complete rows': `
  Analyte             Cut-off     Units     Grey zone
  Troponin I          26.2        ng/L      15 - 26`,
  'a legend with unknown labels': `
  Marker              Acute       Chronic   Vaccinated
  HBsAg               Positive              Negative`,
  'a legend with the labels of results': `
  Test                Result      Interpretation
  HBsAg               Positive    Active infection`,
  'a list of thresholds without a header': `
  For adults with diabetes
  HbA1c               <7.0        %
  Fasting glucose     <130        mg/dL`,
  'a grid of dilutions': `
  Antigen             1:20        1:40      1:80
  Paratyphi BH        +           -         -`,
  'a key in the form of pairs': `
  Grading
  Faint cloud       : Trace`,
  'earlier results under the same header': `
  Previous results
  Test                Result      Unit      Reference Range
  Urea                31          mg/dL     13 - 43`,
  'earlier results without a header': `
  Patient history (12/03/2025)
  Urea                31          mg/dL     13 - 43`,
  'earlier results with a date column': `
  Test        Date        Result    Unit
  Urea        02/02/2025  31        mg/dL`,
  'an earlier result named by its date': `
  12-Mar-2026         31          mg/dL     13 - 43`,
  'quality control results': `
  Internal quality control
  Parameter           Observed    Unit      Range
  Urea level 1        41          mg/dL     38 - 44`,
  'a registration number': `
  Medical Council     731`,
};

test.each(Object.entries(FOREIGN_TABLES))(
  '%s between two panels gives no rows',
  async (_name, table) => {
    const rows = await readPrintoutRows(
      `${FIRST_PANEL}\n${table}\n${NEXT_PANEL}`,
    );
    expect(rows.map(([test, value]) => `${test} ${value}`)).toEqual([
      'Urea 28',
      'Creatinine 0.9',
      'Sodium 139',
    ]);
  },
);

test('a result that a summary repeats is read once', async () => {
  const rows = await readPrintoutRows(`${UREA_TABLE}

  Summary
  Urea                28          mg/dL     13 - 43`);
  expect(rows).toEqual([UREA_ROW]);
});

test.each([
  'ELECTROLYTES        Sample : Serum        Status : Final',
  'RBC morphology      Oval cells            Smear review',
])('the line "%s" does not start a legend', async line => {
  const rows = await readPrintoutRows(`${UREA_TABLE}

  ${line}
  Sodium              139         mEq/L     136 - 145`);
  expect(rows).toEqual([UREA_ROW, SODIUM_ROW]);
});
