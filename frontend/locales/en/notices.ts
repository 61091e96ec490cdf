export const notices = {
  title: 'Notices',
  unreadCount: '{{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notices yet',
  emptyMessage: 'News of bookings, reports and consent arrives here.',
};
