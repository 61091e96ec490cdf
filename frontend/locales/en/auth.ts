export const auth = {
  welcome: {
    title: "Your family's health,\nin one place",
    book: 'Book lab tests at home',
    track: 'Follow every step to the report',
    keep: "Keep everyone's results together",
    chooseLanguage: 'Choose your language',
  },
  phone: {
    title: 'Sign in',
    heading: 'What is your mobile number?',
    message:
      'We will send a code to it by SMS. If you are new, this creates your account.',
    hint: 'Outside India, start with + and the country code.',
    send: 'Send code',
    privacy: 'How we use your details',
  },
  otp: {
    heading: 'Enter the code',
    message: 'We sent it by SMS to {{phone}}.',
    label: '6-digit code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'No SMS? You can ask for a new code in {{time}}.',
    resent: 'A new code is on its way',
    dobHint:
      'This account has not been used for a while, so we check that it is you.',
  },
  privacy: {
    title: 'Your privacy',
    agree: 'Agree and continue',
    decline: 'Not now',
    kept: {
      title: 'What we keep',
      message:
        'Your number, name, date of birth and gender, and the family members, addresses, bookings and health records that you add.',
    },
    purpose: {
      title: 'Why we keep it',
      message:
        'To arrange the care that you book, keep your records and tell you what is happening. Card and UPI details never reach us.',
    },
    audience: {
      title: 'Who sees it',
      message:
        'You, and the relatives you give consent to. A doctor, lab, care assistant or pharmacy sees only what your booking needs. Our staff see a booking when it needs their help.',
    },
    control: {
      title: 'You decide',
      message:
        'Withdraw a consent at any time under Family. In Settings, download your data or delete your account. After 30 days only the amounts paid remain, without your name.',
    },
  },
  profile: {
    title: 'About you',
    dobHint: 'You must be 18 or over.',
  },
  match: {
    title: 'Is this you?',
    message:
      'A relative already looks after someone with your number and date of birth. If that is you, those records become yours.',
    confirm: 'Yes, I am {{name}}',
    reject: 'No, that is someone else',
  },
  contact: {
    title: 'Contact us',
    message:
      '{{name}} runs this service, and answers questions, corrections and complaints about your data.',
    email: 'Email',
  },
};
