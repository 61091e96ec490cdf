import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Longer than a proxy's usual 60 s, so that a proxy never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** Lets a 20 MB upload finish at 200 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** Includes WebSocket connections. */
const MAX_CONNECTION_COUNT = 20_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export function createHttpServer(listener: RequestListener): Server {
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    listener,
  );
  server.maxConnections = MAX_CONNECTION_COUNT;
  return server;
}

/** Returns the bound port, which the system chooses if `port` is 0. */
export async function listenOnPort(
  server: Server,
  port: number,
  host: string,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Until `server` has closed: ends each connection after its response, and all of them after `timeoutMs`. */
export function drainConnections(server: Server, timeoutMs: number): void {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const timers = [
    setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS),
    setTimeout(() => server.closeAllConnections(), timeoutMs),
  ];
  server.once('close', () => timers.forEach(clearTimeout));
}
