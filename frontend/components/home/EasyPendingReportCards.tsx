import type {Member} from '@kushalam/domain/contract/family';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useActiveBookings} from '../../hooks/bookings/useBookings';
import LargeText from '../LargeText';
import EasyCard from './EasyCard';

/** The member's tests between collection and report, which are neither a visit nor a record. */
export default function EasyPendingReportCards({
  member,
}: {
  member: Member;
}): ReactNode {
  const format = useBookingFormat();
  const navigation = useNavigation();
  const bookings = useActiveBookings().filter(
    ({memberId, status}) =>
      memberId === member.id && status === 'sample_collected',
  );
  return bookings.map(
    booking =>
      booking.nextStep && (
        <EasyCard
          key={booking.id}
          icon="science"
          title={format.localize(booking.nextStep.title)}
          onPress={() =>
            navigation.navigate('BookingDetail', {bookingId: booking.id})
          }>
          <LargeText variant="headline">
            {format.deadline(booking.nextStep.dueAt)}
          </LargeText>
          <LargeText>
            {joinDetails([
              format.localize(booking.title),
              format.localize(booking.statusLabel),
            ])}
          </LargeText>
        </EasyCard>
      ),
  );
}
