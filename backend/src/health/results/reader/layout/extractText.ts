import type {UnreadReason} from '@kushalam/domain/results/reading';
import {getDocumentProxy, getResolvedPDFJS} from 'unpdf';
import type {TextBox} from './geometry';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type Matrix = [number, number, number, number, number, number];
type Extraction =
  {pages: TextBox[][]} | {unreadReason: UnreadReason; pageCount?: number};

const MAX_BASELINE_SLOPE = 0.03;

/** Returns the horizontal text of a page. Slanted and vertical text is a watermark or a margin note. */
async function extractPageText(
  document: PdfDocument,
  pageNumber: number,
): Promise<TextBox[]> {
  const {Util} = await getResolvedPDFJS();
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();

  return items.flatMap(item => {
    if (!('str' in item) || item.str.trim() === '') {
      return [];
    }
    const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(
      viewport.transform,
      item.transform,
    ) as Matrix;
    if (Math.abs(skewY) >= MAX_BASELINE_SLOPE * scaleX) {
      return [];
    }
    return {
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      fontSize: Math.abs(scaleY),
      fontName: item.fontName,
    };
  });
}

/** Returns the text layer of each page in drawing order, or why the file cannot be read. */
export async function extractText(
  pdf: Uint8Array,
  maxPageCount: number,
): Promise<Extraction> {
  let document: PdfDocument | undefined;
  try {
    // PDF.js refuses a Buffer and detaches the array that it is given.
    document = await getDocumentProxy(new Uint8Array(pdf), {verbosity: 0});
    if (document.numPages > maxPageCount) {
      return {unreadReason: 'too_many_pages', pageCount: document.numPages};
    }
    const pages: TextBox[][] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      pages.push(await extractPageText(document, pageNumber));
    }
    return {pages};
  } catch (error) {
    const needsPassword =
      error instanceof Error && error.name === 'PasswordException';
    return {unreadReason: needsPassword ? 'password_protected' : 'damaged'};
  } finally {
    await document?.loadingTask.destroy();
  }
}
