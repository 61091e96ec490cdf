import {setImmediate} from 'node:timers/promises';
import type {PageFlow, Row} from './pageFlow';
import {PDF_COLORS, PDF_TEXT_STYLES} from './styles';
import type {TextStyle} from './textBox';

export interface PdfField {
  label: string;
  value: string;
}

export interface PdfColumn {
  title: string;
  widthRatio: number;
  align?: 'left' | 'right';
}

export interface PdfTableRow {
  cells: string[];
  emphasis?: 'strong' | 'warning';
}

export type PdfBlock =
  | {type: 'heading'; text: string}
  | {type: 'paragraph'; text: string}
  | {type: 'fields'; fields: PdfField[]}
  | {type: 'table'; columns: PdfColumn[]; rows: PdfTableRow[]};

const BLOCK_SPACING = 10;
const TABLE_ROW_PADDING = 3;

// Keeps a heading or a table header from ending a page.
const HEADING_RESERVED_HEIGHT = 100;
const TABLE_RESERVED_HEIGHT = 60;

export function addText(flow: PageFlow, text: string, style: TextStyle): void {
  flow.addRow({cells: [{text, widthRatio: 1, style}]});
}

function addFields(flow: PageFlow, fields: PdfField[]): void {
  for (const {label, value} of fields) {
    flow.addRow({
      verticalPadding: 1.5,
      cells: [
        {text: label, widthRatio: 1, style: PDF_TEXT_STYLES.label},
        {text: value, widthRatio: 2.5, style: PDF_TEXT_STYLES.body},
      ],
    });
  }
}

async function addTable(
  flow: PageFlow,
  columns: PdfColumn[],
  rows: PdfTableRow[],
): Promise<void> {
  const createRow = (
    texts: string[],
    style: TextStyle,
    backgroundColor?: string,
  ): Row => ({
    verticalPadding: TABLE_ROW_PADDING,
    backgroundColor,
    borderColor: PDF_COLORS.border,
    cells: columns.map(({widthRatio, align}, columnIndex) => ({
      text: texts[columnIndex] ?? '',
      widthRatio,
      style: {...style, align},
    })),
  });

  const header = createRow(
    columns.map(column => column.title),
    PDF_TEXT_STYLES.strong,
    PDF_COLORS.mint,
  );
  flow.reserveHeight(TABLE_RESERVED_HEIGHT);
  flow.addRow(header);
  for (const {cells, emphasis} of rows) {
    const style = PDF_TEXT_STYLES[emphasis ?? 'body'];
    const backgroundColor =
      emphasis === 'warning' ? PDF_COLORS.amberBackground : undefined;
    flow.addRow(createRow(cells, style, backgroundColor), header);
    await setImmediate();
  }
}

/** Yields to the event loop before each block and after each table row, because shaping text is slow. */
export async function addBlock(flow: PageFlow, block: PdfBlock): Promise<void> {
  await setImmediate();
  flow.addSpace(BLOCK_SPACING);
  switch (block.type) {
    case 'heading':
      flow.reserveHeight(HEADING_RESERVED_HEIGHT);
      return addText(flow, block.text, PDF_TEXT_STYLES.heading);
    case 'paragraph':
      return addText(flow, block.text, PDF_TEXT_STYLES.body);
    case 'fields':
      return addFields(flow, block.fields);
    case 'table':
      return addTable(flow, block.columns, block.rows);
  }
}
