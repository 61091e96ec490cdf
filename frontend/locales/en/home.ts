export const home = {
  switchTo: 'Switch to {{name}}',
  switchProfile: 'Switch profile',
  emptyFamily: {
    title: 'Who do you look after?',
    message:
      'Add parents or children to book their tests and keep their reports here.',
  },
  services: {
    homeCare: 'Home care',
    medicines: 'Medicines',
    packages: 'Packages',
    packagesHint: 'Pay less for regular care',
  },
  bloodPressure: 'BP',
  easy: {
    name: 'Easy Home',
    description: 'Large letters, and only your next dose, visit and report.',
    offer: 'Would you like a simpler Home?',
    offerNote: 'You can change this in Settings.',
    accept: 'Yes, simpler',
    decline: 'No, thanks',
    nextDose: 'Next dose',
    noDose: 'None. Tap to add a medication.',
    nextVisit: 'Next visit',
    noVisit: 'None booked',
    everythingElse: 'Everything else',
  },
  reviewRequest: 'Review request',
  provider: {
    roles: {
      doctor: 'Doctor',
      nutritionist: 'Nutritionist',
      lab: 'Lab partner',
      care_assistant: 'Care assistant',
      pharmacy: 'Pharmacy partner',
    },
    pending: {
      title: 'We are checking your registration',
      message:
        'Jobs will appear here as soon as the Kushalam team has verified you.',
    },
    rejected: {
      title: 'This account is not verified',
      message:
        'You cannot take jobs or see patients. Speak to your contact at Kushalam to have it looked at again.',
    },
  },
};
