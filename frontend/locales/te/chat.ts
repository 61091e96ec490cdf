import type {chat as english} from '../en/chat';

export const chat: typeof english = {
  title: 'చాట్',
  listTitle: 'చాట్‌లు',
  unreadCount_one: '{{count}} కొత్తది',
  unreadCount_other: '{{count}} కొత్తవి',
  emptyTitle: 'ఇంకా చాట్‌లు లేవు',
  emptyMessage: 'ప్రతి బుకింగ్‌కు ఒక చాట్ ఉంటుంది. మొదటి మెసేజ్ రాయడానికి బుకింగ్ తెరవండి.',
  emptyThread: 'ఇంకా మెసేజ్‌లు లేవు. మొదటిది కింద రాయండి.',
  participantsTitle: 'ఈ చాట్‌లో ఉన్నవారు',
  participantsPending: '{{names}}. ప్రస్తుతం ఈ చాట్‌లో సేవ అందించేవారు ఎవరూ లేరు.',
  showOlder: 'పాత మెసేజ్‌లు చూడండి',
  you: 'మీరు',
  deletedAccount: 'తొలగించిన ఖాతా',
  message: 'మెసేజ్',
  send: 'పంపండి',
  attach: 'ఫైల్ జత చేయండి',
  removeAttachment: 'ఫైల్ తీసేయండి',
  openAttachment: '{{name}} తెరవండి',
  openBooking: 'బుకింగ్ తెరవండి',
  notWatched: 'అత్యవసరాల కోసం ఈ చాట్‌ను ఎవరూ గమనించరు.',
  disconnected: 'కనెక్షన్ లేదు. ఇంటర్నెట్ వచ్చాక పంపవచ్చు.',
};
