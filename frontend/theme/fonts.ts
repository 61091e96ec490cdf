// Each package's root module would bundle all of its weights.
import {NotoSansDevanagari_400Regular} from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import {NotoSansDevanagari_800ExtraBold} from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';
import {NotoSansTelugu_400Regular} from '@expo-google-fonts/noto-sans-telugu/400Regular';
import {NotoSansTelugu_800ExtraBold} from '@expo-google-fonts/noto-sans-telugu/800ExtraBold';
import {NotoSans_400Regular} from '@expo-google-fonts/noto-sans/400Regular';
import {NotoSans_800ExtraBold} from '@expo-google-fonts/noto-sans/800ExtraBold';

export const FONT_FILES = {
  NotoSans_400Regular,
  NotoSans_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_800ExtraBold,
  NotoSansTelugu_400Regular,
  NotoSansTelugu_800ExtraBold,
};
export type FontFamily = keyof typeof FONT_FILES;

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
  const weight = isBold ? '800ExtraBold' : '400Regular';
  if (TELUGU.test(text)) {
    return `NotoSansTelugu_${weight}`;
  }
  return DEVANAGARI.test(text)
    ? `NotoSansDevanagari_${weight}`
    : `NotoSans_${weight}`;
}
