import {randomInt, randomUUID} from 'node:crypto';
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
/** The insert takes the first that is unused, so that it needs no retry. */
const REFERENCE_CANDIDATE_COUNT = 3;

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

function createReference(): string {
  return `${createReferenceGroup()}-${createReferenceGroup()}`;
}

/** Inserts an unpaid booking with its first event. */
export async function insertBooking(
  transaction: Transaction,
  order: BookingOrder,
): Promise<{id: string}> {
  const state = startJourney(getJourney(order.type), order, transaction.now);
  const id = randomUUID();
  await transaction.deferStatement(
    `WITH booking AS (
       INSERT INTO bookings (${STATE_COLUMNS},
         id, type, patient_id, booked_by, address, preparation, notes, callback_phone, reference)
       VALUES (${STATE_PARAMETERS},
         $24, $25, $26, $27, $28, $29, $30, (SELECT phone FROM users WHERE id = $27),
         (SELECT candidate FROM string_to_table($31, ' ') AS candidate
          WHERE (SELECT id FROM bookings WHERE reference = candidate) IS NULL LIMIT 1))
       RETURNING id, last_step, status, booked_by, created_at
     )
     INSERT INTO booking_events (booking_id, sequence, step, status, party, actor_id, detail, occurred_at)
     SELECT id, 1, last_step, status, 'family', booked_by, '{}', created_at FROM booking`,
    [
      ...listStateValues(state),
      id,
      order.type,
      order.patientId,
      order.bookedBy,
      order.address && JSON.stringify(order.address),
      JSON.stringify(order.preparation),
      order.notes,
      Array.from({length: REFERENCE_CANDIDATE_COUNT}, createReference).join(
        ' ',
      ),
    ],
  );
  await publishBookingChange(transaction, {
    id,
    status: state.status,
    patientId: order.patientId,
  });
  return {id};
}
