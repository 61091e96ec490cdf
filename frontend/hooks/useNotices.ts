import {
  noticeRoutes,
  type Notice,
  type NoticeSubject,
} from '@kushalam/domain/contract/notices';
import type {Page} from '@kushalam/domain/contract/page';
import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {openNoticeTarget} from '../navigation/openNoticeTarget';
import {useApiMutation} from './useApiMutation';
import {useApiPages, type PagesResult} from './useApiPages';
import {useApiQuery} from './useApiQuery';
import {useLiveEvent} from './useLiveEvent';
import {useServices} from './useServices';

const {listNotices, markNoticeRead, markAllNoticesRead} = noticeRoutes;

const UNREAD_SUMMARY_INPUT = {query: {limit: 1}};

// A change of consent hides or shows a member's notices.
const NOTICE_EVENTS = ['notice.new', 'member.changed'] as const;

export function useNotices(): PagesResult<Page<Notice>> {
  return useApiPages(listNotices, {query: {}}, {events: NOTICE_EVENTS});
}

export function useUnreadNoticeCount(): number {
  const {data} = useApiQuery(listNotices, UNREAD_SUMMARY_INPUT, {
    events: NOTICE_EVENTS,
  });
  return data?.unreadCount ?? 0;
}

/** Marks the notices about a subject as read while the focused screen shows it. */
export function useMarkSubjectRead(
  {type, id}: NoticeSubject,
  subjectQuery: Pick<UseQueryResult, 'isSuccess' | 'isFetching'>,
): void {
  const isFocused = useIsFocused();
  // A cached copy may predate what the notices announce.
  const isLoaded = subjectQuery.isSuccess && !subjectQuery.isFetching;
  // Shares the bell's query, which live events keep current, so mounting sends no request.
  const {data, dataUpdatedAt} = useApiQuery(listNotices, UNREAD_SUMMARY_INPUT, {
    events: NOTICE_EVENTS,
    staleTime: Infinity,
  });
  const {mutate: markRead} = useApiMutation(markAllNoticesRead, {
    invalidates: [listNotices],
  });
  const unreadTargets = data?.unreadTargets ?? [];
  const hasUnreadNotice = unreadTargets.some(
    target => target.type === type && target.id === id,
  );

  // `dataUpdatedAt` repeats the request for a notice that arrives during the previous one.
  useEffect(() => {
    if (isFocused && isLoaded && hasUnreadNotice) {
      markRead({query: {targetType: type, targetId: id}});
    }
  }, [isFocused, isLoaded, hasUnreadNotice, dataUpdatedAt, markRead, type, id]);
}

/** Returns a function that marks a notice as read and opens what it is about. */
export function useOpenNotice(): (notice: Notice) => void {
  const markRead = useApiMutation(markNoticeRead, {invalidates: [listNotices]});
  return notice => {
    if (!notice.readAt) {
      markRead.mutate({params: {id: notice.id}});
    }
    openNoticeTarget(notice.target);
  };
}

export function useNewNotice(handler: (notice: Notice) => void): void {
  const {client, sessionStore} = useServices();
  useLiveEvent('notice.new', ({noticeId}) => {
    client.request(listNotices, {query: {limit: 5}}).then(
      ({items}) => {
        const notice = items.find(item => item.id === noticeId);
        if (notice && sessionStore.getState().session) {
          handler(notice);
        }
      },
      () => {
        // The notice is still in the inbox, which is refetched on reconnecting.
      },
    );
  });
}
