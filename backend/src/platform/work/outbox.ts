import {addMinutes} from '@kushalam/domain/time';
import DataLoader from 'dataloader';
import pTimeout from 'p-timeout';
import type {Context} from '../context';
import type {Transaction} from '../database';
import {getRetryTime} from './backoff';

/** Per kind and process. */
const MAX_CONCURRENT_DELIVERIES = 20;
const DELIVERY_TIMEOUT_MS = 20_000;
/** A claimed message becomes due again after this long, in case its process died. */
const LEASE_MINUTES = 1;

export interface OutboxHandler<Payload = unknown> {
  kind: string;
  /** Runs outside any transaction, at least once. `messageId` is the same on every attempt. */
  deliver(context: Context, payload: Payload, messageId: string): Promise<void>;
}

export interface OutboxDispatcher {
  /** Starts as many due messages as there is capacity for, without waiting for them. Returns their count. */
  startDeliveries(): Promise<number>;
  waitForDeliveries(): Promise<void>;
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
  await transaction.deferStatement(
    `INSERT INTO outbox (kind, payload, due_at, created_at)
     SELECT $1, payload, $3, $4 FROM jsonb_array_elements($2) AS payload`,
    [handler.kind, JSON.stringify(payloads), dueAt, transaction.now],
  );
}

function claimMessages(
  {database, clock}: Context,
  kind: string,
  limit: number,
): Promise<OutboxMessage[]> {
  const now = clock.now();
  return database.query<OutboxMessage>(
    `WITH due AS (
       SELECT id FROM outbox WHERE kind = $1 AND due_at <= $2
       ORDER BY due_at, sequence LIMIT $4 FOR UPDATE SKIP LOCKED
     ), claimed AS (
       UPDATE outbox SET due_at = $3, attempt_count = attempt_count + 1
       FROM due WHERE outbox.id = due.id RETURNING outbox.*
     )
     SELECT id, payload, attempt_count AS "attemptCount" FROM claimed ORDER BY sequence`,
    [kind, now, addMinutes(now, LEASE_MINUTES), limit],
  );
}

/** Deliveries that end in one turn of the event loop share a statement and a commit. */
function createMessageDeleter({
  database,
}: Context): (messageId: string) => Promise<unknown> {
  const loader = new DataLoader(
    async (messageIds: readonly string[]) => {
      await database.query('DELETE FROM outbox WHERE id = ANY ($1)', [
        messageIds,
      ]);
      return messageIds;
    },
    {cache: false, batchScheduleFn: setImmediate},
  );
  return messageId => loader.load(messageId);
}

/** Returns whether the message was delivered. If not, its retry is scheduled. */
async function deliverMessage(
  context: Context,
  handler: OutboxHandler,
  message: OutboxMessage,
): Promise<boolean> {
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
    return false;
  }
  return true;
}

/** Each delivery frees its capacity when it ends, so one that hangs delays no other. */
export function createOutboxDispatcher(
  context: Context,
  handler: OutboxHandler,
): OutboxDispatcher {
  const deleteMessage = createMessageDeleter(context);
  const activeDeliveries = new Set<Promise<void>>();

  function startDelivery(message: OutboxMessage): void {
    const delivery = deliverMessage(context, handler, message)
      .then(async isDelivered => {
        if (isDelivered) {
          await deleteMessage(message.id);
        }
      })
      // The message is retried when its lease ends.
      .catch((error: unknown) =>
        context.logger.error(
          {error, messageId: message.id},
          'outbox update failed',
        ),
      )
      .finally(() => activeDeliveries.delete(delivery));
    activeDeliveries.add(delivery);
  }

  return {
    async startDeliveries() {
      while (activeDeliveries.size >= MAX_CONCURRENT_DELIVERIES) {
        await Promise.race(activeDeliveries);
      }
      const messages = await claimMessages(
        context,
        handler.kind,
        MAX_CONCURRENT_DELIVERIES - activeDeliveries.size,
      );
      messages.forEach(startDelivery);
      return messages.length;
    },
    async waitForDeliveries() {
      await Promise.all(activeDeliveries);
    },
  };
}
