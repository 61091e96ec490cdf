import {getFont, splitByScript, type FontWeight} from './fonts';

const MAX_CACHED_WORD_COUNT = 10_000;

// Shaping dominates layout, and documents share most of their words. Widths are at font size 1.
const wordWidthCache = new Map<string, number>();

function measureWord(
  document: PDFKit.PDFDocument,
  word: string,
  weight: FontWeight,
): number {
  const key = `${weight}:${word}`;
  const width =
    wordWidthCache.get(key) ??
    splitByScript(word).reduce(
      (sum, run) =>
        sum +
        document.font(getFont(run.script, weight), 1).widthOfString(run.text),
      0,
    );
  if (wordWidthCache.size >= MAX_CACHED_WORD_COUNT) {
    wordWidthCache.clear();
  }
  wordWidthCache.set(key, width);
  return width;
}

/** Returns the width of one line. pdfkit shapes each word, with its trailing space, separately. */
export function measureText(
  document: PDFKit.PDFDocument,
  text: string,
  {size, weight}: {size: number; weight: FontWeight},
): number {
  return (
    size *
    text
      .split(/(?<= )/)
      .reduce((sum, word) => sum + measureWord(document, word, weight), 0)
  );
}
