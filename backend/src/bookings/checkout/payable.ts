import {CHECKOUT_TEXTS} from '@kushalam/domain/bookings/data/checkoutTexts';
import {
  getStepDetailText,
  getStepTitle,
} from '@kushalam/domain/bookings/describeStep';
import type {StepDetail} from '@kushalam/domain/bookings/journeyState';
import type {LocalizedText} from '@kushalam/domain/language';
import {formatRupees} from '@kushalam/domain/money';
import {notifyAccount} from '../../people/notices/sendNotice';
import {createMessage, type Message} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import type {BookingTransaction} from '../journey/hooks';
import {lockBooking} from '../journey/lockBooking';
import {createBookingNotice, packageRefundSms} from '../journey/messages';
import type {StoredBooking} from '../journey/storedBooking';
import {startRefund, takeStep} from '../journey/takeStep';
import {updateRefundDeadline} from '../journey/updateRefundDeadline';
import {
  grantCredits,
  lockCredits,
  publishCreditChange,
} from '../packages/credits';
import type {StoredPayment} from '../payments/payments';
import {insertRefund} from '../payments/refunds';

const PACKAGE_NAME: LocalizedText = {en: 'Package', hi: 'पैकेज', te: 'ప్యాకేజీ'};

/** The booking or package purchase that one payment is for, locked. */
interface Payable {
  /** False once a booking is cancelled. */
  isAwaitingPayment: boolean;
  receiptDelayMinutes?: number;
  acceptPayment(): Promise<unknown>;
  refundLatePayment(): Promise<unknown>;
  recordFailure(detail: StepDetail, notifiesPayer: boolean): Promise<unknown>;
  recordRefund(detail: StepDetail): Promise<unknown>;
}

/** Takes the `paid` step, and the confirmation of a provider who agreed before payment. */
export async function markBookingPaid(
  transaction: BookingTransaction,
  booking: StoredBooking,
  payerId: string,
  method: StepDetail['method'],
): Promise<void> {
  const paidBooking = await takeStep(transaction, booking, {
    step: 'paid',
    party: 'family',
    actorId: payerId,
    detail: {amountPaise: booking.amountPaise, method},
  });
  const hooks = transaction.bookingHooks[booking.type];
  if (!hooks?.claimProvider) {
    return;
  }
  const providerId = await hooks.claimProvider(transaction, paidBooking);
  await takeStep(transaction, paidBooking, {
    step: providerId ? 'confirmed' : 'unaccepted',
    party: 'system',
    detail: {providerId},
  });
}

function toBookingPayable(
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

/** A purchase has no timeline, so its payer gets each step as a notice. */
function toPurchasePayable(
  transaction: Transaction,
  {id, payerId, amountPaise, packageCreditId}: StoredPayment,
): Payable {
  function notifyPayer(
    step: string,
    detail: StepDetail,
    sms?: Message<string>,
  ): Promise<void> {
    const source = {texts: CHECKOUT_TEXTS};
    const notice = createBookingNotice(
      `package_${step}`,
      getStepTitle(source, step, detail),
      [PACKAGE_NAME, getStepDetailText(source, [], detail)],
    );
    return notifyAccount(transaction, payerId, {
      notice,
      sms,
      target: {type: 'packages'},
    });
  }

  return {
    isAwaitingPayment: packageCreditId !== null,
    async acceptPayment() {
      await grantCredits(transaction, id);
      await publishCreditChange(transaction, payerId);
    },
    async refundLatePayment() {
      await insertRefund(transaction, id, amountPaise);
      await notifyPayer('refund_started', {amountPaise});
    },
    async recordFailure(detail, notifiesPayer) {
      await publishCreditChange(transaction, payerId);
      if (notifiesPayer) {
        await notifyPayer('payment_failed', detail);
      }
    },
    async recordRefund(detail) {
      const buyer = await transaction.queryOne<{name: string}>(
        'SELECT name FROM users WHERE id = $1',
        [payerId],
      );
      const sms = createMessage(packageRefundSms, {
        amount: formatRupees(amountPaise),
        buyerName: buyer.name,
        refundRef: detail.refundRef ?? '',
      });
      await notifyPayer('refund_completed', detail, sms);
    },
  };
}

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
