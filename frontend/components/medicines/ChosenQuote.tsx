import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {
  findAcceptedQuote,
  lacksPrescription,
  listMissingItems,
} from '../../utils/medicineOrders';
import Button from '../Button';
import Card from '../Card';
import ErrorText from '../ErrorText';
import Text from '../Text';
import PriceHeading from '../bookings/PriceHeading';
import PrescriptionSheet from './PrescriptionSheet';

function joinNames(items: {name: string}[]): string {
  return items.map(({name}) => name).join(', ');
}

/** Above the payment form: who is paid, what they lack, and the prescription that they need. */
export default function ChosenQuote({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachment = useApiMutation(bookingRoutes.attachPrescription);
  const quote = findAcceptedQuote(booking);
  if (!quote || !booking.actions.includes('pay')) {
    return null;
  }
  const missingItems = listMissingItems(quote);
  const prescriptionItems = quote.items.filter(
    item => item.needsPrescription && item.pricePaise !== null,
  );

  return (
    <Card isInner tone="white">
      <PriceHeading title={quote.pharmacyName} pricePaise={quote.totalPaise} />
      {missingItems.length > 0 && (
        <Text variant="smallStrong" color="amber">
          {t('medicines.quote.notIncluded', {names: joinNames(missingItems)})}
        </Text>
      )}
      {lacksPrescription(booking) ? (
        <>
          <Text>
            {t('medicines.prescription.required', {
              names: joinNames(prescriptionItems),
            })}
          </Text>
          <ErrorText error={attachment.error} />
          <Button
            icon="attach-file"
            label={t('medicines.prescription.attach')}
            isLoading={attachment.isPending}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      ) : (
        <Text variant="small" color="muted">
          {t('bookings.byType.medicine.refundRule')}
        </Text>
      )}
      {isSheetOpen && booking.memberId !== null && (
        <PrescriptionSheet
          memberId={booking.memberId}
          onSelect={record =>
            attachment.mutate({
              params: {id: booking.id},
              body: {recordId: record.id},
            })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
