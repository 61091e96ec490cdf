import {
  acceptOffer,
  cancelBooking,
  collectSample,
  receiveSample,
  rescheduleBooking,
  startTrip,
} from '@kushalam/dev-server/actions/bookings';
import {
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {beforeEach, describe, expect, test} from 'vitest';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {
  createScenario,
  findEntry,
  listNotices,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

describe('the detail', () => {
  test('a daughter sees what happened, where the sample is and what comes next', async () => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '06:48');
    await startTrip(scenario.lab, id, 'Suresh');
    await scenario.advanceTo(1, '07:15');
    await collectSample(scenario.lab, id, 'gn-२०४१८');
    await receiveSample(scenario.lab, id);
    const dueAt = scenario.getTime(1, '19:15');
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'sample_collected',
      headline: {en: 'The sample is at the lab'},
      progress: {completed: 5, total: 6},
      provider: {name: 'Sunrise Diagnostics', phone: scenario.lab.phone},
      nextStep: {
        step: 'report_ready',
        owner: 'provider',
        dueAt,
        isOverdue: false,
      },
      timeline: [
        {step: 'booked', state: 'done'},
        {title: {en: 'Paid ₹749 by UPI'}, actorName: {en: 'Asha'}},
        {step: 'confirmed', actorName: {en: 'Sunrise Diagnostics'}},
        {
          step: 'on_the_way',
          detail: {en: 'Suresh'},
          occurredAt: scenario.getTime(1, '06:48'),
        },
        {step: 'collected', detail: {en: 'Sample GN-20418'}},
        {step: 'reached_lab', state: 'current'},
        {step: 'report_ready', state: 'upcoming', dueAt},
      ],
    });
  });

  test('the last step opens the report', async () => {
    const id = await scenario.createCollected();
    const {recordId} = await publishReport(scenario.lab, id);
    const booking = await scenario.readBooking(id);
    expect(booking).toMatchObject({
      status: 'report_ready',
      nextStep: null,
      recordId,
      actions: ['book_again'],
    });
    expect(booking.timeline.at(-1)).toMatchObject({
      step: 'report_ready',
      state: 'done',
      recordId,
    });
  });

  test('a partial report says what is to follow', async () => {
    const id = await scenario.createCollected({testIds: ['cbc', 'tsh']});
    await publishReport(scenario.lab, id, {pendingTestIds: ['tsh']});
    const booking = await scenario.readBooking(id);
    expect(booking).toMatchObject({
      status: 'sample_collected',
      items: [{state: 'delivered'}, {state: 'pending'}],
    });
    expect(findEntry(booking, 'partial_report')?.detail?.en).toBe(
      'To follow: TSH',
    );
  });

  test('a withdrawn report reopens the booking under its first promise', async () => {
    const id = await scenario.createCollected();
    const {recordId} = await publishReport(scenario.lab, id);
    await withdrawReport(scenario.lab, id, recordId);
    const booking = await scenario.readBooking(id);
    expect(booking).toMatchObject({
      status: 'sample_collected',
      nextStep: {firstDueAt: scenario.getTime(1, '19:15')},
    });
    expect(JSON.stringify(booking)).not.toContain(recordId);
  });

  test('the calendar file has the window and names no test', async () => {
    const id = await scenario.createConfirmed();
    const response = await scenario.daughter.send(
      bookingRoutes.getBookingCalendar,
      {params: {id}},
    );
    const calendar = await response.text();
    expect(calendar).toContain(
      `DTSTART:${scenario.getTime(1, '07:00').replace(/[-:]|\.000/g, '')}`,
    );
    expect(calendar).toContain('SUMMARY:Lab test: Ramarao');
    expect(calendar).not.toContain('Diabetes');
  });

  test('a Telugu calendar file keeps its text across folded lines', async () => {
    const id = await scenario.createConfirmed();
    const response = await scenario.daughter.send(
      bookingRoutes.getBookingCalendar,
      {params: {id}, headers: {'Accept-Language': 'te'}},
    );
    const unfolded = (await response.text())
      .replace(/\r\n[ \t]/g, '')
      .replaceAll('\\,', ',');
    expect(unfolded).toContain(
      (await scenario.readBooking(id)).preparation[0].te,
    );
  });
});

