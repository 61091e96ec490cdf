import PDFDocument from 'pdfkit';
import {addBlock, addText, type PdfBlock} from './blocks';
import {createPageFlow} from './pageFlow';
import {PDF_COLORS, PDF_TEXT_STYLES} from './styles';

export interface PdfContent {
  /** The name in the letterhead. Defaults to Kushalam. */
  issuer?: string;
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
  /** Small print after the last block. */
  footer?: string;
  createdAt: Date;
}

export async function drawDocument({
  issuer = 'Kushalam',
  title,
  subtitle,
  blocks,
  footer,
  createdAt,
}: PdfContent): Promise<PDFKit.PDFDocument> {
  const document = new PDFDocument({
    size: 'A4',
    bufferPages: true,
    info: {Title: title, Creator: issuer, CreationDate: createdAt},
  });
  const flow = createPageFlow(document);

  flow.addRow({
    verticalPadding: 4,
    borderColor: PDF_COLORS.forest,
    cells: [{text: issuer, widthRatio: 1, style: PDF_TEXT_STYLES.brand}],
  });
  flow.addSpace(8);
  addText(flow, title, PDF_TEXT_STYLES.title);
  if (subtitle) {
    addText(flow, subtitle, PDF_TEXT_STYLES.label);
  }
  for (const block of blocks) {
    await addBlock(flow, block);
  }
  if (footer) {
    flow.addSpace(14);
    addText(flow, footer, PDF_TEXT_STYLES.footer);
  }

  return document;
}
