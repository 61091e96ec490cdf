import type {callRequests, CallSession} from '@kushalam/domain/contract/calls';
import {addMinutes} from '@kushalam/domain/time';
import {
  runBookingTransaction,
  type BookingContext,
} from '../../bookings/journey/hooks';
import {publishEvent} from '../../platform/live/publishEvent';
import type {SocketInput} from '../../platform/live/socketHandler';
import {joinConsult} from '../consults/joinConsult';
import {createIceServers} from './iceServers';

/** The lifetime of a peer and of its relay credentials. */
const PEER_LIFETIME_MINUTES = 120;

export function joinCall(
  context: BookingContext,
  {user, payload: {bookingId}}: SocketInput<typeof callRequests.joinCall>,
): Promise<CallSession> {
  return runBookingTransaction(context, async transaction => {
    // Somebody held up by a permission prompt is present. The heartbeat records audio or video.
    const {patientId, providerId} = await joinConsult(transaction, {
      bookingId,
      userId: user.id,
      mode: 'chat',
    });
    const expiresAt = addMinutes(transaction.now, PEER_LIFETIME_MINUTES);
    const {peerId} = await transaction.queryOne<{peerId: number}>(
      `INSERT INTO call_peers (booking_id, user_id, session_id, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (booking_id, user_id) DO UPDATE
       SET id = DEFAULT, session_id = $3, expires_at = $4, media = NULL, online_until = NULL
       RETURNING id AS "peerId"`,
      [bookingId, user.id, user.sessionId, expiresAt],
    );
    await publishEvent(
      transaction,
      'call.changed',
      {bookingId},
      {patientId, userIds: [providerId]},
    );
    return {
      peerId,
      iceServers: createIceServers(context.settings, peerId, expiresAt),
    };
  });
}
