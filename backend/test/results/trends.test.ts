import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {
  addRecord,
  correctReport,
  getRecord,
  publishReport,
} from '@kushalam/dev-server/actions/reports';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {buildTrendSeries} from '@kushalam/domain/results/trend';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {describe, expect, test} from 'vitest';
import {
  addResults,
  createHba1cRow,
  createRow,
  getTrend,
  GLUCOSE,
  HBA1C,
  JPEG_HEADER,
} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {createCollectedVisit, getDraft} from './fixtures';

const server = await setUpServer();

describe('a father whose reports arrived out of order from two labs and his family', async () => {
  const {father, lab, bookingId} = await createCollectedVisit(server, [
    'hba1c',
    'fasting_glucose',
  ]);
  const {memberId} = father;
  await server.advanceClock(DAY_MINUTES);
  const secondLab = await createProvider(server, {name: 'Krishna Path Labs'});
  const secondBooking = await createCollectedBooking(father, secondLab, {
    memberId,
    testIds: ['hba1c'],
  });
  const newest = await publishReport(secondLab, secondBooking.id, {
    valuesByLoinc: {[HBA1C]: '7.2'},
  });
  const late = await publishReport(lab, bookingId, {
    valuesByLoinc: {[HBA1C]: '7.9', [GLUCOSE]: '141'},
  });
  const oldest = await addResults(father, memberId, '2026-03-02', [
    createHba1cRow('8.9'),
    createRow('Fasting Blood Sugar', '10.0', 'mmol/L', '3.9 - 5.6'),
  ]);

  test('sees one trend by collection date', async () => {
    expect(await getTrend(father, memberId)).toMatchObject([
      {
        value: '7.2',
        collectedOn: '2027-01-12',
        providerName: 'Krishna Path Labs',
        rangeLow: 4,
        rangeHigh: 5.6,
      },
      {
        value: '7.9',
        collectedOn: '2027-01-11',
        providerName: 'Sunrise Diagnostics',
      },
      {value: '8.9', collectedOn: '2026-03-02', providerName: null},
    ]);
  });

  test('sees beside each value the one collected before it', async () => {
    expect(
      (await getRecord(father, newest.recordId)).results[0].previous,
    ).toEqual({
      recordId: late.recordId,
      reportVersion: 1,
      collectedOn: '2027-01-11',
      value: '7.9',
      unit: '%',
    });
    expect((await getRecord(father, oldest.id)).results[0].previous).toBeNull();
  });

  test('sees mmol/L converted onto the mg/dL axis, with the printed value kept', async () => {
    expect(
      buildTrendSeries(await getTrend(father, memberId, GLUCOSE)),
    ).toMatchObject([
      {
        unit: 'mg/dL',
        points: [
          {number: 141},
          {number: 180, result: {value: '10.0', unit: 'mmol/L'}},
        ],
      },
    ]);
  });

  test("sees each analyte's newest value in his latest results", async () => {
    const {items} = await father.call(resultRoutes.listLatestResults, {
      query: {memberId},
    });

    expect(items).toMatchObject([
      {analyteCode: HBA1C, value: '7.2', previous: {value: '7.9'}},
      {
        analyteCode: GLUCOSE,
        value: '141',
        previous: {value: '10.0', unit: 'mmol/L'},
      },
    ]);
  });

  test('sees on Home the report that a lab sent last', async () => {
    const {record} = await father.call(recordRoutes.getNewestReport, {
      params: {id: memberId},
    });

    expect(record.id).toBe(late.recordId);
  });
});

test('a person pages through results of one day without losing any', async () => {
  const asha = await signUp(server);
  const {memberId} = asha;
  await addResults(
    asha,
    memberId,
    '2026-03-02',
    ['5.1', '5.2', '5.3'].map(createHba1cRow),
  );
  const getPage = cursor =>
    asha.call(resultRoutes.getTrend, {
      params: {analyteCode: HBA1C},
      query: {memberId, limit: 2, cursor},
    });

  const firstPage = await getPage(undefined);

  expect(firstPage.items).toMatchObject([{value: '5.3'}, {value: '5.2'}]);
  expect(await getPage(firstPage.nextCursor)).toMatchObject({
    items: [{value: '5.1'}],
    nextCursor: null,
  });
});

test("a daughter's value is never shown as her father's previous one", async () => {
  const {daughter, lab, bookingId} = await createCollectedVisit(server, [
    'hba1c',
  ]);
  await addResults(daughter, daughter.memberId, '2026-03-02', [
    createHba1cRow('5.0'),
  ]);

  const {recordId} = await publishReport(lab, bookingId);

  expect((await getRecord(daughter, recordId)).results).toMatchObject([
    {previous: null},
  ]);
});

describe('a father who adds a report before the lab publishes it', () => {
  async function addThenPublish() {
    const visit = await createCollectedVisit(server, ['hba1c']);
    const {father, lab, bookingId} = visit;
    const {collectedOn} = await getDraft(lab, bookingId);
    await addResults(father, father.memberId, collectedOn, [
      createHba1cRow('7.20'),
    ]);
    const {recordId} = await publishReport(lab, bookingId, {
      valuesByLoinc: {[HBA1C]: '7.2'},
    });
    return {...visit, recordId};
  }

  test("sees only the lab's value in his trend", async () => {
    const {father, recordId} = await addThenPublish();

    expect(await getTrend(father, father.memberId)).toMatchObject([{recordId}]);
  });

  test('is not shown his copy as the previous value', async () => {
    const {father, recordId} = await addThenPublish();

    expect((await getRecord(father, recordId)).results).toMatchObject([
      {previous: null},
    ]);
  });

  test('does not get the wrong value back when the lab corrects it', async () => {
    const {father, lab, bookingId} = await addThenPublish();

    await correctReport(lab, bookingId, {[HBA1C]: '5.2'});

    expect(await getTrend(father, father.memberId)).toMatchObject([
      {value: '5.2'},
    ]);
  });
});

test('a father and daughter who each add a photo of one report see one point', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await addResults(father, father.memberId, '2026-03-02', [
    createHba1cRow('7.2'),
  ]);
  await addRecord(daughter, JPEG_HEADER, {
    memberId: fatherMemberId,
    type: 'lab_report',
    title: 'March report',
    date: '2026-03-02',
    rows: [createHba1cRow('7.2')],
  });

  expect(await getTrend(father, father.memberId)).toHaveLength(1);
});
