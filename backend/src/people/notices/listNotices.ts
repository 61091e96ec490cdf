import type {
  Notice,
  noticeRoutes,
  NoticeTarget,
} from '@kushalam/domain/contract/notices';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';

/** Counting stops here, so that the cost does not grow with a neglected inbox. */
const MAX_UNREAD_COUNT = 100;

const sequenceSchema = z.int();

export async function listNotices(
  {database}: Context,
  {user, query}: RouteRequest<typeof noticeRoutes.listNotices>,
): Promise<RouteOutput<typeof noticeRoutes.listNotices>> {
  const beforeSequence =
    decodeCursor(query.cursor, sequenceSchema) ?? Number.MAX_SAFE_INTEGER;
  const rows = await database.query<Notice & {sequence: number}>(
    `SELECT id, sequence, kind, member_id AS "memberId", title, body, target,
            created_at AS "createdAt", read_at AS "readAt"
     FROM visible_notices WHERE user_id = $1 AND sequence < $2
     ORDER BY sequence DESC LIMIT $3`,
    [user.id, beforeSequence, query.limit + 1],
  );
  const {unreadCount, unreadTargets} = await database.queryOne<{
    unreadCount: number;
    unreadTargets: NoticeTarget[];
  }>(
    `SELECT count(*) AS "unreadCount", coalesce(jsonb_agg(DISTINCT target), '[]') AS "unreadTargets" FROM (
       SELECT target FROM visible_notices WHERE user_id = $1 AND read_at IS NULL
       ORDER BY sequence DESC LIMIT ${MAX_UNREAD_COUNT}
     ) unread`,
    [user.id],
  );
  const {items, nextCursor} = createPage(
    rows,
    query.limit,
    row => row.sequence,
  );
  return {
    items: items.map(({sequence, ...notice}) => notice),
    nextCursor,
    unreadCount,
    unreadTargets,
  };
}
