import type {FieldErrorTable, ProblemTable} from './definition';

export const HEALTH_PROBLEMS = {
  file_missing: {
    status: 400,
    en: 'The file did not arrive. Choose one file and try again.',
    hi: 'फ़ाइल नहीं पहुँची। एक फ़ाइल चुनकर फिर से कोशिश करें।',
    te: 'ఫైల్ అందలేదు. ఒక ఫైల్ ఎంచుకుని మళ్లీ ప్రయత్నించండి.',
  },
  file_too_large: {
    status: 413,
    en: 'This file is larger than 20 MB. Choose a smaller one.',
    hi: 'यह फ़ाइल 20 MB से बड़ी है। छोटी फ़ाइल चुनें।',
    te: 'ఈ ఫైల్ 20 MB కంటే పెద్దది. చిన్న ఫైల్ ఎంచుకోండి.',
  },
  file_type_unsupported: {
    status: 415,
    en: 'This file is not a PDF, JPG or PNG. Choose another, or take a photo.',
    hi: 'यह फ़ाइल PDF, JPG या PNG नहीं है। दूसरी फ़ाइल चुनें या फ़ोटो खींचें।',
    te: 'ఈ ఫైల్ PDF, JPG లేదా PNG కాదు. వేరే ఫైల్ ఎంచుకోండి లేదా ఫోటో తీయండి.',
  },
  file_unavailable: {
    status: 404,
    en: 'This file can no longer be used. Upload it again.',
    hi: 'यह फ़ाइल अब इस्तेमाल नहीं हो सकती। इसे फिर से अपलोड करें।',
    te: 'ఈ ఫైల్‌ను ఇక వాడలేరు. మళ్లీ అప్‌లోడ్ చేయండి.',
  },
  record_not_editable: {
    status: 403,
    en: 'Only the person who uploaded a record can change it. A record from a lab or doctor cannot be changed.',
    hi: 'रिकॉर्ड को सिर्फ़ उसे अपलोड करने वाले ही बदल सकते हैं। लैब या डॉक्टर का रिकॉर्ड बदला नहीं जा सकता।',
    te: 'రికార్డును అప్‌లోడ్ చేసినవారు మాత్రమే మార్చగలరు. ల్యాబ్ లేదా డాక్టర్ ఇచ్చిన రికార్డును మార్చలేరు.',
  },
  record_in_use: {
    status: 409,
    en: 'A pharmacy needs this prescription for your order. Delete it after the order is delivered or cancelled.',
    hi: 'आपके ऑर्डर के लिए फ़ार्मेसी को यह पर्चा चाहिए। ऑर्डर पहुँचने या रद्द होने के बाद इसे हटाएँ।',
    te: 'మీ ఆర్డర్ కోసం ఫార్మసీకి ఈ మందుల చీటీ కావాలి. ఆర్డర్ అందాక లేదా రద్దయ్యాక దీన్ని తొలగించండి.',
  },
  record_already_added: {
    status: 409,
    en: "This file is already in this person's Records.",
    hi: 'यह फ़ाइल इनके रिकॉर्ड में पहले से है।',
    te: 'ఈ ఫైల్ వీరి రికార్డుల్లో ఇప్పటికే ఉంది.',
  },
  report_name_mismatch: {
    status: 409,
    en: 'The name on this report does not match the patient. Check the report, then confirm it or choose another file.',
    hi: 'इस रिपोर्ट पर लिखा नाम मरीज़ के नाम से नहीं मिलता। रिपोर्ट देखकर पुष्टि करें या दूसरी फ़ाइल चुनें।',
    te: 'ఈ రిపోర్ట్‌లోని పేరు పేషెంట్ పేరుతో సరిపోలడం లేదు. రిపోర్ట్ చూసి నిర్ధారించండి లేదా వేరే ఫైల్ ఎంచుకోండి.',
  },
  report_file_duplicate: {
    status: 409,
    en: 'This file is already published for another patient. Check the report, then confirm it or choose another file.',
    hi: 'यह फ़ाइल किसी दूसरे मरीज़ को पहले ही भेजी जा चुकी है। रिपोर्ट देखकर पुष्टि करें या दूसरी फ़ाइल चुनें।',
    te: 'ఈ ఫైల్‌ను ఇప్పటికే మరో పేషెంట్‌కు పంపారు. రిపోర్ట్ చూసి నిర్ధారించండి లేదా వేరే ఫైల్ ఎంచుకోండి.',
  },
  report_replaced_file_unconfirmed: {
    status: 409,
    en: "The family keeps the earlier file after a correction. Confirm that it is this patient's, or withdraw the report instead.",
    hi: 'सुधार के बाद भी पुरानी फ़ाइल परिवार के पास रहती है। पुष्टि करें कि वह इसी मरीज़ की है, नहीं तो रिपोर्ट वापस लें।',
    te: 'సవరణ తర్వాత కూడా పాత ఫైల్ కుటుంబం దగ్గర ఉంటుంది. అది ఈ పేషెంట్‌దే అని నిర్ధారించండి, లేకపోతే రిపోర్ట్‌ను వెనక్కి తీసుకోండి.',
  },
  report_already_final: {
    status: 409,
    en: 'The final report is already published. To change it, publish a correction.',
    hi: 'पूरी रिपोर्ट पहले ही भेजी जा चुकी है। इसे बदलने के लिए सुधार भेजें।',
    te: 'పూర్తి రిపోర్ట్ ఇప్పటికే పంపారు. మార్చాలంటే సవరణ పంపండి.',
  },
  report_needs_reason: {
    status: 409,
    en: 'This changes a value that the family already has. Give the reason for the correction.',
    hi: 'इससे वह नतीजा बदल रहा है जो परिवार को मिल चुका है। सुधार का कारण लिखें।',
    te: 'కుటుంబానికి ఇప్పటికే అందిన ఫలితం దీనితో మారుతుంది. సవరణకు కారణం రాయండి.',
  },
  report_unchanged: {
    status: 409,
    en: 'Nothing has changed. Change a value or choose the corrected file.',
    hi: 'कुछ भी नहीं बदला है। कोई नतीजा बदलें या सुधारी हुई फ़ाइल चुनें।',
    te: 'ఏమీ మారలేదు. ఏదైనా ఫలితం మార్చండి లేదా సరిచేసిన ఫైల్ ఎంచుకోండి.',
  },
  report_outdated: {
    status: 409,
    en: 'This report was changed while you were working on it. Open it again and check.',
    hi: 'आपके काम करते समय यह रिपोर्ट बदल गई। इसे फिर से खोलकर देखें।',
    te: 'మీరు పని చేస్తుండగా ఈ రిపోర్ట్ మారింది. మళ్లీ తెరిచి చూడండి.',
  },
  report_withdrawn: {
    status: 404,
    en: 'The lab withdrew this report. Please disregard it.',
    hi: 'लैब ने यह रिपोर्ट वापस ले ली है। कृपया इसे न मानें।',
    te: 'ల్యాబ్ ఈ రిపోర్ట్‌ను వెనక్కి తీసుకుంది. దయచేసి దీన్ని పట్టించుకోవద్దు.',
  },
  critical_result_withdrawn: {
    status: 404,
    en: 'The sender withdrew this alert. Their number is on the booking if you have questions.',
    hi: 'भेजने वाले ने यह चेतावनी वापस ले ली है। कोई सवाल हो तो उनका नंबर बुकिंग में है।',
    te: 'పంపినవారు ఈ హెచ్చరికను వెనక్కి తీసుకున్నారు. సందేహాలుంటే వారి నంబర్ బుకింగ్‌లో ఉంది.',
  },
  critical_result_in_report: {
    status: 409,
    en: 'The published report marks this value as critical. Correct the report instead.',
    hi: 'भेजी गई रिपोर्ट में यह नतीजा गंभीर बताया गया है। इसके लिए रिपोर्ट में सुधार करें।',
    te: 'పంపిన రిపోర్ట్‌లో ఈ ఫలితం తీవ్రమైనదిగా ఉంది. దీని కోసం రిపోర్ట్‌ను సరిచేయండి.',
  },
} satisfies ProblemTable;

