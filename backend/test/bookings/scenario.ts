import {
  acceptOffer,
  bookLabTests,
  collectSample,
  getBooking,
  payBooking,
  type LabOrder,
} from '@kushalam/dev-server/actions/bookings';
import {createFamily, saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider, type Person} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {TimelineEntry} from '@kushalam/domain/contract/bookings';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {isProblemCode} from '@kushalam/domain/contract/problem';
import {addDays, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';

/** The price of the default order, the diabetes panel. Its report is due 12 hours after collection. */
export const PANEL_PAISE = 74900;
export const CBC_PAISE = 29900;
export const TSH_PAISE = 24900;

let lastPinCode = 522000;

/**
 * A family and two labs with a PIN code of their own, at 10:00 on day 0.
 * The default booking is the daughter's, for her father, from 07:00 to 09:00 on day 1.
 */
export async function createScenario(server: DevServer) {
  const firstDate = addDays(toIndiaDate(server.clock.now()), 1);
  const getTime = (day: number, time: string) =>
    fromIndiaTime(addDays(firstDate, day), time).toISOString();

  async function advanceTo(day: number, time: string) {
    server.clock.setTime(new Date(getTime(day, time)));
    await server.runDueWork();
  }

  await advanceTo(0, '10:00');
  const pinCode = String(++lastPinCode);
  const family = await createFamily(server);
  const {daughter, fatherMemberId} = family;
  await saveAddress(daughter, {pinCode});
  const lab = await createProvider(server, {pinPrefixes: [pinCode]});
  const otherLab = await createProvider(server, {
    name: 'Krishna Path Labs',
    pinPrefixes: [pinCode],
  });

  async function createUnpaid(order: Partial<LabOrder> = {}) {
    const {id} = await bookLabTests(daughter, {
      memberId: fatherMemberId,
      startsAt: getTime(1, '07:00'),
      ...order,
    });
    return id;
  }

  async function createPaid(order?: Partial<LabOrder>) {
    const id = await createUnpaid(order);
    await payBooking(daughter, id);
    return id;
  }

  async function createConfirmed(order?: Partial<LabOrder>) {
    const id = await createPaid(order);
    await acceptOffer(lab, id);
    return id;
  }

  /** Collects at 07:15 on day 1. */
  async function createCollected(order?: Partial<LabOrder>) {
    const id = await createConfirmed(order);
    await advanceTo(1, '07:15');
    await collectSample(lab, id, 'GN-1001');
    return id;
  }

  /** Returns the daughter's view, after the outbox has emptied. */
  async function readBooking(id: string) {
    await server.runDueWork();
    return getBooking(daughter, id);
  }

  /** Returns the booking's refund amounts in the gateway's own ledger. */
  async function listRefunds(id: string) {
    await server.runDueWork();
    const payments = await server.database.query<{gatewayRef: string}>(
      'SELECT gateway_ref AS "gatewayRef" FROM payments WHERE booking_id = $1',
      [id],
    );
    return [...server.gateway.refunds.values()]
      .filter(refund =>
        payments.some(payment => payment.gatewayRef === refund.gatewayRef),
      )
      .map(refund => refund.amountPaise);
  }

  return {
    ...family,
    lab,
    otherLab,
    pinCode,
    getTime,
    advanceTo,
    createUnpaid,
    createPaid,
    createConfirmed,
    createCollected,
    readBooking,
    listRefunds,
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export function listPastSteps({timeline}: {timeline: TimelineEntry[]}) {
  return timeline
    .filter(entry => entry.state !== 'upcoming')
    .map(entry => entry.step);
}

export function findEntry(
  {timeline}: {timeline: TimelineEntry[]},
  step: string,
) {
  return timeline.find(entry => entry.step === step);
}

/** Oldest first, optionally of one kind. */
export async function listNotices(person: Person, kind?: string) {
  const {items} = await person.call(noticeRoutes.listNotices, {
    query: {limit: 100},
  });
  return items.filter(notice => !kind || notice.kind === kind).toReversed();
}

/** Resolves to the problem's code, or to 'ok' if the request succeeds. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'ok',
    error => (isProblemCode(error.code) ? error.code : Promise.reject(error)),
  );
}
