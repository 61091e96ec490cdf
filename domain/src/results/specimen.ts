import type {PrintedRow} from './row';

type RowName = Pick<PrintedRow, 'test' | 'section'>;

const URINE_WORD = /\burin(?:e|ary|alysis)\b|\bcue\b|\bmicroalbumin/i;
export const BLOOD_WORD = /\b(?:serum|plasma)\b/i;
const UNLISTED_SPECIMEN =
  /\b(?:csf|fluid|stool|fa?ec(?:al|es)|semen|seminal|sputum|marrow|saliva|arterial|gas(?:es)?|abg|24 ?-?h(?:ou)?rs?)\b/i;

export function isUrineRow(row: RowName): boolean {
  return (
    URINE_WORD.test(row.test) ||
    (URINE_WORD.test(row.section ?? '') && !BLOOD_WORD.test(row.test))
  );
}

export function hasUnlistedSpecimen({test, section = ''}: RowName): boolean {
  return UNLISTED_SPECIMEN.test(`${test} ${section}`);
}

/** True if the row's name or section says that it is not a test of venous blood. */
export function hasOtherSpecimen(row: RowName): boolean {
  return isUrineRow(row) || hasUnlistedSpecimen(row);
}

/** The test's name, with its section if only that names the specimen: "Creatinine (Urine routine)". */
export function getSpecificName({test, section}: RowName): string {
  return hasOtherSpecimen({test, section}) && !hasOtherSpecimen({test})
    ? `${test} (${section})`
    : test;
}
