import {findUsableCredit} from '@kushalam/domain/care/credits';
import type {BookingType} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {usePackages} from '../../hooks/bookings/usePackages';
import PaymentForm, {type PaymentFormProps} from './PaymentForm';

interface BookingPaymentFormProps extends Omit<
  PaymentFormProps,
  'creditOption'
> {
  type: BookingType;
  items: {id: string}[];
  onUseCredit: () => void;
}

/** The payment form, with the package credit that covers the booking, if there is one. */
export default function BookingPaymentForm({
  type,
  items,
  onUseCredit,
  ...formProps
}: BookingPaymentFormProps): ReactElement {
  const credit = findUsableCredit(usePackages().data?.credits ?? [], {
    type,
    itemIds: items.map(item => item.id),
  });
  return (
    <PaymentForm
      {...formProps}
      creditOption={credit && {credit, onUseCredit}}
    />
  );
}
