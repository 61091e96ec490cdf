import {addMinutes} from '@kushalam/domain/time';
import type {Charge} from '../../adapters';
import {enqueueMessages} from '../../platform/work/outbox';
import type {BookingTransaction} from '../journey/hooks';
import {
  isTimedOut,
  markPaymentTimedOut,
  readPayment,
  recordCharge,
  type StoredPayment,
} from '../payments/payments';
import {receiptOutboxHandler} from './fileReceipt';
import {lockPayable} from './lockPayable';

/** Applies the gateway's answer, or its absence (`charge` is null). The first final answer wins. */
export async function settlePayment(
  transaction: BookingTransaction,
  unlockedPayment: StoredPayment,
  charge: Charge | null,
): Promise<void> {
  const {id, amountPaise} = unlockedPayment;
  const payable = await lockPayable(transaction, unlockedPayment);
  const payment = await readPayment(transaction, id);
  if (payment.settledAt) {
    return;
  }
  if (charge) {
    await recordCharge(transaction, id, charge);
  }
  const isAwaited = payment.state === 'pending' && payable.isAwaitingPayment;
  if (charge?.state === 'success') {
    await enqueueMessages(
      transaction,
      receiptOutboxHandler,
      [{paymentId: id}],
      addMinutes(transaction.now, payable.receiptDelayMinutes ?? 0),
    );
    await (isAwaited ? payable.acceptPayment() : payable.refundLatePayment());
    return;
  }
  const isRefused = charge?.state === 'failed';
  const hasTimedOut = !isRefused && isTimedOut(payment, transaction.now);
  if (hasTimedOut) {
    await markPaymentTimedOut(transaction, id);
  }
  if (isAwaited && (isRefused || hasTimedOut)) {
    const reasonCode = isRefused ? 'payment_refused' : 'payment_timeout';
    // The payer sees an immediate refusal in the response, and needs a notice only for a later one.
    const notifiesPayer = hasTimedOut || payment.gatewayRef !== null;
    await payable.recordFailure({amountPaise, reasonCode}, notifiesPayer);
  }
}
