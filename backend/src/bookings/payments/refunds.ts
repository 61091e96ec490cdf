import {REFUND_DUE_MINUTES} from '@kushalam/domain/bookings/checkoutSteps';
import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {enqueueMessages} from '../../platform/work/outbox';

export const REFUND_MESSAGE_KIND = 'refund';

export interface RefundMessage {
  refundId: string;
  paymentId: string;
  amountPaise: number;
}

/** A constraint fails the transaction if the payment's refunds would exceed it. */
export async function insertRefund(
  transaction: Transaction,
  paymentId: string,
  amountPaise: number,
): Promise<void> {
  const {refundId} = await transaction.queryOne<{refundId: string}>(
    `WITH payment AS (
       UPDATE payments SET refund_started_paise = refund_started_paise + $2
       WHERE id = $1 AND state IN ('success', 'refunded') RETURNING id
     )
     INSERT INTO refunds (payment_id, amount_paise, created_at, due_at)
     SELECT id, $2, $3, $4 FROM payment RETURNING id AS "refundId"`,
    [
      paymentId,
      amountPaise,
      transaction.now,
      addMinutes(transaction.now, REFUND_DUE_MINUTES),
    ],
  );
  await enqueueMessages<RefundMessage>(
    transaction,
    {kind: REFUND_MESSAGE_KIND},
    [{refundId, paymentId, amountPaise}],
  );
}

/** Returns false if the refund was already completed. */
export async function completeRefund(
  transaction: Transaction,
  refundId: string,
  refundRef: string,
): Promise<boolean> {
  const payments = await transaction.query(
    `WITH refund AS (
       UPDATE refunds SET gateway_ref = $2 WHERE id = $1 AND gateway_ref IS NULL
       RETURNING payment_id, amount_paise
     )
     UPDATE payments SET state = 'refunded', refunded_paise = refunded_paise + refund.amount_paise
     FROM refund WHERE payments.id = refund.payment_id RETURNING payments.id`,
    [refundId, refundRef],
  );
  return payments.length > 0;
}
