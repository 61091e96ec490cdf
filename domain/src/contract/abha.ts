import {z} from 'zod';
import {normalizeDigits} from '../text';
import {
  createRequiredTextSchema,
  genderSchema,
  idParamsSchema,
  idSchema,
  oneTimeCodeSchema,
  plainDateSchema,
} from './fields';
import {defineRoute} from './route';

const abhaNumberSchema = createRequiredTextSchema(40)
  .overwrite(input => normalizeDigits(input).replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^\d{14}$/, 'invalid_abha_number');

const abhaAddressSchema = createRequiredTextSchema(60)
  .overwrite(input => normalizeDigits(input).replace(/\s/g, '').toLowerCase())
  .regex(/^[a-z0-9._]{4,32}@abdm$/, 'invalid_abha_address');

export const abhaIdentifierSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('number'), value: abhaNumberSchema}),
  z.object({type: z.literal('address'), value: abhaAddressSchema}),
]);
export type AbhaIdentifier = z.infer<typeof abhaIdentifierSchema>;

/** An ABHA as the gateway describes it. It has a number, an address or both. */
const abhaProfileSchema = z.object({
  /** 14 digits, without hyphens. */
  abhaNumber: z.string().nullable(),
  abhaAddress: z.string().nullable(),
  name: z.string(),
  /** Null if ABDM holds only the year. */
  dob: plainDateSchema.nullable(),
  gender: genderSchema.nullable(),
  qrText: z.string(),
});
export type AbhaProfile = z.infer<typeof abhaProfileSchema>;

const abhaCardSchema = abhaProfileSchema.extend({memberId: idSchema});
export type AbhaCard = z.infer<typeof abhaCardSchema>;

export const abhaRoutes = {
  listAbhaCards: defineRoute({
    method: 'GET',
    path: '/abha-cards',
    summary: 'List the ABHA cards of the consented members',
    access: ['patient'],
    response: z.object({items: z.array(abhaCardSchema)}),
  }),
  requestAbhaOtp: defineRoute({
    method: 'POST',
    path: '/members/:id/abha/otp',
    summary: 'Send an OTP to the mobile number that an ABHA is registered with',
    access: ['patient'],
    params: idParamsSchema,
    body: abhaIdentifierSchema,
    response: z.object({mobileEnding: z.string()}),
  }),
  linkAbha: defineRoute({
    method: 'PUT',
    path: '/members/:id/abha',
    summary: 'Link the ABHA that the OTP was sent for',
    access: ['patient'],
    params: idParamsSchema,
    body: z.object({code: oneTimeCodeSchema}),
    response: abhaCardSchema,
  }),
  unlinkAbha: defineRoute({
    method: 'DELETE',
    path: '/members/:id/abha',
    summary: "Unlink a member's ABHA",
    access: ['patient'],
    params: idParamsSchema,
    response: 'empty',
  }),
};
