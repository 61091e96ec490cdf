import type {LocalizedText} from '@kushalam/domain/language';
import {DOCUMENT_TEXTS} from '../journey/documentTexts';

export const RECEIPT_TEXTS = {
  ...DOCUMENT_TEXTS,
  title: {en: 'Receipt', hi: 'रसीद', te: 'రసీదు'},
  number: {en: 'Receipt number', hi: 'रसीद नंबर', te: 'రసీదు నంబర్'},
  payment: {en: 'Payment', hi: 'भुगतान', te: 'చెల్లింపు'},
  item: {en: 'Item', hi: 'विवरण', te: 'వివరాలు'},
  amount: {en: 'Amount', hi: 'रकम', te: 'ధర'},
  total: {en: 'Total paid', hi: 'कुल भुगतान', te: 'చెల్లించిన మొత్తం'},
} satisfies Record<string, LocalizedText>;
