import {matchPatientName} from '@kushalam/domain/results/patientName';
import {INDIC_LETTER, toLogicalOrder} from '../layout/indicText';
import type {Line} from '../layout/lines';
import {isHeaderLabel} from '../syntax/headings';
import {createAlternation} from '../syntax/patterns';
import {findLabelledValue, findStackedCell} from './labelledValues';

// "Name" or "patient's name" in Hindi and Telugu. Extraction may add spaces between glyphs.
const INDIC_LABEL = String.raw`(?:(?:(?:रोगी|मरीज\u093C?) ?का ?)?नाम|(?:రో ?గి ?)?పే ?రు)`;

function createLabel(english: string): RegExp {
  return new RegExp(
    String.raw`^(?:${INDIC_LABEL} ?/ ?)?(?:${english})(?: ?/ ?${INDIC_LABEL})?`,
    'i',
  );
}

const PATIENT_LABEL = createLabel(
  String.raw`(?:(?:patient|pt)\W{0,2}s?\s?(?:full )?name|name of (?:the )?patient)\b|patient(?=\s?(?::|$))`,
);
const NAME_LABEL = createLabel(
  String.raw`(?:(?:full|customer|employee|member|candidate) )?name(?=\s?(?:[:/-]|$))|${INDIC_LABEL}`,
);

const TITLE =
  /^(?:mr|mrs|ms|miss|master|mast|baby|smt|shri|sri|kum|kumari)\b\.?/i;
const AGE_OR_SEX =
  /^(?:age|sex|gender)\b|^\d{1,3}\s?(?:y[a-z]*\.?)?\s?[/,]\s?(?:m|f|male|female)\b|^(?:fe)?male\s?[/,]\s?\d/i;

const NEXT_LABEL = createAlternation(String.raw`
  age sex gender male female dob uhid mrn pid id ref referred reg lab date sample barcode bill
  collected collection received reported registered [wsdc]/o patient\s(?:id|no)
`);
// What may follow the name in its cell: "(45Y/M)", "45 Yrs", "Age : 45".
const TRAILING_DETAILS = new RegExp(
  String.raw`[\s,/(-]*(?:\d|\b${NEXT_LABEL}\b|\([mf]\)).*$`,
  'i',
);
const PERSON_NAME = new RegExp(
  String.raw`^(?=\p{L})(?:[\p{sc=Latn} .,'’/()-]|${INDIC_LETTER}|\p{Join_C}){2,80}$`,
  'u',
);
// The second spelling in "Asha Rao (आशा राव)".
const TRANSLITERATION = new RegExp(
  String.raw`(?<=[a-z]) ?[(/] ?(?:${INDIC_LETTER}|\uFFFD).*`,
  'iu',
);
const NOT_A_PATIENT =
  /^dr\b|\b(?:labs?|laborator\w+|diagnostics?|patholog\w+|hospitals?|clinic|cent(?:re|er)|report|patient|details|information|self)\b/i;

function parseName(text: string): string | null {
  const name = toLogicalOrder(text)
    .replace(TRAILING_DETAILS, '')
    .replace(TRANSLITERATION, '')
    .trim();
  return PERSON_NAME.test(name) ? name : null;
}

function findLabelledName(lines: Line[], pageIndex: number): string | null {
  const name = findLabelledValue(lines, PATIENT_LABEL, parseName);
  // A bare "Name" also heads test columns, and signature blocks on later pages.
  const hasPatientDetails =
    pageIndex === 0 || lines.flat().some(cell => AGE_OR_SEX.test(cell.text));
  if (name || !hasPatientDetails) {
    return name;
  }
  return findLabelledValue(lines, NAME_LABEL, text =>
    isHeaderLabel(text) ? null : parseName(text),
  );
}

/** Finds a name without a label: it has a title, or is printed above or before the age and sex. */
function findUnlabelledName(lines: Line[]): string | null {
  const titledCells = lines
    .flatMap(line => line.slice(0, 1))
    .filter(cell => TITLE.test(cell.text));
  const cellsNearAge = lines.flatMap((line, lineIndex) =>
    line.flatMap((cell, cellIndex) => {
      if (!AGE_OR_SEX.test(cell.text)) {
        return [];
      }
      const above = findStackedCell(cell, lines.slice(0, lineIndex).reverse());
      return [above ?? [], cellIndex === 1 ? line.slice(0, 1) : []].flat();
    }),
  );
  const candidates = [...cellsNearAge, ...titledCells].filter(
    cell => !NOT_A_PATIENT.test(cell.text) && !isHeaderLabel(cell.text),
  );
  return candidates.map(cell => parseName(cell.text)).find(Boolean) ?? null;
}

/** Restores the last word of a name that a narrower page header cuts short. A first name is never extended. */
function restoreTruncatedName(name: string, fullName: string): string {
  const [start = '', whole = ''] = [name, fullName].map(text =>
    text.replace(TITLE, '').trim().toLowerCase(),
  );
  return /\p{L}{3} /u.test(start) && whole.startsWith(start)
    ? name + whole.slice(start.length)
    : name;
}

function isSamePerson(first: string, second: string): boolean {
  const patient = {name: restoreTruncatedName(second, first), gender: null};
  return (
    first === second ||
    matchPatientName(restoreTruncatedName(first, second), patient) === 'match'
  );
}

/** Returns the name of each distinct patient in the report, as first printed. */
export function findPatientNames(pages: Line[][]): string[] {
  const labelledNames = pages.flatMap(
    (lines, pageIndex) => findLabelledName(lines, pageIndex) ?? [],
  );
  if (labelledNames.length === 0) {
    const name = findUnlabelledName(pages[0] ?? []);
    return name ? [name] : [];
  }
  return labelledNames.filter(
    (name, index) =>
      labelledNames.findIndex(other => isSamePerson(name, other)) === index,
  );
}
