import {authRoutes} from '@kushalam/domain/contract/auth';
import {problemSchema} from '@kushalam/domain/contract/problem';
import {
  buildPath,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kushalam/domain/contract/route';
import {MINUTE_MS} from '@kushalam/domain/time';
import axios, {AxiosError, isAxiosError, isCancel} from 'axios';
import {jwtDecode} from 'jwt-decode';
import type {Device} from '../device/Device';
import {getLanguage} from '../locales';
import {ApiError, getProblem, hasErrorCode} from '../utils/apiError';
import type {ConnectionStore} from './connection';
import type {SessionStore} from './session';

const REQUEST_TIMEOUT_MS = 10_000;

/** A `RouteInput` without its route's types. */
export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface RequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface TextResponse {
  status: number;
  body?: string;
}

type Send<Response> = (target: {
  url: string;
  headers: Record<string, string>;
}) => Promise<Response>;

/** Every function rejects with an `ApiError`, unless its `signal` aborts. */
export interface ApiClient {
  request: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: RequestOptions,
  ) => Promise<RouteOutput<R>>;
  /** Runs a file upload or download with a token that is not about to expire. */
  transfer: <Response extends TextResponse>(
    path: string,
    send: Send<Response>,
    signal?: AbortSignal,
  ) => Promise<Response>;
  /** Concurrent calls share one request. Only a 401 response ends the session. */
  refreshTokens: () => Promise<void>;
}

interface ApiClientOptions {
  apiUrl: string;
  device: Pick<Device, 'network' | 'clock'>;
  sessionStore: SessionStore;
  connectionStore: ConnectionStore;
}

function parseErrorResponse({body = ''}: TextResponse): ApiError {
  try {
    return new ApiError(problemSchema.parse(JSON.parse(body)));
  } catch {
    // The response is from a proxy or a captive portal, so its status says nothing about the request.
    return new ApiError({status: 503, code: 'service_unavailable', title: ''});
  }
}

export function createApiClient({
  apiUrl,
  device,
  sessionStore,
  connectionStore,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    transitional: {clarifyTimeoutError: true},
    paramsSerializer: {indexes: null},
    responseType: 'text',
    validateStatus: null,
  });
  let pendingRefresh: Promise<void> | null = null;

  function getToken(): string | undefined {
    return sessionStore.getState().session?.token;
  }

  async function sendOnce<Response extends TextResponse>(
    path: string,
    send: Send<Response>,
    {token, signal}: {token?: string; signal?: AbortSignal},
  ): Promise<Response> {
    if (!device.network.isOnline()) {
      throw new ApiError('offline');
    }
    const response = await send({
      url: apiUrl + path,
      headers: {
        'Accept-Language': getLanguage(),
        ...(token && {Authorization: `Bearer ${token}`}),
      },
    }).catch((error: unknown) => {
      if (signal?.aborted || isCancel(error)) {
        throw error;
      }
      if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
        throw new ApiError('timeout');
      }
      connectionStore.setState({isServerReachable: false});
      throw new ApiError('offline');
    });
    connectionStore.setState({isServerReachable: true});
    if (response.status >= 400) {
      throw parseErrorResponse(response);
    }
    return response;
  }

  async function sendAuthorized<Response extends TextResponse>(
    path: string,
    send: Send<Response>,
    signal?: AbortSignal,
  ): Promise<Response> {
    const token = getToken();
    try {
      return await sendOnce(path, send, {token, signal});
    } catch (error) {
      if (!token || !hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      // Another request may have refreshed the token while this one was in flight.
      if (token === getToken()) {
        await refreshTokens();
      }
      return sendOnce(path, send, {token: getToken(), signal});
    }
  }

  async function request<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options: RequestOptions = {},
  ): Promise<RouteOutput<R>> {
    const {params, query, body} = input as RequestInput;
    const {idempotencyKey, signal, timeoutMs = REQUEST_TIMEOUT_MS} = options;
    const send: Send<TextResponse> = async ({url, headers}) => {
      const {status, data} = await http.request<string>({
        url,
        method: route.method,
        headers: {...headers, 'Idempotency-Key': idempotencyKey},
        params: query,
        data: body,
        timeout: timeoutMs,
        signal,
      });
      return {status, body: data};
    };
    const path = buildPath(route, params);
    const response = await (route.access === 'public'
      ? sendOnce(path, send, {signal})
      : sendAuthorized(path, send, signal));
    // Not validated: a newer server may send enum values that this version does not know.
    return (
      response.body ? JSON.parse(response.body) : undefined
    ) as RouteOutput<R>;
  }

  async function rotateTokens(): Promise<void> {
    const {session, updateSession, endSession} = sessionStore.getState();
    if (!session) {
      return;
    }
    const {refreshToken} = session;
    const isSameSession = (): boolean =>
      sessionStore.getState().session?.refreshToken === refreshToken;
    try {
      const tokens = await request(authRoutes.refreshSession, {
        body: {refreshToken},
      });
      if (isSameSession()) {
        await updateSession(tokens);
      }
    } catch (error) {
      if (getProblem(error)?.status === 401 && isSameSession()) {
        await endSession();
      }
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function isExpiring(token: string): boolean {
    const expiresAtMs = (jwtDecode(token).exp ?? 0) * 1000;
    return expiresAtMs - device.clock.now().getTime() < MINUTE_MS;
  }

  return {
    request,
    refreshTokens,
    async transfer(path, send, signal) {
      const token = getToken();
      if (token && isExpiring(token)) {
        await refreshTokens();
      }
      return sendAuthorized(path, send, signal);
    },
  };
}
