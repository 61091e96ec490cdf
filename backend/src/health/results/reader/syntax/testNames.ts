import {startsWithDate} from './dates';
import {createAlternation, createVocabularyMatcher, getWords} from './patterns';
import {isLabelledRange, isRangeLabel} from './ranges';
import {isQualitativeValue} from './values';

const MAX_NAME_WORD_COUNT = 14;

const METHOD_TERM = createAlternation(String.raw`
  method(?:ology)? technique technology calculated calculation derived computed \w+metr(?:y|ic) \w*assay \w*luminescen\w+
  microscop\w+ imped[ae]nce enzymatic kinetic chromatography electrode dipstick agglutination
  e?clia cmia elisa elfa hplc ise ifcc pcr god pod chod gpo bcg jaffe\w* biuret diazo\w* urease uricase
  hexokinase westergren arsenazo cyanmeth\w+ equation guideline sample specimen
`);
const METHOD = new RegExp(String.raw`\b${METHOD_TERM}\b|^\(.*\)$`, 'i');

/** Matches the words that tell one analyte from its near twin. */
export const isNameQualifier = createVocabularyMatcher(`
  free total direct indirect (?:un)?conjugated fasting random post prandial pp absolute count
  ratio nitrogen concentration ioni[sz]ed urine v?ldl hdl non
`);

const DETAIL_TERM = createAlternation(String.raw`
  name age sex gender dob id uhid mrn barcode phone mobile tel pin page date dr doctor referred ref
  (?:lab|reg|bill|visit|order|bed|room|lot|serial|op|ip)\.?\s?(?:no|number|code) accession ward client address
  (?:primary\s)?sample specimen container collected collection received reported registered printed report
  tat turn\s?around instruments? analy[sz]er equipment machine linearity analytical sensitivity specificity limit\sof prev(?:ious)? prior last delta detection\slimit model method(?:ology)?
`);
const REPORT_DETAIL = new RegExp(
  String.raw`^(?:patient\W{0,2}s?\s)?${DETAIL_TERM}\b(?! hormone| adjusted)`,
  'i',
);

/** Matches the label of a fact about the patient, the sample or the report. */
export function isReportDetail(text: string): boolean {
  return REPORT_DETAIL.test(text);
}

export function isMethod(text: string): boolean {
  return METHOD.test(text) && !isNameQualifier(text);
}

/** Stricter than `isMethod`: a name may mention its method, as "LDL, Calculated" does. */
export function isOnlyMethod(text: string): boolean {
  return (
    /^(?:method\b|\([^()]*\)$)/i.test(text) ||
    getWords(text).every(word => METHOD.test(word))
  );
}

/** Removes a serial number or bullet before the name, and a colon after it. */
export function cleanTestName(text: string): string {
  return text
    .replace(
      /^(?:\(?(?:\d{1,3}|[a-h]|[ivx]{1,4})[.)]\s|\(?[A-H]\)\s|\d+\.\d\s|[-•·*#>]+\s?)/,
      '',
    )
    .replace(/\s?(?::\s?-?|=|\s-)$/, '');
}

/** Rejects the labels of patient details, the tiers of interpretation tables, and sentences. */
export function isTestName(text: string): boolean {
  return (
    /\p{L}/u.test(text) &&
    getWords(text).length <= MAX_NAME_WORD_COUNT &&
    !isReportDetail(text) &&
    (!isRangeLabel(text) || /^control$/i.test(text)) &&
    !isLabelledRange(text) &&
    !isQualitativeValue(text) &&
    !startsWithDate(text) &&
    !/^(?:test|result|value|serum|plasma)s?$/i.test(text) &&
    // The start of such a name is on a line that was not found.
    !/^[^(]{4,}\)/.test(text)
  );
}
