import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {ROLES} from '../roles';
import {idParamsSchema, idSchema, timestampSchema} from './fields';
import {pageQuerySchema} from './page';
import {defineRoute} from './route';

/** A target that is one item, not a list. */
const noticeSubjectSchema = z.object({
  type: z.enum(['booking', 'job', 'record', 'critical_result', 'thread']),
  id: idSchema,
});
export type NoticeSubject = z.infer<typeof noticeSubjectSchema>;

const noticeFilterSchema = z.object({
  targetType: noticeSubjectSchema.shape.type.optional(),
  targetId: idSchema.optional(),
});
export type NoticeFilter = z.infer<typeof noticeFilterSchema>;

/** What a notice opens. `job` is a booking as its provider sees it. */
export const noticeTargetSchema = z.union([
  noticeSubjectSchema,
  z.object({type: z.enum(['family', 'consents', 'worklist', 'packages'])}),
]);
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  /** The template's name, such as `report_ready`. */
  kind: z.string(),
  /** The member that the notice is about. Null for a notice to the account. */
  memberId: idSchema.nullable(),
  title: localizedTextSchema,
  body: localizedTextSchema,
  target: noticeTargetSchema,
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {
  listNotices: defineRoute({
    method: 'GET',
    path: '/notices',
    summary: 'List the inbox, newest first',
    access: ROLES,
    query: pageQuerySchema,
    response: z.object({
      items: z.array(noticeSchema),
      nextCursor: z.string().nullable(),
      unreadCount: z.int(),
      /** The distinct targets of the notices that `unreadCount` counts. */
      unreadTargets: z.array(noticeTargetSchema),
    }),
  }),
  markNoticeRead: defineRoute({
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark one notice as read',
    access: ROLES,
    params: idParamsSchema,
    response: 'empty',
  }),
  markAllNoticesRead: defineRoute({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark every notice as read, or every notice with one target',
    access: ROLES,
    query: noticeFilterSchema,
    response: 'empty',
  }),
};
