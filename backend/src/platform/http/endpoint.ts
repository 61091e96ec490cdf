import type {Readable} from 'node:stream';
import type {
  ParsedRouteInput,
  Route,
  RouteOutput,
} from '@kushalam/domain/contract/route';
import type {Role} from '@kushalam/domain/roles';
import type {Request, Response} from 'express';
import type {Context} from '../context';
import type {IdempotencyKey} from '../idempotency';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  role: Role;
  /** False for an account holder without a profile and for a provider who is not verified. */
  isActive: boolean;
}

/** Throws the `unauthenticated` problem unless `token` belongs to a live session. */
export type Authenticator = (token: string) => Promise<AuthenticatedUser>;

export type RouteRequest<R extends Route> = ParsedRouteInput<R> & {
  user: R['access'] extends 'public' ? undefined : AuthenticatedUser;
  idempotencyKey: IdempotencyKey | undefined;
  /** For streaming an upload and for the client's IP address. */
  http: {request: Request; response: Response};
};

export interface Download {
  fileName: string;
  contentType: string;
  content: Buffer | Readable;
  /** Content-Length of a stream. */
  byteSize?: number;
}

export type RouteResult<R extends Route> = R['response'] extends 'file'
  ? Download
  : RouteOutput<R>;

export interface Endpoint {
  route: Route;
  /** `request` must have been validated against `route`. */
  handle(request: unknown): Promise<unknown>;
}

/** Binds an operation to its route and to the context that it runs with. */
export function createEndpoint<C extends Context, R extends Route>(
  context: C,
  route: R,
  operation: (
    context: C,
    request: RouteRequest<NoInfer<R>>,
  ) => Promise<RouteResult<NoInfer<R>>>,
): Endpoint {
  return {
    route,
    handle: request => operation(context, request as RouteRequest<R>),
  };
}
