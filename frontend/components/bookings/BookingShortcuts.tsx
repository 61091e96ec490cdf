import type {Booking} from '@kushalam/domain/contract/bookings';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCalendarExport} from '../../hooks/bookings/useCalendarExport';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorText from '../ErrorText';
import {PARTS_BY_TYPE} from './partsByType';

/** The actions that leave the booking unchanged: receipt, calendar and booking again. */
export default function BookingShortcuts({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calendarExport = useCalendarExport(booking);
  const {bookAgain} = PARTS_BY_TYPE[booking.type];
  const {receipt, actions} = booking;

  return (
    <>
      <ButtonRow>
        {receipt && (
          <Button
            variant="secondary"
            icon="receipt-long"
            label={t('bookings.detail.receipt')}
            onPress={() =>
              receipt.recordId
                ? navigation.navigate('RecordDetail', {
                    recordId: receipt.recordId,
                  })
                : navigation.navigate('FileViewer', {
                    fileUrl: receipt.fileUrl,
                    title: t('bookings.detail.receipt'),
                  })
            }
          />
        )}
        {actions.includes('add_to_calendar') && (
          <Button
            variant="secondary"
            icon="event"
            label={t('bookings.actions.add_to_calendar')}
            isLoading={calendarExport.isPending}
            onPress={calendarExport.mutate}
          />
        )}
        {actions.includes('book_again') && (
          <Button
            variant="secondary"
            icon="replay"
            label={t('bookings.actions.book_again')}
            onPress={() => bookAgain(navigation, booking)}
          />
        )}
      </ButtonRow>
      <ErrorText error={calendarExport.error} />
    </>
  );
}
