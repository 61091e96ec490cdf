import {createHmac, randomInt} from 'node:crypto';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Transaction} from './database';
import {createRetryProblem} from './problemError';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;

export interface CodeScope {
  /** What the code is for, such as `sign_in:<phone>`. A code is valid for no other subject. */
  subject: string;
  secret: string;
}

export type CodeOutcome = 'accepted' | 'wrong' | 'expired';

interface CodeRow {
  codeHash: string | null;
  codeExpiresAt: string;
  failureCount: number;
  lockedUntil: string | null;
}

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
function hashCode({subject, secret}: CodeScope, code: string): string {
  return createHmac('sha256', secret)
    .update(`code:${subject}:${code}`)
    .digest('hex');
}

/** Locks the subject's row. Throws `code_locked` during a lockout. */
async function lockCodeRow(
  transaction: Transaction,
  subject: string,
): Promise<CodeRow | undefined> {
  const row = await transaction.queryOptional<CodeRow>(
    `SELECT code_hash AS "codeHash", code_expires_at AS "codeExpiresAt",
            failure_count AS "failureCount", locked_until AS "lockedUntil"
     FROM one_time_codes WHERE subject = $1 FOR UPDATE`,
    [subject],
  );
  if (row?.lockedUntil && new Date(row.lockedUntil) > transaction.now) {
    throw createRetryProblem('code_locked', row.lockedUntil, transaction.now);
  }
  return row;
}

/** Replaces the subject's code and keeps its failure count. */
export async function issueCode(
  transaction: Transaction,
  scope: CodeScope,
  lifetimeMinutes: number,
): Promise<string> {
  await lockCodeRow(transaction, scope.subject);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeExpiresAt = addMinutes(transaction.now, lifetimeMinutes);
  await transaction.query(
    `INSERT INTO one_time_codes (subject, code_hash, code_expires_at, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (subject) DO UPDATE SET code_hash = $2, code_expires_at = $3, expires_at = $4`,
    [
      scope.subject,
      hashCode(scope, code),
      codeExpiresAt,
      addMinutes(codeExpiresAt, DAY_MINUTES),
    ],
  );
  return code;
}

/** A failure is returned, not thrown, so that the caller commits the failure count. */
export async function redeemCode(
  transaction: Transaction,
  scope: CodeScope,
  code: string,
): Promise<CodeOutcome> {
  const row = await lockCodeRow(transaction, scope.subject);
  if (!row?.codeHash) {
    return 'expired';
  }
  if (row.codeHash !== hashCode(scope, code)) {
    await recordFailure(transaction, scope.subject, row.failureCount + 1);
    return 'wrong';
  }
  if (new Date(row.codeExpiresAt) <= transaction.now) {
    return 'expired';
  }
  await deleteCode(transaction, scope.subject);
  return 'accepted';
}

export async function deleteCode(
  transaction: Transaction,
  subject: string,
): Promise<void> {
  await transaction.query('DELETE FROM one_time_codes WHERE subject = $1', [
    subject,
  ]);
}

async function recordFailure(
  transaction: Transaction,
  subject: string,
  failureCount: number,
): Promise<void> {
  if (failureCount < MAX_FAILURE_COUNT) {
    await transaction.query(
      'UPDATE one_time_codes SET failure_count = $2 WHERE subject = $1',
      [subject, failureCount],
    );
    return;
  }
  await transaction.query(
    `UPDATE one_time_codes
     SET code_hash = NULL, failure_count = 0, locked_until = $2, expires_at = greatest(expires_at, $2)
     WHERE subject = $1`,
    [subject, addMinutes(transaction.now, LOCKOUT_MINUTES)],
  );
}
