import {PROBLEMS, type ProblemCode} from '@kushalam/domain/contract/problem';
import type {Route} from '@kushalam/domain/contract/route';
import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {EventEmitter} from 'node:events';
import {io} from 'socket.io-client';

export const API_URL = 'https://api.test';

type Handler = (request: InternalAxiosRequestConfig) => unknown;

export class HttpResponse {
  constructor(
    readonly status: number,
    readonly body: string,
  ) {}
}

export function createProblem(code: ProblemCode, extra = {}) {
  const {status, en: title} = PROBLEMS[code];
  return new HttpResponse(
    status,
    JSON.stringify({status, code, title, ...extra}),
  );
}

export function failConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

class TestSocket extends EventEmitter {
  active = false;
  connected = false;
  emitWithAck = jest.fn();
  timeout = () => this;
  connect = jest.fn(() => (this.active = true));
  disconnect = jest.fn(() => (this.active = false));
  onAny = (listener: () => void) => this.on('*', listener);
  offAny = (listener: () => void) => this.off('*', listener);

  sendEvent(name: string, payload = {}) {
    this.emit('*', name, payload);
    this.emit(name, payload);
  }

  setConnected(isConnected: boolean) {
    this.connected = isConnected;
    this.emit(isConnected ? 'connect' : 'disconnect', 'transport close');
  }

  refuseConnection(message: string) {
    this.active = false;
    this.emit('connect_error', new Error(message));
  }
}

function matchesRoute(route: Route, request: InternalAxiosRequestConfig) {
  const pattern = new RegExp(
    `^${API_URL}${route.path.replace(/:\w+/g, '[^/]+')}$`,
  );
  return (
    request.method?.toUpperCase() === route.method &&
    pattern.test(request.url ?? '')
  );
}

/** Replaces the HTTP and socket transports. A route without a handler answers 404. */
export function createTestApi() {
  const handlers: [Route, Handler][] = [];
  const requests: InternalAxiosRequestConfig[] = [];
  const socket = new TestSocket();
  jest.mocked(io).mockReturnValue(socket as never);

  axios.defaults.adapter = async config => {
    requests.push(config);
    const handler = handlers.findLast(([route]) =>
      matchesRoute(route, config),
    )?.[1];
    const result = handler ? await handler(config) : createProblem('not_found');
    const {status, body} =
      result instanceof HttpResponse
        ? result
        : new HttpResponse(200, JSON.stringify(result) ?? '');
    return {status, statusText: '', data: body, headers: {}, config};
  };

  return {
    socket,
    /** `handler` returns the JSON body or an `HttpResponse`. The latest handler of a route wins. */
    handleRoute: (route: Route, handler: Handler) =>
      void handlers.push([route, handler]),
    listRequests: (route: Route) =>
      requests.filter(request => matchesRoute(route, request)),
  };
}
