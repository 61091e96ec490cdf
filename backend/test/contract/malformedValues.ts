import fc from 'fast-check';
import {z} from 'zod';

const SEED = 20270111;

/** Would end or change a statement, header, PDF string or calendar line if it were not kept as text. */
export const HOSTILE_TEXT = `a'";--%_\\)$1\r\nX:`;

const WRONG_TYPES = [undefined, null, true, 0, '', [], {toString: 1}];
const NUMBERS = [
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  'NaN',
];
const TEXTS = ['\0', `\0\uD800${HOSTILE_TEXT}`, 'x'.repeat(5000)];
const IDS = ['\0', "' OR 1=1", '00000000-0000-0000-0000-000000000000'];
const DATES = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '9999-12-31',
];
const TIMESTAMPS = [
  ...DATES.map(date => `${date}T00:00:00Z`),
  '9999-12-31T23:59:59-23:59',
  '2027-01-12T04:30:00+23:59',
];

function listValuesOfType(validValue: unknown): unknown[] {
  if (validValue === undefined) {
    return [...NUMBERS, ...TEXTS, ...IDS, ...DATES, ...TIMESTAMPS];
  }
  if (typeof validValue === 'number') {
    return NUMBERS;
  }
  if (Array.isArray(validValue)) {
    return [2, 600].map(length => Array(length).fill(validValue[0]));
  }
  const formats = [
    [z.uuid(), IDS],
    [z.iso.date(), DATES],
    [z.iso.datetime({offset: true}), TIMESTAMPS],
    [z.string(), TEXTS],
  ] as const;
  return (
    formats.find(([schema]) => schema.safeParse(validValue).success)?.[1] ?? []
  );
}

const randomValues = fc.sample(
  fc.jsonValue({stringUnit: 'binary', maxDepth: 2}),
  {seed: SEED, numRuns: 64},
);

/** Returns what to send in place of `validValue`, which is undefined for an optional field. */
export function listMalformedValues(validValue: unknown, fieldName: string) {
  return [
    ...WRONG_TYPES,
    ...listValuesOfType(validValue),
    randomValues[fieldName.length],
  ];
}
