import type {authRoutes} from '@kushalam/domain/contract/auth';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {deleteSession, deleteUserSessions} from './sessions';
import {readRefreshToken} from './tokens';

export async function signOut(
  {database, settings}: Context,
  {body}: RouteRequest<typeof authRoutes.signOut>,
): Promise<void> {
  const {sessionId} = readRefreshToken(
    settings.TOKEN_SECRET,
    body.refreshToken,
  );
  await deleteSession(database, sessionId);
}

export function signOutEverywhere(
  {database}: Context,
  {user}: RouteRequest<typeof authRoutes.signOutEverywhere>,
): Promise<void> {
  return deleteUserSessions(database, user.id);
}
