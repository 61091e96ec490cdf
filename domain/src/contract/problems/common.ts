import type {FieldErrorTable, ProblemTable} from './definition';

export const COMMON_PROBLEMS = {
  invalid_input: {
    status: 400,
    en: 'Some details are not right. Check them and try again.',
    hi: 'कुछ जानकारी सही नहीं है। जाँचकर फिर से कोशिश करें।',
    te: 'కొన్ని వివరాలు సరిగ్గా లేవు. సరిచూసి మళ్లీ ప్రయత్నించండి.',
  },
  unauthenticated: {
    status: 401,
    en: 'Please sign in again.',
    hi: 'कृपया फिर से साइन इन करें।',
    te: 'దయచేసి మళ్లీ సైన్ ఇన్ చేయండి.',
  },
  forbidden: {
    status: 403,
    en: 'This account cannot do that.',
    hi: 'इस खाते से यह नहीं किया जा सकता।',
    te: 'ఈ ఖాతాతో ఇది చేయలేరు.',
  },
  not_found: {
    status: 404,
    en: 'This is not available to you. Go back and refresh the list.',
    hi: 'यह आपके लिए उपलब्ध नहीं है। वापस जाकर सूची रीफ़्रेश करें।',
    te: 'ఇది మీకు అందుబాటులో లేదు. వెనక్కి వెళ్లి జాబితాను రిఫ్రెష్ చేయండి.',
  },
  request_too_large: {
    status: 413,
    en: 'That is too much to send at once. Shorten it and try again.',
    hi: 'एक बार में इतना नहीं भेजा जा सकता। छोटा करके फिर से कोशिश करें।',
    te: 'ఒకేసారి ఇంత పంపలేరు. తగ్గించి మళ్లీ ప్రయత్నించండి.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This was already sent with other details. Check whether it was saved before sending it again.',
    hi: 'यह दूसरी जानकारी के साथ पहले ही भेजा जा चुका है। दोबारा भेजने से पहले देख लें कि वह सेव हुआ या नहीं।',
    te: 'దీన్ని ఇప్పటికే వేరే వివరాలతో పంపారు. మళ్లీ పంపే ముందు అది సేవ్ అయిందో లేదో చూడండి.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Wait a while and try again.',
    hi: 'बहुत बार कोशिश हो चुकी है। थोड़ी देर बाद फिर से कोशिश करें।',
    te: 'చాలాసార్లు ప్రయత్నించారు. కొంతసేపు ఆగి మళ్లీ ప్రయత్నించండి.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again in a moment.',
    hi: 'हमारी तरफ़ से कुछ गड़बड़ हुई। थोड़ी देर में फिर से कोशिश करें।',
    te: 'మా వైపు ఏదో పొరపాటు జరిగింది. కాసేపట్లో మళ్లీ ప్రయత్నించండి.',
  },
  service_unavailable: {
    status: 503,
    en: 'Kushalam is not available just now. Try again in a few minutes.',
    hi: 'कुशलम अभी उपलब्ध नहीं है। कुछ मिनट बाद फिर से कोशिश करें।',
    te: 'కుశలం ప్రస్తుతం అందుబాటులో లేదు. కొన్ని నిమిషాల తర్వాత ప్రయత్నించండి.',
  },
} satisfies ProblemTable;

export const COMMON_FIELD_ERRORS = {
  required: {en: 'This is needed.', hi: 'यह ज़रूरी है।', te: 'ఇది తప్పనిసరి.'},
  invalid: {
    en: 'This does not look right.',
    hi: 'यह सही नहीं लग रहा।',
    te: 'ఇది సరిగ్గా లేదు.',
  },
  too_long: {
    en: 'This is too long. Shorten it.',
    hi: 'यह बहुत लंबा है। इसे छोटा करें।',
    te: 'ఇది చాలా పొడవుగా ఉంది. తగ్గించండి.',
  },
  invalid_name: {
    en: 'Write the name in letters.',
    hi: 'नाम अक्षरों में लिखें।',
    te: 'పేరును అక్షరాల్లో రాయండి.',
  },
  invalid_phone: {
    en: 'Enter a 10-digit mobile number. For another country, start with + and its code.',
    hi: '10 अंकों का मोबाइल नंबर डालें। दूसरे देश के लिए + और उसके कोड से शुरू करें।',
    te: '10 అంకెల మొబైల్ నంబర్ ఇవ్వండి. వేరే దేశమైతే + మరియు దాని కోడ్‌తో మొదలుపెట్టండి.',
  },
  invalid_code: {
    en: 'Enter the 6 digits from the SMS.',
    hi: 'SMS में आए 6 अंक डालें।',
    te: 'SMSలో వచ్చిన 6 అంకెలు ఇవ్వండి.',
  },
  invalid_pin_code: {
    en: 'Enter the 6-digit PIN code.',
    hi: '6 अंकों का पिन कोड डालें।',
    te: '6 అంకెల పిన్ కోడ్ ఇవ్వండి.',
  },
  invalid_date: {
    en: 'Choose a real date.',
    hi: 'सही तारीख चुनें।',
    te: 'సరైన తేదీని ఎంచుకోండి.',
  },
  future_date: {
    en: 'This date is in the future.',
    hi: 'यह तारीख अभी आई नहीं है।',
    te: 'ఈ తేదీ ఇంకా రాలేదు.',
  },
} satisfies FieldErrorTable;
