import {z} from 'zod';
import {plainDateSchema} from '../contract/fields';

const UNREAD_REASONS = [
  'no_text',
  'no_rows',
  'multiple_patients',
  'password_protected',
  'damaged',
  'too_many_pages',
  'too_complex',
  'timeout',
  'busy',
] as const;
export const unreadReasonSchema = z.enum(UNREAD_REASONS);
export type UnreadReason = z.infer<typeof unreadReasonSchema>;

/** One result as printed. An absent cell, or a pending test's value, is empty. */
export const readingRowSchema = z.object({
  test: z.string(),
  value: z.string(),
  unit: z.string(),
  range: z.string(),
  /** The title of the row's panel, such as "Urine routine". */
  section: z.string().optional(),
});
export type ReadingRow = z.infer<typeof readingRowSchema>;

/** What was read from a lab report. `unreadReason` is null exactly when there are rows. */
export const readingSchema = z.object({
  patientName: z.string().nullable(),
  collectedOn: plainDateSchema.nullable(),
  pageCount: z.int().nonnegative().nullable(),
  rows: z.array(readingRowSchema),
  unreadReason: unreadReasonSchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export function createEmptyReading(
  unreadReason: UnreadReason,
  pageCount: number | null = null,
): Reading {
  return {
    patientName: null,
    collectedOn: null,
    pageCount,
    rows: [],
    unreadReason,
  };
}
