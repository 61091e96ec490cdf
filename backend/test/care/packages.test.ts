import {
  bookLabTests,
  cancelBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  completeConsult,
  createDoctor,
  recordJoins,
} from '@kushalam/dev-server/actions/consults';
import {buyPackage, payWithCredit} from '@kushalam/dev-server/actions/packages';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {toIndiaDate} from '@kushalam/domain/time';
import {expect, onTestFinished, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {getOutcome, listNotices} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';
import {createConsultScenario, readRecordText} from './scenario';

/** The default package: 4 general consults in 180 days. */
const PACKAGE_PAISE = 129900;

const server = await setUpServer();

async function listCredits(person) {
  return (await person.call(packageRoutes.listPackages)).credits;
}

async function listBalances(person) {
  return (await listCredits(person)).map(credit => credit.remaining);
}

async function createBuyerScenario() {
  const scenario = await createConsultScenario(server);
  await buyPackage(scenario.daughter);
  return scenario;
}

test('a family sees the saving against the lowest fee of a verified doctor', async () => {
  const {daughter} = await createConsultScenario(server);
  await createDoctor(server, {feePaise: 35000});
  await createDoctor(server, {feePaise: 100, verification: 'pending'});
  const {items} = await daughter.call(packageRoutes.listPackages);
  expect(items[0]).toMatchObject({
    id: 'family_doctor',
    singlePricePaise: 35000,
    savingPaise: 4 * 35000 - PACKAGE_PAISE,
  });
});

test('a buyer gets the credits and a numbered receipt', async () => {
  const {daughter, getTime} = await createBuyerScenario();
  await server.runDueWork();
  const [credit] = await listCredits(daughter);
  expect(credit).toMatchObject({
    remaining: 4,
    expiresAt: toIndiaDate(getTime(180, '10:00')),
  });
  expect(await readRecordText(daughter, credit.receiptRecordId)).toMatch(
    /KU\/.*Family doctor.*1,299/,
  );
});

test('a family is offered neither a retired test nor its package', async () => {
  const {daughter, createUnpaid} = await createConsultScenario(server);
  async function setActive(isActive) {
    await server.database.query(
      "UPDATE lab_tests SET is_active = $1 WHERE id = 'diabetes_panel'",
      [isActive],
    );
  }
  onTestFinished(() => setActive(true));
  await setActive(false);
  expect(await getOutcome(createUnpaid())).toBe('test_unavailable');
  const {items} = await daughter.call(packageRoutes.listPackages);
  expect(items.map(item => item.id)).not.toContain('diabetes_year');
});

test('a buyer whose payment fails gets no credits', async () => {
  const {daughter} = await createConsultScenario(server);
  server.gateway.nextOutcome = 'fail';
  expect((await buyPackage(daughter)).state).toBe('failed');
  expect(await listCredits(daughter)).toEqual([]);
});

test('a buyer cannot pay twice while pending, and gets the credits with the app closed', async () => {
  const {daughter, advanceTo} = await createConsultScenario(server);
  server.gateway.nextOutcome = 'pending';
  const {id} = await buyPackage(daughter);
  expect(
    (await daughter.call(packageRoutes.listPackages)).pendingPayment?.id,
  ).toBe(id);
  expect(await getOutcome(buyPackage(daughter))).toBe('purchase_in_progress');
  server.gateway.settlePendingCharges('succeed');
  await advanceTo(0, '10:12');
  expect(await listBalances(daughter)).toEqual([4]);
});

test('only the buyer reads the payment for a package', async () => {
  const {daughter, father} = await createConsultScenario(server);
  const params = {id: (await buyPackage(daughter)).id};
  const outcomes = [daughter, father].map(person =>
    getOutcome(person.call(paymentRoutes.getPayment, {params})),
  );
  expect(await Promise.all(outcomes)).toEqual(['ok', 'not_found']);
});

test('a buyer whose money arrives after the timeout is refunded', async () => {
  const {daughter, advanceTo} = await createConsultScenario(server);
  server.gateway.nextOutcome = 'pending';
  const {gatewayRef} = await buyPackage(daughter);
  await advanceTo(0, '10:15');
  server.gateway.settlePendingCharges('succeed');
  await advanceTo(0, '10:20');
  expect([...server.gateway.refunds.values()].at(-1)).toMatchObject({
    gatewayRef,
    amountPaise: PACKAGE_PAISE,
  });
  expect(await listCredits(daughter)).toEqual([]);
  expect(await listNotices(daughter, 'package_refund_completed')).toHaveLength(
    1,
  );
});

test("a package's refund SMS names the buyer, with variables for a carrier's template", async () => {
  const {daughter, advanceTo} = await createConsultScenario(server);
  server.gateway.nextOutcome = 'pending';
  await buyPackage(daughter);
  await advanceTo(0, '10:15');
  server.gateway.settlePendingCharges('succeed');
  await advanceTo(0, '10:20');
  expect(server.smsSender.listSms(daughter.phone).at(-1)).toMatchObject({
    template: 'package_refund_completed',
    variables: {
      amount: '₹1,299',
      buyerName: expect.stringContaining('Asha'),
      refundRef: [...server.gateway.refunds.values()].at(-1)?.refundRef,
    },
  });
});

test('a buyer is not charged a price that was not shown', async () => {
  const {daughter} = await createConsultScenario(server);
  const request = daughter.call(packageRoutes.buyPackage, {
    params: {id: 'family_doctor'},
    body: {method: 'upi', expectedPricePaise: 99900},
  });
  expect(await getOutcome(request)).toBe('package_changed');
});

test("a daughter's credit confirms her father's consult without a charge", async () => {
  const {daughter, createHeld} = await createBuyerScenario();
  expect(await payWithCredit(daughter, await createHeld())).toMatchObject({
    status: 'confirmed',
    payment: null,
    packageCreditId: expect.any(String),
  });
  expect(await listBalances(daughter)).toEqual([3]);
});

test('a family that cancels 6 hours before gets the credit back and no money', async () => {
  const {daughter, createHeld, listRefunds} = await createBuyerScenario();
  const {id} = await payWithCredit(daughter, await createHeld());
  expect((await cancelBooking(daughter, id)).status).toBe('refunded');
  expect(await listBalances(daughter)).toEqual([4]);
  expect(await listRefunds(id)).toEqual([]);
});

test('a buyer with the app closed hears of a restored credit by SMS', async () => {
  const {daughter, createHeld, advanceTo} = await createBuyerScenario();
  const {reference, patientName} = await payWithCredit(
    daughter,
    await createHeld(),
  );
  await advanceTo(0, '16:00');
  await advanceTo(0, '16:10');
  expect(server.smsSender.listSms(daughter.phone).at(-1)).toMatchObject({
    template: 'credit_restored',
    variables: {reference, patientName},
  });
});

test('a family that cancels 2 hours before is warned, then loses the credit', async () => {
  const {daughter, createHeld, advanceTo} = await createBuyerScenario();
  const {id} = await payWithCredit(daughter, await createHeld());
  await advanceTo(0, '14:00');
  const body = {expectedRefundPaise: 0, expectedCredit: 'restored'} as const;
  await expect(
    daughter.call(bookingRoutes.cancelBooking, {params: {id}, body}),
  ).rejects.toMatchObject({
    code: 'refund_changed',
    problem: {details: {credit: 'lost'}},
  });
  expect((await cancelBooking(daughter, id)).status).toBe('cancelled');
  expect(await listBalances(daughter)).toEqual([3]);
});

/** Spends a credit on the package's last day. The doctor's absence restores it on day 182. */
async function createRestoredCreditScenario() {
  const scenario = await createBuyerScenario();
  const {daughter, createHeld, advanceTo, getTime} = scenario;
  await advanceTo(180, '10:00');
  await payWithCredit(
    daughter,
    await createHeld({startsAt: getTime(182, '16:00')}),
  );
  await advanceTo(182, '16:10');
  return scenario;
}

test('a family gets 7 more days for a restored credit, and not for the unused ones', async () => {
  const {daughter, getTime} = await createRestoredCreditScenario();
  expect(await listCredits(daughter)).toMatchObject([
    {remaining: 1, expiresAt: toIndiaDate(getTime(189, '10:00'))},
    {remaining: 3, expiresAt: toIndiaDate(getTime(180, '10:00'))},
  ]);
});

test('a restored credit pays for one booking after its package has expired', async () => {
  const {daughter, createHeld, getTime} = await createRestoredCreditScenario();
  async function getCreditOutcome(time) {
    const id = await createHeld({startsAt: getTime(183, time)});
    return getOutcome(payWithCredit(daughter, id));
  }
  expect(await getCreditOutcome('15:00')).toBe('ok');
  expect(await getCreditOutcome('16:00')).toBe('credit_spent');
});

test('a family spends the credit that expires first', async () => {
  const {daughter, createHeld, advanceTo, getTime} =
    await createBuyerScenario();
  const [olderCredit] = await listCredits(daughter);
  await advanceTo(1, '10:00');
  await buyPackage(daughter);
  const booking = await payWithCredit(
    daughter,
    await createHeld({startsAt: getTime(1, '16:00')}),
  );
  expect(booking.packageCreditId).toBe(olderCredit.id);
});

test('a family is told that its package has expired', async () => {
  const {daughter, createHeld, advanceTo, getTime, readBooking} =
    await createBuyerScenario();
  await advanceTo(181, '00:00');
  const id = await createHeld({startsAt: getTime(181, '16:00')});
  expect(await getOutcome(payWithCredit(daughter, id))).toBe('credit_expired');
  expect((await readBooking(id)).actions).toContain('pay');
});

test('a lab credit covers only a booking of exactly the test that it names', async () => {
  const {daughter} = await createConsultScenario(server);
  await buyPackage(daughter, 'diabetes_year');
  async function getCreditOutcome(testIds) {
    const {id} = await bookLabTests(daughter, {
      memberId: daughter.memberId,
      testIds,
    });
    return getOutcome(payWithCredit(daughter, id));
  }
  expect(await getCreditOutcome(['full_body_panel'])).toBe(
    'credit_not_applicable',
  );
  expect(await getCreditOutcome(['diabetes_panel', 'vitamin_d'])).toBe(
    'credit_not_applicable',
  );
  expect(await getCreditOutcome(['diabetes_panel'])).toBe('ok');
});

test("a father cannot spend his daughter's credits", async () => {
  const {father, createHeld} = await createBuyerScenario();
  expect(await getOutcome(payWithCredit(father, await createHeld()))).toBe(
    'credit_not_applicable',
  );
});

test('simultaneous bookings cannot spend the last credit twice', async () => {
  const {daughter, createUnpaid} = await createConsultScenario(server);
  await buyPackage(daughter, 'diabetes_year');
  const ids = await Promise.all(Array.from({length: 12}, () => createUnpaid()));
  const outcomes = await Promise.all(
    ids.map(id => getOutcome(payWithCredit(daughter, id))),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(8).fill('credit_spent'),
    ...Array(4).fill('ok'),
  ]);
  expect(await listBalances(daughter)).toEqual([0]);
});

test('operations restore the credit of a completed consult once', async () => {
  const {daughter, doctor, createHeld, advanceTo} = await createBuyerScenario();
  const {id} = await payWithCredit(daughter, await createHeld());
  await advanceTo(0, '16:00');
  await recordJoins(server, id, [daughter, doctor]);
  await completeConsult(doctor, id);
  const refund = () =>
    getOutcome(
      runOpsCommand(server, 'booking', 'refund', id, '--reason', 'Complaint'),
    );
  expect([await refund(), await refund()]).toEqual([
    'ok',
    'refund_exceeds_payment',
  ]);
  expect(await listBalances(daughter)).toEqual([4]);
});
