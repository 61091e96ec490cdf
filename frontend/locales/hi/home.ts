import type {home as english} from '../en/home';

export const home: typeof english = {
  switchTo: '{{name}} को चुनें',
  switchProfile: 'प्रोफ़ाइल बदलें',
  emptyFamily: {
    title: 'आप किनकी देखभाल करते हैं?',
    message: 'माता-पिता या बच्चों को जोड़ें, उनकी जाँच बुक करें और रिपोर्ट यहीं रखें।',
  },
  services: {
    homeCare: 'घर पर देखभाल',
    medicines: 'दवा मँगाएँ',
    packages: 'पैकेज',
    packagesHint: 'नियमित देखभाल पर बचत करें',
  },
  bloodPressure: 'बीपी',
  easy: {
    name: 'आसान होम',
    description: 'बड़े अक्षर, और सिर्फ़ आपकी अगली खुराक, विज़िट और रिपोर्ट।',
    offer: 'क्या आपको आसान होम चाहिए?',
    offerNote: 'इसे सेटिंग में बदल सकते हैं।',
    accept: 'हाँ, चाहिए',
    decline: 'नहीं चाहिए',
    nextDose: 'अगली खुराक',
    noDose: 'कोई नहीं। दवा जोड़ने के लिए दबाएँ।',
    nextVisit: 'अगली विज़िट',
    noVisit: 'कोई बुकिंग नहीं',
    everythingElse: 'बाकी सब',
  },
  reviewRequest: 'अनुरोध देखें',
  provider: {
    roles: {
      doctor: 'डॉक्टर',
      nutritionist: 'डाइटीशियन',
      lab: 'लैब पार्टनर',
      care_assistant: 'देखभाल सहायक',
      pharmacy: 'फ़ार्मेसी पार्टनर',
    },
    pending: {
      title: 'हम आपका रजिस्ट्रेशन जाँच रहे हैं',
      message: 'कुशलम टीम के वेरिफ़ाई करते ही आपके काम यहाँ दिखेंगे।',
    },
    rejected: {
      title: 'यह खाता वेरिफ़ाई नहीं है',
      message:
        'आप काम नहीं ले सकते और मरीज़ों की जानकारी नहीं देख सकते। दोबारा जाँच के लिए कुशलम में अपने संपर्क से बात करें।',
    },
  },
};
