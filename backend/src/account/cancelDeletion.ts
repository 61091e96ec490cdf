import type {accountRoutes} from '@kushalam/domain/contract/account';
import type {User} from '@kushalam/domain/contract/auth';
import {getUser} from '../people/auth/getUser';
import type {Context} from '../platform/context';
import type {RouteRequest} from '../platform/http/endpoint';
import {publishEvent} from '../platform/live/publishEvent';
import {requireFound} from '../platform/problemError';
import {updateSeveredLinks} from './updateSeveredLinks';

export function cancelDeletion(
  {database}: Context,
  {user}: RouteRequest<typeof accountRoutes.cancelDeletion>,
): Promise<User> {
  return database.runTransaction(async transaction => {
    // A concurrent purge has cleared the phone.
    requireFound(
      await transaction.queryOptional(
        'UPDATE users SET deletion_due_at = NULL WHERE id = $1 AND phone IS NOT NULL RETURNING id',
        [user.id],
      ),
    );
    await updateSeveredLinks(transaction, user.id);
    await publishEvent(
      transaction,
      'account.changed',
      {},
      {userIds: [user.id]},
    );
    return getUser(transaction, user.id);
  });
}
