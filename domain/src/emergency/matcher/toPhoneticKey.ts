import {transliterate} from './transliterate';

/** Applied in order. Each merges spellings that people use for one sound. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/([bcdgjst])h+/g, '$1'],
  [/ck|q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/ee+/g, 'i'],
  [/oo+/g, 'u'],
  [/([a-z])\1+/g, '$1'],
  [/yi|iy/g, 'i'],
  [/[ae]i(?=.)/g, 'e'],
  [/[ao]u/g, 'o'],
  [/m(?=[bcdgjkpst])/g, 'n'],
];

/** English words whose key would equal that of an unrelated term: feet and fit, hot and hoth (lip). */
const UNFOLDED_WORDS = new Set(
  `bath bee bees both but cat coke comma cot could fail feet foot gate gum gut
   hair hat heel hot laid mood mouth notice our paid per point rose secure
   she soon sort three tooth treat valid visa wish wont`.split(/\s+/),
);

/** Returns one key for all spellings of a lower-case `word`: छाती, ఛాతీ, chhaati and chathi give `cati`. */
export function toPhoneticKey(word: string): string {
  if (UNFOLDED_WORDS.has(word)) {
    return word.toUpperCase();
  }
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    transliterate(word),
  );
}
