import {normalizeDigits, normalizeText} from '../text';

export type Comparator = '<' | '<=' | '>' | '>=';

export type ParsedValue =
  | {kind: 'number'; number: number; comparator: Comparator | null}
  | {kind: 'interval'; low: number; high: number}
  | {kind: 'titre'; dilution: number; comparator: Comparator | null}
  | {kind: 'text'; text: string}
  | {kind: 'empty'};

// Commas are accepted only as Indian or Western digit grouping, so "7,2" is not read as 72.
const GROUPED_DIGITS = String.raw`[1-9]\d?(?:,\d{2})*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+`;
export const NUMBER_PATTERN = String.raw`[+-]?(?:(?:${GROUPED_DIGITS}|\d+)(?:\.\d+)?|\.\d+)`;

const COMPARATOR_PHRASES: [RegExp, Comparator][] = [
  [/(?:less than|<) ?(?:or|\/)? ?(?:equal to|=)|≤|\bup ?to\b/g, '<='],
  [/(?:(?:more|greater) than|>) ?(?:or|\/)? ?(?:equal to|=)|≥/g, '>='],
  [/\b(?:less than|below)\b/g, '<'],
  [/\b(?:more than|greater than|above)\b/g, '>'],
];

const NUMBER_VALUE = new RegExp(`^([<>]=?)? ?(${NUMBER_PATTERN})$`);
const INTERVAL_VALUE = /^(\d+) ?- ?(\d+)$/;
const TITRE_VALUE = /^([<>]=?)? ?1 ?: ?(\d+)$/;

/** Returns lowercase text with ASCII digits, hyphens and comparators. */
export function normalizeNotation(text: string): string {
  // NFKC alone would turn 10⁵ into 105.
  const plainText = text.replace(/[⁰¹²³⁴-⁹]+/g, '^$&').normalize('NFKC');
  return COMPARATOR_PHRASES.reduce(
    (result, [phrase, comparator]) => result.replace(phrase, comparator),
    normalizeDigits(normalizeText(plainText))
      .toLowerCase()
      .replace(/[\p{Pd}−]/gu, '-'),
  );
}

/** `text` must match NUMBER_PATTERN. */
export function parseNumber(text: string): number {
  return Number(text.replace(/,/g, ''));
}

export function parseComparator(text: string | undefined): Comparator | null {
  return COMPARATOR_PHRASES.find(([, symbol]) => symbol === text)?.[1] ?? null;
}

export function parseValue(printedValue: string): ParsedValue {
  const text = normalizeNotation(printedValue);
  if (text === '') {
    return {kind: 'empty'};
  }
  const [, comparator, number] = NUMBER_VALUE.exec(text) ?? [];
  if (number) {
    return {
      kind: 'number',
      number: parseNumber(number),
      comparator: parseComparator(comparator),
    };
  }
  const [, low, high] = INTERVAL_VALUE.exec(text) ?? [];
  if (low && high && Number(low) <= Number(high)) {
    return {kind: 'interval', low: Number(low), high: Number(high)};
  }
  const [, titreComparator, dilution] = TITRE_VALUE.exec(text) ?? [];
  if (dilution) {
    return {
      kind: 'titre',
      dilution: Number(dilution),
      comparator: parseComparator(titreComparator),
    };
  }
  return {kind: 'text', text};
}
