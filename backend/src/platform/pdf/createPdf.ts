import {buffer} from 'node:stream/consumers';
import type {PdfContent} from './drawDocument';

export type {PdfBlock, PdfTableRow} from './blocks';
export type {PdfContent};

async function createDocument(
  content: PdfContent,
): Promise<PDFKit.PDFDocument> {
  // Imported on demand: pdfkit and fontkit are slow to load.
  const {drawDocument} = await import('./drawDocument');
  return drawDocument(content);
}

export async function countPdfPages(content: PdfContent): Promise<number> {
  const document = await createDocument(content);
  return document.bufferedPageRange().count;
}

/** Renders an A4 document. Any text may mix English, Hindi and Telugu. */
export async function createPdf(content: PdfContent): Promise<Buffer> {
  const document = await createDocument(content);
  document.end();
  return buffer(document);
}