export const HEALTH_FIELD_ERRORS = {
  too_many_rows: {
    en: 'A report can have up to 500 results. Remove some; the file keeps them all.',
    hi: 'एक रिपोर्ट में ज़्यादा से ज़्यादा 500 नतीजे हो सकते हैं। कुछ हटा दें; फ़ाइल में सब रहेंगे।',
    te: 'ఒక రిపోర్ట్‌లో 500 ఫలితాల వరకే ఉండవచ్చు. కొన్ని తీసేయండి; ఫైల్‌లో అన్నీ ఉంటాయి.',
  },
  rows_need_lab_report: {
    en: 'Only a lab report can have results.',
    hi: 'नतीजे सिर्फ़ लैब रिपोर्ट में हो सकते हैं।',
    te: 'ఫలితాలు ల్యాబ్ రిపోర్ట్‌లో మాత్రమే ఉంటాయి.',
  },
  test_not_pending: {
    en: 'Choose only tests of this booking that are not yet reported.',
    hi: 'इस बुकिंग की वही जाँचें चुनें जिनकी रिपोर्ट बाकी है।',
    te: 'ఈ బుకింగ్‌లో ఇంకా రిపోర్ట్ రాని పరీక్షలనే ఎంచుకోండి.',
  },
} satisfies FieldErrorTable;
