import {z} from 'zod';
import {languageSchema} from '../language';
import {roleSchema} from '../roles';
import {
  genderSchema,
  idSchema,
  oneTimeCodeSchema,
  personNameSchema,
  phoneSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {defineRoute} from './route';

/** Incremented when the substance of the privacy notice changes. */
export const PRIVACY_NOTICE_VERSION = 1;

export const verificationSchema = z.enum(['pending', 'verified', 'rejected']);
export type Verification = z.infer<typeof verificationSchema>;

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  /** Null until a new account holder creates a profile. */
  name: z.string().nullable(),
  dob: plainDateSchema.nullable(),
  gender: genderSchema.nullable(),
  /** The account holder's own entry in the family, once there is a profile. */
  memberId: idSchema.nullish(),
  language: languageSchema,
  role: roleSchema,
  /** Null for the patient role. */
  verification: verificationSchema.nullable(),
  createdAt: timestampSchema,
  /** Set while the account is closed and can still be kept. */
  deletionDueAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

const tokensSchema = z.object({token: z.string(), refreshToken: z.string()});
export type Tokens = z.infer<typeof tokensSchema>;

const refreshTokenBodySchema = z.object({refreshToken: z.string().max(500)});

export const profileSchema = z.object({
  name: personNameSchema,
  dob: plainDateSchema,
  gender: genderSchema,
  /** The version of the privacy notice that the user agreed to. */
  privacyNoticeVersion: z.int('required').min(1).max(PRIVACY_NOTICE_VERSION),
  /**
   * The answer to "Is this you?" after a `patient_match_found` problem:
   * a candidate's id, or null for none of them.
   */
  patientId: idSchema.nullish(),
});

/** `details` of the `patient_match_found` problem. */
export const patientMatchSchema = z.object({
  candidates: z.array(z.object({patientId: idSchema, name: z.string()})),
});
export type PatientMatch = z.infer<typeof patientMatchSchema>;

export const authRoutes = {
  requestOtp: defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({
      phone: phoneSchema,
      language: languageSchema.default('en'),
    }),
    response: z.object({phone: z.string(), expiresInSeconds: z.int()}),
  }),
  verifyOtp: defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: z.object({
      phone: phoneSchema,
      code: oneTimeCodeSchema,
      /** Needed after a `dob_required` problem. */
      dob: plainDateSchema.optional(),
      language: languageSchema.optional(),
    }),
    response: tokensSchema.extend({user: userSchema}),
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token and issue a new access token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: tokensSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session that a refresh token belongs to',
    access: 'public',
    body: refreshTokenBodySchema,
    response: 'empty',
  }),
  signOutEverywhere: defineRoute({
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: "End all of the user's sessions",
    access: 'session',
    response: 'empty',
  }),
  getCurrentUser: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'session',
    response: userSchema,
  }),
  createProfile: defineRoute({
    method: 'POST',
    path: '/me/profile',
    summary: "Save a new account holder's details",
    access: 'session',
    idempotent: true,
    body: profileSchema,
    response: userSchema,
    status: 201,
  }),
  updateCurrentUser: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: "Change the signed-in user's language",
    access: 'session',
    body: z.object({language: languageSchema}),
    response: userSchema,
  }),
};
