import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {ROLES} from '../roles';
import {normalizeText} from '../text';
import {idParamsSchema, idSchema, timestampSchema} from './fields';
import {fileUrlSchema, storedFileSchema} from './files';
import {createPageSchema, MAX_PAGE_SIZE, pageQuerySchema} from './page';
import {defineRoute} from './route';
import type {SocketRequest} from './socketRequest';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGES_PER_MINUTE = 30;
const DEFAULT_MESSAGE_PAGE_SIZE = 50;

/** Normalizes each line, and keeps line breaks with at most one empty line in a row. */
export function normalizeMessageText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(normalizeText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

const sequenceSchema = z.coerce.number<number>().pipe(z.int32().nonnegative());

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Increases within a thread in commit order. It is the cursor of `after` and `before`. */
  sequence: z.int(),
  senderId: idSchema.nullable(),
  /** Null once the sender's account is deleted. */
  senderName: z.string().nullable(),
  text: z.string().nullable(),
  attachmentUrl: z.string().nullable(),
  attachment: storedFileSchema.pick({name: true, mimeType: true}).nullable(),
  sentAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof messageSchema>;

const threadHeaderSchema = z.object({
  /** Equal to `bookingId`. */
  id: idSchema,
  bookingId: idSchema,
  /** Null for the provider. */
  memberId: idSchema.nullable(),
  title: localizedTextSchema,
  patientName: z.string(),
  providerName: z.string().nullable(),
  unreadCount: z.int(),
});
export type ThreadHeader = z.infer<typeof threadHeaderSchema>;

const threadSummarySchema = threadHeaderSchema.extend({
  lastMessage: messageSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const threadSchema = threadHeaderSchema.extend({
  participantIds: z.array(idSchema),
  /** In the order of `participantIds`. */
  participantNames: z.array(z.string()),
});
export type Thread = z.infer<typeof threadSchema>;

const messagePageSchema = z.object({
  /** Oldest first. */
  items: z.array(messageSchema),
  /** More messages follow `after`, or otherwise precede this page. */
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const chatRoutes = {
  listThreads: defineRoute({
    method: 'GET',
    path: '/threads',
    summary: 'List the threads that have messages, most recent first',
    access: ROLES,
    query: pageQuerySchema,
    response: createPageSchema(threadSummarySchema),
  }),
  getThread: defineRoute({
    method: 'GET',
    path: '/threads/:id',
    summary: "Get a booking's thread by the booking's id",
    access: ROLES,
    params: idParamsSchema,
    response: threadSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/threads/:id/messages',
    summary:
      'List the messages that follow the sequence `after`, or else the newest ones below `before`',
    access: ROLES,
    params: idParamsSchema,
    query: z.object({
      after: sequenceSchema.optional(),
      before: sequenceSchema.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_PAGE_SIZE)
        .default(DEFAULT_MESSAGE_PAGE_SIZE),
    }),
    response: messagePageSchema,
  }),
  markThreadRead: defineRoute({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark the messages up to a sequence as read',
    access: ROLES,
    params: idParamsSchema,
    body: z.object({sequence: z.int32().nonnegative()}),
    response: 'empty',
  }),
  countUnreadMessages: defineRoute({
    method: 'GET',
    path: '/messages/unread',
    summary: 'Count the unread messages of every thread',
    access: ROLES,
    response: z.object({unreadCount: z.int()}),
  }),
  downloadAttachment: defineRoute({
    method: 'GET',
    path: '/messages/:id/attachment',
    summary: "Download a message's attachment",
    access: ROLES,
    params: idParamsSchema,
    response: 'file',
  }),
};

export const chatRequests = {
  sendMessage: {
    name: 'message.send',
    access: ROLES,
    payload: z
      .object({
        threadId: idSchema,
        /** Chosen by the client. Sending it again returns the stored message. */
        id: idSchema.optional(),
        text: z
          .string()
          .overwrite(normalizeMessageText)
          .max(MAX_MESSAGE_LENGTH, 'message_too_long')
          .default(''),
        /** The `fileUrl` of the sender's own unused upload. */
        attachmentUrl: fileUrlSchema.optional(),
      })
      .refine(({text, attachmentUrl}) => !!text || !!attachmentUrl, {
        path: ['text'],
        error: 'required',
      }),
    response: messageSchema,
  },
} satisfies Record<string, SocketRequest>;
