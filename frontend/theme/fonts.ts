import type fontFiles from './fontFiles.json';

/** A font's PostScript name, by which iOS knows it. `app.config.ts` embeds the files. */
export type FontFamily = keyof typeof fontFiles;

const DEVANAGARI = /[\u0900-\u097F]/;
const TELUGU = /[\u0C00-\u0C7F]/;

// A run includes its spaces and joiners (ZWNJ, ZWJ), so that no conjunct is split.
const INDIC_RUN =
  /([\u0900-\u097F](?:[\u0900-\u097F ]|\u200C|\u200D)*|[\u0C00-\u0C7F](?:[\u0C00-\u0C7F ]|\u200C|\u200D)*)/;

export function hasIndicScript(text: string): boolean {
  return DEVANAGARI.test(text) || TELUGU.test(text);
}

/** Splits `text` into runs that one font each can draw. */
export function splitScriptRuns(text: string): string[] {
  return text.split(INDIC_RUN).filter(run => run !== '');
}

export function getFontFamily(text: string, isBold: boolean): FontFamily {
  const weight = isBold ? 'ExtraBold' : 'Regular';
  if (TELUGU.test(text)) {
    return `NotoSansTelugu-${weight}`;
  }
  return DEVANAGARI.test(text)
    ? `NotoSansDevanagari-${weight}`
    : `NotoSans-${weight}`;
}
