import type {notices as english} from '../en/notices';

export const notices: typeof english = {
  title: 'నోటిఫికేషన్లు',
  unreadCount: '{{count}} చదవనివి',
  unread: 'కొత్తది',
  markAllRead: 'అన్నీ చదివినట్లు గుర్తించండి',
  emptyTitle: 'ఇంకా నోటిఫికేషన్లు లేవు',
  emptyMessage: 'బుకింగ్‌లు, రిపోర్టులు, అనుమతుల సమాచారం ఇక్కడికి వస్తుంది.',
};
