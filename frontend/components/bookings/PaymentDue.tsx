import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStartPayment} from '../../hooks/bookings/usePayment';
import {useApiMutation} from '../../hooks/useApiMutation';
import Card from '../Card';
import ErrorMessage from '../ErrorMessage';
import BookingPaymentForm from './BookingPaymentForm';
import {PARTS_BY_TYPE} from './partsByType';

/** Starts, or retries, the payment of an unpaid booking. */
export default function PaymentDue({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const {t} = useTranslation();
  const [method, setMethod] = useState(booking.payment?.method ?? 'upi');
  const payment = useStartPayment();
  const creditPayment = useApiMutation(bookingRoutes.payWithCredit);
  const {PaymentRemedy} = PARTS_BY_TYPE[booking.type];
  const params = {id: booking.id};
  const error = payment.error ?? creditPayment.error;

  function clearError(): void {
    payment.reset();
    creditPayment.reset();
  }

  return (
    <Card isInner tone="white">
      {booking.payment?.state === 'failed' && !error && (
        <ErrorMessage message={t('bookings.payment.failed')} />
      )}
      <BookingPaymentForm
        type={booking.type}
        items={booking.items}
        amountPaise={booking.amountPaise}
        method={method}
        onChangeMethod={setMethod}
        isPaying={payment.isPending || creditPayment.isPending}
        error={error}
        onPay={() => {
          clearError();
          payment.mutate({
            params,
            body: {method, expectedPricePaise: booking.amountPaise},
          });
        }}
        onUseCredit={() => {
          clearError();
          creditPayment.mutate({params});
        }}
      />
      {error && PaymentRemedy && (
        <PaymentRemedy
          booking={booking}
          error={error}
          onResolved={clearError}
        />
      )}
    </Card>
  );
}
