import type {authRoutes, User} from '@kushalam/domain/contract/auth';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {publishEvent} from '../../platform/live/publishEvent';
import {getUser} from './getUser';
import {setUserLanguage} from './setUserLanguage';

export function updateCurrentUser(
  {database}: Context,
  {user, body}: RouteRequest<typeof authRoutes.updateCurrentUser>,
): Promise<User> {
  return database.runTransaction(async transaction => {
    await setUserLanguage(transaction, user.id, body.language);
    await publishEvent(
      transaction,
      'account.changed',
      {},
      {userIds: [user.id]},
    );
    return getUser(transaction, user.id);
  });
}
