import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'सेटिंग',
  signOut: 'साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage:
    'इस फ़ोन में सेव सब कुछ हट जाएगा। वह आपके खाते में रहेगा और दोबारा साइन इन करने पर मिल जाएगा।',
  signOutEverywhere: 'बाकी सभी फ़ोन से भी',
  signOutEverywhereHint: 'अगर कोई फ़ोन खो गया हो या किसी को दे दिया हो।',
  languageHint: 'ऐप के लिए, और आपको भेजे जाने वाले SMS के लिए।',
  privacyHint: 'हम क्या रखते हैं, और हमसे संपर्क',
  notices: {
    title: 'सूचनाएँ',
    message:
      'चुनें कि किन बातों पर फ़ोन में अलर्ट या SMS आए। होम की घंटी में सब कुछ दिखता रहेगा।',
    categories: {
      bookings: 'बुकिंग की खबरें',
      reminders: 'विज़िट से पहले याद दिलाना',
      reports: 'नई लैब रिपोर्ट',
      refunds: 'रिफ़ंड',
      messages: 'चैट के मैसेज',
    },
    alwaysOn: 'आपकी सुरक्षा के लिए ये हमेशा आएँगी',
    critical: 'गंभीर नतीजे',
    corrections: 'सुधारी गई या वापस ली गई रिपोर्ट',
    consent: 'सहमति के अनुरोध और बदलाव',
  },
};