describe('the list', () => {
  async function createBookingsInListOrder() {
    const olderPast = await scenario.createUnpaid();
    await cancelBooking(scenario.daughter, olderPast);
    await server.advanceClock(1);
    const newerPast = await scenario.createUnpaid();
    await cancelBooking(scenario.daughter, newerPast);
    const later = await scenario.createPaid({
      startsAt: scenario.getTime(3, '07:00'),
    });
    const sooner = await scenario.createPaid({
      memberId: scenario.daughter.memberId,
    });
    const unpaid = await scenario.createUnpaid({
      startsAt: scenario.getTime(5, '07:00'),
    });
    return [unpaid, sooner, later, newerPast, olderPast];
  }

  async function listIds(query = {}) {
    const {items} = await scenario.daughter.call(bookingRoutes.listBookings, {
      query,
    });
    return items.map(booking => booking.id);
  }

  test('a daughter pages through "needs you", then upcoming, then past', async () => {
    const expectedIds = await createBookingsInListOrder();
    const bookings = [];
    let cursor;
    do {
      const page = await scenario.daughter.call(bookingRoutes.listBookings, {
        query: {limit: 2, cursor},
      });
      bookings.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(bookings.map(booking => booking.id)).toEqual(expectedIds);
    expect(bookings.map(booking => booking.group)).toEqual([
      'needs_you',
      'upcoming',
      'upcoming',
      'past',
      'past',
    ]);
  });

  test('a daughter filters by member and type', async () => {
    const ids = await createBookingsInListOrder();
    expect(await listIds({memberId: scenario.daughter.memberId})).toEqual([
      ids[1],
    ]);
    expect(await listIds({type: 'consult'})).toEqual([]);
    expect(await listIds({type: 'lab'})).toEqual(ids);
  });

  test('a father sees what his daughter booked for him, and not her own', async () => {
    const id = await scenario.createPaid();
    await scenario.createPaid({memberId: scenario.daughter.memberId});
    const {items} = await scenario.father.call(bookingRoutes.listBookings);
    expect(items).toMatchObject([{id, memberId: scenario.father.memberId}]);
  });
});

describe('live events and notices', () => {
  test("a lab's step reaches the family's socket", async () => {
    const id = await scenario.createPaid();
    const {events} = await connectSocket(server, scenario.father);
    await acceptOffer(scenario.lab, id);
    await expect
      .poll(() => events, {timeout: 10_000})
      .toContainEqual({
        name: 'booking.status',
        payload: {bookingId: id, status: 'confirmed'},
      });
  });

  test("a new offer reaches the lab's socket", async () => {
    const {waitForEvent} = await connectSocket(server, scenario.lab);
    const bookingId = await scenario.createPaid();
    expect(await waitForEvent('offer.changed')).toEqual({bookingId});
  });

  test("a daughter is told of each of the lab's steps, and none of her own", async () => {
    const id = await scenario.createConfirmed();
    await startTrip(scenario.lab, id);
    await collectSample(scenario.lab, id);
    await receiveSample(scenario.lab, id);
    const notices = await listNotices(scenario.daughter);
    expect(
      notices
        .filter(notice => notice.target.type === 'booking')
        .map(notice => notice.title.en),
    ).toEqual([
      'Confirmed by the lab',
      'Collector on the way',
      'Sample collected',
      'Reached the lab',
    ]);
  });
});

describe('the reminder', () => {
  function listReminders() {
    return server.smsSender
      .listSms(scenario.father.phone)
      .filter(sms => sms.template === 'visit_reminder');
  }

  test('a father gets the window and the preparation in Telugu the evening before', async () => {
    await scenario.father.call(authRoutes.updateCurrentUser, {
      body: {language: 'te'},
    });
    const {preparation, title} = await scenario.readBooking(
      await scenario.createConfirmed(),
    );
    await scenario.advanceTo(0, '17:59');
    expect(listReminders()).toEqual([]);
    await scenario.advanceTo(0, '18:00');
    const [{text}] = listReminders();
    expect(text).toContain('Ramarao');
    expect(text).toContain(`ఉదయం 7:00 – 9:00. ${preparation[0].te}`);
    expect(text).not.toContain(title.te);
  });

  test('a later confirmation does not repeat it', async () => {
    const id = await scenario.createPaid();
    await scenario.advanceTo(0, '19:00');
    await acceptOffer(scenario.lab, id);
    await scenario.advanceTo(0, '22:00');
    expect(listReminders()).toHaveLength(1);
  });

  test('it moves with the visit', async () => {
    await rescheduleBooking(scenario.daughter, await scenario.createPaid(), {
      startsAt: scenario.getTime(2, '07:00'),
    });
    await scenario.advanceTo(0, '18:00');
    expect(listReminders()).toEqual([]);
    await scenario.advanceTo(1, '18:00');
    expect(listReminders()).toHaveLength(1);
  });

  test('a cancelled or unpaid booking sends none', async () => {
    await scenario.createUnpaid();
    await cancelBooking(scenario.daughter, await scenario.createConfirmed());
    await scenario.advanceTo(0, '18:00');
    expect(listReminders()).toEqual([]);
  });
});
