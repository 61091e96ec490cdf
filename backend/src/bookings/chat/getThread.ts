import type {chatRoutes, Thread} from '@kushalam/domain/contract/chat';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {THREAD_COLUMNS, toThreadView, type ThreadRow} from './chatColumns';

export async function getThread(
  {database}: Context,
  {user, params}: RouteRequest<typeof chatRoutes.getThread>,
): Promise<Thread> {
  const thread = await database.queryOptional<ThreadRow<Thread>>(
    `SELECT ${THREAD_COLUMNS}, everyone.*
     FROM bookings
     JOIN booking_participants participant ON participant.booking_id = bookings.id
     LEFT JOIN chat_inboxes inbox ON inbox.thread_id = $2 AND inbox.user_id = $1
     CROSS JOIN (
       SELECT array_agg(id ORDER BY name, id) AS "participantIds",
              array_agg(name ORDER BY name, id) AS "participantNames"
       FROM booking_participants JOIN users ON users.id = user_id WHERE booking_id = $2
     ) everyone
     WHERE bookings.id = $2 AND participant.user_id = $1`,
    [user.id, params.id],
  );
  return toThreadView(requireFound(thread));
}
