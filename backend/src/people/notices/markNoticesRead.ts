import type {noticeRoutes} from '@kushalam/domain/contract/notices';
import type {Context} from '../../platform/context';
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

export async function markAllNoticesRead(
  {database, clock}: Context,
  {user}: RouteRequest<typeof noticeRoutes.markAllNoticesRead>,
): Promise<void> {
  await database.query(
    'UPDATE notices SET read_at = $2 WHERE user_id = $1 AND read_at IS NULL',
    [user.id, clock.now()],
  );
}
