import {z} from 'zod';
import {localizedTextSchema, type Language} from '../language';
import {NAME_MATCHES} from '../results/patientName';
import {readingSchema} from '../results/reading';
import {MAX_ROW_COUNT, printedRowSchema} from '../results/row';
import {
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  plainDateSchema,
  timestampSchema,
} from './fields';
import {fileUrlSchema, storedFileSchema} from './files';
import {createPageSchema, pageQuerySchema} from './page';
import {previousResultSchema, resultSchema} from './results';
import {defineRoute} from './route';

export const RECORD_TYPES = [
  'prescription',
  'lab_report',
  'bill',
  'document',
  'vitals',
] as const;
export const recordTypeSchema = z.enum(RECORD_TYPES, 'required');
export type RecordType = z.infer<typeof recordTypeSchema>;

export const reportStatusSchema = z.enum(['partial', 'final']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const recordSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  type: recordTypeSchema,
  /** As typed by the family, or a provider record's English title. See `getRecordTitle`. */
  title: z.string(),
  localizedTitle: localizedTextSchema.nullable(),
  /** A lab report's date is its collection date. */
  date: plainDateSchema,
  fileUrl: fileUrlSchema.nullable(),
  bookingId: idSchema.nullable(),
  pinned: z.boolean(),
  source: z.enum(['user', 'provider']),
  providerName: z.string().nullable(),
  /** Null unless a lab published the record. */
  reportStatus: reportStatusSchema.nullable(),
  /** 0 unless a lab published the record. */
  reportVersion: z.int(),
  isCorrected: z.boolean(),
  /** True until this user opens the current version of a lab's report. */
  isUnread: z.boolean(),
  resultCount: z.int(),
  outsideRangeCount: z.int(),
  inRangeCount: z.int(),
  /** True if the lab marked one of the current values as critical. */
  hasCriticalResult: z.boolean(),
});
export type HealthRecord = z.infer<typeof recordSchema>;

export function getRecordTitle(
  record: Pick<HealthRecord, 'title' | 'localizedTitle'>,
  language: Language,
): string {
  return record.localizedTitle?.[language] ?? record.title;
}

/** `before` is null for an added row, and `after` for a removed one. */
export const resultChangeSchema = z.object({
  test: z.string(),
  analyteCode: z.string().nullable(),
  before: printedRowSchema.nullable(),
  after: printedRowSchema.nullable(),
});
export type ResultChange = z.infer<typeof resultChangeSchema>;

export const reportVersionSchema = z.object({
  version: z.int(),
  status: reportStatusSchema,
  publishedAt: timestampSchema,
  file: storedFileSchema,
  /** Null unless this version is a correction. */
  reason: z.string().nullable(),
  /** Empty unless this version is a correction. */
  changes: z.array(resultChangeSchema),
});
export type ReportVersion = z.infer<typeof reportVersionSchema>;

export const reportTestSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  isReported: z.boolean(),
});
export type ReportTest = z.infer<typeof reportTestSchema>;

export const reportSchema = z.object({
  /** The booked tests. Those not reported are still to follow. */
  tests: z.array(reportTestSchema),
  /** Printed names of the rows that a partial report left without a value. */
  pendingRowNames: z.array(z.string()),
  /** Newest first. */
  versions: z.array(reportVersionSchema),
});
export type Report = z.infer<typeof reportSchema>;

export const recordResultSchema = resultSchema.extend({
  previous: previousResultSchema.nullable(),
});
export type RecordResult = z.infer<typeof recordResultSchema>;

export const recordDetailSchema = recordSchema.extend({
  file: storedFileSchema.nullable(),
  /** The uploader of a record that the family added. */
  addedByName: z.string().nullable(),
  /** True if this user may edit and delete the record. */
  canEdit: z.boolean(),
  /** In the report's order. */
  results: z.array(recordResultSchema),
  report: reportSchema.nullable(),
  /** One entry per person, the latest first. */
  openedBy: z.array(
    z.object({
      name: z.string(),
      isSelf: z.boolean(),
      openedAt: timestampSchema,
    }),
  ),
});
export type RecordDetail = z.infer<typeof recordDetailSchema>;

