import type {BookingStatus} from '@kushalam/domain/contract/bookings';
import type {Queryable} from '../../platform/database';
import type {Audience} from '../../platform/live/publishEvent';
import {requireFound} from '../../platform/problemError';

export interface Participation {
  status: BookingStatus;
  /** Every participant of the booking. */
  audience: Audience;
}

/** Throws `not_found` unless the user is the booking's patient, a consented manager or its verified provider. */
export async function requireParticipant(
  database: Queryable,
  userId: string,
  bookingId: string,
): Promise<Participation> {
  return requireFound(
    await database.queryOptional<Participation>(
      `SELECT bookings.status, json_build_object(
         'patientId', bookings.patient_id,
         'userIds', ARRAY(SELECT user_id FROM booking_participants WHERE booking_id = $2 AND member_id IS NULL)
       ) AS audience
       FROM bookings JOIN booking_participants participant ON participant.booking_id = bookings.id
       WHERE bookings.id = $2 AND participant.user_id = $1`,
      [userId, bookingId],
    ),
  );
}
