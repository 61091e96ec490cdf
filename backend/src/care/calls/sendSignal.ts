import type {callRequests} from '@kushalam/domain/contract/calls';
import type {Context} from '../../platform/context';
import {publishEvent} from '../../platform/live/publishEvent';
import type {SocketInput} from '../../platform/live/socketHandler';
import {requireFound} from '../../platform/problemError';
import {requireOwnPeer} from './requireOwnPeer';

/** The signal is a live event, so it reaches the other peer on any server process. */
export function sendSignal(
  {database}: Context,
  {user, payload}: SocketInput<typeof callRequests.sendSignal>,
): Promise<void> {
  const {bookingId, peerId, toPeerId, signal} = payload;
  return database.runTransaction(async transaction => {
    await requireOwnPeer(transaction, user.id, payload);
    const recipient = requireFound(
      await transaction.queryOptional<{userId: string}>(
        `SELECT user_id AS "userId" FROM call_peers JOIN booking_participants USING (booking_id, user_id)
         WHERE booking_id = $1 AND call_peers.id = $2`,
        [bookingId, toPeerId],
      ),
    );
    await publishEvent(
      transaction,
      'call.signal',
      {fromPeerId: peerId, toPeerId, signal},
      {userIds: [recipient.userId]},
    );
  });
}
