import type {OutboxHandler} from '../../platform/work/outbox';
import {runBookingTransaction, type BookingContext} from '../journey/hooks';
import {readPayment} from '../payments/payments';
import {
  completeRefund,
  REFUND_MESSAGE_KIND,
  type RefundMessage,
} from '../payments/refunds';
import {lockPayable} from './lockPayable';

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
