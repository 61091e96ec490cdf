import {z} from 'zod';
import {parseMobileNumber} from '../phone';
import {normalizeDigits, normalizeText} from '../text';

// Schema error messages are keys of FIELD_ERRORS, so forms and the server report the same text.

export const idSchema = z.uuid('required');
export const idParamsSchema = z.object({id: idSchema});
export const timestampSchema = z.iso.datetime({offset: true});
export const paiseSchema = z.int().nonnegative();

export const plainDateSchema = z.iso
  .date({error: issue => (issue.input ? 'invalid_date' : 'required')})
  .refine(date => date >= '1900-01-01', 'invalid_date');

/** One normalized line of user text, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(normalizeText)
    .max(maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

export const personNameSchema = createRequiredTextSchema(80).regex(
  /\p{L}/u,
  'invalid_name',
);

/** Accepts a mobile number as typed and outputs E.164. */
export const phoneSchema = createRequiredTextSchema(40)
  .refine(input => parseMobileNumber(input) !== null, 'invalid_phone')
  .overwrite(input => parseMobileNumber(input) ?? input);

const digitStringSchema = createRequiredTextSchema(40).overwrite(input =>
  normalizeDigits(input).replace(/[\s-]/g, ''),
);

export const oneTimeCodeSchema = digitStringSchema.regex(
  /^\d{6}$/,
  'invalid_code',
);

export const pinCodeSchema = digitStringSchema.regex(
  /^[1-9]\d{5}$/,
  'invalid_pin_code',
);

export const GENDERS = ['female', 'male', 'other'] as const;
export const genderSchema = z.enum(GENDERS, 'required');
export type Gender = z.infer<typeof genderSchema>;
