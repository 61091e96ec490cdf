import type {PaymentMethod} from '../../contract/payments';
import type {LocalizedText} from '../../language';
import type {JourneyTexts, StageText} from '../journey';
import type {RefundBasis} from '../refundRule';

export const NOTHING_TO_DO: LocalizedText = {
  en: 'Nothing for you to do',
  hi: 'आपको कुछ नहीं करना है',
  te: 'మీరు చేయాల్సింది ఏమీ లేదు',
};

export const OPERATIONS_NAME: LocalizedText = {
  en: 'Kushalam support',
  hi: 'कुशलम सहायता',
  te: 'కుశలం సహాయ బృందం',
};

export const PAID_WITH_CREDIT: LocalizedText = {
  en: 'Paid with a package credit',
  hi: 'पैकेज क्रेडिट से भुगतान हुआ',
  te: 'ప్యాకేజీ క్రెడిట్‌తో చెల్లించారు',
};

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, LocalizedText> = {
  upi: {en: 'UPI', hi: 'UPI', te: 'UPI'},
  card: {en: 'card', hi: 'कार्ड', te: 'కార్డు'},
};

/** Each takes one {value}. */
export const DETAIL_TEXTS = {
  moreItems: {en: '+ {value} more', hi: '+ {value} और', te: '+ మరో {value}'},
  sampleNumber: {en: 'Sample {value}', hi: 'सैंपल {value}', te: 'శాంపిల్ {value}'},
  window: {
    en: 'New time: {value}',
    hi: 'नया समय: {value}',
    te: 'కొత్త సమయం: {value}',
  },
  dueAt: {en: 'Now by {value}', hi: 'अब {value} तक', te: 'ఇప్పుడు {value} లోపు'},
  pendingItems: {
    en: 'To follow: {value}',
    hi: 'अभी बाकी: {value}',
    te: 'ఇంకా రావాల్సినవి: {value}',
  },
  refundRef: {
    en: 'Reference {value}. Your bank may take a few days to show it.',
    hi: 'रेफ़रेंस {value}। बैंक में दिखने में कुछ दिन लग सकते हैं।',
    te: 'రిఫరెన్స్ {value}. బ్యాంకులో కనిపించడానికి కొన్ని రోజులు పట్టవచ్చు.',
  },
} satisfies Record<string, LocalizedText>;

export const PROVIDER_HINTS = {
  due: {
    en: 'The family can see this time',
    hi: 'परिवार को यह समय दिख रहा है',
    te: 'కుటుంబానికి ఈ సమయం కనిపిస్తుంది',
  },
  overdue: {
    en: 'The family can now take a refund. Finish this or give a new time.',
    hi: 'परिवार अब रिफ़ंड ले सकता है। काम पूरा करें या नया समय दें।',
    te: 'కుటుంబం ఇప్పుడు రీఫండ్ తీసుకోవచ్చు. పని పూర్తి చేయండి లేదా కొత్త సమయం ఇవ్వండి.',
  },
  family: {
    en: 'Waiting for the family',
    hi: 'परिवार के जवाब का इंतज़ार है',
    te: 'కుటుంబం జవాబు కోసం వేచి ఉన్నాం',
  },
} satisfies Record<string, LocalizedText>;

/** Replaces every stage of a paid booking for a payer without consent. */
export const PAYER_STAGE_TEXT: StageText = {
  label: {en: 'Paid', hi: 'भुगतान हुआ', te: 'చెల్లించారు'},
  headline: {
    en: 'Without consent you see only your payment',
    hi: 'सहमति के बिना आपको सिर्फ़ अपना भुगतान दिखेगा',
    te: 'అనుమతి లేనందున మీ చెల్లింపు మాత్రమే కనిపిస్తుంది',
  },
};

