import {createFamily} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {
  addRecord,
  getRecord,
  publishReport,
  uploadFile,
} from '@kushalam/dev-server/actions/reports';
import {getFileId} from '@kushalam/domain/contract/files';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {expect, test} from 'vitest';
import {createCollectedVisit} from '../results/fixtures';
import {setUpServer} from '../support/setUpServer';
import {
  addDocument,
  addResults,
  createHba1cRow,
  createReportPdf,
  getDownloadStatus,
  getTrend,
  listRecords,
  PNG,
  updateRecord,
} from './fixtures';

const server = await setUpServer();
const REPORT_FIELDS = {
  type: 'lab_report',
  title: 'Sugar test',
  date: '2026-03-02',
} as const;

function createRecord(person, body, headers = {}) {
  return person.call(recordRoutes.createRecord, {
    body: {
      memberId: person.memberId,
      type: 'document',
      title: 'Note',
      date: '2026-06-01',
      ...body,
    },
    headers,
  });
}

function deleteRecord(person, id) {
  return person.call(recordRoutes.deleteRecord, {params: {id}});
}

test("a daughter sees the rows, date and name read from her father's old report", async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  const {fileUrl} = await uploadFile(
    daughter,
    await createReportPdf([createHba1cRow('8.9')], 'Mr. K. RAMARAO'),
  );

  const draft = await daughter.call(recordRoutes.getRecordDraft, {
    params: {id: fatherMemberId},
    query: {fileUrl},
  });

  expect(draft).toMatchObject({
    nameCheck: 'match',
    reading: {collectedOn: '2026-03-02', rows: [createHba1cRow('8.9')]},
  });
});

test("an old report that a daughter adds joins her father's trend as added by family", async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);

  const {id} = await addRecord(
    daughter,
    await createReportPdf([createHba1cRow('8.9')]),
    {memberId: fatherMemberId, ...REPORT_FIELDS},
  );

  expect(await getRecord(father, id)).toMatchObject({
    source: 'user',
    addedByName: 'Asha',
    canEdit: false,
    report: null,
  });
  expect(await getTrend(father, father.memberId)).toMatchObject([
    {value: '8.9', flag: 'high', collectedOn: '2026-03-02', providerName: null},
  ]);
});

test("a daughter must confirm a report with her mother's name before it joins her father's records", async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  const pdf = await createReportPdf([createHba1cRow('5.1')], 'Mrs. Lakshmi');
  const fields = {memberId: fatherMemberId, ...REPORT_FIELDS};

  await expect(addRecord(daughter, pdf, fields)).rejects.toMatchObject({
    code: 'report_name_mismatch',
  });
  expect(await listRecords(daughter)).toEqual([]);

  expect(
    await addRecord(daughter, pdf, {...fields, confirmNameMismatch: true}),
  ).toMatchObject({resultCount: 1});
});

test('a daughter who turns a document into a lab report gets the same name check', async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  const pdf = await createReportPdf([createHba1cRow('5.1')], 'Mrs. Lakshmi');
  const {id} = await addRecord(daughter, pdf, {
    memberId: fatherMemberId,
    ...REPORT_FIELDS,
    type: 'document',
  });

  await expect(
    updateRecord(daughter, id, {type: 'lab_report'}),
  ).rejects.toMatchObject({code: 'report_name_mismatch'});
});

test('a father who adds a report that his daughter already added is told so', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const pdf = await createReportPdf([createHba1cRow('8.9')]);
  const {id} = await addRecord(daughter, pdf, {
    memberId: fatherMemberId,
    ...REPORT_FIELDS,
  });

  await expect(
    addRecord(father, pdf, {memberId: father.memberId, ...REPORT_FIELDS}),
  ).rejects.toMatchObject({
    problem: {code: 'record_already_added', details: {recordId: id}},
  });
});

test('a person whose request is repeated with its Idempotency-Key gets one record', async () => {
  const asha = await signUp(server);
  const {fileUrl} = await uploadFile(asha, PNG);
  const body = {...REPORT_FIELDS, fileUrl, rows: [createHba1cRow('5.2')]};

  const [first, second] = await Promise.all(
    [1, 2].map(() => createRecord(asha, body, {'Idempotency-Key': 'one'})),
  );

  expect(second).toEqual(first);
  expect(await listRecords(asha)).toHaveLength(1);
});

