import type {results as english} from '../en/results';

export const results: typeof english = {
  flags: {
    high: 'ఎక్కువ',
    low: 'తక్కువ',
    in_range: 'రేంజ్‌లో',
    differs: 'వేరుగా ఉంది',
    not_judged: 'పోల్చలేదు',
    critical: 'తీవ్రం',
  },
  counts: {
    outside: 'రేంజ్ బయట',
    within: 'రేంజ్‌లో',
    notJudged: 'పోల్చలేదు',
  },
  range: 'ల్యాబ్ రేంజ్ {{range}}',
  noRange: 'ల్యాబ్ రేంజ్ ఇవ్వలేదు',
  previous: 'గతసారి {{value}} ({{date}})',
  showAll: 'మొత్తం {{count}} ఫలితాలు చూడండి',
  disclaimer: 'ప్రతి ఫలితాన్ని ఆ ల్యాబ్ ఇచ్చిన రేంజ్‌తో మాత్రమే పోల్చాం. దాని అర్థం డాక్టర్ చెప్పగలరు.',
  partial: {
    title: 'రిపోర్ట్‌లో కొంత భాగం సిద్ధమైంది',
    ready: 'సిద్ధం: {{names}}',
    pending: 'ఇంకా రావాల్సినవి: {{names}}',
  },
  correction: {
    title: 'ల్యాబ్ ఈ రిపోర్ట్‌ను సరిచేసింది',
    reason: 'కారణం: {{reason}}',
    change: '{{name}}: ముందు {{before}}, ఇప్పుడు {{after}}',
    absent: 'రిపోర్ట్‌లో లేదు',
  },
  trend: {
    title: 'మార్పులు',
    subtitle_one: '{{name}} · {{count}} ఫలితం',
    subtitle_other: '{{name}} · {{count}} ఫలితాలు',
    higher: '{{date}} నాటి కంటే {{difference}} ఎక్కువ',
    lower: '{{date}} నాటి కంటే {{difference}} తక్కువ',
    unchanged: '{{date}} నాడు ఉన్నంతే',
    band: 'ల్యాబ్ రేంజ్',
    latestBand: 'తాజా రేంజ్',
    chart:
      '{{start}} నుంచి {{end}} వరకు {{count}} ఫలితాల చార్ట్. ప్రతి ఫలితం కింది జాబితాలో ఉంది.',
    single: 'రెండు తేదీల ఫలితాలు ఉంటే చార్ట్ కనిపిస్తుంది. పాత రిపోర్ట్‌ను కూడా చేర్చవచ్చు.',
    inUnit: '{{unit}}లో ఫలితాలు',
    withoutUnit: 'యూనిట్ లేని ఫలితాలు',
    separateUnits: 'ఈ ఫలితాల యూనిట్లను ఒకదానిలోకి మరొకటి మార్చలేం, అందుకే ఒకే చార్ట్‌లో చూపలేదు.',
    converted: 'చార్ట్‌లో {{value}}',
    measures: 'ఇది ఏం కొలుస్తుంది',
  },
  latest: {
    title: 'తాజా ఫలితాలు',
    emptyTitle: 'ఇంకా ఫలితాలు లేవు',
    emptyMessage: 'పాత ల్యాబ్ రిపోర్ట్ PDFని చేరిస్తే, దాని ఫలితాలు ఇక్కడ కనిపిస్తాయి.',
    newestReport: 'తాజా రిపోర్ట్',
  },
  critical: {
    title: 'తీవ్రమైన ఫలితం',
    heading: '{{name}}: తీవ్రమైన ఫలితం',
    advice:
      'దీన్ని వెంటనే డాక్టర్‌కు చూపించాలని {{providerName}} చెబుతున్నారు. వారికి లేదా డాక్టర్‌కు కాల్ చేయండి. {{name}}‌కు ఒంట్లో బాగోలేకపోతే అత్యవసర నంబర్‌కు కాల్ చేయండి.',
    callLab: 'ల్యాబ్‌కు కాల్ చేయండి',
    callProvider: '{{providerName}}‌కు కాల్ చేయండి',
    acknowledge: 'నేను ఇది చూశాను',
    acknowledged: '{{name}} చూశారు · {{time}}',
    openReport: 'రిపోర్ట్ తెరవండి',
    withdrawnTitle: 'ఈ హెచ్చరికను వెనక్కి తీసుకున్నారు',
  },
};
