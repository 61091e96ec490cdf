import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'సెట్టింగ్స్',
  signOut: 'సైన్ అవుట్',
  signOutTitle: 'సైన్ అవుట్ చేస్తారా?',
  signOutMessage:
    'ఈ ఫోన్‌లో సేవ్ అయినదంతా తొలగిపోతుంది. అది మీ ఖాతాలో ఉంటుంది, మళ్లీ సైన్ ఇన్ చేస్తే కనిపిస్తుంది.',
  signOutEverywhere: 'మిగతా అన్ని ఫోన్లలో కూడా',
  signOutEverywhereHint: 'ఫోన్ పోయినా, వేరొకరికి ఇచ్చేసినా.',
  languageHint: 'యాప్‌కు, మేము మీకు పంపే SMSలకు.',
  privacyHint: 'మేము ఏమి దాస్తాం, మమ్మల్ని ఎలా సంప్రదించాలి',
  notices: {
    title: 'నోటిఫికేషన్లు',
    message:
      'వేటికి ఫోన్‌లో అలర్ట్ లేదా SMS రావాలో ఎంచుకోండి. హోమ్‌లోని గంట గుర్తులో అన్నీ కనిపిస్తూనే ఉంటాయి.',
    categories: {
      bookings: 'బుకింగ్ సమాచారం',
      reminders: 'విజిట్‌కు ముందు గుర్తుచేయడం',
      reports: 'కొత్త ల్యాబ్ రిపోర్టులు',
      refunds: 'రీఫండ్‌లు',
      messages: 'చాట్ మెసేజ్‌లు',
    },
    alwaysOn: 'మీ భద్రత కోసం ఇవి ఎప్పుడూ వస్తాయి',
    critical: 'తీవ్రమైన ఫలితాలు',
    corrections: 'సరిచేసిన లేదా వెనక్కి తీసుకున్న రిపోర్ట్',
    consent: 'అనుమతి రిక్వెస్ట్‌లు, మార్పులు',
  },
};
