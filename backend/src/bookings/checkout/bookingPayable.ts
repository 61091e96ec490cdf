import type {BookingTransaction} from '../journey/hooks';
import type {StoredBooking} from '../journey/storedBooking';
import {startRefund, takeStep} from '../journey/takeStep';
import {updateRefundDeadline} from '../journey/updateRefundDeadline';
import type {StoredPayment} from '../payments/payments';
import {markBookingPaid} from './markBookingPaid';
import type {Payable} from './payable';

export function toBookingPayable(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payment: StoredPayment,
): Payable {
  const {payerId, amountPaise, method} = payment;
  return {
    isAwaitingPayment: booking.stage === 'payment_pending',
    receiptDelayMinutes:
      transaction.bookingHooks[booking.type]?.receiptDelayMinutes,
    acceptPayment: () => markBookingPaid(transaction, booking, payerId, method),
    async refundLatePayment() {
      const updated = await takeStep(transaction, booking, {
        step: 'paid_late',
        party: 'system',
        detail: {amountPaise, method},
      });
      await startRefund(transaction, updated, payment);
    },
    recordFailure: (detail, notifiesPayer) =>
      takeStep(transaction, booking, {
        step: 'payment_failed',
        party: 'system',
        detail,
        notifiedPayerId: notifiesPayer ? payerId : undefined,
      }),
    async recordRefund(detail) {
      const updated = await updateRefundDeadline(transaction, booking);
      await takeStep(transaction, updated, {
        step: 'refund_completed',
        party: 'system',
        detail: {...detail, hasPendingRefunds: updated.refundDueAt !== null},
        notifiedPayerId: payerId,
      });
    },
  };
}
