import type {SampleRejectionReason} from '../../contract/jobs';
import type {LocalizedText} from '../../language';
import type {JourneyTexts} from '../journey';
import {NOTHING_TO_DO} from './checkoutTexts';
import {
  CHOICE_DUE,
  CONFIRMATION_DUE,
  ON_THE_WAY,
  VISIT_MISSED,
  VISIT_OVERDUE,
  VISIT_TEXTS,
} from './visitTexts';

const SAMPLE_REJECTION_TEXTS: Record<SampleRejectionReason, LocalizedText> = {
  wrong_identity: {
    en: 'The label did not match the patient',
    hi: 'लेबल मरीज़ से मेल नहीं खाया',
    te: 'లేబుల్ పేషెంట్ వివరాలతో సరిపోలలేదు',
  },
  haemolysed: {
    en: 'The blood cells broke down in the tube',
    hi: 'ट्यूब में खून खराब हो गया',
    te: 'ట్యూబ్‌లో రక్తం పాడైంది',
  },
  late_transport: {
    en: 'The sample reached the lab too late',
    hi: 'सैंपल लैब में बहुत देर से पहुँचा',
    te: 'శాంపిల్ ల్యాబ్‌కు చాలా ఆలస్యంగా చేరింది',
  },
  wrong_container: {
    en: 'The sample was in the wrong container',
    hi: 'सैंपल गलत शीशी में लिया गया',
    te: 'శాంపిల్ తప్పు డబ్బాలో తీశారు',
  },
  insufficient: {
    en: 'There was too little sample',
    hi: 'सैंपल कम पड़ गया',
    te: 'శాంపిల్ తక్కువైంది',
  },
};

