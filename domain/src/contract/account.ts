import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {userSchema} from './auth';
import {idSchema, paiseSchema, timestampSchema} from './fields';
import {defineRoute} from './route';

/** The notices that can be muted. Consent, corrections, withdrawals and critical results cannot. */
export const NOTICE_CATEGORIES = [
  'bookings',
  'reminders',
  'reports',
  'refunds',
  'messages',
] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

const noticePreferencesSchema = z.object({
  mutedCategories: z
    .array(z.enum(NOTICE_CATEGORIES))
    .max(NOTICE_CATEGORIES.length),
});
export type NoticePreferences = z.infer<typeof noticePreferencesSchema>;

const operatorSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

const deletionPreviewSchema = z.object({
  deletionDueAt: timestampSchema,
  /** The unstarted bookings, which are cancelled at once. */
  cancellations: z.array(
    z.object({
      bookingId: idSchema,
      title: localizedTextSchema,
      patientName: z.string(),
      paidPaise: paiseSchema,
      refundPaise: paiseSchema,
    }),
  ),
  refundPaise: paiseSchema,
  unusedCreditCount: z.int(),
  relatives: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      /** False if the relative has no account and no other manager. */
      keepsRecords: z.boolean(),
    }),
  ),
  /** Those who manage the user's care. */
  managerNames: z.array(z.string()),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountRoutes = {
  getOperator: defineRoute({
    method: 'GET',
    path: '/operator',
    summary: "Get the operator's published contact",
    access: 'public',
    response: operatorSchema,
  }),
  getNoticePreferences: defineRoute({
    method: 'GET',
    path: '/me/notice-preferences',
    summary: 'Get the muted notice categories',
    access: ['patient'],
    response: noticePreferencesSchema,
  }),
  saveNoticePreferences: defineRoute({
    method: 'PUT',
    path: '/me/notice-preferences',
    summary: 'Choose the notice categories that send no push and no SMS',
    access: ['patient'],
    body: noticePreferencesSchema,
    response: noticePreferencesSchema,
  }),
  downloadArchive: defineRoute({
    method: 'GET',
    path: '/me/archive',
    summary:
      'Download a ZIP archive of the account and its consented members, or of one member',
    access: ['patient'],
    query: z.object({memberId: idSchema.optional()}),
    response: 'file',
  }),
  getDeletionPreview: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    summary: 'Describe what deleting the account would do',
    access: ['patient'],
    response: deletionPreviewSchema,
  }),
  requestDeletion: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Close the account now, and delete its data after 30 days',
    access: ['patient'],
    /** Refused with `refund_changed` unless it equals the current `refundPaise`. */
    body: z.object({expectedRefundPaise: paiseSchema}),
    response: 'empty',
  }),
  cancelDeletion: defineRoute({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Keep an account that is due for deletion, with its links',
    access: 'session',
    response: userSchema,
  }),
};
