import type {Server as HttpServer} from 'node:http';
import pLimit from 'p-limit';
import {Server, type Socket} from 'socket.io';
import type {Context} from '../context';
import type {Queryable} from '../database';
import type {Authenticator} from '../http/endpoint';
import {ProblemError} from '../problemError';
import {listenToChannel} from './listenToChannel';
import {LIVE_EVENT_CHANNEL} from './publishEvent';

const MAX_MESSAGE_BYTES = 64 * 1024;

export interface EventDelivery {
  name: string;
  payload: unknown;
  sessionIds: string[];
}

export interface SocketServerOptions {
  authenticate: Authenticator;
  /** Returns, in the order of `eventIds`, the events that have at least one recipient. */
  listEventDeliveries: (
    database: Queryable,
    eventIds: string[],
  ) => Promise<EventDelivery[]>;
}

/** Returns the function that closes the sockets and `httpServer`. */
export async function startSocketServer(
  context: Context,
  httpServer: HttpServer,
  {authenticate, listEventDeliveries}: SocketServerOptions,
): Promise<() => Promise<void>> {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const pendingEventIds: string[] = [];
  const runSerially = pLimit(1);

  // A room per session, not per user, so that events stop when the session ends.
  async function joinSessionRoom(socket: Socket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const user = await authenticate(typeof token === 'string' ? token : '');
    await socket.join(user.sessionId);
  }

  // Clients reconnect and refetch, which covers any event that was lost.
  function resetConnections(): void {
    io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  async function deliverPendingEvents(): Promise<void> {
    const eventIds = pendingEventIds.splice(0);
    if (eventIds.length === 0 || io.sockets.sockets.size === 0) {
      return;
    }
    try {
      for (const delivery of await listEventDeliveries(
        context.database,
        eventIds,
      )) {
        io.to(delivery.sessionIds).emit(delivery.name, delivery.payload);
      }
    } catch (error) {
      context.logger.error({error}, 'live event delivery failed');
      resetConnections();
    }
  }

  io.use((socket, next) => {
    joinSessionRoom(socket).then(
      () => next(),
      (error: unknown) =>
        next(
          error instanceof ProblemError
            ? error
            : new ProblemError('service_unavailable'),
        ),
    );
  });

  const stopListening = await listenToChannel(context, LIVE_EVENT_CHANNEL, {
    onNotification(eventId) {
      pendingEventIds.push(eventId);
      void runSerially(deliverPendingEvents);
    },
    onReconnect: resetConnections,
  });

  return async () => {
    await stopListening();
    await runSerially(deliverPendingEvents);
    await io.close();
  };
}
