import pLimit from 'p-limit';
import type {Socket} from 'socket.io';
import type {Context} from '../context';
import {assertRoleAccess} from '../http/authorizeRequest';
import {reportProblem} from '../http/createErrorHandler';
import type {AuthenticatedUser} from '../http/endpoint';
import {parseFields} from '../http/parseInput';
import {ProblemError, requireFound} from '../problemError';
import type {SocketHandler} from './socketHandler';

const MAX_QUEUED_REQUESTS = 200;

function isCallback(value: unknown): value is (result: unknown) => void {
  return typeof value === 'function';
}

/** Answers one socket's requests in the order of arrival. `getUser` is called for each of them. */
export function serveSocketRequests(
  context: Context,
  socket: Socket,
  handlers: Map<string, SocketHandler>,
  getUser: () => Promise<AuthenticatedUser>,
): void {
  const runSerially = pLimit(1);

  async function runRequest(name: string, payload: unknown): Promise<unknown> {
    const user = await getUser();
    await context.consumeRequestQuota(user.id);
    const handler = requireFound(handlers.get(name));
    assertRoleAccess(user, handler.request.access);
    return handler.handle({
      user,
      payload: parseFields(handler.request.payload, payload),
    });
  }

  async function queueRequest(
    name: string,
    payload: unknown,
  ): Promise<unknown> {
    if (runSerially.pendingCount >= MAX_QUEUED_REQUESTS) {
      throw new ProblemError('rate_limited', {retryAfterSeconds: 1});
    }
    return runSerially(runRequest, name, payload);
  }

  socket.onAny((name: string, ...eventArguments: unknown[]) => {
    const acknowledge = eventArguments.find(isCallback);
    queueRequest(name, eventArguments[0]).then(
      data => acknowledge?.({data}),
      (error: unknown) => {
        const problem = reportProblem(context.logger, error, 'en');
        acknowledge?.({problem});
      },
    );
  });
}
