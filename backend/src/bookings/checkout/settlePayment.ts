import type {Charge} from '../../adapters';
import {enqueueMessages} from '../../platform/work/outbox';
import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import type {StoredBooking} from '../journey/storedBooking';
import {startRefund, takeStep} from '../journey/takeStep';
import {
  markPaymentTimedOut,
  readPayment,
  recordCharge,
  type StoredPayment,
} from '../payments/payments';
import {receiptOutboxHandler} from './fileReceipt';

export function isTimedOut(payment: StoredPayment, now: Date): boolean {
  return payment.state === 'pending' && new Date(payment.expiresAt) <= now;
}

/** False once the attempt has been marked failed or the booking has been cancelled. */
function isAwaited(booking: StoredBooking, payment: StoredPayment): boolean {
  return payment.state === 'pending' && booking.stage === 'payment_pending';
}

async function receiveMoney(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payment: StoredPayment,
): Promise<void> {
  const detail = {amountPaise: payment.amountPaise, method: payment.method};
  await enqueueMessages(transaction, receiptOutboxHandler, [
    {paymentId: payment.id},
  ]);
  if (isAwaited(booking, payment)) {
    await takeStep(transaction, booking, {
      step: 'paid',
      party: 'family',
      actorId: payment.payerId,
      detail,
    });
    return;
  }
  const updated = await takeStep(transaction, booking, {
    step: 'paid_late',
    party: 'system',
    detail,
  });
  await startRefund(transaction, updated, payment);
}

async function failAttempt(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payment: StoredPayment,
  reasonCode: 'payment_refused' | 'payment_timeout',
): Promise<void> {
  if (!isAwaited(booking, payment)) {
    return;
  }
  // The payer sees an immediate refusal in the response, and needs a notice only for a later one.
  const isImmediate = reasonCode === 'payment_refused' && !payment.gatewayRef;
  await takeStep(transaction, booking, {
    step: 'payment_failed',
    party: 'system',
    detail: {amountPaise: payment.amountPaise, reasonCode},
    notifiedPayerId: isImmediate ? undefined : payment.payerId,
  });
}

/** Applies the gateway's answer, or its absence (`charge` is null). The first final answer wins. */
export async function settlePayment(
  transaction: BookingTransaction,
  {id, bookingId}: Pick<StoredPayment, 'id' | 'bookingId'>,
  charge: Charge | null,
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const payment = await readPayment(transaction, id);
  if (payment.settledAt) {
    return;
  }
  if (charge) {
    await recordCharge(transaction, id, charge);
  }
  if (charge?.state === 'success') {
    await receiveMoney(transaction, booking, payment);
  } else if (charge?.state === 'failed') {
    await failAttempt(transaction, booking, payment, 'payment_refused');
  } else if (isTimedOut(payment, transaction.now)) {
    await markPaymentTimedOut(transaction, id);
    await failAttempt(transaction, booking, payment, 'payment_timeout');
  }
}
