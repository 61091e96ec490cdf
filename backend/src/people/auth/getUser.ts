import type {authRoutes, User} from '@kushalam/domain/contract/auth';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';

export function getUser(database: Queryable, userId: string): Promise<User> {
  return database.queryOne<User>(
    `SELECT users.id, users.phone, users.name, patients.dob, patients.gender, users.language,
            users.role, providers.verification, users.created_at AS "createdAt",
            users.deletion_due_at AS "deletionDueAt", members.id AS "memberId"
     FROM users
     LEFT JOIN patients ON patients.user_id = users.id
     LEFT JOIN providers ON providers.user_id = users.id
     LEFT JOIN members ON members.owner_id = users.id AND members.relation = 'self'
     WHERE users.id = $1`,
    [userId],
  );
}

export function getCurrentUser(
  {database}: Context,
  {user}: RouteRequest<typeof authRoutes.getCurrentUser>,
): Promise<User> {
  return getUser(database, user.id);
}
