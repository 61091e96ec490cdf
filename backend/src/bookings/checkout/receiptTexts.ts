import type {LocalizedText} from '@kushalam/domain/language';

export const RECEIPT_TEXTS = {
  title: {en: 'Receipt', hi: 'रसीद', te: 'రసీదు'},
  number: {en: 'Receipt number', hi: 'रसीद नंबर', te: 'రసీదు నంబర్'},
  date: {en: 'Date', hi: 'तारीख', te: 'తేదీ'},
  payer: {en: 'Received from', hi: 'भुगतान करने वाले', te: 'చెల్లించినవారు'},
  patient: {en: 'Patient', hi: 'मरीज़', te: 'రోగి'},
  booking: {en: 'Booking', hi: 'बुकिंग', te: 'బుకింగ్'},
  payment: {en: 'Payment', hi: 'भुगतान', te: 'చెల్లింపు'},
  item: {en: 'Item', hi: 'विवरण', te: 'వివరాలు'},
  amount: {en: 'Amount', hi: 'रकम', te: 'ధర'},
  total: {en: 'Total paid', hi: 'कुल भुगतान', te: 'చెల్లించిన మొత్తం'},
} satisfies Record<string, LocalizedText>;
