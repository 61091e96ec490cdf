import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {getRecord} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Booking} from '@kushalam/domain/contract/bookings';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {expect} from 'vitest';
import type {Scenario} from '../scenario';
import {SIMULATED_TYPES} from './bookingTypes';
import {replayTimeline} from './replayTimeline';

export function isFinished({status}: Booking) {
  return ['completed', 'report_ready', 'cancelled', 'refunded'].includes(
    status,
  );
}

function sumPaise(entries: {amountPaise: number}[]) {
  return entries.reduce((sum, entry) => sum + entry.amountPaise, 0);
}

/** Every credit bought is either left or held by one booking. */
export async function checkCredits(server: DevServer, {daughter}: Scenario) {
  const {credits} = await daughter.call(packageRoutes.listPackages);
  for (const credit of credits) {
    const bookings = await server.database.query(
      'SELECT FROM bookings WHERE package_credit_id = $1 AND holds_credit',
      [credit.id],
    );
    expect(credit.remaining + bookings.length).toBe(credit.credits);
  }
}

/** Checks one booking while no work is due. Returns its present view and its steps. */
export async function checkInvariants(
  server: DevServer,
  {daughter}: Scenario,
  createdBooking: Booking,
) {
  const booking = await getBooking(daughter, createdBooking.id);
  const stored = await server.database.queryOne(
    `SELECT retained_paise AS "keptPaise", holds_credit AS "holdsCredit",
       ARRAY(SELECT id FROM payments WHERE booking_id = $1) AS "paymentIds",
       ARRAY(SELECT json_build_object('id', refunds.id, 'amountPaise', refunds.amount_paise)
             FROM refunds JOIN payments ON payments.id = refunds.payment_id
             WHERE booking_id = $1 AND refunds.gateway_ref IS NULL) AS "pendingRefunds",
       ARRAY(SELECT json_build_object('step', step, 'detail', detail, 'occurredAt', occurred_at)
             FROM booking_events WHERE booking_id = $1 ORDER BY sequence) AS events
     FROM bookings WHERE id = $1`,
    [booking.id],
  );
  const steps: string[] = stored.events.map(event => event.step);
  const message = steps.join(' ');
  const expected = replayTimeline(createdBooking, stored.events);

  expect(booking.status, message).toBe(expected.status);

  const isUnfinished = !isFinished(booking) || stored.pendingRefunds.length > 0;
  expect(booking.nextStep !== null, message).toBe(isUnfinished);
  if (booking.nextStep) {
    const hasPassed =
      new Date(booking.nextStep.firstDueAt) <= server.clock.now();
    expect(booking.nextStep.isOverdue, message).toBe(hasPassed);
  }

  const charges = stored.paymentIds
    .map(id => server.gateway.charges.get(id))
    .filter(charge => charge?.state === 'success');
  const refunds = [...server.gateway.refunds.values()].filter(refund =>
    charges.some(charge => charge.gatewayRef === refund.gatewayRef),
  );
  // A pending refund is already in the gateway's ledger if only its answer was lost.
  const unsentRefunds = stored.pendingRefunds.filter(
    ({id}) => !server.gateway.refunds.has(id),
  );
  expect(stored.holdsCredit, message).toBe(expected.holdsCredit);
  expect(stored.keptPaise, message).toBe(expected.keptPaise);
  expect(sumPaise(refunds) + sumPaise(unsentRefunds), message).toBe(
    expected.owedPaise,
  );
  for (const {gatewayRef, amountPaise} of charges) {
    expect(
      sumPaise(refunds.filter(refund => refund.gatewayRef === gatewayRef)),
      message,
    ).toBeLessThanOrEqual(amountPaise);
  }

  // Money that the gateway took and the server has not heard of yet must have a poll scheduled.
  const polledPayments = await server.database.query(
    `SELECT payments.id FROM payments JOIN outbox ON outbox.payload ->> 'paymentId' = payments.id::text
     WHERE booking_id = $1 AND settled_at IS NULL AND outbox.kind = 'payment_poll'`,
    [booking.id],
  );
  const unheardPaise = sumPaise(
    charges.filter(charge =>
      polledPayments.some(({id}) => id === charge.idempotencyKey),
    ),
  );
  expect(sumPaise(charges) - unheardPaise, message).toBe(
    expected.keptPaise + expected.owedPaise,
  );

  if (booking.status === 'report_ready' || booking.status === 'completed') {
    expect(await getRecord(daughter, booking.recordId!)).toMatchObject({
      type: SIMULATED_TYPES[booking.type].recordType,
      bookingId: booking.id,
    });
  }
  if (booking.type === 'consult') {
    const bookedSlots = await server.database.query(
      'SELECT starts_at AS "startsAt" FROM slot_reservations WHERE booking_id = $1 AND held_until IS NULL',
      [booking.id],
    );
    const hasSlot = ['confirmed', 'in_progress', 'completed'].includes(
      booking.status,
    );
    expect(bookedSlots, message).toEqual(
      hasSlot ? [{startsAt: booking.startsAt}] : [],
    );
  }
  return {booking, steps, unheardPaise};
}
