import type {Queryable} from '../../platform/database';
import type {AuthenticatedUser} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

/** Returns the user of each session, in order, or undefined where the session has ended. */
export async function findSessionUsers(
  database: Queryable,
  sessionIds: readonly string[],
): Promise<(AuthenticatedUser | undefined)[]> {
  const users = await database.query<AuthenticatedUser>(
    `SELECT users.id, sessions.id AS "sessionId", users.role,
            CASE WHEN users.role = 'patient' THEN users.name IS NOT NULL AND users.deletion_due_at IS NULL
                 ELSE (SELECT verification = 'verified' FROM providers WHERE user_id = users.id)
            END AS "isActive"
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ANY ($1)`,
    [sessionIds],
  );
  const userBySessionId = new Map(users.map(user => [user.sessionId, user]));
  return sessionIds.map(sessionId => userBySessionId.get(sessionId));
}

export function requireSessionUser(
  user: AuthenticatedUser | undefined,
): AuthenticatedUser {
  if (!user) {
    throw new ProblemError('unauthenticated');
  }
  return user;
}

/** Throws the `unauthenticated` problem if the session has ended. */
export async function getSessionUser(
  database: Queryable,
  sessionId: string,
): Promise<AuthenticatedUser> {
  const [user] = await findSessionUsers(database, [sessionId]);
  return requireSessionUser(user);
}
