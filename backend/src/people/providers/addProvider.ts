import {
  createTextSchema,
  personNameSchema,
  phoneSchema,
} from '@kushalam/domain/contract/fields';
import type {Specialty} from '@kushalam/domain/contract/providers';
import {languageSchema} from '@kushalam/domain/language';
import {PROVIDER_ROLES, type ProviderRole} from '@kushalam/domain/roles';
import {z} from 'zod';
import type {Transaction} from '../../platform/database';
import {createFieldProblem} from '../../platform/problemError';

const DEFAULT_SPECIALTIES: Partial<Record<ProviderRole, Specialty>> = {
  doctor: 'general_medicine',
  nutritionist: 'nutrition',
};

export const newProviderSchema = z.object({
  phone: phoneSchema,
  name: personNameSchema,
  kind: z.enum(PROVIDER_ROLES),
  city: createTextSchema(80).min(1, 'required'),
  qualifications: createTextSchema(200).default(''),
  registrationNo: createTextSchema(60).default(''),
  /** The first is the language of the provider's app and SMS. */
  languages: z.array(languageSchema).min(1).default(['en']),
});

/** Adds a provider with verification `pending` and returns its user id. */
export async function addProvider(
  transaction: Transaction,
  provider: z.output<typeof newProviderSchema>,
): Promise<string> {
  // A provider who tried to sign in before being added has an account without a profile.
  const user = await transaction.queryOptional<{id: string}>(
    `INSERT INTO users (phone, name, language, role, created_at, last_active_at)
     VALUES ($1, $2, $3, $4, $5, $5)
     ON CONFLICT (phone) DO UPDATE SET name = $2, role = $4 WHERE users.name IS NULL
     RETURNING id`,
    [
      provider.phone,
      provider.name,
      provider.languages[0],
      provider.kind,
      transaction.now,
    ],
  );
  if (!user) {
    throw createFieldProblem('phone', 'phone_in_use');
  }
  await transaction.query(
    `INSERT INTO providers (user_id, kind, city, qualifications, registration_no, languages, verification)
     VALUES ($1, $2, $3, $4, $5, $6, 'pending')`,
    [
      user.id,
      provider.kind,
      provider.city,
      provider.qualifications,
      provider.registrationNo,
      provider.languages,
    ],
  );
  const specialty = DEFAULT_SPECIALTIES[provider.kind];
  if (specialty) {
    await transaction.query(
      'INSERT INTO consultants (provider_id, specialty) VALUES ($1, $2)',
      [user.id, specialty],
    );
  }
  return user.id;
}
