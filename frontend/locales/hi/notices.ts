import type {notices as english} from '../en/notices';

export const notices: typeof english = {
  title: 'सूचनाएँ',
  unreadCount: '{{count}} बिना पढ़ी',
  unread: 'नई',
  markAllRead: 'सब पढ़ ली गईं',
  emptyTitle: 'अभी कोई सूचना नहीं',
  emptyMessage: 'बुकिंग, रिपोर्ट और सहमति की खबरें यहाँ आएँगी।',
};
