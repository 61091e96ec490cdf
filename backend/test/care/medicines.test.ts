import {cancelBooking, payBooking} from '@kushalam/dev-server/actions/bookings';
import {completeConsult} from '@kushalam/dev-server/actions/consults';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  acceptQuote,
  createBillPdf,
  createPharmacy,
  deliverOrder,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import {getRecord, uploadFile} from '@kushalam/dev-server/actions/reports';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {chatRoutes} from '@kushalam/domain/contract/chat';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {createScenario, getOutcome, listNotices} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';
import {addPhoto, createConsultScenario, getDownloadStatus} from './scenario';

/** Two lines at ₹120 and ₹30 for delivery. */
const QUOTE_PAISE = 27000;

const server = await setUpServer();

async function createOrderScenario() {
  const scenario = await createConsultScenario(server);
  const {daughter, fatherMemberId: memberId} = scenario;
  const pinPrefixes = [scenario.pinCode];
  const pharmacy = await createPharmacy(server, {pinPrefixes});
  const competitor = await createPharmacy(server, {
    name: 'Amaravati Pharmacy',
    pinPrefixes,
  });

  async function createOrder(order = {}) {
    return (await orderMedicines(daughter, {memberId, ...order})).id;
  }

  async function createAccepted(order = {}, terms = {}) {
    const id = await createOrder(order);
    await acceptQuote(daughter, (await sendQuote(pharmacy, id, terms)).id);
    return id;
  }

  async function createPaid(order = {}) {
    const id = await createAccepted(order);
    await payBooking(daughter, id);
    return id;
  }

  const addPrescription = () => addPhoto(daughter, memberId, 'prescription');
  return {
    ...scenario,
    pharmacy,
    competitor,
    createOrder,
    createAccepted,
    createPaid,
    addPrescription,
  };
}

async function listRequests(pharmacy) {
  return (await pharmacy.call(pharmacyRoutes.listQuoteRequests)).items;
}

test('a family compares two quotes, pays for one and gets its bill in Records', async () => {
  const {daughter, pharmacy, competitor, createOrder, readBooking} =
    await createOrderScenario();
  const id = await createOrder();
  await sendQuote(competitor, id, {
    pricesPaise: [9000, null],
    deliveryFeePaise: 0,
  });
  const quote = await sendQuote(pharmacy, id);
  expect((await readBooking(id)).order?.quotes).toMatchObject([
    {totalPaise: QUOTE_PAISE, state: 'sent'},
    {totalPaise: 9000, state: 'sent'},
  ]);
  await acceptQuote(daughter, quote.id);
  expect((await payBooking(daughter, id)).amountPaise).toBe(QUOTE_PAISE);
  await packOrder(pharmacy, id);
  await dispatchOrder(pharmacy, id);
  const {status, recordId} = await deliverOrder(pharmacy, id);
  expect(status).toBe('completed');
  expect(await getRecord(daughter, recordId!)).toMatchObject({
    type: 'bill',
    providerName: pharmacy.name,
  });
});

test("a quoting pharmacy sees neither the person nor a competitor's quote", async () => {
  const {pharmacy, competitor, createOrder, pinCode} =
    await createOrderScenario();
  const id = await createOrder({
    lines: [{name: 'ORS', quantity: '4'}],
    notes: 'Ask for Ramarao',
  });
  await sendQuote(competitor, id);
  expect(await listRequests(pharmacy)).toEqual([
    {
      id,
      lines: [{name: 'ORS', quantity: '4'}],
      locality: 'Brodipet',
      city: 'Guntur',
      pinCode,
      closesAt: expect.any(String),
      prescriptionFile: null,
      ownQuote: null,
    },
  ]);
});

test("the chosen pharmacy never learns a competitor's quote", async () => {
  const {daughter, pharmacy, competitor, createAccepted} =
    await createOrderScenario();
  const id = await createAccepted();
  await sendQuote(competitor, id);
  await payBooking(daughter, id);
  expect(
    JSON.stringify(await pharmacy.call(jobRoutes.getJob, {params: {id}})),
  ).not.toContain(competitor.name);
});

test("pharmacies get the lines of a doctor's prescription and not its PDF", async () => {
  const {doctor, pharmacy, createStarted, createOrder} =
    await createOrderScenario();
  const {recordId} = await completeConsult(doctor, await createStarted());
  await createOrder({
    lines: [],
    prescriptionRecordId: recordId,
    showPrescription: true,
  });
  expect(await listRequests(pharmacy)).toMatchObject([
    {
      lines: [
        {
          name: 'Metformin 500 mg',
          quantity: '1 tablet twice a day, 30-day course',
        },
      ],
      prescriptionFile: null,
    },
  ]);
});

test('a quoting pharmacy cannot open an uploaded prescription that the family did not show', async () => {
  const {pharmacy, createAccepted, addPrescription} =
    await createOrderScenario();
  const record = await addPrescription();
  await createAccepted({prescriptionRecordId: record.id});
  expect(await getDownloadStatus(pharmacy, record)).toBe(404);
});

