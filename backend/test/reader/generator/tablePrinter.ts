import {LINE_HEIGHT, type Canvas} from './canvas';
import type {ColumnKey, Layout} from './layouts';
import type {PrintedRow} from './rows';

const COLUMN_GAP = 14;
const ROW_GAP = 4;
const OFFSET_SHARES = {
  left: 0,
  top: 0,
  center: 0.5,
  middle: 0.5,
  right: 1,
  bottom: 1,
};
const VALUE_COLUMNS: ColumnKey[] = ['value', 'abnormal'];
// An upward triangle in ZapfDingbats.
const ARROW = 's';

function getLines(row: PrintedRow, column: ColumnKey) {
  const lines = row.cells[column]?.split('\n') ?? [];
  return column === 'test' && row.methodLine
    ? [...lines, row.methodLine]
    : lines;
}

/** Sizes the columns to fit `rows`, and draws rows in them. */
export function createTablePrinter(
  canvas: Canvas,
  layout: Layout,
  rows: PrintedRow[],
) {
  const header: PrintedRow = {
    cells: {
      ...layout.labels,
      method: 'Method',
      normal: 'Normal',
      abnormal: 'Abnormal',
      previous: 'Previous Result',
    },
    isFlagged: false,
    expected: [],
  };
  const widths = layout.columns.map(column =>
    Math.max(
      20,
      ...[header, ...rows]
        .flatMap(row => getLines(row, column))
        .map(line => canvas.measureText(line)),
    ),
  );
  const getLineCount = (row: PrintedRow) =>
    Math.max(...layout.columns.map(column => getLines(row, column).length));

  function drawCell(
    row: PrintedRow,
    column: ColumnKey,
    left: number,
    width: number,
    top: number,
  ) {
    const lines = getLines(row, column);
    const align = row === header ? layout.headerAlign : layout.align;
    const isFlaggedValue = row.isFlagged && VALUE_COLUMNS.includes(column);
    lines.forEach((line, lineIndex) => {
      const options = {
        font:
          isFlaggedValue && layout.flags === 'bold'
            ? 'Helvetica-Bold'
            : undefined,
        size:
          column === 'test' &&
          line === row.methodLine &&
          layout.methodLine === 'small'
            ? 6
            : undefined,
      };
      const textWidth = canvas.measureText(line, options);
      const x =
        column === 'test' && row !== header
          ? left
          : left + (width - textWidth) * OFFSET_SHARES[align];
      const y =
        getFirstBaseline(row, lines.length, top) + lineIndex * LINE_HEIGHT;
      canvas.drawText(line, x, y, options);
      if (isFlaggedValue && layout.flags === 'arrow') {
        canvas.drawText(ARROW, x + textWidth + 2, y, {
          font: 'ZapfDingbats',
          size: 7,
        });
      }
    });
  }

  function getFirstBaseline(row: PrintedRow, lineCount: number, top: number) {
    return (
      top +
      (getLineCount(row) - lineCount) *
        LINE_HEIGHT *
        OFFSET_SHARES[layout.verticalAlign]
    );
  }

  function drawRow(row: PrintedRow, left: number, top: number) {
    let x = left;
    layout.columns.forEach((column, columnIndex) => {
      drawCell(row, column, x, widths[columnIndex], top);
      x += widths[columnIndex] + COLUMN_GAP;
    });
    const [, second] = row.expected;
    if (second) {
      [second.value, second.unit, second.range].forEach((text, index) =>
        canvas.drawText(text, x + index * 50, getFirstBaseline(row, 1, top)),
      );
    }
  }

  return {
    header,
    drawRow,
    width: widths.reduce((sum, width) => sum + width + COLUMN_GAP, 0),
    getHeight: (row: PrintedRow) => getLineCount(row) * LINE_HEIGHT + ROW_GAP,
  };
}
