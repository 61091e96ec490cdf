import {describe, expect, test} from 'vitest';
import {ANALYTES, searchAnalytes} from '../../src/results/analytes';
import {matchAnalyte} from '../../src/results/matchAnalyte';

function getMatchedName(name, unit, fields = {}) {
  const row = {test: name, value: '1', unit, range: '', ...fields};
  return matchAnalyte(row)?.name.en ?? null;
}

test('every analyte has its own LOINC code', () => {
  expect(new Set(ANALYTES.map(({code}) => code)).size).toBe(79);
});

test('every analyte is described in the script of each language', () => {
  for (const {description} of ANALYTES) {
    expect(description.hi).toMatch(/\p{Script=Devanagari}/u);
    expect(description.te).toMatch(/\p{Script=Telugu}/u);
  }
});

test('every listed spelling matches its own analyte', () => {
  for (const {name, spellings, unit, ucum, specimen} of ANALYTES) {
    const fields = {value: ucum ? '1' : 'Nil', section: specimen};
    for (const spelling of [name.en, ...spellings]) {
      expect(getMatchedName(spelling, unit, fields), spelling).toBe(name.en);
    }
  }
});

test.each([
  ['HAEMOGLOBIN (HB)', 'gm%', 'Haemoglobin'],
  ['S.G.P.T.', 'IU/L', 'ALT (SGPT)'],
  ['SGOT / AST', 'U/L', 'AST (SGOT)'],
  ['S. Creatinine', 'mg%', 'Creatinine'],
  ['Creatinine, Serum (Jaffe)', 'µmol/L', 'Creatinine'],
  ['Blood Sugar (Fasting)', 'mg/dL', 'Fasting glucose'],
  ['Total Leucocyte Count', 'cells/cu.mm', 'White cell count'],
  ['Vitamin B12; Cobalamin', 'pg/mL', 'Vitamin B12'],
])('%s in %s is %s', (name, unit, expected) => {
  expect(getMatchedName(name, unit)).toBe(expected);
});

describe('near twins are never confused', () => {
  test.each([
    ['T4, Free', 'ng/dL', 'Free T4'],
    ['Thyroxine (T4)', 'µg/dL', 'Total T4'],
    ['T4 (Free)', 'ng/dL', 'Free T4'],
    ['VLDL Cholesterol', 'mg/dL', 'VLDL cholesterol'],
    ['V.L.D.L.', 'mg/dL', 'VLDL cholesterol'],
    ['Cholesterol - LDL', 'mg/dL', 'LDL cholesterol'],
    ['Non HDL Cholesterol', 'mg/dL', 'Non-HDL cholesterol'],
    ['Blood Urea', 'mg/dL', 'Urea'],
    ['Blood Urea Nitrogen', 'mg/dL', 'Urea nitrogen (BUN)'],
    ['M.C.H.C', '%', 'MCHC'],
    ['Haemoglobin A1c', '%', 'HbA1c'],
    ['Neutrophils', '%', 'Neutrophils'],
    ['Neutrophils', '10³/µL', 'Absolute neutrophil count'],
  ])('%s in %s is %s', (name, unit, expected) => {
    expect(getMatchedName(name, unit)).toBe(expected);
  });
});

describe('a doubtful row stays unmatched', () => {
  test.each([
    ['Glucose', 'mg/dL'],
    ['Urea (BUN)', 'mg/dL'],
    ['Lymphocytes', 'thou/mm3'],
    ['Lymphocytes', ''],
    ['Neutrophils', ''],
    ['MCH', 'g/dL'],
    ['T4', 'ng/dL'],
    ['T3', 'pg/mL'],
    ['RDW', 'fL'],
    ['Calcium (Ionised)', 'mmol/L'],
    ['Free PSA', 'ng/mL'],
    ['LDL/HDL Ratio', ''],
    ['HDL/Cholesterol Ratio', ''],
    ['SGOT/SGPT', ''],
    ['1,25-Dihydroxy Vitamin D', 'pg/mL'],
    ['Protein S', '%'],
    ['Protein S, Total', ''],
    ['Haemoglobin S', 'g/dL'],
    ['TG', 'ng/mL'],
  ])('%s in "%s"', (name, unit) => {
    expect(getMatchedName(name, unit)).toBeNull();
  });
});

test.each([
  ['Calcium', 'mmol/L', {value: '1.2', range: '1.12 - 1.32'}],
  ['White cell count', 'thousand/µL', {value: '7500', range: '4000 - 11000'}],
  ['Platelet count', 'thousand/µL', {value: '2,50,000'}],
])(
  '%s in %s stays out of the trend with figures such as %o',
  (name, unit, fields) => {
    expect(getMatchedName(name, unit, fields)).toBeNull();
  },
);

describe('urine is never confused with blood', () => {
  test.each([
    ['Creatinine, Urine', 'mg/dL', {}, null],
    ['Creatinine', 'mg/dL', {section: 'SPOT URINE'}, null],
    ['Creatinine', 'mg/dL', {value: '110', range: '20 - 320'}, null],
    ['Creatinine', 'mg/dL', {value: '110'}, null],
    ['Creatinine', 'mg/dL', {value: '20', section: 'Microalbumin'}, null],
    ['Sodium', 'mmol/24h', {}, null],
    ['Albumin', 'mg/L', {}, null],
    ['Albumin', '', {value: 'Trace'}, 'Urine protein'],
    ['Sugar', '', {value: '++'}, 'Urine glucose'],
    ['Urine protein', 'mg/dL', {value: '30'}, null],
    ['Fasting urine sugar', '', {value: 'Nil'}, null],
    ['Ketones, Serum', '', {value: 'Negative'}, null],
    ['Haemoglobin', '', {value: 'Negative'}, null],
    ['RBC', '/hpf', {value: '1-2'}, 'Urine red cells'],
    ['RBC', 'mill/cumm', {}, 'Red cell count'],
    ['pH', '', {value: '7.4', range: '7.35-7.45'}, null],
    ['pH', '', {value: '6', range: '4.6-8.0'}, 'Urine pH'],
    ['Pus cells', '/hpf', {section: 'Stool examination'}, null],
    ['Total protein', 'g/dL', {section: 'Pleural fluid'}, null],
  ])('%s in "%s" with %o is %s', (name, unit, fields, expected) => {
    expect(getMatchedName(name, unit, fields)).toBe(expected);
  });
});

test.each(['fasting sug', 'FBS', 'खाली पेट', 'పరగడుపు'])(
  'a family finds fasting glucose by searching for %s',
  query => {
    expect(searchAnalytes(query).map(({code}) => code)).toEqual(['1558-6']);
  },
);
