import {z} from 'zod';
import {printedRowSchema} from '../results/row';
import {
  idParamsSchema,
  idSchema,
  personNameSchema,
  timestampSchema,
} from './fields';
import {reasonSchema} from './reports';
import {resultSchema} from './results';
import {defineRoute} from './route';

export const CRITICAL_REPEAT_MINUTES = 15;
export const CRITICAL_ATTENTION_MINUTES = 30;

export const ALERTING_ROLES = ['lab', 'care_assistant'] as const;

/** The critical values that a lab marked together, and that the family acknowledges together. */
const baseSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  patientName: z.string(),
  values: z.array(resultSchema),
  raisedAt: timestampSchema,
  /** The family's first acknowledgement. */
  acknowledgedAt: timestampSchema.nullable(),
  acknowledgedByName: z.string().nullable(),
});

export const criticalResultSchema = baseSchema.extend({
  memberId: idSchema,
  isAcknowledgedByUser: z.boolean(),
  /** Null until a report is published. */
  recordId: idSchema.nullable(),
  /** A care assistant raises one for an alarming vital sign. */
  providerKind: z.enum(ALERTING_ROLES),
  providerName: z.string(),
  providerPhone: z.string(),
});
export type CriticalResult = z.infer<typeof criticalResultSchema>;

export const criticalCallSchema = z.object({
  /** Who at the lab phoned. */
  callerName: personNameSchema,
  /** Whom they phoned. */
  calleeName: personNameSchema,
  outcome: z.enum(['reached', 'no_answer'], 'required'),
});

export const labCriticalResultSchema = baseSchema.extend({
  /** True from the repeat until somebody acknowledges or a call reaches somebody. */
  needsCall: z.boolean(),
  /** The booking's call-back number, then the patient's own. */
  phones: z.array(z.string()),
  /** Any other entry of `phones` is a family member's. */
  patientPhone: z.string().nullable(),
  calls: z.array(criticalCallSchema.extend({calledAt: timestampSchema})),
});
export type LabCriticalResult = z.infer<typeof labCriticalResultSchema>;

export const criticalResultRoutes = {
  listCriticalResults: defineRoute({
    method: 'GET',
    path: '/critical-results',
    summary:
      'List the critical results that the user has yet to acknowledge, oldest first',
    access: ['patient'],
    response: z.object({items: z.array(criticalResultSchema)}),
  }),
  getCriticalResult: defineRoute({
    method: 'GET',
    path: '/critical-results/:id',
    summary: 'Get one critical result, acknowledged or not',
    access: ['patient'],
    params: idParamsSchema,
    response: criticalResultSchema,
  }),
  acknowledgeCriticalResult: defineRoute({
    method: 'POST',
    path: '/critical-results/:id/acknowledge',
    summary: 'Acknowledge a critical result, which stops its escalation',
    access: ['patient'],
    params: idParamsSchema,
    response: criticalResultSchema,
  }),
  markCriticalResult: defineRoute({
    method: 'POST',
    path: '/bookings/:id/critical-results',
    summary: 'Tell the family of a critical value, with or without a report',
    access: ['lab'],
    idempotent: true,
    params: idParamsSchema,
    body: printedRowSchema.extend({
      value: printedRowSchema.shape.value.min(1, 'required'),
    }),
    response: labCriticalResultSchema,
    status: 201,
  }),
  listLabCriticalResults: defineRoute({
    method: 'GET',
    path: '/provider/critical-results',
    summary:
      "List the provider's critical results that nobody has confirmed, or all of one booking",
    access: ALERTING_ROLES,
    query: z.object({bookingId: idSchema.optional()}),
    response: z.object({items: z.array(labCriticalResultSchema)}),
  }),
  recordCriticalCall: defineRoute({
    method: 'POST',
    path: '/critical-results/:id/calls',
    summary: 'Record who phoned whom about a critical result',
    access: ALERTING_ROLES,
    idempotent: true,
    params: idParamsSchema,
    body: criticalCallSchema,
    response: labCriticalResultSchema,
    status: 201,
  }),
  withdrawCriticalResult: defineRoute({
    method: 'POST',
    path: '/critical-results/:id/withdrawal',
    summary: 'Withdraw a critical result that was marked in error',
    access: ALERTING_ROLES,
    params: idParamsSchema,
    body: z.object({reason: reasonSchema}),
    response: 'empty',
  }),
};
