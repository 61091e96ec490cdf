import type {Booking} from '@kushalam/domain/contract/bookings';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getReorderDefaults} from '../../utils/medicineOrders';
import Button from '../Button';
import Text from '../Text';

const LAPSE_STEPS = ['unquoted', 'lapsed'] as const;

/** Says why an unpaid order ended by itself, and offers to send it again. */
export default function LapsedOrder({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lapseStep = LAPSE_STEPS.find(step =>
    booking.timeline.some(entry => entry.step === step),
  );
  if (!lapseStep) {
    return null;
  }
  return (
    <>
      <Text>{t(`medicines.lapse.${lapseStep}`)}</Text>
      <Button
        icon="replay"
        label={t('medicines.lapse.reorder')}
        onPress={() =>
          navigation.navigate('Medicines', getReorderDefaults(booking))
        }
      />
    </>
  );
}