export const recordDraftSchema = z.object({
  file: storedFileSchema,
  reading: readingSchema,
  nameCheck: z.enum(NAME_MATCHES),
});
export type RecordDraft = z.infer<typeof recordDraftSchema>;

export const recordFieldsSchema = z.object({
  title: createRequiredTextSchema(120),
  type: recordTypeSchema,
  date: plainDateSchema,
});

/** Only a `lab_report` keeps rows, and only its file's name is checked. */
const recordRowsShape = {
  rows: z
    .array(printedRowSchema)
    .max(MAX_ROW_COUNT, 'too_many_rows')
    .optional(),
  confirmNameMismatch: z.boolean().default(false),
};

export const MAX_VISIBILITY_BATCH_SIZE = 500;

export const recordRoutes = {
  listRecords: defineRoute({
    method: 'GET',
    path: '/records',
    summary: "List a member's or the family's records: pinned, then newest",
    access: ['patient'],
    query: pageQuerySchema.extend({
      memberId: idSchema.optional(),
      type: recordTypeSchema.optional(),
      /** Words of a title, lab or test name, in any of the three languages. */
      search: createTextSchema(100).optional(),
    }),
    response: createPageSchema(recordSchema),
  }),
  listVisibleRecords: defineRoute({
    method: 'POST',
    path: '/records/visibility',
    summary:
      'Say which cached records the user may still see, without opening them',
    access: ['patient'],
    body: z.object({
      recordIds: z.array(idSchema).max(MAX_VISIBILITY_BATCH_SIZE),
    }),
    response: z.object({
      recordIds: z.array(idSchema),
      /** The version of each corrected record's newest correction. Copies of earlier versions are outdated. */
      correctionVersions: z.record(idSchema, z.int()),
    }),
  }),
  getNewestReport: defineRoute({
    method: 'GET',
    path: '/members/:id/newest-report',
    summary: "Get a member's most recently issued lab report",
    access: ['patient'],
    params: idParamsSchema,
    response: z.object({record: recordSchema.nullable()}),
  }),
  getRecordDraft: defineRoute({
    method: 'GET',
    path: '/members/:id/record-draft',
    summary:
      "Read an uploaded lab report and check its name against a member's",
    access: ['patient'],
    params: idParamsSchema,
    query: z.object({fileUrl: fileUrlSchema}),
    response: recordDraftSchema,
  }),
  createRecord: defineRoute({
    method: 'POST',
    path: '/records',
    summary: "Add an uploaded file to a member's records",
    access: ['patient'],
    idempotent: true,
    body: recordFieldsSchema.extend({
      memberId: idSchema,
      fileUrl: fileUrlSchema,
      ...recordRowsShape,
    }),
    response: recordSchema,
    status: 201,
  }),
  getRecord: defineRoute({
    method: 'GET',
    path: '/records/:id',
    summary: 'Open a record; this is logged and marks it as read',
    access: ['patient'],
    params: idParamsSchema,
    response: recordDetailSchema,
  }),
  updateRecord: defineRoute({
    method: 'PATCH',
    path: '/records/:id',
    summary: "Pin any record, or edit one's own upload",
    access: ['patient'],
    params: idParamsSchema,
    body: recordFieldsSchema
      .partial()
      .extend({pinned: z.boolean().optional(), ...recordRowsShape}),
    response: recordSchema,
  }),
  deleteRecord: defineRoute({
    method: 'DELETE',
    path: '/records/:id',
    summary: "Delete one's own upload with its file and results",
    access: ['patient'],
    params: idParamsSchema,
    response: 'empty',
  }),
  downloadFhirBundle: defineRoute({
    method: 'GET',
    path: '/records/:id/fhir',
    summary: 'Download a lab report as an ABDM FHIR R4 document bundle',
    access: ['patient'],
    params: idParamsSchema,
    response: 'file',
  }),
};
