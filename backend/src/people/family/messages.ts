import type {NoticeTemplate, SmsTemplate} from '../notices/templates';

type Names = 'patientName' | 'managerName';

export const consentRequestSms: SmsTemplate<Names> = {
  name: 'consent_request',
  en: ({patientName, managerName}) =>
    `Kushalam: ${patientName}, ${managerName} asks to manage your care and see your health records. Open the Kushalam app to approve or decline.`,
  hi: ({patientName, managerName}) =>
    `कुशलम: ${patientName}, ${managerName} ने आपकी देखभाल सँभालने और आपके हेल्थ रिकॉर्ड देखने की सहमति माँगी है। हाँ या ना कहने के लिए कुशलम ऐप खोलें।`,
  te: ({patientName, managerName}) =>
    `కుశలం: ${patientName} గారూ, మీ ఆరోగ్యం చూసుకోవడానికి, మీ రికార్డులు చూడటానికి ${managerName} అనుమతి అడుగుతున్నారు. జవాబు ఇవ్వడానికి కుశలం యాప్ తెరవండి.`,
};

export const consentCodeSms: SmsTemplate<Names | 'code'> = {
  name: 'consent_request_with_code',
  en: ({patientName, managerName, code}) =>
    `Kushalam: ${patientName}, ${managerName} asks to manage your care and see your health records. If you agree, tell them the code ${code} within 24 hours, or approve in the Kushalam app. If not, share it with nobody.`,
  hi: ({patientName, managerName, code}) =>
    `कुशलम: ${patientName}, ${managerName} ने आपकी देखभाल सँभालने और आपके हेल्थ रिकॉर्ड देखने की सहमति माँगी है। मंज़ूर हो तो 24 घंटे में उन्हें कोड ${code} बताएँ, या कुशलम ऐप में हाँ कहें। नहीं तो कोड किसी को न बताएँ।`,
  te: ({patientName, managerName, code}) =>
    `కుశలం: ${patientName} గారూ, మీ ఆరోగ్యం చూసుకోవడానికి, మీ రికార్డులు చూడటానికి ${managerName} అనుమతి అడుగుతున్నారు. ఇష్టమైతే 24 గంటల్లో వారికి కోడ్ ${code} చెప్పండి, లేదా కుశలం యాప్‌లో ఆమోదించండి. లేకపోతే కోడ్ ఎవరికీ చెప్పకండి.`,
};

export const consentRequestNotice: NoticeTemplate<Names> = {
  name: 'consent_request',
  en: ({patientName, managerName}) => ({
    title: 'Your consent is needed',
    body: `${managerName} asks to manage care for ${patientName}.`,
  }),
  hi: ({patientName, managerName}) => ({
    title: 'आपकी सहमति चाहिए',
    body: `${managerName} ने ${patientName} की देखभाल सँभालने की सहमति माँगी है।`,
  }),
  te: ({patientName, managerName}) => ({
    title: 'మీ అనుమతి కావాలి',
    body: `${patientName} ఆరోగ్యం చూసుకోవడానికి ${managerName} అనుమతి అడుగుతున్నారు.`,
  }),
};

export const consentGrantedNotice: NoticeTemplate<'patientName'> = {
  name: 'consent_granted',
  en: ({patientName}) => ({
    title: `${patientName} has agreed`,
    body: 'You can now book their care and see their records.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} ने सहमति दे दी`,
    body: 'अब आप उनके लिए बुकिंग कर सकते हैं और उनके रिकॉर्ड देख सकते हैं।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} అనుమతి ఇచ్చారు`,
    body: 'ఇప్పుడు మీరు వారికి బుకింగ్ చేయవచ్చు, వారి రికార్డులు చూడవచ్చు.',
  }),
};

export const consentDeclinedNotice: NoticeTemplate<'patientName'> = {
  name: 'consent_declined',
  en: ({patientName}) => ({
    title: `${patientName} declined your request`,
    body: 'Talk to them before you ask again.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} ने सहमति नहीं दी`,
    body: 'दोबारा माँगने से पहले उनसे बात कर लें।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} అనుమతి ఇవ్వలేదు`,
    body: 'మళ్లీ అడిగే ముందు వారితో మాట్లాడండి.',
  }),
};

