import type {Reading} from '@kushalam/domain/results/reading';
import {createCanvas, LINE_HEIGHT, MARGIN} from './canvas';
import {PANELS} from './data/panels';
import {
  drawNoteBlock,
  drawPatientBlock,
  drawProse,
  drawWatermark,
  NOTE_BLOCKS,
  PATIENT_NAME,
} from './distractions';
import {createLayout, VARIANT_GROUPS, type Layout} from './layouts';
import {createPicker} from './random';
import {createRow, type PrintedRow} from './rows';
import {createTablePrinter} from './tablePrinter';

const PAGE_HEIGHT = 620;
const TABLE_TOP = 120;
const TABLE_BOTTOM = PAGE_HEIGHT - 50;
const SIDE_GAP = 20;
const PROSE_WIDTH = 200;

/** Returns a report in `layout` and its correct reading. The same `seed` gives the same content. */
export async function generateReport(
  layout: Layout,
  seed: number,
): Promise<{pdf: Buffer; expected: Reading}> {
  const pickItem = createPicker(seed);
  const canvas = createCanvas(layout.font);
  const panels = PANELS.map(({title, tests}) => ({
    title,
    rows: tests.map(test => createRow(test, layout, pickItem)),
  }));
  const allRows = panels.flatMap(panel => panel.rows);
  const table = createTablePrinter(canvas, layout, allRows);
  const sideLeft = MARGIN + table.width + SIDE_GAP;
  const tableLefts =
    layout.besideTable === 'secondTable' ? [MARGIN, sideLeft] : [MARGIN];
  let pageCount = 0;
  let top = TABLE_TOP;

  function addPage() {
    canvas.document.addPage({
      size: [
        Math.max(595, sideLeft * tableLefts.length + PROSE_WIDTH),
        PAGE_HEIGHT,
      ],
    });
    pageCount++;
    top = TABLE_TOP;
    drawPatientBlock(canvas, layout);
    canvas.drawText(`Page ${pageCount}`, 400, PAGE_HEIGHT - 25);
    canvas.drawText('*439854467*', 200, PAGE_HEIGHT - 10, {size: 24});
    if (layout.watermark) {
      drawWatermark(
        canvas,
        layout.watermark === 'diagonal',
        pickItem([300, 303, 307, 312]),
      );
    }
    if (layout.besideTable === 'prose') {
      drawProse(canvas, sideLeft, TABLE_TOP, TABLE_BOTTOM);
    }
    if (pageCount === 1 || layout.repeatsHeader) {
      addRows(tableLefts.map(() => table.header));
    }
  }

  function addBlock(height: number, drawBlock: () => void) {
    if (top + height > TABLE_BOTTOM) {
      addPage();
    }
    drawBlock();
    top += height;
  }

  function addRows(rows: PrintedRow[]) {
    addBlock(Math.max(...rows.map(table.getHeight)), () =>
      rows.forEach((row, index) => table.drawRow(row, tableLefts[index], top)),
    );
  }

  function addNotes(lines: string[]) {
    addBlock((lines.length + 1) * LINE_HEIGHT, () =>
      drawNoteBlock(canvas, lines, top, pickItem([75, 90, 120, 170])),
    );
  }

  addPage();
  for (const {title, rows} of panels) {
    addBlock(LINE_HEIGHT + 5, () =>
      canvas.drawText(title, MARGIN, top, {font: 'Helvetica-Bold'}),
    );
    for (
      let rowIndex = 0;
      rowIndex < rows.length;
      rowIndex += tableLefts.length
    ) {
      addRows(rows.slice(rowIndex, rowIndex + tableLefts.length));
    }
    if (layout.hasNotes) {
      addNotes(pickItem(NOTE_BLOCKS));
    }
  }
  if (layout.hasNotesPage) {
    addPage();
    NOTE_BLOCKS.forEach(addNotes);
  }

  return {
    pdf: await canvas.toBuffer(),
    expected: {
      patientName: PATIENT_NAME,
      collectedOn: layout.collectedOn,
      pageCount,
      rows: allRows.flatMap(row => row.expected),
      unreadReason: null,
    },
  };
}

/** Combines about half of the variant groups into one layout. */
export function pickLayout(seed: number) {
  const pickItem = createPicker(seed);
  const variants = VARIANT_GROUPS.filter(() => pickItem([true, false])).map(
    group => pickItem(Object.entries(group)),
  );
  return {
    description: variants.map(([name]) => name).join(', '),
    layout: createLayout(...variants.map(([, variant]) => variant)),
  };
}
