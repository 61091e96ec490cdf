import type {chatRoutes, ThreadSummary} from '@kushalam/domain/contract/chat';
import {idSchema} from '@kushalam/domain/contract/fields';
import type {Page} from '@kushalam/domain/contract/page';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';
import {
  MESSAGE_JSON,
  THREAD_COLUMNS,
  toThreadView,
  type ThreadRow,
} from './chatColumns';

const cursorSchema = z.tuple([z.iso.datetime().startsWith('2'), idSchema]);
const FIRST_PAGE_CURSOR = ['infinity', null];

export async function listThreads(
  {database}: Context,
  {user, query}: RouteRequest<typeof chatRoutes.listThreads>,
): Promise<Page<ThreadSummary>> {
  const cursor = decodeCursor(query.cursor, cursorSchema) ?? FIRST_PAGE_CURSOR;
  const rows = await database.query<ThreadRow<ThreadSummary>>(
    `SELECT ${THREAD_COLUMNS}, ${MESSAGE_JSON} AS "lastMessage"
     FROM chat_inboxes inbox
     JOIN booking_participants participant
       ON participant.booking_id = inbox.thread_id AND participant.user_id = $1
     JOIN bookings ON bookings.id = inbox.thread_id
     JOIN messages message ON message.thread_id = inbox.thread_id AND message.sequence = inbox.last_sequence
     WHERE inbox.user_id = $1 AND (inbox.last_message_at, inbox.thread_id) < ($3, $4)
     ORDER BY inbox.last_message_at DESC, inbox.thread_id DESC LIMIT $2`,
    [user.id, query.limit + 1, ...cursor],
  );
  return createPage(rows.map(toThreadView), query.limit, thread => [
    thread.lastMessage.sentAt,
    thread.id,
  ]);
}
