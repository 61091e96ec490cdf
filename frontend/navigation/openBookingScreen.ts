import {StackActions} from '@react-navigation/native';
import {i18n} from '../locales';
import {showToast} from '../utils/toast';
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
  if (openParams?.bookingId === bookingId) {
    navigationRef.dispatch(StackActions.popTo(name, openParams));
  } else if (openParams && name === 'CallRoom') {
    // Only one call runs at a time, and new params would end it without a confirmation.
    navigationRef.dispatch(StackActions.popTo(name, openParams));
    showToast({title: i18n.t('calls.leave.beforeJoining')});
  } else {
    navigationRef.dispatch(StackActions.push(name, {bookingId}));
  }
}
