import {z} from 'zod';
import {MAX_ROW_COUNT, printedRowSchema} from '../results/row';
import {
  createRequiredTextSchema,
  genderSchema,
  idParamsSchema,
  idSchema,
  plainDateSchema,
} from './fields';
import {fileUrlSchema} from './files';
import {
  recordDraftSchema,
  reportStatusSchema,
  reportTestSchema,
  reportVersionSchema,
} from './records';
import {defineRoute} from './route';

export const reportRowSchema = printedRowSchema.extend({
  isCritical: z.boolean().default(false),
});
export type ReportRow = z.infer<typeof reportRowSchema>;

export const reportDraftSchema = z.object({
  bookingId: idSchema,
  sampleNumber: z.string(),
  collectedOn: plainDateSchema,
  patient: z.object({
    name: z.string(),
    age: z.int(),
    gender: genderSchema.nullable(),
  }),
  tests: z.array(reportTestSchema),
  /** The report that stands in the family's records. */
  published: z
    .object({
      recordId: idSchema,
      version: z.int(),
      status: reportStatusSchema,
      rows: z.array(reportRowSchema),
      /** Newest first. */
      versions: z.array(reportVersionSchema),
    })
    .nullable(),
  /** Null without `fileUrl`. */
  upload: recordDraftSchema
    .extend({isPublishedForAnotherPatient: z.boolean()})
    .nullable(),
  /**
   * The rows to check. To publish: the file's rows, else the empty rows of the tests still owed.
   * To correct: the published rows, updated with the file's.
   */
  rows: z.array(reportRowSchema),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const reasonSchema = createRequiredTextSchema(300);

const reportRowsSchema = z
  .array(reportRowSchema)
  .max(MAX_ROW_COUNT, 'too_many_rows');

const confirmationsSchema = z.object({
  confirmNameMismatch: z.boolean().default(false),
  confirmDuplicateFile: z.boolean().default(false),
  /** The file that a correction replaces is this patient's. Otherwise the report must be withdrawn. */
  confirmReplacedFile: z.boolean().default(false),
});
export type ReportConfirmations = z.infer<typeof confirmationsSchema>;

export const publicationSchema = z.object({
  recordId: idSchema,
  version: z.int(),
  status: reportStatusSchema,
});
export type Publication = z.infer<typeof publicationSchema>;

export const reportRoutes = {
  getReportDraft: defineRoute({
    method: 'GET',
    path: '/bookings/:id/report/draft',
    summary: 'Get the patient, the published report and the rows to check',
    access: ['lab'],
    params: idParamsSchema,
    query: z.object({
      fileUrl: fileUrlSchema.optional(),
      purpose: z.enum(['publish', 'correct']).default('publish'),
    }),
    response: reportDraftSchema,
  }),
  publishReport: defineRoute({
    method: 'POST',
    path: '/bookings/:id/report',
    summary:
      "Publish a partial or final report; rows are added to a partial report's",
    access: ['lab'],
    idempotent: true,
    params: idParamsSchema,
    body: confirmationsSchema.extend({
      fileUrl: fileUrlSchema,
      rows: reportRowsSchema.default([]),
      /** The booked tests that are still to follow. Any makes the report partial. */
      pendingTestIds: z.array(z.string().max(80)).max(100).default([]),
      /** Required if a row changes a value that a partial report already gave. */
      reason: reasonSchema.optional(),
    }),
    response: publicationSchema,
    status: 201,
  }),
  correctReport: defineRoute({
    method: 'POST',
    path: '/bookings/:id/report/corrections',
    summary: 'Publish a corrected version, whose rows replace all earlier rows',
    access: ['lab'],
    idempotent: true,
    params: idParamsSchema,
    body: confirmationsSchema.extend({
      /** The version that the lab corrected: `published.version` of its draft. */
      baseVersion: z.int().min(1).max(10_000),
      reason: reasonSchema,
      /** Omitted when the file was right and only the rows were wrong. */
      fileUrl: fileUrlSchema.optional(),
      rows: reportRowsSchema,
    }),
    response: publicationSchema,
    status: 201,
  }),
  withdrawReport: defineRoute({
    method: 'POST',
    path: '/bookings/:id/report/withdrawal',
    summary: 'Withdraw a report with all its versions and reopen the booking',
    access: ['lab'],
    params: idParamsSchema,
    /** `recordId` keeps a late repeat from withdrawing the replacement report. */
    body: z.object({recordId: idSchema, reason: reasonSchema}),
    response: 'empty',
  }),
};
