import {
  cancelBooking,
  getBooking,
  payBooking,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {runOpsCommand} from '../support/runOpsCommand';
import {
  createScenario,
  findEntry,
  getOutcome,
  listNotices,
  listPastSteps,
  PANEL_PAISE,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  vi.restoreAllMocks();
  scenario = await createScenario(server);
});

async function startPendingPayment() {
  const id = await scenario.createUnpaid();
  server.gateway.nextOutcome = 'pending';
  const payment = await payBooking(scenario.daughter, id);
  return {id, paymentId: payment.id};
}

function getPayment(id: string) {
  return scenario.daughter.call(paymentRoutes.getPayment, {params: {id}});
}

describe('an attempt', () => {
  test('a daughter pays by card', async () => {
    const id = await scenario.createUnpaid();
    const payment = await payBooking(scenario.daughter, id, 'card');
    expect(payment).toMatchObject({
      state: 'success',
      gatewayRef: server.gateway.charges.get(payment.id)?.gatewayRef,
    });
    const booking = await scenario.readBooking(id);
    expect(booking.status).toBe('paid');
    expect(findEntry(booking, 'paid')?.title.en).toBe('Paid ₹749 by card');
  });

  test('a daughter whose payment is refused can try again', async () => {
    const id = await scenario.createUnpaid();
    server.gateway.nextOutcome = 'fail';
    expect((await payBooking(scenario.daughter, id)).state).toBe('failed');
    expect((await scenario.readBooking(id)).status).toBe('created');
    expect((await payBooking(scenario.daughter, id)).state).toBe('success');
  });

  test('a pending retry replaces the refusal as the present step', async () => {
    const id = await scenario.createUnpaid();
    for (const outcome of ['fail', 'pending'] as const) {
      server.gateway.nextOutcome = outcome;
      await payBooking(scenario.daughter, id);
    }
    const {timeline} = await scenario.readBooking(id);
    expect(timeline.find(entry => entry.state === 'current')?.step).toBe(
      'payment_started',
    );
  });

  test('a repeated request charges once', async () => {
    const input = {
      params: {id: await scenario.createUnpaid()},
      body: {method: 'upi'},
      headers: {'Idempotency-Key': 'pay-1'},
    } as const;
    const chargeCount = server.gateway.charges.size;
    const [first, second] = await Promise.all(
      [1, 2].map(() => scenario.daughter.call(paymentRoutes.payBooking, input)),
    );
    expect(second).toEqual(first);
    expect(server.gateway.charges.size).toBe(chargeCount + 1);
  });

  test('a father and daughter who pay at once are charged once', async () => {
    const id = await scenario.createUnpaid();
    const chargeCount = server.gateway.charges.size;
    await Promise.allSettled([
      payBooking(scenario.daughter, id),
      payBooking(scenario.father, id),
    ]);
    expect(server.gateway.charges.size).toBe(chargeCount + 1);
  });

  test('nobody can pay while an attempt is pending', async () => {
    const {id} = await startPendingPayment();
    expect(await getOutcome(payBooking(scenario.father, id))).toBe(
      'payment_in_progress',
    );
  });

  test('nobody can pay a paid booking', async () => {
    const id = await scenario.createPaid();
    expect(await getOutcome(payBooking(scenario.daughter, id))).toBe(
      'already_paid',
    );
  });

  test('nobody can pay once it is too late for a lab to accept', async () => {
    const id = await scenario.createUnpaid();
    await scenario.advanceTo(1, '06:00');
    expect(await getOutcome(payBooking(scenario.daughter, id))).toBe(
      'window_unavailable',
    );
  });

  test('nobody can pay after the area has lost its labs', async () => {
    const id = await scenario.createUnpaid();
    await runOpsCommand(server, 'provider', 'reject', scenario.lab.phone);
    await runOpsCommand(server, 'provider', 'reject', scenario.otherLab.phone);
    expect(await getOutcome(payBooking(scenario.daughter, id))).toBe(
      'area_not_covered',
    );
  });

  test('only the payer gets the checkout link', async () => {
    const id = await scenario.createUnpaid();
    const checkoutUrl = 'upi://pay?tr=PAY1';
    vi.spyOn(server.gateway, 'createCharge').mockResolvedValueOnce({
      gatewayRef: 'PAY1',
      state: 'pending',
      checkoutUrl,
    });
    expect(await payBooking(scenario.daughter, id)).toMatchObject({
      checkoutUrl,
    });
    expect(
      (await getBooking(scenario.father, id)).payment?.checkoutUrl,
    ).toBeNull();
  });
});

