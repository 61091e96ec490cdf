import {PAYMENT_TIMEOUT_MINUTES} from '@kushalam/domain/bookings/checkoutSteps';
import type {Payment} from '@kushalam/domain/contract/payments';
import {addMinutes} from '@kushalam/domain/time';
import type {Charge} from '../../adapters';
import type {Queryable, Transaction} from '../../platform/database';
import {issueReceiptNumber} from './issueReceiptNumber';

export interface StoredPayment extends Payment {
  payerId: string;
  /** The purchase that the payment is for, if it is for no booking. */
  packageCreditId: string | null;
  createdAt: string;
  settledAt: string | null;
  receiptNumber: string | null;
  receiptRecordId: string | null;
}

export const PAYMENT_COLUMNS = `
  payments.id, payments.booking_id AS "bookingId", payments.payer_id AS "payerId",
  payments.package_credit_id AS "packageCreditId",
  payments.method, payments.amount_paise AS "amountPaise", payments.state,
  payments.gateway_ref AS "gatewayRef", payments.checkout_url AS "checkoutUrl",
  payments.refunded_paise AS "refundedPaise", payments.created_at AS "createdAt",
  payments.expires_at AS "expiresAt", payments.settled_at AS "settledAt",
  payments.receipt_number AS "receiptNumber", payments.receipt_record_id AS "receiptRecordId"`;

export function isTimedOut(payment: StoredPayment, now: Date): boolean {
  return payment.state === 'pending' && new Date(payment.expiresAt) <= now;
}

export function toPaymentView(payment: StoredPayment, userId: string): Payment {
  const canCheckOut = payment.state === 'pending' && payment.payerId === userId;
  return {
    id: payment.id,
    bookingId: payment.bookingId,
    method: payment.method,
    amountPaise: payment.amountPaise,
    state: payment.state,
    gatewayRef: payment.gatewayRef,
    checkoutUrl: canCheckOut ? payment.checkoutUrl : null,
    refundedPaise: payment.refundedPaise,
    expiresAt: new Date(payment.expiresAt).toISOString(),
  };
}

export function readPayment(
  database: Queryable,
  paymentId: string,
): Promise<StoredPayment> {
  return database.queryOne(
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`,
    [paymentId],
  );
}

export function findPendingPurchase(
  database: Queryable,
  payerId: string,
): Promise<StoredPayment | undefined> {
  return database.queryOptional(
    `SELECT ${PAYMENT_COLUMNS} FROM payments
     WHERE payer_id = $1 AND state = 'pending' AND package_credit_id IS NOT NULL`,
    [payerId],
  );
}

export function insertPayment(
  transaction: Transaction,
  payment: Pick<
    StoredPayment,
    'bookingId' | 'packageCreditId' | 'payerId' | 'method' | 'amountPaise'
  >,
): Promise<StoredPayment> {
  const {bookingId, packageCreditId, payerId, method, amountPaise} = payment;
  const expiresAt = addMinutes(transaction.now, PAYMENT_TIMEOUT_MINUTES);
  return transaction.queryOne(
    `INSERT INTO payments (booking_id, package_credit_id, payer_id, method, amount_paise, state, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6, $7) RETURNING ${PAYMENT_COLUMNS}`,
    [
      bookingId,
      packageCreditId,
      payerId,
      method,
      amountPaise,
      transaction.now,
      expiresAt,
    ],
  );
}

/** Stores the gateway's answer for an unsettled payment. A success takes the next receipt number. */
export async function recordCharge(
  transaction: Transaction,
  paymentId: string,
  charge: Charge,
): Promise<void> {
  if (charge.state === 'pending') {
    await transaction.query(
      'UPDATE payments SET gateway_ref = $2, checkout_url = $3 WHERE id = $1 AND gateway_ref IS NULL',
      [paymentId, charge.gatewayRef, charge.checkoutUrl],
    );
    return;
  }
  const receiptNumber =
    charge.state === 'success' ? await issueReceiptNumber(transaction) : null;
  await transaction.query(
    'UPDATE payments SET gateway_ref = $2, state = $3, settled_at = $4, receipt_number = $5 WHERE id = $1',
    [
      paymentId,
      charge.gatewayRef,
      charge.state,
      transaction.now,
      receiptNumber,
    ],
  );
}

/** The payment stays unsettled, because its money may still arrive. */
export async function markPaymentTimedOut(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  await transaction.query(
    "UPDATE payments SET state = 'failed' WHERE id = $1",
    [paymentId],
  );
}
