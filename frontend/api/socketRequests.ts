import type {
  SocketAcknowledgement,
  SocketRequest,
  SocketResponse,
} from '@kushalam/domain/contract/socketRequest';
import type {Socket} from 'socket.io-client';
import type {z} from 'zod';
import {ApiError} from '../utils/apiError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Rejects with an `ApiError`. Nothing is buffered while the socket is disconnected. */
export type SendSocketRequest = <Request extends SocketRequest>(
  request: Request,
  payload: z.input<Request['payload']>,
) => Promise<SocketResponse<Request>>;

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
