import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {normalizeDigits} from '../text';

/** India's short codes (1066) and toll-free numbers (1800…), which are dialled without +91. */
const SERVICE_NUMBER_PATTERN = /^(1\d{2,5}|18[06]0\d{6,9})$/;
const INDIA_NUMBER_LENGTH = 10;

/**
 * Returns a mobile or landline number in E.164 form, a service number as digits, or null.
 * A landline needs its area code, because the caller may be in another city.
 */
export function parseDialableNumber(input: string): string | null {
  const text = normalizeDigits(input).replace(/[\s-]/g, '');
  if (SERVICE_NUMBER_PATTERN.test(text)) {
    return text;
  }
  const number = parsePhoneNumberFromString(text, {
    defaultCountry: 'IN',
    extract: false,
  });
  if (!number?.isPossible() || number.ext) {
    return null;
  }
  const isComplete =
    number.countryCallingCode !== '91' ||
    number.nationalNumber.length === INDIA_NUMBER_LENGTH;
  return isComplete ? number.number : null;
}
