import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {normalizeDigits, normalizeText} from './text';

/** Returns the E.164 form of a mobile number, or null. The default country is India. */
export function parseMobileNumber(input: string): string | null {
  const number = parsePhoneNumberFromString(
    normalizeDigits(normalizeText(input)),
    {defaultCountry: 'IN', extract: false},
  );
  return number?.isValid() && !number.ext ? number.number : null;
}

/** Returns the ISO 3166 country code of an E.164 number. */
export function getPhoneCountry(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
