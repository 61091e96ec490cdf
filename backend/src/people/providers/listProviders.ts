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

export function listProviders(database: Queryable): Promise<ProviderSummary[]> {
  return database.query<ProviderSummary>(
    `${SELECT_PROVIDERS} ORDER BY providers.kind, users.name`,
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
