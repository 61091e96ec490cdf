import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';

// A date of birth is all that separates the new holder of a recycled number from a patient's
// history, so every way of trying one shares this limit.
const MAX_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_MINUTES = 30 * DAY_MINUTES;

/** Serializes patient matching on one number, so that concurrent matches create no duplicate. */
export async function lockPhone(
  transaction: Transaction,
  phone: string | null,
): Promise<void> {
  if (phone) {
    await acquireAdvisoryLock(transaction, phone);
  }
}

export async function assertDobAttemptAllowed(
  transaction: Transaction,
  phone: string | null,
): Promise<void> {
  await lockPhone(transaction, phone);
  const attempts = await transaction.query(
    'SELECT FROM dob_attempts WHERE phone = $1 AND expires_at > $2',
    [phone, transaction.now],
  );
  if (attempts.length >= MAX_ATTEMPT_COUNT) {
    throw new ProblemError('dob_attempts_exhausted');
  }
}

export async function recordDobAttempt(
  transaction: Transaction,
  phone: string | null,
): Promise<void> {
  await transaction.query(
    'INSERT INTO dob_attempts (phone, expires_at) VALUES ($1, $2)',
    [phone, addMinutes(transaction.now, ATTEMPT_WINDOW_MINUTES)],
  );
}

export async function clearDobAttempts(
  transaction: Transaction,
  phone: string | null,
): Promise<void> {
  await transaction.query('DELETE FROM dob_attempts WHERE phone = $1', [phone]);
}
