import {normalizeDigits} from './text';

const CURRENCY_MARKS = /₹|rs\.?|inr|\/-|\s/gi;
/** Digits, optionally in Indian or Western groups, then at most two decimals. */
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:[.,](\d{1,2}))?$/;

/** Returns paise for rupees as typed (250, ₹1,299, Rs. 374.50), or null if `text` is not an amount. */
export function parseRupees(text: string): number | null {
  const amount = normalizeDigits(text).replace(CURRENCY_MARKS, '');
  const [, rupees, decimals = ''] = AMOUNT_PATTERN.exec(amount) ?? [];
  return rupees === undefined
    ? null
    : Number(rupees.replaceAll(',', '')) * 100 +
        Number(decimals.padEnd(2, '0'));
}
