import DataLoader from 'dataloader';
import type {Context} from '../../platform/context';
import type {Authenticator} from '../../platform/http/endpoint';
import {findSessionUsers, requireSessionUser} from './getSessionUser';
import {createAccessTokenReader} from './tokens';

/**
 * Reads the session on every request, so that sign-out and lost verification apply at once.
 * Requests that arrive in one turn of the event loop share a query. Nothing is cached.
 */
export function createAuthenticator({
  database,
  settings,
  clock,
}: Context): Authenticator {
  const readSessionId = createAccessTokenReader(settings.TOKEN_SECRET);
  const sessionUsers = new DataLoader(
    (sessionIds: readonly string[]) => findSessionUsers(database, sessionIds),
    {cache: false, batchScheduleFn: setImmediate},
  );
  return async token =>
    requireSessionUser(
      await sessionUsers.load(readSessionId(token, clock.now())),
    );
}
