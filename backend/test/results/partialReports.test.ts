import {
  cancelBooking,
  collectSample,
  getBooking,
  rejectSample,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {correctReport, getRecord} from '@kushalam/dev-server/actions/reports';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {
  createHba1cRow,
  createRow,
  getDownloadStatus,
  HBA1C,
  listRecords,
} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {
  createCollectedVisit,
  getDraft,
  listNotices,
  listSms,
  publishRows,
} from './fixtures';

const server = await setUpServer();
const HBA1C_ROW = createHba1cRow('7.2');
const VITAMIN_D_ROW = createRow('Vitamin D', '18.0', 'ng/mL', '30 - 100');

async function publishPartialReport() {
  const visit = await createCollectedVisit(server, ['hba1c', 'vitamin_d']);
  const {recordId} = await publishRows(
    visit.lab,
    visit.bookingId,
    [HBA1C_ROW, {...VITAMIN_D_ROW, value: ''}],
    {pendingTestIds: ['vitamin_d']},
  );
  return {...visit, recordId};
}

test('a father sees what is ready and what is to follow', async () => {
  const {father, recordId} = await publishPartialReport();

  expect(await getRecord(father, recordId)).toMatchObject({
    reportStatus: 'partial',
    results: [HBA1C_ROW],
    report: {
      tests: [
        {id: 'hba1c', isReported: true},
        {id: 'vitamin_d', isReported: false},
      ],
      pendingRowNames: ['Vitamin D'],
    },
  });
});

test('a daughter is told of a partial report, and her booking stays sample_collected', async () => {
  const {daughter, bookingId, recordId} = await publishPartialReport();

  expect(await listNotices(daughter, 'partial_report')).toMatchObject([
    {target: {type: 'record', id: recordId}},
  ]);
  expect((await getBooking(daughter, bookingId)).status).toBe(
    'sample_collected',
  );
});

test('a lab can publish some rows of its only panel', async () => {
  const {lab, bookingId} = await createCollectedVisit(server);

  expect(
    await publishRows(lab, bookingId, [HBA1C_ROW], {
      pendingTestIds: ['diabetes_panel'],
    }),
  ).toMatchObject({status: 'partial'});
});

test('a lab gets empty rows only for what it still owes', async () => {
  const {lab, bookingId} = await publishPartialReport();

  expect((await getDraft(lab, bookingId)).rows).toMatchObject([
    {test: expect.stringContaining('Vitamin D'), value: ''},
  ]);
});

test.each([
  ['only the remaining test', [VITAMIN_D_ROW]],
  ['every test', [VITAMIN_D_ROW, HBA1C_ROW]],
])(
  'a father has one record with each value once after a final report that lists %s',
  async (_name, rows) => {
    const {father, lab, bookingId, recordId} = await publishPartialReport();

    expect(await publishRows(lab, bookingId, rows)).toEqual({
      recordId,
      version: 2,
      status: 'final',
    });

    expect(await getRecord(father, recordId)).toMatchObject({
      isCorrected: false,
      results: [HBA1C_ROW, VITAMIN_D_ROW],
      report: {pendingRowNames: []},
    });
    expect((await getBooking(father, bookingId)).status).toBe('report_ready');
  },
);

test('a father who read the partial report finds the final one unread', async () => {
  const {father, lab, bookingId, recordId} = await publishPartialReport();
  await getRecord(father, recordId);

  await publishRows(lab, bookingId, [VITAMIN_D_ROW]);

  expect(await listRecords(father, {type: 'lab_report'})).toMatchObject([
    {isUnread: true},
  ]);
});

test("a father keeps the partial report's file after the final one", async () => {
  const {father, lab, bookingId, recordId} = await publishPartialReport();
  await publishRows(lab, bookingId, [VITAMIN_D_ROW]);

  const [, partialVersion] = (await getRecord(father, recordId)).report
    .versions;

  expect(await getDownloadStatus(father, partialVersion.file.fileUrl)).toBe(
    200,
  );
});

test('a lab cannot change a published value in the final report without a reason', async () => {
  const {lab, bookingId} = await publishPartialReport();

  await expect(
    publishRows(lab, bookingId, [createHba1cRow('6.2'), VITAMIN_D_ROW]),
  ).rejects.toMatchObject({code: 'report_needs_reason'});
});

test("a lab whose final report changes a value must confirm that the earlier part is this patient's", async () => {
  const {lab, bookingId} = await publishPartialReport();

  await expect(
    publishRows(lab, bookingId, [createHba1cRow('6.2')], {reason: 'Rerun'}),
  ).rejects.toMatchObject({code: 'report_replaced_file_unconfirmed'});
});

test('a father is told of a correction when the final report changes a value', async () => {
  const {father, lab, bookingId, recordId} = await publishPartialReport();

  await publishRows(lab, bookingId, [createHba1cRow('6.2'), VITAMIN_D_ROW], {
    reason: 'Rerun',
    confirmReplacedFile: true,
  });

  const {report} = await getRecord(father, recordId);
  expect(report.versions[0]).toMatchObject({
    status: 'final',
    reason: 'Rerun',
    changes: [{before: {value: '7.2'}, after: {value: '6.2'}}],
  });
  expect(await listSms(server, father, 'report_corrected')).toHaveLength(1);
});

test('a lab that corrects a partial report still owes the rest', async () => {
  const {daughter, lab, bookingId} = await publishPartialReport();

  expect(await correctReport(lab, bookingId, {[HBA1C]: '6.2'})).toMatchObject({
    status: 'partial',
  });
  expect((await getBooking(daughter, bookingId)).status).toBe(
    'sample_collected',
  );
});

test.each(['hba1c', 'cbc'])(
  'a lab cannot promise %s, which it does not owe',
  async testId => {
    const {lab, bookingId} = await publishPartialReport();

    await expect(
      publishRows(lab, bookingId, [], {pendingTestIds: [testId]}),
    ).rejects.toMatchObject({problem: {errors: [{code: 'test_not_pending'}]}});
  },
);

test('a daughter who takes a refund for the rest is no longer promised it', async () => {
  const {daughter, lab, bookingId, recordId} = await publishPartialReport();
  await rejectSample(lab, bookingId);

  await cancelBooking(daughter, bookingId);

  expect(await getRecord(daughter, recordId)).toMatchObject({
    reportStatus: 'final',
    report: {tests: [{id: 'hba1c'}], pendingRowNames: []},
  });
});

test("a father's results keep the date of their own sample after a recollection", async () => {
  const {daughter, father, lab, bookingId} = await publishPartialReport();
  await rejectSample(lab, bookingId);
  await server.advanceClock(DAY_MINUTES - 1);
  await rescheduleBooking(daughter, bookingId);
  await collectSample(lab, bookingId);

  await publishRows(lab, bookingId, [HBA1C_ROW, VITAMIN_D_ROW]);

  const {items} = await father.call(resultRoutes.listLatestResults, {
    query: {memberId: father.memberId},
  });
  expect(items).toMatchObject([
    {test: 'Vitamin D', collectedOn: '2027-01-12'},
    {test: 'HbA1c', collectedOn: '2027-01-11'},
  ]);
});
