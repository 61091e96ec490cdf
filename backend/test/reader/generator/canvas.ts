import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {getFont} from '../../../src/platform/pdf/fonts';

const FONT_SIZE = 9;
export const LINE_HEIGHT = 11;
export const MARGIN = 30;

export interface DrawOptions {
  font?: string;
  size?: number;
}

/** Rewrites the font's ToUnicode map so that each character extracts as U+F000 plus its code. */
function moveToSymbolRange(pdf: Buffer) {
  const source = pdf
    .toString('latin1')
    .replace(/\[<[\da-f<> ]+>\]\n/g, targets =>
      targets.replace(/\b00(?!20)/g, 'f0'),
    );
  return Buffer.from(source, 'latin1');
}

export function createCanvas(fontName: string) {
  const document = new PDFDocument({autoFirstPage: false, compress: false});
  const defaultFont =
    fontName === 'symbol' ? getFont('latin', 'regular') : fontName;
  const selectFont = ({font, size}: DrawOptions) =>
    document.font(font ?? defaultFont, size ?? FONT_SIZE);

  return {
    document,
    measureText: (text: string, options: DrawOptions = {}) =>
      selectFont(options).widthOfString(text),
    drawText(text: string, x: number, y: number, options: DrawOptions = {}) {
      selectFont(options).text(text, x, y, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
    },
    async toBuffer() {
      document.end();
      const pdf = await buffer(document);
      return fontName === 'symbol' ? moveToSymbolRange(pdf) : pdf;
    },
  };
}

export type Canvas = ReturnType<typeof createCanvas>;
