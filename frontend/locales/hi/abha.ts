import type {abha as english} from '../en/abha';

export const abha: typeof english = {
  title: 'ABHA हेल्थ आईडी',
  notLinked: 'सरकारी हेल्थ आईडी जोड़ें',
  consentNeeded: 'इसके लिए उनकी सहमति चाहिए',
  introTitle: 'ABHA कार्ड हमेशा पास रखें',
  introMessage:
    'एक बार OTP से जोड़ें, फिर ABHA वाले किसी भी अस्पताल में इसका QR कोड दिखाएँ।',
  linkBy: 'किससे जोड़ें',
  number: 'ABHA नंबर',
  address: 'ABHA पता',
  checkNumber: 'इस नंबर को कार्ड से मिला लें। कोई अंक गलत हो सकता है।',
  sendOtp: 'OTP भेजें',
  otpHeading: 'OTP डालें',
  otpMessage:
    'ABHA ने इसे {{mobileEnding}} पर खत्म होने वाले नंबर पर SMS से भेजा है। यह 10 मिनट तक चलेगा।',
  link: 'ABHA जोड़ें',
  startAgain: 'दूसरा ABHA डालें',
  linked: 'जुड़ा है',
  qrLabel: 'ABHA का QR कोड',
  usage: 'इसे अस्पताल के रजिस्ट्रेशन काउंटर पर दिखाएँ। यह बिना इंटरनेट के भी खुलता है।',
  otherPerson:
    'इस ABHA का नाम, लिंग या जन्म का साल {{memberName}} से नहीं मिलता। अगर यह किसी और का है, तो इसे हटा दें।',
  unlink: 'लिंक हटाएँ',
  unlinkTitle: 'इस ABHA का लिंक हटाएँ?',
  unlinkMessage:
    'यह कार्ड पूरे परिवार के लिए कुशलम से हट जाएगा। ABHA चालू रहेगा, और आप इसे फिर से जोड़ सकते हैं।',
};
