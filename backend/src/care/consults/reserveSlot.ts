import {
  generateSlots,
  getSlotWindow,
  listOpenSlots,
  MAX_HELD_SLOTS_PER_ACCOUNT,
  parseSlotId,
  SLOT_HOLD_MINUTES,
} from '@kushalam/domain/care/slots';
import type {Slot} from '@kushalam/domain/contract/providers';
import {addMinutes} from '@kushalam/domain/time';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import type {ListedProvider} from './calendar';

/** Includes a slot that starts too soon to be listed, which a family may already have chosen. */
export function findOpenSlot(
  provider: ListedProvider | undefined,
  now: Date,
  startMs: number,
): Slot | undefined {
  if (!provider || startMs <= now.getTime()) {
    return undefined;
  }
  const [slot] = generateSlots(provider, now, startMs);
  return slot?.state === 'open' && Date.parse(slot.start) === startMs
    ? slot
    : undefined;
}

/** The id includes the duration, so a slot of a since changed length is not found. */
export function findOpenSlotById(
  provider: ListedProvider | undefined,
  now: Date,
  slotId: string,
): Slot | undefined {
  const slot = findOpenSlot(provider, now, parseSlotId(slotId).startMs);
  return slot?.id === slotId ? slot : undefined;
}

/** Offers the provider's next open slot from `startMs`, or else their first. */
export function createSlotProblem(
  provider: ListedProvider | undefined,
  startMs: number,
  now: Date,
): ProblemError {
  const slots = provider ? listOpenSlots(provider, now) : [];
  const nextSlot =
    slots.find(slot => Date.parse(slot.start) >= startMs) ?? slots[0] ?? null;
  return new ProblemError('slot_unavailable', {details: {nextSlot}});
}

/**
 * Gives the booking `slot` in place of any other. The slot must be open under `lockListedProvider`.
 * A hold counts against the limit of the account that made the booking.
 */
export async function reserveSlot(
  transaction: Transaction,
  {id: bookingId, bookedBy}: Pick<StoredBooking, 'id' | 'bookedBy'>,
  slot: Slot,
  state: 'held' | 'booked',
): Promise<void> {
  const {now} = transaction;
  const {startsAt, endsAt} = getSlotWindow(slot);
  const heldBy = state === 'held' ? bookedBy : null;
  const heldUntil = heldBy && addMinutes(now, SLOT_HOLD_MINUTES);
  if (heldBy) {
    // Holds with different providers share no other lock.
    await transaction.deferStatement(
      'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
      [`holds:${heldBy}`],
    );
  }
  await transaction.deferStatement(
    'DELETE FROM slot_reservations WHERE booking_id = $1 OR (provider_id = $2 AND ends_at > $3 AND held_until <= $3)',
    [bookingId, slot.providerId, now],
  );
  const reservation = await transaction.queryOptional(
    `INSERT INTO slot_reservations (booking_id, provider_id, starts_at, ends_at, held_until, held_by)
     SELECT $1, $2, $3, $4, $5, $6
     WHERE (SELECT count(*) FROM slot_reservations WHERE held_by = $6 AND held_until > $7) < ${MAX_HELD_SLOTS_PER_ACCOUNT}
     RETURNING booking_id`,
    [bookingId, slot.providerId, startsAt, endsAt, heldUntil, heldBy, now],
  );
  if (!reservation) {
    throw new ProblemError('too_many_held_slots');
  }
}
