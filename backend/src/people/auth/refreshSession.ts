import type {authRoutes, Tokens} from '@kushalam/domain/contract/auth';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {deleteSession, getSessionExpiry} from './sessions';
import {readRefreshToken, signTokens, type Session} from './tokens';

/**
 * A refresh token stays valid until its successor is used, so a retry after a lost response
 * gets the same successor. An older token indicates a stolen copy and ends the session.
 */
export async function refreshSession(
  {database, settings, clock}: Context,
  {body}: RouteRequest<typeof authRoutes.refreshSession>,
): Promise<Tokens> {
  const now = clock.now();
  const {sessionId, generation} = readRefreshToken(
    settings.TOKEN_SECRET,
    body.refreshToken,
  );
  const session = await database.queryOptional<Session>(
    `WITH session AS (
       UPDATE sessions SET refresh_generation = $2 + 1, expires_at = $4
       WHERE id = $1 AND refresh_generation IN ($2, $2 + 1) AND expires_at > $3 RETURNING *
     )
     UPDATE users SET last_active_at = $3 FROM session WHERE users.id = session.user_id
     RETURNING session.id, users.id AS "userId", session.refresh_generation AS generation`,
    [sessionId, generation, now, getSessionExpiry(now)],
  );
  if (!session) {
    await deleteSession(database, sessionId);
    throw new ProblemError('unauthenticated');
  }
  return signTokens(settings.TOKEN_SECRET, session, now);
}
