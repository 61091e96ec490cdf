import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {getRecord, publishReport} from '@kushalam/dev-server/actions/reports';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {fileRoutes, getFileId} from '@kushalam/domain/contract/files';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {describe, expect, test} from 'vitest';
import {setVerification} from '../../src/people/providers/setVerification';
import {
  createCollectedVisit,
  listNotices,
  listSms,
  publishRows,
} from '../results/fixtures';
import {setUpServer} from '../support/setUpServer';
import {
  addDocument,
  createHba1cRow,
  getDownloadStatus,
  HBA1C,
  listRecords,
  POTASSIUM,
} from './fixtures';

const server = await setUpServer();
const {
  daughter,
  father,
  fatherMemberId: memberId,
  lab,
  bookingId,
} = await createCollectedVisit(server);
const {recordId, fileUrl} = await publishReport(lab, bookingId, {
  valuesByLoinc: {[POTASSIUM]: '6.9'},
});
const ownUpload = await addDocument(daughter, memberId);
const [alert] = (await father.call(criticalResultRoutes.listCriticalResults))
  .items;
await revokeConsent(father, memberId);

describe.each([
  ['a revoked manager', daughter, 'consent_required'],
  ['a stranger', await signUp(server), 'not_found'],
])('%s', (_name, person, memberProblemCode) => {
  test.each([
    ['open a report', recordRoutes.getRecord, recordId],
    ['export a report', recordRoutes.downloadFhirBundle, recordId],
    ["download the lab's file", fileRoutes.downloadFile, getFileId(fileUrl)],
    [
      "download the manager's upload",
      fileRoutes.downloadFile,
      getFileId(ownUpload.fileUrl),
    ],
    ["delete the manager's upload", recordRoutes.deleteRecord, ownUpload.id],
    [
      'open a critical result',
      criticalResultRoutes.getCriticalResult,
      alert.id,
    ],
    [
      'acknowledge a critical result',
      criticalResultRoutes.acknowledgeCriticalResult,
      alert.id,
    ],
  ])('cannot %s', async (_action, route, id) => {
    await expect(person.call(route, {params: {id}})).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('cannot pin a report', async () => {
    await expect(
      person.call(recordRoutes.updateRecord, {
        params: {id: recordId},
        body: {pinned: true},
      }),
    ).rejects.toMatchObject({code: 'not_found'});
    expect((await getRecord(father, recordId)).pinned).toBe(false);
  });

  test.each([
    ['records', recordRoutes.listRecords],
    ['newest report', recordRoutes.getNewestReport],
    ['trend', resultRoutes.getTrend],
    ['latest results', resultRoutes.listLatestResults],
    ['summary', resultRoutes.downloadResultSummary],
  ])("cannot read the patient's %s", async (_subject, route) => {
    await expect(
      person.call(route, {
        params: {id: memberId, analyteCode: HBA1C},
        query: {memberId},
      }),
    ).rejects.toMatchObject({code: memberProblemCode});
  });

  test("finds nothing of the patient in the family's lists", async () => {
    expect(await listRecords(person)).toEqual([]);
    expect(await person.call(criticalResultRoutes.listCriticalResults)).toEqual(
      {items: []},
    );
    expect(await listNotices(person, 'report_ready')).toEqual([]);
  });

  test('is told to drop any cached copy', async () => {
    const {recordIds} = await person.call(recordRoutes.listVisibleRecords, {
      body: {recordIds: [recordId, ownUpload.id]},
    });

    expect(recordIds).toEqual([]);
  });

  test("cannot regain the manager's upload by adding it to their own records", async () => {
    const body = {
      memberId: person.memberId,
      type: 'document',
      title: 'Copy',
      date: '2026-06-01',
      fileUrl: ownUpload.fileUrl,
    };

    await expect(
      person.call(recordRoutes.createRecord, {body}),
    ).rejects.toMatchObject({code: 'file_unavailable'});
  });
});

describe('another lab', async () => {
  const otherLab = await createProvider(server);
  const reason = 'Wrong value';

  test.each([
    ['see the draft', reportRoutes.getReportDraft, bookingId, undefined],
    [
      'download the report',
      fileRoutes.downloadFile,
      getFileId(fileUrl),
      undefined,
    ],
    [
      'correct the report',
      reportRoutes.correctReport,
      bookingId,
      {baseVersion: 1, reason, rows: []},
    ],
    [
      'withdraw the report',
      reportRoutes.withdrawReport,
      bookingId,
      {recordId, reason},
    ],
    [
      'mark a critical result',
      criticalResultRoutes.markCriticalResult,
      bookingId,
      createHba1cRow('19'),
    ],
    [
      'withdraw a critical result',
      criticalResultRoutes.withdrawCriticalResult,
      alert.id,
      {reason},
    ],
    [
      'record a call',
      criticalResultRoutes.recordCriticalCall,
      alert.id,
      {callerName: 'Meena', calleeName: 'Asha', outcome: 'reached'},
    ],
  ])('cannot %s', async (_action, route, id, body) => {
    await expect(
      otherLab.call(route, {params: {id}, body}),
    ).rejects.toMatchObject({code: 'not_found'});
  });

  test('cannot publish for the booking', async () => {
    await expect(publishRows(otherLab, bookingId, [])).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("sees none of the booking's critical results", async () => {
    expect(
      await otherLab.call(criticalResultRoutes.listLabCriticalResults, {
        query: {bookingId},
      }),
    ).toEqual({items: []});
  });
});

test("the publishing lab sees its own file and none of the patient's other records", async () => {
  expect(await getDownloadStatus(lab, fileUrl)).toBe(200);
  expect(await getDownloadStatus(lab, ownUpload.fileUrl)).toBe(404);
  await expect(listRecords(lab)).rejects.toMatchObject({status: 403});
});

test('a lab that loses its verification loses its files, and the patient keeps them', async () => {
  const visit = await createCollectedVisit(server);
  const report = await publishReport(visit.lab, visit.bookingId);

  await server.database.runTransaction(transaction =>
    setVerification(transaction, visit.lab.userId, 'rejected'),
  );

  expect(await getDownloadStatus(visit.lab, report.fileUrl)).toBe(403);
  expect(await getDownloadStatus(visit.father, report.fileUrl)).toBe(200);
});

test('a report that arrives after revocation reaches the patient and not the former manager', async () => {
  const visit = await createCollectedVisit(server);
  await revokeConsent(visit.father, visit.fatherMemberId);

  await publishReport(visit.lab, visit.bookingId);

  expect(await listSms(server, visit.father, 'report_ready')).toHaveLength(1);
  expect(await listSms(server, visit.daughter, 'report_ready')).toEqual([]);
});