test("paying ends the other pharmacy's access to the order and its prescription", async () => {
  const {daughter, pharmacy, competitor, createAccepted, addPrescription} =
    await createOrderScenario();
  const record = await addPrescription();
  const id = await createAccepted({
    prescriptionRecordId: record.id,
    showPrescription: true,
  });
  expect(await getDownloadStatus(competitor, record)).toBe(200);
  await payBooking(daughter, id);
  expect(await getDownloadStatus(competitor, record)).toBe(404);
  expect(await getOutcome(sendQuote(competitor, id))).toBe('order_closed');
  expect(await getDownloadStatus(pharmacy, record)).toBe(200);
});

test('a father who revokes consent hides the prescription that his daughter showed', async () => {
  const {father, fatherMemberId, pharmacy, createOrder, addPrescription} =
    await createOrderScenario();
  const record = await addPrescription();
  await createOrder({prescriptionRecordId: record.id, showPrescription: true});
  await revokeConsent(father, fatherMemberId);
  expect(await getDownloadStatus(pharmacy, record)).toBe(404);
});

test('a family that replaces a shown prescription hides both from quoting pharmacies', async () => {
  const {daughter, pharmacy, createOrder, addPrescription} =
    await createOrderScenario();
  const shown = await addPrescription();
  const replacement = await addPrescription();
  const id = await createOrder({
    prescriptionRecordId: shown.id,
    showPrescription: true,
  });
  await daughter.call(bookingRoutes.attachPrescription, {
    params: {id},
    body: {recordId: replacement.id},
  });
  expect(await getDownloadStatus(pharmacy, shown)).toBe(404);
  expect(await getDownloadStatus(pharmacy, replacement)).toBe(404);
});

test('a pharmacy sees a dispatched order apart from those to deliver', async () => {
  const {pharmacy, createPaid} = await createOrderScenario();
  const {id} = await packOrder(pharmacy, await createPaid());
  await dispatchOrder(pharmacy, id);
  expect(await pharmacy.call(jobRoutes.getWorklist)).toMatchObject({
    visitsToday: [],
    reportsDue: [{id}],
  });
});

test("a pharmacy cannot file one patient's bill for another", async () => {
  const {daughter, pharmacy, createPaid} = await createOrderScenario();
  const ids = [
    await createPaid(),
    await createPaid({memberId: daughter.memberId}),
  ];
  const bill = await createBillPdf(pharmacy, ids[0]);
  const outcomes = [];
  for (const id of ids) {
    await packOrder(pharmacy, id);
    await dispatchOrder(pharmacy, id);
    const {fileUrl} = await uploadFile(pharmacy, bill, 'bill.pdf');
    outcomes.push(
      await getOutcome(
        pharmacy.call(jobRoutes.deliverOrder, {params: {id}, body: {fileUrl}}),
      ),
    );
  }
  expect(outcomes).toEqual(['ok', 'bill_file_duplicate']);
});

test('a family must type the medicines or show the uploaded prescription', async () => {
  const {createOrder, addPrescription} = await createOrderScenario();
  const {id} = await addPrescription();
  expect(
    await getOutcome(createOrder({lines: [], prescriptionRecordId: id})),
  ).toBe('order_empty');
});

test('a family pays for a prescription-only item only after attaching a prescription', async () => {
  const {daughter, fatherMemberId, createAccepted, addPrescription} =
    await createOrderScenario();
  const id = await createAccepted({}, {needsPrescription: true});
  const attach = record =>
    getOutcome(
      daughter.call(bookingRoutes.attachPrescription, {
        params: {id},
        body: {recordId: record.id},
      }),
    );
  expect(await attach(await addPhoto(daughter, fatherMemberId, 'bill'))).toBe(
    'attachment_unavailable',
  );
  expect(await getOutcome(payBooking(daughter, id))).toBe(
    'prescription_required',
  );
  await attach(await addPrescription());
  expect((await payBooking(daughter, id)).state).toBe('success');
});

test("a family can delete a paid order's prescription only once the order has ended", async () => {
  const {daughter, createPaid, addPrescription} = await createOrderScenario();
  const params = {id: (await addPrescription()).id};
  const id = await createPaid({prescriptionRecordId: params.id});
  const deleteRecord = () =>
    getOutcome(daughter.call(recordRoutes.deleteRecord, {params}));
  expect(await deleteRecord()).toBe('record_in_use');
  await cancelBooking(daughter, id);
  expect(await deleteRecord()).toBe('ok');
});

test('a family cannot pay before choosing a quote', async () => {
  const {daughter, createOrder} = await createOrderScenario();
  expect(await getOutcome(payBooking(daughter, await createOrder()))).toBe(
    'step_not_allowed',
  );
});

test('a daughter is not charged a price that her father changed meanwhile', async () => {
  const {daughter, father, competitor, createAccepted} =
    await createOrderScenario();
  const id = await createAccepted();
  await acceptQuote(
    father,
    (await sendQuote(competitor, id, {deliveryFeePaise: 9000})).id,
  );
  const body = {method: 'upi', expectedPricePaise: QUOTE_PAISE} as const;
  expect(
    await getOutcome(
      daughter.call(paymentRoutes.payBooking, {params: {id}, body}),
    ),
  ).toBe('price_changed');
});

