import type {LocalizedText} from '@kushalam/domain/language';
import {joinDetails} from '@kushalam/domain/text';
import type {
  Message,
  NoticeText,
  SmsTemplate,
} from '../../people/notices/templates';

/** A notice in the timeline's own words: `parts` are joined into its body. */
export function createBookingNotice(
  kind: string,
  title: LocalizedText,
  parts: (LocalizedText | string | null | undefined)[],
): Message<NoticeText> {
  return {
    templateName: kind,
    render(language) {
      const body = joinDetails(
        parts.map(part => (typeof part === 'string' ? part : part?.[language])),
      );
      return {text: {title: title[language], body}, variables: {}};
    },
  };
}

type RefundVariable = 'amount' | 'patientName' | 'reference' | 'refundRef';

export const refundSms: SmsTemplate<RefundVariable> = {
  name: 'refund_completed',
  en: ({amount, patientName, reference, refundRef}) =>
    `Kushalam: we have refunded ${amount} for ${patientName}, booking ${reference}. Refund reference ${refundRef}. Your bank may take a few days to show it.`,
  hi: ({amount, patientName, reference, refundRef}) =>
    `कुशलम: ${patientName} की बुकिंग ${reference} के ${amount} रिफ़ंड कर दिए गए हैं। रिफ़ंड रेफ़रेंस ${refundRef}। बैंक में दिखने में कुछ दिन लग सकते हैं।`,
  te: ({amount, patientName, reference, refundRef}) =>
    `కుశలం: ${patientName} బుకింగ్ ${reference} కోసం ${amount} రీఫండ్ చేశాం. రీఫండ్ రిఫరెన్స్ ${refundRef}. బ్యాంకులో కనిపించడానికి కొన్ని రోజులు పట్టవచ్చు.`,
};

export const creditRestoredSms: SmsTemplate<'patientName' | 'reference'> = {
  name: 'credit_restored',
  en: ({patientName, reference}) =>
    `Kushalam: the credit used for ${patientName}, booking ${reference}, is back in your package. See Packages in the app for its last day.`,
  hi: ({patientName, reference}) =>
    `कुशलम: ${patientName} की बुकिंग ${reference} का क्रेडिट आपके पैकेज में लौटा दिया गया है। इसकी आखिरी तारीख ऐप में पैकेज में देखें।`,
  te: ({patientName, reference}) =>
    `కుశలం: ${patientName} బుకింగ్ ${reference} కోసం వాడిన క్రెడిట్ మీ ప్యాకేజీలోకి తిరిగి వచ్చింది. దాని చివరి తేదీని యాప్‌లో ప్యాకేజీలలో చూడండి.`,
};

export const packageRefundSms: SmsTemplate<
  'amount' | 'buyerName' | 'refundRef'
> = {
  name: 'package_refund_completed',
  en: ({amount, buyerName, refundRef}) =>
    `Kushalam: we have refunded ${amount} that ${buyerName} paid for a package. Refund reference ${refundRef}. Your bank may take a few days to show it.`,
  hi: ({amount, buyerName, refundRef}) =>
    `कुशलम: ${buyerName} के पैकेज के ${amount} रिफ़ंड कर दिए गए हैं। रिफ़ंड रेफ़रेंस ${refundRef}। बैंक में दिखने में कुछ दिन लग सकते हैं।`,
  te: ({amount, buyerName, refundRef}) =>
    `కుశలం: ${buyerName} ప్యాకేజీ కోసం చెల్లించిన ${amount} రీఫండ్ చేశాం. రీఫండ్ రిఫరెన్స్ ${refundRef}. బ్యాంకులో కనిపించడానికి కొన్ని రోజులు పట్టవచ్చు.`,
};
