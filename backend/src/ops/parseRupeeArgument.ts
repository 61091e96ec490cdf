import {parseRupees} from '@kushalam/domain/parseRupees';
import {InvalidArgumentError} from 'commander';

/** Returns paise for rupees as typed: 250, ₹1,299 or 374.50. */
export function parseRupeeArgument(input: string): number {
  const amountPaise = parseRupees(input);
  if (!amountPaise) {
    throw new InvalidArgumentError(
      'Expected rupees above zero, such as 250 or 1,299.50.',
    );
  }
  return amountPaise;
}
