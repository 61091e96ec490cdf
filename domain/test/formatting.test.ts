import {expect, test} from 'vitest';
import {
  formatDateTime,
  formatShortDate,
  formatTimeRange,
} from '../src/dateFormat';
import {formatRupees} from '../src/money';
import {getAge} from '../src/time';

const NOW = '2027-01-07T06:00:00Z';

test.each([
  [12_490_000, '₹1,24,900'],
  [37_450, '₹374.50'],
  [0, '₹0'],
])('%i paise are shown as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test.each([
  ['2027-01-07T01:45:00Z', 'en', 'Today, 7:15 am'],
  ['2027-01-07T18:30:00Z', 'en', 'Tomorrow, 12:00 am'],
  ['2027-01-04T13:42:00Z', 'en', 'Mon 4 Jan, 7:12 pm'],
  ['2026-10-08T04:00:00Z', 'en', '8 Oct 2026, 9:30 am'],
  ['2027-01-07T12:30:00Z', 'hi', 'आज, शाम 6:00'],
  ['2027-01-08T01:30:00Z', 'te', 'రేపు, ఉదయం 7:00'],
] as const)(
  '%s in %s is shown in India time as "%s"',
  (instant, language, expected) => {
    expect(formatDateTime(instant, NOW, language)).toBe(expected);
  },
);

test.each([
  ['2027-01-06', '6 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('the short date of %s in January 2027 is "%s"', (date, expected) => {
  expect(formatShortDate(date, NOW, 'en')).toBe(expected);
});

test.each([
  ['2027-01-06T18:29:59Z', 17],
  ['2027-01-06T18:30:00Z', 18],
])('at %s a person born on 7 January 2009 is %i', (now, expected) => {
  expect(getAge('2009-01-07', now)).toBe(expected);
});

test.each([
  ['01:30', '03:30', 'सुबह 7:00 – 9:00'],
  ['05:30', '07:30', 'सुबह 11:00 – दोपहर 1:00'],
])(
  'the window from %s to %s UTC is shown in Hindi as "%s"',
  (start, end, expected) => {
    expect(
      formatTimeRange(`2027-01-07T${start}Z`, `2027-01-07T${end}Z`, 'hi'),
    ).toBe(expected);
  },
);
