import type {LocalizedText} from '../../language';
import type {JourneyTexts} from '../journey';
import {CHECKOUT_TEXTS} from './checkoutTexts';

export const CHOICE_DUE: LocalizedText = {
  en: 'Decision due',
  hi: 'चुनने का आखिरी समय',
  te: 'ఎంచుకోవడానికి గడువు',
};

export const CONFIRMATION_DUE: LocalizedText = {
  en: 'Confirmation due',
  hi: 'पुष्टि का समय',
  te: 'ఖరారు గడువు',
};

export const ON_THE_WAY: LocalizedText = {
  en: 'On the way',
  hi: 'रास्ते में',
  te: 'దారిలో ఉన్నారు',
};

export const VISIT_MISSED: LocalizedText = {
  en: 'Visit missed',
  hi: 'विज़िट छूटी',
  te: 'విజిట్ జరగలేదు',
};

export const VISIT_OVERDUE: LocalizedText = {
  en: 'Visit overdue',
  hi: 'विज़िट में देर',
  te: 'విజిట్ ఆలస్యం',
};

export const VISIT_TEXTS = {
  stages: {
    ...CHECKOUT_TEXTS.stages,
    confirmed: {
      label: {en: 'Confirmed', hi: 'पक्की हुई', te: 'ఖరారైంది'},
      headline: {
        en: 'The visit is confirmed',
        hi: 'विज़िट पक्की हो गई है',
        te: 'విజిట్ ఖరారైంది',
      },
    },
  },
  steps: {
    ...CHECKOUT_TEXTS.steps,
    visit_overdue: {
      title: {
        en: 'Nobody came in the booked time',
        hi: 'तय समय में कोई नहीं आया',
        te: 'బుక్ చేసిన సమయంలో ఎవరూ రాలేదు',
      },
    },
    nobody_home: {
      title: {
        en: 'Nobody was home',
        hi: 'घर पर कोई नहीं मिला',
        te: 'ఇంట్లో ఎవరూ లేరు',
      },
    },
    rescheduled: {
      title: {
        en: 'Visit rescheduled',
        hi: 'विज़िट का समय बदला',
        te: 'విజిట్ సమయం మార్చారు',
      },
    },
    new_window_booked: {
      title: {
        en: 'New visit booked',
        hi: 'नई विज़िट बुक हुई',
        te: 'కొత్త విజిట్ బుక్ అయింది',
      },
      upcomingTitle: {
        en: 'Choose a new time',
        hi: 'नया समय चुनें',
        te: 'కొత్త సమయం ఎంచుకోండి',
      },
    },
    refund_chosen: {
      ...CHECKOUT_TEXTS.steps.refund_chosen,
      upcomingTitle: {
        en: 'Choose a new time or a refund',
        hi: 'नया समय या रिफ़ंड चुनें',
        te: 'కొత్త సమయం లేదా రీఫండ్ ఎంచుకోండి',
      },
    },
  },
  waits: {
    ...CHECKOUT_TEXTS.waits,
    refund_chosen: {
      title: CHOICE_DUE,
      hint: {
        en: 'Choose a new time, or you get a full refund',
        hi: 'नया समय चुनें, नहीं तो पूरा रिफ़ंड मिलेगा',
        te: 'కొత్త సమయం ఎంచుకోండి, లేకపోతే పూర్తి రీఫండ్ వస్తుంది',
      },
    },
    new_window_booked: {
      title: CHOICE_DUE,
      hint: {
        en: 'One new visit is free. Without it the booking ends with no refund.',
        hi: 'एक नई विज़िट मुफ़्त है। न चुनने पर बुकिंग बिना रिफ़ंड के बंद होगी।',
        te: 'ఒక కొత్త విజిట్ ఉచితం. ఎంచుకోకపోతే రీఫండ్ లేకుండా బుకింగ్ ముగుస్తుంది.',
      },
    },
  },
  reasons: CHECKOUT_TEXTS.reasons,
} satisfies Omit<JourneyTexts, 'typeName'>;
