import {extractText} from 'unpdf';
import {expect, test} from 'vitest';
import {
  countPdfPages,
  createPdf,
  type PdfBlock,
} from '../../src/platform/pdf/createPdf';
import {splitByScript} from '../../src/platform/pdf/fonts';

const LONG_TABLE: PdfBlock = {
  type: 'table',
  columns: [{title: 'Item', widthRatio: 1}],
  rows: Array.from({length: 50}, (_, index) => ({cells: [`Row ${index}`]})),
};

function createContent(block: PdfBlock) {
  return {title: 'Receipt', createdAt: new Date(0), blocks: [block]};
}

async function renderPageTexts(block: PdfBlock) {
  const pdf = await createPdf(createContent(block));
  return (await extractText(new Uint8Array(pdf))).text;
}

test.each([
  ['K.లక్ష్మి', ['K.', 'లక్ష్మి']],
  ['Dr.लक्ष्मी', ['Dr.', 'लक्ष्मी']],
  ['రిపోర్ట్\u200Cను', ['రిపోర్ట్\u200Cను']],
  ['Dr👨‍⚕️👍🏽लक्ष्मी', ['Dr', '👨‍⚕️👍🏽', 'लक्ष्मी']],
  ['Dolo® 650', ['Dolo® 650']],
])('%s is shaped in runs of one script', (text, expected) => {
  expect(splitByScript(text).map(run => run.text)).toEqual(expected);
});

test('a long table repeats its header on the next page', async () => {
  const [, secondPage] = await renderPageTexts(LONG_TABLE);
  expect(secondPage).toMatch(/^Item\nRow \d+\n[^]*Row 49$/);
});

test('the counted pages are the rendered pages', async () => {
  expect(await renderPageTexts(LONG_TABLE)).toHaveLength(
    await countPdfPages(createContent(LONG_TABLE)),
  );
});

test('a word wider than the page wraps without losing letters', async () => {
  const [page] = await renderPageTexts({
    type: 'paragraph',
    text: 'x'.repeat(300),
  });
  expect(page.match(/x/g)).toHaveLength(300);
});

test('a limit keeps its meaning although the font lacks its symbol', async () => {
  const [page] = await renderPageTexts({type: 'paragraph', text: '≤ 35, ≥ 60'});
  expect(page).toContain('<= 35, >= 60');
});

test.each(['paragraph', 'heading'] as const)(
  'an emoji in a %s has a glyph',
  async type => {
    const [page] = await renderPageTexts({type, text: 'Walked well 🙏'});
    expect(page).toMatch(/Walked well\s*🙏/);
  },
);

test('other work runs between the rows of a long table', async () => {
  let turnCount = 0;
  let immediate = setImmediate(function countTurn() {
    turnCount++;
    immediate = setImmediate(countTurn);
  });

  await countPdfPages(createContent(LONG_TABLE));
  clearImmediate(immediate);

  expect(turnCount).toBeGreaterThanOrEqual(LONG_TABLE.rows.length);
});
