import {formatAddress, type Address} from '@kushalam/domain/contract/addresses';
import type {Member} from '@kushalam/domain/contract/family';
import type {VisitWindow} from '@kushalam/domain/contract/labs';
import type {PaymentMethod} from '@kushalam/domain/contract/payments';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../Sheet';
import Text from '../Text';
import DangerCard from '../emergency/DangerCard';
import PaymentForm from './PaymentForm';
import {sumPrices, type PricedItem} from './PriceList';
import VisitCard from './VisitCard';

export interface Visit {
  member: Member;
  address: Address;
  window: VisitWindow;
  notes: string;
}

interface ReviewSheetProps {
  visit: Visit;
  items: PricedItem[];
  /** Replaces the review while the user has to answer it. */
  warning?: ReactNode;
  isPaying: boolean;
  error: unknown;
  onPay: (method: PaymentMethod) => void;
  onClose: () => void;
}

export default function ReviewSheet({
  visit,
  items,
  warning,
  isPaying,
  error,
  onPay,
  onClose,
}: ReviewSheetProps): ReactElement {
  const {t} = useTranslation();
  const [method, setMethod] = useState<PaymentMethod>('upi');
  const {member, address, window, notes} = visit;

  if (warning) {
    return (
      <Sheet isVisible title={t('bookings.checkout.review')} onClose={onClose}>
        {warning}
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      title={t('bookings.checkout.review')}
      onClose={onClose}
      footer={
        <PaymentForm
          amountPaise={sumPrices(items)}
          method={method}
          onChangeMethod={setMethod}
          isPaying={isPaying}
          error={error}
          onPay={() => onPay(method)}
        />
      }>
      <DangerCard signs={findDangerSigns(notes)} />
      <VisitCard
        title={t('bookings.checkout.forPatient', {name: member.name})}
        visit={{
          ...window,
          address: formatAddress(address),
          landmark: address.landmark,
          notes,
        }}
        items={items}
      />
      <Text variant="small" color="muted">
        {t('bookings.checkout.refundRule')}
      </Text>
    </Sheet>
  );
}
