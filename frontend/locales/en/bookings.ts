const VISIT_REFUND_RULE =
  'Reschedule or cancel for free until 4 hours before. After that, half comes back until the visit starts.';

export const bookings = {
  deadline: '{{day}} by {{time}}',
  dueLabel: '{{title}}',
  firstPromised: 'First promised {{time}}',
  progress: '{{completed}} of {{total}} steps done',
  types: {
    all: 'All services',
    lab: 'Lab tests',
    consult: 'Consult',
    consult_now: 'Consult now',
    home_care: 'Home care',
    medicine: 'Medicines',
  },
  byType: {
    consult: {
      details: 'Consult details',
      openRecord: 'Open prescription or note',
      refundRule:
        'The slot is held for 10 minutes while you pay. Reschedule or cancel for free until 4 hours before. After that, half comes back until the consult starts.',
    },
    consult_now: {
      details: 'Consult details',
      openRecord: 'Open prescription or note',
      refundRule:
        'If nobody accepts within 10 minutes, you get all your money back. You can cancel for free until the call starts.',
    },
    lab: {
      details: 'Visit details',
      openRecord: 'Open report',
      refundRule: VISIT_REFUND_RULE,
    },
    home_care: {
      details: 'Visit details',
      openRecord: 'Open visit record',
      refundRule: VISIT_REFUND_RULE,
    },
    medicine: {
      details: 'Order details',
      openRecord: 'Open bill',
      refundRule: 'You can cancel for free until the order is dispatched.',
    },
  },
  list: {
    add: 'New booking',
    title: 'Bookings',
    filter: 'Filter by service',
    needs_you: 'Needs you',
    upcoming: 'Upcoming',
    past: 'Past',
    seeMore_one: 'See {{count}} more booking',
    seeMore_other: 'See {{count}} more bookings',
    emptyTitle: 'No bookings yet',
    emptyMessage:
      'Book a consult, a test, a home visit or medicines, and follow every step here.',
    emptyAction: 'Choose a service',
  },
  detail: {
    title: 'Booking',
    reference: 'booking {{reference}}',
    call: 'Call {{name}}',
    preparation: 'Before the visit',
    receipt: 'Receipt',
  },
  timeline: {
    title: 'Timeline',
    done: 'Earlier step',
    current: 'Present step',
    upcoming: 'Still to come',
    due: 'Due {{time}}',
  },
  items: {
    total: 'Total',
    delivered: 'Done',
    // The refund may be partial; the timeline gives its amount.
    refunded: 'Cancelled',
    forfeited: 'Not done',
  },
  actions: {
    reschedule: 'Reschedule',
    new_window: 'Choose a new time',
    recollect: 'Give a new sample',
    change_provider: 'Send someone else',
    refund: 'Take a refund',
    cancel: 'Cancel booking',
    add_to_calendar: 'Add to calendar',
    book_again: 'Book again',
  },
  stale: {
    title: 'This booking has changed',
    message: 'This step is no longer available. Now: {{status}}.',
    back: 'See the booking',
  },
  cancel: {
    title: {
      cancel: 'Cancel this booking?',
      refund: 'Take a refund?',
    },
    confirm: {
      cancel: 'Cancel and refund {{amount}}',
      refund: 'Refund {{amount}}',
    },
    credit: {
      restored: {
        title: 'Your credit comes back',
        confirm: 'Cancel and restore credit',
      },
      lost: {
        title: 'You will lose this credit',
        confirm: 'Cancel and lose credit',
      },
    },
    refundOf: 'refund, out of {{paid}} paid',
    keep: 'Keep booking',
  },
  reschedule: {
    current: 'Now booked: {{window}}',
    confirm: 'Confirm new time',
    done: 'New time booked',
    slot: 'The price stays the same, and the new time is yours at once.',
    tooLate: 'The time can be changed only until 4 hours before the start.',
    reschedule:
      'The price stays the same. We will tell you when the new time is accepted.',
    new_window: 'The new visit costs you nothing more.',
    recollect: 'The lab comes again for a new sample, free of charge.',
    change_provider:
      'We will offer this visit to others who serve your address, at no extra cost.',
  },
  checkout: {
    who: 'Who is it for?',
    where: 'Where should we come?',
    when: 'When should we come?',
    getConsent: 'Get consent from {{name}}',
    notes: 'Notes for the visit (optional)',
    notesHint: 'Such as “second floor” or “hard of hearing”.',
    review: 'Review and pay',
    forPatient: 'For {{name}}',
    offline: 'You’re offline. Connect to the internet to book.',
    missing: {
      patient: 'Choose who the visit is for.',
      coverage: 'Choose an address that we visit.',
      window: 'Choose a time for the visit.',
    },
  },
  address: {
    add: 'Add an address',
    line: 'House number and street',
    locality: 'Area or village',
    city: 'City or town',
    pinCode: 'PIN code',
    landmark: 'Landmark (optional)',
    save: 'Save address',
    delete: 'Delete address {{line}}',
    deleteTitle: 'Delete this address?',
    deleteMessage: '{{address}}. Visits already booked there go ahead.',
  },
  window: {
    day: 'Day',
    time: 'Time',
    chooseSlot: 'Choose a time',
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
    morningOnly: 'This visit needs fasting, so only mornings are offered.',
    none: 'No time is free at present. Please try again later.',
    notCovered: 'We do not visit this PIN code at present.',
  },
  payment: {
    method: 'Payment method',
    credit: {
      name: 'Package credit',
      balance:
        '{{name}} · {{remaining}} left. A late cancellation loses the credit.',
      pay: 'Use a credit',
    },
    upi: {
      name: 'UPI',
      pay: 'Pay {{amount}} by UPI',
      open: 'Open UPI app',
      notOpened: 'Check that this phone has a UPI app.',
    },
    card: {
      name: 'Card',
      pay: 'Pay {{amount}} by card',
      open: 'Open payment page',
      notOpened: 'Check that this phone has a web browser.',
    },
    notOpened: 'The payment did not open',
    notConfirmed: 'The payment is not confirmed',
    checking: 'Checking your payment of {{amount}}',
    failed: 'The payment did not go through. Try again, or pay another way.',
    offline: 'You’re offline. Connect to the internet to pay.',
  },
};
