import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from './database';
import {createRetryProblem} from './problemError';

export interface RateLimit {
  key: string;
  limit: number;
  windowMinutes: number;
}

/** Counts one request in a fixed window on the injected clock; throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  transaction: Pick<Transaction, 'now' | 'queryOne'>,
  {key, limit, windowMinutes}: RateLimit,
): Promise<void> {
  const {now} = transaction;
  const usage = await transaction.queryOne<{
    requestCount: number;
    expiresAt: string;
  }>(
    `INSERT INTO rate_limits AS existing (key, request_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       request_count = CASE WHEN existing.expires_at <= $2 THEN 1 ELSE existing.request_count + 1 END,
       expires_at = CASE WHEN existing.expires_at <= $2 THEN $3 ELSE existing.expires_at END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [key, now, addMinutes(now, windowMinutes)],
  );
  if (usage.requestCount > limit) {
    throw createRetryProblem('rate_limited', usage.expiresAt, now);
  }
}
