import type {PlainDate} from '@kushalam/domain/time';
import type {Line} from '../layout/lines';
import {parseDate} from '../syntax/dates';
import {findLabelledValue} from './labelledValues';

const LABEL_SUFFIX = String.raw`\b(?:[\s./&]*(?:on|at|date|dt|and|time|tm|\(\w+\))(?![a-z]))*`;

// In order of preference. Small labs print only the date of the visit; a report's or a birth date is never used.
const DATE_LABELS = [
  String.raw`\b(?:collected|collection|coll|drawn|sampled|sampling|sample (?:date|taken))`,
  String.raw`\b(?:date of test|test date|visit date|received|receipt|registered|registration|regd?\.? (?:date|on))`,
  String.raw`^dated?(?=\s?(?::|$))`,
].map(label => new RegExp(label + LABEL_SUFFIX, 'i'));

/** Ignores a date that follows another label, as in "Collected at: Home Reported: 2/1/2027". */
function parseLeadingDate(text: string): PlainDate | null {
  return parseDate(text.replace(/\b(?:report|print|birth|dob).*/i, ''));
}

export function findCollectionDate(pages: Line[][]): PlainDate | null {
  for (const label of DATE_LABELS) {
    for (const lines of pages) {
      const date = findLabelledValue(lines, label, parseLeadingDate);
      if (date) {
        return date;
      }
    }
  }
  return null;
}
