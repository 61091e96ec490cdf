import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'సెట్టింగ్‌లు',
  signOut: 'సైన్ అవుట్',
  signOutTitle: 'సైన్ అవుట్ చేస్తారా?',
  signOutMessage:
    'ఈ ఫోన్‌లో సేవ్ అయినదంతా తొలగిపోతుంది. అది మీ ఖాతాలో ఉంటుంది, మళ్లీ సైన్ ఇన్ చేస్తే కనిపిస్తుంది.',
};
