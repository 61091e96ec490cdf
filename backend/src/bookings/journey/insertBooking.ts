import {randomInt} from 'node:crypto';
import {
  startJourney,
  type JourneyOrder,
} from '@kushalam/domain/bookings/applyStep';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {Transaction} from '../../platform/database';
import {publishBookingChange} from './announceStep';
import {
  listStateValues,
  STATE_COLUMNS,
  STATE_PARAMETERS,
  type StoredBooking,
} from './storedBooking';

// No vowels, so that no word forms, and none of 0, 1 and L, which are misread.
const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

export type BookingOrder = JourneyOrder &
  Pick<
    StoredBooking,
    'type' | 'patientId' | 'bookedBy' | 'address' | 'preparation' | 'notes'
  >;

function createReferenceGroup(): string {
  return Array.from({length: 4}, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  ).join('');
}

/** Inserts an unpaid booking with its first event. */
export async function insertBooking(
  transaction: Transaction,
  order: BookingOrder,
): Promise<{id: string}> {
  const state = startJourney(getJourney(order.type), order, transaction.now);
  const booking = await transaction.queryOptional<{id: string}>(
    `WITH booking AS (
       INSERT INTO bookings (${STATE_COLUMNS},
         reference, type, patient_id, booked_by, address, preparation, notes, callback_phone)
       VALUES (${STATE_PARAMETERS},
         $24, $25, $26, $27, $28, $29, $30, (SELECT phone FROM users WHERE id = $27))
       ON CONFLICT (reference) DO NOTHING RETURNING *
     )
     INSERT INTO booking_events (booking_id, sequence, step, status, party, actor_id, detail, occurred_at)
     SELECT id, 1, last_step, status, 'family', booked_by, '{}', created_at FROM booking
     RETURNING booking_id AS id`,
    [
      ...listStateValues(state),
      `${createReferenceGroup()}-${createReferenceGroup()}`,
      order.type,
      order.patientId,
      order.bookedBy,
      order.address,
      JSON.stringify(order.preparation),
      order.notes,
    ],
  );
  if (!booking) {
    // The random reference was taken.
    return insertBooking(transaction, order);
  }
  await publishBookingChange(transaction, {
    id: booking.id,
    status: state.status,
    patientId: order.patientId,
  });
  return booking;
}
