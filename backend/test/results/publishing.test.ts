import {
  cancelBooking,
  createConfirmedBooking,
  getBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  createBookingReportPdf,
  getRecord,
  publishReport,
  uploadFile,
} from '@kushalam/dev-server/actions/reports';
import {getRecordTitle, recordRoutes} from '@kushalam/domain/contract/records';
import {MAX_ROW_COUNT} from '@kushalam/domain/results/row';
import {HOUR_MINUTES} from '@kushalam/domain/time';
import {describe, expect, onTestFinished, test} from 'vitest';
import {
  createBlankPdf,
  createHba1cRow,
  createRow,
  getDownloadStatus,
  getTrend,
  GLUCOSE,
  HBA1C,
  listRecords,
  PNG,
  POTASSIUM,
} from '../records/fixtures';
import {connectSocket} from '../support/connectSocket';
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

function listReports(person) {
  return listRecords(person, {type: 'lab_report'});
}

async function getNewestReport(person, id) {
  return (await person.call(recordRoutes.getNewestReport, {params: {id}}))
    .record;
}

test('a lab sees the patient, the sample and every row of its PDF without typing', async () => {
  const {lab, bookingId} = await createCollectedVisit(server);
  const {fileUrl} = await uploadFile(
    lab,
    await createBookingReportPdf(lab, bookingId, {
      valuesByLoinc: {[HBA1C]: '7.2'},
    }),
  );

  const draft = await getDraft(lab, bookingId, {fileUrl});

  expect(draft).toMatchObject({
    patient: {name: 'Ramarao', age: 72, gender: 'male'},
    sampleNumber: expect.stringMatching(/^GN-/),
    published: null,
    upload: {nameCheck: 'match', isPublishedForAnotherPatient: false},
  });
  expect(draft.rows).toHaveLength(6);
  expect(draft.rows).toContainEqual(
    expect.objectContaining(createHba1cRow('7.2')),
  );
});

describe('when a lab publishes a report', async () => {
  const {daughter, father, fatherMemberId, lab, bookingId} =
    await createCollectedVisit(server);
  const {recordId} = await publishReport(lab, bookingId, {
    valuesByLoinc: {[HBA1C]: '7.2', [GLUCOSE]: '128'},
  });

  test('the daughter finds it in her Records', async () => {
    expect(await listReports(daughter)).toMatchObject([
      {
        id: recordId,
        memberId: fatherMemberId,
        bookingId,
        date: '2027-01-11',
        source: 'provider',
        providerName: 'Sunrise Diagnostics',
        reportStatus: 'final',
        outsideRangeCount: 2,
        inRangeCount: 4,
      },
    ]);
  });

  test('the father reads its title in Telugu', async () => {
    const [record] = await listReports(father);

    expect(getRecordTitle(record, 'te')).toBe('డయాబెటిస్ ప్యానెల్');
  });

  test("the daughter's timeline ends with a step that opens it", async () => {
    const {status, timeline} = await getBooking(daughter, bookingId);

    expect(status).toBe('report_ready');
    expect(timeline.at(-1)).toMatchObject({step: 'report_ready', recordId});
  });

  test('both get a notice that opens it', async () => {
    for (const person of [daughter, father]) {
      expect(await listNotices(person, 'report_ready')).toMatchObject([
        {target: {type: 'record', id: recordId}},
      ]);
    }
  });

  test('the father gets an SMS that names him and no test or value', async () => {
    const [sms] = await listSms(server, father, 'report_ready');

    expect(sms.variables).toEqual({patientName: 'Ramarao'});
    expect(sms.text).not.toMatch(/diabetes|hba1c|7\.2/i);
  });
});

test("a daughter's open app hears of the new record", async () => {
  const {daughter, lab, bookingId} = await createCollectedVisit(server);
  const {events} = await connectSocket(server, daughter);

  const {recordId} = await publishReport(lab, bookingId);

  await expect
    .poll(() => events, {timeout: 10_000})
    .toContainEqual({name: 'record.changed', payload: {recordId}});
});

test('a report stays marked on Home for each person until they read it', async () => {
  const {daughter, father, fatherMemberId, lab, bookingId} =
    await createCollectedVisit(server);
  const {recordId} = await publishReport(lab, bookingId);

  await getRecord(father, recordId);

  expect(await getNewestReport(father, father.memberId)).toMatchObject({
    id: recordId,
    isUnread: false,
  });
  expect(await getNewestReport(daughter, fatherMemberId)).toMatchObject({
    id: recordId,
    isUnread: true,
  });
});

test('a father sees who has opened his report or its file, the latest first', async () => {
  const {daughter, father, lab, bookingId} = await createCollectedVisit(server);
  const {recordId, fileUrl} = await publishReport(lab, bookingId);
  await getDownloadStatus(daughter, fileUrl);
  await server.advanceClock(1);

  expect((await getRecord(father, recordId)).openedBy).toMatchObject([
    {name: 'Ramarao', isSelf: true},
    {name: 'Asha', isSelf: false},
  ]);
});

test('a father sees every value as printed, judged correctly or not at all', async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server);
  const expectedResults = [
    {...createRow('TSH', '<0.01', 'µIU/mL', '0.55 - 4.78'), flag: 'low'},
    {...createRow('eGFR', '>100', 'mL/min/1.73m2', '>59'), flag: 'in_range'},
    {...createRow('HBsAg', 'Negative', '', 'Negative'), flag: 'in_range'},
    {
      ...createRow(
        'Haemoglobin',
        '12.5',
        'g/dL',
        'Male: 13 - 17 Female: 12 - 15',
      ),
      flag: 'low',
    },
    {
      ...createRow(
        'Platelet Count',
        '1,50,000',
        '/cumm',
        '1,50,000 - 4,10,000',
      ),
      flag: 'in_range',
    },
    {...createRow('CRP', '<10', 'mg/L', '<5'), flag: 'not_judged'},
    {...createRow('Sodium', '139', 'mmol/L'), flag: 'not_judged'},
  ];

  const {recordId} = await publishRows(
    lab,
    bookingId,
    expectedResults.map(({flag, ...row}) => row),
  );

  expect((await getRecord(father, recordId)).results).toMatchObject(
    expectedResults,
  );
});

