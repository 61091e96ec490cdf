import type {Transaction} from '../platform/database';
import type {OwnedTable} from './dataInventory';

/** Uses one statement, because foreign keys are checked at its end and some of them form cycles. */
export async function deleteOwnedRows(
  transaction: Transaction,
  tables: Record<string, OwnedTable>,
  ownerId: string,
): Promise<void> {
  const deletions = Object.entries(tables).map(
    ([table, {rows}]) =>
      `deleted_${table} AS (DELETE FROM ${table} WHERE ${rows})`,
  );
  await transaction.query(`WITH ${deletions.join(', ')} SELECT`, [ownerId]);
}
