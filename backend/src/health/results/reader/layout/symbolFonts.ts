import type {TextBox} from './geometry';

const SYMBOL_FONT_OFFSET = 0xf000;
const MAX_ICON_COUNT = 5;

// Code points of the Adobe Symbol font. Read as ordinary codes, "µg" would become "mg".
const SYMBOL_CHARACTERS: Record<string, string> = {
  '\uF06D': 'µ',
  '\uF0A3': '≤',
  '\uF0B3': '≥',
  '\uF0B4': '×',
};

// A dingbat font's arrows extract as arbitrary letters.
const ICON = /^[a-ln-wyzÀ-ÖØ-ÿ\p{Co}]$/u;

function decodeCharacter(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) - SYMBOL_FONT_OFFSET);
}

/** Returns the fonts that a page uses only for a few lone characters. */
function findIconFonts(boxes: TextBox[]): string[] {
  return [...new Set(boxes.map(box => box.fontName))].filter(fontName => {
    const texts = new Set(
      boxes.filter(box => box.fontName === fontName).map(box => box.text),
    );
    return (
      texts.size <= MAX_ICON_COUNT &&
      [...texts].every(text => text.length === 1)
    );
  });
}

/** Decodes text stored at U+F000 plus the ordinary code, and replaces icons with a bullet. */
export function decodeSymbolFonts(boxes: TextBox[]): TextBox[] {
  const iconFonts = findIconFonts(boxes);
  return boxes.map(box => ({
    ...box,
    text: iconFonts.includes(box.fontName)
      ? (SYMBOL_CHARACTERS[box.text] ??
        box.text.replace(/[\uF020-\uF03F]/, decodeCharacter).replace(ICON, '•'))
      : box.text.replace(/[\uF020-\uF0FF]/g, decodeCharacter),
  }));
}
