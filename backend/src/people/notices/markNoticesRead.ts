import type {
  NoticeFilter,
  noticeRoutes,
} from '@kushalam/domain/contract/notices';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

export async function markNoticeRead(
  {database, clock}: Context,
  {user, params}: RouteRequest<typeof noticeRoutes.markNoticeRead>,
): Promise<void> {
  requireFound(
    await database.queryOptional(
      `UPDATE notices SET read_at = coalesce(read_at, $3)
       WHERE id = (SELECT id FROM visible_notices WHERE id = $1 AND user_id = $2) RETURNING id`,
      [params.id, user.id, clock.now()],
    ),
  );
}

export async function markUserNoticesRead(
  database: Queryable,
  userId: string,
  readAt: Date,
  {targetType, targetId}: NoticeFilter,
): Promise<void> {
  // JSON omits an undefined field, and every target contains the empty object.
  await database.query(
    'UPDATE notices SET read_at = $2 WHERE user_id = $1 AND read_at IS NULL AND target @> $3',
    [userId, readAt, JSON.stringify({type: targetType, id: targetId})],
  );
}

export function markAllNoticesRead(
  {database, clock}: Context,
  {user, query}: RouteRequest<typeof noticeRoutes.markAllNoticesRead>,
): Promise<void> {
  return markUserNoticesRead(database, user.id, clock.now(), query);
}
