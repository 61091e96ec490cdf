import {searchAnalytes, splitWords} from '@kushalam/domain/results/analytes';

/** Puts a space before every distinct word, so that a pattern can match the start of a word. */
export function createSearchText(texts: string[]): string {
  return ['', ...new Set(splitWords(texts.join(' ')))].join(' ');
}

/** Words hold only letters and digits, so the LIKE patterns need no escaping. */
export function parseSearch(search: string): {
  patterns: string[];
  analyteCodes: string[];
} {
  return {
    patterns: splitWords(search).map(word => `% ${word}%`),
    analyteCodes: searchAnalytes(search).map(analyte => analyte.code),
  };
}
