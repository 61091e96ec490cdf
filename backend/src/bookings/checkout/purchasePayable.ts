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
import {createBookingNotice, packageRefundSms} from '../journey/messages';
import {grantCredits, publishCreditChange} from '../packages/credits';
import type {StoredPayment} from '../payments/payments';
import {insertRefund} from '../payments/refunds';
import type {Payable} from './payable';

const PACKAGE_NAME: LocalizedText = {en: 'Package', hi: 'पैकेज', te: 'ప్యాకేజీ'};

/** A purchase has no timeline, so its payer gets each step as a notice. */
export function toPurchasePayable(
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
