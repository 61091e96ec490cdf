import {
  MAX_ADDRESS_COUNT,
  type Address,
  type addressRoutes,
} from '@kushalam/domain/contract/addresses';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {ProblemError} from '../../platform/problemError';
import {getAddress} from './getAddress';

export async function addAddress(
  {database}: Context,
  {user, body, idempotencyKey}: RouteRequest<typeof addressRoutes.addAddress>,
): Promise<Address> {
  const addressId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const address = await transaction.queryOptional<{id: string}>(
        `INSERT INTO addresses (owner_id, line, locality, city, pin_code, landmark)
       SELECT $1, $2, $3, $4, $5, $6
       WHERE (SELECT count(*) FROM addresses WHERE owner_id = $1) < ${MAX_ADDRESS_COUNT}
       RETURNING id`,
        [
          user.id,
          body.line,
          body.locality,
          body.city,
          body.pinCode,
          body.landmark,
        ],
      );
      if (!address) {
        throw new ProblemError('address_limit_reached');
      }
      return address.id;
    },
  );
  return getAddress(database, user.id, addressId);
}
