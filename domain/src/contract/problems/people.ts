import type {FieldErrorTable, ProblemTable} from './definition';

export const PEOPLE_PROBLEMS = {
  otp_wrong: {
    status: 401,
    en: 'That code is not right. Check the SMS and try again.',
    hi: 'यह कोड सही नहीं है। SMS देखकर फिर से डालें।',
    te: 'ఈ కోడ్ సరైనది కాదు. SMS చూసి మళ్లీ ఇవ్వండి.',
  },
  otp_expired: {
    status: 401,
    en: 'That code has expired. Ask for a new one.',
    hi: 'इस कोड का समय खत्म हो गया। नया कोड मँगाएँ।',
    te: 'ఈ కోడ్ గడువు ముగిసింది. కొత్త కోడ్ అడగండి.',
  },
  code_locked: {
    status: 429,
    en: 'Too many wrong codes. Wait up to 15 minutes, then ask for a new one.',
    hi: 'बहुत बार गलत कोड डाला गया। 15 मिनट तक रुकें, फिर नया कोड मँगाएँ।',
    te: 'చాలాసార్లు తప్పు కోడ్ ఇచ్చారు. 15 నిమిషాల వరకు ఆగి, కొత్త కోడ్ అడగండి.',
  },
  sms_unavailable: {
    status: 503,
    en: 'We could not send the SMS. Try again in a minute.',
    hi: 'SMS नहीं भेजा जा सका। एक मिनट बाद फिर से कोशिश करें।',
    te: 'SMS పంపలేకపోయాం. ఒక నిమిషం తర్వాత మళ్లీ ప్రయత్నించండి.',
  },
  profile_required: {
    status: 403,
    en: 'Tell us your name and date of birth first.',
    hi: 'पहले अपना नाम और जन्म की तारीख बताएँ।',
    te: 'ముందుగా మీ పేరు, పుట్టిన తేదీ చెప్పండి.',
  },
  profile_exists: {
    status: 409,
    en: 'Your details are already saved.',
    hi: 'आपकी जानकारी पहले से सेव है।',
    te: 'మీ వివరాలు ఇప్పటికే సేవ్ అయ్యాయి.',
  },
  patient_match_found: {
    status: 409,
    en: 'Somebody with this number and date of birth is already on Kushalam. Is this you?',
    hi: 'इस नंबर और जन्म की तारीख से कोई पहले से कुशलम पर है। क्या ये आप हैं?',
    te: 'ఈ నంబర్, పుట్టిన తేదీతో ఒకరు ఇప్పటికే కుశలంలో ఉన్నారు. అది మీరేనా?',
  },
  provider_not_verified: {
    status: 403,
    en: 'Your account is not verified. Contact the Kushalam team.',
    hi: 'आपका खाता वेरिफ़ाई नहीं है। कुशलम की टीम से संपर्क करें।',
    te: 'మీ ఖాతా వెరిఫై కాలేదు. కుశలం బృందాన్ని సంప్రదించండి.',
  },
  consent_required: {
    status: 403,
    en: 'You need their consent to manage their care. Ask for it in Family.',
    hi: 'उनकी देखभाल सँभालने के लिए उनकी सहमति चाहिए। परिवार में जाकर सहमति माँगें।',
    te: 'వారి ఆరోగ్యం చూసుకోవడానికి వారి అనుమతి కావాలి. కుటుంబం పేజీలో అడగండి.',
  },
  consent_state_changed: {
    status: 409,
    en: 'This consent has changed since you opened it. Refresh to see where it stands.',
    hi: 'यह सहमति इस बीच बदल गई है। अभी की स्थिति देखने के लिए रीफ़्रेश करें।',
    te: 'ఈలోగా ఈ అనుమతి మారింది. ఇప్పటి స్థితి కోసం రిఫ్రెష్ చేయండి.',
  },
  consent_code_wrong: {
    status: 422,
    en: 'That code is not right. Ask them to read it out again.',
    hi: 'यह कोड सही नहीं है। उनसे दोबारा पढ़कर सुनाने को कहें।',
    te: 'ఈ కోడ్ సరైనది కాదు. మళ్లీ చదివి చెప్పమని అడగండి.',
  },
  consent_code_expired: {
    status: 422,
    en: 'That code has expired. Ask for consent again to send a new one.',
    hi: 'इस कोड का समय खत्म हो गया। नया कोड भेजने के लिए फिर से सहमति माँगें।',
    te: 'ఈ కోడ్ గడువు ముగిసింది. కొత్తది పంపడానికి మళ్లీ అనుమతి అడగండి.',
  },
  consent_needs_phone: {
    status: 409,
    en: 'They have a phone, so they give or withdraw consent from that number.',
    hi: 'उनके पास फ़ोन है, इसलिए सहमति उसी नंबर से दी या वापस ली जाएगी।',
    te: 'వారికి ఫోన్ ఉంది, కాబట్టి అనుమతి ఇవ్వడం, వెనక్కి తీసుకోవడం ఆ నంబర్ నుంచే జరగాలి.',
  },
  consent_dob_mismatch: {
    status: 409,
    en: 'This request is for somebody with another date of birth, so it cannot be approved as your own.',
    hi: 'यह अनुरोध किसी दूसरी जन्म तारीख वाले व्यक्ति के लिए है, इसलिए इसे अपने लिए मंज़ूर नहीं कर सकते।',
    te: 'ఈ రిక్వెస్ట్ వేరే పుట్టిన తేదీ ఉన్నవారి కోసం, కాబట్టి దీన్ని మీదిగా ఆమోదించలేరు.',
  },
  member_exists: {
    status: 409,
    en: 'This person is already in the family list.',
    hi: 'ये पहले से परिवार की सूची में हैं।',
    te: 'వీరు ఇప్పటికే కుటుంబ జాబితాలో ఉన్నారు.',
  },
  member_limit_reached: {
    status: 409,
    en: 'A family can have up to 20 people.',
    hi: 'एक परिवार में ज़्यादा से ज़्यादा 20 लोग हो सकते हैं।',
    te: 'ఒక కుటుంబంలో 20 మంది వరకే ఉండవచ్చు.',
  },
  address_limit_reached: {
    status: 409,
    en: 'You can save up to 20 addresses. Delete one first.',
    hi: 'ज़्यादा से ज़्यादा 20 पते सेव कर सकते हैं। पहले एक हटाएँ।',
    te: '20 చిరునామాల వరకే సేవ్ చేయవచ్చు. ముందుగా ఒకటి తొలగించండి.',
  },
  dob_required: {
    status: 403,
    en: 'This account has not been used for a while. Give your date of birth to sign in.',
    hi: 'यह खाता काफ़ी समय से इस्तेमाल नहीं हुआ। साइन इन के लिए अपनी जन्म की तारीख बताएँ।',
    te: 'ఈ ఖాతాను చాలా కాలంగా వాడలేదు. సైన్ ఇన్ చేయడానికి మీ పుట్టిన తేదీ చెప్పండి.',
  },
  dob_wrong: {
    status: 403,
    en: 'That is not the date of birth on this account. If this number is new to you, contact us.',
    hi: 'इस खाते में जन्म की तारीख यह नहीं है। अगर यह नंबर आपको नया मिला है, तो हमसे संपर्क करें।',
    te: 'ఈ ఖాతాలోని పుట్టిన తేదీ ఇది కాదు. ఈ నంబర్ మీకు కొత్తగా వచ్చి ఉంటే మమ్మల్ని సంప్రదించండి.',
  },
  dob_attempts_exhausted: {
    status: 429,
    en: 'Too many dates of birth were tried with this number. Contact us, and we will help.',
    hi: 'इस नंबर के साथ बहुत सारी जन्म तारीखें आज़माई जा चुकी हैं। हमसे संपर्क करें, हम मदद करेंगे।',
    te: 'ఈ నంబర్‌తో చాలా పుట్టిన తేదీలు ప్రయత్నించారు. మమ్మల్ని సంప్రదించండి, సాయం చేస్తాం.',
  },
  member_has_live_booking: {
    status: 409,
    en: 'You have a booking under way for them. Wait for it to finish, or cancel it first.',
    hi: 'उनके लिए आपकी एक बुकिंग चल रही है। उसके पूरा होने तक रुकें, या पहले उसे रद्द करें।',
    te: 'వారి కోసం మీరు చేసిన బుకింగ్ ఒకటి జరుగుతోంది. అది పూర్తయ్యే వరకు ఆగండి, లేదా ముందుగా రద్దు చేయండి.',
  },
  member_is_self: {
    status: 409,
    en: 'You cannot remove yourself. To leave Kushalam, delete your account in Settings.',
    hi: 'आप खुद को नहीं हटा सकते। कुशलम छोड़ने के लिए सेटिंग में जाकर खाता मिटाएँ।',
    te: 'మిమ్మల్ని మీరు తీసేయలేరు. కుశలం వదిలేయాలంటే సెట్టింగ్స్‌లో ఖాతాను తొలగించండి.',
  },
  abha_unknown: {
    status: 422,
    en: 'No ABHA was found with those details. Check them against the ABHA card.',
    hi: 'इस जानकारी से कोई ABHA नहीं मिला। ABHA कार्ड से मिलाकर देखें।',
    te: 'ఈ వివరాలతో ABHA ఏదీ దొరకలేదు. ABHA కార్డుతో సరిచూడండి.',
  },
  abha_otp_wrong: {
    status: 422,
    en: 'That OTP is not right. Check the SMS from ABHA and try again.',
    hi: 'यह OTP सही नहीं है। ABHA का SMS देखकर फिर से डालें।',
    te: 'ఈ OTP సరైనది కాదు. ABHA పంపిన SMS చూసి మళ్లీ ఇవ్వండి.',
  },
  abha_otp_expired: {
    status: 422,
    en: 'That OTP has expired. Ask for a new one.',
    hi: 'इस OTP का समय खत्म हो गया। नया OTP मँगाएँ।',
    te: 'ఈ OTP గడువు ముగిసింది. కొత్తది అడగండి.',
  },
  abha_locked: {
    status: 429,
    en: 'This ABHA is locked after too many wrong OTPs. Try again in 30 minutes.',
    hi: 'कई बार गलत OTP डालने से यह ABHA लॉक हो गया है। 30 मिनट बाद फिर से कोशिश करें।',
    te: 'చాలాసార్లు తప్పు OTP ఇవ్వడంతో ఈ ABHA లాక్ అయింది. 30 నిమిషాల తర్వాత ప్రయత్నించండి.',
  },
  abha_unavailable: {
    status: 503,
    en: 'The national ABHA service is not answering. Nothing was changed. Try again later.',
    hi: 'सरकारी ABHA सेवा अभी जवाब नहीं दे रही। कुछ नहीं बदला है। बाद में फिर से कोशिश करें।',
    te: 'ప్రభుత్వ ABHA సేవ ఇప్పుడు స్పందించడం లేదు. ఏమీ మారలేదు. తర్వాత మళ్లీ ప్రయత్నించండి.',
  },
} satisfies ProblemTable;

