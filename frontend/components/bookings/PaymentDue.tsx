import type {Booking} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStartPayment} from '../../hooks/bookings/usePayment';
import Card from '../Card';
import ErrorMessage from '../ErrorMessage';
import PaymentForm from './PaymentForm';

/** Starts, or retries, the payment of an unpaid booking. */
export default function PaymentDue({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const {t} = useTranslation();
  const [method, setMethod] = useState(booking.payment?.method ?? 'upi');
  const payment = useStartPayment();
  return (
    <Card isInner tone="white">
      {booking.payment?.state === 'failed' && (
        <ErrorMessage message={t('bookings.payment.failed')} />
      )}
      <PaymentForm
        amountPaise={booking.amountPaise}
        method={method}
        onChangeMethod={setMethod}
        isPaying={payment.isPending}
        error={payment.error}
        onPay={() => payment.mutate({params: {id: booking.id}, body: {method}})}
      />
    </Card>
  );
}
