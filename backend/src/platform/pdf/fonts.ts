import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create as parseFont} from 'fontkit';

export type FontWeight = 'regular' | 'bold';
type Script = 'latin' | 'devanagari' | 'telugu' | 'emoji';

export interface ScriptRun {
  script: Script;
  text: string;
}

const FONT_FAMILIES: Record<Script, {packageName: string; family: string}> = {
  latin: {packageName: 'noto-sans', family: 'NotoSans'},
  devanagari: {
    packageName: 'noto-sans-devanagari',
    family: 'NotoSansDevanagari',
  },
  telugu: {packageName: 'noto-sans-telugu', family: 'NotoSansTelugu'},
  emoji: {packageName: 'noto-emoji', family: 'NotoEmoji'},
};
const FONT_STYLES: Record<FontWeight, string> = {
  regular: '400Regular',
  bold: '800ExtraBold',
};

// Join controls (ZWJ and ZWNJ) stay in the Indic run whose conjuncts they affect.
const SCRIPT_RUN =
  /(?<devanagari>\p{sc=Deva}[\p{scx=Deva}\p{Join_C}]*)|(?<telugu>\p{sc=Telu}[\p{scx=Telu}\p{Join_C}]*)|[^\p{sc=Deva}\p{sc=Telu}]+/gu;

// A pictograph, flag letter or keycap, with its skin tones and joiners. ©, ® and ™ stay text.
const EMOJI_RUN =
  /((?:(?:(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}]|[\d#*]\uFE0F?\u20E3)[\p{Emoji_Modifier}\p{Default_Ignorable_Code_Point}]*)+)/u;

const GLYPH_SUBSTITUTES: Record<string, string> = {
  '≤': '<=',
  '≥': '>=',
  '→': '->',
  '↑': '⬆',
  '↓': '⬇',
  '✓': '✔',
};

const {resolve: resolveModule} = createRequire(import.meta.url);
const fontCache = new Map<string, unknown>();

function getFontPath(script: Script, weight: FontWeight): string {
  const {packageName, family} = FONT_FAMILIES[script];
  // Noto Emoji has no extra-bold weight.
  const style = FONT_STYLES[script === 'emoji' ? 'regular' : weight];
  return resolveModule(
    `@expo-google-fonts/${packageName}/${style}/${family}_${style}.ttf`,
  );
}

/** Parsing a font's shaping tables costs more than writing a page, so documents share the parsed fonts. */
export function getFont(
  script: Script,
  weight: FontWeight,
): PDFKit.Mixins.PDFFontSource {
  const key = `${script}:${weight}`;
  if (!fontCache.has(key)) {
    fontCache.set(key, parseFont(readFileSync(getFontPath(script, weight))));
  }
  // pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  return fontCache.get(key) as PDFKit.Mixins.PDFFontSource;
}

/** Replaces the symbols of lab reports and notes for which Noto Sans has no glyph. */
export function replaceMissingGlyphs(text: string): string {
  return Array.from(
    text,
    character => GLYPH_SUBSTITUTES[character] ?? character,
  ).join('');
}

function splitLettersByScript(text: string): ScriptRun[] {
  return Array.from(text.matchAll(SCRIPT_RUN), match => {
    if (match.groups?.devanagari) {
      return {script: 'devanagari', text: match[0]};
    }
    return {script: match.groups?.telugu ? 'telugu' : 'latin', text: match[0]};
  });
}

/** pdfkit shapes a string with the rules of its first script only, so each script is drawn separately. */
export function splitByScript(text: string): ScriptRun[] {
  // `split` puts the captured runs at the odd indexes.
  return text
    .split(EMOJI_RUN)
    .flatMap<ScriptRun>((part, index) =>
      index % 2 === 1
        ? {script: 'emoji', text: part}
        : splitLettersByScript(part),
    );
}
