import type {jobs as english} from '../en/jobs';

export const jobs: typeof english = {
  byType: {
    consult: {
      search: 'नाम या बुकिंग नंबर',
      visitsToday: 'आज के परामर्श',
      reportsDue: 'बाकी पर्चे',
      emptyMessage: 'कोई परिवार आपका समय बुक करेगा तो परामर्श यहाँ दिखेगा।',
    },
    lab: {
      search: 'नाम या सैंपल नंबर',
      visitsToday: 'आज की विज़िट',
      reportsDue: 'बाकी रिपोर्ट',
      emptyMessage: 'आपके इलाके के नए काम बुक होते ही यहाँ दिखेंगे।',
    },
    home_care: {
      search: 'नाम या बुकिंग नंबर',
      visitsToday: 'आज की विज़िट',
      reportsDue: 'चल रही हैं',
      emptyMessage: 'आपके इलाके के नए काम बुक होते ही यहाँ दिखेंगे।',
    },
    medicine: {
      search: 'नाम या बुकिंग नंबर',
      visitsToday: 'पहुँचाने हैं',
      reportsDue: 'रास्ते में',
      emptyMessage: 'परिवार आपके बताए दाम का भुगतान करेगा तो ऑर्डर यहाँ दिखेगा।',
    },
  },
  sections: {
    offers: 'नए काम',
    later: 'आगे के काम',
    finished: 'पूरे हुए',
  },
  overdueCount: '{{overdueCount}} में देर',
  emptyTitle: 'कोई काम बाकी नहीं',
  noMatchTitle: 'ऐसा कोई काम नहीं मिला',
  noMatchMessage: 'मरीज़ के नाम का हिस्सा, सैंपल नंबर या बुकिंग नंबर लिखें।',
  actionFailed: 'यह नहीं हो पाया',
  offer: {
    accept: 'स्वीकार करें',
    decline: 'मना करें',
    declineTitle: 'यह काम मना करें?',
    acceptBy: '{{time}} जवाब दें',
    fasting: 'खाली पेट',
    accepted: 'स्वीकार किया: {{name}}',
  },
  actions: {
    start_trip: 'निकलें',
    join_call: 'कॉल से जुड़ें',
    write_note: 'पर्चा लिखें',
    check_in: 'विज़िट शुरू करें',
    record_vitals: 'रीडिंग लिखें',
    check_out: 'विज़िट पूरी करें',
    pack_order: 'पैक हो गया',
    dispatch_order: 'रवाना हो गया',
    deliver_order: 'पहुँचा दिया',
    collect_sample: 'सैंपल लें',
    receive_sample: 'लैब पहुँचा',
    publish_report: 'रिपोर्ट भेजें',
    delay: 'नया समय बताएँ',
    nobody_home: 'घर पर कोई नहीं',
    not_fasting: 'मरीज़ खाली पेट नहीं',
    reject_sample: 'सैंपल अस्वीकार करें',
    drop: 'यह काम छोड़ें',
    raise_critical: 'गंभीर नतीजा बताएँ',
    correct_report: 'रिपोर्ट सुधारें',
    withdraw_report: 'रिपोर्ट वापस लें',
  },
  detail: {
    born: 'जन्म {{date}}',
    family: 'परिवार का नंबर',
    otherActions: 'दूसरे काम',
  },
  reason: 'कारण',
  tellFamily: 'परिवार को बताएँ',
  familyTold: 'परिवार को बता दिया गया',
  trip: {
    visitorName: 'कौन जा रहा है?',
    hint: 'परिवार को यह नाम दिखेगा, ताकि पता रहे कौन आ रहा है।',
  },
  delay: {
    time: 'नया समय',
    hint: 'परिवार को कारण दिखेगा। पहले बताया समय बीतने पर वे रिफ़ंड ले सकते हैं।',
  },
  drop: {
    message:
      'काम दूसरों को जाएगा या परिवार को पैसे वापस मिलेंगे। इसे पलटा नहीं जा सकता।',
  },
  missedVisit:
    'लौटने से पहले कॉल कर लें। परिवार को एक नई विज़िट मुफ़्त मिलती है; दूसरी बार छूटने पर बुकिंग खत्म हो जाती है।',
};
