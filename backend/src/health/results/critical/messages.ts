import type {NoticeTemplate} from '../../../people/notices/templates';

// These texts also go out as SMS and to lock screens, so they name no test or value.

export type AlertVariables = 'patientName' | 'providerName' | 'providerPhone';

export const criticalResultNotice: NoticeTemplate<AlertVariables> = {
  name: 'critical_result',
  en: ({patientName, providerName, providerPhone}) => ({
    title: `Urgent: a result for ${patientName} needs a doctor now`,
    body: `Call ${providerName} on ${providerPhone}. If ${patientName} is unwell, call 112. The result is in the Kushalam app.`,
  }),
  hi: ({patientName, providerName, providerPhone}) => ({
    title: `ज़रूरी: ${patientName} का एक नतीजा अभी डॉक्टर को दिखाएँ`,
    body: `${providerName} को ${providerPhone} पर फ़ोन करें। तबीयत खराब हो तो 112 पर फ़ोन करें। नतीजा कुशलम ऐप में है।`,
  }),
  te: ({patientName, providerName, providerPhone}) => ({
    title: `అత్యవసరం: ${patientName} ఫలితం ఒకటి వెంటనే డాక్టర్‌కు చూపించాలి`,
    body: `${providerPhone} నంబర్‌లో ${providerName}‌కు ఫోన్ చేయండి. ఒంట్లో బాగోలేకపోతే 112కు ఫోన్ చేయండి. ఫలితం కుశలం యాప్‌లో ఉంది.`,
  }),
};

export const criticalRepeatNotice: NoticeTemplate<AlertVariables> = {
  name: 'critical_result_repeat',
  en: variables => ({
    title: `Urgent reminder: a result for ${variables.patientName} needs a doctor now`,
    body: criticalResultNotice.en(variables).body,
  }),
  hi: variables => ({
    title: `फिर से ज़रूरी सूचना: ${variables.patientName} का एक नतीजा अभी डॉक्टर को दिखाएँ`,
    body: criticalResultNotice.hi(variables).body,
  }),
  te: variables => ({
    title: `మళ్లీ గుర్తుచేస్తున్నాం: ${variables.patientName} ఫలితం ఒకటి వెంటనే డాక్టర్‌కు చూపించాలి`,
    body: criticalResultNotice.te(variables).body,
  }),
};

export const criticalWithdrawnNotice: NoticeTemplate<AlertVariables> = {
  name: 'critical_result_withdrawn',
  en: ({patientName, providerName, providerPhone}) => ({
    title: `${providerName} withdrew an urgent alert for ${patientName}`,
    body: `It was sent in error. For questions, call ${providerName} on ${providerPhone}.`,
  }),
  hi: ({patientName, providerName, providerPhone}) => ({
    title: `${providerName} ने ${patientName} के बारे में एक चेतावनी वापस ले ली`,
    body: `वह गलती से भेजी गई थी। सवाल हो तो ${providerName} को ${providerPhone} पर फ़ोन करें।`,
  }),
  te: ({patientName, providerName, providerPhone}) => ({
    title: `${patientName} గురించి పంపిన ఒక హెచ్చరికను ${providerName} వెనక్కి తీసుకున్నారు`,
    body: `అది పొరపాటున వచ్చింది. సందేహాలుంటే ${providerPhone} నంబర్‌లో ${providerName}‌కు ఫోన్ చేయండి.`,
  }),
};

export const criticalCallNotice: NoticeTemplate<'patientName'> = {
  name: 'critical_result_call',
  en: ({patientName}) => ({
    title: `Phone the family of ${patientName} now`,
    body: 'Nobody has confirmed seeing the urgent result. Record the call in the app.',
  }),
  hi: ({patientName}) => ({
    title: `${patientName} के परिवार को अभी फ़ोन करें`,
    body: 'किसी ने गंभीर नतीजा देखने की पुष्टि नहीं की है। फ़ोन की जानकारी ऐप में दर्ज करें।',
  }),
  te: ({patientName}) => ({
    title: `${patientName} కుటుంబానికి వెంటనే ఫోన్ చేయండి`,
    body: 'తీవ్రమైన ఫలితం చూసినట్లు ఎవరూ నిర్ధారించలేదు. కాల్ వివరాలు యాప్‌లో నమోదు చేయండి.',
  }),
};
