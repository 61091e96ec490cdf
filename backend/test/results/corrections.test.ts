import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {
  correctReport,
  getRecord,
  publishReport,
  uploadFile,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {describe, expect, test} from 'vitest';
import {
  addResults,
  createHba1cRow,
  createReportPdf,
  createRow,
  getDownloadStatus,
  getTrend,
  HBA1C,
  listRecords,
  updateRecord,
} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {
  createCollectedVisit,
  getDraft,
  listNotices,
  listSms,
  publishFile,
  publishRows,
} from './fixtures';

const server = await setUpServer();

async function createPublishedVisit() {
  const visit = await createCollectedVisit(server);
  return {
    ...visit,
    ...(await publishReport(visit.lab, visit.bookingId, {
      valuesByLoinc: {[HBA1C]: '9.2'},
    })),
  };
}

function sendCorrection(lab, bookingId, body) {
  return lab.call(reportRoutes.correctReport, {
    params: {id: bookingId},
    body: {baseVersion: 1, reason: 'The analyser was recalibrated', ...body},
  });
}

/** Corrects with a PDF that lists only the changed test. */
async function correctWithNewFile(lab, bookingId, confirmReplacedFile = true) {
  const {fileUrl} = await uploadFile(
    lab,
    await createReportPdf([createHba1cRow('5.2')]),
  );
  const {rows} = await getDraft(lab, bookingId, {fileUrl, purpose: 'correct'});
  await sendCorrection(lab, bookingId, {fileUrl, rows, confirmReplacedFile});
  return fileUrl;
}

function checkVisibility(person, recordId) {
  return person.call(recordRoutes.listVisibleRecords, {
    body: {recordIds: [recordId]},
  });
}

describe('when a lab corrects a report that the daughter has read and pinned', async () => {
  const {daughter, father, lab, bookingId, recordId, fileUrl} =
    await createPublishedVisit();
  await getRecord(daughter, recordId);
  await updateRecord(daughter, recordId, {pinned: true});
  const newFileUrl = await correctWithNewFile(lab, bookingId);

  test('she has the same record, pinned, marked corrected and unread, with every value', async () => {
    expect(await listRecords(daughter, {type: 'lab_report'})).toMatchObject([
      {
        id: recordId,
        pinned: true,
        isCorrected: true,
        isUnread: true,
        fileUrl: newFileUrl,
        resultCount: 6,
        outsideRangeCount: 0,
      },
    ]);
  });

  test('her phone learns that its copy is outdated, even after she reads the correction on another', async () => {
    await getRecord(daughter, recordId);

    expect(
      (await checkVisibility(daughter, recordId)).correctionVersions,
    ).toEqual({[recordId]: 2});
  });

  test('she gets a notice and an SMS', async () => {
    expect(await listNotices(daughter, 'report_corrected')).toMatchObject([
      {target: {type: 'record', id: recordId}},
    ]);
    expect(await listSms(server, daughter, 'report_corrected')).toHaveLength(1);
  });

  test('her father sees the reason, the old and the new value, and the original', async () => {
    expect((await getRecord(father, recordId)).report.versions).toMatchObject([
      {
        version: 2,
        reason: 'The analyser was recalibrated',
        changes: [
          {analyteCode: HBA1C, before: {value: '9.2'}, after: {value: '5.2'}},
        ],
      },
      {version: 1, reason: null, changes: [], file: {fileUrl}},
    ]);
  });

  test("her father's trend has only the new value", async () => {
    expect(await getTrend(father, father.memberId)).toMatchObject([
      {value: '5.2', flag: 'in_range'},
    ]);
  });
});

test('a father sees the rows that a correction removed and added', async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server);
  const {recordId} = await publishRows(lab, bookingId, [
    createRow('Sodium', '4.4', 'mmol/L'),
  ]);

  await sendCorrection(lab, bookingId, {
    rows: [createRow('Potassium', '4.4', 'mmol/L')],
  });

  expect(
    (await getRecord(father, recordId)).report.versions[0].changes,
  ).toMatchObject([
    {test: 'Sodium', after: null},
    {test: 'Potassium', before: null},
  ]);
});

test('a lab that sends a correction twice makes one version and one notice', async () => {
  const {father, lab, bookingId} = await createPublishedVisit();

  const publications = await Promise.all(
    [1, 2].map(() =>
      sendCorrection(lab, bookingId, {rows: [createHba1cRow('6.0')]}),
    ),
  );

  expect(publications).toMatchObject([{version: 2}, {version: 2}]);
  expect(await listNotices(father, 'report_corrected')).toHaveLength(1);
});

