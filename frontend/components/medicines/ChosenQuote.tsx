import {needsPrescription} from '@kushalam/domain/care/medicineOrders';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {
  findAcceptedQuote,
  joinItemNames,
  lacksPrescription,
  listMissingItems,
  listPrescriptionItems,
} from '../../utils/medicineOrders';
import Button from '../Button';
import Card from '../Card';
import ErrorText from '../ErrorText';
import Text from '../Text';
import PriceHeading from '../bookings/PriceHeading';
import PrescriptionSheet from './PrescriptionSheet';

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
  const mustAttach = lacksPrescription(booking);

  return (
    <Card isInner tone="white">
      <PriceHeading title={quote.pharmacyName} pricePaise={quote.totalPaise} />
      {missingItems.length > 0 && (
        <Text variant="smallStrong" color="amber">
          {t('medicines.quote.notIncluded', {
            names: joinItemNames(missingItems),
          })}
        </Text>
      )}
      {mustAttach ? (
        <Text>
          {t('medicines.prescription.required', {
            names: joinItemNames(listPrescriptionItems(quote)),
          })}
        </Text>
      ) : (
        <Text variant="small" color="muted">
          {t('bookings.byType.medicine.refundRule')}
        </Text>
      )}
      <ErrorText error={attachment.error} />
      {needsPrescription(quote) && (
        <Button
          icon="attach-file"
          variant={mustAttach ? 'primary' : 'secondary'}
          label={t(
            `medicines.prescription.${mustAttach ? 'attach' : 'change'}`,
          )}
          isLoading={attachment.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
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
