import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** Renders a one-page PDF that opens only with `password`. */
export function createLockedPdf(password: string): Promise<Buffer> {
  const document = new PDFDocument({userPassword: password});
  document.text('Laboratory Test Report').end();
  return buffer(document);
}