test("a lab worker cannot overwrite a colleague's newer correction", async () => {
  const {lab, bookingId} = await createPublishedVisit();
  await correctReport(lab, bookingId, {[HBA1C]: '6.0'});

  await expect(
    sendCorrection(lab, bookingId, {rows: [createHba1cRow('7.0')]}),
  ).rejects.toMatchObject({code: 'report_outdated'});
});

test('a lab cannot alarm a family with a correction that changes nothing', async () => {
  const {lab, bookingId} = await createPublishedVisit();

  await expect(correctReport(lab, bookingId, {})).rejects.toMatchObject({
    code: 'report_unchanged',
  });
});

test("a lab cannot replace a file until it confirms that the earlier one is this patient's", async () => {
  const {lab, bookingId} = await createPublishedVisit();

  await expect(correctWithNewFile(lab, bookingId, false)).rejects.toMatchObject(
    {
      code: 'report_replaced_file_unconfirmed',
    },
  );
});

test('a lab must give a reason for a correction', async () => {
  const {lab, bookingId} = await createPublishedVisit();

  await expect(
    correctReport(lab, bookingId, {[HBA1C]: '6.0'}, ' '),
  ).rejects.toMatchObject({
    problem: {errors: [{field: 'reason', code: 'required'}]},
  });
});

describe('when a lab withdraws a corrected report', async () => {
  const {father, lab, bookingId, recordId, fileUrl} =
    await createPublishedVisit();
  const {memberId} = father;
  const olderRecord = await addResults(father, memberId, '2026-03-02', [
    createHba1cRow('8.0'),
  ]);
  const newFileUrl = await correctWithNewFile(lab, bookingId);
  await withdrawReport(lab, bookingId, recordId);
  await withdrawReport(lab, bookingId, recordId);

  test("the father's Records and Home go back to his older report", async () => {
    expect(await listRecords(father, {type: 'lab_report'})).toEqual([
      olderRecord,
    ]);
    expect(
      await father.call(recordRoutes.getNewestReport, {params: {id: memberId}}),
    ).toEqual({record: olderRecord});
  });

  test('his trend and latest results lose its values', async () => {
    expect(await getTrend(father, memberId)).toMatchObject([{value: '8.0'}]);
    expect(
      await father.call(resultRoutes.listLatestResults, {query: {memberId}}),
    ).toMatchObject({items: [{value: '8.0'}]});
  });

  test('nobody can download either version or export it', async () => {
    for (const person of [father, lab]) {
      expect(await getDownloadStatus(person, fileUrl)).toBe(404);
      expect(await getDownloadStatus(person, newFileUrl)).toBe(404);
    }
    await expect(
      father.call(recordRoutes.downloadFhirBundle, {params: {id: recordId}}),
    ).rejects.toMatchObject({status: 404});
  });

  test('he learns why an old notice no longer opens it', async () => {
    await expect(getRecord(father, recordId)).rejects.toMatchObject({
      status: 404,
      code: 'report_withdrawn',
    });
  });

  test('his phone is told to drop its copy', async () => {
    expect((await checkVisibility(father, recordId)).recordIds).toEqual([]);
  });

  test('he is told once to disregard it, although the lab sent it twice', async () => {
    expect(await listSms(server, father, 'report_withdrawn')).toMatchObject([
      {text: expect.stringContaining('disregard')},
    ]);
    expect(await listNotices(father, 'report_withdrawn')).toMatchObject([
      {target: {type: 'booking', id: bookingId}},
    ]);
  });

  test('his booking reopens', async () => {
    expect((await getBooking(father, bookingId)).status).toBe(
      'sample_collected',
    );
  });
});

test("a lab's late repeat of its publish request does not restore a withdrawn report", async () => {
  const {lab, bookingId, recordId, fileUrl} = await createPublishedVisit();
  await withdrawReport(lab, bookingId, recordId);

  await expect(publishFile(lab, bookingId, {fileUrl})).rejects.toMatchObject({
    code: 'file_unavailable',
  });
});

test("a lab's late repeat of a withdrawal leaves the replacement report standing, without the old versions", async () => {
  const {father, lab, bookingId, recordId} = await createPublishedVisit();
  await withdrawReport(lab, bookingId, recordId);
  const replacement = await publishReport(lab, bookingId);

  await withdrawReport(lab, bookingId, recordId);

  expect(
    (await getRecord(father, replacement.recordId)).report.versions,
  ).toMatchObject([{version: 1}]);
  expect((await getBooking(father, bookingId)).status).toBe('report_ready');
});
