import {createTextBox, drawTextBox, type TextStyle} from './textBox';

export interface RowCell {
  text: string;
  widthRatio: number;
  style: TextStyle;
}

export interface Row {
  cells: RowCell[];
  verticalPadding?: number;
  backgroundColor?: string;
  borderColor?: string;
}

/** Draws rows from the top of the page downwards, and adds pages as they fill. */
export interface PageFlow {
  /** `repeatedHeader` is drawn first when `row` starts a new page. */
  addRow(row: Row, repeatedHeader?: Row): void;
  addSpace(height: number): void;
  /** Starts a new page unless `height` points remain on this one. */
  reserveHeight(height: number): void;
}

const PAGE_MARGIN = 40;
const CELL_PADDING = 8;

export function createPageFlow(document: PDFKit.PDFDocument): PageFlow {
  const contentWidth = document.page.width - 2 * PAGE_MARGIN;
  const contentBottom = document.page.height - PAGE_MARGIN;
  let top = PAGE_MARGIN;

  function reserveHeight(height: number, repeatedHeader?: Row): void {
    if (top + height <= contentBottom) {
      return;
    }
    document.addPage();
    top = PAGE_MARGIN;
    if (repeatedHeader) {
      addRow(repeatedHeader);
    }
  }

  function addRow(row: Row, repeatedHeader?: Row): void {
    const {cells, verticalPadding = 0, backgroundColor, borderColor} = row;
    const totalRatio = cells.reduce((sum, cell) => sum + cell.widthRatio, 0);
    const boxes = cells.map(({text, widthRatio, style}) => {
      const cellWidth = (contentWidth * widthRatio) / totalRatio;
      return createTextBox(document, text, cellWidth - 2 * CELL_PADDING, style);
    });
    const height =
      Math.max(...boxes.map(box => box.height)) + 2 * verticalPadding;
    reserveHeight(height, repeatedHeader);

    if (backgroundColor) {
      document
        .rect(PAGE_MARGIN, top, contentWidth, height)
        .fill(backgroundColor);
    }
    if (borderColor) {
      document
        .rect(PAGE_MARGIN, top + height - 0.5, contentWidth, 0.5)
        .fill(borderColor);
    }
    let left = PAGE_MARGIN;
    for (const box of boxes) {
      drawTextBox(document, box, left + CELL_PADDING, top + verticalPadding);
      left += box.width + 2 * CELL_PADDING;
    }
    top += height;
  }

  function addSpace(height: number): void {
    top += height;
  }

  return {addRow, addSpace, reserveHeight};
}
