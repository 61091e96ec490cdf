import type {results as english} from '../en/results';

export const results: typeof english = {
  flags: {
    high: 'ज़्यादा',
    low: 'कम',
    in_range: 'रेंज में',
    differs: 'रेंज से अलग',
    not_judged: 'तुलना नहीं हुई',
    critical: 'गंभीर',
  },
  counts: {
    outside: 'रेंज से बाहर',
    within: 'रेंज में',
    notJudged: 'तुलना नहीं हुई',
  },
  range: 'लैब की रेंज {{range}}',
  noRange: 'लैब ने रेंज नहीं दी',
  previous: 'पिछली बार {{value}} ({{date}})',
  showAll: 'सभी {{count}} नतीजे दिखाएँ',
  disclaimer:
    'हर नतीजे की तुलना सिर्फ़ उसी लैब की छपी रेंज से की गई है। इसका मतलब डॉक्टर बता सकते हैं।',
  partial: {
    title: 'रिपोर्ट का एक हिस्सा तैयार है',
    ready: 'तैयार: {{names}}',
    pending: 'आना बाकी: {{names}}',
  },
  correction: {
    title: 'लैब ने यह रिपोर्ट सुधारी है',
    reason: 'कारण: {{reason}}',
    change: '{{name}}: पहले {{before}}, अब {{after}}',
    absent: 'रिपोर्ट में नहीं',
  },
  trend: {
    title: 'बदलाव',
    subtitle_one: '{{name}} · {{count}} नतीजा',
    subtitle_other: '{{name}} · {{count}} नतीजे',
    higher: '{{date}} के मुकाबले {{difference}} ज़्यादा',
    lower: '{{date}} के मुकाबले {{difference}} कम',
    unchanged: '{{date}} जितना ही',
    band: 'लैब की रेंज',
    latestBand: 'सबसे नई रेंज',
    chart:
      '{{start}} से {{end}} तक के {{count}} नतीजों का चार्ट। हर नतीजा नीचे की सूची में है।',
    single: 'दो तारीखों के नतीजे होने पर चार्ट दिखेगा। आप पुरानी रिपोर्ट भी जोड़ सकते हैं।',
    inUnit: '{{unit}} में नतीजे',
    withoutUnit: 'बिना यूनिट के नतीजे',
    separateUnits:
      'इन नतीजों की यूनिट आपस में बदली नहीं जा सकतीं, इसलिए ये एक चार्ट में नहीं हैं।',
    converted: 'चार्ट में {{value}}',
    measures: 'यह क्या मापता है',
  },
  latest: {
    title: 'ताज़ा नतीजे',
    emptyTitle: 'अभी कोई नतीजा नहीं है',
    emptyMessage: 'कोई पुरानी लैब रिपोर्ट PDF में जोड़ें, उसके नतीजे यहाँ दिखने लगेंगे।',
    newestReport: 'सबसे नई रिपोर्ट',
  },
  critical: {
    title: 'गंभीर नतीजा',
    heading: '{{name}} का गंभीर नतीजा',
    advice:
      '{{providerName}} के अनुसार इसे अभी डॉक्टर को दिखाना ज़रूरी है। उन्हें या डॉक्टर को कॉल करें। {{name}} की तबीयत खराब हो तो इमरजेंसी नंबर पर कॉल करें।',
    callLab: 'लैब को कॉल करें',
    callProvider: '{{providerName}} को कॉल करें',
    acknowledge: 'मैंने यह देख लिया',
    acknowledged: '{{name}} ने देखा · {{time}}',
    openReport: 'रिपोर्ट खोलें',
    withdrawnTitle: 'यह चेतावनी वापस ले ली गई',
  },
};
