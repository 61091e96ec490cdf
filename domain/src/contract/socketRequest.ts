import type {z} from 'zod';
import type {Problem} from './problem';

/** A client-to-server socket event that the server acknowledges. */
export interface SocketRequest {
  name: string;
  payload: z.ZodType;
  response?: z.ZodType;
}

export type SocketResponse<Request extends SocketRequest> =
  Request['response'] extends z.ZodType
    ? z.output<Request['response']>
    : undefined;

export type SocketAcknowledgement<Request extends SocketRequest> =
  {data: SocketResponse<Request>} | {problem: Problem};
