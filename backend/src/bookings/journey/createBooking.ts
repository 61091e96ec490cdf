import {getEntry} from '@kushalam/domain/bookings/journey';
import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {RouteRequest} from '../../platform/http/endpoint';
import {getBooking} from './getBooking';
import {runBookingTransaction, type BookingContext} from './hooks';

export async function createBooking(
  context: BookingContext,
  {
    user,
    body,
    idempotencyKey,
  }: RouteRequest<typeof bookingRoutes.createBooking>,
): Promise<Booking> {
  const hooks = getEntry(context.bookingHooks, body.type);
  const {id} = await runBookingTransaction(
    context,
    transaction => hooks.createBooking(transaction, user.id, body),
    idempotencyKey,
  );
  return getBooking(context, {user, params: {id}});
}
