const FIRST_DELAY_MS = 5_000;
const MAX_DELAY_MS = 30 * 60_000;

/** Exponential backoff: 5 s after the first failed attempt, doubling up to 30 minutes. */
export function getRetryTime(now: Date, attemptCount: number): Date {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_DELAY_MS,
  );
  return new Date(now.getTime() + delayMs);
}
