import {problemSchema, type Problem} from '@kushalam/domain/contract/problem';
import {
  buildPath,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kushalam/domain/contract/route';

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  /** FormData is sent as multipart, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiClient {
  /** Returns the response body, checked against the contract. Throws ApiError for a problem. */
  call<R extends Route>(
    route: R,
    input?: Partial<RouteInput<R>> & Pick<RequestParts, 'headers'>,
  ): Promise<RouteOutput<R>>;
  /** Returns the raw response, whatever its status: for uploads, downloads and invalid input. */
  send(route: Route, parts?: RequestParts): Promise<Response>;
}

class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly problem: Problem;

  constructor(route: Route, problem: Problem) {
    super(`${route.method} ${route.path} answered ${JSON.stringify(problem)}`);
    this.status = problem.status;
    this.code = problem.code;
    this.problem = problem;
  }
}

export async function readResponse<R extends Route>(
  route: R,
  response: Response,
): Promise<RouteOutput<R>> {
  if (!response.ok) {
    throw new ApiError(route, problemSchema.parse(await response.json()));
  }
  if (typeof route.response === 'string') {
    await response.arrayBuffer();
    return undefined as RouteOutput<R>;
  }
  const body: unknown = await response.json();
  // The unparsed body is returned, so that a test sees any field that the contract does not list.
  route.response.parse(body);
  return body as RouteOutput<R>;
}

export function createApiClient(
  baseUrl: string,
  getToken?: () => Promise<string>,
): ApiClient {
  async function send(
    route: Route,
    {params, query = {}, body, headers}: RequestParts = {},
  ): Promise<Response> {
    const url = new URL(buildPath(route, params), baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }
    const isForm = body instanceof FormData;
    return fetch(url, {
      method: route.method,
      headers: {
        ...(!isForm && {'Content-Type': 'application/json'}),
        ...(getToken && {Authorization: `Bearer ${await getToken()}`}),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
  }

  return {
    send,
    call: async (route, input) =>
      readResponse(route, await send(route, input as RequestParts)),
  };
}