test.each([
  [{title: '  '}, 'title', 'required'],
  [{date: '2026-02-30'}, 'date', 'invalid_date'],
  [{date: '2027-01-12'}, 'date', 'future_date'],
  [{fileUrl: 'https://example.com/report.pdf'}, 'fileUrl', 'invalid'],
  [{rows: [createHba1cRow('5.2')]}, 'type', 'rows_need_lab_report'],
])(
  'a person who sends %j gets an error at the field, and no record',
  async (fields, field, code) => {
    const asha = await signUp(server);
    const {fileUrl} = await uploadFile(asha, PNG);

    await expect(
      createRecord(asha, {fileUrl, ...fields}),
    ).rejects.toMatchObject({problem: {status: 400, errors: [{field, code}]}});
    expect(await listRecords(asha)).toEqual([]);
  },
);

test("a stranger cannot add somebody else's file to their own records", async () => {
  const [asha, stranger] = [await signUp(server), await signUp(server)];
  const {fileUrl} = await uploadFile(asha, PNG);

  await expect(createRecord(stranger, {fileUrl})).rejects.toMatchObject({
    status: 404,
  });
});

test("a person who fixes a report's title and date moves its results with it", async () => {
  const asha = await signUp(server);
  const {id} = await addResults(asha, asha.memberId, '2026-03-02', [
    createHba1cRow('5.2'),
  ]);

  await updateRecord(asha, id, {title: 'Office check-up', date: '2026-02-03'});

  expect(await listRecords(asha, {search: 'office'})).toMatchObject([
    {id, resultCount: 1},
  ]);
  expect(await getTrend(asha, asha.memberId)).toMatchObject([
    {value: '5.2', collectedOn: '2026-02-03'},
  ]);
});

test('a person who fixes a value has it judged again', async () => {
  const asha = await signUp(server);
  const {id} = await addResults(asha, asha.memberId, '2026-03-02', [
    createHba1cRow('52'),
  ]);

  expect(
    await updateRecord(asha, id, {rows: [createHba1cRow('5.2')]}),
  ).toMatchObject({outsideRangeCount: 0, inRangeCount: 1});
});

test("a person who changes a report's type does not lose its results unasked", async () => {
  const asha = await signUp(server);
  const {id} = await addResults(asha, asha.memberId, '2026-03-02', [
    createHba1cRow('5.2'),
  ]);

  await expect(updateRecord(asha, id, {type: 'bill'})).rejects.toMatchObject({
    problem: {errors: [{code: 'rows_need_lab_report'}]},
  });
  expect(await getTrend(asha, asha.memberId)).toHaveLength(1);
});

test('a person who deletes an upload deletes its results and its file', async () => {
  const asha = await signUp(server);
  const {id, fileUrl} = await addResults(asha, asha.memberId, '2026-03-02', [
    createHba1cRow('5.2'),
  ]);

  await deleteRecord(asha, id);
  await server.runDueWork();

  expect(await listRecords(asha)).toEqual([]);
  expect(await getTrend(asha, asha.memberId)).toEqual([]);
  expect(await server.context.fileStore.exists(getFileId(fileUrl))).toBe(false);
});

test('a person who deletes one of two records of a file keeps the file for the other', async () => {
  const asha = await signUp(server);
  const {id, fileUrl} = await addDocument(asha, asha.memberId);
  await createRecord(asha, {fileUrl});

  await deleteRecord(asha, id);
  await server.runDueWork();

  expect(await getDownloadStatus(asha, fileUrl)).toBe(200);
});

test("a daughter can neither edit nor delete her father's upload", async () => {
  const {daughter, father} = await createFamily(server);
  const {id} = await addDocument(father, father.memberId);

  await expect(
    updateRecord(daughter, id, {title: 'Mine'}),
  ).rejects.toMatchObject({code: 'record_not_editable'});
  await expect(deleteRecord(daughter, id)).rejects.toMatchObject({
    code: 'record_not_editable',
  });
});

test("a patient can neither edit nor delete a lab's report", async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server);
  const {recordId} = await publishReport(lab, bookingId);

  await expect(
    updateRecord(father, recordId, {rows: []}),
  ).rejects.toMatchObject({code: 'record_not_editable'});
  await expect(deleteRecord(father, recordId)).rejects.toMatchObject({
    code: 'record_not_editable',
  });
});
