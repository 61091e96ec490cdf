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
  const [row] = await queryBookings<JobPatient & {events: BookingEvent[]}>(
    context,
    `SELECT ${JOB_COLUMNS}, ${EVENTS_COLUMN}
     FROM bookings JOIN patients ON patients.id = bookings.patient_id
     WHERE bookings.provider_id = $1 AND bookings.id = $2`,
    [user.id, params.id],
  );
  const job = requireFound(row);
  const now = context.clock.now();
  const details = await context.bookingHooks[job.type]?.readDetails?.(
    context.database,
    job,
    {party: 'provider', now},
  );
  return {...toJobView(job, now), ...details};
}
