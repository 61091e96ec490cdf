import type {FieldErrorTable, ProblemTable} from './definition';

export const CARE_PROBLEMS = {
  slot_unavailable: {
    status: 409,
    en: 'This slot is no longer free. Choose another one.',
    hi: 'यह समय अब खाली नहीं है। कोई दूसरा समय चुनें।',
    te: 'ఈ సమయం ఇప్పుడు ఖాళీగా లేదు. వేరే సమయం ఎంచుకోండి.',
  },
  too_many_held_slots: {
    status: 409,
    en: 'You can hold 3 unpaid slots at a time. Pay for one or cancel one in Bookings, or try again in 10 minutes.',
    hi: 'बिना भुगतान के एक बार में 3 समय ही रोके जा सकते हैं। बुकिंग में किसी एक का भुगतान करें या उसे रद्द करें, या 10 मिनट बाद कोशिश करें।',
    te: 'చెల్లించకుండా ఒకేసారి 3 సమయాలు మాత్రమే ఆపి ఉంచవచ్చు. బుకింగ్‌లలో ఒకదానికి చెల్లించండి లేదా రద్దు చేయండి, లేదా 10 నిమిషాల తర్వాత ప్రయత్నించండి.',
  },
  call_not_open: {
    status: 409,
    en: 'The call opens 5 minutes before a confirmed consult and closes when the consult ends.',
    hi: 'कॉल पक्के परामर्श से 5 मिनट पहले खुलती है और परामर्श पूरा होने पर बंद हो जाती है।',
    te: 'ఖరారైన కన్సల్టేషన్‌కు 5 నిమిషాల ముందు కాల్ తెరుచుకుంటుంది, అది ముగియగానే మూసుకుంటుంది.',
  },
  on_demand_off: {
    status: 409,
    en: 'Turn on Consult Now before you accept a patient.',
    hi: 'मरीज़ लेने से पहले “अभी परामर्श” चालू करें।',
    te: 'పేషెంట్‌ను తీసుకునే ముందు “ఇప్పుడే కన్సల్టేషన్” ఆన్ చేయండి.',
  },
  doctor_busy: {
    status: 409,
    en: 'Finish your present consult before you accept another patient.',
    hi: 'अगला मरीज़ लेने से पहले अभी का परामर्श पूरा करें।',
    te: 'మరో పేషెంట్‌ను తీసుకునే ముందు ప్రస్తుత కన్సల్టేషన్ పూర్తి చేయండి.',
  },
  only_doctors_prescribe: {
    status: 403,
    en: 'Only a doctor can prescribe medicines. Write a diet plan instead.',
    hi: 'दवाएँ सिर्फ़ डॉक्टर लिख सकते हैं। आप डाइट प्लान लिखें।',
    te: 'మందులు డాక్టర్ మాత్రమే రాయగలరు. మీరు డైట్ ప్లాన్ రాయండి.',
  },
  attachment_unavailable: {
    status: 422,
    en: 'A chosen record was removed or cannot be used for this person. Choose again.',
    hi: 'चुना हुआ एक रिकॉर्ड हट गया है या इनके लिए नहीं लग सकता। फिर से चुनें।',
    te: 'ఎంచుకున్న ఒక రికార్డు తొలగించారు లేదా వీరికి వాడలేరు. మళ్లీ ఎంచుకోండి.',
  },
  home_care_unavailable: {
    status: 422,
    en: 'This service is no longer offered. Choose another one.',
    hi: 'यह सेवा अब उपलब्ध नहीं है। कोई दूसरी सेवा चुनें।',
    te: 'ఈ సేవ ఇప్పుడు అందుబాటులో లేదు. వేరే సేవ ఎంచుకోండి.',
  },
  vitals_need_confirmation: {
    status: 409,
    en: 'A reading is alarming. Measure again, then confirm it to alert the family.',
    hi: 'एक रीडिंग चिंताजनक है। दोबारा मापें, फिर परिवार को बताने के लिए पुष्टि करें।',
    te: 'ఒక రీడింగ్ ఆందోళనకరంగా ఉంది. మళ్లీ కొలిచి, కుటుంబానికి తెలపడానికి నిర్ధారించండి.',
  },
  order_empty: {
    status: 422,
    en: 'Type the medicines, or let the pharmacies see the prescription.',
    hi: 'दवाओं के नाम लिखें, या फ़ार्मेसी को पर्चा देखने दें।',
    te: 'మందుల పేర్లు రాయండి, లేదా ఫార్మసీలకు చీటీ చూపించండి.',
  },
  order_closed: {
    status: 404,
    en: 'This order is no longer open for quotes.',
    hi: 'इस ऑर्डर के लिए अब दाम नहीं भेज सकते।',
    te: 'ఈ ఆర్డర్‌కు ఇక ధర పంపలేరు.',
  },
  quote_incomplete: {
    status: 422,
    en: 'Answer exactly the medicines ordered: give each a price or mark it as not in stock.',
    hi: 'सिर्फ़ मँगाई गई दवाओं का जवाब दें: हर एक का दाम लिखें या बताएँ कि स्टॉक में नहीं है।',
    te: 'అడిగిన మందులకే జవాబు ఇవ్వండి: ప్రతి దానికి ధర రాయండి లేదా స్టాక్ లేదని తెలపండి.',
  },
  bill_file_duplicate: {
    status: 409,
    en: 'You already sent this bill to another patient. Choose this order’s bill.',
    hi: 'यह बिल आप किसी दूसरे मरीज़ को भेज चुके हैं। इस ऑर्डर का बिल चुनें।',
    te: 'ఈ బిల్లును ఇప్పటికే మరో పేషెంట్‌కు పంపారు. ఈ ఆర్డర్ బిల్లును ఎంచుకోండి.',
  },
  quote_expired: {
    status: 409,
    en: 'This quote has expired. Choose another quote or order again.',
    hi: 'इस दाम का समय निकल गया है। कोई दूसरा चुनें या फिर से ऑर्डर करें।',
    te: 'ఈ ధర గడువు ముగిసింది. వేరేది ఎంచుకోండి లేదా మళ్లీ ఆర్డర్ చేయండి.',
  },
  prescription_required: {
    status: 409,
    en: 'A medicine in this quote needs a prescription. Attach one, then pay.',
    hi: 'इनमें से एक दवा के लिए पर्चा ज़रूरी है। पर्चा जोड़ें, फिर भुगतान करें।',
    te: 'వీటిలో ఒక మందుకు డాక్టర్ చీటీ కావాలి. చీటీ జత చేసి చెల్లించండి.',
  },
  price_changed: {
    status: 409,
    en: 'The price has changed, so you were not charged. Check the new price.',
    hi: 'दाम बदल गया है, इसलिए पैसे नहीं कटे। नया दाम देख लें।',
    te: 'ధర మారింది, అందుకే డబ్బు తీసుకోలేదు. కొత్త ధర చూడండి.',
  },
  package_changed: {
    status: 409,
    en: 'This package has changed or is no longer sold. You were not charged.',
    hi: 'यह पैकेज बदल गया है या अब नहीं मिलता। आपके पैसे नहीं कटे।',
    te: 'ఈ ప్యాకేజీ మారింది లేదా ఇప్పుడు అమ్మడం లేదు. మీ డబ్బు తీసుకోలేదు.',
  },
  purchase_in_progress: {
    status: 409,
    en: 'Your payment for a package is still being confirmed. Do not pay again.',
    hi: 'पैकेज के आपके भुगतान की पुष्टि अभी हो रही है। दोबारा भुगतान न करें।',
    te: 'మీ ప్యాకేజీ చెల్లింపు ఇంకా నిర్ధారణలో ఉంది. మళ్లీ చెల్లించవద్దు.',
  },
  credit_not_applicable: {
    status: 409,
    en: 'None of your packages covers this booking. Pay by UPI or card.',
    hi: 'यह बुकिंग आपके किसी पैकेज में नहीं आती। UPI या कार्ड से भुगतान करें।',
    te: 'ఈ బుకింగ్ మీ ఏ ప్యాకేజీలోకీ రాదు. UPI లేదా కార్డుతో చెల్లించండి.',
  },
  credit_expired: {
    status: 409,
    en: 'Your package has expired. Pay by UPI or card.',
    hi: 'आपके पैकेज का समय खत्म हो गया है। UPI या कार्ड से भुगतान करें।',
    te: 'మీ ప్యాకేజీ గడువు ముగిసింది. UPI లేదా కార్డుతో చెల్లించండి.',
  },
  credit_spent: {
    status: 409,
    en: 'All the credits of your package are used. Pay by UPI or card.',
    hi: 'आपके पैकेज के सारे क्रेडिट खर्च हो चुके हैं। UPI या कार्ड से भुगतान करें।',
    te: 'మీ ప్యాకేజీ క్రెడిట్‌లన్నీ అయిపోయాయి. UPI లేదా కార్డుతో చెల్లించండి.',
  },
} satisfies ProblemTable;

