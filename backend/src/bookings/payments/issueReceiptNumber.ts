import {toIndiaWallClock} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';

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
  const years = `${shiftedDate.format('YY')}-${shiftedDate.add(1, 'year').format('YY')}`;
  return `KU/${years}/${String(lastNumber).padStart(7, '0')}`;
}
