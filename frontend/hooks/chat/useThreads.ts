import {
  chatRoutes,
  type Thread,
  type ThreadSummary,
} from '@kushalam/domain/contract/chat';
import type {Page} from '@kushalam/domain/contract/page';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiPages, type PagesResult} from '../useApiPages';
import {useApiQuery} from '../useApiQuery';

// Consent and a job's assignment decide who is in a thread. Chat is not stored on the phone.
export const CHAT_QUERY_OPTIONS = {
  events: ['message.new', 'member.changed', 'booking.status'],
  persist: false,
} as const;

export function useThreads(): PagesResult<Page<ThreadSummary>> {
  return useApiPages(chatRoutes.listThreads, {query: {}}, CHAT_QUERY_OPTIONS);
}

export function useThread(bookingId: string): UseQueryResult<Thread> {
  return useApiQuery(
    chatRoutes.getThread,
    {params: {id: bookingId}},
    CHAT_QUERY_OPTIONS,
  );
}

export function useUnreadMessageCount(): number {
  const {data} = useApiQuery(
    chatRoutes.countUnreadMessages,
    {},
    CHAT_QUERY_OPTIONS,
  );
  return data?.unreadCount ?? 0;
}
