import type {home as english} from '../en/home';

export const home: typeof english = {
  switchTo: '{{name}} को चुनें',
  switchProfile: 'प्रोफ़ाइल बदलें',
  emptyFamily: {
    title: 'आप किनकी देखभाल करते हैं?',
    message: 'माता-पिता या बच्चों को जोड़ें, उनकी जाँच बुक करें और रिपोर्ट यहीं रखें।',
  },
  addRecord: 'रिकॉर्ड जोड़ें',
  reviewRequest: 'अनुरोध देखें',
  provider: {
    roles: {
      doctor: 'डॉक्टर',
      nutritionist: 'आहार विशेषज्ञ',
      lab: 'लैब पार्टनर',
      care_assistant: 'देखभाल सहायक',
      pharmacy: 'फ़ार्मेसी पार्टनर',
    },
    pending: {
      title: 'हम आपका रजिस्ट्रेशन जाँच रहे हैं',
      message: 'कुशलम टीम के सत्यापन के बाद आपके काम यहाँ दिखेंगे।',
    },
    rejected: {
      title: 'यह खाता सत्यापित नहीं है',
      message:
        'आप काम नहीं ले सकते और मरीज़ों की जानकारी नहीं देख सकते। दोबारा जाँच के लिए कुशलम में अपने संपर्क से बात करें।',
    },
    verified: {
      title: 'अभी आपके लिए कोई काम नहीं है',
      message: 'आपका खाता सत्यापित है। फ़िलहाल परिवार सिर्फ़ लैब जाँच बुक कर सकते हैं।',
    },
  },
};