export const PEOPLE_FIELD_ERRORS = {
  phone_country_not_allowed: {
    en: 'We cannot send SMS to that country. Use an Indian mobile number.',
    hi: 'उस देश में SMS नहीं भेज सकते। भारत का मोबाइल नंबर डालें।',
    te: 'ఆ దేశానికి SMS పంపలేం. భారతీయ మొబైల్ నంబర్ ఇవ్వండి.',
  },
  own_phone: {
    en: 'That is your own number. If they share your phone, leave this empty and they can agree in person.',
    hi: 'यह आपका ही नंबर है। अगर वे आपका फ़ोन इस्तेमाल करते हैं तो इसे खाली छोड़ें, वे आपके सामने सहमति दे सकते हैं।',
    te: 'ఇది మీ నంబరే. వారు మీ ఫోనే వాడితే దీన్ని ఖాళీగా వదిలేయండి, వారు స్వయంగా అనుమతి ఇవ్వవచ్చు.',
  },
  phone_locked: {
    en: 'This number protects their records, so only the Kushalam team can change it.',
    hi: 'इस नंबर से उनके रिकॉर्ड सुरक्षित हैं, इसलिए इसे सिर्फ़ कुशलम की टीम बदल सकती है।',
    te: 'ఈ నంబర్ వారి రికార్డులకు రక్షణ, కాబట్టి దీన్ని కుశలం బృందం మాత్రమే మార్చగలదు.',
  },
  phone_in_use: {
    en: 'This number already has an account.',
    hi: 'इस नंबर से पहले से खाता है।',
    te: 'ఈ నంబర్‌కు ఇప్పటికే ఖాతా ఉంది.',
  },
  under_age: {
    en: 'You must be 18 or over. A parent or guardian can add you to their family.',
    hi: 'आपकी उम्र 18 या ज़्यादा होनी चाहिए। माता-पिता या अभिभावक आपको अपने परिवार में जोड़ सकते हैं।',
    te: 'మీకు 18 ఏళ్లు నిండి ఉండాలి. తల్లిదండ్రులు లేదా సంరక్షకులు మిమ్మల్ని తమ కుటుంబంలో చేర్చవచ్చు.',
  },
  detail_locked: {
    en: 'Only they, or the Kushalam team, can change this now.',
    hi: 'अब इसे सिर्फ़ वे खुद या कुशलम की टीम बदल सकती है।',
    te: 'ఇప్పుడు దీన్ని వారు లేదా కుశలం బృందం మాత్రమే మార్చగలరు.',
  },
  invalid_abha_number: {
    en: 'An ABHA number has 14 digits.',
    hi: 'ABHA नंबर में 14 अंक होते हैं।',
    te: 'ABHA నంబర్‌లో 14 అంకెలు ఉంటాయి.',
  },
  invalid_abha_address: {
    en: 'An ABHA address has 4 to 32 letters, digits, dots or underscores, then @abdm.',
    hi: 'ABHA पते में 4 से 32 अंग्रेज़ी अक्षर, अंक, बिंदु या _ होते हैं, और आखिर में @abdm।',
    te: 'ABHA చిరునామాలో 4 నుంచి 32 ఇంగ్లీష్ అక్షరాలు, అంకెలు, చుక్కలు లేదా _ ఉండి, చివర @abdm ఉంటుంది.',
  },
} satisfies FieldErrorTable;
