import type {Transaction} from './database';

/** Serializes the rest of the transaction with every other that locks `key`. */
export function acquireAdvisoryLock(
  transaction: Transaction,
  key: string,
): Promise<void> {
  return transaction.deferStatement(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [key],
  );
}
