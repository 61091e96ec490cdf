export const settings = {
  title: 'Settings',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything saved on this phone is removed. It stays in your account for when you sign in again.',
};