export const LAB_TEXTS = {
  typeName: {en: 'Lab test', hi: 'लैब जाँच', te: 'ల్యాబ్ పరీక్ష'},
  stages: {
    ...VISIT_TEXTS.stages,
    awaiting_provider: {
      label: {en: 'Finding a lab', hi: 'लैब खोज रहे हैं', te: 'ల్యాబ్ వెతుకుతున్నాం'},
      headline: {
        en: 'We are finding a lab for you',
        hi: 'हम आपके लिए लैब खोज रहे हैं',
        te: 'మీ కోసం ల్యాబ్ వెతుకుతున్నాం',
      },
    },
    unassigned: {
      label: {en: 'No lab free', hi: 'लैब नहीं मिली', te: 'ల్యాబ్ దొరకలేదు'},
      headline: {
        en: 'No lab can come at this time',
        hi: 'इस समय कोई लैब नहीं आ सकती',
        te: 'ఈ సమయంలో రావడానికి ఏ ల్యాబ్‌కూ కుదరదు',
      },
    },
    on_the_way: {
      label: ON_THE_WAY,
      headline: {
        en: 'The collector is on the way',
        hi: 'सैंपल लेने वाले रास्ते में हैं',
        te: 'శాంపిల్ తీసేవారు దారిలో ఉన్నారు',
      },
    },
    visit_missed: {
      label: VISIT_MISSED,
      headline: {
        en: 'The sample could not be collected',
        hi: 'सैंपल नहीं लिया जा सका',
        te: 'శాంపిల్ తీయడం కుదరలేదు',
      },
    },
    collected: {
      label: {en: 'Collected', hi: 'सैंपल लिया', te: 'శాంపిల్ తీశారు'},
      headline: {
        en: 'The sample is on its way to the lab',
        hi: 'सैंपल लैब जा रहा है',
        te: 'శాంపిల్ ల్యాబ్‌కు వెళ్తోంది',
      },
    },
    at_lab: {
      label: {en: 'At the lab', hi: 'लैब में', te: 'ల్యాబ్‌లో ఉంది'},
      headline: {
        en: 'The sample is at the lab',
        hi: 'सैंपल लैब में है',
        te: 'శాంపిల్ ల్యాబ్‌లో ఉంది',
      },
    },
    partly_reported: {
      label: {en: 'Partly ready', hi: 'कुछ नतीजे तैयार', te: 'కొన్ని ఫలితాలు సిద్ధం'},
      headline: {
        en: 'Some results are ready',
        hi: 'कुछ नतीजे आ गए हैं',
        te: 'కొన్ని ఫలితాలు వచ్చాయి',
      },
    },
    report_withdrawn: {
      label: {
        en: 'Report withdrawn',
        hi: 'रिपोर्ट वापस ली',
        te: 'రిపోర్ట్ వెనక్కి తీసుకున్నారు',
      },
      headline: {
        en: 'The lab withdrew its report and owes you a new one',
        hi: 'लैब ने रिपोर्ट वापस ली है, नई रिपोर्ट आएगी',
        te: 'ల్యాబ్ రిపోర్ట్‌ను వెనక్కి తీసుకుంది, కొత్తది వస్తుంది',
      },
    },
    sample_rejected: {
      label: {en: 'New sample needed', hi: 'नया सैंपल चाहिए', te: 'కొత్త శాంపిల్ కావాలి'},
      headline: {
        en: 'The lab could not test the sample',
        hi: 'लैब इस सैंपल की जाँच नहीं कर सकी',
        te: 'ల్యాబ్ ఈ శాంపిల్‌ను పరీక్ష చేయలేకపోయింది',
      },
    },
    report_ready: {
      label: {en: 'Report ready', hi: 'रिपोर्ट तैयार', te: 'రిపోర్ట్ సిద్ధం'},
      headline: {
        en: 'The report is ready',
        hi: 'रिपोर्ट तैयार है',
        te: 'రిపోర్ట్ సిద్ధంగా ఉంది',
      },
    },
    partly_refunded: {
      label: {en: 'Partly refunded', hi: 'बाकी का रिफ़ंड', te: 'మిగతాది రీఫండ్'},
      headline: {
        en: 'Some tests are reported, and you get a refund for the rest',
        hi: 'कुछ जाँचों की रिपोर्ट आई है, बाकी के पैसे वापस',
        te: 'కొన్ని పరీక్షల రిపోర్ట్ వచ్చింది, మిగతా వాటికి రీఫండ్',
      },
    },
  },
  steps: {
    ...VISIT_TEXTS.steps,
    confirmed: {
      title: {
        en: 'Confirmed by the lab',
        hi: 'लैब ने बुकिंग पक्की की',
        te: 'ల్యాబ్ ఖరారు చేసింది',
      },
    },
    declined: {
      title: {
        en: 'One lab declined; others still have the offer',
        hi: 'एक लैब ने मना किया, दूसरी लैब से पूछ रहे हैं',
        te: 'ఒక ల్యాబ్ కుదరదంది, ఇతర ల్యాబ్‌లను అడుగుతున్నాం',
      },
    },
    declined_by_all: {
      title: {
        en: 'No lab is free at this time',
        hi: 'इस समय कोई लैब खाली नहीं है',
        te: 'ఈ సమయంలో ఏ ల్యాబ్ ఖాళీగా లేదు',
      },
    },
    unaccepted: {
      title: {
        en: 'Cancelled because no lab accepted in time',
        hi: 'समय पर कोई लैब न मिलने से बुकिंग रद्द हुई',
        te: 'సమయానికి ల్యాబ్ దొరకనందున రద్దయింది',
      },
    },
    dropped: {
      title: {
        en: 'The lab gave up this booking',
        hi: 'लैब ने यह बुकिंग छोड़ दी',
        te: 'ల్యాబ్ ఈ బుకింగ్‌ను వదులుకుంది',
      },
    },
    provider_unverified: {
      title: {
        en: 'The lab no longer works with Kushalam',
        hi: 'यह लैब अब कुशलम के साथ नहीं है',
        te: 'ఈ ల్యాబ్ ఇక కుశలంతో పనిచేయడం లేదు',
      },
    },
    reassigned: {
      title: {
        en: 'Kushalam is changing the lab',
        hi: 'कुशलम लैब बदल रहा है',
        te: 'కుశలం ల్యాబ్‌ను మారుస్తోంది',
      },
    },
    on_the_way: {
      title: {
        en: 'Collector on the way',
        hi: 'सैंपल लेने वाले रास्ते में',
        te: 'శాంపిల్ తీసేవారు బయలుదేరారు',
      },
    },
    delayed: {
      title: {
        en: 'The lab gave a new time',
        hi: 'लैब ने नया समय दिया',
        te: 'ల్యాబ్ కొత్త సమయం ఇచ్చింది',
      },
    },
    not_fasting: {
      title: {
        en: 'The patient had not fasted',
        hi: 'मरीज़ खाली पेट नहीं थे',
        te: 'పేషెంట్ పరగడుపున లేరు',
      },
    },
    provider_changed: {
      title: {
        en: 'Offered to other labs',
        hi: 'दूसरी लैब को भेजा गया',
        te: 'ఇతర ల్యాబ్‌లకు పంపారు',
      },
    },
    collected: {
      title: {en: 'Sample collected', hi: 'सैंपल लिया गया', te: 'శాంపిల్ తీసుకున్నారు'},
    },
    reached_lab: {
      title: {en: 'Reached the lab', hi: 'सैंपल लैब पहुँचा', te: 'శాంపిల్ ల్యాబ్‌కు చేరింది'},
    },
    sample_rejected: {
      title: {
        en: 'Sample rejected',
        hi: 'सैंपल जाँच के लायक नहीं था',
        te: 'శాంపిల్ పరీక్షకు పనికిరాలేదు',
      },
    },
    recollection_booked: {
      title: {
        en: 'Free visit for a new sample booked',
        hi: 'दोबारा मुफ़्त सैंपल लेना तय हुआ',
        te: 'ఉచితంగా మళ్లీ శాంపిల్ బుక్ అయింది',
      },
      upcomingTitle: {
        en: 'Choose a new sample or a refund',
        hi: 'नया सैंपल या रिफ़ंड चुनें',
        te: 'కొత్త శాంపిల్ లేదా రీఫండ్ ఎంచుకోండి',
      },
    },
    report_overdue: {
      title: {
        en: 'The report did not come in time',
        hi: 'रिपोर्ट समय पर नहीं आई',
        te: 'రిపోర్ట్ సమయానికి రాలేదు',
      },
    },
    partial_report: {
      title: {
        en: 'Partial report in Records',
        hi: 'कुछ नतीजे रिकॉर्ड में',
        te: 'కొన్ని ఫలితాలు రికార్డుల్లో',
      },
    },
    report_ready: {
      title: {
        en: 'Report in Records',
        hi: 'रिपोर्ट रिकॉर्ड में',
        te: 'రిపోర్ట్ రికార్డుల్లో',
      },
    },
    report_corrected: {
      title: {en: 'Report corrected', hi: 'रिपोर्ट सुधारी गई', te: 'రిపోర్ట్ సరిచేశారు'},
    },
    report_withdrawn: {
      title: {
        en: 'Report withdrawn',
        hi: 'रिपोर्ट वापस ली गई',
        te: 'రిపోర్ట్ వెనక్కి తీసుకున్నారు',
      },
    },
  },
  waits: {
    ...VISIT_TEXTS.waits,
    confirmed: {
      title: CONFIRMATION_DUE,
      hint: {
        en: 'If no lab accepts by then, you get a full refund',
        hi: 'तब तक लैब न मिली तो पूरा रिफ़ंड मिलेगा',
        te: 'అప్పటికి ల్యాబ్ దొరకకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
    collected: {
      title: {en: 'Collection due', hi: 'सैंपल लेने का समय', te: 'శాంపిల్ తీసే గడువు'},
      hint: {
        en: 'Please be at home for the visit',
        hi: 'विज़िट के समय घर पर रहें',
        te: 'విజిట్ సమయంలో ఇంట్లో ఉండండి',
      },
      overdue: {
        label: VISIT_OVERDUE,
        headline: {
          en: 'The collector is late',
          hi: 'सैंपल लेने वाले समय पर नहीं आए',
          te: 'శాంపిల్ తీసేవారు సమయానికి రాలేదు',
        },
        hint: {
          en: 'You can wait, choose a new time or another lab, or take a refund',
          hi: 'इंतज़ार करें, नया समय या दूसरी लैब चुनें, या रिफ़ंड लें',
          te: 'వేచి ఉండవచ్చు, కొత్త సమయం లేదా వేరే ల్యాబ్ ఎంచుకోవచ్చు, లేదా రీఫండ్ తీసుకోవచ్చు',
        },
      },
    },
    report_ready: {
      title: {en: 'Report due', hi: 'रिपोर्ट का समय', te: 'రిపోర్ట్ గడువు'},
      hint: NOTHING_TO_DO,
      overdue: {
        label: {en: 'Report overdue', hi: 'रिपोर्ट में देर', te: 'రిపోర్ట్ ఆలస్యం'},
        headline: {
          en: 'The report is late',
          hi: 'रिपोर्ट में देर हो रही है',
          te: 'రిపోర్ట్ ఆలస్యమవుతోంది',
        },
        hint: {
          en: 'You can wait or take a refund. A report that comes later still reaches you.',
          hi: 'इंतज़ार करें या रिफ़ंड लें। बाद में आई रिपोर्ट भी आपको मिलेगी।',
          te: 'వేచి ఉండవచ్చు లేదా రీఫండ్ తీసుకోవచ్చు. తర్వాత వచ్చే రిపోర్ట్ కూడా మీకు అందుతుంది.',
        },
      },
    },
    recollection_booked: {
      title: CHOICE_DUE,
      hint: {
        en: 'Give a new sample for free, or get a refund for the tests not reported',
        hi: 'मुफ़्त में नया सैंपल दें, या बची जाँचों का रिफ़ंड लें',
        te: 'ఉచితంగా కొత్త శాంపిల్ ఇవ్వండి, లేదా మిగిలిన పరీక్షలకు రీఫండ్ తీసుకోండి',
      },
    },
  },
  reasons: {...VISIT_TEXTS.reasons, ...SAMPLE_REJECTION_TEXTS},
} satisfies JourneyTexts;
