import type {Tokens} from '@kushalam/domain/contract/auth';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Queryable, Transaction} from '../../platform/database';
import {signTokens} from './tokens';

export const IDLE_TIMEOUT_MINUTES = 90 * DAY_MINUTES;

export function getSessionExpiry(now: Date): Date {
  return addMinutes(now, IDLE_TIMEOUT_MINUTES);
}

export async function createSession(
  transaction: Transaction,
  secret: string,
  userId: string,
): Promise<Tokens> {
  const {id} = await transaction.queryOne<{id: string}>(
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, getSessionExpiry(transaction.now)],
  );
  await transaction.query(
    'UPDATE users SET last_active_at = $2 WHERE id = $1',
    [userId, transaction.now],
  );
  return signTokens(secret, {id, userId, generation: 0}, transaction.now);
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
