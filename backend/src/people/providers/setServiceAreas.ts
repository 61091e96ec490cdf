import type {Transaction} from '../../platform/database';

/** Replaces the provider's PIN code prefixes. The empty prefix matches every PIN code. */
export async function setServiceAreas(
  transaction: Transaction,
  providerId: string,
  pinPrefixes: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM provider_service_areas WHERE provider_id = $1',
    [providerId],
  );
  await transaction.query(
    `INSERT INTO provider_service_areas (provider_id, pin_prefix)
     SELECT DISTINCT $1::uuid, unnest($2::text[])`,
    [providerId, pinPrefixes],
  );
}
