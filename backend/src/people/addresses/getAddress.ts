import type {Address} from '@kushalam/domain/contract/addresses';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/problemError';

export const ADDRESS_COLUMNS =
  'id, line, locality, city, pin_code AS "pinCode", landmark';

export async function getAddress(
  database: Queryable,
  ownerId: string,
  addressId: string,
): Promise<Address> {
  return requireFound(
    await database.queryOptional<Address>(
      `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE owner_id = $1 AND id = $2`,
      [ownerId, addressId],
    ),
  );
}
