import {
  getSlotWindow,
  MAX_HELD_SLOTS_PER_ACCOUNT,
  SLOT_HOLD_MINUTES,
} from '@kushalam/domain/care/slots';
import type {Slot} from '@kushalam/domain/contract/providers';
import {addMinutes} from '@kushalam/domain/time';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';

/**
 * Gives the booking `slot` in place of any other. The slot must come from `lockOpenSlot`.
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
    await acquireAdvisoryLock(transaction, `holds:${heldBy}`);
  }
  await transaction.deferStatement(
    `DELETE FROM slot_reservations
     WHERE provider_id = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3) AND held_until <= $4`,
    [slot.providerId, startsAt, endsAt, now],
  );
  const reservation = await transaction.queryOptional(
    `INSERT INTO slot_reservations (booking_id, provider_id, starts_at, ends_at, held_until, held_by)
     SELECT $1::uuid, $2, $3, $4, $5, $6
     WHERE (SELECT count(*) FROM slot_reservations
            WHERE held_by = $6 AND held_until > $7 AND booking_id <> $1) < ${MAX_HELD_SLOTS_PER_ACCOUNT}
     ON CONFLICT (booking_id) DO UPDATE
     SET (provider_id, starts_at, ends_at, held_until, held_by) = ($2, $3, $4, $5, $6)
     RETURNING booking_id`,
    [bookingId, slot.providerId, startsAt, endsAt, heldUntil, heldBy, now],
  );
  if (!reservation) {
    throw new ProblemError('too_many_held_slots');
  }
}
