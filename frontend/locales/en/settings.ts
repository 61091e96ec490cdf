export const settings = {
  title: 'Settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything saved on this phone is removed. It stays in your account for when you sign in again.',
  signOutEverywhere: 'On every other phone too',
  signOutEverywhereHint: 'For a phone that was lost or given away.',
  languageHint: 'For the app, and for the SMS that we send you.',
  privacyHint: 'What we keep, and how to reach us',
  notices: {
    title: 'Notifications',
    message:
      'Choose what alerts your phone or comes by SMS. Everything still appears under the bell on Home.',
    categories: {
      bookings: 'Booking updates',
      reminders: 'Reminders before a visit',
      reports: 'New lab reports',
      refunds: 'Refunds',
      messages: 'Chat messages',
    },
    alwaysOn: 'Always sent, for your safety',
    critical: 'Critical results',
    corrections: 'A corrected or withdrawn report',
    consent: 'Consent requests and changes',
  },
};
