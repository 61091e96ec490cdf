import {noticeRoutes, type Notice} from '@kushalam/domain/contract/notices';
import type {Page} from '@kushalam/domain/contract/page';
import {openNoticeTarget} from '../navigation/openNoticeTarget';
import {useApiMutation} from './useApiMutation';
import {useApiPages, type PagesResult} from './useApiPages';
import {useApiQuery} from './useApiQuery';
import {useLiveEvent} from './useLiveEvent';
import {useServices} from './useServices';

const {listNotices, markNoticeRead} = noticeRoutes;

// A change of consent hides or shows a member's notices.
const NOTICE_EVENTS = ['notice.new', 'member.changed'] as const;

export function useNotices(): PagesResult<Page<Notice>> {
  return useApiPages(listNotices, {query: {}}, {events: NOTICE_EVENTS});
}

export function useUnreadNoticeCount(): number {
  const {data} = useApiQuery(
    listNotices,
    {query: {limit: 1}},
    {events: NOTICE_EVENTS},
  );
  return data?.unreadCount ?? 0;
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
