export const family = {
  title: 'Family',
  subtitle: 'The people you look after',
  addMember: 'Add a family member',
  pickerLabel: 'Who is it for?',
  filterLabel: 'Family member',
  underOneYear: 'under 1',
  relations: {
    self: 'Me',
    father: 'Father',
    mother: 'Mother',
    spouse: 'Spouse',
    son: 'Son',
    daughter: 'Daughter',
    brother: 'Brother',
    sister: 'Sister',
    grandfather: 'Grandfather',
    grandmother: 'Grandmother',
    father_in_law: 'Father-in-law',
    mother_in_law: 'Mother-in-law',
    other: 'Other relative',
  },
  status: {
    self: 'Your account',
    guardian: 'You are the guardian',
    granted: 'Consent given',
    grantedInPerson: 'Agreed in person',
    pending: 'Waiting for consent',
    declined: 'Request declined',
    withdrawn: 'Consent withdrawn',
  },
  explanation: {
    self: 'Only you, and the relatives you give consent to, see your records.',
    guardian:
      'No consent is needed for a child. At 18, {{name}} decides whether you carry on.',
    granted:
      'You can book care for {{name}} and see their records. They can withdraw this at any time.',
    grantedInPerson:
      '{{name}} agreed on your phone, and can withdraw here at any time.',
    pending: 'You can book for {{name}} and see their records once they agree.',
    declined: '{{name}} did not agree. Talk to them before you ask again.',
    withdrawn: 'You can no longer book for {{name}} or see their records.',
  },
  nextAction: {
    enterCode: 'They approve in the app, or read you a code',
    askInPerson: 'Ask in person',
    askAgain: 'Ask again',
  },
  add: {
    title: 'Add member',
    relation: 'They are my',
    gender: 'Gender (optional)',
    phone: 'Their mobile number (optional)',
    phoneHint:
      'An adult is asked for consent by SMS. Without a phone, they agree on yours.',
    language: 'The language they read',
    guardian:
      'By adding a child, you confirm that you are their parent or guardian.',
    submit: 'Add to family',
    added: '{{name}} is in your family',
  },
  member: {
    requestSent:
      'We sent an SMS to {{phone}}. {{name}} can approve in Kushalam or, if the SMS has a code, read it out to you.',
    code: 'Consent code',
    confirmCode: 'Confirm code',
    askedAgain: 'Request sent to {{name}}',
    correctPhone: 'Correct the number',
    addPhone: 'Add their number',
    phoneHint: 'We will ask {{name}} for consent by SMS on this number.',
    sendRequest: 'Send request',
    handOver:
      'Hand your phone to {{name}}. The next screen asks them in their own language.',
    withdrawInPerson: 'They want to withdraw',
    emergencyCard: 'Emergency card',
    emergencyCardHint: 'What to say on a call for help',
    missing: 'This person is not in your family',
  },
  permissions: {
    book: 'Book tests and visits',
    read: 'See all reports and records',
    notify: 'Get notifications about bookings and results',
    title: 'With consent, they can',
  },
  inPerson: {
    title: 'Your consent',
    question: '{{name}}, may {{manager}} manage your care?',
    note: 'You can change your mind at any time, on this phone.',
    agree: 'Yes, I agree',
    refuse: 'No, I do not agree',
    withdrawQuestion: '{{name}}, should {{manager}} stop managing your care?',
    withdraw: 'Yes, withdraw my consent',
    keep: 'No, carry on',
  },
  consents: {
    title: 'Who manages my care',
    hint: 'Give or withdraw your own consent',
    waitingCount_one: '{{count}} request is waiting',
    waitingCount_other: '{{count}} requests are waiting',
    emptyTitle: 'Only you manage your care',
    emptyMessage:
      'When a relative adds you to their family, their request appears here.',
    pending: {
      own: '{{manager}} asks to manage your care',
      other: '{{manager}} asks to manage care for {{patient}}',
    },
    granted: {
      own: '{{manager}} manages your care',
      other: '{{manager}} manages care for {{patient}}',
    },
    approve: 'Approve',
    decline: 'Decline',
    revoke: 'Withdraw consent',
    whoTitle: 'Who is {{patient}}?',
    whoMessage:
      'The date of birth on this request is not yours. If it is meant for you, {{manager}} will see your own records. For someone who shares your number, ask them first.',
    asSelf: 'It is me',
    asOther: 'They share my number, and agree',
    declineTitle: 'Decline this request?',
    declineMessage: '{{manager}} will be told, and will see no records.',
    revoked:
      '{{manager}} has been told, and no longer sees the records. Bookings already paid for go ahead.',
    undo: 'Give consent again',
  },
  edit: {
    title: 'Edit details',
    locked: {
      ownPhone:
        'Have a new mobile number? Contact us, and we will move your account to it.',
      details: 'Only {{name}} can change their name and other details.',
      identity:
        "The date of birth and mobile number protect {{name}}'s records. To correct them, contact us.",
    },
  },
  remove: {
    action: 'Remove from family',
    title: 'Remove {{name}}?',
    message:
      'You will stop managing care for {{name}}. No records are deleted.',
    purgeTitle: 'Their records will be deleted in 30 days',
    purgeMessage:
      '{{name}} has no account and no other carer. You lose access at once, and cannot undo this.',
    downloadFirst: 'Download their records first',
    confirm: 'Remove',
    removed: '{{name}} was removed',
    liveBooking:
      'You have a booking or refund under way for {{name}}. You can remove them once it is finished.',
    openBookings: 'See bookings',
  },
  history: {
    title: 'History of consent',
    emptyTitle: 'Nothing yet',
    emptyMessage:
      'Every request to your number, and every answer, is kept here.',
    deletedManager: 'A former carer',
    kinds: {
      not_required: '{{manager}} was recorded as guardian of {{patient}}',
      pending: '{{manager}} asked {{patient}} for consent',
      granted: '{{manager}} got consent from {{patient}}',
      declined: "{{manager}}'s request was declined by {{patient}}",
      revoked: "{{manager}}'s access was withdrawn by {{patient}}",
      ended: '{{manager}} is no longer linked to {{patient}}',
      restored: '{{manager}} is linked to {{patient}} again',
    },
    methods: {
      app: 'In the app',
      code: 'By SMS code',
      in_person: 'In person',
    },
  },
};
