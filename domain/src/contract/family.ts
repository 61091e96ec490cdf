import {z} from 'zod';
import {languageSchema} from '../language';
import {
  genderSchema,
  idParamsSchema,
  idSchema,
  oneTimeCodeSchema,
  personNameSchema,
  phoneSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {defineRoute} from './route';

export const MAX_MEMBER_COUNT = 20;

/** What the member is to the account holder. */
export const FAMILY_RELATIONS = [
  'father',
  'mother',
  'spouse',
  'son',
  'daughter',
  'brother',
  'sister',
  'grandfather',
  'grandmother',
  'father_in_law',
  'mother_in_law',
  'other',
] as const;
export const relationSchema = z.enum(['self', ...FAMILY_RELATIONS]);
export type Relation = z.infer<typeof relationSchema>;

export const consentStateSchema = z.enum([
  'not_required',
  'pending',
  'granted',
  'revoked',
]);
export type ConsentState = z.infer<typeof consentStateSchema>;

export const consentMethodSchema = z.enum(['app', 'code', 'in_person']);
export type ConsentMethod = z.infer<typeof consentMethodSchema>;

export const memberSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** The member's own account. Null without consent. */
  linkedUserId: idSchema.nullable(),
  name: z.string(),
  dob: plainDateSchema,
  gender: genderSchema.nullable(),
  language: languageSchema,
  relation: relationSchema,
  phone: z.string().nullable(),
  /** A declined request is `revoked` with a null `consentMethod`. */
  consent: consentStateSchema,
  consentMethod: consentMethodSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export function hasConsent(member: Pick<Member, 'consent'>): boolean {
  return member.consent === 'not_required' || member.consent === 'granted';
}

export const newMemberSchema = z.object({
  name: personNameSchema,
  dob: plainDateSchema,
  relation: z.enum(FAMILY_RELATIONS, 'required'),
  phone: phoneSchema.nullish(),
  gender: genderSchema.nullish(),
  /** The language of the member's SMS. Defaults to the account holder's. */
  language: languageSchema.optional(),
});

/** A member link as seen by the person whose consent it needs. */
export const consentSchema = z.object({
  id: idSchema,
  state: z.enum(['pending', 'granted']),
  managerName: z.string(),
  managerPhone: z.string(),
  patientName: z.string(),
  /** True if the link is to the signed-in user's own patient, or names their date of birth. */
  isOwn: z.boolean(),
  updatedAt: timestampSchema,
});
export type Consent = z.infer<typeof consentSchema>;

export const familyRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/members',
    summary: 'List the family, the account holder first',
    access: ['patient'],
    response: z.object({items: z.array(memberSchema)}),
  }),
  addMember: defineRoute({
    method: 'POST',
    path: '/members',
    summary: 'Add a family member; an adult with a phone is asked for consent',
    access: ['patient'],
    idempotent: true,
    body: newMemberSchema,
    response: memberSchema,
    status: 201,
  }),
  requestConsent: defineRoute({
    method: 'POST',
    path: '/members/:id/consent/request',
    summary: 'Ask a pending or revoked member for consent again',
    access: ['patient'],
    idempotent: true,
    params: idParamsSchema,
    /** `phone` adds or corrects the number of a member who has never consented from one. */
    body: z.object({phone: phoneSchema.optional()}),
    response: memberSchema,
  }),
  submitConsentCode: defineRoute({
    method: 'POST',
    path: '/members/:id/consent/code',
    summary: 'Grant consent with the code that the member read out',
    access: ['patient'],
    params: idParamsSchema,
    body: z.object({code: oneTimeCodeSchema}),
    response: memberSchema,
  }),
  recordInPersonConsent: defineRoute({
    method: 'POST',
    path: '/members/:id/consent/in-person',
    summary:
      'Record that an adult without a phone agreed or withdrew in person',
    access: ['patient'],
    params: idParamsSchema,
    body: z.object({agreed: z.boolean()}),
    response: memberSchema,
  }),
  listConsents: defineRoute({
    method: 'GET',
    path: '/consents',
    summary:
      "List the requests to, and the consents given from, the user's number",
    access: ['patient'],
    response: z.object({items: z.array(consentSchema)}),
  }),
  approveConsent: defineRoute({
    method: 'POST',
    path: '/consents/:id/approve',
    summary: 'Approve a consent request',
    access: ['patient'],
    params: idParamsSchema,
    /** `asSelf: false` approves for another person who shares the number. */
    body: z.object({asSelf: z.boolean()}),
    response: 'empty',
  }),
  revokeConsent: defineRoute({
    method: 'POST',
    path: '/consents/:id/revoke',
    summary: 'Decline a pending request or revoke a granted consent',
    access: ['patient'],
    params: idParamsSchema,
    response: 'empty',
  }),
};
