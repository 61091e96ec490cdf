import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import {publishBookingChange} from '../../bookings/journey/announceStep';
import {setAttachments} from '../../bookings/journey/attachments';
import {changeBooking} from '../../bookings/journey/changeBooking';
import type {BookingContext} from '../../bookings/journey/hooks';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

export function attachPrescription(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.attachPrescription>,
): Promise<Booking> {
  return changeBooking(context, request, async (transaction, booking) => {
    if (booking.type !== 'medicine' || booking.status !== 'created') {
      throw new ProblemError('step_not_allowed');
    }
    await setAttachments(
      transaction,
      booking.id,
      [request.body.recordId],
      'prescription',
    );
    await publishBookingChange(transaction, booking);
  });
}
