import {z} from 'zod';
import {languageSchema} from '../language';
import {attachmentSchema} from './attachments';
import {
  createRequiredTextSchema,
  genderSchema,
  idSchema,
  paiseSchema,
  timestampSchema,
} from './fields';
import {MAX_NOTES_LENGTH} from './labs';
import {
  CONSULTANT_KINDS,
  consultantKindSchema,
  consultantSchema,
  slotIdSchema,
  slotSchema,
} from './providers';
import {defineRoute} from './route';

export const MAX_ATTACHMENT_COUNT = 10;

/** From the weakest to the strongest. */
export const CONSULT_MODES = ['chat', 'audio', 'video'] as const;
export const consultModeSchema = z.enum(CONSULT_MODES);
export type ConsultMode = z.infer<typeof consultModeSchema>;

export const consultFieldsSchema = z.object({
  memberId: idSchema,
  /** Returned as the booking's `notes`. */
  symptoms: createRequiredTextSchema(MAX_NOTES_LENGTH),
  /** The patient's records that the provider may open. */
  recordIds: z
    .array(idSchema)
    .max(MAX_ATTACHMENT_COUNT, 'too_many_attachments')
    .default([]),
});
export type ConsultFields = z.infer<typeof consultFieldsSchema>;

export const newConsultSchema = consultFieldsSchema.extend({
  type: z.literal('consult'),
  slotId: slotIdSchema,
});
export type NewConsult = z.infer<typeof newConsultSchema>;

export const newConsultNowSchema = consultFieldsSchema.extend({
  type: z.literal('consult_now'),
  requestedKind: consultantKindSchema.default('doctor'),
});
export type NewConsultNow = z.infer<typeof newConsultNowSchema>;

/** `details` of the `slot_unavailable` problem. */
export const slotUnavailableSchema = z.object({
  nextSlot: slotSchema.nullable(),
});

export const consultDetailsSchema = z.object({
  /** Null until a provider accepts a Consult Now. */
  consultant: consultantSchema.nullable(),
  /** Who may accept a Consult Now. Null for a consult with a slot. */
  requestedKind: consultantKindSchema.nullable(),
  /** Present while an unpaid consult holds its slot. */
  heldUntil: timestampSchema.nullable(),
  /** When the `join_call` action appears. Null until the booking is confirmed. */
  callOpensAt: timestampSchema.nullable(),
  /** The strongest mode that both sides used. Null until both have joined. */
  mode: consultModeSchema.nullable(),
  attachments: z.array(attachmentSchema),
  /** The prescription, note or diet plan, for the provider who signed it. Always null for the family. */
  signedRecord: attachmentSchema.nullable(),
  /** The family's stars. Always null for the provider. */
  rating: z.int().nullable(),
  /** Present while a paid Consult Now waits for a provider. */
  queue: z
    .object({
      /** 1 is next. */
      position: z.int(),
      onlineCount: z.int(),
      remainingSeconds: z.int(),
    })
    .nullable(),
});
export type ConsultDetails = z.infer<typeof consultDetailsSchema>;

export const consultNowSchema = z.object({
  feePaise: paiseSchema,
  queues: z.record(
    consultantKindSchema,
    z.object({onlineCount: z.int(), waitingCount: z.int()}),
  ),
});
export type ConsultNow = z.infer<typeof consultNowSchema>;

export const queueSchema = z.object({
  onDemand: z.boolean(),
  /** The provider's unfinished Consult Now, which must end before the next is accepted. */
  currentJobId: idSchema.nullable(),
  /** Longest wait first, without names. Empty while `onDemand` is false. */
  items: z.array(
    z.object({
      id: idSchema,
      symptoms: z.string(),
      patientAge: z.int(),
      patientGender: genderSchema.nullable(),
      language: languageSchema,
      acceptBy: timestampSchema,
    }),
  ),
});
export type Queue = z.infer<typeof queueSchema>;

export const consultRoutes = {
  getConsultNow: defineRoute({
    method: 'GET',
    path: '/consult-now',
    summary:
      "Get Consult Now's fee, and each queue's length and online providers",
    access: ['patient'],
    response: consultNowSchema,
  }),
  getQueue: defineRoute({
    method: 'GET',
    path: '/provider/queue',
    summary: 'Get the on-demand toggle and the patients who are waiting',
    access: CONSULTANT_KINDS,
    response: queueSchema,
  }),
  setOnDemand: defineRoute({
    method: 'PUT',
    path: '/provider/on-demand',
    summary: 'Start or stop taking Consult Now patients',
    access: CONSULTANT_KINDS,
    body: z.object({onDemand: z.boolean()}),
    response: queueSchema,
  }),
};
