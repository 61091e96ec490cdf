import {
  acceptOffer,
  cancelBooking,
  collectSample,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {
  createScenario,
  findEntry,
  getOutcome,
  listNotices,
  PANEL_PAISE,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  vi.restoreAllMocks();
  scenario = await createScenario(server);
});

describe('the refund for a visit at 07:00', () => {
  test.each([
    {
      when: 'exactly 4 hours before',
      time: '03:00',
      extraMs: 0,
      expected: [PANEL_PAISE],
    },
    {
      when: 'just under 4 hours before',
      time: '03:00',
      extraMs: 1,
      expected: [PANEL_PAISE / 2],
    },
    {
      when: 'just before the start',
      time: '06:59',
      extraMs: 59_999,
      expected: [PANEL_PAISE / 2],
    },
    {when: 'at the start', time: '07:00', extraMs: 0, expected: []},
    {when: 'after the start', time: '08:00', extraMs: 0, expected: []},
  ])(
    'a daughter who cancels $when gets $expected',
    async ({time, extraMs, expected}) => {
      const id = await scenario.createConfirmed();
      server.clock.setTime(
        new Date(Date.parse(scenario.getTime(1, time)) + extraMs),
      );
      await cancelBooking(scenario.daughter, id);
      expect(await scenario.listRefunds(id)).toEqual(expected);
      expect((await scenario.readBooking(id)).status).toBe(
        expected.length > 0 ? 'refunded' : 'cancelled',
      );
    },
  );

  test("half of an odd amount rounds in the payer's favour", async () => {
    await server.database.query(
      "UPDATE lab_tests SET price_paise = 11901 WHERE id = 'esr'",
    );
    const id = await scenario.createConfirmed({testIds: ['esr']});
    await scenario.advanceTo(1, '05:00');
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([5951]);
  });

  test('an early collection counts as the start', async () => {
    const id = await scenario.createConfirmed();
    await collectSample(scenario.lab, id);
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([]);
  });
});

describe('cancelling', () => {
  test('a daughter whose quote has gone stale is asked again', async () => {
    const id = await scenario.createConfirmed();
    const {refundQuote} = await scenario.readBooking(id);
    await scenario.advanceTo(1, '03:01');
    await expect(
      scenario.daughter.call(bookingRoutes.cancelBooking, {
        params: {id},
        body: {expectedRefundPaise: refundQuote!.refundPaise},
      }),
    ).rejects.toMatchObject({
      code: 'refund_changed',
      problem: {details: {refundPaise: PANEL_PAISE / 2}},
    });
    expect((await scenario.readBooking(id)).status).toBe('confirmed');
  });

  test('a father and daughter who cancel at once get one refund', async () => {
    const id = await scenario.createConfirmed();
    const input = {params: {id}, body: {expectedRefundPaise: PANEL_PAISE}};
    const outcomes = await Promise.all(
      [scenario.father, scenario.daughter].map(person =>
        getOutcome(person.call(bookingRoutes.cancelBooking, input)),
      ),
    );
    expect(outcomes.sort()).toEqual(['ok', 'step_already_taken']);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('the lab is told', async () => {
    await cancelBooking(scenario.daughter, await scenario.createConfirmed());
    expect(await listNotices(scenario.lab, 'booking_cancelled')).toHaveLength(
      1,
    );
  });
});

describe('a refund', () => {
  async function cancelDuringOutage() {
    const id = await scenario.createPaid();
    const outage = vi
      .spyOn(server.gateway, 'refundCharge')
      .mockRejectedValue(new Error('unavailable'));
    await cancelBooking(scenario.daughter, id);
    return {id, outage};
  }

  test('the payer gets its gateway reference on the timeline and by SMS', async () => {
    const id = await scenario.createPaid();
    await cancelBooking(scenario.father, id);
    const booking = await scenario.readBooking(id);
    const {refundRef} = [...server.gateway.refunds.values()].at(-1)!;
    expect(findEntry(booking, 'refund_completed')?.detail?.en).toContain(
      refundRef,
    );
    expect(
      server.smsSender.listSms(scenario.daughter.phone).at(-1)?.text,
    ).toContain(refundRef);
  });

  test('it is the next step until the gateway accepts it', async () => {
    const {id, outage} = await cancelDuringOutage();
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'cancelled',
      group: 'upcoming',
      nextStep: {
        step: 'refund_completed',
        owner: 'system',
        dueAt: scenario.getTime(1, '10:00'),
      },
    });
    outage.mockRestore();
    await server.advanceClock(1);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'refunded',
      group: 'past',
      nextStep: null,
    });
  });

  test('the payer is told once that it is overdue', async () => {
    const {id} = await cancelDuringOutage();
    await scenario.advanceTo(1, '10:00');
    await scenario.advanceTo(2, '10:00');
    expect((await scenario.readBooking(id)).nextStep?.isOverdue).toBe(true);
    expect(
      await listNotices(scenario.daughter, 'booking_refund_delayed'),
    ).toHaveLength(1);
  });

  test('a retry after a lost answer moves no more money', async () => {
    const id = await scenario.createPaid();
    const {refundCharge} = server.gateway;
    vi.spyOn(server.gateway, 'refundCharge').mockImplementationOnce(
      async request => {
        await refundCharge(request);
        throw new Error('connection reset');
      },
    );
    await cancelBooking(scenario.daughter, id);
    await server.runDueWork();
    await server.advanceClock(1);
    expect((await scenario.readBooking(id)).status).toBe('refunded');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});

describe('rescheduling', () => {
  test('it keeps the price, and a lab accepts again', async () => {
    const id = await scenario.createConfirmed();
    const startsAt = scenario.getTime(3, '09:00');
    expect(
      await rescheduleBooking(scenario.daughter, id, {startsAt}),
    ).toMatchObject({
      status: 'paid',
      startsAt,
      provider: null,
      amountPaise: PANEL_PAISE,
      nextStep: {dueAt: scenario.getTime(3, '08:00')},
    });
    expect((await acceptOffer(scenario.lab, id)).status).toBe('confirmed');
  });

  test.each([
    ['03:00', 'ok'],
    ['03:01', 'reschedule_too_late'],
  ])('moving a 07:00 visit at %s gives %s', async (time, expected) => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, time);
    expect(await getOutcome(rescheduleBooking(scenario.daughter, id))).toBe(
      expected,
    );
  });

  test('a repeated request does not take the job from the lab that accepted it', async () => {
    const id = await scenario.createPaid();
    const options = {startsAt: scenario.getTime(2, '07:00')};
    await rescheduleBooking(scenario.daughter, id, options);
    await acceptOffer(scenario.lab, id);
    expect(
      await getOutcome(rescheduleBooking(scenario.daughter, id, options)),
    ).toBe('step_already_taken');
    expect((await scenario.readBooking(id)).status).toBe('confirmed');
  });
});
