import {z} from 'zod';
import type {KeyValueStore} from '../device/Device';

/** A change to `unsentDoseLogSchema` that stored logs would fail needs a new version here, and a reader for the old one. */
const KEY_PREFIX = 'doseLog.v1.';

/** It holds no name or medicine, so it may outlive the session that made it. */
const unsentDoseLogSchema = z.object({
  /** Also the request's idempotency key. */
  id: z.string(),
  userId: z.string(),
  sequence: z.int(),
  medicationId: z.string(),
  scheduledAt: z.string(),
  state: z.enum(['taken', 'skipped']).nullable(),
  loggedAt: z.string(),
  logId: z.string().optional(),
});
export type UnsentDoseLog = z.infer<typeof unsentDoseLogSchema>;

export function saveUnsentLog(
  store: KeyValueStore,
  log: UnsentDoseLog,
): Promise<void> {
  return store.setItem(KEY_PREFIX + log.id, JSON.stringify(log));
}

export function removeUnsentLog(
  store: KeyValueStore,
  id: string,
): Promise<void> {
  return store.removeItem(KEY_PREFIX + id);
}

/** Returns the logs in the order they were made. An unreadable one is skipped and left in storage. */
export async function loadUnsentLogs(
  store: KeyValueStore,
): Promise<UnsentDoseLog[]> {
  const keys = await store.getAllKeys();
  const results = await Promise.allSettled(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(async key =>
        unsentDoseLogSchema.parse(JSON.parse((await store.getItem(key)) ?? '')),
      ),
  );
  return results
    .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
    .sort((first, second) => first.sequence - second.sequence);
}
