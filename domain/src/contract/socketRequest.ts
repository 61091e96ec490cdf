import type {z} from 'zod';
import type {Role} from '../roles';
import type {Problem} from './problem';

/** A client-to-server socket event that the server acknowledges. */
export interface SocketRequest {
  name: string;
  /** As a route's role list. */
  access: readonly Role[];
  payload: z.ZodType;
  response?: z.ZodType;
}

export type SocketResponse<Request extends SocketRequest> =
  Request['response'] extends z.ZodType ? z.output<Request['response']> : void;

export type SocketAcknowledgement<Request extends SocketRequest> =
  {data: SocketResponse<Request>} | {problem: Problem};

export type SendSocketRequest = <Request extends SocketRequest>(
  request: Request,
  payload: z.input<Request['payload']>,
) => Promise<SocketResponse<Request>>;
