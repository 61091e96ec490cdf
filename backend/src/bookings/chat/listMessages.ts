import type {
  ChatMessage,
  chatRoutes,
  MessagePage,
} from '@kushalam/domain/contract/chat';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {MESSAGE_JSON} from './chatColumns';

const MAX_SEQUENCE = 2 ** 31 - 1;

export async function listMessages(
  {database}: Context,
  {user, params, query}: RouteRequest<typeof chatRoutes.listMessages>,
): Promise<MessagePage> {
  const {after, before = MAX_SEQUENCE, limit} = query;
  const {messages} = requireFound(
    await database.queryOptional<{messages: ChatMessage[]}>(
      `SELECT to_json(ARRAY(
         SELECT ${MESSAGE_JSON} FROM visible_messages message
         WHERE thread_id = $2 AND user_id = $1 AND sequence > $3 AND sequence < $4
         ORDER BY sequence ${after === undefined ? 'DESC' : 'ASC'} LIMIT $5
       )) AS messages
       FROM booking_participants WHERE booking_id = $2 AND user_id = $1`,
      [user.id, params.id, after ?? 0, before, limit + 1],
    ),
  );
  return {
    items: messages
      .slice(0, limit)
      .sort((first, second) => first.sequence - second.sequence),
    hasMore: messages.length > limit,
  };
}
