import type {PaymentMethod} from '@kushalam/domain/contract/payments';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {sumPrices} from '@kushalam/domain/money';
import {
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {Checkout, NewBooking} from '../../hooks/bookings/useCheckout';
import Sheet from '../Sheet';
import Text from '../Text';
import DangerCard from '../emergency/DangerCard';
import BookingPaymentForm from './BookingPaymentForm';
import type {PricedItem} from './PriceList';
import VisitCard from './VisitCard';

interface ReviewSheetProps extends PropsWithChildren {
  booking: NewBooking;
  patientName: string;
  visit: ComponentProps<typeof VisitCard>['visit'];
  items: PricedItem[];
  checkout: Checkout;
  /** Replaces the review while the user has to answer it. */
  warning?: ReactNode;
  onClose: () => void;
}

export default function ReviewSheet({
  booking,
  patientName,
  visit,
  items,
  checkout,
  warning,
  onClose,
  children,
}: ReviewSheetProps): ReactElement {
  const {t} = useTranslation();
  const [method, setMethod] = useState<PaymentMethod>('upi');
  const amountPaise = sumPrices(items);
  const sheetProps = {
    isVisible: true,
    title: t('bookings.checkout.review'),
    onClose(): void {
      if (!checkout.isSubmitting) {
        checkout.clearError();
        onClose();
      }
    },
  };

  if (warning) {
    return <Sheet {...sheetProps}>{warning}</Sheet>;
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <BookingPaymentForm
          type={booking.type}
          items={items}
          amountPaise={amountPaise}
          method={method}
          onChangeMethod={setMethod}
          isPaying={checkout.isSubmitting}
          error={checkout.error}
          onPay={() => checkout.submit(booking, {method, amountPaise})}
          onUseCredit={() => checkout.submit(booking, 'credit')}
        />
      }>
      <DangerCard signs={findDangerSigns(visit.notes ?? '')} />
      <VisitCard
        title={t('bookings.checkout.forPatient', {name: patientName})}
        visit={visit}
        items={items}>
        {children}
      </VisitCard>
      <Text variant="small" color="muted">
        {t(`bookings.byType.${booking.type}.refundRule`)}
      </Text>
    </Sheet>
  );
}
