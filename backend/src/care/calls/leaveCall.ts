import type {callRequests} from '@kushalam/domain/contract/calls';
import {requireParticipant} from '../../bookings/chat/participants';
import type {Context} from '../../platform/context';
import {publishEvent} from '../../platform/live/publishEvent';
import type {SocketInput} from '../../platform/live/socketHandler';

export function leaveCall(
  {database}: Context,
  {user, payload}: SocketInput<typeof callRequests.leaveCall>,
): Promise<void> {
  const {bookingId, peerId} = payload;
  return database.runTransaction(async transaction => {
    const {audience} = await requireParticipant(
      transaction,
      user.id,
      bookingId,
    );
    await transaction.query(
      'DELETE FROM call_peers WHERE id = $1 AND booking_id = $2 AND user_id = $3',
      [peerId, bookingId, user.id],
    );
    await publishEvent(transaction, 'call.changed', {bookingId}, audience);
  });
}
