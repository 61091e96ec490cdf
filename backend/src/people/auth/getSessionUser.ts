import type {Database} from '../../platform/database';
import type {AuthenticatedUser} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

/** Throws the `unauthenticated` problem if the session has ended. */
export async function getSessionUser(
  database: Database,
  sessionId: string,
): Promise<AuthenticatedUser> {
  const [user] = await database.queryBatched<AuthenticatedUser>(
    `SELECT users.id, sessions.id AS "sessionId", users.role,
            CASE WHEN users.role = 'patient' THEN users.name IS NOT NULL AND users.deletion_due_at IS NULL
                 ELSE (SELECT verification = 'verified' FROM providers WHERE user_id = users.id)
            END AS "isActive"
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1::uuid`,
    [sessionId],
  );
  if (!user) {
    throw new ProblemError('unauthenticated');
  }
  return user;
}
