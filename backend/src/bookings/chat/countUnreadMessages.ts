import type {chatRoutes} from '@kushalam/domain/contract/chat';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export function countUnreadMessages(
  {database}: Context,
  {user}: RouteRequest<typeof chatRoutes.countUnreadMessages>,
): Promise<{unreadCount: number}> {
  return database.queryOne(
    `SELECT coalesce(sum((
       SELECT count(*) FROM visible_messages
       WHERE thread_id = inbox.thread_id AND user_id = $1 AND sequence > inbox.read_sequence
     )), 0)::integer AS "unreadCount"
     FROM chat_inboxes inbox WHERE user_id = $1 AND read_sequence < last_sequence`,
    [user.id],
  );
}
