import {LINE_HEIGHT, MARGIN, type Canvas} from './canvas';
import type {Layout} from './layouts';

export const PATIENT_NAME = 'Mr. K. V. Rama Rao';

/** Blocks that look like results and are not. Cells are separated by tabs. */
export const NOTE_BLOCKS = [
  [
    'Interpretation',
    'Reference Group\tNon diabetic\tAt risk\tDiabetes',
    'HbA1c in %\t4.0-5.6\t5.7-6.4\t>= 6.5',
  ],
  [
    '| Group       | Non diabetic | At risk |',
    '|-------------|--------------|---------|',
    '| HbA1c in %  | 4.0-5.6      | 5.7-6.4 |',
  ],
  [
    'Risk Category\tLDL goal\tUnit\tNon-HDL goal',
    'Extreme Risk Group A\t<50\tmg/dL\t<80',
    'Very High\t<70\tmg/dL\t<100',
  ],
  [
    'Causes\tTSH\tFree T4',
    'Primary hypothyroidism\tHigh\tLow',
    'Subclinical disease\tHigh\tNormal',
    'Past infection\tNegative\tPositive',
  ],
  [
    'Sample Type :\tSerum',
    'Turnaround time :\t1\tday',
    'Instruments:\tMindray\t300',
    'Barcode\t439854467',
  ],
  [
    'Note',
    '1.\tValues <0.03 uIU/mL need clinical correlation',
    '2. Levels peak between 2 - 4 a.m. and vary by 50 %',
  ],
  ['Previous results', 'Test\tResult\tUnit\tRange', 'Urea\t31\tmg/dL\t13 - 43'],
  ['Parameter\tValue\tSignificance', 'Fasting glucose\t126 mg/dL\tDiabetes'],
  ['Comments:', 'HbA1c\tMean glucose', '6\t126\tmg/dL', '7\t154\tmg/dL'],
];

const PROSE = [
  'Why this test matters',
  'A level above 200 mg/dL may call',
  'for a repeat test within 2 - 4',
  'weeks. About 5 % of healthy',
  'adults have a result that is',
  'high',
  'Please consult your doctor.',
];

export function drawNoteBlock(
  canvas: Canvas,
  lines: string[],
  top: number,
  tabWidth: number,
) {
  lines.forEach((line, lineIndex) => {
    line.split('\t').forEach((cell, cellIndex) => {
      const x = cellIndex === 0 ? MARGIN : MARGIN + 60 + cellIndex * tabWidth;
      canvas.drawText(cell, x, top + lineIndex * LINE_HEIGHT, {
        font: line.startsWith('|') ? 'Courier' : undefined,
      });
    });
  });
}

export function drawPatientBlock(canvas: Canvas, layout: Layout) {
  canvas.drawText('Godavari Diagnostics', MARGIN, 35, {size: 16});
  if (layout.nameLabel) {
    canvas.drawText(layout.nameLabel, MARGIN, 60);
    canvas.drawText('Age / Sex :', MARGIN, 74);
  }
  const valueLeft = layout.nameLabel ? MARGIN + 80 : MARGIN;
  canvas.drawText(PATIENT_NAME, valueLeft, 60);
  canvas.drawText(layout.ageAndSex, valueLeft, 74);
  canvas.drawText('Lab No.', MARGIN, 88);
  canvas.drawText('4398', MARGIN + 220, 88);
  canvas.drawText('Ref. By : Dr. Anita Desai', 320, 60);
  canvas.drawText('Reported : 16/6/2024 1:36:25PM', 320, 74);
  canvas.drawText(`Collected : ${layout.printedDate}`, 320, 88);
}

export function drawProse(
  canvas: Canvas,
  left: number,
  top: number,
  bottom: number,
) {
  for (let y = top, lineIndex = 0; y < bottom; y += 10.3, lineIndex++) {
    canvas.drawText(PROSE[lineIndex % PROSE.length], left, y, {size: 8});
  }
}

export function drawWatermark(canvas: Canvas, isDiagonal: boolean, y: number) {
  canvas.document
    .save()
    .fillColor('#dddddd')
    .rotate(isDiagonal ? -35 : 0, {origin: [100, y]});
  canvas.drawText('Godavari Labs 24 x 7', 100, y, {size: 34});
  canvas.drawText('DUPLICATE COPY', 180, y + 100, {size: 16});
  canvas.document.restore();
}
