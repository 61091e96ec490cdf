import {
  generateSlots,
  getSlotWindow,
  listOpenSlots,
  SLOT_HOLD_MINUTES,
} from '@kushalam/domain/care/slots';
import type {Slot} from '@kushalam/domain/contract/providers';
import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import type {ListedProvider} from './calendar';

/** Includes a slot that starts too soon to be listed, which a family may already have chosen. */
export function findOpenSlot(
  provider: ListedProvider | undefined,
  now: Date,
  isMatch: (slot: Slot) => boolean,
): Slot | undefined {
  const slots = provider ? generateSlots(provider, now, 0) : [];
  for (const slot of slots) {
    if (isMatch(slot)) {
      return slot.state === 'open' && new Date(slot.start) > now
        ? slot
        : undefined;
    }
  }
  return undefined;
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

/** Gives the booking `slot` in place of any other. The slot must be open under `lockListedProvider`. */
export async function reserveSlot(
  transaction: Transaction,
  bookingId: string,
  slot: Slot,
  state: 'held' | 'booked',
): Promise<void> {
  const {now} = transaction;
  const {startsAt, endsAt} = getSlotWindow(slot);
  const heldUntil =
    state === 'held' ? addMinutes(now, SLOT_HOLD_MINUTES) : null;
  await transaction.query(
    'DELETE FROM slot_reservations WHERE booking_id = $1 OR (provider_id = $2 AND ends_at > $3 AND held_until <= $3)',
    [bookingId, slot.providerId, now],
  );
  await transaction.query(
    `INSERT INTO slot_reservations (booking_id, provider_id, starts_at, ends_at, held_until)
     VALUES ($1, $2, $3, $4, $5)`,
    [bookingId, slot.providerId, startsAt, endsAt, heldUntil],
  );
}
