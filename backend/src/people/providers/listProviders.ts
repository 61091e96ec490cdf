import type {Verification} from '@kushalam/domain/contract/auth';
import type {Specialty} from '@kushalam/domain/contract/providers';
import type {ProviderRole} from '@kushalam/domain/roles';
import type {Queryable} from '../../platform/database';

export interface ProviderSummary {
  id: string;
  phone: string;
  name: string;
  kind: ProviderRole;
  city: string;
  verification: Verification;
  pinPrefixes: string[];
  /** Null unless the provider is a doctor or nutritionist. */
  specialty: Specialty | null;
  feePaise: number | null;
}

const SELECT_PROVIDERS = `
  SELECT users.id, users.phone, users.name, providers.kind, providers.city, providers.verification,
         specialty, fee_paise AS "feePaise",
         ARRAY(SELECT pin_prefix FROM provider_service_areas
               WHERE provider_id = users.id ORDER BY pin_prefix) AS "pinPrefixes"
  FROM providers JOIN users ON users.id = providers.user_id
  LEFT JOIN consultants ON consultants.provider_id = providers.user_id`;

export const PROVIDER_PAGE_SIZE = 100;

/** `pageNumber` starts at 1. */
export function listProviders(
  database: Queryable,
  pageNumber: number,
): Promise<ProviderSummary[]> {
  return database.query<ProviderSummary>(
    `${SELECT_PROVIDERS}
     WHERE providers.user_id = ANY (ARRAY(
       SELECT id FROM users WHERE role <> 'patient' AND phone IS NOT NULL
       ORDER BY role, name, id LIMIT ${PROVIDER_PAGE_SIZE} OFFSET $1))
     ORDER BY users.role, users.name, users.id`,
    [(pageNumber - 1) * PROVIDER_PAGE_SIZE],
  );
}

export function findProviderByPhone(
  database: Queryable,
  phone: string,
): Promise<ProviderSummary | undefined> {
  return database.queryOptional<ProviderSummary>(
    `${SELECT_PROVIDERS} WHERE users.phone = $1`,
    [phone],
  );
}
