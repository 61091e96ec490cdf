import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';
import {updateRefundDeadline} from '../journey/updateRefundDeadline';

/** Tells each payer, once, that their refund has passed its due time. The retries continue. */
export async function announceDelayedRefunds(
  transaction: BookingTransaction,
  bookingId: string,
): Promise<void> {
  let booking = await lockBooking(transaction, bookingId);
  const refunds = await transaction.query<{
    payerId: string;
    amountPaise: number;
  }>(
    `UPDATE refunds SET is_delayed = true FROM payments
     WHERE payments.id = refunds.payment_id AND payments.booking_id = $1
       AND refunds.gateway_ref IS NULL AND NOT refunds.is_delayed AND refunds.due_at <= $2
     RETURNING payments.payer_id AS "payerId", refunds.amount_paise AS "amountPaise"`,
    [bookingId, transaction.now],
  );
  for (const {payerId, amountPaise} of refunds) {
    booking = await takeStep(transaction, booking, {
      step: 'refund_delayed',
      party: 'system',
      detail: {amountPaise},
      notifiedPayerId: payerId,
    });
  }
  await updateRefundDeadline(transaction, booking);
}
