import {buffer} from 'node:stream/consumers';
import {createLockedPdf} from '@kushalam/dev-server/reports/createLockedPdf';
import PDFDocument from 'pdfkit';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {
  createReportReader,
  type ReaderLimits,
} from '../../src/health/results/reader/reportReader';
import {drawPrintout} from './printout';

const sharedReader = createReportReader();
afterAll(sharedReader.close);

function createReader(limits: Partial<ReaderLimits>) {
  const reader = createReportReader(limits);
  onTestFinished(reader.close);
  return reader;
}

function createReport(pageCount = 1) {
  const pages = Array.from(
    {length: pageCount},
    (_, pageIndex) => `
  Test     Unit     Normal Range     Result
  Urea     mg/dL    13 - 43          ${28 + pageIndex}`,
  );
  return drawPrintout(...pages).toBuffer();
}

/** Returns a small PDF whose page decompresses to `sizeMb` of whitespace. */
function createOversizedPage(sizeMb: number) {
  const document = new PDFDocument();
  document.page.write(Buffer.alloc(sizeMb * 2 ** 20, ' '));
  document.end();
  return buffer(document);
}

test('a report of 100 pages is read whole', async () => {
  const reading = await sharedReader.read(await createReport(100));
  expect(reading.rows).toHaveLength(100);
});

test('a report of 500 pages is refused with its page count', async () => {
  expect(await sharedReader.read(await createReport(500))).toMatchObject({
    unreadReason: 'too_many_pages',
    pageCount: 500,
  });
});

test.each([
  [
    'a scan',
    'no_text',
    () => drawPrintout('', 'Scanned with a phone').toBuffer(),
  ],
  [
    'a letter',
    'no_rows',
    () =>
      drawPrintout('Dear Asha,\nYour report follows.\nThank you.').toBuffer(),
  ],
  ['a locked PDF', 'password_protected', () => createLockedPdf('secret')],
  [
    'a truncated PDF',
    'damaged',
    async () => (await createReport()).subarray(0, 300),
  ],
  ['an empty file', 'damaged', async () => Buffer.alloc(0)],
])('%s is answered with %s', async (_description, unreadReason, createFile) => {
  expect(await sharedReader.read(await createFile())).toMatchObject({
    rows: [],
    unreadReason,
  });
});

test('a file that exceeds the memory limit is refused, and the next file is read', async () => {
  const reader = createReader({maxMemoryMb: 300, maxProcessCount: 1});
  const files = [await createOversizedPage(250), await createReport()];
  const readings = await Promise.all(files.map(reader.read));
  expect(readings.map(reading => reading.unreadReason)).toEqual([
    'too_complex',
    null,
  ]);
});

test('a read that exceeds the time limit is stopped', async () => {
  const reading = await createReader({timeoutMs: 1}).read(await createReport());
  expect(reading.unreadReason).toBe('timeout');
});

test('a read that finds the queue full is refused', async () => {
  const reader = createReader({maxProcessCount: 1, maxQueueLength: 1});
  const pdf = await createReport();
  const readings = await Promise.all([pdf, pdf, pdf].map(reader.read));
  expect(readings.map(reading => reading.unreadReason)).toEqual([
    null,
    null,
    'busy',
  ]);
});

test('concurrent reads each get the reading of their own file', async () => {
  const pageCounts = [9, 1, 5, 2, 7, 3];
  const files = await Promise.all(pageCounts.map(createReport));
  const readings = await Promise.all(files.map(sharedReader.read));
  expect(readings.map(reading => reading.pageCount)).toEqual(pageCounts);
});
