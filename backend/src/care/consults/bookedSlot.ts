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
import {
  findListedProvider,
  lockListedProvider,
  type CalendarKey,
  type ListedProvider,
} from './calendar';
import {
  createSlotProblem,
  findOpenSlot,
  findOpenSlotById,
  reserveSlot,
} from './reserveSlot';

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

function findBookingSlot(
  provider: ListedProvider | undefined,
  now: Date,
  booking: StoredBooking,
): Slot | undefined {
  return (
    provider &&
    findOpenSlotById(provider, now, getSlotId(provider.userId, booking))
  );
}

/** Each payment attempt starts a new hold. */
export async function holdSlot(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<void> {
  const provider = await lockListedProvider(
    transaction,
    await getCalendarKey(transaction, booking),
  );
  const slot = findBookingSlot(provider, transaction.now, booking);
  if (!slot) {
    throw createSlotProblem(
      provider,
      booking.startsAt.getTime(),
      transaction.now,
    );
  }
  await reserveSlot(transaction, booking, slot, 'held');
}

/** Books the slot if it is still free, also after its hold has passed. Returns its provider's id. */
export async function bookSlot(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<string | undefined> {
  const key = await getCalendarKey(transaction, booking);
  await lockVerification(transaction, key.providerId);
  const provider = await lockListedProvider(transaction, key);
  const slot = findBookingSlot(provider, transaction.now, booking);
  if (slot) {
    await reserveSlot(transaction, booking, slot, 'booked');
  }
  return slot?.providerId;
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
    const startMs = Date.parse(startsAt);
    const provider = await lockListedProvider(
      transaction,
      await getCalendarKey(transaction, booking),
    );
    const slot = findOpenSlot(provider, transaction.now, startMs);
    if (!slot) {
      throw createSlotProblem(provider, startMs, transaction.now);
    }
    await reserveSlot(
      transaction,
      booking,
      slot,
      booking.isPaid ? 'booked' : 'held',
    );
    return getSlotWindow(slot);
  },
};
