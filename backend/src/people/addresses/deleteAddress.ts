import type {addressRoutes} from '@kushalam/domain/contract/addresses';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

export async function deleteAddress(
  {database}: Context,
  {user, params}: RouteRequest<typeof addressRoutes.deleteAddress>,
): Promise<void> {
  requireFound(
    await database.queryOptional(
      'DELETE FROM addresses WHERE owner_id = $1 AND id = $2 RETURNING id',
      [user.id, params.id],
    ),
  );
}
