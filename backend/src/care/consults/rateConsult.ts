import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import {changeBooking} from '../../bookings/journey/changeBooking';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeStep} from '../../bookings/journey/takeStep';
import type {RouteRequest} from '../../platform/http/endpoint';

export function rateConsult(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.rateConsult>,
): Promise<Booking> {
  return changeBooking(context, request, async (transaction, booking) => {
    await takeStep(transaction, booking, {
      step: 'rated',
      party: 'family',
      actorId: request.user.id,
    });
    await transaction.query(
      `WITH consult AS (UPDATE consults SET rating = $3 WHERE id = $1)
       UPDATE consultants SET rating_sum = rating_sum + $3, rating_count = rating_count + 1
       WHERE provider_id = $2`,
      [booking.id, booking.providerId, request.body.stars],
    );
  });
}
