import {z} from 'zod';
import {parseDialableNumber} from '../emergency/parseDialableNumber';
import {relationSchema} from './family';
import {
  createTextSchema,
  genderSchema,
  idParamsSchema,
  idSchema,
  personNameSchema,
  plainDateSchema,
} from './fields';
import {defineRoute} from './route';

export const MAX_CONTACT_COUNT = 3;

export const BLOOD_GROUPS = [
  'A+',
  'A-',
  'B+',
  'B-',
  'AB+',
  'AB-',
  'O+',
  'O-',
] as const;

// Common conditions and allergies are codes, so that the card can show them in any language.
export const CONDITIONS = [
  'diabetes',
  'high_blood_pressure',
  'heart_disease',
  'asthma',
  'kidney_disease',
  'epilepsy',
  'past_stroke',
  'blood_thinners',
  'pregnant',
] as const;
export const ALLERGIES = [
  'none_known',
  'penicillin',
  'sulfa',
  'aspirin',
  'peanuts',
  'seafood',
  'insect_stings',
] as const;

/** Accepts an empty string. */
const dialableNumberSchema = createTextSchema(40)
  .refine(
    input => input === '' || parseDialableNumber(input) !== null,
    'invalid_dialable_number',
  )
  .overwrite(input => parseDialableNumber(input) ?? input);

const contactSchema = z.object({
  name: personNameSchema,
  phone: dialableNumberSchema.min(1, 'required'),
});

const editableFieldsSchema = z.object({
  address: createTextSchema(340),
  landmark: createTextSchema(120),
  bloodGroup: z.enum(BLOOD_GROUPS).nullable(),
  conditions: z
    .array(z.enum(CONDITIONS))
    .overwrite(codes => [...new Set(codes)]),
  otherConditions: createTextSchema(200),
  allergies: z.array(z.enum(ALLERGIES)).overwrite(codes => [...new Set(codes)]),
  otherAllergies: createTextSchema(200),
  /** People who live near the patient. */
  contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT, 'too_long'),
  hospitalName: createTextSchema(80),
  hospitalPhone: dialableNumberSchema,
  /** Relative to this account: the only field that the patient's managers do not share. */
  livesElsewhere: z.boolean(),
  /** Counts the saves. A save sends the version that it edited. */
  version: z.int32().nonnegative(),
});

export const emergencyCardInputSchema = editableFieldsSchema
  .refine(
    ({allergies, otherAllergies}) =>
      !allergies.includes('none_known') ||
      (allergies.length === 1 && otherAllergies === ''),
    {path: ['otherAllergies'], error: 'contradictory_allergies'},
  )
  .refine(
    ({hospitalName, hospitalPhone}) =>
      hospitalName !== '' || hospitalPhone === '',
    {path: ['hospitalName'], error: 'required'},
  )
  .refine(
    ({hospitalName, hospitalPhone}) =>
      hospitalPhone !== '' || hospitalName === '',
    {path: ['hospitalPhone'], error: 'required'},
  );
export type EmergencyCardInput = z.infer<typeof emergencyCardInputSchema>;

export const emergencyCardSchema = editableFieldsSchema.extend({
  memberId: idSchema,
  relation: relationSchema,
  name: z.string(),
  dob: plainDateSchema,
  gender: genderSchema.nullable(),
  phone: z.string().nullable(),
});
export type EmergencyCard = z.infer<typeof emergencyCardSchema>;

export const emergencyRoutes = {
  listEmergencyCards: defineRoute({
    method: 'GET',
    path: '/emergency-cards',
    summary:
      'List the emergency card of every consented member, filled in or not',
    access: ['patient'],
    response: z.object({items: z.array(emergencyCardSchema)}),
  }),
  saveEmergencyCard: defineRoute({
    method: 'PUT',
    path: '/members/:id/emergency-card',
    summary: "Replace a member's emergency card",
    access: ['patient'],
    idempotent: true,
    params: idParamsSchema,
    body: emergencyCardInputSchema,
    response: emergencyCardSchema,
  }),
};
