import type {ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import BookingTracker from '../../components/bookings/BookingTracker';
import {useBooking} from '../../hooks/bookings/useBookings';
import {useTrackingHeader} from '../../hooks/bookings/useTrackingHeader';
import type {ScreenProps} from '../../navigation/routes';

export default function BookingDetailScreen({
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const header = useTrackingHeader(query.data);
  return (
    <Screen {...header} query={query}>
      <QueryView query={query}>
        {booking => (
          <BookingTracker
            key={booking.id}
            booking={booking}
            onPaymentSettled={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
