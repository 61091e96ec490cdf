import type {PlainDate} from '@kushalam/domain/time';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[a-z]*`;
// The lookahead keeps the hour of "02 Dec 11:30" from being read as a year.
const YEAR = String.raw`(?<year>(?:19|20)\d{2}|\d{2}(?![:\w]))`;
const SEPARATOR = String.raw`[-/.,'\s]{0,3}`;

const DATE_FORMATS = [
  String.raw`(?<year>(?:19|20)\d{2})[-/.](?<month>\d{1,2})[-/.]${DAY}`,
  String.raw`${DAY}\s?[-/.]\s?(?<month>\d{1,2})\s?[-/.]\s?${YEAR}`,
  `${DAY}${SEPARATOR}${MONTH_NAME}${SEPARATOR}${YEAR}`,
  String.raw`${MONTH_NAME}${SEPARATOR}${DAY}[-/,\s]+${YEAR}`,
].map(format => new RegExp(String.raw`(?<!\d|\d:)${format}`, 'i'));

/** Returns the date in `text`, or null. A numeric date is read day first, unless it starts with the year. */
export function parseDate(text: string): PlainDate | null {
  const {day, month, year} =
    DATE_FORMATS.map(format => format.exec(text)).find(Boolean)?.groups ?? {};
  if (!day || !month || !year) {
    return null;
  }
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTHS.indexOf(month.toLowerCase());
  const date = new Date(
    Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)),
  );
  return date.getUTCMonth() === monthIndex
    ? date.toISOString().slice(0, 10)
    : null;
}

/** Stricter than `parseDate`, which also finds a date in the interval "3.5-10.5". */
export function startsWithDate(text: string): boolean {
  return /^\(?\d+([-/. ])\w+\1\d/.test(text) && parseDate(text) !== null;
}
