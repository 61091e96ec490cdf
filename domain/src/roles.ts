import {z} from 'zod';

export const PROVIDER_ROLES = [
  'doctor',
  'nutritionist',
  'lab',
  'care_assistant',
  'pharmacy',
] as const;
export type ProviderRole = (typeof PROVIDER_ROLES)[number];

export const ROLES = ['patient', ...PROVIDER_ROLES] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;
