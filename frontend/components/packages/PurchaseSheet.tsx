import {packageRoutes, type Package} from '@kushalam/domain/contract/packages';
import type {Payment, PaymentMethod} from '@kushalam/domain/contract/payments';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenCheckout} from '../../hooks/bookings/usePayment';
import {useApiMutation} from '../../hooks/useApiMutation';
import Card from '../Card';
import ErrorMessage from '../ErrorMessage';
import Sheet from '../Sheet';
import Text from '../Text';
import PaymentForm from '../bookings/PaymentForm';
import PackageSummary from './PackageSummary';

interface PurchaseSheetProps {
  item: Package;
  /** Called with a payment that is pending or has succeeded. */
  onPaymentStarted: (payment: Payment) => void;
  onClose: () => void;
}

export default function PurchaseSheet({
  item,
  onPaymentStarted,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const {t} = useTranslation();
  const openCheckout = useOpenCheckout();
  const [method, setMethod] = useState<PaymentMethod>('upi');
  const purchase = useApiMutation(packageRoutes.buyPackage, {
    onSuccess(payment) {
      if (payment.state !== 'failed') {
        openCheckout(payment);
        onPaymentStarted(payment);
      }
    },
  });

  return (
    <Sheet
      isVisible
      title={t('bookings.checkout.review')}
      onClose={() => {
        if (!purchase.isPending) {
          onClose();
        }
      }}
      footer={
        <>
          {purchase.data?.state === 'failed' && (
            <ErrorMessage message={t('bookings.payment.failed')} />
          )}
          <PaymentForm
            amountPaise={item.pricePaise}
            method={method}
            onChangeMethod={setMethod}
            isPaying={purchase.isPending}
            error={purchase.error}
            onPay={() =>
              purchase.mutate({
                params: {id: item.id},
                body: {method, expectedPricePaise: item.pricePaise},
              })
            }
          />
        </>
      }>
      <Card tone="white">
        <PackageSummary item={item} />
      </Card>
      <Text variant="small" color="muted">
        {t('packages.terms')}
      </Text>
    </Sheet>
  );
}
