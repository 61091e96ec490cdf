import {z} from 'zod';
import {languageSchema} from '../language';
import {rowInterpretationSchema} from '../results/interpretRow';
import {printedRowSchema} from '../results/row';
import {idSchema, plainDateSchema} from './fields';
import {MAX_PAGE_SIZE, pageQuerySchema} from './page';
import {defineRoute} from './route';

export const resultSchema = printedRowSchema.extend({
  ...rowInterpretationSchema.shape,
  isCritical: z.boolean(),
});
export type Result = z.infer<typeof resultSchema>;

export const previousResultSchema = z.object({
  recordId: idSchema,
  reportVersion: z.int(),
  collectedOn: plainDateSchema,
  value: z.string(),
  unit: z.string(),
});
export type PreviousResult = z.infer<typeof previousResultSchema>;

export const datedResultSchema = resultSchema.extend({
  recordId: idSchema,
  reportVersion: z.int(),
  collectedOn: plainDateSchema,
  /** Null for a result added by the family. */
  providerName: z.string().nullable(),
});
export type DatedResult = z.infer<typeof datedResultSchema>;

export const latestResultSchema = datedResultSchema.extend({
  analyteCode: z.string(),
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
    path: '/results/trends/:analyteCode',
    summary: "List one analyte's results across labs, newest first",
    access: ['patient'],
    params: z.object({analyteCode: z.string().regex(/^\d{1,7}-\d$/)}),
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
