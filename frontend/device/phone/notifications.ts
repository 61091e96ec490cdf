import {
  noticeTargetSchema,
  type NoticeTarget,
} from '@kushalam/domain/contract/notices';
import {Linking} from 'react-native';
import type {Notifications} from '../Device';

/** A `Notifier` sets a notification's link to `kushalam://notice?type=booking&id=…`. */
const NOTICE_LINK_PREFIX = 'kushalam://notice?';

function parseNoticeLink(url: string | null): NoticeTarget | undefined {
  if (!url?.startsWith(NOTICE_LINK_PREFIX)) {
    return undefined;
  }
  const query = new URLSearchParams(url.slice(NOTICE_LINK_PREFIX.length));
  return noticeTargetSchema.safeParse(Object.fromEntries(query)).data;
}

export function createNotifications(): Notifications {
  const listeners = new Set<(target: NoticeTarget) => void>();
  // Holds a tap until the app has started and subscribed.
  let pendingTarget: NoticeTarget | undefined;

  function deliverPendingTap(): void {
    const target = pendingTarget;
    if (target && listeners.size > 0) {
      pendingTarget = undefined;
      listeners.forEach(listener => listener(target));
    }
  }

  function handleLink(url: string | null): void {
    pendingTarget = parseNoticeLink(url) ?? pendingTarget;
    deliverPendingTap();
  }

  void Linking.getInitialURL().then(handleLink);
  Linking.addEventListener('url', event => handleLink(event.url));

  return {
    subscribeToTaps: listener => {
      listeners.add(listener);
      deliverPendingTap();
      return () => listeners.delete(listener);
    },
  };
}
