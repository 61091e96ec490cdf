import {getCallOpeningTime} from '@kushalam/domain/bookings/consultJourney';
import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {TypeDetails} from '@kushalam/domain/contract/bookingTypes';
import {
  CONSULT_MODES,
  type ConsultDetails,
} from '@kushalam/domain/contract/consults';
import {listAttachments} from '../../bookings/journey/attachments';
import type {DetailsReader} from '../../bookings/journey/hooks';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import type {Queryable} from '../../platform/database';
import {getSlotId} from './bookedSlot';
import {CONSULTANT_COLUMNS, CONSULTANT_TABLES} from './calendar';
import {COUNT_ONLINE_DOCTORS} from './queue';

interface ConsultRow extends Pick<
  ConsultDetails,
  'consultant' | 'heldUntil' | 'mode' | 'rating'
> {
  slotProviderId: string | null;
  queue: {position: number; onlineDoctorCount: number} | null;
}

// $3 is CONSULT_MODES. The mode is the weaker of the two sides' strongest.
const SELECT_CONSULT = `
  SELECT slot_provider_id AS "slotProviderId", rating,
    (SELECT held_until FROM slot_reservations WHERE booking_id = $4 AND held_until > $1) AS "heldUntil",
    (SELECT to_json(consultant) FROM (
       SELECT ${CONSULTANT_COLUMNS} FROM ${CONSULTANT_TABLES} WHERE users.id = coalesce(slot_provider_id, $2)
     ) consultant) AS consultant,
    (SELECT ($3::text[])[min(strength)] FROM (
       SELECT max(array_position($3::text[], mode)) AS strength FROM call_joins WHERE booking_id = $4 GROUP BY party
     ) side HAVING count(*) = 2) AS mode,
    CASE WHEN queue_number IS NOT NULL THEN json_build_object(
      'position', (SELECT count(*) FROM consults other WHERE other.queue_number <= consults.queue_number),
      'onlineDoctorCount', (${COUNT_ONLINE_DOCTORS})) END AS queue
  FROM consults WHERE id = $4`;

export async function readConsultDetails(
  database: Queryable,
  booking: StoredBooking,
  {party, now}: DetailsReader,
): Promise<TypeDetails> {
  const [{slotProviderId, rating, queue, ...consult}, attachments] =
    await Promise.all([
      database.queryOne<ConsultRow>(SELECT_CONSULT, [
        now,
        booking.providerId,
        CONSULT_MODES,
        booking.id,
      ]),
      party === 'provider' && isCancelled(booking)
        ? []
        : listAttachments(database, booking.id),
    ]);
  const remainingMs = (booking.dueAt ?? now).getTime() - now.getTime();
  return {
    slotId: slotProviderId ? getSlotId(slotProviderId, booking) : undefined,
    consult: {
      ...consult,
      attachments,
      callOpensAt: booking.providerId
        ? getCallOpeningTime(booking).toISOString()
        : null,
      rating: party === 'family' ? rating : null,
      queue: queue && {
        ...queue,
        remainingSeconds: Math.max(0, Math.ceil(remainingMs / 1000)),
      },
    },
  };
}
