import type {Language, LocalizedText} from '@kushalam/domain/language';

export const DOCUMENT_TEXTS = {
  date: {en: 'Date', hi: 'तारीख', te: 'తేదీ'},
  patient: {en: 'Patient', hi: 'मरीज़', te: 'పేషెంట్'},
  booking: {en: 'Booking', hi: 'बुकिंग', te: 'బుకింగ్'},
  age: {en: 'Age', hi: 'उम्र', te: 'వయసు'},
  sex: {en: 'Sex', hi: 'लिंग', te: 'లింగం'},
  female: {en: 'Female', hi: 'महिला', te: 'స్త్రీ'},
  male: {en: 'Male', hi: 'पुरुष', te: 'పురుషుడు'},
  other: {en: 'Other', hi: 'अन्य', te: 'ఇతర'},
  registration: {en: 'Reg. no.', hi: 'रजिस्ट्रेशन नंबर', te: 'రిజిస్ట్రేషన్ నంబర్'},
} satisfies Record<string, LocalizedText>;

/** A clinical document is read by other clinicians too, so it keeps English beside `language`. */
export function formatBilingual(
  text: LocalizedText,
  language: Language,
): string {
  return language === 'en' ? text.en : `${text.en} / ${text[language]}`;
}
