import type {Booking} from '@kushalam/domain/contract/bookings';
import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the checkout for the same items, or null for a type that has none. */
export function useBookAgain(booking: Booking): (() => void) | null {
  const navigation = useNavigation();
  if (booking.type !== 'lab') {
    return null;
  }
  return () =>
    navigation.navigate('LabCheckout', {
      testIds: booking.items.map(item => item.id),
      memberId: booking.memberId ?? undefined,
      addressId: booking.addressId ?? undefined,
    });
}
