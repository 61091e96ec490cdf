import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveBookings} from '../../hooks/bookings/useBookings';
import Button from '../Button';
import BookingCard from './BookingCard';

const MAX_CARD_COUNT = 2;

/** The family's most urgent unfinished bookings, for Home. */
export default function ActiveBookingCards(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const bookings = useActiveBookings();
  return (
    <>
      {bookings.slice(0, MAX_CARD_COUNT).map(booking => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {bookings.length > MAX_CARD_COUNT && (
        <Button
          variant="secondary"
          label={t('bookings.list.seeMore', {
            count: bookings.length - MAX_CARD_COUNT,
          })}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Bookings', params: {}})
          }
        />
      )}
    </>
  );
}
