import type {Payment, paymentRoutes} from '@kushalam/domain/contract/payments';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import type {BookingContext} from '../journey/hooks';
import {
  PAYMENT_COLUMNS,
  toPaymentView,
  type StoredPayment,
} from '../payments/payments';
import {syncPayment} from './syncPayment';

export async function getPayment(
  context: BookingContext,
  {user, params}: RouteRequest<typeof paymentRoutes.getPayment>,
): Promise<Payment> {
  const stored = requireFound(
    await context.database.queryOptional<StoredPayment>(
      `SELECT ${PAYMENT_COLUMNS}
       FROM payments
       LEFT JOIN bookings ON bookings.id = payments.booking_id
       LEFT JOIN patient_access access ON access.user_id = $1 AND access.patient_id = bookings.patient_id
       WHERE payments.id = $2 AND (payments.payer_id = $1 OR access.member_id IS NOT NULL)`,
      [user.id, params.id],
    ),
  );
  if (stored.state !== 'pending') {
    return toPaymentView(stored, user.id);
  }
  const {payment} = await syncPayment(context, params.id);
  return toPaymentView(payment, user.id);
}
