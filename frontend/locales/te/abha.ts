import type {abha as english} from '../en/abha';

export const abha: typeof english = {
  title: 'ABHA హెల్త్ ఐడీ',
  notLinked: 'ప్రభుత్వ హెల్త్ ఐడీని లింక్ చేయండి',
  consentNeeded: 'దీనికి వారి అనుమతి కావాలి',
  introTitle: 'ABHA కార్డును దగ్గరే ఉంచుకోండి',
  introMessage: 'OTPతో ఒకసారి లింక్ చేసి, ABHA వాడే ఏ ఆసుపత్రిలోనైనా దాని QR కోడ్ చూపించండి.',
  linkBy: 'దేనితో లింక్ చేయాలి',
  number: 'ABHA నంబర్',
  address: 'ABHA చిరునామా',
  checkNumber: 'ఈ నంబర్‌ను కార్డుతో సరిచూడండి. ఒక అంకె తప్పు కావచ్చు.',
  sendOtp: 'OTP పంపండి',
  otpHeading: 'OTP ఇవ్వండి',
  otpMessage:
    '{{mobileEnding}}తో ముగిసే నంబర్‌కు ABHA దీన్ని SMSలో పంపింది. ఇది 10 నిమిషాలు పనిచేస్తుంది.',
  link: 'ABHA లింక్ చేయండి',
  startAgain: 'వేరే ABHA ఇవ్వండి',
  linked: 'లింక్ అయింది',
  qrLabel: 'ABHA QR కోడ్',
  usage: 'దీన్ని ఆసుపత్రి రిజిస్ట్రేషన్ కౌంటర్‌లో చూపించండి. ఇంటర్నెట్ లేకపోయినా తెరుచుకుంటుంది.',
  otherPerson:
    'ఈ ABHAలోని పేరు, లింగం లేదా పుట్టిన సంవత్సరం {{memberName}} వివరాలతో సరిపోలడం లేదు. ఇది వేరొకరిదైతే లింక్ తీసేయండి.',
  unlink: 'లింక్ తీసేయండి',
  unlinkTitle: 'ఈ ABHA లింక్ తీసేస్తారా?',
  unlinkMessage:
    'ఈ కార్డు కుటుంబం మొత్తానికి కుశలం నుంచి తొలగిపోతుంది. ABHA మాత్రం చెల్లుతుంది, మళ్లీ లింక్ చేయవచ్చు.',
};
