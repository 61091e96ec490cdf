import type {
  SendSocketRequest,
  SocketAcknowledgement,
} from '@kushalam/domain/contract/socketRequest';
import type {Socket} from 'socket.io-client';
import {ApiError} from '../utils/apiError';

export type {SendSocketRequest};

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** The sender rejects with an `ApiError`. Nothing is buffered while the socket is disconnected. */
export function createSocketRequestSender(socket: Socket): SendSocketRequest {
  return async (request, payload) => {
    if (!socket.connected) {
      throw new ApiError('offline');
    }
    const acknowledgement = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(request.name, payload)
      .catch(() => {
        throw new ApiError(socket.connected ? 'timeout' : 'offline');
      })) as SocketAcknowledgement<typeof request>;
    if ('problem' in acknowledgement) {
      throw new ApiError(acknowledgement.problem);
    }
    return acknowledgement.data;
  };
}
