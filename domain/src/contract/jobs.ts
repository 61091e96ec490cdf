import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {PROVIDER_ROLES} from '../roles';
import {normalizeDigits} from '../text';
import {
  bookingTypeSchema,
  trackingSchema,
  visitDetailsSchema,
} from './bookings';
import {typeDetailsSchema} from './bookingTypes';
import {
  createRequiredTextSchema,
  createTextSchema,
  genderSchema,
  idParamsSchema,
  idSchema,
  paiseSchema,
  personNameSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {fileUrlSchema} from './files';
import {checkOutSchema, vitalsFormSchema} from './homeCare';
import {visitWindowSchema} from './labs';
import {consultNoteSchema} from './prescriptions';
import {CONSULTANT_KINDS} from './providers';
import {defineRoute} from './route';
import {timelineEntrySchema} from './timeline';

// A job is a booking as its provider sees it, and has the booking's id.

export const JOB_ACTIONS = [
  'join_call',
  'write_note',
  'start_trip',
  'check_in',
  'record_vitals',
  'check_out',
  'pack_order',
  'dispatch_order',
  'deliver_order',
  'collect_sample',
  'receive_sample',
  'publish_report',
  'delay',
  'nobody_home',
  'not_fasting',
  'reject_sample',
  'drop',
  'raise_critical',
  'correct_report',
  'withdraw_report',
] as const;
export type JobAction = (typeof JOB_ACTIONS)[number];

export const SAMPLE_REJECTION_REASONS = [
  'wrong_identity',
  'haemolysed',
  'late_transport',
  'wrong_container',
  'insufficient',
] as const;
export type SampleRejectionReason = (typeof SAMPLE_REJECTION_REASONS)[number];

/** The work and the locality, and nothing about the person. */
export const offerSchema = visitWindowSchema.extend({
  id: idSchema,
  type: bookingTypeSchema,
  title: localizedTextSchema,
  itemNames: z.array(localizedTextSchema),
  isFasting: z.boolean(),
  amountPaise: paiseSchema,
  locality: z.string(),
  city: z.string(),
  pinCode: z.string(),
  acceptBy: timestampSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const jobSummarySchema = trackingSchema.extend({
  patientAge: z.int(),
  patientGender: genderSchema.nullable(),
  locality: z.string().nullable(),
  sampleNumber: z.string().nullable(),
  /** The `JOB_ACTIONS` value that moves the job forward. */
  nextAction: z.string().nullable(),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

export const jobSchema = jobSummarySchema.extend({
  ...visitDetailsSchema.shape,
  ...typeDetailsSchema.shape,
  patientDob: plainDateSchema,
  patientPhone: z.string().nullable(),
  /** The number of the account that booked. */
  callbackPhone: z.string(),
  timeline: z.array(timelineEntrySchema),
  /** `JOB_ACTIONS` values. */
  actions: z.array(z.string()),
  /** Suggested `dueAt` values for `delayJob`. */
  delayOptions: z.array(timestampSchema),
});
export type Job = z.infer<typeof jobSchema>;

export const worklistSchema = z.object({
  /** Soonest window first. Empty during a search. */
  offers: z.array(offerSchema),
  /** Today's and overdue visits, by window. */
  visitsToday: z.array(jobSummarySchema),
  /** By first promise, so overdue reports come first. */
  reportsDue: z.array(jobSummarySchema),
  /** Visits on later days, and jobs that wait for the family. */
  later: z.array(jobSummarySchema),
  /** The most recently finished jobs. A search finds older ones. */
  finished: z.array(jobSummarySchema),
});
export type Worklist = z.infer<typeof worklistSchema>;

const reasonSchema = createRequiredTextSchema(200);
const noteSchema = createTextSchema(200).default('');

export const dropJobSchema = z.object({reason: reasonSchema});
export const startTripSchema = z.object({visitorName: personNameSchema});
export const delayJobSchema = z.object({
  dueAt: z.iso.datetime({offset: true, error: 'required'}),
  reason: reasonSchema,
});
export const collectSampleSchema = z.object({
  sampleNumber: createRequiredTextSchema(40).overwrite(input =>
    normalizeDigits(input).toUpperCase(),
  ),
  /** The collector checked the patient's name and date of birth. */
  identityChecked: z
    .boolean('identity_not_checked')
    .refine(isChecked => isChecked, 'identity_not_checked'),
});
export const rejectSampleSchema = z.object({
  reason: z.enum(SAMPLE_REJECTION_REASONS, 'required'),
  note: noteSchema,
});

const stepRoute = {
  method: 'POST',
  access: PROVIDER_ROLES,
  idempotent: true,
  params: idParamsSchema,
  response: jobSchema,
} as const;
const labStepRoute = {...stepRoute, access: ['lab']} as const;
const homeCareStepRoute = {...stepRoute, access: ['care_assistant']} as const;
const pharmacyStepRoute = {...stepRoute, access: ['pharmacy']} as const;

export const jobRoutes = {
  getWorklist: defineRoute({
    method: 'GET',
    path: '/jobs',
    summary: "Get the provider's offers, visits and reports due",
    access: PROVIDER_ROLES,
    /** `search` matches a patient's name, a sample number or a booking reference. */
    query: z.object({search: createTextSchema(80).default('')}),
    response: worklistSchema,
  }),
  getJob: defineRoute({
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Get an accepted job',
    access: PROVIDER_ROLES,
    params: idParamsSchema,
    response: jobSchema,
  }),
  acceptOffer: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/accept',
    summary: 'Accept an offer; the first provider to accept has the job',
    /** The window that was shown. If the visit has moved, the problem is `offer_changed`. */
    body: z.object({startsAt: timestampSchema.optional()}),
  }),
  declineOffer: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/decline',
    summary: 'Decline an offer',
    response: 'empty',
  }),
  dropJob: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/drop',
    summary: 'Give up an accepted job, which is offered to other providers',
    body: dropJobSchema,
    response: 'empty',
  }),
  startTrip: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/on-the-way',
    summary: 'Tell the family who is on the way',
    body: startTripSchema,
  }),
  delayJob: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/delay',
    summary: 'Give a new time for the visit or the report, with a reason',
    body: delayJobSchema,
  }),
  reportNobodyHome: defineRoute({
    ...stepRoute,
    path: '/jobs/:id/nobody-home',
    summary: 'Record, inside the window, that nobody was home',
  }),
  reportNotFasting: defineRoute({
    ...labStepRoute,
    path: '/jobs/:id/not-fasting',
    summary: 'Record that the patient had not fasted',
  }),
  collectSample: defineRoute({
    ...labStepRoute,
    path: '/jobs/:id/collect',
    summary: 'Record the sample number and the identity check',
    body: collectSampleSchema,
  }),
  receiveSample: defineRoute({
    ...labStepRoute,
    path: '/jobs/:id/reached-lab',
    summary: 'Record that the sample reached the lab',
  }),
  rejectSample: defineRoute({
    ...labStepRoute,
    path: '/jobs/:id/reject-sample',
    summary: 'Reject the sample; the family chooses a recollection or a refund',
    body: rejectSampleSchema,
  }),
  acceptConsultNow: defineRoute({
    ...stepRoute,
    access: CONSULTANT_KINDS,
    path: '/provider/queue/:id/accept',
    summary: 'Accept a waiting patient; the first provider to accept has them',
  }),
  completeConsult: defineRoute({
    ...stepRoute,
    access: CONSULTANT_KINDS,
    path: '/jobs/:id/note',
    summary:
      'Sign the prescription, note or diet plan that completes a consult',
    body: consultNoteSchema,
  }),
  checkIn: defineRoute({
    ...homeCareStepRoute,
    path: '/jobs/:id/check-in',
    summary: 'Start a home care visit',
  }),
  recordVitals: defineRoute({
    ...homeCareStepRoute,
    path: '/jobs/:id/vitals',
    summary: 'Add a set of readings; an alarming one alerts the family at once',
    body: vitalsFormSchema,
  }),
  checkOut: defineRoute({
    ...homeCareStepRoute,
    path: '/jobs/:id/check-out',
    summary:
      "End the visit and file its vitals and note in the patient's Records",
    body: checkOutSchema,
  }),
  packOrder: defineRoute({
    ...pharmacyStepRoute,
    path: '/jobs/:id/pack',
    summary: 'Mark a medicine order as packed',
  }),
  dispatchOrder: defineRoute({
    ...pharmacyStepRoute,
    path: '/jobs/:id/dispatch',
    summary: 'Mark a medicine order as dispatched',
  }),
  deliverOrder: defineRoute({
    ...pharmacyStepRoute,
    path: '/jobs/:id/deliver',
    summary: 'Mark a medicine order as delivered and file its uploaded bill',
    body: z.object({fileUrl: fileUrlSchema}),
  }),
};
