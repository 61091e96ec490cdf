import type {ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import BookingTracker from '../../components/bookings/BookingTracker';
import BookingChatButton from '../../components/chat/BookingChatButton';
import {useBooking} from '../../hooks/bookings/useBookings';
import {usePackages} from '../../hooks/bookings/usePackages';
import {useTrackingHeader} from '../../hooks/bookings/useTrackingHeader';
import {useMarkSubjectRead} from '../../hooks/useNotices';
import {useScrollReset} from '../../hooks/useScrollReset';
import type {ScreenProps} from '../../navigation/routes';

export default function BookingDetailScreen({
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  // Loads the credits that an unpaid booking offers in the same round trip.
  usePackages();
  useMarkSubjectRead({type: 'booking', id: route.params.bookingId}, query);
  const header = useTrackingHeader(query.data);
  const {status, startsAt, amountPaise, isPayerView} = query.data ?? {};

  // Cancel, Reschedule and an order's quotes are further down, and their outcome is the headline at the top.
  const scrollView = useScrollReset([status, startsAt, amountPaise].join());

  return (
    <Screen
      {...header}
      query={query}
      isScrollable={false}
      actions={
        (isPayerView === false || query.isLoading) && (
          <BookingChatButton bookingId={route.params.bookingId} />
        )
      }>
      <ScrollBody ref={scrollView} onRefresh={query.refetch}>
        <QueryView query={query}>
          {booking => (
            <BookingTracker
              key={booking.id}
              booking={booking}
              onPaymentSettled={query.refetch}
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
