import type {z} from 'zod';
import type {Role} from '../roles';

/**
 * - `public`: no token.
 * - `session`: any valid token, including an account without a profile and an unverified provider.
 * - a role list: a patient with a profile, or a verified provider, of one of these roles.
 */
export type RouteAccess = 'public' | 'session' | readonly Role[];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express syntax, such as `/bookings/:id`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart/form-data with the form field `file`. */
  upload?: true;
  /** The route accepts an Idempotency-Key header. */
  idempotent?: true;
  /** A JSON schema, `file` for a download, or `empty` for 204. */
  response: z.ZodType | 'file' | 'empty';
  /** Success status, where it is not 200 or 204. */
  status?: 201;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export type RouteInputPart = 'params' | 'query' | 'body';

/** The parts that a client sends, before validation. */
export type RouteInput<R extends Route> = {
  [Part in keyof R & RouteInputPart]: z.input<R[Part]>;
};

/** The parts that a handler receives, after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in keyof R & RouteInputPart]: z.output<R[Part]>;
};

export type RouteOutput<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : void;

export function buildPath(
  route: Route,
  params: Record<string, unknown> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
