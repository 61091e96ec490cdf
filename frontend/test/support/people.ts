import type {User} from '@kushalam/domain/contract/auth';
import type {Member} from '@kushalam/domain/contract/family';

export const ASHA: User = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+919848022338',
  name: 'Asha',
  dob: '1988-04-12',
  gender: 'female',
  language: 'en',
  role: 'patient',
  verification: null,
  deletionDueAt: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const LAB: User = {
  ...ASHA,
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Sunrise Diagnostics',
  role: 'lab',
  verification: 'verified',
};

export const SELF: Member = {
  id: '00000000-0000-4000-8000-000000000011',
  ownerId: ASHA.id,
  linkedUserId: ASHA.id,
  name: 'Asha',
  dob: '1988-04-12',
  gender: 'female',
  language: 'en',
  relation: 'self',
  phone: ASHA.phone,
  consent: 'not_required',
  consentMethod: null,
  abhaNumber: null,
  abhaAddress: null,
};

export const FATHER: Member = {
  ...SELF,
  id: '00000000-0000-4000-8000-000000000012',
  linkedUserId: null,
  name: 'Ramarao',
  dob: '1954-06-01',
  gender: 'male',
  language: 'te',
  relation: 'father',
  phone: '+919848022339',
  consent: 'granted',
  consentMethod: 'code',
};

export const DAUGHTER: Member = {
  ...SELF,
  id: '00000000-0000-4000-8000-000000000013',
  linkedUserId: null,
  name: 'Meera',
  dob: '2020-09-15',
  relation: 'daughter',
  phone: null,
};

/** Returns an unsigned JWT. The app reads only its expiry. */
export function createToken(expiresAt = '2100-01-01T00:00:00Z') {
  const payload = JSON.stringify({exp: Date.parse(expiresAt) / 1000});
  return `header.${btoa(payload)}.signature`;
}
