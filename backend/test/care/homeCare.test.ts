import {rescheduleBooking} from '@kushalam/dev-server/actions/bookings';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  bookHomeCare,
  checkIn,
  checkOut,
  createCareAssistant,
  createConfirmedHomeCare,
  recordVitals,
} from '@kushalam/dev-server/actions/homeCare';
import {getRecord} from '@kushalam/dev-server/actions/reports';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {homeCareRoutes} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {toIndiaDate} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {createScenario, getOutcome, listNotices} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';
import {readRecordText} from './scenario';

const server = await setUpServer();

/** A confirmed vitals check for the father, at the start of its window. */
async function createVisit() {
  const scenario = await createScenario(server);
  const assistant = await createCareAssistant(server, {
    pinPrefixes: [scenario.pinCode],
  });
  const {id} = await createConfirmedHomeCare(scenario.daughter, assistant, {
    memberId: scenario.fatherMemberId,
    startsAt: scenario.getTime(1, '07:00'),
  });
  await scenario.advanceTo(1, '07:00');
  return {...scenario, assistant, id};
}

async function createStartedVisit() {
  const visit = await createVisit();
  await checkIn(visit.assistant, visit.id);
  return visit;
}

test("an assistant's visit ends in a vitals record with the readings and the note", async () => {
  const {id, assistant, daughter} = await createStartedVisit();
  await recordVitals(assistant, id, {bpSys: 138, bpDia: 86, tempC: 36.8});
  const {status, recordId, visitNote} = await checkOut(
    assistant,
    id,
    'Walked to the gate',
  );
  expect(status).toBe('completed');
  expect(visitNote).toBe('Walked to the gate');
  expect((await getRecord(daughter, recordId!)).type).toBe('vitals');
  expect(await readRecordText(daughter, recordId)).toMatch(
    /138\/86 mmHg.*36.8 °C.*Walked to the gate/,
  );
});

test("a visit's vitals carry the reader's member id", async () => {
  const {id, assistant, fatherMemberId, readBooking} =
    await createStartedVisit();
  await recordVitals(assistant, id, {pulse: 70});
  expect((await readBooking(id)).vitals).toMatchObject([
    {memberId: fatherMemberId},
  ]);
});

test('an assistant may check out without measuring anything', async () => {
  const {id, assistant, daughter} = await createStartedVisit();
  const {recordId} = await checkOut(assistant, id);
  expect(await readRecordText(daughter, recordId)).toContain(
    'No vitals were measured',
  );
});

test('a daughter sees the latest blood pressure until consent is revoked', async () => {
  const {id, assistant, daughter, father, fatherMemberId} =
    await createStartedVisit();
  await recordVitals(assistant, id, {bpSys: 150, bpDia: 95});
  await recordVitals(assistant, id, {bpSys: 140, bpDia: 90});
  await recordVitals(assistant, id, {pulse: 70});
  const readLatest = () =>
    daughter.call(homeCareRoutes.getLatestBloodPressure, {
      params: {id: fatherMemberId},
    });
  expect((await readLatest()).vitals).toMatchObject({bpSys: 140, bpDia: 90});
  await revokeConsent(father, fatherMemberId);
  expect(await getOutcome(readLatest())).toBe('consent_required');
});

test('an assistant must confirm an alarming reading', async () => {
  const {id, assistant, readBooking} = await createStartedVisit();
  expect(
    await getOutcome(
      assistant.call(jobRoutes.recordVitals, {params: {id}, body: {spo2: 85}}),
    ),
  ).toBe('vitals_need_confirmation');
  expect((await readBooking(id)).vitals).toEqual([]);
});

test('a family is alerted once to an alarming reading, before the check-out', async () => {
  const {id, assistant, daughter} = await createStartedVisit();
  await recordVitals(assistant, id, {spo2: 85, pulse: 80});
  await recordVitals(assistant, id, {spo2: 85});
  expect(
    (await daughter.call(criticalResultRoutes.listCriticalResults)).items,
  ).toMatchObject([{values: [{test: 'Oxygen', value: '85', flag: 'low'}]}]);
  expect(await listNotices(daughter, 'critical_result')).toHaveLength(1);
});

test("a mother is alerted to her toddler's oxygen, and not to a toddler's usual pulse or pressure", async () => {
  const {assistant, daughter} = await createVisit();
  const child = await daughter.call(familyRoutes.addMember, {
    body: {name: 'Ishaan', dob: '2025-06-01', relation: 'son'},
  });
  const {id} = await createConfirmedHomeCare(daughter, assistant, {
    memberId: child.id,
  });
  await checkIn(assistant, id);
  await recordVitals(assistant, id, {
    bpSys: 88,
    bpDia: 50,
    pulse: 135,
    spo2: 85,
  });
  expect(
    (await daughter.call(criticalResultRoutes.listCriticalResults)).items,
  ).toMatchObject([{values: [{test: 'Oxygen'}]}]);
});

