import type {
  NoticeTemplate,
  SmsTemplate,
} from '../../../people/notices/templates';

type Variables = 'patientName' | 'testNames' | 'labName';

export const partialReportNotice: NoticeTemplate<Variables> = {
  name: 'partial_report',
  en: ({patientName, testNames, labName}) => ({
    title: `Some results for ${patientName} are ready`,
    body: `${testNames}: ${labName} will send the rest.`,
  }),
  hi: ({patientName, testNames, labName}) => ({
    title: `${patientName} के कुछ नतीजे आ गए हैं`,
    body: `${testNames}: बाकी नतीजे ${labName} से बाद में आएँगे।`,
  }),
  te: ({patientName, testNames, labName}) => ({
    title: `${patientName} ఫలితాలు కొన్ని వచ్చాయి`,
    body: `${testNames}: మిగతావి ${labName} తర్వాత పంపుతుంది.`,
  }),
};

export const reportReadyNotice: NoticeTemplate<Variables> = {
  name: 'report_ready',
  en: ({patientName, testNames, labName}) => ({
    title: `The report for ${patientName} is ready`,
    body: `${testNames}, from ${labName}, is in Records.`,
  }),
  hi: ({patientName, testNames, labName}) => ({
    title: `${patientName} की रिपोर्ट आ गई है`,
    body: `${testNames}: ${labName} की रिपोर्ट रिकॉर्ड में है।`,
  }),
  te: ({patientName, testNames, labName}) => ({
    title: `${patientName} రిపోర్ట్ వచ్చింది`,
    body: `${testNames}: ${labName} రిపోర్ట్ రికార్డుల్లో ఉంది.`,
  }),
};

export const reportReadySms: SmsTemplate<'patientName'> = {
  name: 'report_ready',
  en: ({patientName}) =>
    `Kushalam: The lab report for ${patientName} is ready. Open Records in the Kushalam app to read it.`,
  hi: ({patientName}) =>
    `कुशलम: ${patientName} की लैब रिपोर्ट आ गई है। पढ़ने के लिए कुशलम ऐप में रिकॉर्ड खोलें।`,
  te: ({patientName}) =>
    `కుశలం: ${patientName} ల్యాబ్ రిపోర్ట్ వచ్చింది. చూడటానికి కుశలం యాప్‌లో రికార్డులు తెరవండి.`,
};

export const reportCorrectedNotice: NoticeTemplate<Variables> = {
  name: 'report_corrected',
  en: ({patientName, testNames, labName}) => ({
    title: `A report for ${patientName} was corrected`,
    body: `${labName} corrected ${testNames}. See what changed, and tell any doctor who saw the earlier report.`,
  }),
  hi: ({patientName, testNames, labName}) => ({
    title: `${patientName} की रिपोर्ट में सुधार हुआ है`,
    body: `${labName} ने ${testNames} की रिपोर्ट सुधारी है। बदलाव देखें, और पुरानी रिपोर्ट देख चुके डॉक्टर को बताएँ।`,
  }),
  te: ({patientName, testNames, labName}) => ({
    title: `${patientName} రిపోర్ట్ సరిచేశారు`,
    body: `${testNames} రిపోర్ట్‌ను ${labName} సరిచేసింది. ఏం మారిందో చూసి, పాత రిపోర్ట్ చూసిన డాక్టర్‌కు చెప్పండి.`,
  }),
};

export const reportCorrectedSms: SmsTemplate<'patientName'> = {
  name: 'report_corrected',
  en: ({patientName}) =>
    `Kushalam: The lab corrected a report for ${patientName}. Use the new one in the Kushalam app, and tell any doctor who saw the earlier one.`,
  hi: ({patientName}) =>
    `कुशलम: लैब ने ${patientName} की एक रिपोर्ट सुधारी है। कुशलम ऐप में नई रिपोर्ट देखें, और पुरानी रिपोर्ट देख चुके डॉक्टर को बताएँ।`,
  te: ({patientName}) =>
    `కుశలం: ${patientName} రిపోర్ట్‌ను ల్యాబ్ సరిచేసింది. కుశలం యాప్‌లో కొత్తది చూసి, పాత రిపోర్ట్ చూసిన డాక్టర్‌కు చెప్పండి.`,
};

export const reportWithdrawnNotice: NoticeTemplate<Variables> = {
  name: 'report_withdrawn',
  en: ({patientName, testNames, labName}) => ({
    title: `A report for ${patientName} was withdrawn`,
    body: `${labName} withdrew ${testNames}. Please disregard it, and tell anyone you shared it with.`,
  }),
  hi: ({patientName, testNames, labName}) => ({
    title: `${patientName} की रिपोर्ट वापस ली गई है`,
    body: `${labName} ने ${testNames} की रिपोर्ट वापस ले ली है। उसे न मानें, और जिन्हें वह भेजी हो उन्हें भी बताएँ।`,
  }),
  te: ({patientName, testNames, labName}) => ({
    title: `${patientName} రిపోర్ట్‌ను వెనక్కి తీసుకున్నారు`,
    body: `${testNames} రిపోర్ట్‌ను ${labName} వెనక్కి తీసుకుంది. దాన్ని పట్టించుకోవద్దు; ఎవరికైనా పంపి ఉంటే వారికీ చెప్పండి.`,
  }),
};

export const reportWithdrawnSms: SmsTemplate<'patientName'> = {
  name: 'report_withdrawn',
  en: ({patientName}) =>
    `Kushalam: The lab withdrew a report for ${patientName}. Please disregard it, and tell anyone you shared it with. The Kushalam app says which.`,
  hi: ({patientName}) =>
    `कुशलम: लैब ने ${patientName} की एक रिपोर्ट वापस ले ली है। उसे न मानें, और जिन्हें वह भेजी हो उन्हें भी बताएँ। जानकारी कुशलम ऐप में है।`,
  te: ({patientName}) =>
    `కుశలం: ${patientName} రిపోర్ట్ ఒకటి ల్యాబ్ వెనక్కి తీసుకుంది. దాన్ని పట్టించుకోవద్దు; ఎవరికైనా పంపి ఉంటే వారికీ చెప్పండి. వివరాలు కుశలం యాప్‌లో ఉన్నాయి.`,
};
