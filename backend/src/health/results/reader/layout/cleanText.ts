import {getMedian, sliceBox, type TextBox} from './geometry';
import {markMissingGlyphs} from './indicText';
import {decodeSymbolFonts} from './symbolFonts';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const MAX_SCRIPT_SIZE_RATIO = 0.9;
const MAX_SCRIPT_GAP_EM = 0.2;
const MIN_SCRIPT_SHIFT_EM = 0.1;
const MAX_SCRIPT_SHIFT_EM = 0.65;

// Relative to the median font size of the page.
const MIN_WATERMARK_SIZE_RATIO = 2.2;

// Padding, dot leaders, and table rules drawn with characters.
const SEPARATOR = /\s{2,}|[|\u2500-\u257F]|(?:\. ?){3,}|[-_=…]{3,}/g;
const PHRASE = /\S+(?: \S+)*/g;

/** Moves superscripts and subscripts to the baseline of the preceding text: 10³ must not become 103. */
function inlineScripts(boxes: TextBox[]): TextBox[] {
  return boxes.map((box, index) => {
    const base = boxes[index - 1];
    if (!base || box.fontSize > MAX_SCRIPT_SIZE_RATIO * base.fontSize) {
      return box;
    }
    const shiftEm = Math.abs(base.baseline - box.baseline) / base.fontSize;
    const gapEm = Math.abs(box.left - base.right) / base.fontSize;
    if (
      gapEm > MAX_SCRIPT_GAP_EM ||
      shiftEm < MIN_SCRIPT_SHIFT_EM ||
      shiftEm > MAX_SCRIPT_SHIFT_EM
    ) {
      return box;
    }
    const text =
      box.baseline < base.baseline
        ? box.text.replace(/\d/g, digit =>
            SUPERSCRIPT_DIGITS.charAt(Number(digit)),
          )
        : box.text;
    return {...box, text, baseline: base.baseline, fontSize: base.fontSize};
  });
}

function splitAtSeparators(box: TextBox): TextBox[] {
  const text = box.text
    .replace(/[\s\p{Cc}]/gu, ' ')
    .replace(SEPARATOR, separator => '\t'.repeat(separator.length));
  return Array.from(text.matchAll(PHRASE), match =>
    sliceBox({...box, text}, match.index, match.index + match[0].length),
  );
}

/** Returns the phrases of a page without rules, padding, barcodes and large watermarks. */
export function cleanText(boxes: TextBox[]): TextBox[] {
  const medianFontSize = getMedian(boxes.map(box => box.fontSize)) ?? 0;
  const content = boxes.filter(
    box => box.fontSize < MIN_WATERMARK_SIZE_RATIO * medianFontSize,
  );
  return inlineScripts(decodeSymbolFonts(markMissingGlyphs(content))).flatMap(
    splitAtSeparators,
  );
}
