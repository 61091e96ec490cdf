export const chat = {
  title: 'Chat',
  listTitle: 'Chats',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  emptyTitle: 'No chats yet',
  emptyMessage:
    'Each booking has its own chat. Open a booking to write the first message.',
  emptyThread: 'No messages yet. Write the first one below.',
  participantsTitle: 'Who is in this chat',
  participantsPending:
    '{{names}}. No doctor, lab, assistant or pharmacy is in this chat at present.',
  showOlder: 'Show earlier messages',
  you: 'You',
  deletedAccount: 'Deleted account',
  message: 'Message',
  send: 'Send',
  attach: 'Attach a file',
  removeAttachment: 'Remove the file',
  openAttachment: 'Open {{name}}',
  openBooking: 'Open the booking',
  notWatched: 'This chat is not watched for emergencies.',
  disconnected: 'You can send once you are connected.',
};