test.each([
  ['one Idempotency-Key', () => ({'Idempotency-Key': 'publish'})],
  ['different keys', index => ({'Idempotency-Key': `publish-${index}`})],
  ['no key', () => ({})],
])(
  'a lab that sends a report four times at once with %s publishes it once',
  async (_name, createHeaders) => {
    const {father, lab, bookingId} = await createCollectedVisit(server);
    const {fileUrl} = await uploadFile(lab, await createBlankPdf());
    const body = {
      fileUrl,
      rows: [{...createHba1cRow('15.2'), isCritical: true}],
    };

    const publications = await Promise.all(
      [0, 1, 2, 3].map(index =>
        publishFile(lab, bookingId, body, createHeaders(index)),
      ),
    );

    expect(publications).toEqual(Array(4).fill(publications[0]));
    expect(await getTrend(father, father.memberId)).toHaveLength(1);
    expect(await listSms(server, father, 'report_ready')).toHaveLength(1);
    expect(await listSms(server, father, 'critical_result')).toHaveLength(1);
  },
);

test('a family gets nothing of a report whose last write fails', async () => {
  const {daughter, fatherMemberId, lab, bookingId} =
    await createCollectedVisit(server);
  await server.database.query(
    'ALTER TABLE critical_results ADD CONSTRAINT failing_write CHECK (false) NOT VALID',
  );
  onTestFinished(() =>
    server.database.query(
      'ALTER TABLE critical_results DROP CONSTRAINT failing_write',
    ),
  );

  await expect(
    publishReport(lab, bookingId, {valuesByLoinc: {[POTASSIUM]: '6.9'}}),
  ).rejects.toMatchObject({status: 500});

  expect(await listReports(daughter)).toEqual([]);
  expect(await getTrend(daughter, fatherMemberId)).toEqual([]);
  expect(await listNotices(daughter, 'report_ready')).toEqual([]);
  expect((await getBooking(daughter, bookingId)).status).toBe(
    'sample_collected',
  );
});

test('a lab that sends a second, different report is told to publish a correction', async () => {
  const {lab, bookingId} = await createCollectedVisit(server);
  await publishReport(lab, bookingId);

  await expect(
    publishRows(lab, bookingId, [createHba1cRow('9.9')]),
  ).rejects.toMatchObject({code: 'report_already_final'});
});

test('a lab cannot publish before it has collected the sample', async () => {
  const {daughter, lab} = await createCollectedVisit(server);
  const {id} = await createConfirmedBooking(daughter, lab, {
    memberId: daughter.memberId,
  });

  await expect(publishRows(lab, id, [])).rejects.toMatchObject({
    code: 'step_not_allowed',
  });
});

test('a lab can publish 500 rows and is refused at 501', async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server);
  const rows = Array.from({length: MAX_ROW_COUNT + 1}, (_, index) =>
    createRow(`Allergen ${index}`, '0.1', 'kU/L', '<0.35'),
  );

  await expect(publishRows(lab, bookingId, rows)).rejects.toMatchObject({
    problem: {errors: [{code: 'too_many_rows'}]},
  });
  await publishRows(lab, bookingId, rows.slice(1));

  expect(await listReports(father)).toMatchObject([
    {resultCount: MAX_ROW_COUNT},
  ]);
});

test.each([
  ['a photo', () => PNG, 'no_text'],
  ['a scan', () => createBlankPdf(), 'no_text'],
  [
    'a password-protected PDF',
    () => createBlankPdf({userPassword: 'RAMA1954'}),
    'password_protected',
  ],
  ['a damaged PDF', () => '%PDF-1.7\nnot a document', 'damaged'],
  ['a 500-page PDF', () => createBlankPdf({pageCount: 500}), 'too_many_pages'],
])(
  "a lab that uploads %s learns why it has only the booked test's empty row, and can publish the file alone",
  async (_name, createContent, unreadReason) => {
    const {father, lab, bookingId} = await createCollectedVisit(server, [
      'hba1c',
    ]);
    const {fileUrl} = await uploadFile(lab, await createContent());

    const {upload, rows} = await getDraft(lab, bookingId, {fileUrl});
    await publishFile(lab, bookingId, {fileUrl, rows});

    expect(upload).toMatchObject({
      nameCheck: 'unknown',
      reading: {unreadReason},
    });
    expect(rows).toEqual([{...createRow('HbA1c', '', '%'), isCritical: false}]);
    expect(await listReports(father)).toMatchObject([
      {fileUrl, resultCount: 0},
    ]);
  },
);

test('a report that arrives after the refund reaches the patient and moves no money', async () => {
  const {daughter, father, lab, bookingId} = await createCollectedVisit(server);
  await server.advanceClock(13 * HOUR_MINUTES);
  await cancelBooking(daughter, bookingId);
  await server.runDueWork();
  const refundsBefore = structuredClone(server.gateway.refunds);

  await publishReport(lab, bookingId, {valuesByLoinc: {[POTASSIUM]: '6.9'}});

  expect(await listReports(father)).toHaveLength(1);
  expect(await listSms(server, father, 'critical_result')).toHaveLength(1);
  expect((await getBooking(daughter, bookingId)).status).toBe('refunded');
  expect(server.gateway.refunds).toEqual(refundsBefore);
});
