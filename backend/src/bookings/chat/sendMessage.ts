import {randomUUID} from 'node:crypto';
import {
  MAX_MESSAGES_PER_MINUTE,
  type ChatMessage,
  type chatRequests,
} from '@kushalam/domain/contract/chat';
import {getFileId} from '@kushalam/domain/contract/files';
import {addMinutes} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import type {SocketInput} from '../../platform/live/socketHandler';
import {ProblemError} from '../../platform/problemError';
import {consumeRateLimit} from '../../platform/rateLimit';
import {MESSAGE_JSON} from './chatColumns';
import {requireParticipant} from './participants';

/** Somebody who reads a message within this time gets no notice of it. */
const NOTICE_DELAY_MINUTES = 1;

type MessageInput = SocketInput<typeof chatRequests.sendMessage>;

/** Only an unused upload is accepted, so that a thread cannot give access to a record's file. */
async function claimUpload(
  transaction: Transaction,
  userId: string,
  fileId: string,
): Promise<void> {
  const file = await transaction.queryOptional(
    `UPDATE files SET expires_at = NULL
     WHERE id = $2 AND uploaded_by = $1 AND expires_at IS NOT NULL RETURNING id`,
    [userId, fileId],
  );
  if (!file) {
    throw new ProblemError('file_unavailable');
  }
}

/** The first unread message of a participant schedules one notice. The sender has read the thread. */
async function updateInboxes(
  transaction: Transaction,
  {threadId, sequence, senderId}: ChatMessage,
): Promise<void> {
  const {now} = transaction;
  await transaction.query(
    `INSERT INTO chat_inboxes AS inbox (thread_id, user_id, last_sequence, last_message_at, read_sequence, notify_at)
     SELECT booking_id, user_id, $2::integer, $4,
            CASE WHEN user_id = $3 THEN $2 ELSE 0 END, CASE WHEN user_id <> $3 THEN $5::timestamptz END
     FROM booking_participants WHERE booking_id = $1
     ON CONFLICT (thread_id, user_id) DO UPDATE SET
       last_sequence = excluded.last_sequence, last_message_at = excluded.last_message_at,
       read_sequence = greatest(inbox.read_sequence, excluded.read_sequence),
       notify_at = CASE WHEN inbox.read_sequence >= inbox.last_sequence THEN excluded.notify_at
                        WHEN inbox.read_sequence >= inbox.notified_sequence
                        THEN coalesce(inbox.notify_at, excluded.notify_at) END`,
    [threadId, sequence, senderId, now, addMinutes(now, NOTICE_DELAY_MINUTES)],
  );
}

async function storeMessage(
  transaction: Transaction,
  {user, payload}: MessageInput,
): Promise<ChatMessage> {
  const {id = randomUUID(), threadId, text, attachmentUrl} = payload;
  const fileId = attachmentUrl ? getFileId(attachmentUrl) : null;
  const values = [id, threadId, user.id, text || null, fileId];

  // The lock makes sequence order equal commit order, so `?after=` skips nothing.
  await transaction.query(
    'SELECT id FROM bookings WHERE id = $1 FOR NO KEY UPDATE',
    [threadId],
  );
  const {audience} = await requireParticipant(transaction, user.id, threadId);
  const repeated = await transaction.queryOptional<{message: ChatMessage}>(
    `SELECT ${MESSAGE_JSON} AS message FROM messages message
     WHERE id = $1 AND (thread_id, sender_id, text, file_id) IS NOT DISTINCT FROM ($2, $3, $4, $5)`,
    values,
  );
  if (repeated) {
    return repeated.message;
  }

  await consumeRateLimit(transaction, {
    key: `message:${user.id}`,
    limit: MAX_MESSAGES_PER_MINUTE,
    windowMinutes: 1,
  });
  if (fileId) {
    await claimUpload(transaction, user.id, fileId);
  }
  const inserted = await transaction.queryOptional<{message: ChatMessage}>(
    `INSERT INTO messages AS message (id, thread_id, sender_id, text, file_id, sent_at, provider_id, sequence)
     VALUES ($1, $2, $3, $4, $5, $6, (SELECT provider_id FROM bookings WHERE id = $2),
             (SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE thread_id = $2))
     ON CONFLICT (id) DO NOTHING RETURNING ${MESSAGE_JSON} AS message`,
    [...values, transaction.now],
  );
  if (!inserted) {
    throw new ProblemError('idempotency_key_reused');
  }
  const {message} = inserted;
  await updateInboxes(transaction, message);
  await publishEvent(
    transaction,
    'message.new',
    {threadId: message.threadId, sequence: message.sequence},
    audience,
  );
  return message;
}

export function sendMessage(
  {database}: Context,
  input: MessageInput,
): Promise<ChatMessage> {
  return database.runTransaction(transaction =>
    storeMessage(transaction, input),
  );
}
