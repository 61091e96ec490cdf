export const notices = {
  title: 'Notifications',
  unreadCount: '{{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'News of bookings, reports and consent arrives here.',
};
