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
import {createPageSchema, pageQuerySchema} from './page';
import {defineRoute} from './route';

export const MAX_MEMBER_COUNT = 20;
/** How long the data of a deleted account, or of a patient without any link, is kept. */
export const RETENTION_DAY_COUNT = 30;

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
  abhaNumber: z.string().nullable(),
  abhaAddress: z.string().nullable(),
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

/** A new number is a new consent request, so `requestConsent` changes it. */
export const memberChangesSchema = newMemberSchema
  .omit({phone: true})
  .partial();

const memberPermissionsSchema = z.object({
  /** Name, gender and language. */
  canEditDetails: z.boolean(),
  canEditDob: z.boolean(),
  canEditPhone: z.boolean(),
  canRemove: z.boolean(),
  /** True if the patient has a history, and no account or other manager to keep it. */
  removalPurgesHistory: z.boolean(),
});
export type MemberPermissions = z.infer<typeof memberPermissionsSchema>;

const consentEventSchema = z.object({
  id: z.int(),
  /** `ended` is a removed or severed link, and `restored` one whose account was kept. */
  kind: z.enum([
    ...consentStateSchema.options,
    'declined',
    'ended',
    'restored',
  ]),
  method: consentMethodSchema.nullable(),
  /** Null once the manager's account is deleted. */
  managerName: z.string().nullable(),
  patientName: z.string(),
  createdAt: timestampSchema,
});
export type ConsentEvent = z.infer<typeof consentEventSchema>;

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
  getMemberPermissions: defineRoute({
    method: 'GET',
    path: '/members/:id/permissions',
    summary: 'Get what the account holder may change about a member',
    access: ['patient'],
    params: idParamsSchema,
    response: memberPermissionsSchema,
  }),
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's details, or the account holder's own",
    access: ['patient'],
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Delete the link to a member',
    access: ['patient'],
    params: idParamsSchema,
    response: 'empty',
  }),
  requestConsent: defineRoute({
    method: 'POST',
    path: '/members/:id/consent/request',
    summary: 'Ask a pending or revoked member for consent again',
    access: ['patient'],
    idempotent: true,
    params: idParamsSchema,
    /** `phone` adds a first number, or corrects that of a member without any history. */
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
    access: 'session',
    response: z.object({items: z.array(consentSchema)}),
  }),
  listConsentEvents: defineRoute({
    method: 'GET',
    path: '/consents/history',
    summary: "List the history of consent on the user's number, newest first",
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(consentEventSchema),
  }),
  approveConsent: defineRoute({
    method: 'POST',
    path: '/consents/:id/approve',
    summary: 'Approve a consent request, or undo a revocation',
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
    access: 'session',
    params: idParamsSchema,
    response: 'empty',
  }),
};
