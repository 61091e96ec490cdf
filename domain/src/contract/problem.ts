import {z} from 'zod';
import type {Language} from '../language';
import {BOOKING_FIELD_ERRORS, BOOKING_PROBLEMS} from './problems/booking';
import {COMMON_FIELD_ERRORS, COMMON_PROBLEMS} from './problems/common';
import {EMERGENCY_FIELD_ERRORS, EMERGENCY_PROBLEMS} from './problems/emergency';
import {HEALTH_FIELD_ERRORS, HEALTH_PROBLEMS} from './problems/health';
import {
  MEDICATION_FIELD_ERRORS,
  MEDICATION_PROBLEMS,
} from './problems/medications';
import {CHAT_FIELD_ERRORS, CHAT_PROBLEMS} from './problems/chat';
import {PEOPLE_FIELD_ERRORS, PEOPLE_PROBLEMS} from './problems/people';

export const PROBLEMS = {
  ...COMMON_PROBLEMS,
  ...PEOPLE_PROBLEMS,
  ...EMERGENCY_PROBLEMS,
  ...HEALTH_PROBLEMS,
  ...BOOKING_PROBLEMS,
  ...CHAT_PROBLEMS,
  ...MEDICATION_PROBLEMS,
};
export type ProblemCode = keyof typeof PROBLEMS;

export const FIELD_ERRORS = {
  ...COMMON_FIELD_ERRORS,
  ...PEOPLE_FIELD_ERRORS,
  ...EMERGENCY_FIELD_ERRORS,
  ...HEALTH_FIELD_ERRORS,
  ...BOOKING_FIELD_ERRORS,
  ...CHAT_FIELD_ERRORS,
  ...MEDICATION_FIELD_ERRORS,
};
export type FieldErrorCode = keyof typeof FIELD_ERRORS;

/** An RFC 9457 body. `title` and `message` follow the Accept-Language header. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  title: z.string(),
  errors: z
    .array(z.object({field: z.string(), code: z.string(), message: z.string()}))
    .optional(),
  retryAfterSeconds: z.int().optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(PROBLEMS, code);
}

/** Maps a zod issue message to its field error code; zod's own messages map to `invalid`. */
export function toFieldErrorCode(message: string): FieldErrorCode {
  return Object.hasOwn(FIELD_ERRORS, message)
    ? (message as FieldErrorCode)
    : 'invalid';
}

export function getFieldErrorMessage(code: string, language: Language): string {
  return FIELD_ERRORS[toFieldErrorCode(code)][language];
}
