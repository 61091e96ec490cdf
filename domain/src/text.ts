const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const TELUGU_DIGITS = '౦౧౨౩౪౫౬౭౮౯';
const INDIC_DIGITS = DEVANAGARI_DIGITS + TELUGU_DIGITS;

// ZWJ and ZWNJ (U+200C, U+200D) are kept: they change how Indic conjuncts render.
const INVISIBLE_CHARACTERS =
  /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]|\p{Cs}/gu;

/** Converts Devanagari and Telugu digits to ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९౦-౯]/g, digit =>
    String(INDIC_DIGITS.indexOf(digit) % 10),
  );
}

/** Returns `text` as one trimmed NFC line without control characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Joins the non-empty `details` into one line, such as "Lakshmi · 6 Jan". */
export function joinDetails(
  details: (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
