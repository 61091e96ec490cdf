export const account = {
  archive: {
    title: 'Download my data',
    message:
      'One ZIP file with your details and payments, and every record, file, booking, message and medicine of yours and of those you look after. Anybody who has the file can read it, so keep it safe.',
    submit: 'Save or share the file',
  },
  deletion: {
    title: 'Delete account',
    providerMessage:
      'Our team set up your account, so ask us to delete it. Your number is erased, and your open jobs go to others or are refunded. Your name stays on the records that you gave to patients.',
    undoTitle: 'You have 30 days to change your mind',
    undoMessage:
      'Sign in before {{date}} to keep your account, with its records and family.',
    now: 'At once',
    signedOut: 'You are signed out on every phone',
    linksEnd: "You stop managing your family's care.",
    managersLoseAccess: 'Will no longer see your records.',
    cancelled: 'Will be cancelled.',
    cancelledWithRefund:
      'Will be cancelled, with {{refund}} of {{paid}} refunded.',
    later: 'On {{date}}',
    ownData: 'Your details, records and files are deleted for good',
    ledger: 'Amounts paid stay in our accounts, without your name or number.',
    keptTitle: '{{name}} keeps everything',
    keptReason: 'They have their own account, or another carer.',
    deletedTitle: "{{name}}'s records are deleted too",
    deletedReason: 'They have no account and no other carer.',
    credits_one: '{{count}} unused package credit is lost',
    credits_other: '{{count}} unused package credits are lost',
    downloadFirst: 'Download my data first',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'After 30 days nothing can be brought back. Cancelled bookings stay cancelled even if you return.',
    keepHint: 'Sign in within 30 days to keep it.',
  },
  closed: {
    title: 'Your account is closed',
    question: 'Do you want to keep it?',
    message:
      'It will be deleted for good on {{date}}. Keep it, and your records and family come back as they were.',
    keep: 'Keep my account',
    leave: 'No, sign out',
  },
};
