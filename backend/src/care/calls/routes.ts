import {callRequests} from '@kushalam/domain/contract/calls';
import type {BookingContext} from '../../bookings/journey/hooks';
import type {Feature} from '../../platform/feature';
import {createSocketHandler} from '../../platform/live/socketHandler';
import {joinCall} from './joinCall';
import {leaveCall} from './leaveCall';
import {sendSignal} from './sendSignal';
import {syncCall} from './syncCall';

export function createCallFeature(context: BookingContext): Feature {
  return {
    endpoints: [],
    socketHandlers: [
      createSocketHandler(context, callRequests.joinCall, joinCall),
      createSocketHandler(context, callRequests.syncCall, syncCall),
      createSocketHandler(context, callRequests.sendSignal, sendSignal),
      createSocketHandler(context, callRequests.leaveCall, leaveCall),
    ],
    expiringTables: ['call_peers'],
  };
}
