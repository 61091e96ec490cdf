import {
  getFont,
  replaceMissingGlyphs,
  splitByScript,
  type FontWeight,
} from './fonts';
import {measureText} from './measureText';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
  align?: 'left' | 'right';
}

/** Text wrapped to `width`, ready to be drawn. */
export interface TextBox {
  lines: string[];
  width: number;
  height: number;
  style: TextStyle;
}

// Multiples of the font size. Indic vowel signs extend above and below Latin glyphs.
const LINE_HEIGHT = 1.55;
const BASELINE_OFFSET = 1.1;

const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

function packLines(
  pieces: string[],
  separator: string,
  fitsWidth: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && fitsWidth(lastLine + separator + piece)) {
      lines[lines.length - 1] = lastLine + separator + piece;
    } else {
      lines.push(piece);
    }
  }
  return lines;
}

/** Wraps `text` at spaces, and between graphemes in a word wider than `width`. */
export function createTextBox(
  document: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: TextStyle,
): TextBox {
  const fitsWidth = (line: string): boolean =>
    measureText(document, line, style) <= width;
  const splitWord = (word: string): string[] =>
    packLines(
      Array.from(graphemeSegmenter.segment(word), ({segment}) => segment),
      '',
      fitsWidth,
    );
  const lines = replaceMissingGlyphs(text)
    .split('\n')
    .flatMap(paragraph => {
      const words = paragraph
        .split(/\s+/)
        .flatMap(word => (fitsWidth(word) ? word : splitWord(word)));
      return packLines(words, ' ', fitsWidth);
    });
  return {lines, width, height: lines.length * style.size * LINE_HEIGHT, style};
}

export function drawTextBox(
  document: PDFKit.PDFDocument,
  {lines, width, style}: TextBox,
  left: number,
  top: number,
): void {
  document.fillColor(style.color);
  lines.forEach((line, lineIndex) => {
    const baseline =
      top + (lineIndex * LINE_HEIGHT + BASELINE_OFFSET) * style.size;
    let x =
      style.align === 'right'
        ? left + width - measureText(document, line, style)
        : left;
    for (const run of splitByScript(line)) {
      document
        .font(getFont(run.script, style.weight), style.size)
        .text(run.text, x, baseline, {
          baseline: 'alphabetic',
          lineBreak: false,
        });
      x += document.widthOfString(run.text);
    }
  });
}
