import type {Context} from '../../platform/context';
import type {Authenticator} from '../../platform/http/endpoint';
import {getSessionUser} from './getSessionUser';
import {createAccessTokenReader} from './tokens';

/** Reads the session on every request, so that sign-out and lost verification apply at once. */
export function createAuthenticator({
  database,
  settings,
  clock,
}: Context): Authenticator {
  const readSessionId = createAccessTokenReader(settings.TOKEN_SECRET);
  return async token =>
    getSessionUser(database, readSessionId(token, clock.now()));
}
