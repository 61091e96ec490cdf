import {createApiClient} from '@kushalam/dev-server/apiClient';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {PROBLEMS, type ProblemCode} from '@kushalam/domain/contract/problem';
import type {Route} from '@kushalam/domain/contract/route';
import type {SocketRequest} from '@kushalam/domain/contract/socketRequest';
import {unzipSync} from 'fflate';
import {io, type Socket} from 'socket.io-client';
import {createServices} from '../../src/services';

export type Operation = Route | SocketRequest;

/** `body` is also a socket request's payload. */
export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, string | number>;
  body?: unknown;
}

export type Client = ReturnType<typeof createClient>;

export function getOperationName(operation: Operation) {
  return 'path' in operation
    ? `${operation.method} ${operation.path}`
    : `socket ${operation.name}`;
}

/** Returns every route and socket request that the server mounts. */
export function listOperations(server: DevServer): Operation[] {
  return createServices(server.context).features.flatMap(feature => [
    ...feature.endpoints.map(endpoint => endpoint.route),
    ...(feature.socketHandlers ?? []).map(handler => handler.request),
  ]);
}

async function readText(response: Response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const isArchive = response.headers.get('Content-Type') === 'application/zip';
  return Buffer.concat(
    isArchive ? Object.values(unzipSync(bytes)) : [bytes],
  ).toString();
}

/** Sends routes and socket requests alike with one token, and returns their status and text. */
export function createClient(server: DevServer, token?: string) {
  const api = createApiClient(
    server.url,
    token ? async () => token : undefined,
  );
  let socket: Socket | undefined;
  let connection: Promise<Error | void> | undefined;

  /** Resolves with the error if the connection is refused. */
  function connectSocket() {
    connection ??= new Promise(resolve => {
      socket = io(server.url, {
        transports: ['websocket'],
        auth: {token},
        forceNew: true,
        reconnection: false,
      });
      socket.once('connect', resolve).once('connect_error', resolve);
    });
    return connection;
  }

  async function send(
    operation: Operation,
    input: Input,
  ): Promise<{status: number; text: string}> {
    if ('path' in operation) {
      const response = await api.send(operation, input);
      return {status: response.status, text: await readText(response)};
    }
    const refusal = await connectSocket();
    if (refusal) {
      return {
        status: PROBLEMS[refusal.message as ProblemCode].status,
        text: refusal.message,
      };
    }
    const answer = await socket!
      .timeout(20_000)
      .emitWithAck(operation.name, input.body);
    return {
      status: answer.problem?.status ?? 200,
      text: JSON.stringify(answer),
    };
  }

  return {send, connectSocket, close: () => void socket?.close()};
}

export async function sendAs(
  server: DevServer,
  actor: {getToken(): Promise<string>},
  operation: Operation,
  input: Input,
) {
  const client = createClient(server, await actor.getToken());
  return client.send(operation, input).finally(client.close);
}
