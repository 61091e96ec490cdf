import type {Queue} from '@kushalam/domain/contract/consults';
import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import {getJob} from '../../bookings/journey/getJob';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../../bookings/journey/hooks';
import {
  lockBooking,
  lockVerifiedProvider,
} from '../../bookings/journey/lockBooking';
import {takeStep} from '../../bookings/journey/takeStep';
import {isOffered} from '../../bookings/visits/updateVisit';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {lockConsultant} from './calendar';
import {SELECT_ON_DEMAND_STATE} from './onDemandProviders';

async function isRequestedKind(
  transaction: BookingTransaction,
  bookingId: string,
  providerId: string,
): Promise<boolean> {
  const rows = await transaction.query(
    'SELECT FROM consults, providers WHERE id = $1 AND user_id = $2 AND kind = requested_kind',
    [bookingId, providerId],
  );
  return rows.length > 0;
}

async function assignProvider(
  transaction: BookingTransaction,
  bookingId: string,
  providerId: string,
): Promise<void> {
  await lockVerifiedProvider(transaction, providerId);
  const booking = await lockBooking(transaction, bookingId);
  if (
    !booking.isPaid ||
    !(await isRequestedKind(transaction, bookingId, providerId))
  ) {
    throw new ProblemError('not_found');
  }
  if (!isOffered(booking)) {
    throw new ProblemError(
      booking.providerId === providerId ? 'step_already_taken' : 'offer_closed',
    );
  }
  await lockConsultant(transaction, providerId);
  const {onDemand, currentJobId} = await transaction.queryOne<
    Omit<Queue, 'items'>
  >(SELECT_ON_DEMAND_STATE, [providerId]);
  if (!onDemand || currentJobId) {
    throw new ProblemError(onDemand ? 'doctor_busy' : 'on_demand_off');
  }
  await takeStep(transaction, booking, {
    step: 'confirmed',
    party: 'provider',
    actorId: providerId,
    detail: {providerId},
  });
}

export async function acceptConsultNow(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.acceptConsultNow>,
): Promise<Job> {
  await runBookingTransaction(
    context,
    transaction =>
      assignProvider(transaction, request.params.id, request.user.id),
    request.idempotencyKey,
  );
  return getJob(context, request);
}
