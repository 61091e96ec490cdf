import type {Thread} from '@kushalam/domain/contract/chat';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton';

/** Opens the booking above the current screen, so that a draft or a call goes on beneath it. */
export default function OpenBookingButton({
  thread: {bookingId, memberId},
}: {
  thread: Thread;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="event-note"
      variant="onDark"
      label={t('chat.openBooking')}
      onPress={() =>
        navigation.navigate(memberId ? 'BookingDetail' : 'JobDetail', {
          bookingId,
        })
      }
    />
  );
}
