import type {Gender} from '../contract/fields';
import {toPhoneticKey} from '../emergency/matcher/toPhoneticKey';
import type {Reading} from './reading';

export const NAME_MATCHES = ['match', 'mismatch', 'unknown'] as const;
export type NameMatch = (typeof NAME_MATCHES)[number];

export interface NamedPatient {
  name: string;
  gender: Gender | null;
}

const TITLES_BY_GENDER = {
  male: 'mr master mast'.split(' '),
  female: 'mrs ms miss smt shrimati srimathi श्रीमती सुश्री శ్రీమతి'.split(' '),
};
const TITLES = new Set([
  ...TITLES_BY_GENDER.male,
  ...TITLES_BY_GENDER.female,
  ...'mx dr prof chi डॉ డా garu గారు ji जी'.split(' '),
]);

/** Titles that are also the first word of names such as Sri Devi. */
const AMBIGUOUS_TITLES = new Set(
  'sri shri sree shree kumari kum baby श्री कुमारी శ్రీ కుమారి'.split(' '),
);

/** Common surnames and suffixes, which one form of a name may have and another lack. */
const OPTIONAL_WORDS = new Set(
  `kumar kumari devi singh kaur rao reddy naidu sastry chowdary goud yadav
   sharma verma gupta patel shah jain khan begum bai lal das nair iyer mohammed
   shaik syed`.split(/\s+/),
);

const SCRIPTS = [/[a-z]/, /[\u0900-\u097F]/, /[\u0C00-\u0C7F]/];
const RELATIVE_SUFFIX = /\b[sdwhc] ?\/ ?o\b.*$/;
const NEWBORN_PREFIX = /\b(?:b ?\/ ?o|baby of)\b/;
// Bounds the search over word orders.
const MAX_WORD_COUNT = 8;

function listWords(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|\u200C|\u200D|['’]/g, '')
    .toLowerCase()
    .replace(RELATIVE_SUFFIX, '')
    .match(/[\p{L}\p{M}]+/gu);
  return words ?? [];
}

function splitName(name: string): string[] {
  return listWords(name)
    .filter(word => !TITLES.has(word))
    .flatMap(word =>
      /^[b-df-hj-np-tv-xz]{2,3}$/.test(word) ? [...word] : word,
    );
}

function listTitleVariants(words: string[]): string[][] {
  return AMBIGUOUS_TITLES.has(words[0] ?? '')
    ? [words, words.slice(1)]
    : [words];
}

function isInitial(word: string): boolean {
  return /^\p{L}\p{M}?$/u.test(word);
}

interface WordRun {
  text: string;
  remainingWords: string[];
}

/** Lists every run of adjacent words, joined, longest first: "rama rao" gives ramarao, rama and rao. */
function listWordRuns(words: string[]): WordRun[] {
  return words
    .flatMap((_, start) =>
      words
        .slice(start)
        .map((_word, offset) => ({start, end: start + offset + 1})),
    )
    .filter(({start, end}) => !words.slice(start, end).some(isInitial))
    .map(({start, end}) => ({
      text: words.slice(start, end).join(''),
      remainingWords: [...words.slice(0, start), ...words.slice(end)],
    }))
    .sort((first, second) => second.text.length - first.text.length);
}

function removeCommonWords(
  printed: string[],
  patient: string[],
): {printedOnly: string[]; patientOnly: string[]} {
  const patientRuns = listWordRuns(patient);
  for (const run of listWordRuns(printed)) {
    const equalRun = patientRuns.find(({text}) => text === run.text);
    if (equalRun) {
      return removeCommonWords(run.remainingWords, equalRun.remainingWords);
    }
  }
  return {printedOnly: printed, patientOnly: patient};
}

/** True if each of `words` pairs with its own one of `others`, one being the other's initial. */
function canPairByInitial(words: string[], others: string[]): boolean {
  const [word, ...remainingWords] = words;
  return (
    word === undefined ||
    others.some(
      (other, index) =>
        ((isInitial(word) && other.startsWith(word)) ||
          (isInitial(other) && word.startsWith(other))) &&
        canPairByInitial(
          remainingWords,
          others.filter((_, otherIndex) => otherIndex !== index),
        ),
    )
  );
}

function isSamePerson(printed: string[], patient: string[]): boolean {
  const {printedOnly, patientOnly} = removeCommonWords(printed, patient);
  const [shorter, longer] =
    printedOnly.length <= patientOnly.length
      ? [printedOnly, patientOnly]
      : [patientOnly, printedOnly];
  // Any other word may be the one that tells relatives apart: Lakshmi Ramarao is not Ramarao.
  const requiredWords = longer.filter(
    word => !isInitial(word) && !OPTIONAL_WORDS.has(word),
  );
  return (
    printedOnly.length < printed.length &&
    canPairByInitial(shorter, longer) &&
    canPairByInitial(requiredWords, shorter)
  );
}

function getScriptKey(words: string[]): string {
  const text = words.join('');
  return SCRIPTS.map(script => script.test(text)).join();
}

function getTitleGender(name: string): Gender | undefined {
  const words = listWords(name);
  return (['male', 'female'] as const).find(gender =>
    TITLES_BY_GENDER[gender].some(title => words.includes(title)),
  );
}

/** A married couple often share a surname and an initial, and a wife may be listed as "Mrs Ramesh Kumar". */
function hasOtherGenderTitle(
  printedName: string,
  patient: NamedPatient,
): boolean {
  const genders = [
    getTitleGender(printedName),
    getTitleGender(patient.name) ?? patient.gender,
  ];
  return genders.includes('male') && genders.includes('female');
}

/** Gives रामाराव, రామారావు and Ramarao one spelling. */
function romanizeWord(word: string): string {
  return toPhoneticKey(word).replace(/avu?$/, 'ao');
}

/** Says whether the name printed on a report is the patient's. Names in different scripts are compared by sound. */
export function matchPatientName(
  printedName: string | null,
  patient: NamedPatient,
): NameMatch {
  const printedWords = splitName(printedName ?? '');
  const patientWords = splitName(patient.name);
  if (printedName === null || printedWords.length === 0) {
    return 'unknown';
  }
  const isNewborn = (name: string): boolean =>
    NEWBORN_PREFIX.test(name.toLowerCase());
  if (
    isNewborn(printedName) !== isNewborn(patient.name) ||
    hasOtherGenderTitle(printedName, patient) ||
    Math.max(printedWords.length, patientWords.length) > MAX_WORD_COUNT
  ) {
    return 'mismatch';
  }
  const isSameScript =
    getScriptKey(printedWords) === getScriptKey(patientWords);
  const isMatch = listTitleVariants(printedWords).some(words =>
    isSameScript
      ? isSamePerson(words, patientWords)
      : isSamePerson(words.map(romanizeWord), patientWords.map(romanizeWord)),
  );
  return isMatch ? 'match' : 'mismatch';
}

/** A file that names several people is a mismatch, even if the patient is one of them. */
export function matchPrintedName(
  reading: Reading,
  patient: NamedPatient,
): NameMatch {
  return reading.unreadReason === 'multiple_patients'
    ? 'mismatch'
    : matchPatientName(reading.patientName, patient);
}
