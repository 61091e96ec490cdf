import type {packages as english} from '../en/packages';

export const packages: typeof english = {
  title: 'ప్యాకేజీలు',
  subtitle: 'కుటుంబం అందరికీ',
  balance: 'మీ ప్యాకేజీలు',
  onSale: 'ప్యాకేజీ కొనండి',
  finished: 'పాత ప్యాకేజీలు',
  none: 'ప్రస్తుతం ప్యాకేజీలు లేవు',
  credits: '{{credits}} × {{name}}',
  consultCredits: '{{credits}} × {{name}} కన్సల్టేషన్',
  validity_one: '{{count}} రోజు చెల్లుతుంది',
  validity_other: '{{count}} రోజులు చెల్లుతుంది',
  saving: '{{amount}} ఆదా',
  singlePrice: 'ప్యాకేజీ లేకుండా {{total}}, ఒక్కోసారికి {{price}}',
  lowestFee: 'ప్యాకేజీ లేకుండా {{total}}, ఈరోజు అతి తక్కువ ఫీజు {{price}} ప్రకారం',
  buy: 'కొనండి',
  terms:
    'ఒక క్రెడిట్‌తో మీకు లేదా మీరు చూసుకునే కుటుంబ సభ్యులకు ఒక బుకింగ్ చేయవచ్చు. ప్యాకేజీకి రీఫండ్ ఉండదు. గడువులోగా వాడని క్రెడిట్‌లు పోతాయి.',
  paid: '{{amount}} చెల్లించారు. మీ క్రెడిట్‌లు సిద్ధం.',
  howToUse: 'క్రెడిట్ వర్తించే చోట చెల్లింపు సమయంలో కనిపిస్తుంది.',
  remaining: '{{credits}}లో {{remaining}} మిగిలాయి',
  useBy: '{{date}} లోగా వాడండి',
  book: 'బుక్ చేయండి',
  spent: 'క్రెడిట్‌లన్నీ వాడారు',
  expired: '{{date}} నాడు ముగిసింది, {{remaining}} వాడలేదు',
};