export const REFUND_EXPLANATIONS: Record<RefundBasis | 'payer', LocalizedText> =
  {
    unpaid: {
      en: 'Nothing has been paid. If a payment still goes through, all of it comes back.',
      hi: 'अभी कोई भुगतान नहीं हुआ है। अगर बाद में पैसे कटते हैं, तो पूरे वापस मिलेंगे।',
      te: 'ఇంకా ఏమీ చెల్లించలేదు. తర్వాత డబ్బు కట్ అయితే మొత్తం తిరిగి వస్తుంది.',
    },
    early: {
      en: 'It is 4 hours or more before the start, so all your money comes back.',
      hi: 'शुरू होने में 4 घंटे या ज़्यादा बाकी हैं, इसलिए पूरे पैसे वापस मिलेंगे।',
      te: 'మొదలవడానికి 4 గంటలు లేదా అంతకంటే ఎక్కువ ఉంది, కాబట్టి మొత్తం డబ్బు తిరిగి వస్తుంది.',
    },
    unstarted: {
      en: 'The call or delivery has not started, so all your money comes back.',
      hi: 'कॉल या डिलीवरी अभी शुरू नहीं हुई है, इसलिए पूरे पैसे वापस मिलेंगे।',
      te: 'కాల్ లేదా డెలివరీ ఇంకా మొదలవలేదు, కాబట్టి మొత్తం డబ్బు తిరిగి వస్తుంది.',
    },
    late: {
      en: 'It is less than 4 hours before the start, so half your money comes back.',
      hi: 'शुरू होने में 4 घंटे से कम बाकी हैं, इसलिए आधे पैसे वापस मिलेंगे।',
      te: 'మొదలవడానికి 4 గంటల కంటే తక్కువ ఉంది, కాబట్టి సగం డబ్బు తిరిగి వస్తుంది.',
    },
    started: {
      en: 'There is no refund after the start.',
      hi: 'शुरू होने के बाद रिफ़ंड नहीं मिलता।',
      te: 'మొదలైన తర్వాత రీఫండ్ ఉండదు.',
    },
    missed_visit: {
      en: 'There is no refund after a missed visit.',
      hi: 'विज़िट छूट जाने के बाद रिफ़ंड नहीं मिलता।',
      te: 'విజిట్ మిస్ అయిన తర్వాత రీఫండ్ ఉండదు.',
    },
    provider_fault: {
      en: 'This was not your fault, so all your money comes back.',
      hi: 'इसमें आपकी गलती नहीं है, इसलिए पूरे पैसे वापस मिलेंगे।',
      te: 'ఇందులో మీ తప్పు లేదు, కాబట్టి మొత్తం డబ్బు తిరిగి వస్తుంది.',
    },
    undelivered_items: {
      en: 'You get back the full price of everything you have not received.',
      hi: 'जो आपको नहीं मिला, उसके पूरे पैसे वापस मिलेंगे।',
      te: 'మీకు అందని వాటి పూర్తి డబ్బు తిరిగి వస్తుంది.',
    },
    payer: {
      en: 'This is what comes back to you if you cancel now.',
      hi: 'अभी रद्द करने पर आपको इतने पैसे वापस मिलेंगे।',
      te: 'ఇప్పుడు రద్దు చేస్తే మీకు ఇంత తిరిగి వస్తుంది.',
    },
  };

export const CREDIT_EXPLANATIONS = {
  restored: {
    en: 'Your package credit comes back.',
    hi: 'आपका पैकेज क्रेडिट वापस मिल जाएगा।',
    te: 'మీ ప్యాకేజీ క్రెడిట్ తిరిగి వస్తుంది.',
  },
  lost: {
    en: 'It is too late for a free cancellation, so you lose the package credit.',
    hi: 'मुफ़्त में रद्द करने का समय निकल गया है, इसलिए पैकेज क्रेडिट वापस नहीं मिलेगा।',
    te: 'ఉచితంగా రద్దు చేసే సమయం దాటింది, కాబట్టి ప్యాకేజీ క్రెడిట్ తిరిగి రాదు.',
  },
} satisfies Record<string, LocalizedText>;

