import type {bookings as english} from '../en/bookings';

const VISIT_REFUND_RULE =
  '4 घंटे पहले तक समय बदलना या रद्द करना मुफ़्त है। उसके बाद विज़िट शुरू होने तक आधे पैसे वापस मिलते हैं।';

export const bookings: typeof english = {
  deadline: '{{day}} {{time}} तक',
  dueLabel: '{{title}}:',
  firstPromised: 'पहले बताया समय: {{time}}',
  progress: '{{total}} में से {{completed}} चरण पूरे',
  types: {
    all: 'सभी सेवाएँ',
    lab: 'लैब जाँच',
    consult: 'परामर्श',
    consult_now: 'अभी परामर्श',
    home_care: 'घर पर देखभाल',
    medicine: 'दवाएँ',
  },
  byType: {
    consult: {
      details: 'परामर्श की जानकारी',
      openRecord: 'पर्चा या सलाह खोलें',
      refundRule:
        'भुगतान के लिए यह समय 10 मिनट तक आपके नाम रहेगा। 4 घंटे पहले तक समय बदलना या रद्द करना मुफ़्त है। उसके बाद परामर्श शुरू होने तक आधे पैसे वापस मिलते हैं।',
    },
    consult_now: {
      details: 'परामर्श की जानकारी',
      openRecord: 'पर्चा या सलाह खोलें',
      refundRule:
        '10 मिनट में कोई न मिले तो पूरे पैसे वापस मिलेंगे। कॉल शुरू होने तक रद्द करना मुफ़्त है।',
    },
    lab: {
      details: 'विज़िट की जानकारी',
      openRecord: 'रिपोर्ट खोलें',
      refundRule: VISIT_REFUND_RULE,
    },
    home_care: {
      details: 'विज़िट की जानकारी',
      openRecord: 'विज़िट का रिकॉर्ड खोलें',
      refundRule: VISIT_REFUND_RULE,
    },
    medicine: {
      details: 'ऑर्डर की जानकारी',
      openRecord: 'बिल खोलें',
      refundRule: 'ऑर्डर रवाना होने तक रद्द करना मुफ़्त है।',
    },
  },
  list: {
    add: 'नई बुकिंग',
    title: 'बुकिंग',
    filter: 'सेवा के हिसाब से देखें',
    needs_you: 'आपका ध्यान चाहिए',
    upcoming: 'आने वाली',
    past: 'पिछली',
    seeMore_one: '{{count}} और बुकिंग देखें',
    seeMore_other: '{{count}} और बुकिंग देखें',
    emptyTitle: 'अभी कोई बुकिंग नहीं',
    emptyMessage: 'परामर्श, जाँच, घर पर देखभाल या दवाएँ बुक करें और हर चरण यहाँ देखें।',
    emptyAction: 'सेवा चुनें',
  },
  detail: {
    title: 'बुकिंग',
    reference: '{{reference}}',
    call: '{{name}} को कॉल करें',
    preparation: 'विज़िट से पहले',
    receipt: 'रसीद',
  },
  timeline: {
    title: 'अब तक क्या हुआ',
    done: 'पिछला चरण',
    current: 'अभी का चरण',
    upcoming: 'आगे का चरण',
    due: 'समय: {{time}}',
  },
  items: {
    total: 'कुल',
    delivered: 'पूरा हुआ',
    refunded: 'रद्द हुआ',
    forfeited: 'नहीं हुआ',
  },
  actions: {
    reschedule: 'समय बदलें',
    new_window: 'नया समय चुनें',
    recollect: 'नया सैंपल दें',
    change_provider: 'किसी और को बुलाएँ',
    refund: 'रिफ़ंड लें',
    cancel: 'बुकिंग रद्द करें',
    add_to_calendar: 'कैलेंडर में जोड़ें',
    book_again: 'फिर बुक करें',
  },
  stale: {
    title: 'यह बुकिंग बदल गई है',
    message: 'यह काम अब नहीं हो सकता। अभी: {{status}}।',
    back: 'बुकिंग देखें',
  },
  cancel: {
    title: {
      cancel: 'बुकिंग रद्द करें?',
      refund: 'रिफ़ंड लें?',
    },
    confirm: {
      cancel: 'रद्द करें, {{amount}} वापस लें',
      refund: '{{amount}} वापस लें',
    },
    credit: {
      restored: {
        title: 'आपका क्रेडिट वापस मिलेगा',
        confirm: 'रद्द करें, क्रेडिट वापस लें',
      },
      lost: {title: 'यह क्रेडिट वापस नहीं मिलेगा', confirm: 'रद्द करें, क्रेडिट छोड़ें'},
    },
    refundOf: 'वापस मिलेंगे ({{paid}} दिए थे)',
    keep: 'बुकिंग रहने दें',
  },
  reschedule: {
    current: 'अभी का समय: {{window}}',
    confirm: 'नया समय पक्का करें',
    done: 'नया समय बुक हुआ',
    slot: 'दाम वही रहेगा और नया समय तुरंत आपका हो जाएगा।',
    tooLate: 'समय सिर्फ़ शुरू होने से 4 घंटे पहले तक बदला जा सकता है।',
    reschedule: 'दाम वही रहेगा। नया समय पक्का होते ही हम बताएँगे।',
    new_window: 'नई विज़िट के लिए और पैसे नहीं लगेंगे।',
    recollect: 'लैब नया सैंपल लेने मुफ़्त में दोबारा आएगी।',
    change_provider:
      'हम यह विज़िट आपके इलाके में सेवा देने वाले दूसरों को भेजेंगे। और पैसे नहीं लगेंगे।',
  },
  checkout: {
    who: 'किसके लिए?',
    where: 'कहाँ आना है?',
    when: 'कब आना है?',
    getConsent: '{{name}} से सहमति लें',
    notes: 'विज़िट के लिए नोट (ज़रूरी नहीं)',
    notesHint: 'जैसे “दूसरी मंज़िल” या “कम सुनाई देता है”।',
    review: 'देखें और भुगतान करें',
    forPatient: '{{name}} के लिए',
    offline: 'आप ऑफ़लाइन हैं। बुक करने के लिए इंटरनेट से जुड़ें।',
    missing: {
      patient: 'चुनें कि विज़िट किसके लिए है।',
      coverage: 'ऐसा पता चुनें जहाँ हम आते हैं।',
      window: 'विज़िट का समय चुनें।',
    },
  },
  address: {
    add: 'नया पता जोड़ें',
    line: 'मकान नंबर और गली',
    locality: 'मोहल्ला या गाँव',
    city: 'शहर',
    pinCode: 'पिन कोड',
    landmark: 'पास की पहचान (ज़रूरी नहीं)',
    save: 'पता सेव करें',
    delete: 'पता {{line}} हटाएँ',
    deleteTitle: 'यह पता हटाएँ?',
    deleteMessage: '{{address}}। यहाँ पहले से बुक विज़िट रद्द नहीं होंगी।',
  },
  window: {
    day: 'दिन',
    time: 'समय',
    chooseSlot: 'समय चुनें',
    morning: 'सुबह',
    afternoon: 'दोपहर',
    evening: 'शाम',
    morningOnly: 'इस विज़िट के लिए खाली पेट रहना है, इसलिए सिर्फ़ सुबह के समय हैं।',
    none: 'अभी कोई समय खाली नहीं है। कुछ देर बाद देखें।',
    notCovered: 'हम अभी इस पिन कोड पर नहीं आते।',
  },
  payment: {
    method: 'भुगतान का तरीका',
    credit: {
      name: 'पैकेज क्रेडिट',
      balance:
        '{{name}} · {{remaining}} बाकी। देर से रद्द करने पर क्रेडिट वापस नहीं मिलता।',
      pay: 'क्रेडिट इस्तेमाल करें',
    },
    upi: {
      name: 'UPI',
      pay: 'UPI से {{amount}} दें',
      open: 'UPI ऐप खोलें',
      notOpened: 'देखें कि इस फ़ोन में UPI ऐप है।',
    },
    card: {
      name: 'कार्ड',
      pay: 'कार्ड से {{amount}} दें',
      open: 'भुगतान का पेज खोलें',
      notOpened: 'देखें कि इस फ़ोन में ब्राउज़र है।',
    },
    notOpened: 'भुगतान नहीं खुला',
    notConfirmed: 'भुगतान पक्का नहीं हुआ',
    checking: '{{amount}} के भुगतान की पुष्टि हो रही है',
    failed: 'भुगतान नहीं हुआ। फिर कोशिश करें या दूसरा तरीका चुनें।',
    offline: 'आप ऑफ़लाइन हैं। भुगतान के लिए इंटरनेट से जुड़ें।',
  },
};
