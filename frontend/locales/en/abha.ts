export const abha = {
  title: 'ABHA health ID',
  notLinked: 'Link the national health ID',
  consentNeeded: 'This needs their consent',
  introTitle: 'Keep the ABHA card at hand',
  introMessage:
    'Link it once with an OTP, then show its QR code at any hospital that uses ABHA.',
  linkBy: 'Link with',
  number: 'ABHA number',
  address: 'ABHA address',
  checkNumber: 'Check this number against the card. A digit may be wrong.',
  sendOtp: 'Send OTP',
  otpHeading: 'Enter the OTP',
  otpMessage:
    'ABHA sent it by SMS to the number ending in {{mobileEnding}}. It lasts 10 minutes.',
  link: 'Link ABHA',
  startAgain: 'Use another ABHA',
  linked: 'Linked',
  qrLabel: 'ABHA QR code',
  usage:
    "Show this at the hospital's registration desk. It opens without the internet too.",
  otherPerson:
    'The name, sex or year of birth on this ABHA does not match {{memberName}}. If it belongs to someone else, unlink it.',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink this ABHA?',
  unlinkMessage:
    'The card leaves Kushalam for the whole family. The ABHA itself stays valid, and you can link it again.',
};
