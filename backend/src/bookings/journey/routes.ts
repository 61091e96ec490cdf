import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {createBooking} from './createBooking';
import {delayJob} from './delayJob';
import {dropJob} from './dropJob';
import {getBooking} from './getBooking';
import {getJob} from './getJob';
import type {BookingContext} from './hooks';
import {listBookings} from './listBookings';
import {lockBooking} from './lockBooking';
import {createJobReleaseHandler} from './releaseProviderJobs';
import {getBookingAvailability, rescheduleBooking} from './rescheduleBooking';

export function createJourneyFeature(context: BookingContext): Feature {
  const {bookingHooks} = context;
  return {
    endpoints: [
      createEndpoint(context, bookingRoutes.createBooking, createBooking),
      createEndpoint(context, bookingRoutes.listBookings, listBookings),
      createEndpoint(context, bookingRoutes.getBooking, getBooking),
      createEndpoint(
        context,
        bookingRoutes.getBookingAvailability,
        getBookingAvailability,
      ),
      createEndpoint(
        context,
        bookingRoutes.rescheduleBooking,
        rescheduleBooking,
      ),
      createEndpoint(context, jobRoutes.dropJob, dropJob),
      createEndpoint(context, jobRoutes.getJob, getJob),
      createEndpoint(context, jobRoutes.delayJob, delayJob),
    ],
    outboxHandlers: [createJobReleaseHandler(context)],
    sweeps: [
      {
        table: 'bookings',
        dueColumn: 'deadline_at',
        async processRow(transaction, bookingId) {
          // Locking a booking takes its due step.
          await lockBooking({...transaction, bookingHooks}, bookingId);
        },
      },
    ],
  };
}
