// Each package's root module would bundle all of its weights.
import {NotoSansDevanagari_400Regular} from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import {NotoSansDevanagari_800ExtraBold} from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';
import {NotoSansTelugu_400Regular} from '@expo-google-fonts/noto-sans-telugu/400Regular';
import {NotoSansTelugu_800ExtraBold} from '@expo-google-fonts/noto-sans-telugu/800ExtraBold';
import {NotoSans_400Regular} from '@expo-google-fonts/noto-sans/400Regular';
import {NotoSans_800ExtraBold} from '@expo-google-fonts/noto-sans/800ExtraBold';
import type {FontFamily} from '@kushalam/frontend/theme/fonts';

const FONT_URLS: Record<FontFamily, unknown> = {
  'NotoSans-Regular': NotoSans_400Regular,
  'NotoSans-ExtraBold': NotoSans_800ExtraBold,
  'NotoSansDevanagari-Regular': NotoSansDevanagari_400Regular,
  'NotoSansDevanagari-ExtraBold': NotoSansDevanagari_800ExtraBold,
  'NotoSansTelugu-Regular': NotoSansTelugu_400Regular,
  'NotoSansTelugu-ExtraBold': NotoSansTelugu_800ExtraBold,
};

/** Gives the page the fonts that a phone's build embeds. */
export function installFonts(): void {
  for (const [family, url] of Object.entries(FONT_URLS)) {
    const font = new FontFace(family, `url("${String(url)}")`);
    document.fonts.add(font);
    void font.load();
  }
}