export const CHECKOUT_TEXTS = {
  stages: {
    awaiting_payment: {
      label: {en: 'Not paid', hi: 'भुगतान बाकी', te: 'చెల్లించాలి'},
      headline: {
        en: 'Pay to confirm this booking',
        hi: 'बुकिंग पक्की करने के लिए भुगतान करें',
        te: 'బుకింగ్ ఖరారు కావడానికి చెల్లించండి',
      },
    },
    payment_pending: {
      label: {en: 'Payment pending', hi: 'भुगतान जारी', te: 'చెల్లింపు పెండింగ్'},
      headline: {
        en: 'Waiting for your bank',
        hi: 'बैंक के जवाब का इंतज़ार है',
        te: 'బ్యాంకు జవాబు కోసం వేచి ఉన్నాం',
      },
    },
    cancelled: {
      label: {en: 'Cancelled', hi: 'रद्द', te: 'రద్దయింది'},
      headline: {
        en: 'This booking is cancelled',
        hi: 'यह बुकिंग रद्द हो गई है',
        te: 'ఈ బుకింగ్ రద్దయింది',
      },
    },
    refunded: {
      label: {en: 'Refunded', hi: 'रिफ़ंड हुआ', te: 'రీఫండ్ అయింది'},
      headline: {
        en: 'Your refund has been sent',
        hi: 'आपका रिफ़ंड भेज दिया गया है',
        te: 'మీ రీఫండ్ పంపించాం',
      },
    },
  },
  steps: {
    booked: {title: {en: 'Booked', hi: 'बुकिंग की', te: 'బుక్ చేశారు'}},
    payment_started: {
      title: {en: 'Payment started', hi: 'भुगतान शुरू हुआ', te: 'చెల్లింపు మొదలైంది'},
      isTransient: true,
    },
    payment_overdue: {
      title: {
        en: 'The time to pay has passed',
        hi: 'भुगतान का समय निकल गया',
        te: 'చెల్లింపు గడువు ముగిసింది',
      },
      isTransient: true,
    },
    payment_failed: {
      title: {
        en: 'Payment of {amount} did not go through',
        hi: '{amount} का भुगतान नहीं हो पाया',
        te: '{amount} చెల్లింపు జరగలేదు',
      },
    },
    paid: {
      title: {
        en: 'Paid {amount} by {method}',
        hi: '{method} से {amount} का भुगतान हुआ',
        te: '{method} ద్వారా {amount} చెల్లించారు',
      },
      upcomingTitle: {en: 'Payment', hi: 'भुगतान', te: 'చెల్లింపు'},
    },
    paid_late: {
      title: {
        en: 'A payment of {amount} arrived too late',
        hi: '{amount} का भुगतान देर से पहुँचा',
        te: '{amount} చెల్లింపు ఆలస్యంగా అందింది',
      },
    },
    lapsed: {
      title: {
        en: 'Cancelled because it was not paid in time',
        hi: 'समय पर भुगतान न होने से बुकिंग रद्द हुई',
        te: 'సమయానికి చెల్లించనందున రద్దయింది',
      },
    },
    cancelled: {
      title: {
        en: 'Booking cancelled',
        hi: 'बुकिंग रद्द की',
        te: 'బుకింగ్ రద్దు చేశారు',
      },
    },
    refund_chosen: {
      title: {
        en: 'Closed with a refund',
        hi: 'रिफ़ंड लेकर बुकिंग बंद की',
        te: 'రీఫండ్‌తో బుకింగ్ ముగించారు',
      },
    },
    expired: {
      title: {
        en: 'Closed because the time ran out',
        hi: 'समय निकल जाने से बुकिंग बंद हुई',
        te: 'గడువు ముగిసినందున బుకింగ్ ముగిసింది',
      },
    },
    cancelled_by_operations: {
      title: {
        en: 'Closed by Kushalam',
        hi: 'कुशलम ने बुकिंग बंद की',
        te: 'కుశలం బుకింగ్‌ను ముగించింది',
      },
    },
    refund_granted: {
      title: {
        en: 'Refund of {amount} approved',
        hi: '{amount} का रिफ़ंड मंज़ूर हुआ',
        te: '{amount} రీఫండ్ మంజూరైంది',
      },
    },
    credit_granted: {
      title: {
        en: 'Return of the package credit approved',
        hi: 'पैकेज क्रेडिट लौटाना मंज़ूर हुआ',
        te: 'ప్యాకేజీ క్రెడిట్ వాపసు మంజూరైంది',
      },
    },
    credit_restored: {
      title: {
        en: 'Package credit restored',
        hi: 'पैकेज क्रेडिट वापस मिला',
        te: 'ప్యాకేజీ క్రెడిట్ తిరిగి వచ్చింది',
      },
    },
    refund_started: {
      title: {
        en: 'Refund of {amount} started',
        hi: '{amount} का रिफ़ंड शुरू हुआ',
        te: '{amount} రీఫండ్ మొదలైంది',
      },
    },
    refund_delayed: {
      title: {
        en: 'Refund of {amount} is delayed',
        hi: '{amount} के रिफ़ंड में देर हो रही है',
        te: '{amount} రీఫండ్ ఆలస్యమవుతోంది',
      },
    },
    refund_completed: {
      title: {
        en: '{amount} refunded',
        hi: '{amount} रिफ़ंड हुए',
        te: '{amount} రీఫండ్ అయింది',
      },
      upcomingTitle: {
        en: 'Refund sent to your bank',
        hi: 'रिफ़ंड बैंक को भेजा जाएगा',
        te: 'రీఫండ్ బ్యాంకుకు వెళ్తుంది',
      },
    },
  },
  waits: {
    payment_started: {
      title: {en: 'Payment due', hi: 'भुगतान का आखिरी समय', te: 'చెల్లింపు గడువు'},
      hint: {
        en: 'Without payment, this booking will be cancelled',
        hi: 'भुगतान न होने पर बुकिंग रद्द हो जाएगी',
        te: 'చెల్లించకపోతే బుకింగ్ రద్దవుతుంది',
      },
      overdue: {
        label: {en: 'Not paid', hi: 'भुगतान नहीं हुआ', te: 'చెల్లించలేదు'},
        headline: {
          en: 'It is too late to pay for this time',
          hi: 'इस समय के लिए अब भुगतान नहीं हो सकता',
          te: 'ఈ సమయానికి ఇక చెల్లించలేరు',
        },
        hint: {
          en: 'Choose a new time, then pay',
          hi: 'नया समय चुनें, फिर भुगतान करें',
          te: 'కొత్త సమయం ఎంచుకుని చెల్లించండి',
        },
      },
    },
    paid: {
      title: {
        en: 'Bank’s answer due',
        hi: 'बैंक के जवाब का समय',
        te: 'బ్యాంకు జవాబు గడువు',
      },
      hint: {
        en: 'Do not pay again. We keep checking, even if you close the app.',
        hi: 'दोबारा भुगतान न करें। ऐप बंद होने पर भी हम जाँचते रहेंगे।',
        te: 'మళ్లీ చెల్లించవద్దు. యాప్ మూసేసినా మేము చూస్తూనే ఉంటాం.',
      },
    },
    refund_completed: {
      title: {en: 'Refund due', hi: 'रिफ़ंड का समय', te: 'రీఫండ్ గడువు'},
      hint: {
        en: 'It goes back the way it was paid',
        hi: 'पैसे उसी खाते में लौटेंगे जिससे भुगतान हुआ था',
        te: 'చెల్లించిన ఖాతాకే డబ్బు తిరిగి వస్తుంది',
      },
      overdue: {
        label: {en: 'Refund overdue', hi: 'रिफ़ंड में देर', te: 'రీఫండ్ ఆలస్యం'},
        headline: {
          en: 'Your refund is late',
          hi: 'आपके रिफ़ंड में देर हो रही है',
          te: 'మీ రీఫండ్ ఆలస్యమవుతోంది',
        },
        hint: {
          en: 'We keep trying until it goes through. Nothing for you to do.',
          hi: 'रिफ़ंड होने तक हम कोशिश करते रहेंगे। आपको कुछ नहीं करना है।',
          te: 'రీఫండ్ అయ్యే వరకు ప్రయత్నిస్తూనే ఉంటాం. మీరు చేయాల్సింది ఏమీ లేదు.',
        },
      },
    },
  },
  reasons: {
    payment_refused: {
      en: 'The bank refused it',
      hi: 'बैंक ने मना कर दिया',
      te: 'బ్యాంకు తిరస్కరించింది',
    },
    payment_timeout: {
      en: 'The bank did not confirm it in 15 minutes. If money was taken, all of it comes back.',
      hi: 'बैंक ने 15 मिनट में पुष्टि नहीं की। पैसे कटे हों तो पूरे वापस मिलेंगे।',
      te: 'బ్యాంకు 15 నిమిషాల్లో నిర్ధారించలేదు. డబ్బు కట్ అయితే మొత్తం తిరిగి వస్తుంది.',
    },
  },
} satisfies Omit<JourneyTexts, 'typeName'>;
