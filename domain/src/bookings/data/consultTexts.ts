import type {JourneyTexts, StageText} from '../journey';
import {CHECKOUT_TEXTS, NOTHING_TO_DO} from './checkoutTexts';
import {CONFIRMATION_DUE, VISIT_TEXTS} from './visitTexts';

const JOIN_DUE = {
  en: 'Call must start',
  hi: 'जुड़ने का आखिरी समय',
  te: 'చేరడానికి గడువు',
};

const COMPLETED: StageText = {
  label: {en: 'Completed', hi: 'पूरा हुआ', te: 'పూర్తయింది'},
  headline: {
    en: 'The consult is complete',
    hi: 'परामर्श पूरा हो गया है',
    te: 'కన్సల్టేషన్ పూర్తయింది',
  },
};

export const CONSULT_TEXTS = {
  typeName: {en: 'Consult', hi: 'परामर्श', te: 'కన్సల్టేషన్'},
  stages: {
    ...CHECKOUT_TEXTS.stages,
    awaiting_provider: {
      label: {
        en: 'In the queue',
        hi: 'लाइन में',
        te: 'క్యూలో ఉన్నారు',
      },
      headline: {
        en: 'We are finding somebody who is free now',
        hi: 'हम देख रहे हैं कि अभी कौन खाली है',
        te: 'ఇప్పుడు ఎవరు ఖాళీగా ఉన్నారో చూస్తున్నాం',
      },
    },
    confirmed: {
      label: VISIT_TEXTS.stages.confirmed.label,
      headline: {
        en: 'The consult is confirmed',
        hi: 'परामर्श पक्का हो गया है',
        te: 'కన్సల్టేషన్ ఖరారైంది',
      },
    },
    patient_waiting: {
      label: {en: 'Patient joined', hi: 'मरीज़ जुड़े', te: 'పేషెంట్ చేరారు'},
      headline: {
        en: 'Waiting for the consultant to join',
        hi: 'डॉक्टर के जुड़ने का इंतज़ार है',
        te: 'డాక్టర్ చేరడం కోసం వేచి ఉన్నాం',
      },
    },
    provider_waiting: {
      label: {
        en: 'Waiting for the patient',
        hi: 'मरीज़ का इंतज़ार',
        te: 'పేషెంట్ చేరాలి',
      },
      headline: {
        en: 'The consultant is waiting. Join the call now.',
        hi: 'डॉक्टर इंतज़ार कर रहे हैं। अभी कॉल से जुड़ें।',
        te: 'డాక్టర్ వేచి ఉన్నారు. ఇప్పుడే కాల్‌లో చేరండి.',
      },
    },
    in_call: {
      label: {en: 'In progress', hi: 'जारी है', te: 'జరుగుతోంది'},
      headline: {
        en: 'The consult has started',
        hi: 'परामर्श शुरू हो गया है',
        te: 'కన్సల్టేషన్ మొదలైంది',
      },
    },
    completed: COMPLETED,
    rated: COMPLETED,
  },
  steps: {
    ...CHECKOUT_TEXTS.steps,
    confirmed: {
      title: {
        en: 'Consult confirmed',
        hi: 'परामर्श पक्का हुआ',
        te: 'కన్సల్టేషన్ ఖరారైంది',
      },
    },
    unaccepted: {
      title: {
        en: 'Cancelled because the slot was gone when the payment arrived',
        hi: 'भुगतान पहुँचने तक यह समय खाली नहीं रहा, इसलिए बुकिंग रद्द हुई',
        te: 'చెల్లింపు అందేసరికి ఈ సమయం ఖాళీగా లేనందున రద్దయింది',
      },
    },
    dropped: {
      title: {
        en: 'The consultant could not take this consult',
        hi: 'डॉक्टर यह परामर्श नहीं कर पाए',
        te: 'డాక్టర్ ఈ కన్సల్టేషన్ చేయలేకపోయారు',
      },
    },
    provider_unverified: {
      title: {
        en: 'The consultant no longer works with Kushalam',
        hi: 'ये डॉक्टर अब कुशलम के साथ नहीं हैं',
        te: 'ఈ డాక్టర్ ఇక కుశలంతో పనిచేయడం లేదు',
      },
    },
    rescheduled: {
      title: {
        en: 'Consult rescheduled',
        hi: 'परामर्श का समय बदला',
        te: 'కన్సల్టేషన్ సమయం మార్చారు',
      },
    },
    patient_joined: {
      title: {
        en: 'Patient joined the call',
        hi: 'मरीज़ कॉल से जुड़े',
        te: 'పేషెంట్ కాల్‌లో చేరారు',
      },
      upcomingTitle: {
        en: 'Patient joins the call',
        hi: 'मरीज़ कॉल से जुड़ेंगे',
        te: 'పేషెంట్ కాల్‌లో చేరాలి',
      },
    },
    provider_joined: {
      title: {
        en: 'Consultant joined the call',
        hi: 'डॉक्टर कॉल से जुड़े',
        te: 'డాక్టర్ కాల్‌లో చేరారు',
      },
      upcomingTitle: {en: 'The call', hi: 'कॉल', te: 'కాల్'},
    },
    patient_absent: {
      title: {
        en: 'Cancelled without a refund because the patient did not join',
        hi: 'मरीज़ के न जुड़ने से बुकिंग बिना रिफ़ंड रद्द हुई',
        te: 'పేషెంట్ చేరనందున రీఫండ్ లేకుండా రద్దయింది',
      },
    },
    provider_absent: {
      title: {
        en: 'Cancelled because the consultant did not join',
        hi: 'डॉक्टर के न जुड़ने से बुकिंग रद्द हुई',
        te: 'డాక్టర్ చేరనందున రద్దయింది',
      },
    },
    note_missing: {
      title: {
        en: 'Closed because no prescription or note came in a day',
        hi: 'एक दिन में पर्चा या सलाह न आने से बुकिंग बंद हुई',
        te: 'ఒక రోజులో చీటీ లేదా సలహా రానందున బుకింగ్ ముగిసింది',
      },
    },
    consult_completed: {
      title: {
        en: 'Prescription or advice in Records',
        hi: 'पर्चा या सलाह रिकॉर्ड में',
        te: 'చీటీ లేదా సలహా రికార్డుల్లో',
      },
    },
    rated: {
      title: {
        en: 'Consult rated',
        hi: 'परामर्श को रेटिंग दी',
        te: 'కన్సల్టేషన్‌కు రేటింగ్ ఇచ్చారు',
      },
      isHidden: true,
    },
  },
  waits: {
    ...CHECKOUT_TEXTS.waits,
    payment_started: {
      title: CHECKOUT_TEXTS.waits.payment_started.title,
      hint: {
        en: 'The slot is held for 10 minutes. After that, somebody else can book it.',
        hi: 'यह समय 10 मिनट तक आपके लिए रुका है। उसके बाद कोई और इसे बुक कर सकता है।',
        te: 'ఈ సమయం 10 నిమిషాలు మీ కోసం ఉంచుతాం. ఆ తర్వాత వేరొకరు బుక్ చేయవచ్చు.',
      },
    },
    confirmed: {title: CONFIRMATION_DUE, hint: NOTHING_TO_DO},
    provider_joined: {
      title: JOIN_DUE,
      hint: {
        en: 'The call opens 5 minutes before the start. If the consultant does not join, you get a full refund.',
        hi: 'कॉल 5 मिनट पहले खुलती है। डॉक्टर न जुड़ें तो पूरा रिफ़ंड मिलेगा।',
        te: 'కాల్ 5 నిమిషాల ముందు తెరుచుకుంటుంది. డాక్టర్ చేరకపోతే పూర్తి రీఫండ్ వస్తుంది.',
      },
    },
    patient_joined: {
      title: JOIN_DUE,
      hint: {
        en: 'Join now, or the consult ends with no refund',
        hi: 'अभी जुड़ें, नहीं तो परामर्श बिना रिफ़ंड के रद्द होगा',
        te: 'ఇప్పుడే చేరండి, లేకపోతే రీఫండ్ లేకుండా రద్దవుతుంది',
      },
    },
    consult_completed: {
      title: {
        en: 'Prescription or advice due',
        hi: 'पर्चे या सलाह का समय',
        te: 'చీటీ లేదా సలహా గడువు',
      },
      hint: {
        en: 'If it does not come by then, you get a full refund',
        hi: 'तब तक न आए तो पूरा रिफ़ंड मिलेगा',
        te: 'అప్పటికి రాకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
  },
  reasons: CHECKOUT_TEXTS.reasons,
} satisfies JourneyTexts;

export const CONSULT_NOW_TEXTS = {
  ...CONSULT_TEXTS,
  typeName: {en: 'Consult now', hi: 'अभी परामर्श', te: 'ఇప్పుడే కన్సల్టేషన్'},
  stages: {
    ...CONSULT_TEXTS.stages,
    confirmed: {
      ...CONSULT_TEXTS.stages.confirmed,
      headline: {
        en: 'It is your turn. Join the call now.',
        hi: 'आपकी बारी आ गई है। अभी कॉल से जुड़ें।',
        te: 'మీ వంతు వచ్చింది. ఇప్పుడే కాల్‌లో చేరండి.',
      },
    },
  },
  steps: {
    ...CONSULT_TEXTS.steps,
    confirmed: {
      title: {
        en: 'Consult accepted',
        hi: 'परामर्श स्वीकार हुआ',
        te: 'కన్సల్టేషన్ అంగీకరించారు',
      },
    },
    unaccepted: {
      title: {
        en: 'Nobody was free in 10 minutes. If it is urgent, call 112.',
        hi: '10 मिनट में कोई नहीं मिला। इमरजेंसी हो तो 112 पर फ़ोन करें।',
        te: '10 నిమిషాల్లో ఎవరూ దొరకలేదు. అత్యవసరమైతే 112కు ఫోన్ చేయండి.',
      },
    },
  },
  waits: {
    ...CONSULT_TEXTS.waits,
    payment_started: CHECKOUT_TEXTS.waits.payment_started,
    confirmed: {
      title: CONFIRMATION_DUE,
      hint: {
        en: 'If nobody accepts by then, you get a full refund',
        hi: 'तब तक कोई न मिले तो पूरा रिफ़ंड मिलेगा',
        te: 'అప్పటికి ఎవరూ దొరకకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
    provider_joined: {
      title: JOIN_DUE,
      hint: {
        en: 'If the consultant does not join, you get a full refund',
        hi: 'डॉक्टर न जुड़ें तो पूरा रिफ़ंड मिलेगा',
        te: 'డాక్టర్ చేరకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
  },
} satisfies JourneyTexts;
