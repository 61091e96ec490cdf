import type {
  SocketRequest,
  SocketResponse,
} from '@kushalam/domain/contract/socketRequest';
import type {z} from 'zod';
import type {Context} from '../context';
import type {AuthenticatedUser} from '../http/endpoint';

export interface SocketInput<Request extends SocketRequest> {
  user: AuthenticatedUser;
  payload: z.output<Request['payload']>;
}

export interface SocketHandler {
  request: SocketRequest;
  /** `input` must have been authorized and validated against `request`. */
  handle(input: SocketInput<SocketRequest>): Promise<unknown>;
}

/** Binds an operation to its socket request and to the context that it runs with. */
export function createSocketHandler<
  C extends Context,
  Request extends SocketRequest,
>(
  context: C,
  request: Request,
  operation: (
    context: C,
    input: SocketInput<NoInfer<Request>>,
  ) => Promise<SocketResponse<NoInfer<Request>>>,
): SocketHandler {
  return {
    request,
    handle: input => operation(context, input),
  };
}
