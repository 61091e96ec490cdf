import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {addConsentedMember} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {
  correctReport,
  getRecord,
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {criticalResultRoutes as routes} from '@kushalam/domain/contract/criticalResults';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {describe, expect, test} from 'vitest';
import {withdrawAlert as withdrawStoredAlert} from '../../src/health/results/critical/bookingAlerts';
import {listUnattendedCriticalResults} from '../../src/health/results/critical/listUnattendedCriticalResults';
import {criticalRepeatSweep} from '../../src/health/results/critical/repeatSweep';
import {createRow, GLUCOSE, HBA1C, POTASSIUM} from '../records/fixtures';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {
  createCollectedVisit,
  listNotices,
  listSms,
  publishRows,
} from './fixtures';

const server = await setUpServer();
const POTASSIUM_ROW = createRow('Potassium', '6.9', 'mmol/L', '3.5 - 5.1');

function markCritical(lab, bookingId) {
  return lab.call(routes.markCriticalResult, {
    params: {id: bookingId},
    body: POTASSIUM_ROW,
  });
}

async function createMarkedVisit() {
  const visit = await createCollectedVisit(server);
  const {id} = await markCritical(visit.lab, visit.bookingId);
  return {...visit, id};
}

async function createReportedVisit(valuesByLoinc = {[POTASSIUM]: '6.9'}) {
  const visit = await createCollectedVisit(server);
  return {
    ...visit,
    ...(await publishReport(visit.lab, visit.bookingId, {valuesByLoinc})),
  };
}

async function createVisitWithoutConsent() {
  const {daughter, lab} = await createCollectedVisit(server);
  const grandmother = await daughter.call(familyRoutes.addMember, {
    body: {name: 'Seetamma', dob: '1935-01-01', relation: 'grandmother'},
  });
  const recordConsent = agreed =>
    daughter.call(familyRoutes.recordInPersonConsent, {
      params: {id: grandmother.id},
      body: {agreed},
    });
  await recordConsent(true);
  const booking = await createCollectedBooking(daughter, lab, {
    memberId: grandmother.id,
  });
  await recordConsent(false);
  return {daughter, lab, bookingId: booking.id, recordConsent};
}

async function getListedRecord(person, recordId) {
  const {items} = await person.call(recordRoutes.listRecords, {query: {}});
  return items.find(record => record.id === recordId);
}

async function listCards(person) {
  return (await person.call(routes.listCriticalResults)).items;
}

async function listLabAlerts(lab, query = {}) {
  return (await lab.call(routes.listLabCriticalResults, {query})).items;
}

function acknowledgeAlert(person, id) {
  return person.call(routes.acknowledgeCriticalResult, {params: {id}});
}

function recordCall(lab, id, outcome) {
  return lab.call(routes.recordCriticalCall, {
    params: {id},
    body: {callerName: 'Meena', calleeName: 'Asha', outcome},
  });
}

function withdrawAlert(lab, id) {
  return lab.call(routes.withdrawCriticalResult, {
    params: {id},
    body: {reason: 'Wrong booking'},
  });
}

async function isListedForOperations(id) {
  const alerts = await server.database.runTransaction(
    listUnattendedCriticalResults,
  );
  return alerts.some(alert => alert.id === id);
}

describe('marking', () => {
  test('a daughter gets a card with the value and the number of the lab before any report exists', async () => {
    const {daughter, fatherMemberId, lab, id} = await createMarkedVisit();

    expect(await listCards(daughter)).toMatchObject([
      {
        id,
        memberId: fatherMemberId,
        recordId: null,
        providerPhone: lab.phone,
        values: [{...POTASSIUM_ROW, analyteCode: POTASSIUM, flag: 'high'}],
      },
    ]);
    expect(await listNotices(daughter, 'critical_result')).toMatchObject([
      {target: {type: 'critical_result', id}},
    ]);
  });

  test('the patient and his manager get an SMS with numbers to call, and no test or value', async () => {
    const {daughter, father, lab} = await createMarkedVisit();

    for (const person of [daughter, father]) {
      const [sms] = await listSms(server, person, 'critical_result');
      expect(sms.variables).toEqual({
        patientName: 'Ramarao',
        providerName: lab.name,
        providerPhone: lab.phone,
      });
      expect(sms.text).toContain('call 112');
    }
  });

  test('a father is alerted once when the lab marks a value twice and then reports it', async () => {
    const {father, lab, bookingId, id} = await createMarkedVisit();
    await markCritical(lab, bookingId);

    const {recordId} = await publishRows(lab, bookingId, [
      createRow('Serum Potassium', '6.90', 'mEq/L'),
    ]);

    expect(await listCards(father)).toMatchObject([{id, recordId}]);
    expect(await listSms(server, father, 'critical_result')).toHaveLength(1);
    expect((await getRecord(father, recordId)).results).toMatchObject([
      {isCritical: true},
    ]);
  });

  test("a father gets one card for all of a report's critical values", async () => {
    const {father} = await createReportedVisit({
      [POTASSIUM]: '6.9',
      [GLUCOSE]: '486',
    });

    expect(await listCards(father)).toMatchObject([
      {values: [{value: '486'}, {value: '6.9'}]},
    ]);
  });

  test("a father's report shows a value that the lab marks after publishing", async () => {
    const {father, lab, bookingId} = await createCollectedVisit(server);
    const {recordId} = await publishRows(lab, bookingId, [
      createRow('Sodium', '139', 'mmol/L'),
      POTASSIUM_ROW,
    ]);

    await markCritical(lab, bookingId);

    expect((await getRecord(father, recordId)).results).toMatchObject([
      {isCritical: false},
      {isCritical: true},
    ]);
  });
});

describe('the record list', () => {
  test('says that a report has a critical value', async () => {
    const {daughter, recordId} = await createReportedVisit();

    expect(await getListedRecord(daughter, recordId)).toMatchObject({
      hasCriticalResult: true,
    });
  });

  test('says so when the lab marks the value after publishing', async () => {
    const {daughter, lab, bookingId} = await createCollectedVisit(server);
    const {recordId} = await publishRows(lab, bookingId, [POTASSIUM_ROW]);

    await markCritical(lab, bookingId);

    expect(await getListedRecord(daughter, recordId)).toMatchObject({
      hasCriticalResult: true,
    });
  });

  test('stops saying so when the value is corrected to a safe one', async () => {
    const {daughter, lab, bookingId, recordId} = await createReportedVisit();

    await correctReport(lab, bookingId, {[POTASSIUM]: '4.9'});

    expect(await getListedRecord(daughter, recordId)).toMatchObject({
      hasCriticalResult: false,
    });
  });
});

describe('acknowledging', () => {
  test("a father's card stays after he reads the report", async () => {
    const {father, recordId} = await createReportedVisit();

    await getRecord(father, recordId);

    expect(await listCards(father)).toHaveLength(1);
  });

  test("a daughter's acknowledgement clears her card and stops the repeat", async () => {
    const {daughter, father, lab, id} = await createMarkedVisit();

    await acknowledgeAlert(daughter, id);
    await server.advanceClock(30);

    expect(await listCards(daughter)).toEqual([]);
    expect(await listLabAlerts(lab)).toEqual([]);
    expect(await listSms(server, father, 'critical_result_repeat')).toEqual([]);
    expect(await isListedForOperations(id)).toBe(false);
  });

  test('a daughter still has the card two days after her father acknowledges it', async () => {
    const {daughter, father, id} = await createMarkedVisit();

    await acknowledgeAlert(father, id);
    await server.advanceClock(2 * DAY_MINUTES);

    expect(await listCards(daughter)).toMatchObject([
      {id, acknowledgedByName: 'Ramarao', isAcknowledgedByUser: false},
    ]);
  });

  test('a daughter clears her card after her father has cleared his', async () => {
    const {daughter, father, id} = await createMarkedVisit();
    await acknowledgeAlert(father, id);

    expect(await acknowledgeAlert(daughter, id)).toMatchObject({
      isAcknowledgedByUser: true,
    });
    expect(await listCards(daughter)).toEqual([]);
  });

  test("an acknowledgement marks only that user's notice as read", async () => {
    const {daughter, father, id} = await createMarkedVisit();

    await acknowledgeAlert(father, id);

    expect(await listNotices(father, 'critical_result')).toMatchObject([
      {readAt: expect.any(String)},
    ]);
    expect(await listNotices(daughter, 'critical_result')).toMatchObject([
      {readAt: null},
    ]);
  });

  test('a manager who gains access days after an unacknowledged alert gets its card', async () => {
    const {daughter, lab, bookingId, recordConsent} =
      await createVisitWithoutConsent();
    await markCritical(lab, bookingId);
    await server.advanceClock(2 * DAY_MINUTES);

    await recordConsent(true);

    expect(await listCards(daughter)).toHaveLength(1);
  });

  test.each([
    [60, 1],
    [2 * DAY_MINUTES, 0],
  ])(
    'a manager who gains access %i minutes after an acknowledged alert gets %i cards',
    async (delayMinutes, cardCount) => {
      const {father, id} = await createMarkedVisit();
      await acknowledgeAlert(father, id);
      await server.advanceClock(delayMinutes);
      const son = await signUp(server);

      await addConsentedMember(son, father);

      expect(await listCards(son)).toHaveLength(cardCount);
    },
  );

  test('the lab hears at once, and sees who acknowledged first', async () => {
    const {daughter, father, lab, bookingId, id} = await createMarkedVisit();
    const {waitForEvent} = await connectSocket(server, lab);

    await acknowledgeAlert(daughter, id);
    await acknowledgeAlert(father, id);

    expect(await waitForEvent('critical.changed')).toEqual({
      criticalResultId: id,
    });
    expect(await listLabAlerts(lab, {bookingId})).toMatchObject([
      {acknowledgedByName: 'Asha'},
    ]);
  });
});

describe('escalation', () => {
  test('a father who does not acknowledge is reminded at 15 minutes, once', async () => {
    const {father} = await createMarkedVisit();

    await server.advanceClock(14);
    expect(
      await listSms(server, father, 'critical_result_repeat'),
    ).toHaveLength(0);
    await server.advanceClock(1);
    expect(
      await listSms(server, father, 'critical_result_repeat'),
    ).toHaveLength(1);
    await server.advanceClock(60);
    expect(
      await listSms(server, father, 'critical_result_repeat'),
    ).toHaveLength(1);
  });

  test('the lab is asked at 15 minutes to phone, with the numbers to try', async () => {
    const {daughter, father, lab} = await createMarkedVisit();
    expect(await listLabAlerts(lab)).toMatchObject([{needsCall: false}]);

    await server.advanceClock(15);

    const [{needsCall, phones}] = await listLabAlerts(lab);
    expect(needsCall).toBe(true);
    expect(phones.toSorted()).toEqual([daughter.phone, father.phone]);
    expect(await listSms(server, lab, 'critical_result_call')).toHaveLength(1);
  });

  test("the lab is told which number is the patient's", async () => {
    const {father, lab} = await createMarkedVisit();

    expect(await listLabAlerts(lab)).toMatchObject([
      {patientPhone: father.phone},
    ]);
  });

  test('a lab whose call is not answered must still phone, and operations see it at 30 minutes', async () => {
    const {lab, id} = await createMarkedVisit();
    await server.advanceClock(29);

    expect(await recordCall(lab, id, 'no_answer')).toMatchObject({
      needsCall: true,
    });
    expect(await isListedForOperations(id)).toBe(false);
    await server.advanceClock(1);
    expect(await isListedForOperations(id)).toBe(true);
  });

  test("a lab that reaches the daughter has it recorded, and the family's card stays", async () => {
    const {father, lab, id} = await createMarkedVisit();
    await server.advanceClock(30);

    expect(await recordCall(lab, id, 'reached')).toMatchObject({
      needsCall: false,
      calls: [{callerName: 'Meena', calleeName: 'Asha', outcome: 'reached'}],
    });
    expect(await isListedForOperations(id)).toBe(false);
    expect(await listCards(father)).toHaveLength(1);
  });

  test('operations take the call at 15 minutes from a lab that is no longer verified', async () => {
    const {lab, id} = await createMarkedVisit();
    await server.database.query(
      "UPDATE providers SET verification = 'rejected' WHERE user_id = $1",
      [lab.userId],
    );

    await server.advanceClock(15);

    expect(await listSms(server, lab, 'critical_result_call')).toEqual([]);
    expect(await isListedForOperations(id)).toBe(true);
  });

  test('operations and the lab hear at once when there is nobody to tell', async () => {
    const {daughter, lab, bookingId} = await createVisitWithoutConsent();

    const alert = await markCritical(lab, bookingId);

    expect(alert).toMatchObject({needsCall: true, phones: [daughter.phone]});
    expect(await isListedForOperations(alert.id)).toBe(true);
  });
});

describe('taking back', () => {
  test("a father's card goes when the value is corrected to a safe one", async () => {
    const {father, lab, bookingId} = await createReportedVisit();

    await correctReport(lab, bookingId, {[POTASSIUM]: '4.9'});
    await server.advanceClock(15);

    expect(await listCards(father)).toEqual([]);
    expect(await listSms(server, father, 'critical_result_repeat')).toEqual([]);
  });

  test("a father's card keeps the critical value that a correction left alone", async () => {
    const {father, lab, bookingId} = await createReportedVisit({
      [POTASSIUM]: '6.9',
      [GLUCOSE]: '486',
    });

    await correctReport(lab, bookingId, {[GLUCOSE]: '86', [HBA1C]: '5.0'});

    expect(await listCards(father)).toMatchObject([{values: [{value: '6.9'}]}]);
    expect(await listSms(server, father, 'critical_result')).toHaveLength(1);
  });

  test('a father who acknowledged one value is alerted again when it is corrected to another critical one', async () => {
    const {father, lab, bookingId} = await createReportedVisit();
    await acknowledgeAlert(father, (await listCards(father))[0].id);

    await correctReport(lab, bookingId, {[POTASSIUM]: '2.1'});

    expect(await listCards(father)).toMatchObject([{values: [{value: '2.1'}]}]);
  });

  test("a father's card goes with the withdrawn report that raised it", async () => {
    const {father, lab, bookingId, recordId} = await createReportedVisit();

    await withdrawReport(lab, bookingId, recordId);

    expect(await listCards(father)).toEqual([]);
  });

  test("a father's card outlives a withdrawn report if the lab marked it separately", async () => {
    const {father, lab, bookingId, id} = await createMarkedVisit();
    const {recordId} = await publishReport(lab, bookingId);

    await withdrawReport(lab, bookingId, recordId);

    expect(await listCards(father)).toMatchObject([{id, recordId: null}]);
  });

  test('a father is told once when the lab withdraws a mistaken alert', async () => {
    const {father, lab, id} = await createMarkedVisit();

    await withdrawAlert(lab, id);
    await withdrawAlert(lab, id);

    await expect(
      father.call(routes.getCriticalResult, {params: {id}}),
    ).rejects.toMatchObject({code: 'critical_result_withdrawn'});
    expect(
      await listSms(server, father, 'critical_result_withdrawn'),
    ).toHaveLength(1);
  });

  test('a lab cannot withdraw an alert that its report still shows', async () => {
    const {lab} = await createReportedVisit();
    const [{id}] = await listLabAlerts(lab);

    await expect(withdrawAlert(lab, id)).rejects.toMatchObject({
      code: 'critical_result_in_report',
    });
  });
});

describe('a correction that races the 15-minute repeat', () => {
  async function waitUntilBlocking(transaction) {
    const {pid} = await transaction.queryOne('SELECT pg_backend_pid() AS pid');
    const listBlocked = () =>
      server.database.query(
        'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
        [pid],
      );
    await expect.poll(listBlocked, {timeout: 10_000}).not.toEqual([]);
  }

  test('clears the card and the call when it arrives during the repeat', async () => {
    const {father, lab, bookingId} = await createReportedVisit();
    const [{id}] = await listCards(father);

    const {correction} = await server.database.runTransaction(
      async transaction => {
        await transaction.query(
          'SELECT FROM critical_results WHERE id = $1 FOR UPDATE',
          [id],
        );
        const correction = correctReport(lab, bookingId, {[POTASSIUM]: '4.9'});
        await waitUntilBlocking(transaction);
        await criticalRepeatSweep.processRow(transaction, id);
        return {correction};
      },
    );
    await correction;

    expect(await listCards(father)).toEqual([]);
    expect(await listLabAlerts(lab)).toEqual([]);
  });

  test('prevents a repeat that falls due before it commits', async () => {
    const {father} = await createReportedVisit();
    const [{id}] = await listCards(father);

    await server.database.runTransaction(async transaction => {
      await withdrawStoredAlert(transaction, id, 'Haemolysed sample');
      await server.advanceClock(15);
    });

    expect(await listSms(server, father, 'critical_result_repeat')).toEqual([]);
  });
});
