import type {JourneyTexts} from '../journey';
import {CHECKOUT_TEXTS, NOTHING_TO_DO} from './checkoutTexts';
import {CHOICE_DUE, CONFIRMATION_DUE, VISIT_TEXTS} from './visitTexts';

export const MEDICINE_TEXTS = {
  typeName: {en: 'Medicines', hi: 'दवाएँ', te: 'మందులు'},
  stages: {
    ...CHECKOUT_TEXTS.stages,
    awaiting_quotes: {
      label: {en: 'Asking pharmacies', hi: 'दाम पूछ रहे हैं', te: 'ధర అడుగుతున్నాం'},
      headline: {
        en: 'We are asking pharmacies for their prices',
        hi: 'हम फ़ार्मेसी से दाम पूछ रहे हैं',
        te: 'ఫార్మసీలను ధర అడుగుతున్నాం',
      },
    },
    quoted: {
      label: {en: 'Quotes ready', hi: 'दाम आ गए', te: 'ధరలు వచ్చాయి'},
      headline: {
        en: 'Compare the quotes and choose one',
        hi: 'दाम देखकर एक फ़ार्मेसी चुनें',
        te: 'ధరలు పోల్చి ఒక ఫార్మసీని ఎంచుకోండి',
      },
    },
    awaiting_provider: {
      label: {en: 'Paid', hi: 'भुगतान हुआ', te: 'చెల్లించారు'},
      headline: {
        en: 'We are confirming the order',
        hi: 'ऑर्डर पक्का कर रहे हैं',
        te: 'ఆర్డర్ ఖరారు చేస్తున్నాం',
      },
    },
    confirmed: {
      label: VISIT_TEXTS.stages.confirmed.label,
      headline: {
        en: 'The pharmacy is preparing the order',
        hi: 'फ़ार्मेसी ऑर्डर तैयार कर रही है',
        te: 'ఫార్మసీ ఆర్డర్ సిద్ధం చేస్తోంది',
      },
    },
    packed: {
      label: {en: 'Packed', hi: 'पैक हुईं', te: 'ప్యాక్ అయ్యాయి'},
      headline: {
        en: 'The medicines are packed',
        hi: 'दवाएँ पैक हो गई हैं',
        te: 'మందులు ప్యాక్ అయ్యాయి',
      },
    },
    dispatched: {
      label: {en: 'Dispatched', hi: 'रास्ते में', te: 'దారిలో ఉన్నాయి'},
      headline: {
        en: 'The medicines are on the way',
        hi: 'दवाएँ रास्ते में हैं',
        te: 'మందులు దారిలో ఉన్నాయి',
      },
    },
    completed: {
      label: {en: 'Delivered', hi: 'पहुँच गईं', te: 'అందాయి'},
      headline: {
        en: 'The medicines are delivered',
        hi: 'दवाएँ पहुँच गई हैं',
        te: 'మందులు అందాయి',
      },
    },
  },
  steps: {
    ...CHECKOUT_TEXTS.steps,
    booked: {title: {en: 'Ordered', hi: 'ऑर्डर किया', te: 'ఆర్డర్ చేశారు'}},
    quote_received: {
      title: {
        en: 'Quote of {amount} received',
        hi: '{amount} का दाम आया',
        te: '{amount} ధర వచ్చింది',
      },
      upcomingTitle: {
        en: 'Quotes from pharmacies',
        hi: 'फ़ार्मेसी के दाम',
        te: 'ఫార్మసీల ధరలు',
      },
    },
    quote_accepted: {
      title: {
        en: 'Quote of {amount} chosen',
        hi: '{amount} वाला दाम चुना',
        te: '{amount} ధర ఎంచుకున్నారు',
      },
      upcomingTitle: {
        en: 'Choose a quote',
        hi: 'एक फ़ार्मेसी चुनें',
        te: 'ఒక ఫార్మసీని ఎంచుకోండి',
      },
    },
    quote_expired: {
      title: {
        en: 'The chosen quote expired',
        hi: 'चुने हुए दाम का समय निकल गया',
        te: 'ఎంచుకున్న ధర గడువు ముగిసింది',
      },
    },
    unquoted: {
      title: {
        en: 'Cancelled because no pharmacy sent a quote in 24 hours',
        hi: '24 घंटे में किसी फ़ार्मेसी ने दाम नहीं भेजा, इसलिए ऑर्डर रद्द हुआ',
        te: '24 గంటల్లో ఏ ఫార్మసీ ధర పంపనందున రద్దయింది',
      },
    },
    lapsed: {
      title: {
        en: 'Cancelled because the last quote expired',
        hi: 'सभी दामों का समय निकल जाने से ऑर्डर रद्द हुआ',
        te: 'అన్ని ధరల గడువు ముగిసినందున రద్దయింది',
      },
    },
    confirmed: {
      title: {en: 'Order confirmed', hi: 'ऑर्डर पक्का हुआ', te: 'ఆర్డర్ ఖరారైంది'},
    },
    unaccepted: {
      title: {
        en: 'Cancelled because the pharmacy can no longer take this order',
        hi: 'फ़ार्मेसी अब यह ऑर्डर नहीं ले सकती, इसलिए रद्द हुआ',
        te: 'ఫార్మసీ ఈ ఆర్డర్ తీసుకోలేనందున రద్దయింది',
      },
    },
    dropped: {
      title: {
        en: 'The pharmacy cancelled this order',
        hi: 'फ़ार्मेसी ने यह ऑर्डर रद्द किया',
        te: 'ఫార్మసీ ఈ ఆర్డర్ రద్దు చేసింది',
      },
    },
    provider_unverified: {
      title: {
        en: 'The pharmacy no longer works with Kushalam',
        hi: 'यह फ़ार्मेसी अब कुशलम के साथ नहीं है',
        te: 'ఈ ఫార్మసీ ఇక కుశలంతో పనిచేయడం లేదు',
      },
    },
    packed: {title: {en: 'Packed', hi: 'दवाएँ पैक हुईं', te: 'మందులు ప్యాక్ చేశారు'}},
    dispatched: {
      title: {en: 'Dispatched', hi: 'दवाएँ भेजी गईं', te: 'మందులు పంపించారు'},
    },
    delayed: {
      title: {
        en: 'The pharmacy gave a new time',
        hi: 'फ़ार्मेसी ने नया समय दिया',
        te: 'ఫార్మసీ కొత్త సమయం ఇచ్చింది',
      },
    },
    delivery_overdue: {
      title: {
        en: 'The medicines did not come in time',
        hi: 'दवाएँ समय पर नहीं आईं',
        te: 'మందులు సమయానికి రాలేదు',
      },
    },
    delivered: {
      title: {
        en: 'Delivered, with the bill in Records',
        hi: 'दवाएँ पहुँचीं, बिल रिकॉर्ड में',
        te: 'మందులు అందాయి, బిల్లు రికార్డుల్లో',
      },
    },
  },
  waits: {
    ...CHECKOUT_TEXTS.waits,
    quote_received: {
      title: {en: 'Quotes due', hi: 'दाम आने का समय', te: 'ధరలు రావాల్సిన గడువు'},
      hint: {
        en: 'You pay nothing until you choose a quote',
        hi: 'फ़ार्मेसी चुनने तक कोई भुगतान नहीं करना है',
        te: 'ఫార్మసీని ఎంచుకునే వరకు ఏమీ చెల్లించనక్కర్లేదు',
      },
    },
    quote_accepted: {
      title: CHOICE_DUE,
      hint: {
        en: 'Each quote is good for 24 hours',
        hi: 'हर दाम 24 घंटे तक चलता है',
        te: 'ప్రతి ధర 24 గంటలు చెల్లుతుంది',
      },
    },
    confirmed: {title: CONFIRMATION_DUE, hint: NOTHING_TO_DO},
    delivered: {
      title: {en: 'Delivery due', hi: 'डिलीवरी का समय', te: 'డెలివరీ గడువు'},
      hint: NOTHING_TO_DO,
      overdue: {
        label: {en: 'Delivery overdue', hi: 'डिलीवरी में देर', te: 'డెలివరీ ఆలస్యం'},
        headline: {
          en: 'The medicines are late',
          hi: 'दवाएँ आने में देर हो रही है',
          te: 'మందులు ఆలస్యమవుతున్నాయి',
        },
        hint: {
          en: 'You can wait or take a refund',
          hi: 'इंतज़ार करें या रिफ़ंड लें',
          te: 'వేచి ఉండవచ్చు లేదా రీఫండ్ తీసుకోవచ్చు',
        },
      },
    },
  },
  reasons: CHECKOUT_TEXTS.reasons,
} satisfies JourneyTexts;
