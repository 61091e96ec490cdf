import type {homeCare as english} from '../en/homeCare';

export const homeCare: typeof english = {
  subtitle: 'ट्रेनिंग पाए हुए सहायक',
  choose: 'किस मदद की ज़रूरत है?',
  duration_one: '{{count}} घंटा',
  duration_other: '{{count}} घंटे',
  hasCredit: 'आपके पैकेज में है',
  none: 'अभी घर पर देखभाल की कोई सेवा नहीं है',
  unavailable: 'यह सेवा अब नहीं मिलती',
  chooseAnother: 'दूसरी सेवा चुनें',
  vitals: {
    hint: 'जो मापा है, सिर्फ़ वही लिखें। बाकी खाली छोड़ दें।',
    labels: {
      bpSys: 'ऊपर का बीपी',
      bpDia: 'नीचे का बीपी',
      pulse: 'नब्ज़',
      spo2: 'ऑक्सीजन',
      tempC: 'तापमान',
      sugarMgdl: 'शुगर',
    },
    units: {
      bpSys: 'सिस्टोलिक, mmHg',
      bpDia: 'डायस्टोलिक, mmHg',
      pulse: 'प्रति मिनट',
      spo2: 'SpO2, %',
      tempC: '°C',
      sugarMgdl: 'mg/dL',
    },
    conversion: 'क्या यह {{fahrenheit}} °F है? यह {{celsius}} °C के बराबर है।',
    useCelsius: '{{celsius}} °C लिखें',
    save: 'रीडिंग सेव करें',
    noneYet: 'अभी कोई रीडिंग नहीं लिखी गई',
    addMore: 'नई रीडिंग जोड़ें',
  },
  alarm: {
    title: 'यह इमरजेंसी हो सकती है',
    high: 'बहुत ज़्यादा',
    low: 'बहुत कम',
    doNotWait: 'मरीज़ की तबीयत ठीक न हो तो अभी कॉल करें। कुशलम मदद नहीं भेज सकता।',
    confirmTitle: 'क्या यह रीडिंग सही है?',
    confirm: 'हाँ, परिवार को बताएँ',
    measureAgain: 'दोबारा मापें',
  },
  checkOut: {
    note: 'परिवार के लिए नोट',
    hint: 'आपने क्या किया और मरीज़ कैसे हैं। इसे बाद में बदला नहीं जा सकता।',
    submit: 'नोट सेव कर विज़िट पूरी करें',
    filed: 'विज़िट {{name}} के रिकॉर्ड में जुड़ गई',
  },
  record: {
    vitals: 'रीडिंग',
    note: 'सहायक का नोट',
    noVitals: 'इस विज़िट में कोई रीडिंग नहीं ली गई।',
    disclaimer:
      'सिर्फ़ चिंताजनक रीडिंग पर निशान लगता है। बाकी का मतलब डॉक्टर बता सकते हैं।',
    openFile: 'PDF खोलें',
  },
};
