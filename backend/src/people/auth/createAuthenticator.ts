import type {Context} from '../../platform/context';
import type {
  AuthenticatedUser,
  Authenticator,
} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {createAccessTokenReader} from './tokens';

/** Reads the session on every request, so that sign-out and lost verification apply at once. */
export function createAuthenticator({
  database,
  settings,
  clock,
}: Context): Authenticator {
  const readSessionId = createAccessTokenReader(settings.TOKEN_SECRET);
  return async token => {
    const user = await database.queryOptional<AuthenticatedUser>(
      `SELECT users.id, sessions.id AS "sessionId", users.role,
              CASE WHEN users.role = 'patient' THEN users.name IS NOT NULL AND users.deletion_due_at IS NULL
                   ELSE (SELECT verification = 'verified' FROM providers WHERE user_id = users.id)
              END AS "isActive"
       FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1`,
      [readSessionId(token, clock.now())],
    );
    if (!user) {
      throw new ProblemError('unauthenticated');
    }
    return user;
  };
}
