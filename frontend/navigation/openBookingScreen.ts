import {StackActions} from '@react-navigation/native';
import {navigationRef} from './navigationRef';
import type {RouteName, StackParamList} from './routes';

/** The screens whose only parameter is `bookingId`. */
export type BookingScreenName = {
  [Name in RouteName]: StackParamList[Name] extends {bookingId: string}
    ? {bookingId: string} extends StackParamList[Name]
      ? Name
      : never
    : never;
}[RouteName];

/**
 * Opens a booking's screen, or returns to it if it is open. `navigate` would reuse
 * another booking's screen, with the input typed for that patient.
 */
export function openBookingScreen(
  name: BookingScreenName,
  bookingId: string,
): void {
  const openParams = navigationRef
    .getRootState()
    ?.routes.findLast(route => route.name === name)?.params as
    {bookingId: string} | undefined;
  // Only one call runs at a time, so the call room is always reused.
  const isOpen =
    openParams && (name === 'CallRoom' || openParams.bookingId === bookingId);
  navigationRef.dispatch(
    isOpen
      ? StackActions.popTo(name, {bookingId})
      : StackActions.push(name, {bookingId}),
  );
}
