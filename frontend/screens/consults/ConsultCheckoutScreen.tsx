import {SPECIALTY_NAMES} from '@kushalam/domain/care/consultTexts';
import {getSlotWindow} from '@kushalam/domain/care/slots';
import type {Slot} from '@kushalam/domain/contract/providers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import ConsultCheckout from '../../components/consults/ConsultCheckout';
import NextSlotButton from '../../components/consults/NextSlotButton';
import PendingScreen from '../../components/consults/PendingScreen';
import SlotPicker from '../../components/consults/SlotPicker';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useCheckout} from '../../hooks/bookings/useCheckout';
import {useProvider} from '../../hooks/consults/useProviders';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';
import {hasErrorCode} from '../../utils/apiError';

export default function ConsultCheckoutScreen({
  route,
  navigation,
}: ScreenProps<'ConsultCheckout'>): ReactElement {
  const {slot, ...defaults} = route.params;
  const {t} = useTranslation();
  const format = useBookingFormat();
  const query = useProvider(slot.providerId);
  const checkout = useCheckout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('consults.list.title');
  if (!query.data) {
    return <PendingScreen title={title} query={query} />;
  }

  function changeSlot(nextSlot: Slot | undefined): void {
    if (nextSlot) {
      navigation.setParams({slot: nextSlot});
      setIsPickerOpen(false);
      checkout.clearError();
    }
  }

  const {name, specialty, feePaise, slots} = query.data;
  const slotPicker = (
    <SlotPicker slots={slots} value={slot} onChange={changeSlot} />
  );
  return (
    <ConsultCheckout
      title={title}
      defaults={defaults}
      item={{
        id: specialty,
        name: SPECIALTY_NAMES[specialty],
        pricePaise: feePaise,
      }}
      appointment={{slot, providerName: name}}
      checkout={checkout}
      warning={
        hasErrorCode(checkout.error, 'slot_unavailable') && (
          <>
            <Callout
              icon="event-busy"
              title={t('consults.taken.title', {time: format.time(slot.start)})}
              message={t('consults.taken.message')}
            />
            <NextSlotButton error={checkout.error} onPress={changeSlot} />
            {slotPicker}
          </>
        )
      }>
      <Card style={styles.appointment}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={format.window(getSlotWindow(slot))}
          trailing={
            <IconButton
              icon="edit-calendar"
              label={t('consults.checkout.changeSlot')}
              onPress={() => setIsPickerOpen(true)}
            />
          }
        />
      </Card>
      <Sheet
        isVisible={isPickerOpen}
        title={t('consults.checkout.changeSlot')}
        onClose={() => setIsPickerOpen(false)}>
        {slotPicker}
      </Sheet>
    </ConsultCheckout>
  );
}

const styles = StyleSheet.create({
  appointment: {paddingVertical: spacing.xs},
});
