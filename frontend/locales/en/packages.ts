export const packages = {
  title: 'Packages',
  subtitle: 'For the whole family',
  balance: 'Your packages',
  onSale: 'Buy a package',
  finished: 'Earlier packages',
  none: 'No package is on sale at present',
  validity_one: 'Valid for {{count}} day',
  validity_other: 'Valid for {{count}} days',
  saving: 'You save {{amount}}',
  singlePrice: '{{total}} without the package, at {{price}} each',
  lowestFee:
    '{{total}} without the package, at today’s lowest fee of {{price}}',
  buy: 'Buy',
  terms:
    'One credit pays for one booking, for you or any family member whose care you manage. A package cannot be refunded, and credits not used in time are lost.',
  paid: 'Paid {{amount}}. Your credits are ready.',
  howToUse: 'A credit is offered at payment whenever it applies.',
  remaining: '{{remaining}} of {{credits}} left',
  useBy: 'Use by {{date}}',
  book: 'Book now',
  spent: 'All credits used',
  expired: 'Ended on {{date}}, with {{remaining}} unused',
};
