import {CARE_FIELD_ERRORS, CARE_PROBLEMS} from './care';
import type {FieldErrorTable, ProblemTable} from './definition';

export const BOOKING_PROBLEMS = {
  ...CARE_PROBLEMS,
  test_unavailable: {
    status: 422,
    en: 'One of these tests is no longer offered. Choose the tests again.',
    hi: 'इनमें से एक जाँच अब उपलब्ध नहीं है। जाँचें फिर से चुनें।',
    te: 'వీటిలో ఒక పరీక్ష ఇప్పుడు అందుబాటులో లేదు. పరీక్షలను మళ్లీ ఎంచుకోండి.',
  },
  test_already_included: {
    status: 422,
    en: 'One of these tests is already part of a panel you chose. Remove it so that you do not pay twice.',
    hi: 'इनमें से एक जाँच आपके चुने पैनल में पहले से है। उसे हटा दें, ताकि दो बार पैसे न लगें।',
    te: 'వీటిలో ఒక పరీక్ష మీరు ఎంచుకున్న ప్యానెల్‌లో ఇప్పటికే ఉంది. రెండుసార్లు చెల్లించకుండా దాన్ని తీసేయండి.',
  },
  tests_need_separate_visits: {
    status: 422,
    en: 'A fasting test and an after-meal test need separate visits. Book them one at a time.',
    hi: 'खाली पेट की जाँच और खाने के बाद की जाँच एक विज़िट में नहीं हो सकतीं। इन्हें अलग-अलग बुक करें।',
    te: 'పరగడుపు పరీక్ష, భోజనం తర్వాతి పరీక్ష ఒకే విజిట్‌లో కుదరవు. వాటిని విడిగా బుక్ చేయండి.',
  },
  duplicate_test: {
    status: 409,
    en: 'This test is already booked for this person. Check that booking before you book it again.',
    hi: 'इनके लिए यह जाँच पहले से बुक है। दोबारा बुक करने से पहले वह बुकिंग देख लें।',
    te: 'వీరికి ఈ పరీక్ష ఇప్పటికే బుక్ అయింది. మళ్లీ బుక్ చేసే ముందు ఆ బుకింగ్ చూడండి.',
  },
  area_not_covered: {
    status: 422,
    en: 'We do not visit this PIN code yet. Choose another address.',
    hi: 'इस पिन कोड पर अभी हमारी सेवा नहीं है। कोई दूसरा पता चुनें।',
    te: 'ఈ పిన్ కోడ్‌లో ఇంకా మా సేవ లేదు. వేరే చిరునామా ఎంచుకోండి.',
  },
  no_other_provider: {
    status: 409,
    en: 'Nobody else serves this address. Choose a new time or take a refund.',
    hi: 'इस पते पर कोई और सेवा नहीं देता। नया समय चुनें या रिफ़ंड लें।',
    te: 'ఈ చిరునామాకు వేరెవరూ రారు. కొత్త సమయం ఎంచుకోండి లేదా రీఫండ్ తీసుకోండి.',
  },
  type_not_reassignable: {
    status: 409,
    en: 'Only a lab or home-care visit can be reassigned, not a consult or a medicine order. Refund this booking, and ask the family to book again.',
    hi: 'सिर्फ़ लैब या होम केयर की विज़िट किसी और को दी जा सकती है, परामर्श या दवा का ऑर्डर नहीं। इस बुकिंग का रिफ़ंड करें और परिवार से फिर बुक करने को कहें।',
    te: 'ల్యాబ్ లేదా హోమ్ కేర్ విజిట్‌ను మాత్రమే వేరొకరికి ఇవ్వగలరు, కన్సల్టేషన్‌ను లేదా మందుల ఆర్డర్‌ను కాదు. ఈ బుకింగ్‌కు రీఫండ్ చేసి, మళ్లీ బుక్ చేయమని కుటుంబానికి చెప్పండి.',
  },
  visit_not_reassignable: {
    status: 409,
    en: 'A visit can be taken from its provider only after they accept it and before they start. Name a provider for a visit that nobody has accepted, or refund one that has started.',
    hi: 'विज़िट स्वीकार होने के बाद और शुरू होने से पहले ही वापस ली जा सकती है। किसी ने स्वीकार न की हो तो बताएँ कि किसे देनी है। शुरू हो चुकी हो तो रिफ़ंड करें।',
    te: 'విజిట్‌ను అంగీకరించిన తర్వాత, మొదలయ్యే ముందు మాత్రమే వెనక్కి తీసుకోగలరు. ఎవరూ అంగీకరించకపోతే ఎవరికి ఇవ్వాలో చెప్పండి. మొదలైపోతే రీఫండ్ చేయండి.',
  },
  provider_not_eligible: {
    status: 409,
    en: 'This provider does not serve the address, or was taken off this booking.',
    hi: 'ये इस पते पर सेवा नहीं देते, या इन्हें इस बुकिंग से हटाया गया है।',
    te: 'వీరు ఈ చిరునామాకు రారు, లేదా వీరిని ఈ బుకింగ్ నుంచి తొలగించారు.',
  },
  window_unavailable: {
    status: 409,
    en: 'This time can no longer be booked. Choose another time.',
    hi: 'यह समय अब बुक नहीं हो सकता। कोई दूसरा समय चुनें।',
    te: 'ఈ సమయం ఇక బుక్ చేయలేరు. వేరే సమయం ఎంచుకోండి.',
  },
  reschedule_too_late: {
    status: 409,
    en: 'The time can be changed only until 4 hours before the start.',
    hi: 'समय शुरू होने से 4 घंटे पहले तक ही बदला जा सकता है।',
    te: 'మొదలవడానికి 4 గంటల ముందు వరకే సమయం మార్చగలరు.',
  },
  payment_in_progress: {
    status: 409,
    en: 'A payment for this booking is still being confirmed. Do not pay again.',
    hi: 'इस बुकिंग के एक भुगतान की पुष्टि अभी हो रही है। दोबारा भुगतान न करें।',
    te: 'ఈ బుకింగ్ చెల్లింపు ఇంకా నిర్ధారణలో ఉంది. మళ్లీ చెల్లించవద్దు.',
  },
  already_paid: {
    status: 409,
    en: 'This booking is already paid. You were not charged again.',
    hi: 'इस बुकिंग का भुगतान हो चुका है। दोबारा पैसे नहीं कटे।',
    te: 'ఈ బుకింగ్‌కు ఇప్పటికే చెల్లించారు. మళ్లీ డబ్బు తీసుకోలేదు.',
  },
  refund_changed: {
    status: 409,
    en: 'The refund has changed, so nothing was cancelled. Check the new amount.',
    hi: 'रिफ़ंड की रकम बदल गई है, इसलिए बुकिंग रद्द नहीं हुई। नई रकम देख लें।',
    te: 'రీఫండ్ మొత్తం మారింది, అందుకే బుకింగ్ రద్దు కాలేదు. కొత్త మొత్తం చూడండి.',
  },
  refund_exceeds_payment: {
    status: 409,
    en: 'The refund is more than what is left of the payment.',
    hi: 'रिफ़ंड की रकम बचे हुए भुगतान से ज़्यादा है।',
    te: 'రీఫండ్ మొత్తం మిగిలిన చెల్లింపు కంటే ఎక్కువగా ఉంది.',
  },
  step_not_allowed: {
    status: 409,
    en: 'This cannot be done at the booking’s present step. Nothing was changed.',
    hi: 'बुकिंग की अभी की स्थिति में यह नहीं हो सकता। कुछ नहीं बदला गया।',
    te: 'బుకింగ్ ప్రస్తుత దశలో ఇది చేయలేరు. ఏమీ మారలేదు.',
  },
  step_already_taken: {
    status: 409,
    en: 'This was already done. Nothing was changed.',
    hi: 'यह पहले ही हो चुका है। कुछ नहीं बदला गया।',
    te: 'ఇది ఇప్పటికే జరిగింది. ఏమీ మారలేదు.',
  },
  offer_closed: {
    status: 409,
    en: 'This job is no longer on offer. Somebody else accepted it, or it was cancelled.',
    hi: 'यह काम अब उपलब्ध नहीं है। इसे किसी और ने ले लिया या यह रद्द हो गया।',
    te: 'ఈ పని ఇక అందుబాటులో లేదు. వేరొకరు తీసుకున్నారు లేదా రద్దయింది.',
  },
  offer_changed: {
    status: 409,
    en: 'The family has changed the time. Check the new time before you accept.',
    hi: 'परिवार ने समय बदल दिया है। स्वीकार करने से पहले नया समय देख लें।',
    te: 'కుటుంబం సమయం మార్చింది. అంగీకరించే ముందు కొత్త సమయం చూడండి.',
  },
  outside_window: {
    status: 409,
    en: 'A missed visit can be recorded only at the booked time.',
    hi: 'विज़िट न हो पाना बुक किए गए समय में ही दर्ज हो सकता है।',
    te: 'విజిట్ జరగలేదని బుక్ చేసిన సమయంలోనే నమోదు చేయగలరు.',
  },
  invalid_new_time: {
    status: 422,
    en: 'Choose a time later than the present promise, and within 3 days of the first one.',
    hi: 'अभी बताए समय के बाद का, और पहले बताए समय से 3 दिन के अंदर का समय चुनें।',
    te: 'ఇప్పుడు చెప్పిన సమయం తర్వాత, మొదట చెప్పిన సమయానికి 3 రోజుల లోపు సమయం ఎంచుకోండి.',
  },
  sample_number_in_use: {
    status: 409,
    en: 'Another sample already has this number. Check the label.',
    hi: 'यह नंबर पहले से किसी दूसरे सैंपल का है। लेबल जाँच लें।',
    te: 'ఈ నంబర్ ఇప్పటికే వేరే శాంపిల్‌కు ఉంది. లేబుల్ సరిచూడండి.',
  },
} satisfies ProblemTable;

export const BOOKING_FIELD_ERRORS = {
  ...CARE_FIELD_ERRORS,
  too_many_tests: {
    en: 'Choose up to 15 tests for one visit.',
    hi: 'एक विज़िट के लिए 15 जाँचें तक चुनें।',
    te: 'ఒక విజిట్‌కు 15 పరీక్షల వరకు ఎంచుకోండి.',
  },
  identity_not_checked: {
    en: 'Check the patient’s name and date of birth first.',
    hi: 'पहले मरीज़ का नाम और जन्म की तारीख मिला लें।',
    te: 'ముందుగా పేషెంట్ పేరు, పుట్టిన తేదీ సరిచూడండి.',
  },
} satisfies FieldErrorTable;