export const CARE_FIELD_ERRORS = {
  not_a_number: {
    en: 'Enter only a number.',
    hi: 'सिर्फ़ संख्या लिखें।',
    te: 'సంఖ్య మాత్రమే రాయండి.',
  },
  not_a_whole_number: {
    en: 'Enter a number without a decimal point.',
    hi: 'बिना दशमलव की संख्या लिखें।',
    te: 'దశాంశం లేని సంఖ్య రాయండి.',
  },
  not_quarter_hour: {
    en: 'Choose a time that ends in 00, 15, 30 or 45.',
    hi: '00, 15, 30 या 45 मिनट वाला समय चुनें।',
    te: '00, 15, 30 లేదా 45 నిమిషాల సమయం ఎంచుకోండి.',
  },
  hours_reversed: {
    en: 'The end must be after the start.',
    hi: 'खत्म होने का समय शुरू होने के बाद का रखें।',
    te: 'ముగింపు సమయం మొదలయ్యే సమయం తర్వాత ఉండాలి.',
  },
  hours_overlap: {
    en: 'These hours overlap others on the same day.',
    hi: 'यह समय उसी दिन के दूसरे समय से टकराता है।',
    te: 'ఈ సమయం అదే రోజు మరో సమయంతో కలుస్తోంది.',
  },
  too_many_attachments: {
    en: 'Attach up to 10 records.',
    hi: '10 रिकॉर्ड तक जोड़ें।',
    te: '10 రికార్డుల వరకు జత చేయండి.',
  },
  too_many_medicine_lines: {
    en: 'List up to 30 medicines.',
    hi: '30 दवाएँ तक लिखें।',
    te: '30 మందుల వరకు రాయండి.',
  },
  invalid_day_count: {
    en: 'Enter from 1 to 365 days.',
    hi: '1 से 365 दिन तक लिखें।',
    te: '1 నుంచి 365 రోజుల వరకు రాయండి.',
  },
  rules_not_confirmed: {
    en: 'Confirm this before you sign.',
    hi: 'साइन करने से पहले इसकी पुष्टि करें।',
    te: 'సంతకం చేసే ముందు దీన్ని నిర్ధారించండి.',
  },
  no_vitals: {
    en: 'Enter at least one reading.',
    hi: 'कम से कम एक रीडिंग लिखें।',
    te: 'కనీసం ఒక రీడింగ్ రాయండి.',
  },
  impossible_vital: {
    en: 'This reading is not possible. Measure again.',
    hi: 'यह रीडिंग संभव नहीं है। दोबारा मापें।',
    te: 'ఈ రీడింగ్ సాధ్యం కాదు. మళ్లీ కొలవండి.',
  },
  temperature_in_fahrenheit: {
    en: 'This looks like °F. Enter the temperature in °C.',
    hi: 'यह °F लगता है। तापमान °C में लिखें।',
    te: 'ఇది °F లా ఉంది. ఉష్ణోగ్రతను °Cలో రాయండి.',
  },
  blood_pressure_incomplete: {
    en: 'Enter both blood pressure numbers.',
    hi: 'बीपी के दोनों नंबर लिखें।',
    te: 'బీపీ రెండు సంఖ్యలూ రాయండి.',
  },
  blood_pressure_reversed: {
    en: 'The lower number must be less than the upper number.',
    hi: 'नीचे वाला नंबर ऊपर वाले से कम होना चाहिए।',
    te: 'కింది సంఖ్య పై సంఖ్య కంటే తక్కువగా ఉండాలి.',
  },
  price_too_high: {
    en: 'Enter up to ₹1,00,000.',
    hi: '₹1,00,000 तक लिखें।',
    te: '₹1,00,000 వరకు రాయండి.',
  },
  nothing_quoted: {
    en: 'Give a price for at least one medicine.',
    hi: 'कम से कम एक दवा का दाम लिखें।',
    te: 'కనీసం ఒక మందుకు ధర రాయండి.',
  },
} satisfies FieldErrorTable;
