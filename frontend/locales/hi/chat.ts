import type {chat as english} from '../en/chat';

export const chat: typeof english = {
  title: 'चैट',
  listTitle: 'सभी चैट',
  unreadCount_one: '{{count}} नया',
  unreadCount_other: '{{count}} नए',
  emptyTitle: 'अभी कोई चैट नहीं',
  emptyMessage: 'हर बुकिंग की अपनी चैट होती है। पहला मैसेज लिखने के लिए बुकिंग खोलें।',
  emptyThread: 'अभी कोई मैसेज नहीं है। पहला मैसेज नीचे लिखें।',
  participantsTitle: 'इस चैट में कौन है',
  participantsPending: '{{names}}। इस चैट में अभी कोई सेवा देने वाले नहीं हैं।',
  showOlder: 'पुराने मैसेज दिखाएँ',
  you: 'आप',
  deletedAccount: 'हटाया गया खाता',
  message: 'मैसेज',
  send: 'भेजें',
  attach: 'फ़ाइल जोड़ें',
  removeAttachment: 'फ़ाइल हटाएँ',
  openAttachment: '{{name}} खोलें',
  openBooking: 'बुकिंग खोलें',
  notWatched: 'इस चैट पर इमरजेंसी के लिए नज़र नहीं रखी जाती।',
  disconnected: 'कनेक्शन नहीं है। इंटरनेट आने पर भेज सकेंगे।',
};
