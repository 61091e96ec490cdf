import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {idSchema, timestampSchema} from './fields';

/** `system` is Kushalam itself, or the payment gateway. */
export const partySchema = z.enum([
  'family',
  'provider',
  'operations',
  'system',
]);
export type Party = z.infer<typeof partySchema>;

// Step and action names are open sets, so that an older app accepts a newer server's response.

export const timelineEntrySchema = z.object({
  /** Unique within the timeline. */
  key: z.string(),
  step: z.string(),
  /** `current` is the newest step of an unfinished booking. */
  state: z.enum(['done', 'current', 'upcoming']),
  /** True for a step at which something went wrong. */
  isProblem: z.boolean(),
  title: localizedTextSchema,
  /** The reason, sample number, new time or gateway reference. */
  detail: localizedTextSchema.nullable(),
  /** Who took the step. Null for an automatic or upcoming step. */
  actorName: localizedTextSchema.nullable(),
  /** Null for an upcoming step. */
  occurredAt: timestampSchema.nullable(),
  /** For an upcoming step whose due time is known. */
  dueAt: timestampSchema.nullable(),
  /** The record that the step opens. */
  recordId: idSchema.nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const nextStepSchema = z.object({
  step: z.string(),
  /** Reads well before a time: "Report due". */
  title: localizedTextSchema,
  /** "Nothing for you to do", or what the reader can do. */
  hint: localizedTextSchema,
  owner: partySchema,
  dueAt: timestampSchema,
  /** The first promise. It differs from `dueAt` after the provider gave a new time. */
  firstDueAt: timestampSchema,
  /** True once the first promise has passed. */
  isOverdue: z.boolean(),
});
export type NextStep = z.infer<typeof nextStepSchema>;
