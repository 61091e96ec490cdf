import type {Address, addressRoutes} from '@kushalam/domain/contract/addresses';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ADDRESS_COLUMNS} from './getAddress';

export async function listAddresses(
  {database}: Context,
  {user}: RouteRequest<typeof addressRoutes.listAddresses>,
): Promise<{items: Address[]}> {
  const items = await database.query<Address>(
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE owner_id = $1 ORDER BY sequence DESC`,
    [user.id],
  );
  return {items};
}
