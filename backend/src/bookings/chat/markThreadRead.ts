import type {chatRoutes} from '@kushalam/domain/contract/chat';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireParticipant} from './participants';
import {unreadMessagesNotice} from './notifyUnread';

export async function markThreadRead(
  {database, clock}: Context,
  {user, params, body}: RouteRequest<typeof chatRoutes.markThreadRead>,
): Promise<void> {
  await requireParticipant(database, user.id, params.id);
  // A manager who got consent after the last message has no inbox row yet.
  await database.query(
    `WITH inbox AS (
       INSERT INTO chat_inboxes AS existing (thread_id, user_id, last_sequence, last_message_at, read_sequence)
       SELECT thread_id, user_id, sequence, sent_at, least(sequence, $3) FROM visible_messages
       WHERE thread_id = $2 AND user_id = $1 ORDER BY sequence DESC LIMIT 1
       ON CONFLICT (thread_id, user_id) DO UPDATE
       SET read_sequence = greatest(existing.read_sequence, excluded.read_sequence)
     )
     UPDATE notices SET read_at = $5
     WHERE user_id = $1 AND read_at IS NULL AND kind = $4 AND target ->> 'id' = $2::text`,
    [user.id, params.id, body.sequence, unreadMessagesNotice.name, clock.now()],
  );
}
