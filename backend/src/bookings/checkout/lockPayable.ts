import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {lockCredits} from '../packages/credits';
import type {StoredPayment} from '../payments/payments';
import {toBookingPayable} from './bookingPayable';
import type {Payable} from './payable';
import {toPurchasePayable} from './purchasePayable';

export async function lockPayable(
  transaction: BookingTransaction,
  payment: StoredPayment,
): Promise<Payable> {
  if (payment.bookingId) {
    const booking = await lockBooking(transaction, payment.bookingId);
    return toBookingPayable(transaction, booking, payment);
  }
  await lockCredits(transaction, payment.payerId);
  return toPurchasePayable(transaction, payment);
}
