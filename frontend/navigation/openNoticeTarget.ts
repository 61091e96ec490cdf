import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import {StackActions} from '@react-navigation/native';
import {isRecordShown} from '../hooks/useShownRecord';
import {navigationRef} from './navigationRef';

/** `navigate` would replace an open thread, and lose its unsent message. */
function openChat(bookingId: string): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== 'Chat' || route.params.bookingId !== bookingId) {
    navigationRef.dispatch(StackActions.push('Chat', {bookingId}));
  }
}

export function openNoticeTarget(target: NoticeTarget): void {
  switch (target.type) {
    case 'booking':
      return navigationRef.navigate('BookingDetail', {bookingId: target.id});
    case 'job':
      return navigationRef.navigate('JobDetail', {bookingId: target.id});
    case 'thread':
      return openChat(target.id);
    case 'record':
      return navigationRef.navigate('RecordDetail', {recordId: target.id});
    case 'critical_result':
      return navigationRef.navigate('CriticalResult', {
        criticalResultId: target.id,
      });
    case 'family':
      return navigationRef.navigate('Tabs', {screen: 'Family'}, {pop: true});
    case 'worklist':
      return navigationRef.navigate('ProviderHome', undefined, {pop: true});
    case 'packages':
      return navigationRef.navigate('Packages');
    case 'consents':
      return navigationRef.navigate('Consents');
  }
}

/** True if the focused screen already shows `target` live. */
export function isTargetShown(target: NoticeTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  switch (target.type) {
    case 'critical_result':
      return route?.name === 'CriticalResult'
        ? route.params.criticalResultId === target.id
        : String(route?.name) === 'Home';
    case 'booking':
    case 'job':
      return (
        (route?.name === 'BookingDetail' || route?.name === 'JobDetail') &&
        route.params.bookingId === target.id
      );
    case 'record':
      return isRecordShown(target.id);
    case 'consents':
      return route?.name === 'Consents';
    default:
      return false;
  }
}
