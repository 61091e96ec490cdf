import type {TextBox} from './geometry';

export const INDIC_LETTER = String.raw`[\p{sc=Deva}\p{sc=Telu}]`;
const INDIC_TEXT = new RegExp(INDIC_LETTER, 'u');

// Consonants, each with an optional nukta, joined by viramas.
const DEVANAGARI_CLUSTER = String.raw`(?:[क-ह]\u093C?\u094D)*[क-ह]\u093C?`;
const I_BEFORE_CLUSTER = new RegExp(
  String.raw`(\u093F)(${DEVANAGARI_CLUSTER})`,
  'gu',
);
const REPH_AFTER_SYLLABLE = new RegExp(
  String.raw`(${DEVANAGARI_CLUSTER}[\u093E-\u094C]?)(र\u094D)`,
  'gu',
);
const TELUGU_VOWEL_BEFORE_SUBSCRIPT = /([\u0C3E-\u0C4C])((?:\u0C4D[క-హ])+)/gu;

/** A conjunct glyph without a Unicode mapping extracts as NUL. U+FFFD keeps the loss visible. */
export function markMissingGlyphs(boxes: TextBox[]): TextBox[] {
  const indicFonts = new Set(
    boxes.filter(box => INDIC_TEXT.test(box.text)).map(box => box.fontName),
  );
  return boxes.map(box =>
    indicFonts.has(box.fontName)
      ? {...box, text: box.text.replaceAll('\0', '\uFFFD')}
      : box,
  );
}

/** Converts Devanagari and Telugu from the order of their glyphs, in which a text layer holds them, to Unicode order. */
export function toLogicalOrder(text: string): string {
  return text
    .replace(I_BEFORE_CLUSTER, '$2$1')
    .replace(/ (?=\p{M})/gu, '')
    .replace(REPH_AFTER_SYLLABLE, '$2$1')
    .replace(TELUGU_VOWEL_BEFORE_SUBSCRIPT, '$2$1');
}
