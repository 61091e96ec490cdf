import type {JourneyTexts} from '../journey';
import {
  CONFIRMATION_DUE,
  ON_THE_WAY,
  VISIT_MISSED,
  VISIT_OVERDUE,
  VISIT_TEXTS,
} from './visitTexts';

export const HOME_CARE_TEXTS = {
  typeName: {en: 'Home care', hi: 'घर पर देखभाल', te: 'హోమ్ కేర్'},
  stages: {
    ...VISIT_TEXTS.stages,
    awaiting_provider: {
      label: {
        en: 'Finding an assistant',
        hi: 'सहायक खोज रहे हैं',
        te: 'సహాయకులను వెతుకుతున్నాం',
      },
      headline: {
        en: 'We are finding a care assistant for you',
        hi: 'हम आपके लिए सहायक खोज रहे हैं',
        te: 'మీ కోసం సహాయకులను వెతుకుతున్నాం',
      },
    },
    unassigned: {
      label: {en: 'Nobody free', hi: 'सहायक नहीं मिले', te: 'సహాయకులు దొరకలేదు'},
      headline: {
        en: 'No care assistant can come at this time',
        hi: 'इस समय कोई सहायक नहीं आ सकते',
        te: 'ఈ సమయంలో రావడానికి సహాయకులు ఎవరూ లేరు',
      },
    },
    on_the_way: {
      label: ON_THE_WAY,
      headline: {
        en: 'The care assistant is on the way',
        hi: 'सहायक रास्ते में हैं',
        te: 'సహాయకులు దారిలో ఉన్నారు',
      },
    },
    visit_missed: {
      label: VISIT_MISSED,
      headline: {
        en: 'The visit could not take place',
        hi: 'विज़िट नहीं हो पाई',
        te: 'విజిట్ కుదరలేదు',
      },
    },
    checked_in: {
      label: {en: 'Visit started', hi: 'विज़िट जारी', te: 'విజిట్ జరుగుతోంది'},
      headline: {
        en: 'The care assistant has arrived',
        hi: 'सहायक घर पहुँच गए हैं',
        te: 'సహాయకులు ఇంటికి వచ్చారు',
      },
    },
    completed: {
      label: {en: 'Completed', hi: 'पूरी हुई', te: 'పూర్తయింది'},
      headline: {
        en: 'The visit is complete',
        hi: 'विज़िट पूरी हो गई है',
        te: 'విజిట్ పూర్తయింది',
      },
    },
  },
  steps: {
    ...VISIT_TEXTS.steps,
    confirmed: {
      title: {
        en: 'Confirmed by the care assistant',
        hi: 'सहायक ने बुकिंग पक्की की',
        te: 'సహాయకులు ఖరారు చేశారు',
      },
    },
    declined: {
      title: {
        en: 'One assistant declined; others still have the offer',
        hi: 'एक सहायक ने मना किया, दूसरों से पूछ रहे हैं',
        te: 'ఒకరు కుదరదన్నారు, ఇతరులను అడుగుతున్నాం',
      },
    },
    declined_by_all: {
      title: {
        en: 'No assistant is free at this time',
        hi: 'इस समय कोई सहायक खाली नहीं है',
        te: 'ఈ సమయంలో సహాయకులు ఎవరూ ఖాళీగా లేరు',
      },
    },
    unaccepted: {
      title: {
        en: 'Cancelled because no assistant accepted in time',
        hi: 'समय पर सहायक न मिलने से बुकिंग रद्द हुई',
        te: 'సమయానికి సహాయకులు దొరకనందున రద్దయింది',
      },
    },
    dropped: {
      title: {
        en: 'The assistant could not do this visit',
        hi: 'सहायक यह विज़िट नहीं कर पाए',
        te: 'సహాయకులు ఈ విజిట్ చేయలేకపోయారు',
      },
    },
    provider_unverified: {
      title: {
        en: 'The assistant no longer works with Kushalam',
        hi: 'ये सहायक अब कुशलम के साथ नहीं हैं',
        te: 'ఈ సహాయకులు ఇక కుశలంతో పనిచేయడం లేదు',
      },
    },
    reassigned: {
      title: {
        en: 'Kushalam is changing the assistant',
        hi: 'कुशलम सहायक बदल रहा है',
        te: 'కుశలం సహాయకులను మారుస్తోంది',
      },
    },
    provider_changed: {
      title: {
        en: 'Offered to other assistants',
        hi: 'दूसरे सहायकों को भेजा गया',
        te: 'ఇతర సహాయకులకు పంపారు',
      },
    },
    on_the_way: {
      title: {
        en: 'Assistant on the way',
        hi: 'सहायक रास्ते में',
        te: 'సహాయకులు బయలుదేరారు',
      },
    },
    delayed: {
      title: {
        en: 'The assistant gave a new time',
        hi: 'सहायक ने नया समय दिया',
        te: 'సహాయకులు కొత్త సమయం ఇచ్చారు',
      },
    },
    checked_in: {
      title: {en: 'Visit started', hi: 'विज़िट शुरू हुई', te: 'విజిట్ మొదలైంది'},
    },
    vitals_recorded: {
      title: {
        en: 'Vitals measured',
        hi: 'रीडिंग ली गईं',
        te: 'రీడింగ్‌లు తీసుకున్నారు',
      },
    },
    note_overdue: {
      title: {
        en: 'The visit note did not come in time',
        hi: 'विज़िट का नोट समय पर नहीं आया',
        te: 'విజిట్ నోట్ సమయానికి రాలేదు',
      },
    },
    checked_out: {
      title: {
        en: 'Vitals and note in Records',
        hi: 'रीडिंग और नोट रिकॉर्ड में',
        te: 'రీడింగ్‌లు, నోట్ రికార్డుల్లో',
      },
    },
    vitals_filed: {
      title: {
        en: 'Vitals saved in Records',
        hi: 'रीडिंग रिकॉर्ड में सेव हुईं',
        te: 'రీడింగ్‌లు రికార్డుల్లో చేరాయి',
      },
    },
  },
  waits: {
    ...VISIT_TEXTS.waits,
    confirmed: {
      title: CONFIRMATION_DUE,
      hint: {
        en: 'If no assistant accepts by then, you get a full refund',
        hi: 'तब तक सहायक न मिले तो पूरा रिफ़ंड मिलेगा',
        te: 'అప్పటికి సహాయకులు దొరకకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
    checked_in: {
      title: {en: 'Arrival due', hi: 'पहुँचने का समय', te: 'రావాల్సిన గడువు'},
      hint: {
        en: 'Please be at home for the visit',
        hi: 'विज़िट के समय घर पर रहें',
        te: 'విజిట్ సమయంలో ఇంట్లో ఉండండి',
      },
      overdue: {
        label: VISIT_OVERDUE,
        headline: {
          en: 'The care assistant is late',
          hi: 'सहायक समय पर नहीं आए',
          te: 'సహాయకులు సమయానికి రాలేదు',
        },
        hint: {
          en: 'You can wait, choose a new time or another assistant, or take a refund',
          hi: 'इंतज़ार करें, नया समय या दूसरे सहायक चुनें, या रिफ़ंड लें',
          te: 'వేచి ఉండవచ్చు, కొత్త సమయం లేదా వేరే సహాయకులను ఎంచుకోవచ్చు, లేదా రీఫండ్ తీసుకోవచ్చు',
        },
      },
    },
    checked_out: {
      title: {
        en: 'Visit note due',
        hi: 'विज़िट के नोट का समय',
        te: 'విజిట్ నోట్ గడువు',
      },
      hint: {
        en: 'It will appear here and in Records',
        hi: 'यह यहाँ और रिकॉर्ड में दिखेगा',
        te: 'ఇది ఇక్కడ, రికార్డుల్లో కనిపిస్తుంది',
      },
      overdue: {
        label: {en: 'Note overdue', hi: 'नोट में देर', te: 'నోట్ ఆలస్యం'},
        headline: {
          en: 'The visit note is late',
          hi: 'विज़िट के नोट में देर हो रही है',
          te: 'విజిట్ నోట్ ఆలస్యమవుతోంది',
        },
        hint: {
          en: 'Call the assistant, or take a refund',
          hi: 'सहायक को फ़ोन करें या रिफ़ंड लें',
          te: 'సహాయకులకు ఫోన్ చేయండి లేదా రీఫండ్ తీసుకోండి',
        },
      },
    },
  },
  reasons: VISIT_TEXTS.reasons,
} satisfies JourneyTexts;
