import {paymentRoutes, type Payment} from '@kushalam/domain/contract/payments';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFormat} from '../../hooks/useFormat';
import Callout from '../Callout';
import Card from '../Card';
import PaymentPending from '../bookings/PaymentPending';

interface PurchaseStatusProps {
  startedPayment: Payment;
  onSettled: () => unknown;
}

/** Follows a package's payment to its outcome. */
export default function PurchaseStatus({
  startedPayment,
  onSettled,
}: PurchaseStatusProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: payment = startedPayment} = useApiQuery(
    paymentRoutes.getPayment,
    {params: {id: startedPayment.id}},
    {persist: false, events: ['credits.changed']},
  );

  switch (payment.state) {
    case 'pending':
      return (
        <Card tone="amber">
          <PaymentPending payment={payment} onSettled={onSettled} />
        </Card>
      );
    case 'success':
      return (
        <Callout
          tone="mint"
          icon="check-circle"
          title={t('packages.paid', {
            amount: format.money(payment.amountPaise),
          })}
          message={t('packages.howToUse')}
        />
      );
    default:
      return (
        <Callout icon="error-outline" message={t('bookings.payment.failed')} />
      );
  }
}
