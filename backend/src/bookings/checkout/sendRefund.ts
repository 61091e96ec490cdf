import type {OutboxHandler} from '../../platform/work/outbox';
import {
  runBookingTransaction,
  type BookingContext,
  type BookingTransaction,
} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {takeStep} from '../journey/takeStep';
import {updateRefundDeadline} from '../journey/updateRefundDeadline';
import {readPayment} from '../payments/payments';
import {
  completeRefund,
  REFUND_MESSAGE_KIND,
  type RefundMessage,
} from '../payments/refunds';
import {lockPayable} from './payable';

export function createRefundHandler(
  context: BookingContext,
): OutboxHandler<RefundMessage> {
  return {
    kind: REFUND_MESSAGE_KIND,
    async deliver(
      {database, paymentGateway},
      {refundId, paymentId, amountPaise},
    ) {
      const payment = await readPayment(database, paymentId);
      const {gatewayRef} = payment;
      if (!gatewayRef) {
        throw new Error(`Payment ${paymentId} has no gatewayRef to refund`);
      }
      const {refundRef} = await paymentGateway.refundCharge({
        idempotencyKey: refundId,
        gatewayRef,
        amountPaise,
      });
      await runBookingTransaction(context, async transaction => {
        const payable = await lockPayable(transaction, payment);
        if (await completeRefund(transaction, refundId, refundRef)) {
          await payable.recordRefund({amountPaise, refundRef});
        }
      });
    },
  };
}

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
