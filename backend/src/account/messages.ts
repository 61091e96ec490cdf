import type {NoticeTemplate, SmsTemplate} from '../people/notices/templates';

export const deletionRequestedSms: SmsTemplate<'name' | 'date'> = {
  name: 'deletion_requested',
  en: ({name, date}) =>
    `Kushalam: ${name}, your account is closed and will be deleted on ${date}. To keep it, sign in before then.`,
  hi: ({name, date}) =>
    `कुशलम: ${name}, आपका खाता बंद है और ${date} को मिट जाएगा। इसे बनाए रखने के लिए उससे पहले साइन इन करें।`,
  te: ({name, date}) =>
    `కుశలం: ${name} గారూ, మీ ఖాతా మూసి ఉంది, ${date} నాడు తొలగిపోతుంది. ఉంచుకోవాలంటే ఆలోపు సైన్ ఇన్ చేయండి.`,
};

export const accountClosedNotice: NoticeTemplate<'patientName'> = {
  name: 'account_closed',
  en: ({patientName}) => ({
    title: `${patientName} has closed their account`,
    body: 'You no longer manage their care. Their bookings that had not started are cancelled.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} ने अपना खाता बंद कर दिया`,
    body: 'उनकी देखभाल अब आपके पास नहीं है। उनकी जो बुकिंग शुरू नहीं हुई थीं, वे रद्द हो गई हैं।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} తమ ఖాతాను మూసేశారు`,
    body: 'ఇకపై వారి ఆరోగ్యం మీరు చూసుకోరు. ఇంకా మొదలవని వారి బుకింగ్‌లు రద్దయ్యాయి.',
  }),
};

export const accountKeptNotice: NoticeTemplate<'patientName'> = {
  name: 'account_kept',
  en: ({patientName}) => ({
    title: `${patientName} has kept their account`,
    body: 'You can manage their care again.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} ने अपना खाता बनाए रखा है`,
    body: 'आप फिर से उनकी देखभाल सँभाल सकते हैं।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} తమ ఖాతాను ఉంచుకున్నారు`,
    body: 'మీరు మళ్లీ వారి ఆరోగ్యం చూసుకోవచ్చు.',
  }),
};
