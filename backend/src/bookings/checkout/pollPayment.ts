import {DAY_MINUTES, MINUTE_MS} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {enqueueMessages, type OutboxHandler} from '../../platform/work/outbox';
import type {BookingContext} from '../journey/hooks';
import type {StoredPayment} from '../payments/payments';
import {syncPayment} from './syncPayment';

const MESSAGE_KIND = 'payment_poll';
const MIN_INTERVAL_MS = 5_000;
/** The interval is the payment's age divided by this: one minute at the 15-minute timeout. */
const AGE_DIVISOR = 15;
/** Money can still arrive after the timeout, and must then be refunded. */
const POLL_AFTER_TIMEOUT_MS = DAY_MINUTES * MINUTE_MS;

export function schedulePaymentPoll(
  transaction: Transaction,
  payment: StoredPayment,
): Promise<void> {
  const nowMs = transaction.now.getTime();
  const ageMs = nowMs - Date.parse(payment.createdAt);
  const pollAtMs = Math.min(
    nowMs + Math.max(MIN_INTERVAL_MS, ageMs / AGE_DIVISOR),
    payment.state === 'pending' ? Date.parse(payment.expiresAt) : Infinity,
  );
  return enqueueMessages(
    transaction,
    {kind: MESSAGE_KIND},
    [{paymentId: payment.id}],
    new Date(pollAtMs),
  );
}

/** Settles payments while the app is closed. */
export function createPaymentPollHandler(
  context: BookingContext,
): OutboxHandler<{paymentId: string}> {
  return {
    kind: MESSAGE_KIND,
    async deliver({clock, database}, {paymentId}) {
      const {payment, isGatewayReachable} = await syncPayment(
        context,
        paymentId,
      );
      const pollUntilMs = Date.parse(payment.expiresAt) + POLL_AFTER_TIMEOUT_MS;
      const isAbandoned =
        isGatewayReachable && clock.now().getTime() >= pollUntilMs;
      if (!payment.settledAt && !isAbandoned) {
        await database.runTransaction(transaction =>
          schedulePaymentPoll(transaction, payment),
        );
      }
    },
  };
}
