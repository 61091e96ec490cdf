import {normalizeDigits} from '@kushalam/domain/text';
import {InvalidArgumentError} from 'commander';

/** Returns paise for rupees as typed: 250, ₹1,299 or 374.50. */
export function parseRupeeArgument(input: string): number {
  const amount = normalizeDigits(input).replace(/[₹\s]/g, '');
  const amountPaise = Math.round(Number(amount.replaceAll(',', '')) * 100);
  if (!/^(\d+|[\d,]+,\d{3})(\.\d{1,2})?$/.test(amount) || amountPaise === 0) {
    throw new InvalidArgumentError(
      'Expected rupees above zero, such as 250 or 1,299.50.',
    );
  }
  return amountPaise;
}