test('an assistant who enters 98.6 is told that it is Fahrenheit', async () => {
  const {id, assistant} = await createStartedVisit();
  await expect(
    recordVitals(assistant, id, {tempC: 98.6}),
  ).rejects.toMatchObject({
    problem: {errors: [{field: 'tempC', code: 'temperature_in_fahrenheit'}]},
  });
});

test('an assistant cannot record vitals or check out before checking in', async () => {
  const {id, assistant} = await createVisit();
  expect(await getOutcome(recordVitals(assistant, id))).toBe(
    'step_not_allowed',
  );
  expect(await getOutcome(checkOut(assistant, id))).toBe('step_not_allowed');
});

test("an assistant cannot end somebody else's visit", async () => {
  const {id, pinCode} = await createStartedVisit();
  const other = await createCareAssistant(server, {pinPrefixes: [pinCode]});
  expect(await getOutcome(checkOut(other, id))).toBe('not_found');
});

test('a family that was not home gets one free new window', async () => {
  const {id, assistant, daughter} = await createVisit();
  await assistant.call(jobRoutes.reportNobodyHome, {params: {id}});
  expect(await rescheduleBooking(daughter, id)).toMatchObject({
    status: 'paid',
    amountPaise: 29900,
  });
});

test('a family can take a refund if the assistant never checks out', async () => {
  const {id, advanceTo, readBooking} = await createStartedVisit();
  await advanceTo(1, '10:00');
  expect(await readBooking(id)).toMatchObject({
    actions: ['refund'],
    refundQuote: {refundPaise: 29900},
  });
});

test('a visit that is refunded for lack of a check-out files its vitals under the day of the visit', async () => {
  const {id, assistant, daughter, advanceTo, readBooking, getTime} =
    await createStartedVisit();
  await recordVitals(assistant, id, {bpSys: 138, bpDia: 86});
  await advanceTo(1, '10:00');
  await advanceTo(4, '10:00');
  const {status, recordId} = await readBooking(id);
  expect(status).toBe('refunded');
  expect(await getRecord(daughter, recordId!)).toMatchObject({
    type: 'vitals',
    date: toIndiaDate(getTime(1, '07:00')),
  });
});

test('a visit that the assistant gives up files its vitals, unsigned', async () => {
  const {id, assistant, daughter, readBooking} = await createStartedVisit();
  await recordVitals(assistant, id, {bpSys: 138, bpDia: 86});
  await assistant.call(jobRoutes.dropJob, {
    params: {id},
    body: {reason: 'Unwell'},
  });
  await server.runDueWork();
  const {recordId} = await readBooking(id);
  expect(await readRecordText(daughter, recordId)).toMatch(
    /138\/86 mmHg.*ended without a note.*Recorded by/,
  );
});

async function createDroppedAlarmingVisit() {
  const visit = await createStartedVisit();
  await recordVitals(visit.assistant, visit.id, {spo2: 85});
  await visit.assistant.call(jobRoutes.dropJob, {
    params: {id: visit.id},
    body: {reason: 'Unwell'},
  });
  return visit;
}

test('an assistant who gave up the visit loses its alert once the family has seen it', async () => {
  const {id, assistant, daughter} = await createDroppedAlarmingVisit();
  const {items} = await daughter.call(criticalResultRoutes.listCriticalResults);
  await daughter.call(criticalResultRoutes.acknowledgeCriticalResult, {
    params: {id: items[0].id},
  });
  expect(
    await assistant.call(criticalResultRoutes.listLabCriticalResults, {
      query: {bookingId: id},
    }),
  ).toEqual({items: []});
});

test('an assistant who gave up the visit is asked to phone from the worklist', async () => {
  const {assistant} = await createDroppedAlarmingVisit();
  await server.advanceClock(15);
  const {items} = await assistant.call(noticeRoutes.listNotices, {query: {}});
  expect(items[0]).toMatchObject({
    kind: 'critical_result_call',
    target: {type: 'worklist'},
  });
});

test('a visit that is given up before any reading files nothing', async () => {
  const {id, assistant, readBooking} = await createStartedVisit();
  await assistant.call(jobRoutes.dropJob, {
    params: {id},
    body: {reason: 'Unwell'},
  });
  await server.runDueWork();
  expect(await readBooking(id)).toMatchObject({
    status: 'refunded',
    recordId: null,
  });
});

test('a family cannot book where only labs serve', async () => {
  const {daughter, getTime} = await createScenario(server);
  expect(
    await getOutcome(
      bookHomeCare(daughter, {
        memberId: daughter.memberId,
        startsAt: getTime(1, '07:00'),
      }),
    ),
  ).toBe('area_not_covered');
});
