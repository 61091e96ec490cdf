import type {RouteAccess} from '@kushalam/domain/contract/route';
import type {Role} from '@kushalam/domain/roles';
import type {Request} from 'express';
import {ProblemError} from '../problemError';
import type {AuthenticatedUser, Authenticator} from './endpoint';

export function assertRoleAccess(
  user: AuthenticatedUser,
  roles: readonly Role[],
): void {
  if (!roles.includes(user.role)) {
    throw new ProblemError('forbidden');
  }
  if (!user.isActive) {
    throw new ProblemError(
      user.role === 'patient' ? 'profile_required' : 'provider_not_verified',
    );
  }
}

export async function authorizeRequest(
  request: Request,
  access: RouteAccess,
  authenticate: Authenticator,
): Promise<AuthenticatedUser | undefined> {
  if (access === 'public') {
    return undefined;
  }
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new ProblemError('unauthenticated');
  }
  const user = await authenticate(token);
  if (access !== 'session') {
    assertRoleAccess(user, access);
  }
  return user;
}
