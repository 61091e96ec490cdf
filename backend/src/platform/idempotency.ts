import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Database, Transaction} from './database';
import {ProblemError} from './problemError';

export interface IdempotencyKey {
  userId: string;
  key: string;
  /** Hash of the method, path and validated input. */
  requestHash: string;
}

/**
 * Runs `work` in a transaction, at most once per key; a repeat returns the stored JSON result.
 * Return identifiers only and read the response afterwards, so that a repeat rechecks access.
 */
export function runIdempotentTransaction<Result>(
  database: Database,
  idempotencyKey: IdempotencyKey | undefined,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!idempotencyKey) {
    return database.runTransaction(work);
  }
  const {userId, key, requestHash} = idempotencyKey;
  return database.runTransaction(async transaction => {
    // Blocks while a concurrent transaction holds the same key.
    const inserted = await transaction.queryOptional(
      `INSERT INTO idempotency_keys (user_id, key, request_hash, expires_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING key`,
      [userId, key, requestHash, addMinutes(transaction.now, DAY_MINUTES)],
    );
    if (!inserted) {
      return readStoredResult<Result>(transaction, idempotencyKey);
    }
    const result = await work(transaction);
    await transaction.deferStatement(
      'UPDATE idempotency_keys SET result = $3 WHERE user_id = $1 AND key = $2',
      [userId, key, JSON.stringify(result)],
    );
    return result;
  });
}

async function readStoredResult<Result>(
  transaction: Transaction,
  {userId, key, requestHash}: IdempotencyKey,
): Promise<Result> {
  const stored = await transaction.queryOne<{
    requestHash: string;
    result: Result;
  }>(
    `SELECT request_hash AS "requestHash", result
     FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [userId, key],
  );
  if (stored.requestHash !== requestHash) {
    throw new ProblemError('idempotency_key_reused');
  }
  return stored.result;
}
