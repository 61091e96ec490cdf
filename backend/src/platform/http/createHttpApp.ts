import type {Route} from '@kushalam/domain/contract/route';
import cors from 'cors';
import express, {type Express, type RequestHandler, type Router} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {ProblemError} from '../problemError';
import {createErrorHandler} from './createErrorHandler';
import {createRequestHandler} from './createRequestHandler';
import type {Authenticator, Endpoint} from './endpoint';

const MAX_JSON_BODY_SIZE = '1mb';

export interface HttpAppOptions {
  endpoints: Endpoint[];
  authenticate: Authenticator;
  /** Receives the requests that no endpoint matches. */
  fallbackRouter: Router;
}

export function toLowerCaseMethod(route: Route): Lowercase<Route['method']> {
  return route.method.toLowerCase() as Lowercase<Route['method']>;
}

/** Logs the route's pattern, never the URL: a query string can hold a name or a search term. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: response.locals.routePath as string | undefined,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createHttpApp(
  {settings, logger}: Context,
  {endpoints, authenticate, fallbackRouter}: HttpAppOptions,
): Express {
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  if (settings.ALLOWED_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: settings.ALLOWED_ORIGINS,
        exposedHeaders: ['Content-Disposition', 'Retry-After'],
        maxAge: 600,
      }),
    );
  }

  const parseJson = express.json({limit: MAX_JSON_BODY_SIZE});
  for (const endpoint of endpoints) {
    const {route} = endpoint;
    const bodyParsers = route.body ? [parseJson] : [];
    app[toLowerCaseMethod(route)](
      route.path,
      ...bodyParsers,
      createRequestHandler(endpoint, authenticate),
    );
  }

  app.use(fallbackRouter);
  app.use(() => {
    throw new ProblemError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
