import {searchAnalytes, splitWords} from '@kushalam/domain/results/analytes';

/** Puts a space before every distinct word, so that a pattern can match the start of a word. */
export function createSearchText(texts: string[]): string {
  return ['', ...new Set(splitWords(texts.join(' ')))].join(' ');
}

/**
 * SQL condition on `records`, for the values of `parseSearch` as $8 and $9. The signatures reject most
 * rows cheaply. Words hold only letters and digits, so the LIKE patterns need no escaping.
 */
export const MATCHES_SEARCH = `(
  (search_signature | (SELECT create_search_signature(array_to_string($8::text[], ' '), '{}')) = search_signature
   AND search_text LIKE ALL (ARRAY(SELECT '% ' || unnest($8) || '%')))
  OR (search_signature & (SELECT create_search_signature('', $9)) <> 0::bit(1024) AND analyte_codes && $9))`;

export function parseSearch(
  search: string,
): [words: string[], analyteCodes: string[]] {
  return [
    splitWords(search),
    searchAnalytes(search).map(analyte => analyte.code),
  ];
}
