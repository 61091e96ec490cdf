import type {jobs as english} from '../en/jobs';

export const jobs: typeof english = {
  search: 'పేరు లేదా శాంపిల్ నంబర్',
  sections: {
    offers: 'కొత్త పనులు',
    visitsToday: 'నేటి విజిట్‌లు',
    reportsDue: 'ఇవ్వాల్సిన రిపోర్ట్‌లు',
    later: 'తర్వాతి పనులు',
    finished: 'పూర్తయినవి',
  },
  overdueCount: '{{overdueCount}} ఆలస్యం',
  emptyTitle: 'పనులేవీ బాకీ లేవు',
  emptyMessage: 'మీ ప్రాంతంలో కొత్త పనులు బుక్ కాగానే ఇక్కడ కనిపిస్తాయి.',
  noMatchTitle: 'అలాంటి పని దొరకలేదు',
  noMatchMessage: 'రోగి పేరులో కొంత భాగం, శాంపిల్ నంబర్ లేదా బుకింగ్ నంబర్‌తో వెతకండి.',
  actionFailed: 'ఇది పూర్తి కాలేదు',
  offer: {
    accept: 'అంగీకరించండి',
    decline: 'వద్దు',
    declineTitle: 'ఈ పని వద్దనుకుంటున్నారా?',
    acceptBy: '{{time}} జవాబివ్వండి',
    fasting: 'పరగడుపు',
    accepted: 'అంగీకరించారు: {{name}}',
  },
  actions: {
    start_trip: 'బయలుదేరండి',
    collect_sample: 'శాంపిల్ తీయండి',
    receive_sample: 'ల్యాబ్‌కు చేరింది',
    publish_report: 'రిపోర్ట్ పంపండి',
    delay: 'కొత్త సమయం చెప్పండి',
    nobody_home: 'ఇంట్లో ఎవరూ లేరు',
    not_fasting: 'రోగి పరగడుపున లేరు',
    reject_sample: 'శాంపిల్ తిరస్కరించండి',
    drop: 'ఈ పని వదులుకోండి',
    raise_critical: 'ప్రమాదకర ఫలితం తెలపండి',
    correct_report: 'రిపోర్ట్ సరిచేయండి',
    withdraw_report: 'రిపోర్ట్ వెనక్కి తీసుకోండి',
  },
  detail: {
    born: 'పుట్టిన తేదీ {{date}}',
    family: 'కుటుంబ నంబర్',
    otherActions: 'ఇతర చర్యలు',
  },
  reason: 'కారణం',
  tellFamily: 'కుటుంబానికి తెలపండి',
  familyTold: 'కుటుంబానికి తెలియజేశాం',
  trip: {
    visitorName: 'ఎవరు వెళ్తున్నారు?',
    hint: 'ఎవరు వస్తున్నారో తెలిసేలా కుటుంబానికి ఈ పేరు కనిపిస్తుంది.',
  },
  delay: {
    time: 'కొత్త సమయం',
    hint: 'కుటుంబానికి కారణం కనిపిస్తుంది. మొదట చెప్పిన సమయం దాటాక వారు రీఫండ్ తీసుకోవచ్చు.',
  },
  drop: {
    message: 'ఈ పని వేరేవారికి వెళ్తుంది లేదా కుటుంబానికి డబ్బు తిరిగి వస్తుంది. దీన్ని వెనక్కి తీసుకోలేరు.',
  },
  missedVisit:
    'వెళ్లిపోయే ముందు ఒకసారి కాల్ చేయండి. కుటుంబానికి ఒక కొత్త విజిట్ ఉచితం; రెండోసారి జరగకపోతే బుకింగ్ ముగుస్తుంది.',
};
