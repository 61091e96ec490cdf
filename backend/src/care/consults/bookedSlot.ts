import {
  getSlotWindow,
  listOpenSlots,
  toSlot,
} from '@kushalam/domain/care/slots';
import type {Availability} from '@kushalam/domain/contract/labs';
import type {Slot} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Rescheduling} from '../../bookings/journey/hooks';
import {lockVerification} from '../../bookings/journey/lockBooking';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import type {Queryable, Transaction} from '../../platform/database';
import {findListedProvider, type CalendarKey} from './calendar';
import {lockOpenSlot, requireOpenSlot, type SlotKey} from './openSlot';
import {reserveSlot} from './reserveSlot';

// How a scheduled consult keeps its slot through payment and rescheduling.

function getCalendarKey(
  database: Queryable,
  booking: StoredBooking,
): Promise<CalendarKey> {
  return database.queryOne(
    'SELECT id AS "bookingId", slot_provider_id AS "providerId" FROM consults WHERE id = $1',
    [booking.id],
  );
}

export function getSlotId(
  providerId: string,
  {startsAt, endsAt}: StoredBooking,
): string {
  const window = {
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  };
  return toSlot(providerId, window, 'booked').id;
}

async function getSlotKey(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<SlotKey> {
  const key = await getCalendarKey(transaction, booking);
  return {
    startMs: booking.startsAt.getTime(),
    slotId: getSlotId(key.providerId, booking),
    ...key,
  };
}

/** Each payment attempt starts a new hold. */
export async function holdSlot(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<void> {
  const {slot} = await requireOpenSlot(
    transaction,
    await getSlotKey(transaction, booking),
  );
  await reserveSlot(transaction, booking, slot, 'held');
}

/** Books the slot if it is still free, also after its hold has passed. Returns its provider's id. */
export async function bookSlot(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<string | undefined> {
  const key = await getSlotKey(transaction, booking);
  await lockVerification(transaction, key.providerId);
  const openSlot = await lockOpenSlot(transaction, key);
  if (!openSlot) {
    return undefined;
  }
  await reserveSlot(transaction, booking, openSlot.slot, 'booked');
  return key.providerId;
}

function groupByDate(slots: Slot[]): Availability['days'] {
  const days = new Map<string, Availability['days'][number]>();
  for (const slot of slots) {
    const date = toIndiaDate(slot.start);
    const day = days.get(date) ?? {date, windows: []};
    day.windows.push(getSlotWindow(slot));
    days.set(date, day);
  }
  return [...days.values()];
}

export const SLOT_RESCHEDULING: Rescheduling = {
  async getAvailability(database, booking, now) {
    const provider = await findListedProvider(
      database,
      await getCalendarKey(database, booking),
      now,
    );
    return {
      isCovered: provider !== undefined,
      isMorningOnly: false,
      days: provider ? groupByDate(listOpenSlots(provider, now)) : [],
    };
  },
  async reserveWindow(transaction, booking, {startsAt}) {
    const {slot} = await requireOpenSlot(transaction, {
      startMs: Date.parse(startsAt),
      ...(await getCalendarKey(transaction, booking)),
    });
    await reserveSlot(
      transaction,
      booking,
      slot,
      booking.isPaid ? 'booked' : 'held',
    );
    return getSlotWindow(slot);
  },
};
