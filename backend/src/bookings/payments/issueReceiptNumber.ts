import {toIndiaWallClock} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';

const MAX_SEVEN_DIGIT_NUMBER = 9_999_999;

/** Returns the next number of the financial year (April to March), such as KU/26-27/0000001. */
export async function issueReceiptNumber(
  transaction: Transaction,
): Promise<string> {
  const shiftedDate = toIndiaWallClock(transaction.now).subtract(3, 'month');
  const {lastNumber} = await transaction.queryOne<{lastNumber: number}>(
    `INSERT INTO receipt_counters (financial_year, last_number) VALUES ($1, 1)
     ON CONFLICT (financial_year) DO UPDATE SET last_number = receipt_counters.last_number + 1
     RETURNING last_number AS "lastNumber"`,
    [shiftedDate.year()],
  );
  const startYear = shiftedDate.format('YY');
  const endYear = shiftedDate.add(1, 'year').format('YY');
  // A number has at most 16 characters. The short prefix leaves room for any value of the counter.
  return lastNumber <= MAX_SEVEN_DIGIT_NUMBER
    ? `KU/${startYear}-${endYear}/${String(lastNumber).padStart(7, '0')}`
    : `K${startYear}${endYear}/${String(lastNumber).padStart(10, '0')}`;
}
