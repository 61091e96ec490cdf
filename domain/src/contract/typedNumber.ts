import {z} from 'zod';
import {normalizeDigits, normalizeText} from '../text';

/** Accepts a number, or one as typed in any of the three scripts. Blank text gives null. */
export const typedNumberSchema = z
  .union([z.number(), z.string(), z.null()], 'required')
  .transform((input, context) => {
    if (typeof input !== 'string') {
      return input;
    }
    const text = normalizeDigits(normalizeText(input));
    if (!/^(\d+([.,]\d{0,2})?)?$/.test(text)) {
      context.addIssue('not_a_number');
      return z.NEVER;
    }
    return text === '' ? null : Number(text.replace(',', '.'));
  });