export const consentRevokedNotice: NoticeTemplate<'patientName'> = {
  name: 'consent_revoked',
  en: ({patientName}) => ({
    title: `${patientName} has withdrawn consent`,
    body: 'Their records are now hidden from you. Anything already paid for goes ahead.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} ने सहमति वापस ले ली`,
    body: 'अब उनके रिकॉर्ड आपको नहीं दिखेंगे। जिस बुकिंग का भुगतान हो चुका है, वह जारी रहेगी।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} అనుమతి వెనక్కి తీసుకున్నారు`,
    body: 'వారి రికార్డులు ఇక మీకు కనిపించవు. ఇప్పటికే చెల్లించిన బుకింగ్‌లు కొనసాగుతాయి.',
  }),
};

export const managerAddedNotice: NoticeTemplate<Names> = {
  name: 'manager_added',
  en: ({patientName, managerName}) => ({
    title: `A new carer for ${patientName}`,
    body: `${managerName} now has consent to manage their care and see their records.`,
  }),
  hi: ({patientName, managerName}) => ({
    title: `${patientName} की देखभाल में नया सदस्य`,
    body: `अब ${managerName} को उनकी देखभाल सँभालने और रिकॉर्ड देखने की सहमति है।`,
  }),
  te: ({patientName, managerName}) => ({
    title: `${patientName} సంరక్షణలో కొత్త వ్యక్తి`,
    body: `వారి ఆరోగ్యం చూసుకోవడానికి, రికార్డులు చూడటానికి ఇప్పుడు ${managerName} అనుమతి పొందారు.`,
  }),
};

export const managerLeftNotice: NoticeTemplate<Names> = {
  name: 'manager_left',
  en: ({patientName, managerName}) => ({
    title: `${managerName} no longer manages care for ${patientName}`,
    body: 'They will not see the records or get notices about them.',
  }),
  hi: ({patientName, managerName}) => ({
    title: `${patientName} की देखभाल अब ${managerName} के पास नहीं है`,
    body: 'उन्हें अब न रिकॉर्ड दिखेंगे, न उनकी सूचनाएँ मिलेंगी।',
  }),
  te: ({patientName, managerName}) => ({
    title: `${managerName} ఇకపై ${patientName} ఆరోగ్యం చూసుకోరు`,
    body: 'వారికి ఇక రికార్డులు కనిపించవు, నోటిఫికేషన్లు రావు.',
  }),
};

export const guardianshipEndingNotice: NoticeTemplate<'patientName' | 'date'> =
  {
    name: 'guardianship_ending',
    en: ({patientName, date}) => ({
      title: `${patientName} turns 18 on ${date}`,
      body: 'From that day you need their consent to manage their care.',
    }),
    hi: ({patientName, date}) => ({
      title: `${date} को ${patientName} की उम्र 18 साल होगी`,
      body: 'उस दिन से उनकी देखभाल सँभालने के लिए उनकी सहमति चाहिए होगी।',
    }),
    te: ({patientName, date}) => ({
      title: `${date} నాటికి ${patientName} వయసు 18 అవుతుంది`,
      body: 'ఆ రోజు నుంచి వారి ఆరోగ్యం చూసుకోవడానికి వారి అనుమతి కావాలి.',
    }),
  };

export const guardianshipEndedNotice: NoticeTemplate<'patientName'> = {
  name: 'guardianship_ended',
  en: ({patientName}) => ({
    title: `${patientName} is now 18`,
    body: 'Their records are hidden until they give consent.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} की उम्र अब 18 साल है`,
    body: 'उनकी सहमति मिलने तक उनके रिकॉर्ड नहीं दिखेंगे।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} వయసు ఇప్పుడు 18`,
    body: 'వారు అనుమతి ఇచ్చే వరకు వారి రికార్డులు కనిపించవు.',
  }),
};
