import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import {publishBookingChange} from '../../bookings/journey/announceStep';
import {setAttachments} from '../../bookings/journey/attachments';
import {changeBooking} from '../../bookings/journey/changeBooking';
import type {BookingContext} from '../../bookings/journey/hooks';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {announceOrder} from './announceOrder';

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
    // The family agreed to show one record. Replacing it hides it, and does not show the new one.
    await transaction.query(
      'UPDATE medicine_orders SET shown_record_id = NULL WHERE id = $1 AND shown_record_id <> $2',
      [booking.id, request.body.recordId],
    );
    await announceOrder(transaction, booking.id);
    await publishBookingChange(transaction, booking);
  });
}
