import {chatRequests, type ChatMessage} from '@kushalam/domain/contract/chat';
import type {Problem} from '@kushalam/domain/contract/problem';
import type {
  SendSocketRequest,
  SocketAcknowledgement,
} from '@kushalam/domain/contract/socketRequest';
import {io, type Socket} from 'socket.io-client';
import type {DevServer} from '../DevServer';
import type {Person} from './people';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

class SocketRequestError extends Error {
  readonly code: string;
  readonly problem: Problem;

  constructor(name: string, problem: Problem) {
    super(`${name} answered ${JSON.stringify(problem)}`);
    this.code = problem.code;
    this.problem = problem;
  }
}

/** The sender checks each response against the contract, and throws SocketRequestError for a problem. */
export function createRequestSender(socket: Socket): SendSocketRequest {
  return async (request, payload) => {
    const acknowledgement = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(request.name, payload)) as SocketAcknowledgement<
      typeof request
    >;
    if ('problem' in acknowledgement) {
      throw new SocketRequestError(request.name, acknowledgement.problem);
    }
    request.response?.parse(acknowledgement.data);
    return acknowledgement.data;
  };
}

/** Sends one message over a socket of its own. */
export async function sendMessage(
  server: DevServer,
  sender: Person,
  bookingId: string,
  text: string,
  attachmentUrl?: string,
): Promise<ChatMessage> {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token: await sender.getToken()},
    forceNew: true,
  });
  try {
    return await createRequestSender(socket)(chatRequests.sendMessage, {
      threadId: bookingId,
      text,
      attachmentUrl,
    });
  } finally {
    socket.close();
  }
}
