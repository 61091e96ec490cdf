import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {RouteRequest} from '../../platform/http/endpoint';
import {changeBooking} from '../journey/changeBooking';
import type {BookingContext} from '../journey/hooks';
import {spendCredit} from '../packages/credits';
import {markBookingPaid} from './markBookingPaid';
import {startCheckout} from './startCheckout';

export function payWithCredit(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.payWithCredit>,
): Promise<Booking> {
  const payerId = request.user.id;
  return changeBooking(context, request, async (transaction, unpaidBooking) => {
    const booking = await startCheckout(transaction, unpaidBooking, payerId);
    const packageCreditId = await spendCredit(transaction, payerId, {
      type: booking.type,
      itemIds: booking.items.map(item => item.id),
    });
    await transaction.query(
      'UPDATE bookings SET package_credit_id = $2, payer_id = $3, payment_id = NULL WHERE id = $1',
      [booking.id, packageCreditId, payerId],
    );
    await markBookingPaid(
      transaction,
      {...booking, packageCreditId, payerId, paymentId: null},
      payerId,
      'credit',
    );
  });
}
