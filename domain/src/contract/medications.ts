import {z} from 'zod';
import {normalizeDigits} from '../text';
import {
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {defineRoute} from './route';

export const MAX_DAILY_DOSE_COUNT = 12;
export const MAX_CURRENT_MEDICATION_COUNT = 40;

/** India time. Accepts `8:00` and Indic digits, and outputs HH:mm. */
export const doseTimeSchema = z
  .string('invalid_dose_time')
  .overwrite(time => normalizeDigits(time).trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_dose_time');

const editableFieldsSchema = z.object({
  name: createRequiredTextSchema(200),
  dose: createRequiredTextSchema(300),
  times: z
    .array(doseTimeSchema, 'dose_time_required')
    .min(1, 'dose_time_required')
    .max(MAX_DAILY_DOSE_COUNT, 'too_many_dose_times')
    .refine(times => new Set(times).size === times.length, 'repeated_dose_time')
    .overwrite(times => [...times].sort()),
  startDate: plainDateSchema,
  /** The last day with doses. Null for an open-ended course. */
  endDate: plainDateSchema.nullable(),
});

export const medicationFieldsSchema = editableFieldsSchema
  .extend({endDate: plainDateSchema.nullable().default(null)})
  .refine(({startDate, endDate}) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'course_ends_before_start',
  });
export type MedicationFields = z.output<typeof medicationFieldsSchema>;
export type MedicationInput = z.input<typeof medicationFieldsSchema>;

const courseSchema = editableFieldsSchema.extend({
  /** A prescribed course's last dose time on `endDate`. If null, that day has every dose. */
  endTime: doseTimeSchema.nullable(),
});
export type Course = z.infer<typeof courseSchema>;

export const doseSchema = z.object({
  /** The id of the dose's log. Null until one is stored. */
  id: idSchema.nullable(),
  medicationId: idSchema,
  scheduledAt: timestampSchema,
  /** The medication's name and dose as they were at `scheduledAt`. */
  name: z.string(),
  dose: z.string(),
  state: z.enum(['taken', 'skipped', 'missed']).nullable(),
  /** When a person logged it, which for an offline log is before it arrived. */
  loggedAt: timestampSchema.nullable(),
  loggedByName: z.string().nullable(),
});
export type Dose = z.infer<typeof doseSchema>;

export const medicationSchema = courseSchema.extend({
  id: idSchema,
  memberId: idSchema,
  /** False once stopped. A course that has passed its `endDate` stays true. */
  active: z.boolean(),
  /** The prescription that it was added from. */
  recordId: idSchema.nullable(),
  /** `times` and the dates give the doses after this instant. Earlier doses are stored logs. */
  scheduledAfter: timestampSchema,
  /** The stored logs from the start of yesterday on. */
  doseLogs: z.array(doseSchema),
});
export type Medication = z.infer<typeof medicationSchema>;

export const doseLogInputSchema = z.object({
  medicationId: idSchema,
  scheduledAt: timestampSchema,
  /** Null undoes a person's log. */
  state: z.enum(['taken', 'skipped']).nullable(),
  /** Defaults to the time of the request. */
  loggedAt: timestampSchema.optional(),
  /** The id for the new log. With a null `state`, only the log with this id is undone. */
  logId: idSchema.optional(),
});
export type DoseLogInput = z.infer<typeof doseLogInputSchema>;

const adherenceDaySchema = z.object({
  date: plainDateSchema,
  taken: z.int(),
  skipped: z.int(),
  missed: z.int(),
});
export type AdherenceDay = z.infer<typeof adherenceDaySchema>;

export const adherenceSchema = z.object({
  /** Null without any logged or missed dose. */
  percent: z.int().nullable(),
  /** 30 days, ending today. */
  days: z.array(adherenceDaySchema),
});
export type Adherence = z.infer<typeof adherenceSchema>;

export const prescriptionLineSchema = courseSchema.extend({
  times: z.array(doseTimeSchema),
  /**
   * Only a `new` line is added. `listed` is on the list from another source, and
   * `irregular` (weekly, as needed or tapering) has no plain daily schedule.
   */
  status: z.enum(['new', 'added', 'listed', 'irregular', 'ended']),
});
export type PrescriptionLine = z.infer<typeof prescriptionLineSchema>;

const medicationListSchema = z.object({items: z.array(medicationSchema)});

export const medicationRoutes = {
  listMedications: defineRoute({
    method: 'GET',
    path: '/medications',
    summary: "List a member's or the family's medications with recent logs",
    access: ['patient'],
    query: z.object({memberId: idSchema.optional()}),
    response: medicationListSchema,
  }),
  addMedication: defineRoute({
    method: 'POST',
    path: '/medications',
    summary: 'Add a medication; its first dose is the next one to come',
    access: ['patient'],
    idempotent: true,
    body: medicationFieldsSchema.safeExtend({memberId: idSchema}),
    response: medicationSchema,
    status: 201,
  }),
  listPrescribedMedications: defineRoute({
    method: 'GET',
    path: '/records/:id/medications',
    summary: "List a prescription's medicines as they would be added",
    access: ['patient'],
    params: idParamsSchema,
    response: z.object({
      memberId: idSchema,
      items: z.array(prescriptionLineSchema),
    }),
  }),
  addPrescribedMedications: defineRoute({
    method: 'POST',
    path: '/records/:id/medications',
    summary: "Add a prescription's daily medicines that are not on the list",
    access: ['patient'],
    params: idParamsSchema,
    response: medicationListSchema,
  }),
  updateMedication: defineRoute({
    method: 'PATCH',
    path: '/medications/:id',
    summary: 'Edit, stop or resume a medication from now on',
    access: ['patient'],
    idempotent: true,
    params: idParamsSchema,
    body: editableFieldsSchema.extend({active: z.boolean()}).partial(),
    response: medicationSchema,
  }),
  listDoses: defineRoute({
    method: 'GET',
    path: '/doses',
    summary: "List a member's doses on a day, by default today",
    access: ['patient'],
    query: z.object({memberId: idSchema, date: plainDateSchema.optional()}),
    response: z.object({items: z.array(doseSchema)}),
  }),
  logDose: defineRoute({
    method: 'POST',
    path: '/doses',
    summary: 'Mark a dose taken or skipped, or undo that',
    access: ['patient'],
    idempotent: true,
    body: doseLogInputSchema,
    response: doseSchema,
  }),
  getAdherence: defineRoute({
    method: 'GET',
    path: '/members/:id/adherence',
    summary: "Get a member's adherence over 30 days, day by day",
    access: ['patient'],
    params: idParamsSchema,
    response: adherenceSchema,
  }),
};
