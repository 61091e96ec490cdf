import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ErrorText from '../../components/ErrorText';
import Screen from '../../components/Screen';
import {PARTS_BY_TYPE} from '../../components/bookings/partsByType';
import StaleNotice from '../../components/bookings/StaleNotice';
import WindowSection from '../../components/bookings/WindowSection';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useBooking} from '../../hooks/bookings/useBookings';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';
import {findWindow} from '../../utils/bookings';
import {showToast} from '../../utils/toast';

export default function RescheduleScreen({
  route,
  navigation,
}: ScreenProps<'Reschedule'>): ReactElement {
  const {bookingId, action} = route.params;
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const format = useBookingFormat();
  const params = {id: bookingId};
  const booking = useBooking(bookingId).data;
  const availability = useApiQuery(
    bookingRoutes.getBookingAvailability,
    {params},
    {persist: false},
  );
  const rescheduling = useApiMutation(bookingRoutes.rescheduleBooking, {
    onSuccess(movedBooking) {
      closeScreen();
      showToast({
        title: t('bookings.reschedule.done'),
        message: format.window(movedBooking),
      });
    },
  });
  const [startsAt, setStartsAt] = useState<string>();
  const window = findWindow(availability.data, startsAt);
  const header = {
    title: t(`bookings.actions.${action}`),
    subtitle:
      booking &&
      joinDetails([booking.patientName, format.localize(booking.title)]),
  };
  const hasSlots = booking && PARTS_BY_TYPE[booking.type].hasSlots;
  const isSubmitted = rescheduling.isPending || rescheduling.isSuccess;

  if (booking && !booking.actions.includes(action) && !isSubmitted) {
    return (
      <Screen {...header}>
        <StaleNotice status={booking.headline} />
        <ErrorText error={rescheduling.error} />
        <Button label={t('bookings.stale.back')} onPress={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      query={availability}
      footer={
        <>
          <ErrorText error={rescheduling.error} />
          <Button
            label={t('bookings.reschedule.confirm')}
            disabled={!window}
            isLoading={isSubmitted}
            onPress={() =>
              window &&
              rescheduling.mutate({
                params,
                body: {
                  startsAt: window.startsAt,
                  changeProvider: action === 'change_provider',
                },
              })
            }
          />
        </>
      }>
      <Callout
        tone="cream"
        icon="event-repeat"
        title={
          booking && action === 'reschedule'
            ? t('bookings.reschedule.current', {window: format.window(booking)})
            : undefined
        }
        message={t(`bookings.reschedule.${hasSlots ? 'slot' : action}`)}
      />
      <WindowSection
        query={availability}
        hasSlots={hasSlots}
        value={startsAt}
        onChange={setStartsAt}
        preparation={booking?.preparation ?? []}
      />
    </Screen>
  );
}
