import {addMinutes} from '@kushalam/domain/time';
import pTimeout from 'p-timeout';
import type {Context} from '../context';
import type {Transaction} from '../database';
import {getRetryTime} from './backoff';

const BATCH_SIZE = 20;
const DELIVERY_TIMEOUT_MS = 20_000;
/** A claimed message becomes due again after this long, in case its process died. */
const LEASE_MINUTES = 1;

export interface OutboxHandler<Payload = unknown> {
  kind: string;
  /** Runs outside any transaction, at least once. `messageId` is the same on every attempt. */
  deliver(context: Context, payload: Payload, messageId: string): Promise<void>;
}

interface OutboxMessage {
  id: string;
  payload: unknown;
  attemptCount: number;
}

/** Stores messages that `handler` delivers after the transaction commits. */
export async function enqueueMessages<Payload>(
  transaction: Transaction,
  handler: OutboxHandler<Payload> | {kind: string},
  payloads: NoInfer<Payload>[],
  dueAt: Date = transaction.now,
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }
  await transaction.query(
    `INSERT INTO outbox (kind, payload, due_at, created_at)
     SELECT $1, payload, $3, $4 FROM jsonb_array_elements($2) AS payload`,
    [handler.kind, JSON.stringify(payloads), dueAt, transaction.now],
  );
}

function claimMessages(
  {database, clock}: Context,
  kind: string,
): Promise<OutboxMessage[]> {
  const now = clock.now();
  return database.query<OutboxMessage>(
    `WITH due AS (
       SELECT id FROM outbox WHERE kind = $1 AND due_at <= $2
       ORDER BY due_at, sequence LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
     ), claimed AS (
       UPDATE outbox SET due_at = $3, attempt_count = attempt_count + 1
       FROM due WHERE outbox.id = due.id RETURNING outbox.*
     )
     SELECT id, payload, attempt_count AS "attemptCount" FROM claimed ORDER BY sequence`,
    [kind, now, addMinutes(now, LEASE_MINUTES)],
  );
}

async function deliverMessage(
  context: Context,
  handler: OutboxHandler,
  message: OutboxMessage,
): Promise<void> {
  const {database, clock, logger} = context;
  const {id, payload, attemptCount} = message;
  try {
    await pTimeout(handler.deliver(context, payload, id), {
      milliseconds: DELIVERY_TIMEOUT_MS,
    });
  } catch (error) {
    logger.warn(
      {error, kind: handler.kind, messageId: id, attemptCount},
      'outbox delivery failed',
    );
    await database.query('UPDATE outbox SET due_at = $2 WHERE id = $1', [
      id,
      getRetryTime(clock.now(), attemptCount),
    ]);
    return;
  }
  await database.query('DELETE FROM outbox WHERE id = $1', [id]);
}

/** Delivers one batch of due messages and returns its size. */
export async function deliverDueMessages(
  context: Context,
  handler: OutboxHandler,
): Promise<number> {
  const messages = await claimMessages(context, handler.kind);
  await Promise.all(
    messages.map(message => deliverMessage(context, handler, message)),
  );
  return messages.length;
}
