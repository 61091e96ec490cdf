import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {
  createBookingReportPdf,
  publishReport,
  uploadFile,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {createEmptyReading} from '@kushalam/domain/results/reading';
import {expect, test} from 'vitest';
import {checkPrintedName} from '../../src/health/records/uploads';
import {
  createBlankPdf,
  createHba1cRow,
  createReportPdf,
  getDownloadStatus,
  listRecords,
} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {createCollectedVisit, getDraft, publishFile} from './fixtures';

const server = await setUpServer();

function getRecordedChecks(recordId) {
  return server.database.queryOne(
    'SELECT printed_name, name_check, is_duplicate_file FROM report_versions WHERE record_id = $1',
    [recordId],
  );
}

/** One scan, uploaded once for the father's booking and once for the daughter's. */
async function uploadScanTwice() {
  const {daughter, lab, bookingId} = await createCollectedVisit(server);
  const otherBooking = await createCollectedBooking(daughter, lab, {
    memberId: daughter.memberId,
  });
  const scan = await createBlankPdf();
  const first = {bookingId, fileUrl: (await uploadFile(lab, scan)).fileUrl};
  const second = {
    bookingId: otherBooking.id,
    fileUrl: (await uploadFile(lab, scan, 'copy.pdf')).fileUrl,
  };
  const publishScan = (upload, body = {}) =>
    publishFile(lab, upload.bookingId, {fileUrl: upload.fileUrl, ...body});
  return {lab, first, second, publishScan};
}

test.each(['Mr. K. RAMARAO', 'Ramarao K', 'Sri Rama Rao'])(
  'a lab publishes for Ramarao a report that names %s',
  async patientName => {
    const {lab, bookingId} = await createCollectedVisit(server);

    const {recordId} = await publishReport(lab, bookingId, {patientName});

    expect(await getRecordedChecks(recordId)).toMatchObject({
      name_check: 'match',
    });
  },
);

test("a lab that skips the draft is still stopped by somebody else's name", async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server);
  const {fileUrl} = await uploadFile(
    lab,
    await createBookingReportPdf(lab, bookingId, {
      patientName: 'Venkatesh Rao',
    }),
  );

  await expect(
    publishFile(lab, bookingId, {fileUrl, confirmDuplicateFile: true}),
  ).rejects.toMatchObject({
    problem: {
      status: 409,
      code: 'report_name_mismatch',
      details: {printedName: 'Venkatesh Rao'},
    },
  });
  expect(await listRecords(father, {type: 'lab_report'})).toEqual([]);
  expect(await getDownloadStatus(father, fileUrl)).toBe(404);
});

test("a lab is stopped by a report for the patient's wife under his name", async () => {
  const {lab, bookingId} = await createCollectedVisit(server);

  await expect(
    publishReport(lab, bookingId, {patientName: 'Mrs. Ramarao'}),
  ).rejects.toMatchObject({code: 'report_name_mismatch'});
});

test("a lab's confirmation of a different name is recorded", async () => {
  const {lab, bookingId} = await createCollectedVisit(server);

  const {recordId} = await publishReport(lab, bookingId, {
    patientName: 'Ramu Kolli',
    confirmNameMismatch: true,
  });

  expect(await getRecordedChecks(recordId)).toEqual({
    printed_name: 'Ramu Kolli',
    name_check: 'mismatch',
    is_duplicate_file: false,
  });
});

test("a lab cannot correct a report with somebody else's file unasked", async () => {
  const {lab, bookingId} = await createCollectedVisit(server);
  await publishReport(lab, bookingId);
  const rows = [createHba1cRow('6.0')];
  const {fileUrl} = await uploadFile(
    lab,
    await createReportPdf(rows, 'Lakshmi'),
  );

  await expect(
    lab.call(reportRoutes.correctReport, {
      params: {id: bookingId},
      body: {baseVersion: 1, reason: 'Rerun', fileUrl, rows},
    }),
  ).rejects.toMatchObject({code: 'report_name_mismatch'});
});

test('a lab is warned of, and stopped by, a file that stands published for another patient', async () => {
  const {lab, first, second, publishScan} = await uploadScanTwice();
  await publishScan(first);

  expect(
    (await getDraft(lab, second.bookingId, {fileUrl: second.fileUrl})).upload
      .isPublishedForAnotherPatient,
  ).toBe(true);
  await expect(
    publishScan(second, {confirmNameMismatch: true}),
  ).rejects.toMatchObject({code: 'report_file_duplicate'});
});

test("a lab's confirmation of a duplicate file is recorded", async () => {
  const {first, second, publishScan} = await uploadScanTwice();
  await publishScan(first);

  const {recordId} = await publishScan(second, {confirmDuplicateFile: true});

  expect(await getRecordedChecks(recordId)).toMatchObject({
    is_duplicate_file: true,
  });
});

test('a lab that sends one file to two patients at once reaches only one', async () => {
  const {first, second, publishScan} = await uploadScanTwice();

  const outcomes = await Promise.allSettled([
    publishScan(first),
    publishScan(second),
  ]);

  expect(outcomes.map(outcome => outcome.reason?.code).sort()).toEqual([
    'report_file_duplicate',
    undefined,
  ]);
});

test('a lab that withdrew a file from the wrong patient can publish it for the right one', async () => {
  const {lab, first, second, publishScan} = await uploadScanTwice();
  const {recordId} = await publishScan(first);
  await withdrawReport(lab, first.bookingId, recordId);

  expect(await publishScan(second)).toMatchObject({status: 'final'});
});

test('a lab cannot skip the name check while the reader is busy', () => {
  expect(() =>
    checkPrintedName(
      createEmptyReading('busy'),
      {name: 'Ramarao', gender: 'male'},
      true,
    ),
  ).toThrow('service_unavailable');
});

test('a lab is stopped by a file that names the patient among others', () => {
  const reading = {
    ...createEmptyReading('multiple_patients'),
    patientName: 'Ramarao / లక్ష్మి',
  };

  expect(() =>
    checkPrintedName(reading, {name: 'Ramarao', gender: 'male'}, false),
  ).toThrow('report_name_mismatch');
});
