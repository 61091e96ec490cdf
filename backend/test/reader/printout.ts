import {readPdf} from '../../src/health/results/reader/readPdf';
import {
  createCanvas,
  LINE_HEIGHT,
  MARGIN,
  type Canvas,
} from './generator/canvas';

/** Returns a canvas with each of `pages` printed in a monospaced font. */
export function drawPrintout(...pages: string[]): Canvas {
  const canvas = createCanvas('Courier');
  for (const page of pages) {
    canvas.document.addPage();
    page
      .split('\n')
      .forEach((line, index) =>
        canvas.drawText(line, MARGIN, MARGIN + index * LINE_HEIGHT),
      );
  }
  return canvas;
}

export async function readPrintout(...pages: string[]) {
  return readPdf(await drawPrintout(...pages).toBuffer());
}

/** Returns each row as [test, value, unit, range]. */
export async function readPrintoutRows(...pages: string[]) {
  const {rows} = await readPrintout(...pages);
  return rows.map(({test, value, unit, range}) => [test, value, unit, range]);
}

export const UREA_TABLE = `
  Test                Result      Unit      Reference Range
  Urea                28          mg/dL     13 - 43`;
export const UREA_ROW = ['Urea', '28', 'mg/dL', '13 - 43'];
