import type {Route} from '@kushalam/domain/contract/route';
import cors from 'cors';
import express, {type Express, type RequestHandler, type Router} from 'express';
import helmet from 'helmet';
import type {Context} from '../context';
import {ProblemError} from '../problemError';
import {createErrorHandler} from './createErrorHandler';
import {createRequestHandler} from './createRequestHandler';
import type {Authenticator, Endpoint} from './endpoint';

/** Holds the route's pattern, never the URL: a query string can hold a name or a search term. */
export interface RequestSummary {
  method: string;
  route: string | undefined;
  status: number;
  durationMs: number;
}

export interface HttpAppOptions {
  endpoints: Endpoint[];
  authenticate: Authenticator;
  /** Receives the requests that no endpoint matches. */
  fallbackRouter: Router;
  onResponse: (request: RequestSummary) => void;
}

export function toLowerCaseMethod(route: Route): Lowercase<Route['method']> {
  return route.method.toLowerCase() as Lowercase<Route['method']>;
}

function createResponseObserver(
  onResponse: HttpAppOptions['onResponse'],
): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      onResponse({
        method: request.method,
        route: response.locals.routePath as string | undefined,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

// The server sends no pages, so a browser may load and frame nothing.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
  },
  xFrameOptions: {action: 'deny'},
});

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createHttpApp(
  context: Context,
  {endpoints, authenticate, fallbackRouter, onResponse}: HttpAppOptions,
): Express {
  const {settings, logger} = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(
    createResponseObserver(onResponse),
    setSecurityHeaders,
    disableCaching,
  );
  if (settings.ALLOWED_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: settings.ALLOWED_ORIGINS,
        exposedHeaders: ['Content-Disposition', 'Retry-After'],
        maxAge: 600,
      }),
    );
  }

  for (const endpoint of endpoints) {
    const {route} = endpoint;
    app[toLowerCaseMethod(route)](
      route.path,
      createRequestHandler(context, endpoint, authenticate),
    );
  }

  app.use(fallbackRouter);
  app.use(() => {
    throw new ProblemError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
