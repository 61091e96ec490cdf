import {isDeepStrictEqual} from 'node:util';
import type {
  CallPeer,
  callRequests,
  MediaState,
} from '@kushalam/domain/contract/calls';
import type {ConsultMode} from '@kushalam/domain/contract/consults';
import {
  runBookingTransaction,
  type BookingContext,
} from '../../bookings/journey/hooks';
import {publishEvent} from '../../platform/live/publishEvent';
import type {SocketInput} from '../../platform/live/socketHandler';
import {ProblemError} from '../../platform/problemError';
import {joinConsult} from '../consults/joinConsult';
import {requireOwnPeer} from './requireOwnPeer';

const HEARTBEAT_TIMEOUT_MS = 30_000;

function getConsultMode({isCameraOn, isMicrophoneOn}: MediaState): ConsultMode {
  if (isCameraOn) {
    return 'video';
  }
  return isMicrophoneOn ? 'audio' : 'chat';
}

export function syncCall(
  context: BookingContext,
  {user, payload}: SocketInput<typeof callRequests.syncCall>,
): Promise<{peers: CallPeer[]}> {
  const {bookingId, peerId, media} = payload;
  return runBookingTransaction(context, async transaction => {
    const {now} = transaction;
    const peer = await requireOwnPeer(transaction, user.id, payload);
    const hasNewMedia = !isDeepStrictEqual(peer.media, media);
    if (hasNewMedia && !peer.isCompleted) {
      const mode = getConsultMode(media);
      await joinConsult(transaction, {bookingId, userId: user.id, mode});
    }
    // Writing unchanged media could undo a concurrent reset by `updateQueue`.
    await transaction.query(
      'UPDATE call_peers SET media = coalesce($2, media), online_until = $3 WHERE id = $1',
      [
        peerId,
        hasNewMedia ? media : null,
        new Date(now.getTime() + HEARTBEAT_TIMEOUT_MS),
      ],
    );
    if (hasNewMedia || !peer.isOnline) {
      await publishEvent(
        transaction,
        'call.changed',
        {bookingId},
        peer.audience,
      );
    }
    // Somebody who has lost access is not listed, so the others close their connection to them.
    const peers = await transaction.query<CallPeer>(
      `SELECT peer.id, users.name, peer.media, peer.online_until > $3 AS "isOnline"
       FROM call_peers peer JOIN booking_participants USING (booking_id, user_id)
       JOIN users ON users.id = peer.user_id
       WHERE booking_id = $1 AND peer.user_id <> $2 AND peer.media IS NOT NULL ORDER BY peer.id`,
      [bookingId, user.id, now],
    );
    if (peer.isCompleted && !peers.some(({isOnline}) => isOnline)) {
      throw new ProblemError('call_ended');
    }
    return {peers};
  });
}
