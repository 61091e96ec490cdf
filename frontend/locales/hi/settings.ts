import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'सेटिंग',
  signOut: 'साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage:
    'इस फ़ोन में सेव सब कुछ हट जाएगा। वह आपके खाते में रहेगा और दोबारा साइन इन करने पर मिल जाएगा।',
};