describe('a pending payment', () => {
  test('a daughter who polls sees it succeed', async () => {
    const {paymentId} = await startPendingPayment();
    server.gateway.settlePendingCharges('succeed');
    expect((await getPayment(paymentId)).state).toBe('success');
  });

  test('a success at minute 12 pays the booking with the app closed', async () => {
    const {id} = await startPendingPayment();
    await server.advanceClock(12);
    server.gateway.settlePendingCharges('succeed');
    await server.advanceClock(1);
    expect((await scenario.readBooking(id)).status).toBe('paid');
    expect(await scenario.listRefunds(id)).toEqual([]);
  });

  test('it fails at exactly minute 15, and the payer is told', async () => {
    const {id, paymentId} = await startPendingPayment();
    await server.advanceClock(14.9);
    expect((await getPayment(paymentId)).state).toBe('pending');
    await server.advanceClock(0.1);
    expect((await scenario.readBooking(id)).actions).toContain('pay');
    expect((await getPayment(paymentId)).state).toBe('failed');
    expect(
      await listNotices(scenario.daughter, 'booking_payment_failed'),
    ).toHaveLength(1);
  });

  test.each([16, 23 * 60])(
    'a success at minute %i is refunded in full',
    async minutes => {
      const {id, paymentId} = await startPendingPayment();
      await server.advanceClock(minutes);
      server.gateway.settlePendingCharges('succeed');
      await server.advanceClock(minutes / 10);
      expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
      expect((await getPayment(paymentId)).state).toBe('refunded');
    },
  );

  test('a second success is refunded and the booking goes on', async () => {
    const {id} = await startPendingPayment();
    await server.advanceClock(16);
    await payBooking(scenario.daughter, id);
    server.gateway.settlePendingCharges('succeed');
    await server.advanceClock(2);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'paid',
      payment: {state: 'success'},
    });
  });

  test('a late failure does not undo a success', async () => {
    const {id} = await startPendingPayment();
    await server.advanceClock(16);
    await payBooking(scenario.daughter, id);
    server.gateway.settlePendingCharges('fail');
    await server.advanceClock(2);
    expect((await scenario.readBooking(id)).status).toBe('paid');
  });

  test('money that arrives after a cancellation is refunded in full', async () => {
    const {id} = await startPendingPayment();
    await cancelBooking(scenario.daughter, id);
    server.gateway.settlePendingCharges('succeed');
    await server.advanceClock(1);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
    expect((await scenario.readBooking(id)).status).toBe('refunded');
  });

  test('a cancellation during the gateway call is refunded in full', async () => {
    const id = await scenario.createUnpaid();
    const {createCharge} = server.gateway;
    vi.spyOn(server.gateway, 'createCharge').mockImplementationOnce(
      async request => {
        await cancelBooking(scenario.father, id);
        return createCharge(request);
      },
    );
    await payBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('a cancellation that loses the race to a payment asks again', async () => {
    const id = await scenario.createPaid();
    const request = scenario.father.call(bookingRoutes.cancelBooking, {
      params: {id},
      body: {expectedRefundPaise: 0},
    });
    expect(await getOutcome(request)).toBe('refund_changed');
  });

  test('a charge whose answer was lost is found, not repeated', async () => {
    const id = await scenario.createUnpaid();
    const {createCharge, charges} = server.gateway;
    const chargeCount = charges.size;
    vi.spyOn(server.gateway, 'createCharge').mockImplementationOnce(
      async request => {
        await createCharge(request);
        throw new Error('connection reset');
      },
    );
    expect((await payBooking(scenario.daughter, id)).state).toBe('pending');
    await server.advanceClock(1);
    expect((await scenario.readBooking(id)).status).toBe('paid');
    expect(charges.size).toBe(chargeCount + 1);
  });

  test('money taken during a two-day gateway outage is refunded afterwards', async () => {
    const {id} = await startPendingPayment();
    const outage = vi
      .spyOn(server.gateway, 'getCharge')
      .mockRejectedValue(new Error('unavailable'));
    server.gateway.settlePendingCharges('succeed');
    await scenario.advanceTo(2, '10:00');
    outage.mockRestore();
    await scenario.advanceTo(3, '10:00');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});

describe('an unpaid booking', () => {
  test('a daughter sees the time until which she can really pay', async () => {
    const {nextStep} = await scenario.readBooking(
      await scenario.createUnpaid(),
    );
    expect(nextStep?.dueAt).toBe(scenario.getTime(1, '06:00'));
  });

  test('a daughter who missed that time pays after choosing a new window', async () => {
    const id = await scenario.createUnpaid();
    await scenario.advanceTo(1, '06:59');
    expect(await scenario.readBooking(id)).toMatchObject({
      nextStep: {isOverdue: true},
      actions: ['reschedule', 'cancel'],
    });
    await rescheduleBooking(scenario.daughter, id);
    expect((await payBooking(scenario.daughter, id)).state).toBe('success');
  });

  test.each([
    {when: 'at its start', visitDay: 1, lapseTime: '07:00'},
    {when: 'after a day', visitDay: 5, lapseTime: '10:00'},
  ])('it lapses $when', async ({visitDay, lapseTime}) => {
    const id = await scenario.createUnpaid({
      startsAt: scenario.getTime(visitDay, '07:00'),
    });
    await scenario.advanceTo(1, lapseTime);
    expect(listPastSteps(await scenario.readBooking(id))).toEqual([
      'booked',
      'lapsed',
    ]);
  });
});
