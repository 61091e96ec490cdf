import type {
  accountRoutes,
  NoticePreferences,
} from '@kushalam/domain/contract/account';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export function getNoticePreferences(
  {database}: Context,
  {user}: RouteRequest<typeof accountRoutes.getNoticePreferences>,
): Promise<NoticePreferences> {
  return database.queryOne(
    'SELECT muted_categories AS "mutedCategories" FROM users WHERE id = $1',
    [user.id],
  );
}

export function saveNoticePreferences(
  {database}: Context,
  {user, body}: RouteRequest<typeof accountRoutes.saveNoticePreferences>,
): Promise<NoticePreferences> {
  return database.queryOne(
    `UPDATE users SET muted_categories = $2 WHERE id = $1
     RETURNING muted_categories AS "mutedCategories"`,
    [user.id, body.mutedCategories],
  );
}
