import type {ProviderRole} from '@kushalam/domain/roles';
import type {Queryable, Transaction} from '../../platform/database';
import {ProblemError, requireFound} from '../../platform/problemError';

export interface VisitProviders {
  /** Verified providers who serve the address and have not been replaced. */
  servingIds: string[];
  /** Those of `servingIds` who have not declined or dropped this window. */
  offeredIds: string[];
}

export async function isAreaCovered(
  database: Queryable,
  providerKind: ProviderRole,
  pinCode: string,
): Promise<boolean> {
  const providers = await database.query(
    'SELECT FROM list_serving_providers($1, $2) LIMIT 1',
    [providerKind, pinCode],
  );
  return providers.length > 0;
}

export async function getVisitProviders(
  database: Queryable,
  bookingId: string,
): Promise<VisitProviders> {
  const {servingIds, declinedIds} = requireFound(
    await database.queryOptional<{servingIds: string[]; declinedIds: string[]}>(
      `SELECT declined_provider_ids AS "declinedIds",
              ARRAY(SELECT provider_id FROM list_serving_providers(provider_kind, pin_code)
                    WHERE provider_id <> ALL (replaced_provider_ids)) AS "servingIds"
       FROM visits WHERE id = $1`,
      [bookingId],
    ),
  );
  return {
    servingIds,
    offeredIds: servingIds.filter(id => !declinedIds.includes(id)),
  };
}

/** Stops offering this window to the provider. Returns whether anybody else can be offered it. */
export async function recordDecline(
  transaction: Transaction,
  bookingId: string,
  providerId: string,
): Promise<boolean> {
  await transaction.query(
    'UPDATE visits SET declined_provider_ids = declined_provider_ids || $2::uuid WHERE id = $1',
    [bookingId, providerId],
  );
  const {offeredIds} = await getVisitProviders(transaction, bookingId);
  return offeredIds.length > 0;
}

/** Stops offering the booking to the provider, and offers it again to those who declined. */
export async function replaceProvider(
  transaction: Transaction,
  bookingId: string,
  providerId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE visits
     SET replaced_provider_ids = replaced_provider_ids || $2::uuid, declined_provider_ids = '{}'
     WHERE id = $1`,
    [bookingId, providerId],
  );
  const {servingIds} = await getVisitProviders(transaction, bookingId);
  if (servingIds.length === 0) {
    throw new ProblemError('no_other_provider');
  }
}

export async function assertVisitCovered(
  database: Queryable,
  booking: {id: string},
): Promise<void> {
  const {servingIds} = await getVisitProviders(database, booking.id);
  if (servingIds.length === 0) {
    throw new ProblemError('area_not_covered');
  }
}
