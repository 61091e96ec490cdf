export const labs = {
  title: 'Lab tests',
  subtitle: 'Sample collected at home',
  choose: 'Choose tests',
  search: 'Search: sugar, thyroid, CBC',
  fasting: 'Fast {{hours}} hours',
  noFasting: 'No fasting',
  afterMeal: 'After a meal',
  turnaround: 'Report in {{hours}} hours',
  remove: 'Remove {{name}}',
  selected_one: '{{count}} test',
  selected_other: '{{count}} tests',
  blocked: {
    included: 'Included in {{name}}',
    separateVisit:
      'Book separately: fasting and after-meal tests need two visits',
    limit: 'One visit can have up to {{limit}} tests',
  },
  noMatchTitle: 'No test matches',
  noMatchMessage:
    'Try the name on the prescription, or a word such as sugar or kidney.',
  showAll: 'Show all tests',
  checkoutTitle: 'Home collection',
  unavailable: 'One of these tests is no longer offered',
  duplicate: {
    title: 'Already booked: {{tests}}',
    message: '{{time}}, booked by {{name}}. You have not been charged again.',
    open: 'See that booking',
    continue: 'Book it again anyway',
  },
  collect: {
    identity: 'I checked the name and date of birth',
    sampleNumber: 'Sample number',
    hint: 'As printed on the tube’s label.',
    confirm: 'Mark collected',
  },
  reject: {
    note: 'Note for the family (optional)',
    hint: 'The family chooses a free new sample or a refund.',
    reasons: {
      wrong_identity: 'Label does not match',
      haemolysed: 'Haemolysed',
      late_transport: 'Reached the lab too late',
      wrong_container: 'Wrong container',
      insufficient: 'Too little sample',
    },
  },
};
