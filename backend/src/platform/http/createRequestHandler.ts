import {createHash} from 'node:crypto';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import type {Route} from '@kushalam/domain/contract/route';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type {Context} from '../context';
import type {IdempotencyKey} from '../idempotency';
import {createFieldProblem} from '../problemError';
import {authorizeRequest} from './authorizeRequest';
import type {Authenticator, Download, Endpoint} from './endpoint';
import {enforceLimits} from './enforceLimits';
import {parseInput} from './parseInput';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;
const MAX_JSON_BODY_SIZE = '1mb';

const readJsonBody = promisify(express.json({limit: MAX_JSON_BODY_SIZE}));

function readIdempotencyKey(
  request: Request,
  userId: string,
  input: unknown,
): IdempotencyKey | undefined {
  const key = request.get('Idempotency-Key');
  if (!key) {
    return undefined;
  }
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createFieldProblem('Idempotency-Key', 'too_long');
  }
  const requestHash = createHash('sha256')
    .update(JSON.stringify([request.method, request.path, input]))
    .digest('hex');
  return {userId, key, requestHash};
}

async function sendDownload(
  response: Response,
  download: Download,
): Promise<void> {
  response.attachment(download.fileName).type(download.contentType);
  if (Buffer.isBuffer(download.content)) {
    response.send(download.content);
    return;
  }
  if (download.byteSize !== undefined) {
    response.setHeader('Content-Length', download.byteSize);
  }
  if (response.destroyed) {
    // The client disconnected. `pipeline` would throw, and in newer Node versions leave the source open.
    download.content.destroy();
    return;
  }
  await pipeline(download.content, response);
}

async function sendResult(
  response: Response,
  route: Route,
  result: unknown,
): Promise<void> {
  if (route.response === 'file') {
    await sendDownload(response, result as Download);
  } else if (route.response === 'empty') {
    response.status(204).end();
  } else {
    response.status(route.status ?? 200).json(result);
  }
}

/** The body is read only after the caller has passed the access check and the limits. */
export function createRequestHandler(
  context: Context,
  endpoint: Endpoint,
  authenticate: Authenticator,
): RequestHandler {
  const {route} = endpoint;
  return async (request, response) => {
    response.locals.routePath = route.path;
    const user = await authorizeRequest(request, route.access, authenticate);
    await enforceLimits(context, route, request, user);
    if (route.body) {
      await readJsonBody(request, response);
    }
    const input = parseInput(route, request);
    const idempotencyKey =
      route.idempotent && user
        ? readIdempotencyKey(request, user.id, input)
        : undefined;
    const result = await endpoint.handle({
      user,
      idempotencyKey,
      http: {request, response},
      ...input,
    });
    await sendResult(response, route, result);
  };
}
