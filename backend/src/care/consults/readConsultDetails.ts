import {getCallOpeningTime} from '@kushalam/domain/bookings/consultJourney';
import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {TypeDetails} from '@kushalam/domain/contract/bookingTypes';
import {
  CONSULT_MODES,
  type ConsultDetails,
} from '@kushalam/domain/contract/consults';
import {
  ATTACHMENT_FIELDS,
  ATTACHMENTS_COLUMN,
} from '../../bookings/journey/attachments';
import type {DetailsReader} from '../../bookings/journey/hooks';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import type {Database} from '../../platform/database';
import {requireFound} from '../../platform/problemError';
import {getSlotId} from './bookedSlot';
import {CONSULTANT_COLUMNS, CONSULTANT_TABLES} from './calendar';
import {buildOnlineCountQuery} from './onDemandProviders';

interface ConsultRow extends Pick<
  ConsultDetails,
  | 'attachments'
  | 'consultant'
  | 'heldUntil'
  | 'mode'
  | 'rating'
  | 'requestedKind'
  | 'signedRecord'
> {
  slotProviderId: string | null;
  queue: {position: number; onlineCount: number} | null;
}

const MODES_BY_STRENGTH = `('{${CONSULT_MODES.join()}}'::text[])`;

// The mode is the weaker of the two sides' strongest.
const SELECT_CONSULT = `
  SELECT slot_provider_id AS "slotProviderId", requested_kind AS "requestedKind", rating, ${ATTACHMENTS_COLUMN},
    (SELECT to_json(signed) FROM (
       SELECT ${ATTACHMENT_FIELDS} FROM records JOIN files ON files.id = records.file_id
       WHERE records.id = $4::uuid AND records.withdrawn_at IS NULL
     ) signed) AS "signedRecord",
    (SELECT held_until FROM slot_reservations WHERE booking_id = booking.id AND held_until > $1::timestamptz) AS "heldUntil",
    (SELECT to_json(consultant) FROM (
       SELECT ${CONSULTANT_COLUMNS} FROM ${CONSULTANT_TABLES} WHERE users.id = coalesce(slot_provider_id, $2::uuid)
     ) consultant) AS consultant,
    (SELECT ${MODES_BY_STRENGTH}[min(strength)] FROM (
       SELECT max(array_position(${MODES_BY_STRENGTH}, mode)) AS strength FROM call_joins WHERE booking_id = booking.id GROUP BY party
     ) side HAVING count(*) = 2) AS mode,
    CASE WHEN queue_number IS NOT NULL THEN json_build_object(
      'position', (SELECT count(*) FROM consults other
                   WHERE other.queue_number <= booking.queue_number AND other.requested_kind = booking.requested_kind),
      'onlineCount', (${buildOnlineCountQuery('requested_kind')})) END AS queue
  FROM consults booking WHERE id = $3::uuid`;

export async function readConsultDetails(
  database: Database,
  booking: StoredBooking,
  {party, now}: DetailsReader,
): Promise<TypeDetails> {
  const [row] = await database.queryBatched<ConsultRow>(SELECT_CONSULT, [
    now,
    booking.providerId,
    booking.id,
    party === 'provider' ? booking.recordId : null,
  ]);
  const {
    slotProviderId,
    consultant,
    requestedKind,
    heldUntil,
    mode,
    attachments,
    signedRecord,
    rating,
    queue,
  } = requireFound(row);
  const remainingMs = (booking.dueAt ?? now).getTime() - now.getTime();
  return {
    slotId: slotProviderId ? getSlotId(slotProviderId, booking) : undefined,
    consult: {
      consultant,
      requestedKind,
      heldUntil: heldUntil && new Date(heldUntil).toISOString(),
      mode,
      attachments:
        party === 'provider' && isCancelled(booking) ? [] : attachments,
      signedRecord,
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
