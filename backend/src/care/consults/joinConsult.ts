import {checkStep} from '@kushalam/domain/bookings/applyStep';
import {getEntry} from '@kushalam/domain/bookings/journey';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {ConsultMode} from '@kushalam/domain/contract/consults';
import {publishBookingChange} from '../../bookings/journey/announceStep';
import type {BookingTransaction} from '../../bookings/journey/hooks';
import {lockBooking} from '../../bookings/journey/lockBooking';
import {takeStep} from '../../bookings/journey/takeStep';
import {ProblemError, requireFound} from '../../platform/problemError';

const JOIN_STEPS = {family: 'patient_joined', provider: 'provider_joined'};

interface Join {
  bookingId: string;
  userId: string;
  mode: ConsultMode;
}

export interface CallAccess {
  party: keyof typeof JOIN_STEPS;
  patientId: string;
  providerId: string;
}

/**
 * Records a join; only each side's first is a step. Throws `not_found` unless the user is a party
 * to the consult, and `call_not_open` outside its time.
 */
export async function joinConsult(
  transaction: BookingTransaction,
  {bookingId, userId, mode}: Join,
): Promise<CallAccess> {
  const booking = await lockBooking(transaction, bookingId);
  requireFound(
    await transaction.queryOptional(
      'SELECT id FROM consults JOIN booking_participants ON booking_id = id WHERE id = $1 AND user_id = $2',
      [bookingId, userId],
    ),
  );
  const {patientId, providerId} = booking;
  const party = userId === providerId ? 'provider' : 'family';
  const step = JOIN_STEPS[party];
  const journey = getJourney(booking.type);
  if (
    !providerId ||
    checkStep(journey, booking, step, party, transaction.now)
  ) {
    throw new ProblemError('call_not_open');
  }
  const newJoin = await transaction.queryOptional(
    `INSERT INTO call_joins (booking_id, user_id, party, mode, joined_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING mode`,
    [booking.id, userId, party, mode, transaction.now],
  );
  const {transitions} = getEntry(journey.stages, booking.stage);
  if (transitions[step] !== booking.stage) {
    await takeStep(transaction, booking, {step, party, actorId: userId});
  } else if (newJoin) {
    await publishBookingChange(transaction, booking, [providerId]);
  }
  return {party, patientId, providerId};
}
