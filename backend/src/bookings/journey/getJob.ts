import type {BookingEvent} from '@kushalam/domain/bookings/timeline';
import type {Job} from '@kushalam/domain/contract/jobs';
import {requireFound} from '../../platform/problemError';
import type {BookingRequest} from './getBooking';
import type {BookingContext} from './hooks';
import {JOB_COLUMNS, toJobView, type JobPatient} from './jobView';
import {queryBookings} from './queryBookings';
import {EVENTS_COLUMN} from './storedBooking';

export async function getJob(
  context: BookingContext,
  {user, params}: BookingRequest,
): Promise<Job> {
  const [job] = await queryBookings<JobPatient & {events: BookingEvent[]}>(
    context,
    `SELECT ${JOB_COLUMNS}, ${EVENTS_COLUMN}
     FROM bookings JOIN patients ON patients.id = bookings.patient_id
     WHERE bookings.provider_id = $1 AND bookings.id = $2`,
    [user.id, params.id],
  );
  return toJobView(requireFound(job), context.clock.now());
}
