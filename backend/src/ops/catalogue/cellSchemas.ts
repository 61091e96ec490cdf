import {parseRupees} from '@kushalam/domain/parseRupees';
import {normalizeDigits} from '@kushalam/domain/text';
import {z} from 'zod';

const MAX_PRICE_RUPEES = 1_000_000;

export function createOptionalTextCell(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `is longer than ${maxLength} characters`)
    .refine(
      text => !text.includes('??'),
      'has lost its letters: save the file as "CSV UTF-8"',
    );
}

export function createTextCell(maxLength: number): z.ZodString {
  return createOptionalTextCell(maxLength).min(1, 'is required');
}

export function createIntegerCell(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.codec(
    z
      .string()
      .overwrite(normalizeDigits)
      .regex(/^\d+([.,]00?)?$/, message),
    z.number().min(min, message).max(max, message),
    {decode: text => parseInt(text, 10), encode: String},
  );
}

export function createChoiceCell<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice, string> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `must be one of: ${choices.join(', ')}`));
}

export const idCell = z
  .string()
  .toLowerCase()
  .regex(
    /^[a-z][a-z0-9_]{1,39}$/,
    'must be 2 to 40 letters, digits and underscores',
  );

export const booleanCell = z.stringbool({
  truthy: ['yes', 'y', 'true', '1'],
  falsy: ['no', 'n', 'false', '0'],
  error: 'must be yes or no',
});

/** Rupees in the file, paise in the database. */
export const priceCell = z.codec(
  z
    .string()
    .refine(
      text => parseRupees(text) !== null,
      'must be in rupees, such as 1299 or ₹1,299.50',
    ),
  z
    .number()
    .min(100, 'must be at least ₹1')
    .max(MAX_PRICE_RUPEES * 100, `must be at most ₹${MAX_PRICE_RUPEES}`),
  {
    decode: text => parseRupees(text) ?? NaN,
    encode: paise => String(paise / 100),
  },
);

export const wordListCell = z.codec(
  createOptionalTextCell(1000),
  z.array(z.string()),
  {
    decode: text => text.split(/\s*[|,;]\s*/).filter(Boolean),
    encode: words => words.join(' | '),
  },
);

/** The prefix stops a spreadsheet from reading a single code, such as 4548-4, as a date. */
export const loincListCell = z.codec(
  z.string(),
  z.array(
    z
      .string()
      .regex(/^\d{2,7}-\d$/, 'must be codes such as "LOINC 4548-4 1558-6"'),
  ),
  {
    decode: text => text.split(/loinc|[\s|,;]+/i).filter(Boolean),
    encode: codes => (codes.length > 0 ? `LOINC ${codes.join(' ')}` : ''),
  },
);
