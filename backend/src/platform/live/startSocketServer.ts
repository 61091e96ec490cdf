import type {Server as HttpServer} from 'node:http';
import pLimit from 'p-limit';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {Context} from '../context';
import type {Database, Queryable} from '../database';
import type {Feature} from '../feature';
import type {AuthenticatedUser, Authenticator} from '../http/endpoint';
import {ProblemError} from '../problemError';
import {listenToChannel} from './listenToChannel';
import {LIVE_EVENT_CHANNEL} from './publishEvent';
import {serveSocketRequests} from './serveSocketRequests';

/** A larger frame closes the socket. It is well above any valid request, which is refused by field. */
const MAX_FRAME_BYTES = 256 * 1024;
const MAX_SOCKETS_PER_ACCOUNT = 20;

type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  {user: AuthenticatedUser}
>;

export interface EventDelivery {
  name: string;
  payload: unknown;
  sessionIds: string[];
}

export interface SocketServerOptions {
  features: Feature[];
  authenticate: Authenticator;
  /** Throws the `unauthenticated` problem if the session has ended. */
  getSessionUser: (
    database: Database,
    sessionId: string,
  ) => Promise<AuthenticatedUser>;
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
  {
    features,
    authenticate,
    getSessionUser,
    listEventDeliveries,
  }: SocketServerOptions,
): Promise<() => Promise<void>> {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
  });
  const pendingEventIds: string[] = [];
  const runSerially = pLimit(1);
  const handlers = new Map(
    features
      .flatMap(feature => feature.socketHandlers ?? [])
      .map(handler => [handler.request.name, handler]),
  );

  function isAtSocketLimit(userId: string): boolean {
    const socketCount = io.sockets.adapter.rooms.get(userId)?.size ?? 0;
    return socketCount >= MAX_SOCKETS_PER_ACCOUNT;
  }

  async function disconnectEndedSessions(userId: string): Promise<void> {
    for (const socket of await io.in(userId).fetchSockets()) {
      const {user} = socket.data as UserSocket['data'];
      await getSessionUser(context.database, user.sessionId).catch(() =>
        socket.disconnect(true),
      );
    }
  }

  async function admitSocket(socket: UserSocket): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    const user = await authenticate(typeof token === 'string' ? token : '');
    await context.consumeRequestQuota(user.id);
    if (isAtSocketLimit(user.id)) {
      await disconnectEndedSessions(user.id);
    }
    if (isAtSocketLimit(user.id)) {
      throw new ProblemError('rate_limited');
    }
    socket.data.user = user;
    // Events go to the session's room, so that they stop when the session ends.
    await socket.join([user.sessionId, user.id]);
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

  io.use((socket: UserSocket, next) => {
    admitSocket(socket).then(
      () => next(),
      (error: unknown) =>
        next(
          error instanceof ProblemError
            ? error
            : new ProblemError('service_unavailable'),
        ),
    );
  });

  io.on('connection', (socket: UserSocket) =>
    serveSocketRequests(context, socket, handlers, () =>
      getSessionUser(context.database, socket.data.user.sessionId),
    ),
  );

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
