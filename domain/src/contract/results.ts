import {z} from 'zod';
import {languageSchema} from '../language';
import {normalizeDigits} from '../text';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  plainDateSchema,
} from './fields';
import {MAX_PAGE_SIZE, pageQuerySchema} from './page';
import {defineRoute} from './route';

export const MAX_ROW_COUNT = 500;

/** A row as a person checked it against the report. An empty `value` is not a result. */
export const checkedRowSchema = z.object({
  test: createRequiredTextSchema(160),
  value: createTextSchema(160).overwrite(normalizeDigits),
  unit: createTextSchema(60).default(''),
  range: createTextSchema(600).overwrite(normalizeDigits).default(''),
});
export type CheckedRow = z.infer<typeof checkedRowSchema>;

/** `unknown` covers a missing range and a value that cannot be judged. It is never "in range". */
export const resultFlagSchema = z.enum([
  'low',
  'high',
  'abnormal',
  'normal',
  'unknown',
]);
export type ResultFlag = z.infer<typeof resultFlagSchema>;

/** `test`, `value`, `unit` and `range` are as printed. */
export const resultSchema = z.object({
  test: z.string(),
  value: z.string(),
  unit: z.string(),
  range: z.string(),
  /** The matched analyte's LOINC code. Null for an unknown or doubtful test. */
  loinc: z.string().nullable(),
  flag: resultFlagSchema,
  /** In the printed unit. Null unless the value is an exact number. */
  numericValue: z.number().nullable(),
  /** The limits that apply to this patient, in the printed unit. */
  rangeLow: z.number().nullable(),
  rangeHigh: z.number().nullable(),
  isCritical: z.boolean(),
});
export type Result = z.infer<typeof resultSchema>;

export const previousResultSchema = z.object({
  recordId: idSchema,
  collectedOn: plainDateSchema,
  value: z.string(),
  unit: z.string(),
});
export type PreviousResult = z.infer<typeof previousResultSchema>;

export const datedResultSchema = resultSchema.extend({
  recordId: idSchema,
  collectedOn: plainDateSchema,
  /** Null for a result added by the family. */
  providerName: z.string().nullable(),
});
export type DatedResult = z.infer<typeof datedResultSchema>;

export const latestResultSchema = datedResultSchema.extend({
  loinc: z.string(),
  previous: previousResultSchema.nullable(),
});
export type LatestResult = z.infer<typeof latestResultSchema>;

const memberQuerySchema = z.object({memberId: idSchema});

export const resultRoutes = {
  listLatestResults: defineRoute({
    method: 'GET',
    path: '/results/latest',
    summary: "List each analyte's newest result for a member, newest first",
    access: ['patient'],
    query: memberQuerySchema,
    response: z.object({items: z.array(latestResultSchema)}),
  }),
  getTrend: defineRoute({
    method: 'GET',
    path: '/results/trends/:loinc',
    summary: "List one analyte's results across labs, newest first",
    access: ['patient'],
    params: z.object({loinc: z.string().regex(/^\d{1,7}-\d$/)}),
    query: memberQuerySchema.extend({
      cursor: pageQuerySchema.shape.cursor,
      limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
    }),
    response: z.object({
      items: z.array(datedResultSchema),
      nextCursor: z.string().nullable(),
    }),
  }),
  downloadResultSummary: defineRoute({
    method: 'GET',
    path: '/results/summary',
    summary: "Download a one-page PDF of a member's recent results",
    access: ['patient'],
    query: memberQuerySchema.extend({language: languageSchema.default('en')}),
    response: 'file',
  }),
};