test('a family is told when no pharmacy quotes in 24 hours', async () => {
  const {daughter, createOrder, advanceTo, readBooking} =
    await createOrderScenario();
  const id = await createOrder();
  await advanceTo(1, '10:00');
  expect((await readBooking(id)).status).toBe('cancelled');
  expect(await listNotices(daughter, 'booking_unquoted')).toHaveLength(1);
});

test('a family cannot choose an expired quote, and the order lapses with the last one', async () => {
  const {daughter, pharmacy, competitor, createOrder, advanceTo, readBooking} =
    await createOrderScenario();
  const id = await createOrder();
  const firstQuote = await sendQuote(pharmacy, id);
  await advanceTo(0, '15:00');
  await sendQuote(competitor, id);
  await advanceTo(1, '10:00');
  expect(await getOutcome(acceptQuote(daughter, firstQuote.id))).toBe(
    'quote_expired',
  );
  expect((await readBooking(id)).status).toBe('created');
  await advanceTo(1, '15:00');
  expect((await readBooking(id)).status).toBe('cancelled');
});

test('a family whose chosen quote expired must choose another', async () => {
  const {daughter, competitor, createAccepted, advanceTo, readBooking} =
    await createOrderScenario();
  const id = await createAccepted();
  await advanceTo(0, '15:00');
  await sendQuote(competitor, id);
  await advanceTo(1, '10:00');
  expect(await getOutcome(payBooking(daughter, id))).toBe('quote_expired');
  expect((await readBooking(id)).actions).toEqual(['choose_quote', 'cancel']);
});

test('a pharmacy must answer every line', async () => {
  const {pharmacy, createOrder} = await createOrderScenario();
  const items = [
    {
      name: 'Metformin',
      quantity: '60',
      pricePaise: 100,
      needsPrescription: false,
    },
  ];
  const body = {bookingId: await createOrder(), items, deliveryFeePaise: 0};
  expect(
    await getOutcome(pharmacy.call(pharmacyRoutes.sendQuote, {body})),
  ).toBe('quote_incomplete');
});

test('a pharmacy quotes once', async () => {
  const {pharmacy, createAccepted} = await createOrderScenario();
  expect(await getOutcome(sendQuote(pharmacy, await createAccepted()))).toBe(
    'step_already_taken',
  );
});

test('a pharmacy in another area cannot quote', async () => {
  const {createOrder} = await createOrderScenario();
  const outsider = await createPharmacy(server, {pinPrefixes: ['11']});
  expect(await getOutcome(sendQuote(outsider, await createOrder()))).toBe(
    'order_closed',
  );
});

test('a family cannot order where no pharmacy delivers', async () => {
  const {daughter} = await createScenario(server);
  expect(
    await getOutcome(orderMedicines(daughter, {memberId: daughter.memberId})),
  ).toBe('area_not_covered');
});

test('a family that cancels a packed order is refunded in full', async () => {
  const {daughter, pharmacy, createPaid, advanceTo, listRefunds} =
    await createOrderScenario();
  const id = await createPaid();
  await packOrder(pharmacy, id);
  await advanceTo(0, '18:00');
  await cancelBooking(daughter, id);
  expect(await listRefunds(id)).toEqual([QUOTE_PAISE]);
});

test("a pharmacy that cancels loses the patient's details and the chat", async () => {
  const {pharmacy, createPaid} = await createOrderScenario();
  const id = await createPaid();
  const params = {id};
  await pharmacy.call(jobRoutes.dropJob, {
    params,
    body: {reason: 'Out of stock'},
  });
  expect([
    await getOutcome(pharmacy.call(jobRoutes.getJob, {params})),
    await getOutcome(pharmacy.call(chatRoutes.getThread, {params})),
  ]).toEqual(['not_found', 'not_found']);
});

test('a family gets a refund after dispatch only once the delivery is overdue', async () => {
  const {pharmacy, createPaid, advanceTo, readBooking} =
    await createOrderScenario();
  const id = await createPaid();
  await packOrder(pharmacy, id);
  await dispatchOrder(pharmacy, id);
  expect((await readBooking(id)).refundQuote).toBeNull();
  await advanceTo(1, '10:00');
  expect((await readBooking(id)).refundQuote?.refundPaise).toBe(QUOTE_PAISE);
});

test('a family is refunded if the pharmacy loses verification during the payment', async () => {
  const {pharmacy, createPaid, advanceTo, listRefunds} =
    await createOrderScenario();
  server.gateway.nextOutcome = 'pending';
  const id = await createPaid();
  await runOpsCommand(server, 'provider', 'reject', pharmacy.phone);
  server.gateway.settlePendingCharges('succeed');
  await advanceTo(0, '10:01');
  expect(await listRefunds(id)).toEqual([QUOTE_PAISE]);
});
