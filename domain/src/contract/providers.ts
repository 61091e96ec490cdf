import {z} from 'zod';
import {languageSchema} from '../language';
import {
  idParamsSchema,
  idSchema,
  paiseSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {createPageSchema, pageQuerySchema} from './page';
import {defineRoute} from './route';

export const CONSULTANT_KINDS = ['doctor', 'nutritionist'] as const;
export const consultantKindSchema = z.enum(CONSULTANT_KINDS);
export type ConsultantKind = z.infer<typeof consultantKindSchema>;

export const SPECIALTIES = [
  'general_medicine',
  'paediatrics',
  'gynaecology',
  'cardiology',
  'diabetology',
  'dermatology',
  'orthopaedics',
  'psychiatry',
  'nutrition',
] as const;
export const specialtySchema = z.enum(SPECIALTIES);
export type Specialty = z.infer<typeof specialtySchema>;

export const SLOT_DURATIONS = [15, 30] as const;
const durationSchema = z.literal(SLOT_DURATIONS, 'required');

export const slotIdSchema = z.string('required').min(1, 'required').max(80);

export const slotSchema = z.object({
  id: slotIdSchema,
  providerId: idSchema,
  start: timestampSchema,
  durationMin: durationSchema,
  state: z.enum(['open', 'held', 'booked']),
});
export type Slot = z.infer<typeof slotSchema>;

export const consultantSchema = z.object({
  userId: idSchema,
  name: z.string(),
  kind: consultantKindSchema,
  specialty: specialtySchema,
  qualifications: z.string(),
  registrationNo: z.string(),
});
export type Consultant = z.infer<typeof consultantSchema>;

export const providerSchema = consultantSchema.extend({
  city: z.string(),
  languages: z.array(languageSchema),
  verification: z.literal('verified'),
  feePaise: paiseSchema,
  onDemand: z.boolean(),
  /** From 1 to 5, to one decimal. Null until the first rating. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** Open slots, soonest first: the next three in a list, and all of them for one provider. */
  slots: z.array(slotSchema),
});
export type Provider = z.infer<typeof providerSchema>;

/** HH:mm in India time, on a quarter hour. 24:00 is the end of the day. */
const quarterHourSchema = z
  .string('required')
  .regex(/^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/, 'not_quarter_hour');

const workingHoursSchema = z
  .object({
    /** 0 is Sunday. */
    weekday: z.int().min(0).max(6),
    startTime: quarterHourSchema,
    endTime: quarterHourSchema,
  })
  .refine(hours => hours.startTime < hours.endTime, {
    path: ['endTime'],
    error: 'hours_reversed',
  });

export const scheduleSchema = z.object({
  durationMin: durationSchema,
  weeklyHours: z
    .array(workingHoursSchema)
    .max(28)
    .superRefine((periods, context) => {
      for (const [index, period] of periods.entries()) {
        const hasOverlap = periods
          .slice(0, index)
          .some(
            other =>
              other.weekday === period.weekday &&
              other.startTime < period.endTime &&
              period.startTime < other.endTime,
          );
        if (hasOverlap) {
          const path = [index, 'startTime'];
          context.addIssue({code: 'custom', path, message: 'hours_overlap'});
        }
      }
    }),
  daysOff: z.array(plainDateSchema).max(366),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const ownScheduleSchema = scheduleSchema.extend({
  /** False until operations set a fee. Families do not see the provider before that. */
  isListed: z.boolean(),
  openSlotCount: z.int(),
  /** Booked slots that lie outside these hours or on a day off. They stay booked. */
  keptSlots: z.array(slotSchema),
});
export type OwnSchedule = z.infer<typeof ownScheduleSchema>;

export const providerRoutes = {
  listProviders: defineRoute({
    method: 'GET',
    path: '/providers',
    summary: 'List verified doctors and nutritionists with their next slots',
    access: ['patient'],
    query: pageQuerySchema.extend({
      kind: consultantKindSchema.optional(),
      specialty: specialtySchema.optional(),
      language: languageSchema.optional(),
    }),
    response: createPageSchema(providerSchema),
  }),
  getProvider: defineRoute({
    method: 'GET',
    path: '/providers/:id',
    summary: 'Get a verified doctor or nutritionist with every open slot',
    access: ['patient'],
    params: idParamsSchema,
    response: providerSchema,
  }),
  listSlots: defineRoute({
    method: 'GET',
    path: '/slots',
    summary: "List a provider's open, held and booked slots over 14 days",
    access: ['patient'],
    query: z.object({providerId: idSchema}),
    response: z.object({items: z.array(slotSchema)}),
  }),
  getSchedule: defineRoute({
    method: 'GET',
    path: '/provider/availability',
    summary: "Get the signed-in provider's weekly hours and days off",
    access: CONSULTANT_KINDS,
    response: ownScheduleSchema,
  }),
  saveSchedule: defineRoute({
    method: 'PUT',
    path: '/provider/availability',
    summary: 'Replace the weekly hours and days off; booked slots stay booked',
    access: CONSULTANT_KINDS,
    body: scheduleSchema,
    response: ownScheduleSchema,
  }),
};
