import pTimeout from 'p-timeout';
import type {Charge} from '../../adapters';
import type {Context} from '../../platform/context';
import {runBookingTransaction, type BookingContext} from '../journey/hooks';
import {
  isTimedOut,
  readPayment,
  type StoredPayment,
} from '../payments/payments';
import {settlePayment} from './settlePayment';

const GATEWAY_TIMEOUT_MS = 8_000;

/** Returns null if the gateway gives no answer. */
async function fetchCharge(
  {paymentGateway, logger}: Context,
  payment: StoredPayment,
): Promise<Charge | null> {
  const {id, gatewayRef, amountPaise, method} = payment;
  try {
    const charge = gatewayRef
      ? paymentGateway.getCharge(gatewayRef)
      : paymentGateway.createCharge({idempotencyKey: id, amountPaise, method});
    return await pTimeout(charge, {milliseconds: GATEWAY_TIMEOUT_MS});
  } catch (error) {
    logger.warn({error, paymentId: id}, 'payment gateway call failed');
    return null;
  }
}

/** Asks the gateway about an unsettled payment, outside any transaction, and applies the answer. */
export async function syncPayment(
  context: BookingContext,
  paymentId: string,
): Promise<{payment: StoredPayment; isGatewayReachable: boolean}> {
  const payment = await readPayment(context.database, paymentId);
  if (payment.settledAt) {
    return {payment, isGatewayReachable: true};
  }
  const charge = await fetchCharge(context, payment);
  const isGatewayReachable = charge !== null;
  const hasChanged =
    charge && (charge.state !== 'pending' || !payment.gatewayRef);
  if (!hasChanged && !isTimedOut(payment, context.clock.now())) {
    return {payment, isGatewayReachable};
  }
  await runBookingTransaction(context, transaction =>
    settlePayment(transaction, payment, charge),
  );
  return {
    payment: await readPayment(context.database, paymentId),
    isGatewayReachable,
  };
}
