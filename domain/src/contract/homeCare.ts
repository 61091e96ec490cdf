import {z} from 'zod';
import {
  convertFahrenheit,
  VITAL_FIELDS,
  VITAL_LIMITS,
  type VitalField,
} from '../care/vitals';
import {localizedTextSchema} from '../language';
import {
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  paiseSchema,
  pinCodeSchema,
  timestampSchema,
} from './fields';
import {availabilitySchema, catalogueIdSchema, MAX_NOTES_LENGTH} from './labs';
import {defineRoute} from './route';
import {typedNumberSchema} from './typedNumber';

export const homeCareServiceSchema = z.object({
  /** A stable code, such as `vitals_check`. */
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  pricePaise: paiseSchema,
  durationHours: z.int(),
});
export type HomeCareService = z.infer<typeof homeCareServiceSchema>;

export const newHomeCareBookingSchema = z.object({
  type: z.literal('home_care'),
  memberId: idSchema,
  serviceId: catalogueIdSchema,
  addressId: idSchema,
  /** The `startsAt` of an offered window. */
  startsAt: timestampSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH).default(''),
});
export type NewHomeCareBooking = z.infer<typeof newHomeCareBookingSchema>;

function createVitalSchema(
  field: VitalField,
): z.ZodDefault<typeof typedNumberSchema> {
  const {min, max} = VITAL_LIMITS[field];
  return typedNumberSchema
    .superRefine((value, context) => {
      if (value === null) {
        return;
      }
      if (field === 'tempC' && convertFahrenheit(value) !== null) {
        context.addIssue('temperature_in_fahrenheit');
      } else if (value < min || value > max) {
        context.addIssue('impossible_vital');
      } else if (field !== 'tempC' && !Number.isInteger(value)) {
        context.addIssue('not_a_whole_number');
      }
    })
    .default(null);
}

export const vitalsFormSchema = z
  .object({
    bpSys: createVitalSchema('bpSys'),
    bpDia: createVitalSchema('bpDia'),
    pulse: createVitalSchema('pulse'),
    spo2: createVitalSchema('spo2'),
    tempC: createVitalSchema('tempC'),
    sugarMgdl: createVitalSchema('sugarMgdl'),
    /** True once the assistant has confirmed the alarming readings. */
    isAlarmConfirmed: z.boolean().default(false),
  })
  .refine(values => VITAL_FIELDS.some(field => values[field] !== null), {
    path: ['bpSys'],
    error: 'no_vitals',
  })
  .refine(({bpSys, bpDia}) => bpDia === null || bpSys !== null, {
    path: ['bpSys'],
    error: 'blood_pressure_incomplete',
  })
  .refine(({bpSys, bpDia}) => bpSys === null || bpDia !== null, {
    path: ['bpDia'],
    error: 'blood_pressure_incomplete',
  })
  .refine(({bpSys, bpDia}) => !bpSys || !bpDia || bpDia < bpSys, {
    path: ['bpDia'],
    error: 'blood_pressure_reversed',
  });

export const vitalsSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  bpSys: z.int().nullable(),
  bpDia: z.int().nullable(),
  pulse: z.int().nullable(),
  spo2: z.int().nullable(),
  tempC: z.number().nullable(),
  sugarMgdl: z.int().nullable(),
  measuredAt: timestampSchema,
  /** In whole years at `measuredAt`. It selects the alarm limits. */
  patientAge: z.int(),
});
export type Vitals = z.infer<typeof vitalsSchema>;

export const bookingVitalsSchema = vitalsSchema.extend({
  /** Absent for the provider. */
  memberId: idSchema.optional(),
});

export const checkOutSchema = z.object({note: createRequiredTextSchema(1000)});

export const homeCareRoutes = {
  listHomeCareServices: defineRoute({
    method: 'GET',
    path: '/home-care/services',
    summary: 'List the home care services',
    access: ['patient'],
    response: z.object({items: z.array(homeCareServiceSchema)}),
  }),
  getHomeCareAvailability: defineRoute({
    method: 'GET',
    path: '/home-care/availability',
    summary: 'Check coverage of a PIN code and list the bookable windows',
    access: ['patient'],
    query: z.object({pinCode: pinCodeSchema}),
    response: availabilitySchema,
  }),
  getLatestBloodPressure: defineRoute({
    method: 'GET',
    path: '/members/:id/blood-pressure',
    summary: "Get a member's newest vitals that include a blood pressure",
    access: ['patient'],
    params: idParamsSchema,
    response: z.object({
      /** `recordId` is null until the visit's record is filed. */
      vitals: vitalsSchema
        .extend({memberId: idSchema, recordId: idSchema.nullable()})
        .nullable(),
    }),
  }),
};
