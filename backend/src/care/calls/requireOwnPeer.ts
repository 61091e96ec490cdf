import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {MediaState} from '@kushalam/domain/contract/calls';
import {requireParticipant} from '../../bookings/chat/participants';
import type {Transaction} from '../../platform/database';
import type {Audience} from '../../platform/live/publishEvent';
import {ProblemError} from '../../platform/problemError';

interface StoredPeer {
  id: number;
  media: MediaState | null;
  isOnline: boolean;
}

/**
 * Throws unless `peerId` is the user's current peer in a call that may go on.
 * Writing the prescription completes the consult, but does not cut off those who are still talking.
 */
export async function requireOwnPeer(
  transaction: Transaction,
  userId: string,
  {bookingId, peerId}: {bookingId: string; peerId: number},
): Promise<StoredPeer & {audience: Audience; isCompleted: boolean}> {
  const {status, audience} = await requireParticipant(
    transaction,
    userId,
    bookingId,
  );
  const peer = await transaction.queryOptional<StoredPeer>(
    `SELECT id, media, coalesce(online_until > $3, false) AS "isOnline"
     FROM call_peers WHERE booking_id = $1 AND user_id = $2 AND expires_at > $3`,
    [bookingId, userId, transaction.now],
  );
  if (!peer || isCancelled({status})) {
    throw new ProblemError('call_ended');
  }
  if (peer.id !== peerId) {
    throw new ProblemError('call_joined_elsewhere');
  }
  return {...peer, audience, isCompleted: status === 'completed'};
}
