import {
  cancelBooking,
  collectSample,
  getBooking,
  payBooking,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {beforeEach, describe, expect, test} from 'vitest';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {
  createScenario,
  getOutcome,
  listNotices,
  listPastSteps,
  PANEL_PAISE,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

test('a stranger finds nothing at any route of a booking', async () => {
  const id = await scenario.createConfirmed();
  const {payment} = await scenario.readBooking(id);
  const stranger = await signUp(server);
  const body = {
    method: 'upi',
    stars: 5,
    recordId: id,
    expectedRefundPaise: PANEL_PAISE,
    startsAt: scenario.getTime(2, '07:00'),
  };
  const routes = [
    ...Object.values(bookingRoutes),
    ...Object.values(paymentRoutes),
  ].filter(route => route.path.includes(':id'));
  for (const route of routes) {
    const response = await stranger.send(route, {
      params: {id: route === paymentRoutes.getPayment ? payment?.id : id},
      body: route.method === 'GET' ? undefined : body,
    });
    expect(response.status, route.path).toBe(404);
  }
});

describe('after a father revokes his consent', () => {
  function revokeDaughter() {
    return revokeConsent(scenario.father, scenario.fatherMemberId);
  }

  test('the daughter who paid sees only her money', async () => {
    const id = await scenario.createCollected();
    const {recordId} = await publishReport(scenario.lab, id);
    await revokeDaughter();
    const booking = await scenario.readBooking(id);
    const list = await scenario.daughter.call(bookingRoutes.listBookings);
    expect(listPastSteps(booking)).toEqual(['booked', 'paid']);
    expect(list.items).toMatchObject([{id, status: 'paid', isPayerView: true}]);
    expect(JSON.stringify([booking, list])).not.toMatch(
      new RegExp(
        `diabetes|sunrise|brodipet|GN-1001|report|sample|${recordId}`,
        'i',
      ),
    );
  });

  test('her list and its cursor do not change when he moves a visit', async () => {
    const ids = [await scenario.createPaid(), await scenario.createPaid()];
    await revokeDaughter();
    const getPage = (cursor?: string) =>
      scenario.daughter.call(bookingRoutes.listBookings, {
        query: {limit: 1, cursor},
      });
    const firstPage = await getPage();
    await rescheduleBooking(scenario.father, firstPage.items[0].id);
    expect(await getPage()).toEqual(firstPage);
    const secondPage = await getPage(firstPage.nextCursor!);
    expect([firstPage.items[0].id, secondPage.items[0].id]).toEqual(ids.sort());
  });

  test('she keeps her receipt', async () => {
    const id = await scenario.createPaid();
    await revokeDaughter();
    const response = await scenario.daughter.send(
      bookingRoutes.getBookingReceipt,
      {params: {id}},
    );
    expect(response.headers.get('content-type')).toBe('application/pdf');
  });

  test('she can cancel, and is told of her refund', async () => {
    const id = await scenario.createConfirmed();
    await revokeDaughter();
    expect((await scenario.readBooking(id)).actions).toEqual(['cancel']);
    await cancelBooking(scenario.daughter, id);
    expect((await scenario.readBooking(id)).status).toBe('refunded');
    expect(
      await listNotices(scenario.daughter, 'booking_refund_completed'),
    ).toHaveLength(1);
  });

  test('she cannot move the visit or export it', async () => {
    const id = await scenario.createConfirmed();
    await revokeDaughter();
    const startsAt = scenario.getTime(2, '07:00');
    expect(
      await getOutcome(rescheduleBooking(scenario.daughter, id, {startsAt})),
    ).toBe('consent_required');
    expect(
      await getOutcome(
        scenario.daughter.call(bookingRoutes.getBookingCalendar, {
          params: {id},
        }),
      ),
    ).toBe('consent_required');
  });

  test('she loses a booking that she did not pay for', async () => {
    const id = await scenario.createUnpaid();
    await payBooking(scenario.father, id);
    await revokeDaughter();
    expect(await getOutcome(scenario.readBooking(id))).toBe('not_found');
    expect(
      (await scenario.daughter.call(bookingRoutes.listBookings)).items,
    ).toEqual([]);
  });

  test('the booking goes on for him, and she hears nothing of it', async () => {
    const id = await scenario.createConfirmed();
    await revokeDaughter();
    const {events, waitForEvent} = await connectSocket(
      server,
      scenario.daughter,
    );
    await collectSample(scenario.lab, id);
    // Events arrive in order, so one about the collection would come before this booking's.
    const ownId = await scenario.createUnpaid({
      memberId: scenario.daughter.memberId,
    });
    expect(await waitForEvent('booking.status')).toMatchObject({
      bookingId: ownId,
    });
    expect(JSON.stringify(events)).not.toContain(id);
    expect(await listNotices(scenario.daughter, 'booking_collected')).toEqual(
      [],
    );
    expect((await getBooking(scenario.father, id)).status).toBe(
      'sample_collected',
    );
  });
});
