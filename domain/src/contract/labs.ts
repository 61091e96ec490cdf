import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {
  createTextSchema,
  idSchema,
  paiseSchema,
  pinCodeSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {defineRoute} from './route';

export const MAX_TEST_COUNT = 15;
export const MAX_NOTES_LENGTH = 500;

export const labTestSchema = z.object({
  /** A stable code, such as `hba1c`. */
  id: z.string(),
  kind: z.enum(['test', 'panel']),
  name: localizedTextSchema,
  description: localizedTextSchema,
  pricePaise: paiseSchema,
  /** 0 if the test needs no fasting. */
  fastingHours: z.int(),
  /** Instructions other than fasting. `getPreparation` combines both. */
  instructions: localizedTextSchema.nullable(),
  /** True if the sample is taken after a meal, which excludes fasting tests from the visit. */
  isAfterMeal: z.boolean(),
  /** From collection to report. */
  turnaroundHours: z.int(),
  searchTerms: z.array(z.string()),
  loincCodes: z.array(z.string()),
});
export type LabTest = z.infer<typeof labTestSchema>;

export const catalogueIdSchema = z.string('required').regex(/^\w{1,60}$/);

const testIdsSchema = z
  .array(catalogueIdSchema, 'required')
  .min(1, 'required')
  .max(MAX_TEST_COUNT, 'too_many_tests');

export const visitWindowSchema = z.object({
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type VisitWindow = z.infer<typeof visitWindowSchema>;

export const availabilitySchema = z.object({
  /** False if no verified provider serves the PIN code; `days` is then empty. */
  isCovered: z.boolean(),
  /** True if a fasting test limits the windows to mornings. */
  isMorningOnly: z.boolean(),
  /** Only days that have a bookable window. */
  days: z.array(
    z.object({date: plainDateSchema, windows: z.array(visitWindowSchema)}),
  ),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const newLabBookingSchema = z.object({
  type: z.literal('lab'),
  memberId: idSchema,
  testIds: testIdsSchema,
  addressId: idSchema,
  /** The `startsAt` of an offered window. */
  startsAt: timestampSchema,
  /** For the collector. */
  notes: createTextSchema(MAX_NOTES_LENGTH).default(''),
  /** True after the user has seen the `duplicate_test` warning. */
  allowDuplicate: z.boolean().default(false),
});
export type NewLabBooking = z.infer<typeof newLabBookingSchema>;

/** `details` of the `duplicate_test` problem. */
export const duplicateTestsSchema = z.object({
  duplicates: z.array(
    z.object({
      bookingId: idSchema,
      testNames: z.array(localizedTextSchema),
      startsAt: timestampSchema,
      bookedByName: z.string(),
    }),
  ),
});
export type DuplicateTests = z.infer<typeof duplicateTestsSchema>;

export const labRoutes = {
  listLabTests: defineRoute({
    method: 'GET',
    path: '/labs/tests',
    summary: 'List the catalogue of lab tests and panels',
    access: ['patient', 'lab'],
    response: z.object({items: z.array(labTestSchema)}),
  }),
  getLabAvailability: defineRoute({
    method: 'GET',
    path: '/labs/availability',
    summary: 'Check coverage of a PIN code and list the bookable windows',
    access: ['patient'],
    query: z.object({
      pinCode: pinCodeSchema,
      /** Comma-separated. */
      testIds: z
        .string('required')
        .transform(list => list.split(','))
        .pipe(testIdsSchema),
    }),
    response: availabilitySchema,
  }),
};
